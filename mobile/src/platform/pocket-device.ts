/** What the lock screen's media card says. */
export interface MediaCard {
  title: string
  body: string
}

/** Plays a sound that nobody can hear, which keeps a hidden page running, and rings on demand. */
export interface PocketPlayer {
  /** The playback is moving: not paused, interrupted or stuck. */
  isPlaying(): boolean
  /** The first time, it must be in a tap. */
  play(): void
  /** Resolves to whether the ring has really begun to play. It ends by itself. */
  ring(): Promise<boolean>
  stopRinging(): void
  show(card: MediaCard): void
  close(): void
}

export type OpenPocketPlayer = (onChange: () => void) => PocketPlayer
