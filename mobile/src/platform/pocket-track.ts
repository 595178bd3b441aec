import { FANFARE, NOTE_SECONDS } from './alert-device'

/**
 * In seconds. The quiet comes last and the track does not loop, so if the page's script is stopped
 * the track runs out, and never into the ring. The lead-in covers the time to the first seek.
 */
export const TRACK = { ringFrom: 5, quietFrom: 35, end: 60 }

const RATE = 12_000
const FULL_SCALE = 0x7fff
/** Below hearing, at -63 dBFS. Chromium takes anything under -72 dBFS for silence. */
const QUIET = { hertz: 16, level: 0.001 }
const HEADER_BYTES = 44

const wave = (hertz: number, sample: number): number =>
  Math.sin((2 * Math.PI * hertz * sample) / RATE)

function fanfareAt(sample: number): number {
  const notes = sample / RATE / NOTE_SECONDS
  const hertz = FANFARE[Math.floor(notes)]
  const withinNote = notes % 1
  const volume = 0.9 * Math.min(1, 40 * withinNote, 10 * (1 - withinNote))
  // A squarer wave is louder from a small speaker than a sine of the same height.
  return volume * Math.tanh(3 * wave(hertz, sample))
}

const render = (seconds: number, levelAt: (sample: number) => number): Int16Array =>
  Int16Array.from({ length: Math.round(seconds * RATE) }, (_, sample) =>
    Math.round(FULL_SCALE * levelAt(sample)),
  )

/** The whole track, as a mono 16-bit WAV file. */
export function makeTrack(): ArrayBuffer {
  const dataBytes = 2 * RATE * TRACK.end
  const file = new ArrayBuffer(HEADER_BYTES + dataBytes)
  const bytes = new Uint8Array(file)
  bytes.set([...'RIFF....WAVEfmt ....................data'].map(letter => letter.charCodeAt(0)))
  const fields = new Uint32Array(file, 0, HEADER_BYTES / 4)
  const pair = (low: number, high: number): number => low | (high << 16)
  fields[1] = file.byteLength - 8
  // The format's size; PCM in one channel; samples and bytes a second; bytes and bits a sample.
  fields.set([16, pair(1, 1), RATE, 2 * RATE, pair(2, 16)], 4)
  fields[10] = dataBytes

  const samples = new Int16Array(file, HEADER_BYTES)
  function repeat(part: Int16Array, from: number, to: number): void {
    for (let at = from * RATE; at < to * RATE; at += part.length) {
      samples.set(part.subarray(0, to * RATE - at), at)
    }
  }
  const quiet = render(1, sample => QUIET.level * wave(QUIET.hertz, sample))
  repeat(quiet, 0, TRACK.end)
  repeat(render(FANFARE.length * NOTE_SECONDS, fanfareAt), TRACK.ringFrom, TRACK.quietFrom)
  return file
}
