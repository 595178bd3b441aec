import { useCallback, useEffect, useMemo, useState } from 'react'
import type { SongRequest } from '@domain/request'
import { boardOf, shiftedKeys, type Board } from '@app/queue/board'
import { applyChange, type QueueChange } from '@app/queue/changes'
import { sendQueueChange, type ChangeResult } from '@app/queue/hooks'
import { describeHeldChanges } from '@app/queue/wording'
import { usePointerWatch, type PointerWatch } from './use-pointer'

/** About the time that it takes to see a change and stop a tap that is on its way. */
export const SETTLES_IN_MS = 500

/** The rows that have just moved. They take no tap, since it was meant for another row. */
export interface Shift {
  keys: ReadonlySet<string>
  byHost: boolean
}

const NO_SHIFT: Shift = { keys: new Set(), byHost: false }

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
  /** A sheet is over the list, so no pointer is on it. */
  covered: boolean,
): SteadyBoard {
  const [{ shown, shift }, setView] = useState({ shown: fresh, shift: NO_SHIFT })
  const [unanswered, setUnanswered] = useState(0)
  const [dragging, setDragging] = useState(false)
  const [pointerPresent, pointer] = usePointerWatch()

  const board = useMemo(() => boardOf(shown, sideBySide), [shown, sideBySide])
  const due = unanswered === 0 && !dragging && shown !== fresh
  const coming = useMemo(
    () => (due ? shiftedKeys(board, boardOf(fresh, sideBySide)) : null),
    [due, board, fresh, sideBySide],
  )
  const held = coming !== null && coming.size > 0 && pointerPresent && !covered

  useEffect(() => {
    if (!coming || held) return
    setView(view => ({
      shown: fresh,
      shift: coming.size > 0 ? { keys: coming, byHost: false } : { ...view.shift, byHost: false },
    }))
  }, [coming, held, fresh])

  useEffect(() => {
    if (shift.keys.size === 0) return
    const timer = setTimeout(
      () => setView(view => ({ ...view, shift: { ...view.shift, keys: NO_SHIFT.keys } })),
      SETTLES_IN_MS,
    )
    return () => clearTimeout(timer)
  }, [shift])

  const apply = useCallback<SteadyBoard['apply']>(
    (change, onUnanswered) => {
      setUnanswered(count => count + 1)
      setView(view => {
        const next = applyChange(view.shown, change)
        // A reorder leaves every row where the host has just put it.
        if (change.kind === 'move') return { shown: next, shift: { ...NO_SHIFT, byHost: true } }
        const keys = shiftedKeys(boardOf(view.shown, sideBySide), boardOf(next, sideBySide))
        return { shown: next, shift: { keys, byHost: true } }
      })
      return sendQueueChange(sessionId, change, onUnanswered)
        .catch((refusal: Error) => {
          pointer.ignoreBriefly()
          throw refusal
        })
        .finally(() => setUnanswered(count => count - 1))
    },
    [sessionId, pointer, sideBySide],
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

  const heldLabel = held ? describeHeldChanges(shown, fresh) : null
  return { board: current, shift, heldLabel, pointer, setDragging, apply }
}
