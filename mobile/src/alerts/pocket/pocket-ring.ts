import { SECOND } from '@domain/time'
import type { MediaCard, OpenPocketPlayer, PocketPlayer } from '@app/platform/pocket-device'
import { advanceTest, type RingTest, type RingTestResult } from './ring-test'
import { POCKET_OFF, type PocketState } from './state'
import { PAUSED_CARD, testCard } from './wording'

export interface PocketOptions {
  openPlayer: OpenPocketPlayer
  isInFront(): boolean
  isConnected(): boolean
  /** The singer's place or call. Null when there is nothing to wait for. */
  readCard(): MediaCard | null
  saveResult(result: RingTestResult): void
  onChange(state: PocketState): void
}

/** Ring in my pocket: keeps a locked phone's page running for as long as its singer waits. */
export class PocketRing {
  private player: PocketPlayer | null = null
  private ticking: ReturnType<typeof setInterval> | undefined
  private test: RingTest | null = null
  private result: RingTestResult | null = null
  private reported = POCKET_OFF

  constructor(private readonly options: PocketOptions) {}

  get isPlaying(): boolean {
    return this.player?.isPlaying() ?? false
  }

  /** Whether the host may count on the ring. */
  get canAlert(): boolean {
    return this.isPlaying && !this.hasFailed
  }

  private get hasFailed(): boolean {
    return this.result !== null && this.result !== 'passed'
  }

  /** Must be called in a tap. It also replaces a player that is paused or stuck. */
  start(): void {
    if (!this.isPlaying) {
      this.player?.close()
      this.player = this.options.openPlayer(() => this.update())
      this.player.play()
    }
    this.ticking ??= setInterval(() => this.update(), SECOND)
    this.update()
  }

  stop(): void {
    clearInterval(this.ticking)
    this.player?.close()
    this.player = this.test = null
    this.ticking = undefined
    this.report()
  }

  /** Resolves to whether the call counts as delivered by it. */
  async ring(): Promise<boolean> {
    const ringing = this.player?.ring()
    this.test = null
    this.update()
    return Boolean(await ringing) && !this.hasFailed
  }

  stopRinging(): void {
    this.player?.stopRinging()
  }

  beginTest(): void {
    this.test = { step: 'awaitingLock' }
    this.start()
  }

  cancelTest(): void {
    this.stopRinging()
    this.test = null
    this.update()
  }

  answerTest(wasHeard: boolean): void {
    this.endTest(wasHeard ? 'passed' : 'unheard')
    this.update()
  }

  restore(result: RingTestResult): void {
    this.result ??= result
    this.report()
  }

  noteAppState(): void {
    this.update()
    if (!this.options.isInFront()) return
    if (this.test?.step === 'asking') this.stopRinging()
    // Not sooner, since that would take the speaker from a phone call or another app.
    this.player?.play()
  }

  update(): void {
    const { player } = this
    if (!player) return
    const card = this.options.readCard()
    if (!card) return this.stop()
    this.followTest(player)
    player.show(this.isPlaying ? (testCard(this.test, Date.now()) ?? card) : PAUSED_CARD)
    this.report()
  }

  private followTest(player: PocketPlayer): void {
    if (!this.test) return
    const next = advanceTest(this.test, {
      now: Date.now(),
      isInFront: this.options.isInFront(),
      isPlaying: this.isPlaying,
      connected: this.options.isConnected(),
    })
    if (typeof next === 'string') return this.endTest(next)
    const isDue = next.step === 'ringing' && next !== this.test
    this.test = next
    if (!isDue) return
    void player.ring().then(rang => {
      if (this.test !== next) return
      if (rang) this.test = { step: 'asking', rangAt: Date.now() }
      else this.endTest('paused')
      this.update()
    })
  }

  private endTest(result: RingTestResult): void {
    // A test ring that could not start would otherwise sound when the playback resumes.
    this.stopRinging()
    this.test = null
    this.result = result
    this.options.saveResult(result)
  }

  private report(): void {
    const state: PocketState = {
      playback: this.isPlaying ? 'playing' : this.player ? 'paused' : 'off',
      step: this.test?.step ?? null,
      result: this.result,
    }
    if (JSON.stringify(state) === JSON.stringify(this.reported)) return
    this.reported = state
    this.options.onChange(state)
  }
}
