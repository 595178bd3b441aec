import { useCallback, useEffect, useMemo, useState } from 'react'
import type { SongRequest } from '@domain/request'
import { sendQueueChange, type Made } from '../../../api/hooks/queue'
import { foresee, type QueueChange } from '../../../api/queue-changes'
import { boardOf, shiftedKeys, type Board } from './board'
import { heldNews } from './queue-copy'
import { useHand, type HandWatch } from './use-hand'

/** About the time that it takes to see a change and stop a tap that is on its way. */
export const SETTLES_IN_MS = 500

/** The rows that have just moved. They take no tap, since it was meant for another row. */
export interface Shift {
  keys: ReadonlySet<string>
  byHost: boolean
}

const STILL: Shift = { keys: new Set(), byHost: false }

export interface SteadyBoard {
  board: Board
  shift: Shift
  /** Set while a change from elsewhere waits for the host's hand to leave. */
  news: string | null
  hand: HandWatch
  setDragging(dragging: boolean): void
  /** Shows the change at once, and takes it back if the server refuses. */
  apply(change: QueueChange, onDoubt: (doubt: Error) => void): Promise<Made>
}

/** Follows the server's list, but never moves a row that is under the host's hand. */
export function useSteadyBoard(
  sessionId: string,
  fresh: SongRequest[],
  sideBySide: boolean,
  /** A sheet is over the list, so no hand is on it. */
  covered: boolean,
): SteadyBoard {
  const [{ shown, shift }, setView] = useState({ shown: fresh, shift: STILL })
  const [unanswered, setUnanswered] = useState(0)
  const [dragging, setDragging] = useState(false)
  const [handPresent, hand] = useHand()

  const board = useMemo(() => boardOf(shown, sideBySide), [shown, sideBySide])
  const due = unanswered === 0 && !dragging && shown !== fresh
  const coming = useMemo(
    () => (due ? shiftedKeys(board, boardOf(fresh, sideBySide)) : null),
    [due, board, fresh, sideBySide],
  )
  const held = coming !== null && coming.size > 0 && handPresent && !covered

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
      () => setView(view => ({ ...view, shift: { ...view.shift, keys: STILL.keys } })),
      SETTLES_IN_MS,
    )
    return () => clearTimeout(timer)
  }, [shift])

  const apply = useCallback<SteadyBoard['apply']>(
    (change, onDoubt) => {
      setUnanswered(count => count + 1)
      setView(view => {
        const next = foresee(view.shown, change)
        // A reorder leaves every row where the host has just put it.
        if (change.kind === 'move') return { shown: next, shift: { ...STILL, byHost: true } }
        const keys = shiftedKeys(boardOf(view.shown, sideBySide), boardOf(next, sideBySide))
        return { shown: next, shift: { keys, byHost: true } }
      })
      return sendQueueChange(sessionId, change, onDoubt)
        .catch((refusal: Error) => {
          hand.excuse()
          throw refusal
        })
        .finally(() => setUnanswered(count => count - 1))
    },
    [sessionId, hand, sideBySide],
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

  const news = held ? heldNews(shown, fresh) : null
  return { board: current, shift, news, hand, setDragging, apply }
}
