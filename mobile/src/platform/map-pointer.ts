import type { ViewStyle } from 'react-native'
import type { Offset } from '@domain/map/camera'

export const MAP_SURFACE_STYLE: ViewStyle = { overflow: 'hidden' }

/** Phones have no wheel. */
export function watchWheel(
  _surface: unknown,
  _needsControlKey: boolean,
  _onZoom: (levels: number, around: Offset) => void,
): () => void {
  return () => {}
}
