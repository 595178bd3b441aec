import { useMemo, useState } from 'react'
import type { LayoutChangeEvent } from 'react-native'
import { cameraAround, MIN_ZOOM, type Camera, type Size } from '@domain/map/camera'
import type { Coordinates } from '@domain/venue'

const WORLD: Camera = { lat: 35, lng: -30, zoom: MIN_ZOOM }

export interface MapView {
  /** Null until the map has been laid out. */
  size: Size | null
  camera: Camera
  moveTo(camera: Camera): void
  goHome(): void
  onLayout(event: LayoutChangeEvent): void
}

/** A camera that frames a circle, or else the world, until it is moved or the circle changes. */
export function useCamera(centre: Coordinates | undefined, radiusKm: number): MapView {
  const [size, setSize] = useState<Size | null>(null)
  const [moved, setMoved] = useState<{ from: string; camera: Camera } | null>(null)
  const { lat, lng } = centre ?? {}
  const circle = `${lat} ${lng} ${radiusKm}`
  const home = useMemo(
    () =>
      size && lat !== undefined && lng !== undefined
        ? cameraAround({ lat, lng }, radiusKm, size)
        : WORLD,
    [lat, lng, radiusKm, size],
  )

  return {
    size,
    camera: moved?.from === circle ? moved.camera : home,
    moveTo: camera => setMoved({ from: circle, camera }),
    goHome: () => setMoved(null),
    // A screen that is covered by another is laid out at no size.
    onLayout: ({ nativeEvent: { layout } }) => {
      if (layout.width > 0) setSize({ width: layout.width, height: layout.height })
    },
  }
}
