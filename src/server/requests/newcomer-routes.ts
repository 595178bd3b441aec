import Joi from 'joi'
import { MAX_REJECTED_AT_ONCE, type BulkRejection, type NewcomerPause } from '@domain/moderation'
import { identifier, idParams } from '@domain/schemas/common'
import type { Context } from '../context'
import { HOSTS, instant, replySchema, type Api } from '../http/api'
import { readPause, rejectMany, setPause } from './newcomers'

const PAUSE_URL = '/sessions/:id/newcomer-pause'
const pauseSchema = {
  params: idParams,
  response: { 200: replySchema<NewcomerPause>({ endsAt: instant.allow(null) }) },
}

const PAUSE_CHANGES = [
  ['PUT', "Refuse newcomers' requests for the next 15 minutes", true],
  ['DELETE', "Take newcomers' requests again", false],
] as const

const rejectionSchema = Joi.object<BulkRejection, true>({
  sessionId: identifier().required(),
  requestIds: Joi.array().max(MAX_REJECTED_AT_ONCE).items(identifier()).required(),
  newcomersOnly: Joi.boolean().default(false),
})

export function newcomerRoutes(api: Api, context: Context): void {
  api.get(
    PAUSE_URL,
    { config: HOSTS, schema: { summary: 'Until when newcomers are paused', ...pauseSchema } },
    ({ caller, params }) => readPause(context, caller.id, params.id),
  )

  for (const [method, summary, paused] of PAUSE_CHANGES) {
    api.route({
      method,
      url: PAUSE_URL,
      config: HOSTS,
      schema: { summary, ...pauseSchema },
      handler: ({ caller, params }) =>
        context.command(command => setPause(command, caller.id, params.id, paused)),
    })
  }

  api.post(
    '/queue/reject',
    {
      config: HOSTS,
      schema: {
        summary: 'Reject those of the listed requests that are pending',
        body: rejectionSchema,
        response: { 200: replySchema<{ rejected: number }>({ rejected: Joi.number().integer() }) },
      },
    },
    async ({ caller, body }) => ({
      rejected: await context.command(command => rejectMany(command, caller.id, body)),
    }),
  )
}
