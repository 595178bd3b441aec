import ical from 'ical-generator'
import { withClashes, type CalendarNight } from '@domain/calendar'
import { nightsAhead, nightsOn } from '@domain/nights'
import { occurrenceOf, utcOffsetAt } from '@domain/opening-hours'
import { addDays, calendarDate, describeInstant, toInstant } from '@domain/time'
import type { Night, Venue } from '@domain/venue'
import { formatCount } from '@domain/wording'
import { badInput } from '../http/refusal'

/** Ten venues with a night every day have 3,660 in a year. */
const MAX_NIGHTS = 10_000

/** A venue that is switched off opens no nights, so it has none here. */
export function calendarOf(venues: Venue[], now: number, days: number): CalendarNight[] {
  const active = venues.filter(venue => venue.active)
  const nights: Omit<CalendarNight, 'clashesWith'>[] = []
  const timed = (venue: Venue, night: Night): Omit<CalendarNight, 'clashesWith'> => {
    const { startsAt, opensAt, closesAt } = occurrenceOf(venue.timezone, night)
    return {
      ...night,
      venueId: venue.id,
      startsAt: toInstant(startsAt),
      opensAt: toInstant(opensAt),
      closesAt: toInstant(closesAt),
    }
  }
  // Beyond `days` only changed nights are listed, but each is still held against the others' usual ones.
  const changedDates = new Set(
    active
      .flatMap(venue => venue.datedNights)
      .flatMap(({ date }) => [-1, 0, 1].map(step => addDays(date, step))),
  )
  const onlyIfClashing = new Set<string>()
  for (const venue of active) {
    const until = addDays(calendarDate(now, venue.utcOffsetMin), days - 1)
    const ahead = nightsAhead(venue, now, until)
    const aheadDates = new Set(ahead.map(night => night.date))
    const beyond = [...changedDates].filter(date => date > until && !aheadDates.has(date))
    for (const date of beyond) onlyIfClashing.add(`${venue.id} ${date}`)
    for (const night of [...ahead, ...beyond.flatMap(date => nightsOn(venue, date))]) {
      nights.push(timed(venue, night))
    }
    if (nights.length > MAX_NIGHTS) {
      throw badInput(`A calendar holds ${formatCount(MAX_NIGHTS)} nights. Ask for fewer days.`)
    }
  }
  return withClashes(nights).filter(
    ({ venueId, date, clashesWith }) =>
      clashesWith.length > 0 || !onlyIfClashing.has(`${venueId} ${date}`),
  )
}

/** One event a night, in UTC, so that no calendar has to know the rules or the zone. */
export function exportCalendar(venues: Venue[], now: number, days: number): string {
  const calendar = ical({ name: 'Karaoke nights', prodId: '//Karaoke Request//Nights//EN' })
  const byId = new Map(venues.map(venue => [venue.id, venue]))
  const countByDate = new Map<string, number>()
  for (const { venueId, date, skipped, startsAt, opensAt, closesAt } of calendarOf(
    venues,
    now,
    days,
  )) {
    const venue = byId.get(venueId)!
    const place = (countByDate.get(`${venueId} ${date}`) ?? 0) + 1
    countByDate.set(`${venueId} ${date}`, place)
    if (skipped) continue
    const opens = describeInstant(opensAt, utcOffsetAt(venue.timezone, Date.parse(opensAt)), venue)
    calendar.createEvent({
      // It leaves the times out, so that importing again moves a changed night and adds no second.
      id: `${date}-${place}@${venueId}`,
      stamp: new Date(now),
      start: new Date(startsAt),
      end: new Date(closesAt),
      summary: `Karaoke at ${venue.name}`,
      location: venue.addressText || null,
      description: `Requests open at ${opens}.`,
    })
  }
  return `${calendar.toString()}\r\n`
}
