import { STATUS_CODES } from 'node:http'
import type { Socket } from 'node:net'
import type { FastifyError, FastifyReply, FastifyRequest, FastifyServerOptions } from 'fastify'
import { SERVER_TIME_HEADER, type ErrorBody } from '@domain/api'
import { describeSize } from '@domain/sizes'
import { isDamage, isMissingOwner, storageFaultOf, type StorageFault } from '../db/faults'
import type { Api } from './api'
import { badInput, conflict, Refusal, TooFast } from './refusal'

const STORAGE_MESSAGES: Record<StorageFault, string> = {
  disk_full: "The server's disk is full, so that was not saved. Tell whoever runs the server.",
  storage_failed: 'The server cannot write to its disk. Tell whoever runs the server.',
  database_unavailable: 'The server cannot reach its database. Try again in a moment.',
}

const NO_SUCH_ROUTE = new Refusal(404, 'not_found', 'That address was not found.')

export function asRefusal(error: FastifyError | Refusal, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error
  if (error.statusCode === 413) {
    const limit = describeSize(request.routeOptions.bodyLimit)
    return new Refusal(413, 'too_large', `That is too large to send. The limit is ${limit}.`)
  }
  if (error.statusCode === 404) return NO_SUCH_ROUTE
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal(error.statusCode, 'bad_input', error.message)
  }
  if (isMissingOwner(error)) return conflict('deleted', 'That has just been deleted.')

  request.log.error({ req: request, err: error }, 'A request failed')
  if (isDamage(error)) {
    request.server.damage = error
    const message = "The server's database is damaged. Tell whoever runs the server."
    return new Refusal(503, 'database_unavailable', message)
  }
  const fault = storageFaultOf(error)
  return fault
    ? new Refusal(503, fault, STORAGE_MESSAGES[fault])
    : new Refusal(500, 'server_error', 'The server could not do that. Please try again.')
}

const bodyOf = ({ code, message, details }: Refusal): ErrorBody => ({ ...details, code, message })

/** Gives every error the shape `{code, message}`. */
export function answerErrors(api: Api): void {
  api.decorate('damage', null)
  api.setNotFoundHandler(() => {
    throw NO_SUCH_ROUTE
  })
  api.setErrorHandler((error: FastifyError | Refusal, request, reply) => {
    const refusal = asRefusal(error, request)
    if (refusal instanceof TooFast) reply.header('retry-after', refusal.retryAfterSeconds)
    return reply.code(refusal.status).type('application/json').send(bodyOf(refusal))
  })
}

const PARSER_REFUSALS: Record<string, Refusal> = {
  HPE_HEADER_OVERFLOW: new Refusal(431, 'too_large', 'The address and headers are over 16 kB.'),
  ERR_HTTP_REQUEST_TIMEOUT: new Refusal(408, 'too_slow', 'That took too long to arrive.'),
}

/** The same shape, and our header, for calls that are refused before they reach a route. */
export const answersBeforeRouting = (
  now: () => number,
): Pick<FastifyServerOptions, 'frameworkErrors' | 'clientErrorHandler'> => ({
  frameworkErrors(error, _request, reply) {
    const refusal =
      error.code === 'FST_ERR_BAD_URL' ? badInput('That address is not valid.') : NO_SUCH_ROUTE
    ;(reply as FastifyReply)
      .code(refusal.status)
      .header(SERVER_TIME_HEADER, now())
      .send(bodyOf(refusal))
  },
  clientErrorHandler(error, socket: Socket) {
    const refusal = PARSER_REFUSALS[error.code] ?? badInput('That is not an HTTP request.')
    const body = JSON.stringify(bodyOf(refusal))
    const head = [
      `HTTP/1.1 ${refusal.status} ${STATUS_CODES[refusal.status]}`,
      'connection: close',
      'content-type: application/json',
      `content-length: ${body.length}`,
      `${SERVER_TIME_HEADER}: ${now()}`,
    ]
    if (socket.writable) socket.write(`${head.join('\r\n')}\r\n\r\n${body}`)
    socket.destroy()
  },
})
