import { distanceKm } from '../geo'
import { describeTimes } from '../slots'
import { calendarDate, clockTime, weekdayOf } from '../time'
import { NEARBY_RADIUS_KM, type Coordinates, type Venue } from '../venue'
import { roundCoordinates } from './coordinates'

export type NearbyVenue = Venue & { distanceKm: number }

/** All that the server is told of where someone is: a square of about a kilometre. */
export const blurPosition = (position: Coordinates): Coordinates => roundCoordinates(position, 2)

/** From a blurred position, this still reaches everything within range of the true one. */
export const BLURRED_RADIUS_KM = NEARBY_RADIUS_KM + 1

/** Those within range of a true position, nearest first. */
export const venuesNear = (venues: Venue[], position: Coordinates): NearbyVenue[] =>
  venues
    .map(venue => ({ ...venue, distanceKm: distanceKm(position, venue) }))
    .filter(venue => venue.distanceKm <= NEARBY_RADIUS_KM)
    .sort((one, other) => one.distanceKm - other.distanceKm)

export function formatDistance(km: number): string {
  if (km < 0.995) return `${Math.round(km * 100) * 10} m`
  return `${Number(km.toFixed(km < 10 ? 1 : 0))} km`
}

/** "Today 20:00–01:00", on the venue's clocks. A night in progress counts, even after midnight. */
export function todaysHours(venue: Venue, now: number): string {
  const today = calendarDate(now, venue.utcOffsetMin)
  const spans = venue.hours
    .filter(slot => slot.weekday === weekdayOf(today) && !venue.skippedDates.includes(today))
    .map(describeTimes)
    .sort()

  const { session } = venue
  if (session?.state === 'open' && now < Date.parse(session.closesAt)) {
    const start = clockTime(session.startsAt, session.opensUtcOffsetMin)
    const running = `${start}–${clockTime(session.closesAt, session.closesUtcOffsetMin)}`
    if (session.date !== today) return `Tonight ${running}`
    return `Today ${[running, ...spans.filter(span => !span.startsWith(start))].sort().join(', ')}`
  }
  return spans.length > 0 ? `Today ${spans.join(', ')}` : 'No karaoke today'
}
