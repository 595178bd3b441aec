import type { Offset } from '@domain/map/camera'

/** The page must not scroll, select or zoom under a finger that is moving the map. */
export const MAP_SURFACE_STYLE: object = {
  touchAction: 'none',
  userSelect: 'none',
  cursor: 'grab',
  overflowX: 'clip',
  overflowY: 'clip',
}

const PIXELS_A_LEVEL = 150

/** Browsers report a pinch on a trackpad as a wheel with the Control key, in small steps. */
export function watchWheel(
  surface: HTMLElement,
  needsControlKey: boolean,
  onZoom: (levels: number, around: Offset) => void,
): () => void {
  function onWheel(event: WheelEvent): void {
    if (needsControlKey && !event.ctrlKey) return
    event.preventDefault()
    const box = surface.getBoundingClientRect()
    const levels = (-event.deltaY / PIXELS_A_LEVEL) * (event.ctrlKey ? 3 : 1)
    onZoom(Math.max(-1, Math.min(1, levels)), {
      x: event.clientX - box.left - box.width / 2,
      y: event.clientY - box.top - box.height / 2,
    })
  }
  surface.addEventListener('wheel', onWheel, { passive: false })
  return () => surface.removeEventListener('wheel', onWheel)
}
