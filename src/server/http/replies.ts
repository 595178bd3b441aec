import { constants, gzip } from 'node:zlib'
import { negotiate } from '@fastify/accept-negotiator'
import { SERVER_TIME_HEADER } from '@domain/api'
import type { Api } from './api'

/** A busy night's list of requests is past this, and a search or a patron's own list is not. */
const COMPRESS_FROM = 32 * 1024

/** Adds our headers to every reply, and compresses the large ones for a bar's slow Wi-Fi. */
export function finishReplies(api: Api, now: () => number): void {
  api.addHook('onSend', (request, reply, payload, done) => {
    reply.header(SERVER_TIME_HEADER, now()).header('x-content-type-options', 'nosniff')
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store')

    const isLargeText = typeof payload === 'string' && payload.length >= COMPRESS_FROM
    if (!isLargeText || !negotiate(request.headers['accept-encoding'] ?? '', ['gzip'])) {
      return done(null, payload)
    }
    reply.header('content-encoding', 'gzip').header('vary', 'accept-encoding')
    gzip(payload, { level: constants.Z_BEST_SPEED }, done)
  })
}
