// Runs on the server alone: Hermes cannot resolve every zone, so the app gets instants and offsets.
import { tzOffset } from '@date-fns/tz'
import { nightsFrom } from './nights'
import { crossesMidnight } from './slots'
import { addDays, calendarDate, clockTime, DAY, MINUTE, toInstant } from './time'
import type { Night, NightsQuery } from './venue'

export interface Occurrence {
  date: string
  startsAt: number
  opensAt: number
  closesAt: number
  skipped: boolean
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

export function occurrenceOf(timezone: string, night: Night): Occurrence {
  const { date, start, end, skipped } = night
  const startsAt = zonedInstant(timezone, date, start, 'earlier')
  const endDate = crossesMidnight(night) ? addDays(date, 1) : date
  const closesAt = zonedInstant(timezone, endDate, end, 'later')
  const opensAt = startsAt + night.requestOpenOffsetMin * MINUTE
  return { date, startsAt, opensAt, closesAt, skipped }
}

/** Every night that has not ended by `now`, in order, the skipped ones too. It may have no end. */
export function* occurrencesFrom(schedule: NightsQuery, now: number): Generator<Occurrence> {
  for (const night of nightsFrom(schedule, addDays(localDate(schedule.timezone, now), -1))) {
    const occurrence = occurrenceOf(schedule.timezone, night)
    const { startsAt, opensAt, closesAt } = occurrence
    // A clock change can swallow a short slot whole.
    if (closesAt > Math.max(now, startsAt, opensAt)) yield occurrence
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
