import { HOUR, MINUTE, SECOND, toInstant, type Instant } from './time'
import { describeMinutes } from './wording'

/** A song and the changeover, until tonight has shown its own pace. */
export const USUAL_TURN = 4.5 * MINUTE
export const TURNS_TO_LEARN_FROM = 9

/** Shorter is a host catching up on taps, and longer is a break. */
const isRealTurn = (length: number): boolean => length >= MINUTE && length <= 15 * MINUTE

/** How long a turn takes tonight, from when the latest singers were called, latest first. */
export function averageTurn(callTimes: number[]): number {
  const lengths = callTimes
    .slice(1)
    .map((calledAt, index) => callTimes[index] - calledAt)
    .filter(isRealTurn)
  // The usual length counts as one turn, so that a single odd song does not swing the estimate.
  return lengths.reduce((sum, length) => sum + length, USUAL_TURN) / (lengths.length + 1)
}

/** When a singer can expect their call. Both are null for a request that is not in the queue. */
export interface WaitEstimate {
  /** At tonight's pace, if the host calls the next singer when that is due. */
  expectedAt: Instant | null
  /** The turns of those ahead in the queue. They take as long however late the next call is. */
  shortestWaitSec: number | null
}

/** A wait that knows whether it fits into the night. */
export interface Wait extends WaitEstimate {
  /** When the night ends, and whatever is still waiting is cancelled. */
  closesAt?: Instant
}

export const NO_ESTIMATE: WaitEstimate = { expectedAt: null, shortestWaitSec: null }

/** How tonight is going, from which every wait follows. */
export interface Pace {
  turnLength: number
  /** When whoever is up now was called; null when nobody is. */
  currentTurnAt: number | null
  /** With rotation on: where a new singer would join, and how many have lately. */
  newcomers: { position: number; lately: number } | null
}

export const NEWCOMERS_COUNTED_FOR = HOUR

/** The rush when the doors open does not last, so no more of the turns than this are set aside. */
const MAX_NEWCOMER_SHARE = 1 / 5

/** The turns of singers yet to come who will go ahead of this position. */
function newcomerTurns(position: number, { turnLength, newcomers }: Pace): number {
  if (!newcomers || position < newcomers.position) return 0
  const share = Math.min(
    MAX_NEWCOMER_SHARE,
    (newcomers.lately * turnLength) / NEWCOMERS_COUNTED_FOR,
  )
  // More arrive while the first of them sing.
  return ((position - 1) * share) / (1 - share)
}

export function estimateWait(position: number, pace: Pace, now: number): WaitEstimate {
  const { turnLength, currentTurnAt } = pace
  const nextCall =
    currentTurnAt === null ? now : Math.max(now, Math.min(currentTurnAt, now) + turnLength)
  const shortestWaitSec = Math.round(((position - 1) * turnLength) / SECOND)
  const allowance = newcomerTurns(position, pace) * turnLength
  return {
    expectedAt: toInstant(Math.round(nextCall + allowance) + shortestWaitSec * SECOND),
    shortestWaitSec,
  }
}

/** The time of the call as the server would give it now, however long ago the estimate was read. */
export const expectedCall = (
  { expectedAt, shortestWaitSec }: WaitEstimate,
  now: number,
): number | null =>
  expectedAt === null
    ? null
    : Math.max(Date.parse(expectedAt), now + (shortestWaitSec ?? 0) * SECOND)

/** Whether the call is not expected before the night ends. */
export const mayNotFit = (estimate: Wait, now: number): boolean =>
  estimate.closesAt !== undefined &&
  (expectedCall(estimate, now) ?? 0) >= Date.parse(estimate.closesAt)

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
  const turnLength =
    known.length > 1 ? ((last.shortestWaitSec ?? 0) * SECOND) / (known.length - 1) : USUAL_TURN
  const finishAt = Math.round(expectedCall(last, now)! + turnLength)
  const firstLate = queue.findIndex(estimate => mayNotFit(estimate, now))
  return {
    finishAt,
    fitting: firstLate === -1 ? queue.length : firstLate,
    isFull: last.closesAt !== undefined && finishAt >= Date.parse(last.closesAt),
  }
}

/** "Any moment", "About 12 min" or "About 1 h 15 min". It is rounder the further off it is. */
export function describeWait(estimate: Wait, now: number): string | null {
  const callAt = expectedCall(estimate, now)
  if (callAt === null) return null
  if (mayNotFit(estimate, now)) return 'May not fit tonight'
  const exact = (callAt - now) / MINUTE
  if (exact < 1) return 'Any moment'
  const minutes = exact < 15 ? Math.round(exact) : Math.round(exact / 5) * 5
  return `About ${describeMinutes(minutes)}`
}
