import { randomUUID } from 'node:crypto'
import { datedNightProblem, MAX_DAYS_AHEAD } from '@domain/nights'
import { localDate, occurrencesFrom, utcOffsetAt } from '@domain/opening-hours'
import { slotProblems, weekOf } from '@domain/slots'
import { addDays, clockTime, toInstant, type TimeStyle } from '@domain/time'
import type { ComingNight, NightsQuery, Slot } from '@domain/venue'
import { badInput } from '../http/refusal'
import type { VenueRow } from './tables'

type StoredSlot = Slot & { id: string }

export const hoursOf = (venue: VenueRow): StoredSlot[] => JSON.parse(venue.hours)

export type Schedule = Required<NightsQuery & TimeStyle>

export const scheduleOf = (venue: VenueRow): Schedule => ({
  timezone: venue.timezone,
  twelveHour: venue.twelveHour === 1,
  requestOpenOffsetMin: venue.requestOpenOffsetMin,
  hours: hoursOf(venue),
  datedNights: JSON.parse(venue.datedNights),
  skippedDates: JSON.parse(venue.skippedDates),
  skippedSlots: JSON.parse(venue.skippedSlots),
})

/** Slots as they are stored. One that did not change keeps its id. */
export function storedHours(slots: Slot[], before: StoredSlot[] = []): string {
  const keyOf = (slot: Slot): string => JSON.stringify(weekOf([slot]))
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

export function checkSchedule(schedule: NightsQuery & TimeStyle, now: number): void {
  const { timezone, hours, requestOpenOffsetMin } = schedule
  if (!/^[a-z]/i.test(timezone) || !isTimezone(timezone)) {
    throw badInput(`${timezone} is not a time zone. Use a name such as Europe/London.`)
  }
  const lastDate = addDays(localDate(timezone, now), MAX_DAYS_AHEAD)
  if (hours.some(({ fortnightFrom }) => fortnightFrom && fortnightFrom > lastDate)) {
    throw badInput('Count every second week from a date in the next two years.', 'bad_hours')
  }
  const problem = slotProblems(hours, requestOpenOffsetMin, schedule).find(Boolean)
  if (problem) throw badInput(problem, 'bad_hours')
}

export function checkDatedNights(venue: VenueRow, now: number): void {
  const problem = datedNightProblem(scheduleOf(venue), localDate(venue.timezone, now))
  if (problem) throw badInput(problem, 'bad_hours')
}

const NIGHTS_SHOWN = 14

export function comingNights(schedule: NightsQuery, now: number): ComingNight[] {
  checkSchedule(schedule, now)
  const onClocks = (time: number): string =>
    clockTime(toInstant(time), utcOffsetAt(schedule.timezone, time))

  const nights: ComingNight[] = []
  for (const { date, opensAt, startsAt, closesAt, skipped } of occurrencesFrom(schedule, now)) {
    nights.push({
      date,
      skipped,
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
