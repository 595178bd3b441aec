import { isLive, type RequestStatus, type Singer, type SongRequest } from './request'

interface Entry {
  patronId: string
  status: RequestStatus
  position: number | null
  /** When it became up next. */
  turnAt: number | null
}

/** A no-show was called but did not sing, so it is no turn. */
const isTurn = (status: RequestStatus): boolean => status === 'upnext' || status === 'sung'

type Placed = Pick<Entry, 'status' | 'position'>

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

/**
 * The accepted requests in rounds of one song a singer. Those who have not sung come first, then
 * whoever sang longest ago. Each singer's own songs keep their order.
 */
export function fairOrder<Item extends Entry>(tonight: Item[]): Item[] {
  const lastTurn = new Map<string, number>()
  for (const { patronId, status, turnAt } of tonight) {
    if (isTurn(status)) lastTurn.set(patronId, Math.max(turnAt ?? 0, lastTurn.get(patronId) ?? 0))
  }

  const singers = new Map<string, { songs: number; firstPosition: number }>()
  const ranked = queueOf(tonight).map(request => {
    const singer = singers.get(request.patronId) ?? { songs: 0, firstPosition: request.position! }
    singers.set(request.patronId, singer)
    return {
      request,
      round: singer.songs++,
      sangAt: lastTurn.get(request.patronId) ?? 0,
      firstPosition: singer.firstPosition,
    }
  })
  return ranked
    .sort(
      (first, second) =>
        first.round - second.round ||
        first.sangAt - second.sangAt ||
        first.firstPosition - second.firstPosition,
    )
    .map(({ request }) => request)
}

/** Tonight's singers: who is up, then the queue, then those with a request pending, then the rest. */
export function singersInTurnOrder(
  byArrival: (Entry & Pick<Singer, 'singerName' | 'walkUp'>)[],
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
