import { randomUUID } from 'node:crypto'
import { localDate, occurrencesFrom, utcOffsetAt } from '@domain/opening-hours'
import { slotProblems, weekOf } from '@domain/slots'
import { addDays, clockTime, toInstant } from '@domain/time'
import type { ComingNight, NightsQuery, Slot } from '@domain/venue'
import type { Command } from '../db/context'
import { badInput } from '../http/refusal'
import type { VenueRow } from './tables'

type StoredSlot = Slot & { id: string }

export const hoursOf = (venue: VenueRow): StoredSlot[] => JSON.parse(venue.hours)

export const skippedDatesOf = (venue: VenueRow): string[] => JSON.parse(venue.skippedDates)

export const scheduleOf = (venue: VenueRow): NightsQuery => ({
  timezone: venue.timezone,
  requestOpenOffsetMin: venue.requestOpenOffsetMin,
  hours: hoursOf(venue),
})

/** Slots as they are stored. One that did not change keeps its id. */
export function storedHours(slots: Slot[], before: StoredSlot[] = []): string {
  const keyOf = ({ weekday, start, end }: Slot): string => [weekday, start, end].join()
  const ids = new Map(before.map(slot => [keyOf(slot), slot.id]))
  return JSON.stringify(
    weekOf(slots).map(slot => ({ id: ids.get(keyOf(slot)) ?? randomUUID(), ...slot })),
  )
}

function isTimezone(name: string): boolean {
  try {
    // Building a formatter is the only test that knows every alias.
    Intl.DateTimeFormat('en', { timeZone: name })
    return true
  } catch {
    return false
  }
}

export function checkSchedule({ timezone, hours, requestOpenOffsetMin }: NightsQuery): void {
  if (!/^[a-z]/i.test(timezone) || !isTimezone(timezone)) {
    throw badInput(`${timezone} is not a time zone. Use a name such as Europe/London.`)
  }
  const problem = slotProblems(hours, requestOpenOffsetMin).find(Boolean)
  if (problem) throw badInput(problem, 'bad_hours')
}

/** Yesterday's night may still be running, so that is the first date that matters. */
export const firstLiveDate = (venue: VenueRow, now: number): string =>
  addDays(localDate(venue.timezone, now), -1)

export async function setSkipped(
  { db, now }: Command,
  venue: VenueRow,
  date: string,
  skipped: boolean,
): Promise<VenueRow> {
  const from = firstLiveDate(venue, now)
  const others = skippedDatesOf(venue).filter(other => other !== date && other >= from)
  const skippedDates = JSON.stringify(skipped ? [...others, date].sort() : others)
  await db.updateTable('venues').set({ skippedDates }).where('id', '=', venue.id).execute()
  return { ...venue, skippedDates }
}

const NIGHTS_SHOWN = 14

export function comingNights(schedule: NightsQuery, now: number): ComingNight[] {
  checkSchedule(schedule)
  const onClocks = (time: number): string =>
    clockTime(toInstant(time), utcOffsetAt(schedule.timezone, time))

  const nights: ComingNight[] = []
  for (const { date, opensAt, startsAt, closesAt } of occurrencesFrom(schedule, now)) {
    nights.push({
      date,
      opens: onClocks(opensAt),
      start: onClocks(startsAt),
      end: onClocks(closesAt),
      opensAt: toInstant(opensAt),
      closesAt: toInstant(closesAt),
    })
    if (nights.length === NIGHTS_SHOWN) break
  }
  return nights
}
