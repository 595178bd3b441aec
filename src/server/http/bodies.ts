import type { FastifyRequest } from 'fastify'
import { KB, MB } from '@domain/sizes'
import type { Api } from './api'
import { networkOf } from './rate-limits'
import { badInput, TooFast } from './refusal'

/** Fits the order of a queue of 6,000. An import sets its own limit. */
export const BODY_LIMIT = 256 * KB
export const MAX_NESTING = 16

/** Bodies above the small size share a budget while they are arriving and being worked on. */
const SMALL_BODY = 8 * KB
export const UPLOAD_BUDGET = { perSender: 128 * MB, perServer: 256 * MB }

const isNestedBeyond = (depth: number, value: unknown): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (depth === 0 || Object.values(value).some(inner => isNestedBeyond(depth - 1, inner)))

/** Many clients name a content type on a call that has no body, so an empty body is no body. */
export function parseBodies(api: Api): void {
  const parseJson = api.getDefaultJsonParser('error', 'error')

  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => {
      if (text === '') return done(null, undefined)
      parseJson(request, text, (error, body) => {
        if (error) return done(badInput('The body is not valid JSON.'))
        if (!isNestedBeyond(MAX_NESTING, body)) return done(null, body)
        done(badInput(`The body is nested more than ${MAX_NESTING} levels deep.`))
      })
    },
  )
  api.addContentTypeParser<Buffer>('*', { parseAs: 'buffer' }, (request, bytes, done) => {
    if (bytes.length === 0 || request.is404) return done(null, undefined)
    const type = request.headers['content-type'] ?? 'no content type'
    done(badInput(`This call cannot read a body sent as ${type}.`))
  })
}

function bytesToExpect({ headers, routeOptions }: FastifyRequest): number {
  if (headers['transfer-encoding']) return routeOptions.bodyLimit
  const declared = Number(headers['content-length'] ?? 0)
  // A body that is declared too large is refused without being read.
  return declared > routeOptions.bodyLimit ? 0 : declared
}

/** Caps the memory that many uploads at once can take, each of which is within its own limit. */
export function budgetUploads(api: Api): void {
  const heldBy = new Map<string, number>()
  let heldInAll = 0

  function hold(sender: string, bytes: number): void {
    const held = (heldBy.get(sender) ?? 0) + bytes
    if (held === 0) heldBy.delete(sender)
    else heldBy.set(sender, held)
    heldInAll += bytes
  }

  api.addHook('onRequest', (request, reply, done) => {
    const bytes = bytesToExpect(request)
    // A connection that closed while its token was checked would never give its share back.
    if (bytes <= SMALL_BODY || reply.raw.destroyed) return done()
    const sender = request.caller?.id ?? networkOf(request)
    const isOverBudget =
      (heldBy.get(sender) ?? 0) + bytes > UPLOAD_BUDGET.perSender ||
      heldInAll + bytes > UPLOAD_BUDGET.perServer
    if (isOverBudget) return done(new TooFast(5))
    hold(sender, bytes)
    reply.raw.once('close', () => hold(sender, -bytes))
    done()
  })
}
