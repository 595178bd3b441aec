import Joi from 'joi'
import type { WebSocket } from 'ws'
import {
  beatInterval,
  CLOSE_CODES,
  MAX_WATCHED_VENUES,
  type ClientMessage,
  type Hello,
  type Listening,
  type LiveEvent,
} from '@domain/events'
import { identifier } from '@domain/schemas/common'
import { SECOND } from '@domain/time'

export const LIMITS = {
  messageBytes: 4096,
  messagesPerWindow: 100,
  messageWindowMs: 10 * SECOND,
  helloWithinMs: 10 * SECOND,
  /** A client that lets this much pile up unread is gone. */
  unsentBytes: 256 * 1024,
  connections: 20_000,
  connectionsPerAccount: 100,
  /** Only those that have not yet signed in count, since a whole bar shares one address. */
  strangersPerAddress: 2000,
}

/** How often `Peer.pulse` is called. */
export const PULSE_MS = 500

const MAX_UNANSWERED_BEATS = 2

/** What a client that is not the app may be sent. */
function basicForm(event: LiveEvent): LiveEvent | null {
  if (event.type === 'upnext') return { type: event.type, requestId: event.requestId }
  return ['ready', 'status', 'queue'].includes(event.type) ? event : null
}

/** One client's socket: what it is sent, how fast it may talk, and whether it is still there. */
export class Peer {
  /** Null for a client that speaks only the basic protocol. */
  listening: Listening | null = null
  private holds = 0
  private held: LiveEvent[] = []
  private readonly callsSent = new Map<string, string | undefined>()
  // Pulses and beats are counted, not timed, so a server that stalls blames no client for it.
  private sinceBeatMs = 0
  private unansweredBeats = 0
  private windowStart = 0
  private messagesInWindow = 0

  constructor(private readonly socket: WebSocket) {
    socket.on('pong', () => this.noteAnswer())
  }

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN
  }

  send(event: LiveEvent): void {
    if (this.holds > 0) return void this.held.push(event)
    if (event.type === 'upnext') {
      // A call made during the replay would otherwise go out twice.
      if (this.callsSent.get(event.requestId) === event.summons?.calledAt) return
      this.callsSent.set(event.requestId, event.summons?.calledAt)
    }
    const form = this.listening ? event : basicForm(event)
    if (!form || !this.isOpen) return
    if (this.socket.bufferedAmount > LIMITS.unsentBytes) this.socket.terminate()
    else this.socket.send(JSON.stringify(form))
  }

  /** Keeps events back until `check` is done, so that none reaches a client that it turns away. */
  async holdDuring(check: () => Promise<void>): Promise<void> {
    this.holds += 1
    await check()
    this.holds -= 1
    for (const event of this.held.splice(0)) this.send(event)
  }

  /** Counts a message, and ends the connection of a client that sends too many. */
  admitMessage(): boolean {
    const now = performance.now()
    if (now - this.windowStart > LIMITS.messageWindowMs) {
      this.windowStart = now
      this.messagesInWindow = 0
    }
    this.messagesInWindow += 1
    if (this.messagesInWindow > LIMITS.messagesPerWindow) {
      this.end(CLOSE_CODES.overLimit, 'Too many messages.')
    }
    return this.isOpen
  }

  noteAnswer(): void {
    this.unansweredBeats = 0
  }

  pulse(): void {
    this.sinceBeatMs += PULSE_MS
    if (this.sinceBeatMs < beatInterval(this.listening?.urgent ?? false)) return
    if (this.unansweredBeats >= MAX_UNANSWERED_BEATS) return this.socket.terminate()
    this.unansweredBeats += 1
    this.beat()
  }

  beat(): void {
    this.sinceBeatMs = 0
    if (this.listening) this.send({ type: 'beat' })
    else this.socket.ping()
  }

  end(code: number, reason: string): void {
    this.socket.close(code, reason)
  }
}

const listening = Joi.object<Listening, true>({
  urgent: Joi.boolean().required(),
  canAlert: Joi.boolean().required(),
  outOfReach: Joi.boolean(),
  venueIds: Joi.array().items(identifier()).max(MAX_WATCHED_VENUES).required(),
  mapArea: identifier(),
})

const hello = Joi.object({ token: identifier(), stageKey: identifier(), listening })
  .xor('token', 'stageKey')
  .unknown()

const message = Joi.alternatives(
  Joi.object({ type: Joi.valid('beat').required() }),
  Joi.object({ type: Joi.valid('listening').required(), listening: listening.required() }),
  Joi.object({
    type: Joi.valid('delivered').required(),
    requestId: identifier().required(),
    calledAt: Joi.string().isoDate().required(),
  }),
)

function read<Value>(schema: Joi.Schema, text: string): Value | null {
  try {
    return Joi.attempt(JSON.parse(text), schema) as Value
  } catch {
    return null
  }
}

const BEAT: ClientMessage = { type: 'beat' }
const BEAT_TEXT = JSON.stringify(BEAT)

export const readHello = (text: string): Hello | null => read(hello, text)

/** Nearly every message is a beat, which needs no parsing. */
export const readMessage = (text: string): ClientMessage | null =>
  text === BEAT_TEXT ? BEAT : read(message, text)
