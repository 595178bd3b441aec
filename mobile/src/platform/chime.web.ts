import { SECOND } from '@domain/time'
import { pause } from '@app/lib/async'
import { FANFARE, NOTE_SECONDS, type AlertKind } from './alert-device'
import { onTap } from './taps.web'

const TUNES: Record<AlertKind, number[]> = {
  call: [...FANFARE, ...FANFARE, ...FANFARE],
  top: [784, 988],
  message: [988, 784],
}
const TOO_LATE_MS = 2000

const IS_SAFARI = 'GestureEvent' in window
/** Safari from 16.4. */
const { audioSession } = navigator as { audioSession?: { type: 'auto' | 'playback' } }
export const IS_MUTED_ON_SILENT: boolean = IS_SAFARI && !audioSession

let audio: AudioContext | undefined
const playing = new Set<AlertKind>()

/** Calls `onUnlocked` once the page has had the tap without which it may make no sound. */
export function unlockChime(onUnlocked: () => void): void {
  const locked = new AbortController()
  async function unlock(): Promise<void> {
    if (IS_SAFARI) {
      // It makes a sound later only if the audio was first started in a tap.
      await (audio ??= new AudioContext()).resume()
      await rest()
    } else if (navigator.userActivation?.hasBeenActive === false) return
    locked.abort()
    onUnlocked()
  }
  onTap(() => void unlock().catch(() => undefined), locked.signal)
}

/** Gives the speaker back to whatever else the phone was playing. */
async function rest(): Promise<void> {
  if (audioSession && !playing.has('call')) audioSession.type = 'auto'
  if (playing.size === 0) await audio?.suspend()
}

/** Messages that arrive together sound once. */
export async function chime(kind: AlertKind): Promise<void> {
  if (playing.has(kind)) return
  playing.add(kind)
  // Only this type is heard on an iPhone that is on silent. It pauses other apps' sound.
  if (audioSession && kind === 'call') audioSession.type = 'playback'
  try {
    const context = (audio ??= new AudioContext())
    // On a page that was never touched, resuming waits for the first tap.
    await Promise.race([context.resume(), pause(TOO_LATE_MS)])
    if (context.state !== 'running') return
    play(context, kind)
    await pause((TUNES[kind].length + 2) * NOTE_SECONDS * SECOND)
  } finally {
    playing.delete(kind)
    await rest()
  }
}

function play(context: AudioContext, kind: AlertKind): void {
  TUNES[kind].forEach((frequency, index) => {
    if (frequency === 0) return
    const start = context.currentTime + index * NOTE_SECONDS
    const end = start + 2 * NOTE_SECONDS
    const tone = new OscillatorNode(context, { type: 'triangle', frequency })
    const volume = new GainNode(context)
    volume.gain.setValueAtTime(kind === 'call' ? 0.8 : 0.2, start)
    volume.gain.exponentialRampToValueAtTime(0.001, end)
    tone.connect(volume).connect(context.destination)
    tone.start(start)
    tone.stop(end)
  })
}
