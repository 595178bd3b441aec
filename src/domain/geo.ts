import type { Coordinates } from './venue'

export const EARTH_RADIUS_KM = 6371.0088

export const radians = (degrees: number): number => (degrees * Math.PI) / 180

/** The same meridian, from -180 up to 180. */
export const wrapLongitude = (lng: number): number => lng - 360 * Math.floor((lng + 180) / 360)

/** Great-circle distance, by the haversine formula. */
export function distanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lng - from.lng) / 2) ** 2
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)))
}

export interface Bounds {
  south: number
  north: number
  /** Greater than `east` when the box crosses the date line. */
  west: number
  east: number
}

/** The smallest box of latitudes and longitudes that holds a circle. */
export function boundsAround({ lat, lng }: Coordinates, radiusKm: number): Bounds {
  const angle = radiusKm / EARTH_RADIUS_KM
  const reach = (angle * 180) / Math.PI
  const [south, north] = [lat - reach, lat + reach]
  if (south <= -90 || north >= 90) return { south, north, west: -180, east: 180 }
  const spread = (Math.asin(Math.sin(angle) / Math.cos(radians(lat))) * 180) / Math.PI
  return { south, north, west: wrapLongitude(lng - spread), east: wrapLongitude(lng + spread) }
}
