import { SECOND } from '@domain/time'

/** Longer than the minute after which Chrome freezes a hidden page. */
const TEST_WAIT = 90 * SECOND
/** A page that has not run for this long was put to sleep. It is as long as a host waits. */
const TOO_LATE = 10 * SECOND

export const TEST_RESULTS = ['passed', 'slept', 'paused', 'cutOff', 'unheard'] as const
export type RingTestResult = (typeof TEST_RESULTS)[number]

/** The singer's test of their own phone, while it is under way. */
export type RingTest =
  | { step: 'awaitingLock' | 'cutShort' | 'ringing' }
  | { step: 'asking'; rangAt: number }
  | { step: 'counting'; lockedAt: number; ranAt: number }

export interface Conditions {
  now: number
  isInFront: boolean
  isPlaying: boolean
  /** The server's beats are arriving, on the connection that a call would take. */
  connected: boolean
}

/** Where a test stands now, or how it failed. Only the singer can say that it passed. */
export function advanceTest(test: RingTest, conditions: Conditions): RingTest | RingTestResult {
  const { now, isInFront, isPlaying, connected } = conditions
  if (test.step === 'awaitingLock' && !isInFront) {
    return { step: 'counting', lockedAt: now, ranAt: now }
  }
  if (test.step !== 'counting') return test
  if (now - test.ranAt > TOO_LATE) return 'slept'
  if (isInFront) return { step: 'cutShort' }
  const overdue = now - test.lockedAt - TEST_WAIT
  if (overdue >= 0 && isPlaying && connected) return { step: 'ringing' }
  if (overdue > TOO_LATE) return isPlaying ? 'cutOff' : 'paused'
  return { ...test, ranAt: now }
}
