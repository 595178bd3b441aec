import type { CalendarNight } from '@domain/calendar'
import { describeNight, hasUsualNight, nightsOn } from '@domain/nights'
import { describeTimes, minuteOfDay } from '@domain/slots'
import { addDays, daysBetween, describeDate, describeTime, weekdayOf } from '@domain/time'
import type { Night, Venue } from '@domain/venue'
import { timeAt } from '@app/venues/week'

/** "Fri 8 Jan", with its times too where the date has another night. */
export const nameOfNight = (night: Night, venue: Venue): string =>
  nightsOn(venue, night.date).length > 1 ? describeNight(night, venue) : describeDate(night.date)

/** "20:00–01:00", and what sets the night apart from the usual ones. */
export function describeNightTimes(night: Night, venue: Venue): string {
  const times = describeTimes(night, venue)
  if (night.skipped) return `${times} · Night off`
  const opens = describeTime(timeAt(minuteOfDay(night.start) + night.requestOpenOffsetMin), venue)
  return [
    times,
    night.requestOpenOffsetMin !== venue.requestOpenOffsetMin && `Opens ${opens}`,
    night.dated && (hasUsualNight(venue, night.date) ? 'Changed' : 'One night only'),
  ]
    .filter(Boolean)
    .join(' · ')
}

export function describeClash(venueIds: string[], venues: Venue[]): string | null {
  const names = venues.filter(({ id }) => venueIds.includes(id)).map(({ name }) => name)
  return names.length > 0 ? `Clashes with ${names.join(', ')}` : null
}

/** For the top of the calendar, since the nights themselves may be far down. */
export function describeClashes(nights: CalendarNight[]): string | null {
  const dates = [
    ...new Set(nights.filter(night => night.clashesWith.length > 0).map(night => night.date)),
  ]
  if (dates.length === 0) return null
  const first = describeDate(dates[0])
  return dates.length === 1
    ? `You have two venues at once on ${first}. Change or skip one, or have someone else run it.`
    : `You have two venues at once on ${dates.length} dates, first on ${first}. Change or skip one, or have someone else run it.`
}

export const mondayOf = (date: string): string => addDays(date, 1 - weekdayOf(date))

export function weekTitle(monday: string, today: string): string {
  const weeksAhead = daysBetween(mondayOf(today), monday) / 7
  return ['This week', 'Next week'][weeksAhead] ?? `Week of ${describeDate(monday, today)}`
}
