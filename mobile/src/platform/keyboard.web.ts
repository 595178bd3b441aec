export function onShortcut(key: string, listener: () => void): () => void {
  function hear(event: KeyboardEvent): void {
    if (event.key.toLowerCase() !== key || event.repeat) return
    if (event.ctrlKey || event.metaKey || event.altKey) return
    if (document.querySelector('input:focus, textarea:focus, [aria-modal=true]')) return
    event.preventDefault()
    listener()
  }
  addEventListener('keydown', hear)
  return () => removeEventListener('keydown', hear)
}

let held: { control: Element | null; until: number } = { control: null, until: 0 }

addEventListener(
  'keydown',
  event => {
    if (event.target !== held.control || (event.key !== 'Enter' && event.key !== ' ')) return
    if (!event.repeat && event.timeStamp >= held.until) return
    event.preventDefault()
    event.stopPropagation()
  },
  { capture: true },
)

export function holdKeys(ms: number): void {
  const control = document.querySelector(':focus:not(input, textarea)')
  held = { control, until: performance.now() + ms }
}

export function passFocus(fromId: string, toId: string): void {
  const from = document.getElementById(fromId)
  const to = document.getElementById(toId)
  if (!to || !from?.contains(document.activeElement)) return
  to.focus({ preventScroll: true })
  if (held.control === from) held.control = to
}

export function dropFocusWithin(view: unknown): void {
  const focused = (view as HTMLElement | null)?.querySelector<HTMLElement>(':focus')
  focused?.blur()
}
