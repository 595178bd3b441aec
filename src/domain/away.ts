// A singer who is not there. Whatever they do about it only ever lets others go first.
import { soonestFirst } from './queue'
import { isWaiting, MAX_WAITING_REQUESTS, type RequestStatus, type SongRequest } from './request'

export const MAX_PLACES_LATER = 5

/** How many a singer lets go ahead with one tap. */
export const SINGER_LETS_AHEAD = 2

/** How many go ahead of a no-show, the one who is called in their place included. */
export const SKIP_LETS_AHEAD = 3

export type SingerOfNight = Pick<SongRequest, 'sessionId' | 'patronId'>

export interface LaterInput {
  places: number
  /** Made by the client, so that a retry moves nothing twice. */
  id?: string
  /** Counts only songs of other singers who are here, and takes the singer's own along. */
  othersOnly?: boolean
}

export interface StepBackInput {
  /** The id of the new request, made by the client. */
  id: string
  /** The song waits at the top for their return. Otherwise two go ahead. */
  away?: boolean
  /** The singer's waiting request to cancel, should they be at the limit. */
  givesWayId?: string
}

export interface SkipInput {
  /** The no-show's waiting request to cancel, should they be at the limit. */
  givesWayId?: string
}

export interface Skipped {
  /** The no-show's new request. Null for a singer who is blocked. */
  putBack: SongRequest | null
  /** Null when nobody else is here to call. */
  called: SongRequest | null
}

interface Queued {
  id: string
  patronId: string
  away?: boolean
}

/** Whom Notify next calls from a queue that is in order. */
export const nextToCall = <Item extends Pick<Queued, 'away'>>(queue: Item[]): Item | undefined =>
  queue.find(({ away }) => !away)

/**
 * The queue once up to `count` songs of other singers who are here have passed `request`. Its
 * singer's own songs among them go down too, or one would take its place. Null if none can pass.
 */
export function letAhead<Item extends Queued>(
  queue: Item[],
  { id, patronId }: Queued,
  count: number,
): Item[] | null {
  const from = queue.findIndex(other => other.id === id)
  const isOwn = (other: Item): boolean => other.patronId === patronId
  const passing = queue.slice(from + 1).filter(other => !isOwn(other) && !other.away)
  const last = passing.slice(0, count).at(-1)
  if (!last) return null
  const end = queue.indexOf(last) + 1
  const moving = queue.slice(from, end)
  return [
    ...queue.slice(0, from),
    ...moving.filter(other => !isOwn(other)),
    ...moving.filter(isOwn),
    ...queue.slice(end),
  ]
}

/** For a singer at the limit: their furthest song, which makes room for a called one to go back. */
export function songThatMakesRoom<
  Item extends { patronId: string; status: RequestStatus; position: number | null },
>(tonight: Item[], patronId: string): Item | undefined {
  const waiting = tonight.filter(each => each.patronId === patronId && isWaiting(each.status))
  return soonestFirst(waiting).at(MAX_WAITING_REQUESTS - 1)
}
