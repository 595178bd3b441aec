// Bounds the memory and time that bodies and replies take while they cross the network.
import type { Socket } from 'node:net'
import { Transform, type Readable } from 'node:stream'
import { createGunzip } from 'node:zlib'
import type { FastifyReply, FastifyRequest, HookHandlerDoneFunction } from 'fastify'
import { KB, MB } from '@domain/sizes'
import { MINUTE } from '@domain/time'
import { KeyedQueue } from '../common/keyed-queue'
import type { Api } from './api'
import { ByteBudget, type Holding } from './byte-budget'
import { badInput, TooFast } from './refusal'

export const TRANSFER_BUDGET = { perAccount: 128 * MB, perServer: 256 * MB }
/** Smaller ones are bounded by the number of connections. */
const SMALL = { body: 8 * KB, reply: 32 * KB }
const UNREAD_REPLY_TIMEOUT = MINUTE
const RETRY_SECONDS = 5
const NOT_GZIP = 'The body is labelled as gzip, but is not gzip or is cut short.'

const downloads = new WeakSet<FastifyRequest>()
const gzipped = new WeakSet<FastifyRequest>()
const endingsBySocket = new WeakMap<Socket, Set<() => void>>()

/** Apart from `whenEnded`, whose closures would keep a socket's first request alive with it. */
function watchSocket(socket: Socket): Set<() => void> {
  const endings = new Set<() => void>()
  endingsBySocket.set(socket, endings)
  socket.once('close', () => endings.forEach(end => end()))
  return endings
}

/** Node reports no end for a reply that is queued behind another when their connection closes. */
function whenEnded({ raw, request }: FastifyReply, onEnded: () => void): void {
  const { socket } = request.raw
  if (socket.destroyed || raw.destroyed) return onEnded()
  const endings = endingsBySocket.get(socket) ?? watchSocket(socket)
  const end = (): void => void (endings.delete(end) && onEnded())
  endings.add(end)
  raw.once('close', end)
}

function dropIfUnread({ raw }: FastifyReply): void {
  raw.setTimeout(UNREAD_REPLY_TIMEOUT, () => raw.destroy())
}

const holdingFor = (request: FastifyRequest): Holding => ({
  account: request.sender,
  bytes: 0,
  cutOff: () => request.raw.socket.destroy(),
})

/** Counts the bytes that have really arrived until they are worked on, and replies until read. */
export function budgetTransfers(api: Api): void {
  const budget = new ByteBudget(TRANSFER_BUDGET)
  const bodies = new WeakMap<FastifyRequest, Holding>()

  function metered(reply: FastifyReply, body: Readable): Readable {
    const holding = holdingFor(reply.request)
    bodies.set(reply.request, holding)
    let arrived = 0
    const meter = new Transform({
      transform(chunk: Buffer, _encoding, pass) {
        arrived += chunk.length
        if (arrived <= SMALL.body) return pass(null, chunk)
        if (!budget.makeRoom(holding.account, chunk.length)) return pass(new TooFast(RETRY_SECONDS))
        budget.hold(holding, chunk.length)
        pass(null, chunk)
      },
    })
    // Fastify stops listening for errors once it has refused a body.
    meter.on('error', () => {}).once('end', () => (holding.cutOff = null))
    // A whole body is worked on even if its sender has gone, and is released with its reply.
    whenEnded(reply, () => {
      if (meter.readableEnded && !reply.sent) return
      meter.destroy()
      budget.release(holding)
    })
    return body.pipe(meter)
  }

  /** The budget and the route's limit count what it unpacks to, and stop it there. */
  function unpacked(reply: FastifyReply, body: Readable, declared: number): Readable {
    const gunzip = createGunzip()
    const meter = metered(reply, body.pipe(gunzip))
    gunzip.on('error', () => meter.destroy(badInput(NOT_GZIP)))
    meter.once('close', () => gunzip.destroy())
    // Fastify checks this, and not the unpacked length, against the declared one.
    return Object.assign(meter, { receivedEncodedLength: declared })
  }

  api.addHook('preParsing', (request, reply, body, done) => {
    const declared = Number(request.headers['content-length'] ?? 0)
    if (gzipped.has(request)) return done(null, unpacked(reply, body, declared))
    // A body that is declared too large is refused without being read.
    const isCounted = declared > SMALL.body && declared <= request.routeOptions.bodyLimit
    if (!isCounted && !request.headers['transfer-encoding']) return done(null, body)
    if (budget.isWithinShare(request.sender, declared)) done(null, metered(reply, body))
    else done(new TooFast(RETRY_SECONDS))
  })

  api.addHook('onSend', (request, reply, payload, done) => {
    const body = bodies.get(request)
    if (body) budget.release(body)
    const isLarge =
      (typeof payload === 'string' || Buffer.isBuffer(payload)) && payload.length > SMALL.reply
    if (!isLarge || downloads.has(request)) return done(null, payload)

    const holding = holdingFor(request)
    const bytes = Buffer.byteLength(payload)
    // A write has happened by now, so its reply is owed.
    if (!budget.makeRoom(holding.account, bytes) && request.method === 'GET') {
      reply.removeHeader('content-encoding')
      return done(new TooFast(RETRY_SECONDS))
    }
    budget.hold(holding, bytes)
    dropIfUnread(reply)
    whenEnded(reply, () => budget.release(holding))
    done(null, payload)
  })
}

/** An `onRequest` hook for a route whose body may come with `Content-Encoding: gzip`. */
export async function acceptGzip(request: FastifyRequest): Promise<void> {
  if (request.headers['content-encoding']?.toLowerCase() === 'gzip') gzipped.add(request)
}

interface DownloadOptions {
  exposeHeadRoute: false
  preHandler(request: FastifyRequest, reply: FastifyReply, done: HookHandlerDoneFunction): void
}

/**
 * Options for a route that streams, or sends bytes that are kept anyway. It is bounded by number and
 * not by size: each account reads `atOnce` of them, and its others wait.
 */
export function asDownload(atOnce: number): DownloadOptions {
  const queue = new KeyedQueue(atOnce)
  return {
    // Fastify would answer a HEAD by reading the whole stream, outside the queue.
    exposeHeadRoute: false,
    preHandler(request, reply, done) {
      downloads.add(request)
      void queue.run(request.sender, async () => {
        if (request.raw.socket.destroyed) return
        dropIfUnread(reply)
        done()
        await new Promise<void>(resolve => whenEnded(reply, resolve))
      })
    },
  }
}
