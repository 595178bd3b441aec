import type { ReactElement } from 'react'
import type { Camera, Size } from '@domain/map/camera'
import type { Coordinates } from '@domain/venue'

export interface MapMarker {
  /** It changes whenever `picture` does, since a phone's map keeps a copy of the picture. */
  key: string
  at: Coordinates
  label: string
  picture: ReactElement
  size: Size
  /** How far down the picture `at` is: 1 for the tip of a pin, 0.5 for the middle of a disc. */
  anchorY: number
  onPress?(): void
  onDragEnd?(at: Coordinates): void
}

/** What the phone's street map and our plain one are both given. */
export interface MapProps {
  size: Size
  camera: Camera
  markers: MapMarker[]
  /** Distances are drawn as rings around it. */
  ringsAround?: Coordinates
  /** The map lies in a form that scrolls, so a wheel alone must not zoom it. */
  inForm?: boolean
  scheme: 'light' | 'dark'
  onCameraChange(camera: Camera): void
  onPress(at: Coordinates): void
}
