import Joi from 'joi'
import type { Skipped } from '@domain/away'
import { identifier } from '@domain/schemas/common'
import { laterSchema, skipSchema, stepBackSchema } from '@domain/schemas/request'
import { replySchema } from '../http/api'
import { defineRoutes } from '../http/routes'
import { markLeft, setAway } from './away'
import { moveLater, skipNoShow, stepBack } from './let-ahead'
import { requestReply } from './replies'

const singerParams = Joi.object({ id: identifier().required(), patronId: identifier().required() })

export const awayRoutes = defineRoutes(() => ({
  'POST /requests/:id/later': {
    summary: "Move the caller's accepted request down. The same id again moves it no further",
    body: laterSchema,
    reply: requestReply,
    command: (command, { caller, params, body }) => moveLater(command, caller, params.id, body),
  },
  'POST /requests/:id/step-back': {
    summary: "Put the caller's up-next song back into the queue, as a new request",
    body: stepBackSchema,
    reply: requestReply,
    command: (command, { caller, params, body }) => stepBack(command, caller, params.id, body),
  },
  'POST /requests/:id/skip': {
    summary: 'Put an up-next singer back a few places, and call the next',
    access: 'staff',
    body: skipSchema,
    reply: replySchema<Skipped>({
      putBack: requestReply.allow(null),
      called: requestReply.allow(null),
    }),
    command: (command, { caller, params, body }) => skipNoShow(command, caller, params.id, body),
  },
  'PUT /sessions/:id/away/:patronId': {
    summary: 'Mark a singer away, so that Notify next passes over them',
    params: singerParams,
    command: (command, { caller, params }) => setAway(command, caller, params, true),
  },
  'DELETE /sessions/:id/away/:patronId': {
    summary: 'Mark a singer back',
    params: singerParams,
    command: (command, { caller, params }) => setAway(command, caller, params, false),
  },
  'POST /sessions/:id/left/:patronId': {
    summary: 'Cancel all that a singer who has left has waiting or up next',
    access: 'staff',
    params: singerParams,
    reply: replySchema<{ cancelled: number }>({ cancelled: Joi.number().integer() }),
    command: async (command, { caller, params }) => ({
      cancelled: await markLeft(command, caller, params),
    }),
  },
}))
