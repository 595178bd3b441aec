import { offsetOf, pointsPerKm, type Camera, type Offset, type Size } from '@domain/map/camera'
import { NEARBY_RADIUS_KM, type Coordinates } from '@domain/venue'

const RINGS_KM = [0.05, 0.2, 0.5, 1, 2, 5, 10, NEARBY_RADIUS_KM]
const SMALLEST_RADIUS = 44

export interface Ring extends Offset {
  km: number
  radius: number
}

/** The distance rings that are neither too small to read nor far larger than the map. */
export function ringsInView(centre: Coordinates, camera: Camera, size: Size): Ring[] {
  const scale = pointsPerKm({ ...centre, zoom: camera.zoom })
  const largest = 4 * Math.max(size.width, size.height)
  return RINGS_KM.map(km => ({ km, radius: km * scale, ...offsetOf(centre, camera) })).filter(
    ({ radius }) => radius >= SMALLEST_RADIUS && radius <= largest,
  )
}
