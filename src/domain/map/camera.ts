// Web Mercator, with the zoom levels that street maps use: the world is 256 points wide at zoom 0.
import { EARTH_RADIUS_KM, radians, wrapLongitude } from '../geo'
import type { Coordinates } from '../venue'

export const MIN_ZOOM = 2
export const MAX_ZOOM = 18

const MAX_LATITUDE = 85

/** What a map shows: the place at its middle, and how closely. */
export interface Camera extends Coordinates {
  zoom: number
}

/** Points from the middle of the map, rightwards and downwards. */
export interface Offset {
  x: number
  y: number
}

export interface Size {
  width: number
  height: number
}

const clamp = (value: number, least: number, most: number): number =>
  Math.min(most, Math.max(least, value))

export const worldWidth = (zoom: number): number => 256 * 2 ** zoom

/** How far north of the equator a latitude is drawn, in world widths. */
const northing = (lat: number): number =>
  Math.asinh(Math.tan(radians(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE)))) / (2 * Math.PI)

/** Goes the short way round the world, so the date line is no edge. */
export function offsetOf(place: Coordinates, camera: Camera): Offset {
  const world = worldWidth(camera.zoom)
  return {
    x: (wrapLongitude(place.lng - camera.lng) / 360) * world,
    y: (northing(camera.lat) - northing(place.lat)) * world,
  }
}

export function coordinatesAt({ x, y }: Offset, camera: Camera): Coordinates {
  const world = worldWidth(camera.zoom)
  const lat = Math.atan(Math.sinh((northing(camera.lat) - y / world) * 2 * Math.PI)) / radians(1)
  return {
    lat: clamp(lat, -MAX_LATITUDE, MAX_LATITUDE),
    lng: wrapLongitude(camera.lng + (x / world) * 360),
  }
}

export const pointsPerKm = ({ lat, zoom }: Camera): number =>
  worldWidth(zoom) /
  (2 * Math.PI * EARTH_RADIUS_KM * Math.cos(radians(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE))))

/** Moves the ground under `from` to `to`, and zooms by `levels` around it: a drag or a pinch. */
export function moveCamera(camera: Camera, from: Offset, to: Offset, levels: number): Camera {
  const zoom = clamp(camera.zoom + levels, MIN_ZOOM, MAX_ZOOM)
  const growth = 2 ** (zoom - camera.zoom)
  return {
    ...coordinatesAt({ x: from.x - to.x / growth, y: from.y - to.y / growth }, camera),
    zoom,
  }
}

const MIDDLE = { x: 0, y: 0 }

export const zoomCamera = (camera: Camera, levels: number, around = MIDDLE): Camera =>
  moveCamera(camera, around, around, levels)

/** The closest view that holds a whole circle. */
export function cameraAround({ lat, lng }: Coordinates, radiusKm: number, size: Size): Camera {
  const room = Math.min(size.width, size.height) / 2
  const zoom = Math.log2(room / (radiusKm * pointsPerKm({ lat, lng, zoom: 0 })))
  return { lat, lng, zoom: clamp(zoom, MIN_ZOOM, MAX_ZOOM) }
}

const CELL = 256

/**
 * The nearest of a fixed set of cameras. What is costly to draw or fetch is made for this one, and
 * so is made again only after a long move.
 */
export function snapCamera(camera: Camera, maxZoom = MAX_ZOOM): Camera {
  const corner = { lat: 0, lng: 0, zoom: Math.min(maxZoom, Math.floor(camera.zoom)) }
  const { x, y } = offsetOf(camera, corner)
  const snap = (points: number): number => Math.round(points / CELL) * CELL
  return { ...coordinatesAt({ x: snap(x), y: snap(y) }, corner), zoom: corner.zoom }
}

/** How far from its middle, in its own points, a snapped camera must reach to fill a map. */
export const snappedRadius = (size: Size): number => (Math.max(size.width, size.height) + CELL) / 2
