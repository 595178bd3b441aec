import { SECOND } from '@domain/time'
import { pause } from '@app/lib/async'
import { VIBRATIONS } from './alert-device'
import type { MediaCard, OpenPocketPlayer, PocketPlayer } from './pocket-device'
import { makeTrack, TRACK } from './pocket-track'

const STUCK_AFTER = 4 * SECOND
const REWIND_AT = (TRACK.quietFrom + TRACK.end) / 2
/** A seek may land a little early, which must not be in the ring. */
const REWIND_TO = TRACK.quietFrom + 1
/** As long as the ring. */
const VIBRATION = Array.from({ length: 5 }, () => [...VIBRATIONS.call, 400]).flat()
const MAX_ARGUMENTS = 8192

const mediaSession = navigator.mediaSession as MediaSession | undefined

/** Not a blob: after a seek in one, WebKitGTK reports the ring's time and plays on in the quiet. */
function trackUrl(): string {
  const bytes = new Uint8Array(makeTrack())
  let text = ''
  for (let at = 0; at < bytes.length; at += MAX_ARGUMENTS) {
    text += Reflect.apply(String.fromCharCode, null, bytes.subarray(at, at + MAX_ARGUMENTS))
  }
  return `data:audio/wav;base64,${btoa(text)}`
}

/**
 * One element and one source, in which ringing is a seek. A new source would stop the playback for
 * a moment, and a browser may refuse to start it again behind a locked screen.
 */
class TrackPlayer implements PocketPlayer {
  private readonly audio = new Audio(trackUrl())
  private readonly closing = new AbortController()
  private movedAt = 0
  private isRinging = false
  private onRingPlaying: (() => void) | undefined

  /** With no handler, the lock screen's own seeking would lead into the ring. */
  private readonly buttons: Partial<Record<MediaSessionAction, () => void>> = {
    play: () => this.play(),
    pause: () => (this.isRinging ? this.stopRinging() : this.audio.pause()),
    seekto: () => undefined,
    seekbackward: () => undefined,
    seekforward: () => undefined,
  }

  constructor(onChange: () => void) {
    const { audio } = this
    const { signal } = this.closing
    audio.addEventListener('loadedmetadata', () => this.noteLoaded(), { signal })
    audio.addEventListener('timeupdate', () => this.noteProgress(), { signal })
    for (const type of ['playing', 'pause', 'error']) {
      audio.addEventListener(type, onChange, { signal })
    }
    for (const [action, handler] of Object.entries(this.buttons)) {
      mediaSession?.setActionHandler(action as MediaSessionAction, handler)
    }
  }

  isPlaying(): boolean {
    return !this.audio.paused && Date.now() - this.movedAt < STUCK_AFTER
  }

  play(): void {
    if (!this.audio.paused) return
    this.keepQuiet()
    this.movedAt = Date.now()
    // A refusal leaves it paused, which `isPlaying` reports.
    this.audio.play().catch(() => undefined)
  }

  ring(): Promise<boolean> {
    this.isRinging = true
    this.audio.currentTime = TRACK.ringFrom
    this.play()
    navigator.vibrate?.(VIBRATION)
    return Promise.race([
      new Promise<boolean>(done => (this.onRingPlaying = () => done(true))),
      pause(STUCK_AFTER).then(() => false),
    ])
  }

  stopRinging(): void {
    if (this.isRinging) navigator.vibrate?.(0)
    this.isRinging = false
    this.keepQuiet()
  }

  show({ title, body }: MediaCard): void {
    if (!mediaSession) return
    const { metadata } = mediaSession
    if (metadata?.title === title && metadata.artist === body) return
    mediaSession.metadata = new MediaMetadata({ title, artist: body })
  }

  close(): void {
    this.stopRinging()
    this.closing.abort()
    this.audio.removeAttribute('src')
    this.audio.load()
    if (!mediaSession) return
    mediaSession.metadata = null
    for (const action of Object.keys(this.buttons)) {
      mediaSession.setActionHandler(action as MediaSessionAction, null)
    }
  }

  /** WebKit pauses an element whose page is hidden before it knows that the track has sound. */
  private noteLoaded(): void {
    this.keepQuiet()
    this.play()
  }

  private noteProgress(): void {
    const { paused, seeking, currentTime } = this.audio
    if (paused || seeking) return
    this.movedAt = Date.now()
    if (currentTime >= TRACK.quietFrom) this.isRinging = false
    // The end of a seek is reported as progress too, before anything has played.
    if (this.isRinging && currentTime > TRACK.ringFrom + 0.1) this.onRingPlaying?.()
    this.keepQuiet()
  }

  private keepQuiet(): void {
    const { audio } = this
    if (this.isRinging || audio.readyState === audio.HAVE_NOTHING) return
    if (audio.currentTime < TRACK.quietFrom || audio.currentTime > REWIND_AT) {
      audio.currentTime = REWIND_TO
    }
  }
}

export const openPocketPlayer: OpenPocketPlayer | null = onChange => new TrackPlayer(onChange)
