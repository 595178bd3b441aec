// Singers take turns: the fair order of a queue, where a new song joins it, and its rounds.
import { queueOf } from './queue'
import type { RequestChange, RequestStatus, SongRequest } from './request'

export interface TurnEntry {
  patronId: string
  status: RequestStatus
  position: number | null
  /** When it became up next. */
  turnAt: number | null
}

/** A no-show was called but did not sing, so it is no turn. */
const isTurn = (status: RequestStatus): boolean => status === 'upnext' || status === 'sung'

/** What decides a queued song's place in fair order. */
interface Rank {
  /** How many of its singer's songs are ahead of it. */
  earlierSongs: number
  sangAt: number
  firstPosition: number
}

const compareRanks = (first: Rank, second: Rank): number =>
  first.earlierSongs - second.earlierSongs ||
  first.sangAt - second.sangAt ||
  first.firstPosition - second.firstPosition

/** The queue in its present order, each song with its rank. */
function rankedQueue<Item extends TurnEntry>(tonight: Item[]): (Rank & { request: Item })[] {
  const lastTurn = new Map<string, number>()
  for (const { patronId, status, turnAt } of tonight) {
    if (isTurn(status)) lastTurn.set(patronId, Math.max(turnAt ?? 0, lastTurn.get(patronId) ?? 0))
  }

  const singers = new Map<string, { songs: number; firstPosition: number }>()
  return queueOf(tonight).map(request => {
    const singer = singers.get(request.patronId) ?? { songs: 0, firstPosition: request.position! }
    singers.set(request.patronId, singer)
    return {
      request,
      earlierSongs: singer.songs++,
      sangAt: lastTurn.get(request.patronId) ?? 0,
      firstPosition: singer.firstPosition,
    }
  })
}

/**
 * The accepted requests in rounds of one song a singer. Those who have not sung come first, then
 * whoever sang longest ago. Each singer's own songs keep their order.
 */
export const fairOrder = <Item extends TurnEntry>(tonight: Item[]): Item[] =>
  rankedQueue(tonight)
    .sort(compareRanks)
    .map(({ request }) => request)

/** A new song stops looking for an earlier place once that would be unfair to this many more. */
export const MAX_UNFAIRLY_PASSED = 6

/**
 * Where a singer's new song joins the queue: behind their other songs, and where fair order would
 * put it. In a queue that the host has rearranged, that is the place which disagrees with fair order
 * about the fewest rows.
 *
 * It looks from the end, so `tonight` may hold just this singer and those near the end, each with
 * all their queued songs and turns. It is null if that was not enough.
 */
export function fairPositionAmong(tonight: TurnEntry[], patronId: string): number | null {
  const end = tonight.reduce((last, { position }) => Math.max(last, position ?? 0), 0) + 1
  const joining: TurnEntry = { patronId, status: 'accepted', position: end, turnAt: null }
  const ranks = new Map(
    rankedQueue([...tonight, joining]).map(rank => [rank.request.position, rank]),
  )
  const own = ranks.get(end)!

  let best = end
  let unfairlyPassed = 0
  for (let position = end - 1; position > 0; position--) {
    const other = ranks.get(position)
    if (!other) return null
    if (other.request.patronId === patronId) break
    unfairlyPassed += compareRanks(other, own) < 0 ? 1 : -1
    if (unfairlyPassed < 0) [best, unfairlyPassed] = [position, 0]
    if (unfairlyPassed === MAX_UNFAIRLY_PASSED) break
  }
  return best
}

/** The same from a whole night's requests, as the API gives them. */
export const fairPosition = (tonight: SongRequest[], patronId: string): number =>
  fairPositionAmong(
    tonight.map(request => ({
      ...request,
      turnAt: request.call && Date.parse(request.call.calledAt),
    })),
    patronId,
  ) ?? queueOf(tonight).length + 1

/**
 * Each queued request's round, from 1, by its id. A round ends where a singer would sing again, and
 * whoever is up has had their turn in the first.
 */
export function roundsOf(
  tonight: (Omit<TurnEntry, 'turnAt'> & { id: string })[],
): Map<string, number> {
  const singers = new Set(
    tonight.filter(({ status }) => status === 'upnext').map(({ patronId }) => patronId),
  )
  let round = 1
  return new Map(
    queueOf(tonight).map(({ id, patronId }) => {
      if (singers.has(patronId)) {
        round += 1
        singers.clear()
      }
      singers.add(patronId)
      return [id, round]
    }),
  )
}

export const MAX_ACCEPTED_AT_ONCE = 100

export interface BulkAcceptance {
  sessionId: string
  /** What the host's screen showed, in order. Any that is no longer pending is left alone. */
  requests: ({ id: string } & Pick<RequestChange, 'shownName' | 'shownPartner'>)[]
}

/** More than any night can sing. */
export const MAX_SHOWN_TURNS = 500

/** A row of the queue as any singer may see it. */
export interface ShownTurn {
  position: number
  singerName: string
  /** Their number among tonight's singers of that name, if there are several. */
  namesake?: number
  partnerName?: string
  artist: string
  title: string
  /** Set while its singer is away. */
  away?: boolean
}
