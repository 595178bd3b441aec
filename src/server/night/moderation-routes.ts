import Joi from 'joi'
import { MAX_REJECTED_AT_ONCE, type BulkRejection, type NewcomerPause } from '@domain/moderation'
import { identifier } from '@domain/schemas/common'
import { instant, listOf, replySchema } from '../http/api'
import { defineRoutes } from '../http/routes'
import { block, readBlocked, unblock } from './blocks'
import { readPause, rejectMany, setPause } from './newcomers'
import { blockedReply } from './replies'

const rejectionSchema = Joi.object<BulkRejection, true>({
  sessionId: identifier().required(),
  requestIds: Joi.array().max(MAX_REJECTED_AT_ONCE).items(identifier()).required(),
  newcomersOnly: Joi.boolean().default(false),
})

const pauseReply = replySchema<NewcomerPause>({ endsAt: instant.allow(null) })

export const moderationRoutes = defineRoutes(context => ({
  'GET /blocks': {
    summary: 'The patrons whom the host has blocked',
    access: 'host',
    reply: listOf(blockedReply),
    handle: async ({ caller }) => ({
      items: await readBlocked(context.db, context.now(), caller.id),
    }),
  },
  'PUT /blocks/:id': {
    summary: "Block a patron at all of the host's venues",
    access: 'host',
    command: (command, { caller, params }) => block(command, caller.id, params.id),
  },
  'DELETE /blocks/:id': {
    summary: 'Unblock a patron',
    access: 'host',
    command: (command, { caller, params }) => unblock(command, caller.id, params.id),
  },
  'GET /sessions/:id/newcomer-pause': {
    summary: 'Until when newcomers are paused',
    access: 'staff',
    reply: pauseReply,
    handle: ({ caller, params }) => readPause(context, caller, params.id),
  },
  'PUT /sessions/:id/newcomer-pause': {
    summary: "Refuse newcomers' requests for the next 15 minutes",
    access: 'staff',
    reply: pauseReply,
    command: (command, { caller, params }) => setPause(command, caller, params.id, true),
  },
  'DELETE /sessions/:id/newcomer-pause': {
    summary: "Take newcomers' requests again",
    access: 'staff',
    reply: pauseReply,
    command: (command, { caller, params }) => setPause(command, caller, params.id, false),
  },
  'POST /queue/reject': {
    summary: 'Reject those of the listed requests that are pending',
    access: 'staff',
    body: rejectionSchema,
    reply: replySchema<{ rejected: number }>({ rejected: Joi.number().integer() }),
    command: async (command, { caller, body }) => ({
      rejected: await rejectMany(command, caller, body),
    }),
  },
}))
