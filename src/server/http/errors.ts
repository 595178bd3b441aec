import type { FastifyError } from 'fastify'
import type { ErrorBody } from '@domain/api'
import type { Api } from './api'
import { notFound, Refusal } from './refusal'

function asRefusal(error: FastifyError | Refusal): Refusal | null {
  if (error instanceof Refusal) return error
  const status = error.statusCode ?? 500
  if (status >= 500) return null
  if (status === 413) return new Refusal(413, 'too_large', 'That is too large to send.')
  return new Refusal(status, 'bad_input', error.message)
}

/** Gives every error the shape `{code, message}`. */
export function answerErrors(api: Api): void {
  api.setNotFoundHandler(() => {
    throw notFound('address')
  })
  api.setErrorHandler((error: FastifyError | Refusal, request, reply) => {
    const refusal = asRefusal(error)
    if (!refusal) request.log.error({ err: error }, 'A request failed')
    const body: ErrorBody = refusal
      ? { code: refusal.code, message: refusal.message }
      : { code: 'server_error', message: 'The server could not do that. Please try again.' }
    return reply.code(refusal?.status ?? 500).send(body)
  })
}
