import {
  beatInterval,
  CLOSE_CODES,
  type ClientMessage,
  type Credential,
  type Hello,
  type Listening,
  type LiveEvent,
} from '@domain/events'
import { SECOND } from '@domain/time'

/** What browsers, React Native and the ws package have in common. */
export interface Socket {
  onopen: (() => void) | null
  onmessage: ((message: { data?: unknown }) => void) | null
  onclose: ((closing: { code?: number }) => void) | null
  onerror: (() => void) | null
  send(text: string): void
  close(): void
}

export interface ConnectionOptions {
  serverUrl: string
  credential: Credential
  openSocket(url: string): Socket
  onEvent(event: LiveEvent): void
  /** `refused` means that the server does not know the credential. */
  onDown?(reason: 'closed' | 'silent' | 'refused' | 'replaced'): void
}

/** How late a beat may be before the connection is taken for dead. */
const GRACE = 2 * SECOND
const FIRST_ATTEMPT_WITHIN = 3 * SECOND
const SLOWEST_ATTEMPT_WITHIN = 6 * SECOND
const FIRST_BACKOFF_MS = 250
/** A connection that ends sooner than this counts as a failed try. */
const SOUND_AFTER = SECOND

/** Doubles with each failure, and is spread out so that a whole bar does not return at once. */
export function backoffMs(failures: number, urgent: boolean, random: number): number {
  const ceiling = Math.min(FIRST_BACKOFF_MS * 2 ** failures, (urgent ? 2 : 30) * SECOND)
  return (ceiling * (1 + random)) / 2
}

/** The one owner of a socket to `/events`. It replaces a dead one until it is stopped. */
export class LiveConnection {
  private socket: Socket | null = null
  private stage: 'stopped' | 'waiting' | 'opening' | 'greeting' | 'ready' = 'stopped'
  private listening: Listening = { urgent: false, canAlert: false, venueIds: [] }
  private failures = 0
  private readyAt = 0
  private deadline = 0
  private timer: ReturnType<typeof setTimeout> | undefined

  constructor(private readonly options: ConnectionOptions) {}

  get isReady(): boolean {
    return this.stage === 'ready'
  }

  /** Connects now, in place of any connection that there is: for a start or a new network. */
  connect(): void {
    if (this.isReady) this.options.onDown?.('replaced')
    this.failures = 0
    this.open()
  }

  stop(): void {
    this.discard()
    this.stage = 'stopped'
  }

  /** For when there is reason to doubt the connection, or to hope for one. */
  check(): void {
    if (this.stage === 'stopped') return
    if (this.stage === 'waiting' || Date.now() > this.deadline) this.connect()
    else this.report()
  }

  listen(change: Partial<Listening>): void {
    const before = this.listening
    this.listening = { ...before, ...change }
    if (JSON.stringify(before) === JSON.stringify(this.listening)) return
    if (this.stage === 'waiting' && this.listening.urgent && !before.urgent) this.connect()
    else this.report()
  }

  /** False when there is no connection to send it on. */
  send(message: ClientMessage): boolean {
    if (this.isReady) this.socket?.send(JSON.stringify(message))
    return this.isReady
  }

  /** The server answers this with a beat at once. */
  private report(): void {
    if (this.stage !== 'greeting' && this.stage !== 'ready') return
    const message: ClientMessage = { type: 'listening', listening: this.listening }
    this.socket?.send(JSON.stringify(message))
    if (this.isReady) this.expectWithin(Math.min(GRACE, this.deadline - Date.now()))
  }

  private open(): void {
    this.discard()
    const { serverUrl, credential, openSocket } = this.options
    const socket = openSocket(`${serverUrl.replace(/^http/i, 'ws')}/events`)
    this.socket = socket
    this.stage = 'opening'
    // A slow link gets longer with each try, or it would never connect.
    this.expectWithin(
      Math.min(FIRST_ATTEMPT_WITHIN + this.failures * SECOND, SLOWEST_ATTEMPT_WITHIN),
    )
    socket.onopen = () => {
      this.stage = 'greeting'
      const hello: Hello = { ...credential, listening: this.listening }
      socket.send(JSON.stringify(hello))
    }
    socket.onmessage = ({ data }) => this.receive(JSON.parse(String(data)) as LiveEvent)
    socket.onclose = ({ code }) => this.retry(code === CLOSE_CODES.refused ? 'refused' : 'closed')
    // A close always follows.
    socket.onerror = () => undefined
  }

  private receive(event: LiveEvent): void {
    // The app was frozen with this in its buffer, so it may be stale. The replay will say.
    if (Date.now() > this.deadline) return this.retry('silent')
    this.expectWithin(beatInterval(this.listening.urgent) + GRACE)
    if (event.type === 'ready') {
      this.stage = 'ready'
      this.readyAt = Date.now()
    }
    if (event.type === 'beat') this.send({ type: 'beat' })
    else this.options.onEvent(event)
  }

  private expectWithin(ms: number): void {
    clearTimeout(this.timer)
    this.deadline = Date.now() + ms
    this.timer = setTimeout(() => this.retry('silent'), ms)
  }

  private retry(reason: 'closed' | 'silent' | 'refused'): void {
    const wasSound = this.isReady && Date.now() - this.readyAt >= SOUND_AFTER
    const { urgent } = this.listening
    if (wasSound) this.failures = 0
    // The first try needs no timer, which some phones would not run behind a locked screen.
    if (wasSound && urgent) this.open()
    else {
      this.discard()
      this.stage = 'waiting'
      this.timer = setTimeout(() => this.open(), backoffMs(this.failures, urgent, Math.random()))
      this.failures += 1
    }
    this.options.onDown?.(reason)
  }

  private discard(): void {
    clearTimeout(this.timer)
    const { socket } = this
    this.socket = null
    if (!socket) return
    socket.onmessage = socket.onclose = null
    // React Native cannot close a socket that is still opening, so that one is closed when it has.
    socket.onopen = () => socket.close()
    socket.close()
  }
}
