import Joi from 'joi'
import type { NewOpenkjKey, OpenkjStatus, TakenRequest } from '@domain/openkj'
import { instant, listOf, replySchema } from '../http/api'
import { defineRoutes } from '../http/routes'
import { lockRequestFor, readNightFor } from '../night'
import { issueKey, readStatus, revokeKey } from './keys'
import { listAgain, readTaken } from './listings'

const statusReply = replySchema<OpenkjStatus>({
  createdAt: instant.allow(null),
  endedWithPassword: Joi.boolean(),
  lastCalledAt: instant.allow(null),
  venueId: Joi.string().allow(null),
  refusal: replySchema<NonNullable<OpenkjStatus['refusal']>>({
    message: Joi.string(),
    at: instant,
  }).allow(null),
})

const takenReply = replySchema<TakenRequest>({
  requestId: Joi.string(),
  artist: Joi.string(),
  title: Joi.string(),
  keyChange: Joi.number().integer(),
})

export const hostRoutes = defineRoutes(context => ({
  'GET /me/openkj-key': {
    summary: 'Whether the host has a key for OpenKJ, and when it was last used',
    access: 'host',
    reply: statusReply,
    handle: ({ caller }) => readStatus(context.db, caller.id),
  },
  'POST /me/openkj-key': {
    summary: 'Make a key for OpenKJ, in place of the last. It is shown only here',
    access: 'host',
    reply: replySchema<NewOpenkjKey>({ key: Joi.string(), createdAt: instant }),
    command: (command, { caller }) => issueKey(command, caller.id),
  },
  'DELETE /me/openkj-key': {
    summary: 'Revoke the key for OpenKJ',
    access: 'host',
    command: (command, { caller }) => revokeKey(command, caller.id),
  },
  'GET /sessions/:id/in-openkj': {
    summary: "The requests that were taken off OpenKJ's list, as they were then",
    access: 'staff',
    reply: listOf(takenReply),
    async handle({ caller, params }) {
      await readNightFor(context, caller, params.id)
      return { items: await readTaken(context.db, params.id) }
    },
  },
  'DELETE /requests/:id/in-openkj': {
    summary: "Put a request on OpenKJ's list again",
    access: 'staff',
    command: async (command, { caller, params }) =>
      listAgain(command, await lockRequestFor(command, caller, params.id), params.id),
  },
}))
