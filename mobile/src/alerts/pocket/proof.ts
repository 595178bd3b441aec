import { SECOND } from '@domain/time'

/** Longer than the minute after which Chrome freezes a hidden page. */
export const PROOF_WAIT = 90 * SECOND
/** A page that has not run for this long was put to sleep. It is as long as a host waits. */
const TOO_LATE = 10 * SECOND

export const PROOF_RESULTS = ['passed', 'slept', 'paused', 'cutOff', 'unheard'] as const
export type ProofResult = (typeof PROOF_RESULTS)[number]

/** The singer's test of their own phone, while it is under way. */
export type Proof =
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

/** Where a proof stands now, or how it failed. Only the singer can say that it passed. */
export function advanceProof(proof: Proof, conditions: Conditions): Proof | ProofResult {
  const { now, isInFront, isPlaying, connected } = conditions
  if (proof.step === 'awaitingLock' && !isInFront) {
    return { step: 'counting', lockedAt: now, ranAt: now }
  }
  if (proof.step !== 'counting') return proof
  if (now - proof.ranAt > TOO_LATE) return 'slept'
  if (isInFront) return { step: 'cutShort' }
  const overdue = now - proof.lockedAt - PROOF_WAIT
  if (overdue >= 0 && isPlaying && connected) return { step: 'ringing' }
  if (overdue > TOO_LATE) return isPlaying ? 'cutOff' : 'paused'
  return { ...proof, ranAt: now }
}
