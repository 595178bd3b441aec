import type { WebSocket } from 'ws'
import { CLOSE_CODES, type Listening } from '@domain/events'
import { markDelivered } from '../calls/delivery'
import { missedEvents } from '../calls/replay'
import type { Context } from '../context'
import type { Notice } from '../db/store'
import { Audience } from './audience'
import { readHello, readMessage } from './client-messages'
import { identify, type Identity } from './identity'
import { LIMITS } from './limits'
import { Peer, PULSE_MS } from './peer'
import { Presence } from './presence'
import { Spread } from './spread'
import { isCrowd, watchedTopics } from './topics'

/** This server's connections, and the way from a committed notice to each that should hear it. */
export class Hub {
  private readonly peers = new Map<Peer, Identity | null>()
  private readonly topics = new Audience<Peer>()
  private readonly strangers = new Audience<Peer>()
  private readonly spread = new Spread()
  private readonly presence: Presence
  private readonly pulsing: NodeJS.Timeout

  constructor(
    private readonly context: Context,
    private readonly onError: (error: unknown) => void,
  ) {
    this.presence = new Presence(context, onError)
    this.pulsing = setInterval(() => {
      for (const [peer, identity] of this.peers) if (identity) peer.pulse()
    }, PULSE_MS).unref()
    context.store.onNotice(notice => this.forward(notice))
    context.store.onGap(() => this.sendAway('Events may have been missed.'))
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
    const impatience = setTimeout(
      () => peer.end(CLOSE_CODES.refused, 'No token was sent in time.'),
      LIMITS.helloWithinMs,
    ).unref()
    const stopWaiting = (): void => {
      clearTimeout(impatience)
      this.strangers.remove(address, peer)
    }

    let turn: Promise<void> | undefined
    socket.on('message', data => {
      if (!peer.admitMessage()) return
      const text = String(data)
      const handling = turn
        ? turn.then(() => this.hear(peer, text))
        : this.greet(peer, text).finally(stopWaiting)
      turn = this.guard(peer, handling)
    })
    socket.on('close', () => {
      stopWaiting()
      this.forget(peer)
    })
  }

  async close(): Promise<void> {
    clearInterval(this.pulsing)
    this.sendAway('The server is stopping.')
    this.peers.clear()
    await this.presence.close()
  }

  /** Ends every connection. Clients come back, and fetch what they may have missed. */
  private sendAway(reason: string): void {
    for (const peer of this.peers.keys()) peer.end(CLOSE_CODES.goingAway, reason)
  }

  private forward({ topic, event }: Notice): void {
    if (isCrowd(topic)) return this.spread.send(topic, event, this.topics.of(topic))
    for (const peer of this.topics.of(topic)) {
      if (event.type === 'revoked') void this.guard(peer, this.verify(peer))
      else peer.send(event)
    }
  }

  private async greet(peer: Peer, text: string): Promise<void> {
    const hello = readHello(text)
    if (!hello) return peer.end(CLOSE_CODES.badMessage, 'The first message must be {token}.')
    const identity = await identify(this.context, hello)
    if (!peer.isOpen) return
    if (!identity) return this.refuse(peer)
    if (this.topics.of(identity.topic).size >= LIMITS.connectionsPerAccount) {
      return peer.end(CLOSE_CODES.overLimit, 'Too many connections.')
    }

    this.peers.set(peer, identity)
    this.topics.add(identity.topic, peer)
    this.listen(peer, identity, hello.listening ?? null)
    // A sign-out between the look-up and the subscription sent its notice to nobody.
    const verifying = this.verify(peer)
    peer.send({ type: 'ready' })
    await verifying
    if (!identity.accountId || !peer.isOpen) return
    const missed = await missedEvents(this.context, identity.accountId, peer.listening !== null)
    for (const event of missed) peer.send(event)
  }

  private async hear(peer: Peer, text: string): Promise<void> {
    const identity = this.peers.get(peer)
    const message = readMessage(text)
    // What is not understood is ignored, so that a newer app can talk to an older server.
    if (!identity || !message) return
    peer.noteAnswer()
    if (message.type === 'listening') {
      this.listen(peer, identity, message.listening)
      peer.beat()
    }
    const { accountId } = identity
    if (message.type === 'delivered' && accountId) {
      await this.context.command(command => markDelivered(command, accountId, message))
    }
  }

  private verify(peer: Peer): Promise<void> {
    return peer.holdDuring(async () => {
      const identity = this.peers.get(peer)
      if (!identity || !(await identify(this.context, identity.credential))) this.refuse(peer)
    })
  }

  private refuse(peer: Peer): void {
    peer.end(CLOSE_CODES.refused, 'That token or link is not valid.')
    this.forget(peer)
  }

  private listen(peer: Peer, { topic, accountId }: Identity, listening: Listening | null): void {
    for (const watched of watchedTopics(peer.listening)) this.topics.remove(watched, peer)
    peer.listening = listening
    for (const watched of watchedTopics(listening)) this.topics.add(watched, peer)
    if (!accountId) return
    const devices = [...this.topics.of(topic)]
    const canAlert = devices.some(device => device.listening?.canAlert ?? true)
    this.presence.set(accountId, devices.length > 0 ? canAlert : undefined)
  }

  private forget(peer: Peer): void {
    const identity = this.peers.get(peer)
    this.peers.delete(peer)
    if (!identity) return
    this.topics.remove(identity.topic, peer)
    this.listen(peer, identity, null)
  }

  /** After a fault of ours the client reconnects, and the replay makes up for what was lost. */
  private guard(peer: Peer, work: Promise<void>): Promise<void> {
    return work.catch((error: unknown) => {
      if (peer.isOpen) this.onError(error)
      peer.end(CLOSE_CODES.goingAway, 'The server had a fault.')
    })
  }
}
