import { isLive, type RequestStatus, type Singer, type SongRequest } from './request'

interface Placed {
  status: RequestStatus
  position: number | null
}

const rankOf = ({ status, position }: Placed): number =>
  status === 'upnext' ? 0 : (position ?? Number.MAX_SAFE_INTEGER)

/** The live requests as they will be called: who is up, then the queue, then the inbox. */
export const soonestFirst = <Item extends Placed>(requests: Item[]): Item[] =>
  requests
    .filter(({ status }) => isLive(status))
    .sort((first, second) => rankOf(first) - rankOf(second))

/** The accepted requests, by position. One that has none yet comes last. */
export const queueOf = <Item extends Placed>(requests: Item[]): Item[] =>
  soonestFirst(requests.filter(({ status }) => status === 'accepted'))

/** The requests that are over, latest first. */
export const finishedRequests = (requests: SongRequest[]): SongRequest[] =>
  requests
    .filter(({ status }) => !isLive(status))
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt))

/** Tonight's singers: who is up, then the queue, then those with a request pending, then the rest. */
export function singersInTurnOrder(
  byArrival: (Placed & Pick<Singer, 'patronId' | 'singerName' | 'walkUp'>)[],
): Singer[] {
  const inTurn = [...soonestFirst(byArrival), ...byArrival]
  const singers = new Map<string, Singer>()
  for (const { patronId, singerName, walkUp } of inTurn) {
    if (singers.has(patronId)) continue
    singers.set(patronId, { patronId, singerName, walkUp, requestCount: 0, sungCount: 0 })
  }
  for (const { patronId, status } of byArrival) {
    const singer = singers.get(patronId)!
    singer.requestCount += 1
    if (status === 'sung') singer.sungCount += 1
  }
  return [...singers.values()]
}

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
