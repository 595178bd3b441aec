import { MINUTE, type Instant } from './time'
import { describeMinutes } from './wording'

/** A song and the changeover, until tonight has shown its own pace. */
export const USUAL_TURN = 4.5 * MINUTE
export const TURNS_TO_LEARN_FROM = 9

/** Shorter is a host catching up on taps, and longer is a break. */
const isRealTurn = (length: number): boolean => length >= MINUTE && length <= 15 * MINUTE

/** How long a turn takes tonight, from when the latest singers were called, latest first. */
export function paceOf(callTimes: number[]): number {
  const lengths = callTimes
    .slice(1)
    .map((calledAt, index) => callTimes[index] - calledAt)
    .filter(isRealTurn)
  // The usual length counts as one turn, so that a single odd song does not swing the estimate.
  return lengths.reduce((sum, length) => sum + length, USUAL_TURN) / (lengths.length + 1)
}

/** When the singer at `position` can expect their call. */
export function expectedCall(
  position: number,
  pace: number,
  /** When whoever is up now was called; null when nobody is. */
  currentTurnAt: number | null,
  now: number,
): number {
  const nextCall = currentTurnAt === null ? now : Math.max(now, Math.min(currentTurnAt, now) + pace)
  return Math.round(nextCall + (position - 1) * pace)
}

/** "Any moment", "About 12 min" or "About 1 h 15 min". It is rounder the further off it is. */
export function describeWait(expectedAt: Instant, now: number): string {
  const exact = (Date.parse(expectedAt) - now) / MINUTE
  if (exact < 1) return 'Any moment'
  const minutes = exact < 15 ? Math.round(exact) : Math.round(exact / 5) * 5
  return `About ${describeMinutes(minutes)}`
}
