import { boundsAround } from '../geo'
import type { Coordinates } from '../venue'
import { BLURRED_RADIUS_KM } from './nearby'

/** The square of one degree that holds a place. An open map listens to the one that it is in. */
export const areaOf = ({ lat, lng }: Coordinates): string => `${Math.floor(lat)},${Math.floor(lng)}`

/** The areas from which a map can reach a venue. */
export function areasNear(venue: Coordinates): string[] {
  const { south, north, west, east } = boundsAround(venue, BLURRED_RADIUS_KM)
  const places = [south, north].flatMap(lat => [west, venue.lng, east].map(lng => ({ lat, lng })))
  return [...new Set(places.map(areaOf))]
}
