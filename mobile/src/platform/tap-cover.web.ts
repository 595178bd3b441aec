import type { Cover } from './tap-cover'

const element = document.createElement('div')
element.addEventListener('mousedown', event => event.preventDefault())
element.addEventListener('wheel', () => element.remove(), { passive: true })
// The mouse has not really left what lies under the cover.
addEventListener(
  'pointerout',
  event => event.relatedTarget === element && event.stopPropagation(),
  {
    capture: true,
  },
)

/** Keeps a second click from selecting text, focusing a field or zooming the page. Null uncovers. */
export function coverFromTaps(cover: Cover | null): void {
  if (!cover) return element.remove()
  const { centre, reach } = cover
  const place = centre
    ? `left: ${centre.x - reach}px; top: ${centre.y - reach}px; padding: ${reach + 1}px`
    : 'inset: 0'
  element.style.cssText = `position: fixed; z-index: 10000; touch-action: none; ${place}`
  document.body.append(element)
}
