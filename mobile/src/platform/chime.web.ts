import type { AlertKind } from '../push/alert'

const FANFARE = [784, 988, 1175, 1568, 0, 0]
/** In hertz, with 0 for a rest. High notes carry over a crowd from a small speaker. */
const TUNES: Record<AlertKind, number[]> = {
  call: [...FANFARE, ...FANFARE, ...FANFARE],
  top: [784, 988],
  message: [988, 784],
}
const NOTE_SECONDS = 0.18
const TOO_LATE_MS = 2000

let audio: AudioContext | undefined

/** Safari lets a page make a sound later only if its audio was first started in a tap. */
export function unlockChime(): void {
  if (!('GestureEvent' in window)) return
  const unlock = (): void =>
    void (audio ??= new AudioContext()).resume().then(() => audio?.suspend())
  addEventListener('click', unlock, { once: true, capture: true })
}

export async function chime(kind: AlertKind): Promise<void> {
  const askedAt = Date.now()
  const context = (audio ??= new AudioContext())
  // On a page that was never touched, this waits for the first tap.
  await context.resume()
  if (Date.now() - askedAt > TOO_LATE_MS) return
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
