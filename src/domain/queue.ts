/** One request's move. It names the row that it passes, so it holds on an order that has changed. */
export interface Move {
  /** From 1. It counts only when no row is named, or that row has left the queue. */
  position: number
  /** Moving up: the row to get ahead of. */
  aheadOf?: string
  /** Moving down: the row to get behind. */
  behind?: string
}

/** The ids in `order` after one of them has moved. No other passes another. */
export function afterMove(order: string[], requestId: string, move: Move): string[] {
  const from = order.indexOf(requestId)
  if (from === -1) return order
  const passed = order.findIndex(id => id === (move.aheadOf ?? move.behind))
  const to = passed === -1 ? move.position - 1 : passed
  const isThereAlready = (move.aheadOf && from < to) || (move.behind && from > to)
  if (isThereAlready) return order
  const moved = order.filter(id => id !== requestId)
  moved.splice(to, 0, requestId)
  return moved
}

/** What Restore would do now with the requests that closing cancelled. */
export interface RestoreOffer {
  returning: number
  /** Those of blocked patrons, and those past their singer's limit. */
  leftOut: number
  /** Restore switches Last call back on. */
  lastCall: boolean
}
