import { useMemo, type ReactElement } from 'react'
import Svg, { Circle, G, Path, Rect } from 'react-native-svg'
import {
  offsetOf,
  pointsPerKm,
  snapCamera,
  snappedRadius,
  type Camera,
  type Offset,
  type Size,
} from '@domain/map/camera'
import { formatDistance, KM_A_MILE, type DistanceUnit } from '@domain/map/nearby'
import { NEARBY_RADIUS_KM, type Coordinates } from '@domain/venue'
import type { MapProps } from '@app/platform/map-types'
import { useColors } from '@app/ui/theme'
import { COAST_GONE_AT_ZOOM, landPath, useOutlines } from './outlines'

const RINGS_KM: Record<DistanceUnit, number[]> = {
  km: [0.05, 0.2, 0.5, 1, 2, 5, 10, NEARBY_RADIUS_KM],
  miles: [...[0.02, 0.1, 0.5, 1, 3, 7].map(miles => miles * KM_A_MILE), NEARBY_RADIUS_KM],
}
const SMALLEST_RADIUS = 44

export interface Ring extends Offset {
  km: number
  radius: number
  label: string
}

/** The distance rings that are neither too small to read nor far larger than the map. */
export function ringsInView(
  centre: Coordinates,
  camera: Camera,
  size: Size,
  unit: DistanceUnit,
): Ring[] {
  const scale = pointsPerKm({ ...centre, zoom: camera.zoom })
  const largest = 4 * Math.max(size.width, size.height)
  return RINGS_KM[unit]
    .map(km => ({
      km,
      label: formatDistance(km, unit),
      radius: km * scale,
      ...offsetOf(centre, camera),
    }))
    .filter(({ radius }) => radius >= SMALLEST_RADIUS && radius <= largest)
}

const GRID_STEP = 64
const COAST_OPACITY = 0.6

/** Faint lines that move with the ground, so that a drag shows far from any coast. */
function gridPath(reach: number): string {
  const lines = Math.floor(reach / GRID_STEP)
  return Array.from({ length: 2 * lines + 1 }, (_, index) => (index - lines) * GRID_STEP)
    .map(at => `M${at} ${-reach}V${reach}M${-reach} ${at}H${reach}`)
    .join('')
}

/** The plain map's sea, land and distance rings. */
export function Ground({
  size,
  camera,
  rings,
}: Pick<MapProps, 'size' | 'camera'> & { rings: Ring[] }): ReactElement {
  const colors = useColors()
  const outlines = useOutlines(camera.zoom)
  const { lat, lng, zoom } = snapCamera(camera)
  const reach = snappedRadius(size) + 1
  const land = useMemo(
    () => outlines && landPath(outlines, { lat, lng, zoom }, reach),
    [outlines, lat, lng, zoom, reach],
  )
  const shift = offsetOf({ lat, lng }, camera)
  const coast = Math.max(0, Math.min(1, COAST_GONE_AT_ZOOM - camera.zoom))
  const scale = 2 ** (camera.zoom - zoom)

  return (
    <Svg {...size}>
      {land !== null && <Rect {...size} fill={colors.water} fillOpacity={coast} />}
      <G transform={`translate(${size.width / 2} ${size.height / 2})`}>
        <G transform={`translate(${shift.x} ${shift.y}) scale(${scale})`} strokeWidth={1 / scale}>
          {land ? (
            <Path
              d={land}
              fill={colors.panel}
              stroke={colors.outline}
              strokeOpacity={COAST_OPACITY * coast}
              strokeLinejoin="round"
            />
          ) : null}
          <Path d={gridPath(reach)} stroke={colors.hairline} opacity={COAST_OPACITY} />
        </G>
        {rings.map(ring => (
          <Circle
            key={ring.km}
            cx={ring.x}
            cy={ring.y}
            r={ring.radius}
            fill={colors.accent}
            fillOpacity={ring.km === NEARBY_RADIUS_KM ? 0.05 : 0}
            stroke={colors.accentText}
            strokeOpacity={0.4}
          />
        ))}
      </G>
    </Svg>
  )
}
