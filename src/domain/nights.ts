// Which nights a venue has on which dates, by its own clocks. opening-hours.ts makes them instants.
import { crossesMidnight, describeTimes, fallsOn, sharedMinutes, timesProblem } from './slots'
import {
  addDays,
  calendarDate,
  clockTime,
  daysBetween,
  describeDate,
  toInstant,
  type TimeStyle,
} from './time'
import type { DatedTimes, Night, NightPlan, Times, Venue } from './venue'
import { runningDate } from './venue-status'

export const MAX_DAYS_AHEAD = 730
export const MAX_DATED_NIGHTS = 200

const byStart = (first: Times, second: Times): number => (first.start < second.start ? -1 : 1)

/** A skip stays with its night when the hours are moved a little. */
function nightMeantBy(skip: Times, nights: Times[]): Times | undefined {
  const most = Math.max(1, ...nights.map(night => sharedMinutes(night, skip)))
  return nights.find(night => sharedMinutes(night, skip) === most)
}

/** In order, the skipped ones too. A date's own nights stand in for all its usual ones. */
export function nightsOn(
  {
    hours,
    requestOpenOffsetMin,
    datedNights = [],
    skippedDates = [],
    skippedSlots = [],
  }: NightPlan,
  date: string,
): Night[] {
  const own = datedNights.filter(night => night.date === date)
  const nights: (Times & { requestOpenOffsetMin?: number })[] =
    own.length > 0 ? own : hours.filter(slot => fallsOn(slot, date))
  const skipped = skippedSlots
    .filter(skip => skip.date === date)
    .map(skip => nightMeantBy(skip, nights))
  return nights.sort(byStart).map(night => ({
    date,
    start: night.start,
    end: night.end,
    requestOpenOffsetMin: night.requestOpenOffsetMin ?? requestOpenOffsetMin,
    dated: own.length > 0,
    skipped: skipped.includes(night) || skippedDates.includes(date),
  }))
}

/** Every night from a date on, in order. With usual hours, it has no end. */
export function* nightsFrom(plan: NightPlan, from: string): Generator<Night> {
  if (plan.hours.length > 0) {
    for (let date = from; ; date = addDays(date, 1)) yield* nightsOn(plan, date)
  }
  for (const date of datesOf(plan.datedNights)) if (date >= from) yield* nightsOn(plan, date)
}

const datesOf = (nights: DatedTimes[] = []): string[] =>
  [...new Set(nights.map(night => night.date))].sort()

export const hasUsualNight = ({ hours }: Pick<NightPlan, 'hours'>, date: string): boolean =>
  hours.some(slot => fallsOn(slot, date))

/** "Fri 8 Jan 20:00–01:00". */
export const describeNight = (night: DatedTimes, style?: TimeStyle): string =>
  `${describeDate(night.date)} ${describeTimes(night, style)}`

/** Why a dated night cannot stand, or null. What is skipped, or before `today`, is in no one's way. */
export function datedNightProblem(plan: NightPlan & TimeStyle, today: string): string | null {
  const heldOn = (date: string): Night[] => nightsOn(plan, date).filter(night => !night.skipped)
  for (const date of datesOf(plan.datedNights)) {
    if (addDays(date, 1) < today) continue
    const own = heldOn(date)
    const near = [
      ...(date >= today ? [...heldOn(addDays(date, -1)), ...own] : []),
      ...heldOn(addDays(date, 1)),
    ]
    for (const night of own) {
      const name = describeNight(night, plan)
      const problem = date >= today && timesProblem(name, night, night.requestOpenOffsetMin)
      if (problem) return problem
      const other = near.find(
        one => one !== night && sharedMinutes(night, one, daysBetween(date, one.date)) > 0,
      )
      if (other) return `${name} overlaps ${describeNight(other, plan)}.`
    }
  }
  return null
}

export type PlannedVenue = NightPlan & Pick<Venue, 'utcOffsetMin' | 'session'>

/** Whether the session is this night's. Its hours may have been moved since it opened. */
export function isSessionOf(night: Night, venue: NightPlan & Pick<Venue, 'session'>): boolean {
  const { session } = venue
  if (session?.date !== night.date) return false
  const start = clockTime(session.startsAt, session.opensUtcOffsetMin)
  const end = clockTime(session.closesAt, session.closesUtcOffsetMin)
  const nights = nightsOn(venue, night.date)
  const own = nights.find(one => one.start === start) ?? nightMeantBy({ start, end }, nights)
  return own?.start === night.start
}

/** Whether it takes requests, or is being sung out, even if the venue was fetched before it opened. */
export const isRunning = (night: Night, venue: PlannedVenue, now: number): boolean =>
  runningDate(venue, now) !== null && isSessionOf(night, venue)

/** The next `count` dates that have karaoke, and beyond them every night that is changed or off. */
export function nextNights(venue: PlannedVenue, now: number, count: number): Night[] {
  const today = calendarDate(now, venue.utcOffsetMin)
  // A monthly night comes every five weeks at the most.
  const nights = nightsAhead(venue, now, addDays(today, (count + 1) * 35))
  const dates = datesOf(nights).slice(0, count)
  return nights.filter(night => dates.includes(night.date) || night.dated || night.skipped)
}

/** What is still to come up to the date `until`, and beyond it every night that is changed or off. */
export function nightsAhead(venue: PlannedVenue, now: number, until: string): Night[] {
  const { session, utcOffsetMin, datedNights = [], skippedDates = [], skippedSlots = [] } = venue
  const today = calendarDate(now, utcOffsetMin)
  const endsBy = (night: Night, date: string, time: string): boolean =>
    night.date < date || (night.date === date && !crossesMidnight(night) && night.end <= time)
  // The server has passed over whatever comes before its next session, such as a night closed early.
  const isPassedOver = (night: Night): boolean =>
    session?.state === 'scheduled' &&
    !night.skipped &&
    endsBy(night, session.date, clockTime(session.startsAt, session.opensUtcOffsetMin))
  const isOver = (night: Night): boolean =>
    endsBy(night, today, clockTime(toInstant(now), utcOffsetMin)) || isPassedOver(night)

  const dates = new Set([...datesOf([...datedNights, ...skippedSlots]), ...skippedDates])
  for (let date = today; date <= until; date = addDays(date, 1)) dates.add(date)
  return [...dates]
    .sort()
    .flatMap(date => nightsOn(venue, date))
    .filter(night => isRunning(night, venue, now) || !isOver(night))
}
