/**
 * Calls `listener` in each event that lets a page do what needs a tap. An iPhone sends no click
 * for a tap on plain text, and a finger that scrolled grants nothing, so a caller must try again.
 */
export function onTap(listener: () => void, signal: AbortSignal): void {
  for (const type of ['click', 'touchend', 'keydown']) {
    addEventListener(type, listener, { capture: true, passive: true, signal })
  }
}
