import { distanceKm } from '../geo'
import { nightsOn } from '../nights'
import { describeTimes } from '../slots'
import { calendarDate, clockTime } from '../time'
import { NEARBY_RADIUS_KM, type Coordinates, type Times, type Venue } from '../venue'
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

export type DistanceUnit = 'km' | 'miles'

export const KM_A_MILE = 1.609344
const FEET_A_MILE = 5280

const rounded = (figure: number): number => Number(figure.toFixed(figure < 10 ? 1 : 0))

export function formatDistance(km: number, unit: DistanceUnit = 'km'): string {
  if (unit === 'km') return km < 0.995 ? `${Math.round(km * 100) * 10} m` : `${rounded(km)} km`
  const miles = km / KM_A_MILE
  return miles < 0.095
    ? `${Math.round((miles * FEET_A_MILE) / 50) * 50} ft`
    : `${rounded(miles)} mi`
}

/** "Today 20:00–01:00", on the venue's clocks. A night in progress counts, even after midnight. */
export function todaysHours(venue: Venue, now: number): string {
  const today = calendarDate(now, venue.utcOffsetMin)
  let spans: Times[] = nightsOn(venue, today).filter(night => !night.skipped)

  const { session } = venue
  if (session?.state === 'open' && now < Date.parse(session.closesAt)) {
    const running = {
      start: clockTime(session.startsAt, session.opensUtcOffsetMin),
      end: clockTime(session.closesAt, session.closesUtcOffsetMin),
    }
    if (session.date !== today) return `Tonight ${describeTimes(running, venue)}`
    spans = [
      ...spans.filter(span => span.start < running.start),
      running,
      ...spans.filter(span => span.start > running.start),
    ]
  }
  if (spans.length === 0) return 'No karaoke today'
  return `Today ${spans.map(span => describeTimes(span, venue)).join(', ')}`
}
