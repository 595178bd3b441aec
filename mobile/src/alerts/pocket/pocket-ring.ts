import { SECOND } from '@domain/time'
import type { MediaCard, OpenPocketPlayer, PocketPlayer } from '@app/platform/pocket-device'
import { advanceProof, type Proof, type ProofResult } from './proof'
import { POCKET_OFF, type PocketState } from './state'
import { PAUSED_CARD, proofCard } from './wording'

export interface PocketOptions {
  openPlayer: OpenPocketPlayer
  isInFront(): boolean
  isConnected(): boolean
  /** The singer's place or call. Null when there is nothing to wait for. */
  readCard(): MediaCard | null
  saveResult(result: ProofResult): void
  onChange(state: PocketState): void
}

/** Ring in my pocket: keeps a locked phone's page running for as long as its singer waits. */
export class PocketRing {
  private player: PocketPlayer | null = null
  private ticking: ReturnType<typeof setInterval> | undefined
  private proof: Proof | null = null
  private result: ProofResult | null = null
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
    this.player = this.proof = null
    this.ticking = undefined
    this.report()
  }

  /** Resolves to whether the call counts as delivered by it. */
  async ring(): Promise<boolean> {
    const ringing = this.player?.ring()
    this.proof = null
    this.update()
    return Boolean(await ringing) && !this.hasFailed
  }

  stopRinging(): void {
    this.player?.stopRinging()
  }

  beginProof(): void {
    this.proof = { step: 'awaitingLock' }
    this.start()
  }

  cancelProof(): void {
    this.stopRinging()
    this.proof = null
    this.update()
  }

  answerProof(wasHeard: boolean): void {
    this.endProof(wasHeard ? 'passed' : 'unheard')
    this.update()
  }

  restore(result: ProofResult): void {
    this.result ??= result
    this.report()
  }

  noteAppState(): void {
    this.update()
    if (!this.options.isInFront()) return
    if (this.proof?.step === 'asking') this.stopRinging()
    // Not sooner, since that would take the speaker from a phone call or another app.
    this.player?.play()
  }

  update(): void {
    const { player } = this
    if (!player) return
    const card = this.options.readCard()
    if (!card) return this.stop()
    this.followProof(player)
    player.show(this.isPlaying ? (proofCard(this.proof, Date.now()) ?? card) : PAUSED_CARD)
    this.report()
  }

  private followProof(player: PocketPlayer): void {
    if (!this.proof) return
    const next = advanceProof(this.proof, {
      now: Date.now(),
      isInFront: this.options.isInFront(),
      isPlaying: this.isPlaying,
      connected: this.options.isConnected(),
    })
    if (typeof next === 'string') return this.endProof(next)
    const isDue = next.step === 'ringing' && next !== this.proof
    this.proof = next
    if (!isDue) return
    void player.ring().then(rang => {
      if (this.proof !== next) return
      if (rang) this.proof = { step: 'asking', rangAt: Date.now() }
      else this.endProof('paused')
      this.update()
    })
  }

  private endProof(result: ProofResult): void {
    // A test ring that could not start would otherwise sound when the playback resumes.
    this.stopRinging()
    this.proof = null
    this.result = result
    this.options.saveResult(result)
  }

  private report(): void {
    const state: PocketState = {
      playback: this.isPlaying ? 'playing' : this.player ? 'paused' : 'off',
      step: this.proof?.step ?? null,
      result: this.result,
    }
    if (JSON.stringify(state) === JSON.stringify(this.reported)) return
    this.reported = state
    this.options.onChange(state)
  }
}
