import { MINUTE, SECOND, toInstant, type Instant } from './time'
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

export const NO_ESTIMATE: WaitEstimate = { expectedAt: null, shortestWaitSec: null }

export function estimateWait(
  position: number,
  turnLength: number,
  /** When whoever is up now was called; null when nobody is. */
  currentTurnAt: number | null,
  now: number,
): WaitEstimate {
  const nextCall =
    currentTurnAt === null ? now : Math.max(now, Math.min(currentTurnAt, now) + turnLength)
  const shortestWaitSec = Math.round(((position - 1) * turnLength) / SECOND)
  return { expectedAt: toInstant(Math.round(nextCall) + shortestWaitSec * SECOND), shortestWaitSec }
}

/** The time of the call as the server would give it now, however long ago the estimate was read. */
export const expectedCall = (
  { expectedAt, shortestWaitSec }: WaitEstimate,
  now: number,
): number | null =>
  expectedAt === null
    ? null
    : Math.max(Date.parse(expectedAt), now + (shortestWaitSec ?? 0) * SECOND)

/** "Any moment", "About 12 min" or "About 1 h 15 min". It is rounder the further off it is. */
export function describeWait(estimate: WaitEstimate, now: number): string | null {
  const callAt = expectedCall(estimate, now)
  if (callAt === null) return null
  const exact = (callAt - now) / MINUTE
  if (exact < 1) return 'Any moment'
  const minutes = exact < 15 ? Math.round(exact) : Math.round(exact / 5) * 5
  return `About ${describeMinutes(minutes)}`
}
