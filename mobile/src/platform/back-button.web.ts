// A browser's Back closes the top layer, as a phone's does. It cannot be refused, so it is hidden
// from the navigator and undone. On the page's first entry it would leave the app, where no call can
// ring, so a copy of that entry is put under it.
import { SECOND } from '@domain/time'

const layers: (() => void)[] = []

// The navigator names each entry, and keeps a name that it finds.
const firstId: string = history.state?.id ?? `first ${Date.now()}`
history.replaceState({ id: firstId }, '')
let hasCopy = false

/** The move that we, or the navigator, asked for. A move with nowhere to go is never reported. */
let expected: { by: 'us' | 'navigator'; until: number } | null = null

const go = history.go.bind(history)
function move(by: 'us' | 'navigator', entries?: number): void {
  expected = { by, until: performance.now() + 5 * SECOND }
  go(entries)
}
history.go = entries => move('navigator', entries)

addEventListener('popstate', event => {
  const by = expected && performance.now() < expected.until ? expected.by : 'user'
  expected = null
  const onBack = by === 'user' && layers.at(-1)
  if (by === 'us' || onBack || event.state?.isCopy) event.stopImmediatePropagation()
  if (onBack) {
    move('us', 1)
    onBack()
  } else if (event.state?.isCopy) {
    go(-1)
    // Still here: nothing came before the app, or the user has come back to it.
    setTimeout(() => history.state?.isCopy && move('us', 1), SECOND / 2)
  }
})

/** Returns the way to give it up. */
export function takeBackButton(onBack: () => void): () => void {
  if (!hasCopy && history.state?.id === firstId) {
    history.replaceState({ id: firstId, isCopy: true }, '')
    history.pushState({ id: firstId }, '')
    hasCopy = true
  }
  layers.push(onBack)
  return () => void layers.splice(layers.indexOf(onBack), 1)
}
