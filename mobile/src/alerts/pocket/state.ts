import type { RingTest, RingTestResult } from './ring-test'

export interface PocketState {
  playback: 'off' | 'playing' | 'paused'
  step: RingTest['step'] | null
  /** Of the latest test on this device. */
  result: RingTestResult | null
}

export const POCKET_OFF: PocketState = { playback: 'off', step: null, result: null }
