import { HOUR, MINUTE } from '@domain/time'

export interface Clock {
  now(): number
  /** Counts from any start, and cannot be set. */
  elapsed(): number
}

/** The one place where the server reads the time. */
export const SYSTEM_CLOCK: Clock = { now: () => Date.now(), elapsed: () => performance.now() }

const SMALLEST_JUMP = 5 * MINUTE
const TRUSTED_AFTER = HOUR

/** Reads the time, or null in the first hour after a start or a jump, when it is often wrong. */
export function trustedTime(clock: Clock): () => number | null {
  let steadySince = clock.elapsed()
  let lastOffset = clock.now() - steadySince
  return () => {
    const [now, elapsed] = [clock.now(), clock.elapsed()]
    if (Math.abs(now - elapsed - lastOffset) >= SMALLEST_JUMP) steadySince = elapsed
    lastOffset = now - elapsed
    return elapsed - steadySince >= TRUSTED_AFTER ? now : null
  }
}
