import { SECOND } from '@domain/time'
import type { MediaCard } from '@app/platform/pocket-device'
import { TRACK } from '@app/platform/pocket-track'
import type { RingTest, RingTestResult } from './ring-test'
import type { PocketState } from './state'

export const PAUSED_CARD: MediaCard = {
  title: 'Paused: you may miss your call',
  body: 'Press play, so that this phone can ring.',
}

const RING_LASTS = (TRACK.quietFrom - TRACK.ringFrom) * SECOND

/** Null once the test ring is over: the singer may leave the question unanswered all night. */
export function testCard(test: RingTest | null, now: number): MediaCard | null {
  if (test?.step === 'counting') {
    return { title: 'Testing the ring', body: 'Leave your phone locked until it rings.' }
  }
  const isRinging =
    test?.step === 'ringing' || (test?.step === 'asking' && now - test.rangAt < RING_LASTS)
  return isRinging ? { title: 'This is the test ring', body: 'Unlock your phone.' } : null
}

export const OFFER =
  'A locked phone can sleep through your call. This tries to keep it awake, silent until it rings. It pauses other audio.'

const PAUSED = 'Something paused it, so this phone may not ring while it is locked.'

const UNTESTED =
  'Turn your media volume up. Not every phone rings while it is locked, so test yours.'

const TEST_STEPS: Record<RingTest['step'], string> = {
  awaitingLock: 'Lock your phone; we will ring in 90 seconds.',
  counting: 'Leave your phone locked until it rings.',
  cutShort: 'You came back before the ring, so the test showed nothing.',
  ringing: 'Ringing…',
  asking: 'Did you hear it ring while your phone was locked?',
}

/** The only promise of a ring in a pocket, and the reasons for withholding it. */
const RESULTS: Record<RingTestResult, string> = {
  passed:
    'This phone rang while locked, so you can put it away. Keep the media volume up. Only your call rings: the heads-up and messages do not.',
  slept: 'This phone put the page to sleep in the test. Keep the screen on while you wait.',
  paused: 'This phone stopped the sound in the test. Keep the screen on while you wait.',
  cutOff: 'This phone lost its connection in the test. Keep the screen on while you wait.',
  unheard:
    'You did not hear the test. Turn your media volume up, disconnect any earphones and test again, or keep the screen on.',
}

/** What a singer may expect of the ring now. Null while it is off. */
export function describePocket(
  { playback, step, result }: PocketState,
  connected: boolean,
): string | null {
  if (playback === 'off') return null
  if (step && step !== 'cutShort') return TEST_STEPS[step]
  if (playback === 'paused') return PAUSED
  if (!connected) return 'It cannot ring until the connection is back. Listen for your name.'
  if (step) return TEST_STEPS[step]
  return result ? RESULTS[result] : UNTESTED
}
