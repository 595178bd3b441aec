import { randomUUID } from 'node:crypto'
import { localDate } from '@domain/opening-hours'
import { describeSlot, slotProblems, weekOf } from '@domain/slots'
import { addDays } from '@domain/time'
import type { NightsQuery, Slot } from '@domain/venue'
import type { Command } from '../context'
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
  const ids = new Map(before.map(slot => [describeSlot(slot), slot.id]))
  return JSON.stringify(
    weekOf(slots).map(slot => ({ id: ids.get(describeSlot(slot)) ?? randomUUID(), ...slot })),
  )
}

const checkedZones = new Set<string>()

function isTimezone(name: string): boolean {
  try {
    // Building a formatter is slow, and is the only test that knows every alias.
    if (!checkedZones.has(name.toLowerCase())) Intl.DateTimeFormat('en', { timeZone: name })
    checkedZones.add(name.toLowerCase())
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
