import Joi from 'joi'
import type { List } from '@domain/api'
import type { RestoreOffer } from '@domain/queue'
import type { SongRequest } from '@domain/request'
import { sessionIdInput } from '@domain/schemas/common'
import {
  moveSchema,
  notifyNextSchema,
  putBackSchema,
  reorderSchema,
  walkUpSchema,
} from '@domain/schemas/request'
import type { Command } from '../db/context'
import { listOf, replySchema } from '../http/api'
import { defineRoutes } from '../http/routes'
import type { Actor } from '../venues'
import { readSingers } from './lists'
import { lockNightFor, type LockedNight } from './lock'
import { queueIn } from './positions'
import { presentRequests } from './present'
import { putBack } from './put-back'
import { finishSinging, moveRequest, notifyNext, orderFairly, reorder } from './queue'
import { requestReply, singerReply } from './replies'
import { readRestoreOffer, restoreQueue, startAfresh } from './restore'
import { addWalkUp, saveWalkUp } from './walk-ups'

const offerReply = replySchema<RestoreOffer>({
  returning: Joi.number().integer(),
  leftOut: Joi.number().integer(),
  lastCall: Joi.boolean(),
})

const wholeQueue = { access: 'staff', body: sessionIdInput, reply: listOf(requestReply) } as const

/** Changes a whole queue, and answers with it. */
async function rearrange(
  command: Command,
  { caller, body }: { caller: Actor; body: { sessionId: string } },
  change: (command: Command, night: LockedNight) => Promise<void>,
): Promise<List<SongRequest>> {
  const night = await lockNightFor(command, caller, body.sessionId)
  await change(command, night)
  const queue = await queueIn(command.db, body.sessionId)
  return { items: await presentRequests(command, night.venue, queue) }
}

export const queueRoutes = defineRoutes(context => ({
  'POST /queue/reorder': {
    summary: 'Set the singing order',
    ...wholeQueue,
    body: reorderSchema,
    command: (command, request) =>
      rearrange(command, request, (_, night) => reorder(command, night, request.body.requestIds)),
  },
  'POST /queue/fair-order': {
    summary: 'Order the queue so that singers take turns',
    ...wholeQueue,
    command: (command, request) => rearrange(command, request, orderFairly),
  },
  'POST /queue/restore': {
    summary: 'Put back what closing cancelled',
    ...wholeQueue,
    command: (command, request) => rearrange(command, request, restoreQueue),
  },
  'POST /queue/start-afresh': {
    summary: 'Turn down the offer to restore',
    ...wholeQueue,
    command: (command, request) => rearrange(command, request, startAfresh),
  },
  'GET /sessions/:id/restore-offer': {
    summary: 'What a restore would do now',
    access: 'staff',
    reply: offerReply,
    handle: ({ caller, params }) => readRestoreOffer(context, caller, params.id),
  },
  'POST /queue/notify-next': {
    summary:
      'Call the first singer who is not away. With `onStage`, the one who was up next is singing now',
    access: 'staff',
    body: notifyNextSchema,
    reply: requestReply,
    command: async (command, { caller, body }) =>
      notifyNext(command, await lockNightFor(command, caller, body.sessionId), body),
  },
  'DELETE /requests/:id/on-stage': {
    summary: 'Say that the singer on stage has finished',
    access: 'staff',
    reply: requestReply,
    command: (command, { caller, params }) => finishSinging(command, caller, params.id),
  },
  'POST /queue/walk-up': {
    summary: 'Queue a singer who has no phone',
    access: 'staff',
    body: walkUpSchema,
    reply: requestReply,
    command: (command, { caller, body }) => addWalkUp(command, caller, body),
  },
  'PUT /queue/walk-up': {
    summary: 'Queue a walk-up, or correct the queued one that has this id',
    access: 'staff',
    body: walkUpSchema,
    reply: requestReply,
    command: (command, { caller, body }) => saveWalkUp(command, caller, body),
  },
  'POST /requests/:id/move': {
    summary: 'Move one request past another, leaving the rest of the order alone',
    access: 'staff',
    body: moveSchema,
    reply: requestReply,
    command: (command, { caller, params, body }) => moveRequest(command, caller, params.id, body),
  },
  'POST /requests/:id/put-back': {
    summary: 'Make a new accepted request from a rejected, cancelled, sung or up-next one',
    access: 'staff',
    body: putBackSchema,
    reply: requestReply,
    command: (command, { caller, params, body }) => putBack(command, caller, params.id, body),
  },
  'GET /singers': {
    summary: "Tonight's singers, in turn order",
    access: 'staff',
    query: sessionIdInput,
    reply: listOf(singerReply),
    handle: async ({ caller, query }) => ({
      items: await readSingers(context, caller, query.sessionId),
    }),
  },
}))
