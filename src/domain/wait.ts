import { MINUTE, SECOND, type Instant } from './time'
import { describeMinutes } from './wording'

/** A song and the changeover, until tonight has shown its own pace. */
export const USUAL_TURN = 4.5 * MINUTE

/** When a singer can expect their call. Both are null for a request that is not in the queue. */
export interface WaitEstimate {
  /** At tonight's pace, if the host calls the next singer when that is due. */
  expectedAt: Instant | null
  /** The turns of those ahead in the queue. They take as long however late the next call is. */
  shortestWaitSec: number | null
  /** From the call to the stage. Left out unless the host calls each singer a song ahead. */
  leadSec?: number
  /** What the wait leaves out for songs ahead that are likely to drop out, if anything. */
  dropOutSec?: number
  /** Set where the rotation lets singers who have yet to come go ahead. */
  maySlip?: boolean
}

/** A wait that knows whether it fits into the night. */
export interface Wait extends WaitEstimate {
  /** When the night ends, and whatever is still waiting is cancelled. */
  closesAt?: Instant
  /** The queued songs that will be called first. Those of away singers are not among them. */
  turnsAhead?: number
  /** Of the venue's clock. */
  utcOffsetMin?: number
}

export const NO_ESTIMATE: WaitEstimate = { expectedAt: null, shortestWaitSec: null }

/** The time of the call as the server would give it now, however long ago the estimate was read. */
export const expectedCall = (
  { expectedAt, shortestWaitSec }: WaitEstimate,
  now: number,
): number | null =>
  expectedAt === null
    ? null
    : Math.max(Date.parse(expectedAt), now + (shortestWaitSec ?? 0) * SECOND)

/** When the singer can expect to be on stage. Every wait that people read counts to this. */
export function expectedSong(
  estimate: WaitEstimate & { away?: boolean },
  now: number,
): number | null {
  const callAt = estimate.away ? null : expectedCall(estimate, now)
  return callAt === null ? null : callAt + (estimate.leadSec ?? 0) * SECOND
}

const MOVE_WORTH_TELLING = 5 * MINUTE
/** Within this, a time is given to the minute. */
export const NEAR = 10 * MINUTE
const NEAR_DRIFT = 2 * MINUTE

/** A time to remember: it is round, and stays as it was `told` until the estimate leaves it. */
export function steadyTime(estimate: WaitEstimate, now: number, told?: number): number | null {
  const songAt = expectedSong(estimate, now)
  if (songAt === null) return null
  const [step, drift] =
    songAt - now < NEAR ? [MINUTE, NEAR_DRIFT] : [5 * MINUTE, MOVE_WORTH_TELLING]
  const holds = told !== undefined && told >= now && Math.abs(songAt - told) <= drift
  return holds ? told : Math.round(songAt / step) * step
}

export const comesForward = (estimate: WaitEstimate, now: number, told: number): boolean =>
  told - (expectedSong(estimate, now) ?? told) > MOVE_WORTH_TELLING

/** A singer's time leans early, so that they miss no turn. What fits is judged with every song sung. */
const callIfAllSing = (estimate: WaitEstimate, now: number): number =>
  (expectedCall(estimate, now) ?? 0) + (estimate.dropOutSec ?? 0) * SECOND

/** Whether the call may not come before the night ends. */
export const mayNotFit = (estimate: Wait, now: number): boolean =>
  estimate.closesAt !== undefined && callIfAllSing(estimate, now) >= Date.parse(estimate.closesAt)

export interface NightForecast {
  /** When the last song in the queue is expected to end. */
  finishAt: number
  /** How many songs, from the top, are expected to be called before the night ends. */
  fitting: number
  /** One more song at the end would not be. */
  isFull: boolean
}

/** `queue` is in order. Null if it is empty, or its waits are not known yet. */
export function forecastOf(queue: Wait[], now: number): NightForecast | null {
  const known = queue.filter(({ expectedAt }) => expectedAt !== null)
  const last = known.at(-1)
  if (!last) return null
  const turnsAhead = last.turnsAhead ?? known.length - 1
  const lead = (last.leadSec ?? 0) * SECOND
  const ahead = ((last.shortestWaitSec ?? 0) + (last.dropOutSec ?? 0)) * SECOND
  const turnLength = lead || (turnsAhead > 0 ? ahead / turnsAhead : USUAL_TURN)
  // Away singers are ahead of nobody, but their songs are still to come.
  const songsLeft = known.length - turnsAhead
  const finishAt = Math.round(callIfAllSing(last, now) + lead + songsLeft * turnLength)
  const firstLate = queue.findIndex(estimate => mayNotFit(estimate, now))
  return {
    finishAt,
    fitting: firstLate === -1 ? queue.length : firstLate,
    isFull: last.closesAt !== undefined && finishAt >= Date.parse(last.closesAt),
  }
}

/** "Any moment", "About 12 min" or "About 1 h 15 min". It is rounder the further off it is. */
export function describeWait(
  estimate: Wait,
  now: number,
  songAt = expectedSong(estimate, now),
): string | null {
  if (songAt === null) return null
  if (mayNotFit(estimate, now)) return 'May not fit tonight'
  const exact = (songAt - now) / MINUTE
  if (exact < 1) return 'Any moment'
  const minutes = exact < 15 ? Math.round(exact) : Math.round(exact / 5) * 5
  return `About ${describeMinutes(minutes)}`
}
