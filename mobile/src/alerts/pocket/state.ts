import type { Proof, ProofResult } from './proof'

export interface PocketState {
  playback: 'off' | 'playing' | 'paused'
  step: Proof['step'] | null
  /** Of the latest proof on this device. */
  result: ProofResult | null
}

export const POCKET_OFF: PocketState = { playback: 'off', step: null, result: null }
