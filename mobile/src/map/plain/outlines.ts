import { geoMercator, geoPath } from 'd3-geo'
import type { Position } from 'geojson'
import { useEffect, useState } from 'react'
import { feature } from 'topojson-client'
import type { GeometryCollection, Topology } from 'topojson-specification'
import { wrapLongitude, type Bounds } from '@domain/geo'
import { coordinatesAt, worldWidth, type Camera } from '@domain/map/camera'
import { log } from '@app/lib/log'

/** One island or one country's mainland. */
interface Outline extends Bounds {
  rings: Position[][]
}

/** From here on, few enough countries are in view to draw them finely. */
const FINE_FROM_ZOOM = 4

/** The outlines are a kilometre or more out, so they fade before they can put a bar in the sea. */
export const COAST_GONE_AT_ZOOM = 11.5

const ATLASES = {
  coarse: (): Promise<{ default: unknown }> => import('world-atlas/countries-110m.json'),
  fine: (): Promise<{ default: unknown }> => import('world-atlas/countries-50m.json'),
}
type Detail = keyof typeof ATLASES

function withBounds(rings: Position[][]): Outline {
  const outline = { rings, west: 180, east: -180, south: 90, north: -90 }
  for (const [lng, lat] of rings.flat()) {
    outline.west = Math.min(outline.west, lng)
    outline.east = Math.max(outline.east, lng)
    outline.south = Math.min(outline.south, lat)
    outline.north = Math.max(outline.north, lat)
  }
  return outline
}

async function readOutlines(detail: Detail): Promise<Outline[]> {
  const atlas = (await ATLASES[detail]()).default as Topology<{ countries: GeometryCollection }>
  return feature(atlas, atlas.objects.countries)
    .features.flatMap(({ geometry }) => {
      if (geometry.type === 'Polygon') return [geometry.coordinates]
      return geometry.type === 'MultiPolygon' ? geometry.coordinates : []
    })
    .map(withBounds)
}

const reading: Partial<Record<Detail, Promise<Outline[]>>> = {}

/** Natural Earth's countries. Null close up, and until some have loaded; the map works without them. */
export function useOutlines(zoom: number): Outline[] | null {
  const detail = zoom < FINE_FROM_ZOOM ? 'coarse' : 'fine'
  const isInSight = zoom < COAST_GONE_AT_ZOOM
  const [outlines, setOutlines] = useState<Outline[] | null>(null)
  useEffect(() => {
    if (!isInSight) return undefined
    let isWanted = true
    reading[detail] ??= readOutlines(detail)
    reading[detail].then(
      loaded => isWanted && setOutlines(loaded),
      () => log('The outlines of the map could not be loaded'),
    )
    return () => void (isWanted = false)
  }, [detail, isInSight])
  return isInSight ? outlines : null
}

/** An SVG path of the land within `reach` points of a camera's middle, which is at 0,0. */
export function landPath(outlines: Outline[], camera: Camera, reach: number): string {
  const [north, south] = [-reach, reach].map(y => coordinatesAt({ x: 0, y }, camera).lat)
  const degreesAcross = (360 * reach) / worldWidth(camera.zoom)
  const inView = outlines.filter(
    outline =>
      outline.south <= north &&
      outline.north >= south &&
      Math.abs(wrapLongitude((outline.west + outline.east) / 2 - camera.lng)) <=
        (outline.east - outline.west) / 2 + degreesAcross,
  )
  const projection = geoMercator()
    .rotate([-camera.lng, 0])
    .center([0, camera.lat])
    .scale(worldWidth(camera.zoom) / (2 * Math.PI))
    .translate([0, 0])
    .clipExtent([
      [-reach, -reach],
      [reach, reach],
    ])
  const draw = geoPath(projection).digits(1)
  return inView.map(({ rings }) => draw({ type: 'Polygon', coordinates: rings }) ?? '').join('')
}
