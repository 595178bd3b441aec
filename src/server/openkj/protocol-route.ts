// OpenKJ drops any reply that is not a 200, and tells replies apart by their `command`.
import type { FastifyError } from 'fastify'
import Joi from 'joi'
import type { OpenkjBody, OpenkjReply, OpenkjRequest, OpenkjVenue } from '@domain/openkj'
import { MB } from '@domain/sizes'
import { KeyedQueue } from '../common/keyed-queue'
import { replySchema, UNMETERED } from '../http/api'
import { asRefusal } from '../http/errors'
import { createRateLimiter } from '../http/rate-limits'
import { badInput, Refusal } from '../http/refusal'
import { defineRoutes } from '../http/routes'
import { WRITES_AT_ONCE } from '../http/writes-at-once'
import { COMMANDS } from './commands'
import { findKeyHolder, noteRefusal, wrongKey } from './keys'

/** OpenKJ sends 1,000 songs at a time. This fits them at the longest names, in any script. */
const BODY_LIMIT = 4 * MB
const MAX_SONGS_A_CALL = 5000
const MAX_COMMAND_LENGTH = 100

const integer = Joi.number().integer()

const bodySchema = Joi.object<OpenkjBody, true>({
  command: Joi.string().max(MAX_COMMAND_LENGTH).required(),
  api_key: Joi.string().max(200).allow('').default(''),
  venue_id: integer,
  request_id: integer,
  accepting: Joi.boolean(),
  system_id: integer,
  songs: Joi.array().max(MAX_SONGS_A_CALL),
})

const commandReply = replySchema<OpenkjReply>({
  command: Joi.string().allow(''),
  error: Joi.boolean(),
  errorString: Joi.string().optional(),
  serial: integer.optional(),
  venues: Joi.array()
    .items(
      replySchema<OpenkjVenue>({
        venue_id: integer,
        name: Joi.string(),
        url_name: Joi.string(),
        accepting: Joi.boolean(),
      }),
    )
    .optional(),
  requests: Joi.array()
    .items(
      replySchema<OpenkjRequest>({
        request_id: integer,
        artist: Joi.string().allow(''),
        title: Joi.string(),
        singer: Joi.string(),
        request_time: integer,
        key_change: integer,
      }),
    )
    .optional(),
  alert: Joi.boolean().optional(),
  count: integer.optional(),
})

function commandIn(body: unknown): string {
  const { command } = (body ?? {}) as { command?: unknown }
  return typeof command === 'string' ? command.slice(0, MAX_COMMAND_LENGTH) : ''
}

export const protocolRoute = defineRoutes(context => {
  const spend = createRateLimiter(context.settings.rateLimitScale)
  const queues = new KeyedQueue(WRITES_AT_ONCE)
  return {
    'POST /openkj': {
      summary:
        "OpenKJ's request server protocol. Errors come as a 200, with `error` and `errorString`",
      // Counted below, by key, so that nobody on the bar's Wi-Fi can use up OpenKJ's share.
      ...UNMETERED,
      body: bodySchema,
      reply: commandReply,
      options: {
        bodyLimit: BODY_LIMIT,
        errorHandler(error: FastifyError, request, reply) {
          const { message: errorString } = asRefusal(error, request)
          void reply.code(200).send({ command: commandIn(request.body), error: true, errorString })
        },
      },
      async handle({ body, sender }) {
        const holder = await findKeyHolder(context.db, body.api_key)
        if (!holder) {
          spend('strangers', sender)
          throw wrongKey()
        }
        spend('openkjCommands', holder.openkjOf)
        const run = COMMANDS.get(body.command)
        if (!run) throw badInput('This server does not know that command.')
        try {
          const answer = await queues.run(holder.openkjOf, () => run(context, holder, body))
          return { command: body.command, error: false, ...answer }
        } catch (error) {
          if (error instanceof Refusal)
            await context.command(command => noteRefusal(command, holder, error))
          throw error
        }
      },
    },
  }
})
