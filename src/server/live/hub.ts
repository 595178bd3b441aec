import websocket from '@fastify/websocket'
import type { WebSocket } from 'ws'
import type { CallReceipt } from '@domain/call'
import { CLOSE_CODES, type Credential, type Listening, type LiveEvent } from '@domain/events'
import type { Command, Context } from '../db/context'
import type { Notice } from '../db/store'
import { UNMETERED, type Api } from '../http/api'
import { networkOf } from '../http/rate-limits'
import { CrowdSender } from './crowds'
import { HeldNotices } from './held-notices'
import { LIMITS, Peer, PULSE_MS, readHello, readMessage } from './peer'
import { Presence } from './presence'
import { SetMap } from './set-map'
import { isCrowd, watchedTopics } from './topics'

/** Who is at the other end of a connection. */
export interface Listener {
  topic: string
  /** Null for a stage screen. */
  accountId: string | null
}

type SignedIn = Listener & { credential: Credential }

declare module '../db/context' {
  interface Hooks {
    identify(context: Context, credential: Credential): Promise<Listener | undefined>
    /** What to send again to an account that connects. */
    missedEvents(context: Context, accountId: string, isApp: boolean): Promise<LiveEvent[]>
    callDelivered(command: Command, accountId: string, call: CallReceipt): Promise<void>
    presenceChanged(command: Command, accountIds: string[]): Promise<void>
  }
}

/** This server's connections, and the way from a committed notice to each that should hear it. */
export class Hub {
  private readonly peers = new Map<Peer, SignedIn | null>()
  private readonly topics = new SetMap<Peer>()
  private readonly strangers = new SetMap<Peer>()
  private readonly crowds = new CrowdSender()
  private readonly presence: Presence
  private readonly pulsing: NodeJS.Timeout

  constructor(
    private readonly context: Context,
    private readonly onError: (error: unknown) => void,
  ) {
    this.presence = new Presence(context, onError)
    this.pulsing = setInterval(() => {
      for (const [peer, listener] of this.peers) if (listener) peer.pulse()
    }, PULSE_MS).unref()
    const held = new HeldNotices(notice => this.forward(notice))
    context.store.onNotice(notice => held.pass(notice))
    context.store.onGap(() => this.closeAll('Events may have been missed.'))
  }

  accept(socket: WebSocket, address: string): void {
    const peer = new Peer(socket)
    if (
      this.peers.size >= LIMITS.connections ||
      this.strangers.of(address).size >= LIMITS.strangersPerAddress
    ) {
      return peer.end(CLOSE_CODES.overLimit, 'Too many connections.')
    }
    this.peers.set(peer, null)
    this.strangers.add(address, peer)
    const helloTimer = setTimeout(
      () => peer.end(CLOSE_CODES.refused, 'No token was sent in time.'),
      LIMITS.helloWithinMs,
    ).unref()
    const stopWaiting = (): void => {
      clearTimeout(helloTimer)
      this.strangers.remove(address, peer)
    }

    let previous: Promise<void> | undefined
    socket.on('message', data => {
      if (!peer.admitMessage()) return
      const text = String(data)
      const handling = previous
        ? previous.then(() => this.handleMessage(peer, text))
        : this.handleHello(peer, text).finally(stopWaiting)
      previous = this.endOnFault(peer, handling)
    })
    socket.on('close', () => {
      stopWaiting()
      this.forget(peer)
    })
  }

  async close(): Promise<void> {
    clearInterval(this.pulsing)
    this.closeAll('The server is stopping.')
    this.peers.clear()
    await this.presence.close()
  }

  /** Ends every connection. Clients come back, and fetch what they may have missed. */
  private closeAll(reason: string): void {
    for (const peer of this.peers.keys()) peer.end(CLOSE_CODES.goingAway, reason)
  }

  private forward({ topic, event }: Notice): void {
    if (isCrowd(topic)) return this.crowds.send(topic, event, this.topics.of(topic))
    for (const peer of this.topics.of(topic)) {
      if (event.type === 'revoked') void this.endOnFault(peer, this.verify(peer))
      else peer.send(event)
    }
  }

  private async handleHello(peer: Peer, text: string): Promise<void> {
    const hello = readHello(text)
    if (!hello) return peer.end(CLOSE_CODES.badMessage, 'The first message must be {token}.')
    const { context } = this
    const listener = await context.hooks.identify(context, hello)
    if (!peer.isOpen) return
    if (!listener) return this.refuse(peer)
    if (this.topics.of(listener.topic).size >= LIMITS.connectionsPerAccount) {
      return peer.end(CLOSE_CODES.overLimit, 'Too many connections.')
    }

    this.peers.set(peer, { ...listener, credential: hello })
    this.topics.add(listener.topic, peer)
    this.listen(peer, listener, hello.listening ?? null)
    // A sign-out between the look-up and the subscription sent its notice to nobody.
    const verifying = this.verify(peer)
    peer.send({ type: 'ready' })
    await verifying
    if (!listener.accountId || !peer.isOpen) return
    const missed = await context.hooks.missedEvents(
      context,
      listener.accountId,
      peer.listening !== null,
    )
    for (const event of missed) peer.send(event)
  }

  private async handleMessage(peer: Peer, text: string): Promise<void> {
    const listener = this.peers.get(peer)
    const message = readMessage(text)
    // What is not understood is ignored, so that a newer app can talk to an older server.
    if (!listener || !message) return
    peer.noteAnswer()
    if (message.type === 'listening') {
      this.listen(peer, listener, message.listening)
      peer.beat()
    }
    const { accountId } = listener
    if (message.type === 'delivered' && accountId) {
      await this.context.command(command =>
        command.hooks.callDelivered(command, accountId, message),
      )
    }
  }

  private verify(peer: Peer): Promise<void> {
    return peer.holdDuring(async () => {
      const listener = this.peers.get(peer)
      const { context } = this
      if (!listener || !(await context.hooks.identify(context, listener.credential)))
        this.refuse(peer)
    })
  }

  private refuse(peer: Peer): void {
    peer.end(CLOSE_CODES.refused, 'That token or link is not valid.')
    this.forget(peer)
  }

  private listen(peer: Peer, { topic, accountId }: Listener, listening: Listening | null): void {
    for (const watched of watchedTopics(peer.listening)) this.topics.remove(watched, peer)
    peer.listening = listening
    for (const watched of watchedTopics(listening)) this.topics.add(watched, peer)
    if (!accountId) return
    const devices = [...this.topics.of(topic)].filter(device => !device.listening?.outOfReach)
    const canAlert = devices.some(device => device.listening?.canAlert ?? true)
    this.presence.set(accountId, devices.length > 0 ? canAlert : undefined)
  }

  private forget(peer: Peer): void {
    const listener = this.peers.get(peer)
    this.peers.delete(peer)
    if (!listener) return
    this.topics.remove(listener.topic, peer)
    this.listen(peer, listener, null)
  }

  /** After a fault of ours the client reconnects, and the replay makes up for what was lost. */
  private endOnFault(peer: Peer, work: Promise<void>): Promise<void> {
    return work.catch((error: unknown) => {
      if (peer.isOpen) this.onError(error)
      peer.end(CLOSE_CODES.goingAway, 'The server had a fault.')
    })
  }
}

export async function serveEvents(api: Api, context: Context): Promise<void> {
  const hub = new Hub(context, error => api.log.error(error))

  await api.register(websocket, {
    options: { maxPayload: LIMITS.messageBytes },
    // A broken or oversized frame is the client's fault, and ws has already sent the close code.
    errorHandler: (_error, socket) => socket.terminate(),
    async preClose() {
      await hub.close()
      // A client that has gone silent would never finish the closing handshake.
      for (const socket of api.websocketServer.clients) socket.terminate()
    },
  })

  // The hub has limits of its own, which let everyone back in at once after a restart.
  api.get('/events', { config: UNMETERED, websocket: true }, (socket, request) =>
    hub.accept(socket, networkOf(request)),
  )
}
