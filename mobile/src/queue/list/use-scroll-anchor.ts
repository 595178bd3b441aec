import type { FlashListRef } from '@shopify/flash-list'
import { useRef, type RefObject } from 'react'
import type { Entry } from '@app/queue/board'

/** The first entry on screen, and where it and the list's window were. */
interface Anchor {
  entries: Entry[]
  index: number
  y: number
  offset: number
}

/** Where the anchor is among `entries`, or -1 if it was itself moved or taken away. */
function findAgain(anchor: Anchor, entries: Entry[]): number {
  const [first, second] = anchor.entries.slice(anchor.index, anchor.index + 2)
  const index = entries.findIndex(({ key }) => key === first.key)
  return entries[index + 1]?.key === second?.key ? index : -1
}

/**
 * Keeps the rows on screen still when something arrives or leaves above them. FlashList's own
 * anchor would follow an accepted or reordered row to its new place.
 */
export function useScrollAnchor(
  listRef: RefObject<FlashListRef<Entry> | null>,
  entries: Entry[],
  changedByHost: boolean,
): { remember(): void; restore(): void } {
  const anchor = useRef<Anchor | null>(null)

  function remember(): void {
    const list = listRef.current
    const index = list?.getFirstVisibleIndex() ?? 0
    const y = index > 0 ? list?.getLayout(index)?.y : undefined
    anchor.current =
      list && y !== undefined
        ? { entries, index, y, offset: list.getAbsoluteLastScrollOffset() }
        : null
  }

  function restore(): void {
    const list = listRef.current
    const before = anchor.current
    if (!list || !before) return
    const index = before.entries !== entries && changedByHost ? -1 : findAgain(before, entries)
    const y = index > 0 ? list.getLayout(index)?.y : undefined
    if (y === undefined) return remember()
    const offset = before.offset + y - before.y
    if (y !== before.y) list.scrollToOffset({ offset, animated: false })
    anchor.current = { entries, index, y, offset }
  }

  return { remember, restore }
}
