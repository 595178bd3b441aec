import type { Coordinates } from '../venue'
import { MAX_ZOOM, offsetOf, coordinatesAt, type Camera } from './camera'

/** Below this zoom a phone shows a country or a large region, and even one venue is a count. */
export const PIN_ZOOM = 8

/** Markers keep this many points apart, so that a thumb can pick one. */
export const MARKER_SPACING = 56

export interface Cluster<Item> extends Coordinates {
  /** The first is the one that the cluster is drawn at. */
  items: Item[]
  isPin: boolean
}

/** Clusters change in steps of a quarter of a level, so they do not flicker during a pinch. */
export const clusterZoom = (zoom: number): number => Math.floor(zoom * 4) / 4

/** Each item joins a cluster within reach or starts its own. Panning the map changes nothing. */
export function clustersAt<Item extends Coordinates>(items: Item[], zoom: number): Cluster<Item>[] {
  const camera = { ...items[0], zoom: clusterZoom(zoom) }
  const clusters: Cluster<Item>[] = []
  const cells = new Map<string, { x: number; y: number; cluster: Cluster<Item> }[]>()

  for (const item of items) {
    const { x, y } = offsetOf(item, camera)
    const [column, row] = [Math.floor(x / MARKER_SPACING), Math.floor(y / MARKER_SPACING)]
    const neighbour = [-1, 0, 1]
      .flatMap(across => [-1, 0, 1].map(down => `${column + across} ${row + down}`))
      .flatMap(cell => cells.get(cell) ?? [])
      .find(other => Math.hypot(other.x - x, other.y - y) < MARKER_SPACING)

    if (neighbour) {
      neighbour.cluster.items.push(item)
      neighbour.cluster.isPin = false
    } else {
      const cluster = { lat: item.lat, lng: item.lng, items: [item], isPin: zoom >= PIN_ZOOM }
      const cell = `${column} ${row}`
      clusters.push(cluster)
      cells.set(cell, [...(cells.get(cell) ?? []), { x, y, cluster }])
    }
  }
  return clusters
}

/** The nearest view in which a count comes apart or becomes a pin. Null if its items never part. */
export function cameraToOpen({ items }: Cluster<Coordinates>, fromZoom: number): Camera | null {
  for (let zoom = Math.max(Math.floor(fromZoom) + 1, PIN_ZOOM); zoom < MAX_ZOOM; zoom++) {
    const parts = clustersAt(items, zoom)
    if (parts.length === 1 && !parts[0].isPin) continue
    const first = { ...items[0], zoom }
    const offsets = parts.map(part => offsetOf(part, first))
    const middle = (values: number[]): number => (Math.min(...values) + Math.max(...values)) / 2
    const centre = { x: middle(offsets.map(({ x }) => x)), y: middle(offsets.map(({ y }) => y)) }
    // A little closer than is needed, since a phone's own map lands only near the zoom asked for.
    return { ...coordinatesAt(centre, first), zoom: zoom + 0.5 }
  }
  return null
}
