import type { FlashListRef } from '@shopify/flash-list'
import { createContext, startTransition, useEffect, useMemo, useState, type RefObject } from 'react'
import { useSharedValue, type SharedValue } from 'react-native-reanimated'
import { useLatest } from '@app/lib/use-latest'
import type { Entry, ItemEntry } from '@app/queue/board'
import { edgeSpeed, landingPosition, type Span } from './drag-geometry'
import type { Shift } from './use-steady-board'

/** After a stall the list must not leap. */
const LONGEST_FRAME_MS = 34

export interface Drag {
  entry: ItemEntry
  /** Positions in the queue, counted from 1. */
  from: number
  to: number
  height: number
  /** Where the row was in the list's window when it was picked up. */
  startTop: number
}

/** What a row's grip drives. */
export interface DragControls {
  /** How far the finger has moved down the screen. */
  travel: SharedValue<number>
  lift(position: number): void
  drop(cancelled: boolean): void
}

interface Options {
  list: RefObject<FlashListRef<Entry> | null>
  entries: Entry[]
  onDragging(dragging: boolean): void
  onMove(requestId: string, position: number): void
}

/** Works out, each frame of a drag, where the row would land and how far the list scrolls. */
export function useRowDrag(options: Options): [Drag | null, DragControls] {
  const [drag, setDrag] = useState<Drag | null>(null)
  const travel = useSharedValue(0)
  const latest = useLatest(options)

  const controls = useMemo<DragControls>(() => {
    let finish: ((cancelled: boolean) => void) | null = null

    function lift(from: number): void {
      const { entries, onDragging } = latest.current
      const list = latest.current.list.current
      const headingIndex = entries.findIndex(({ kind }) => kind === 'queueHeading')
      // By position, from the heading at 0. Lines stand between the rows.
      const indexes = [
        headingIndex,
        ...entries.flatMap(({ kind }, index) => (kind === 'queued' ? index : [])),
      ]
      const entry = entries[indexes[from]]
      if (finish || !list || entry?.kind !== 'queued') return

      const count = indexes.length - 1
      const spanAt = (position: number): Span => {
        const { y = 0, height = 0 } = list.getLayout(indexes[position]) ?? {}
        return { y: y + list.getFirstItemOffset(), height }
      }
      let offset = list.getAbsoluteLastScrollOffset()
      const { y, height } = spanAt(from)
      const lifted: Drag = { entry, from, to: from, height, startTop: y - offset }
      const landing = (): number => {
        const top = lifted.startTop + travel.get() + list.getAbsoluteLastScrollOffset()
        return landingPosition({ y: top, height }, from, count, spanAt)
      }

      const scrollAtEdge = (elapsedMs: number): void => {
        const viewport = list.getWindowSize().height
        const onScreen = { y: lifted.startTop + travel.get(), height }
        const step = edgeSpeed(onScreen, viewport, travel.get()) * elapsedMs
        const last = spanAt(count)
        const room = step < 0 ? offset - spanAt(0).y : last.y + last.height - viewport - offset
        if (step === 0 || room <= 0) {
          offset = list.getAbsoluteLastScrollOffset()
          return
        }
        offset += Math.sign(step) * Math.min(Math.abs(step), room)
        list.scrollToOffset({ offset, animated: false })
      }

      let drawnAt = Infinity
      let to = from
      let frame = requestAnimationFrame(function follow(now) {
        scrollAtEdge(Math.max(0, Math.min(now - drawnAt, LONGEST_FRAME_MS)))
        drawnAt = now
        const position = landing()
        if (position !== to) setDrag({ ...lifted, to: position })
        to = position
        frame = requestAnimationFrame(follow)
      })

      finish = cancelled => {
        finish = null
        cancelAnimationFrame(frame)
        const position = cancelled ? from : landing()
        // A drop changes every row on screen. A transition draws them in slices, then shows all at once.
        startTransition(() => {
          if (position !== from) latest.current.onMove(entry.key, position)
          setDrag(null)
          onDragging(false)
        })
      }
      setDrag(lifted)
      onDragging(true)
    }

    return { travel, lift, drop: cancelled => finish?.(cancelled) }
  }, [travel, latest])

  useEffect(() => () => controls.drop(true), [controls])
  return [drag, controls]
}

/** Read by the few small parts of a row that change during a drag, so that the rest is left alone. */
export const Motion = createContext<{ drag: Drag | null; shift?: Shift }>({ drag: null })
