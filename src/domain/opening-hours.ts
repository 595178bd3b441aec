// Runs on the server alone: Hermes cannot resolve every zone, so the app gets instants and offsets.
import { tzOffset } from '@date-fns/tz'
import { crossesMidnight, inWeekOrder } from './slots'
import { addDays, calendarDate, clockTime, DAY, MINUTE, toInstant, weekdayOf } from './time'
import type { NightsQuery } from './venue'

export interface Occurrence {
  date: string
  startsAt: number
  opensAt: number
  closesAt: number
}

export const utcOffsetAt = (timezone: string, epochMs: number): number =>
  tzOffset(timezone, new Date(epochMs))

export const localDate = (timezone: string, epochMs: number): string =>
  calendarDate(epochMs, utcOffsetAt(timezone, epochMs))

/**
 * The instant at which a zone's clocks show a time. A skipped time moves forward by the gap.
 * TZDate is no help here: it settles a repeated time by the machine's own zone.
 */
export function zonedInstant(
  timezone: string,
  date: string,
  time: string,
  whenRepeated: 'earlier' | 'later',
): number {
  const wallClock = Date.parse(`${date}T${time}Z`)
  const [before, after] = [wallClock - DAY, wallClock + DAY].map(
    moment => wallClock - utcOffsetAt(timezone, moment) * MINUTE,
  )
  if (before === after) return before
  const shown = [before, after].filter(
    instant => instant + utcOffsetAt(timezone, instant) * MINUTE === wallClock,
  )
  if (shown.length === 0) return before
  return whenRepeated === 'earlier' ? Math.min(...shown) : Math.max(...shown)
}

/** The instant at which `toZone`'s clocks show what `fromZone`'s did. */
export function sameWallClock(
  epochMs: number,
  fromZone: string,
  toZone: string,
  whenRepeated: 'earlier' | 'later',
): number {
  const time = clockTime(toInstant(epochMs), utcOffsetAt(fromZone, epochMs))
  return zonedInstant(toZone, localDate(fromZone, epochMs), time, whenRepeated)
}

/** Every occurrence of the weekly hours that has not ended by `now`, in order, without end. */
export function* occurrencesFrom(
  { timezone, hours, requestOpenOffsetMin }: NightsQuery,
  now: number,
): Generator<Occurrence> {
  const slots = inWeekOrder(hours)
  if (slots.length === 0) return
  for (let date = addDays(localDate(timezone, now), -1); ; date = addDays(date, 1)) {
    const weekday = weekdayOf(date)
    for (const slot of slots) {
      if (slot.weekday !== weekday) continue
      const startsAt = zonedInstant(timezone, date, slot.start, 'earlier')
      const endDate = crossesMidnight(slot) ? addDays(date, 1) : date
      const closesAt = zonedInstant(timezone, endDate, slot.end, 'later')
      const opensAt = startsAt + requestOpenOffsetMin * MINUTE
      // A clock change can swallow a short slot whole.
      if (closesAt > Math.max(now, startsAt, opensAt)) yield { date, startsAt, opensAt, closesAt }
    }
  }
}

export function firstOccurrence(
  schedule: NightsQuery,
  now: number,
  accepts: (occurrence: Occurrence) => boolean,
): Occurrence | undefined {
  for (const occurrence of occurrencesFrom(schedule, now)) {
    if (accepts(occurrence)) return occurrence
  }
  return undefined
}
