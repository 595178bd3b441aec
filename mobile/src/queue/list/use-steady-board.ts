import { useCallback, useEffect, useMemo, useState } from 'react'
import type { SongRequest } from '@domain/request'
import { boardOf, hasNews, shiftedKeys, type Board, type Layout } from '@app/queue/board'
import { applyChange, type QueueChange } from '@app/queue/changes'
import { sendQueueChange, type ChangeResult } from '@app/queue/hooks'
import { describeHeldChanges } from '@app/queue/wording'
import { GUARD_MS, QUICK_GUARD_MS } from '@app/ui/kit/tap-guard'
import { usePointerWatch, type PointerWatch } from './use-pointer'

/** The rows that have just moved. They take no tap, since it was meant for another row. */
export interface Shift {
  keys: ReadonlySet<string>
  byHost: boolean
  /** When they take taps again, by `performance.now()`. */
  endsAt: number
}

const NO_SHIFT: Shift = { keys: new Set(), byHost: false, endsAt: 0 }

export interface SteadyBoard {
  board: Board
  shift: Shift
  /** Set while a change from elsewhere waits for the host's pointer to leave. */
  heldLabel: string | null
  pointer: PointerWatch
  setDragging(dragging: boolean): void
  /** Shows the change at once, and takes it back if the server refuses. */
  apply(change: QueueChange, onUnanswered: (unansweredError: Error) => void): Promise<ChangeResult>
}

/** Follows the server's list, but never moves a row that is under the host's pointer. */
export function useSteadyBoard(
  sessionId: string,
  fresh: SongRequest[],
  sideBySide: boolean,
  layout: Layout,
  /** A sheet is over the list, so no pointer is on it. */
  covered: boolean,
): SteadyBoard {
  const [{ shown, shift }, setView] = useState({ shown: fresh, shift: NO_SHIFT })
  const [unanswered, setUnanswered] = useState(0)
  const [dragging, setDragging] = useState(false)
  const [pointerPresent, pointer] = usePointerWatch()

  const board = useMemo(() => boardOf(shown, sideBySide, layout), [shown, sideBySide, layout])
  const due = unanswered === 0 && !dragging && shown !== fresh
  const coming = useMemo(
    () => (due ? shiftedKeys(board, boardOf(fresh, sideBySide, layout)) : null),
    [due, board, fresh, sideBySide, layout],
  )
  const held = coming !== null && coming.size > 0 && pointerPresent && !covered

  useEffect(() => {
    if (!coming || held) return
    const endsAt = performance.now() + GUARD_MS
    setView(view => ({
      shown: fresh,
      shift:
        coming.size > 0
          ? { keys: coming, byHost: false, endsAt }
          : { ...view.shift, byHost: false },
    }))
  }, [coming, held, fresh])

  useEffect(() => {
    if (shift.keys.size === 0) return
    const timer = setTimeout(
      () => setView(view => ({ ...view, shift: { ...view.shift, keys: NO_SHIFT.keys } })),
      shift.endsAt - performance.now(),
    )
    return () => clearTimeout(timer)
  }, [shift])

  const apply = useCallback<SteadyBoard['apply']>(
    (change, onUnanswered) => {
      setUnanswered(count => count + 1)
      const isAccept = change.kind === 'status' && change.status === 'accepted'
      const endsAt = performance.now() + (isAccept ? QUICK_GUARD_MS : GUARD_MS)
      setView(view => {
        const next = applyChange(view.shown, change)
        // A reorder leaves every row where the host has just put it.
        if (change.kind === 'move') return { shown: next, shift: { ...NO_SHIFT, byHost: true } }
        const keys = shiftedKeys(
          boardOf(view.shown, sideBySide, layout),
          boardOf(next, sideBySide, layout),
        )
        return { shown: next, shift: { keys, byHost: true, endsAt } }
      })
      return sendQueueChange(sessionId, change, onUnanswered)
        .catch((refusal: Error) => {
          pointer.ignoreBriefly()
          throw refusal
        })
        .finally(() => setUnanswered(count => count - 1))
    },
    [sessionId, pointer, sideBySide, layout],
  )

  // How a call is going moves no row, so it is never kept back.
  const called = fresh.find(
    ({ id, status }) => status === 'upnext' && id === board.upNext?.request.id,
  )
  const current = useMemo(
    () =>
      called && board.upNext ? { ...board, upNext: { ...board.upNext, request: called } } : board,
    [board, called],
  )

  const heldLabel = useMemo(
    () => (held && hasNews(shown, fresh) ? describeHeldChanges(shown, fresh) : null),
    [held, shown, fresh],
  )
  return { board: current, shift, heldLabel, pointer, setDragging, apply }
}
