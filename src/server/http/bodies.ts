import { setTimeout as sleep } from 'node:timers/promises'
import type { FastifyRequest } from 'fastify'
import { KB } from '@domain/sizes'
import { yieldToOthers } from '../common/background'
import { KeyedQueue } from '../common/keyed-queue'
import type { Api } from './api'
import { badInput } from './refusal'

/** Fits the order of a queue of 6,000. An import sets its own limit. */
export const BODY_LIMIT = 256 * KB
export const MAX_NESTING = 16
const SLOW_TO_PARSE = 16 * KB

const isNestedBeyond = (depth: number, value: unknown): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (depth === 0 ||
    (Array.isArray(value) ? value : Object.values(value)).some(inner =>
      isNestedBeyond(depth - 1, inner),
    ))

/** Many clients name a content type on a call that has no body, so an empty body is no body. */
export function parseBodies(api: Api): void {
  const parseJson = api.getDefaultJsonParser('error', 'error')

  const largeBodies = new KeyedQueue(1)

  function parse(
    request: FastifyRequest,
    text: string,
    done: (error: Error | null, body?: unknown) => void,
  ): void {
    parseJson(request, text, (error, body) => {
      if (error) return done(badInput('The body is not valid JSON.'))
      if (!isNestedBeyond(MAX_NESTING, body)) return done(null, body)
      done(badInput(`The body is nested more than ${MAX_NESTING} levels deep.`))
    })
  }

  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => {
      if (text === '') return done(null, undefined)
      if (text.length < SLOW_TO_PARSE) return parse(request, text, done)
      // One sender's are parsed one by one, with as long again for other calls after each.
      void largeBodies.run(request.sender, async () => {
        const started = performance.now()
        parse(request, text, done)
        await sleep(performance.now() - started)
        await yieldToOthers()
      })
    },
  )
  api.addContentTypeParser<Buffer>('*', { parseAs: 'buffer' }, (request, bytes, done) => {
    if (bytes.length === 0 || request.is404) return done(null, undefined)
    const type = request.headers['content-type'] ?? 'no content type'
    done(badInput(`This call cannot read a body sent as ${type}.`))
  })
}
