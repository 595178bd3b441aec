import Joi from 'joi'
import type { List } from '@domain/api'
import type { RestoreOffer } from '@domain/queue'
import type { SongRequest } from '@domain/request'
import { idParams, sessionIdInput } from '@domain/schemas/common'
import {
  moveSchema,
  notifyNextSchema,
  putBackSchema,
  reorderSchema,
  walkUpSchema,
} from '@domain/schemas/request'
import type { Command, Context } from '../context'
import { HOSTS, listOf, replySchema, type Api } from '../http/api'
import { lockOwnNight } from '../sessions/lock'
import type { LockedNight } from '../sessions/tell'
import { readSingers } from './lists'
import { queueIn } from './positions'
import { presentRequests } from './present'
import { putBack } from './put-back'
import { moveRequest, notifyNext, orderFairly, reorder } from './queue'
import { requestReply, singerReply } from './replies'
import { readRestoreOffer, restoreQueue, startAfresh } from './restore'
import { addWalkUp } from './submit'
import { saveWalkUp } from './walk-up'

const offerReply = replySchema<RestoreOffer>({
  returning: Joi.number().integer(),
  leftOut: Joi.number().integer(),
  lastCall: Joi.boolean(),
})

const WHOLE_QUEUE_ACTIONS = [
  ['fair-order', 'Order the queue so that singers take turns', orderFairly],
  ['restore', 'Put back what closing cancelled', restoreQueue],
  ['start-afresh', 'Turn down the offer to restore', startAfresh],
] as const

export function queueRoutes(api: Api, context: Context): void {
  const oneRequest = { 200: requestReply }
  const theQueue = { 200: listOf(requestReply) }

  const rearrange = (
    hostId: string,
    sessionId: string,
    change: (command: Command, night: LockedNight) => Promise<void>,
  ): Promise<List<SongRequest>> =>
    context.command(async command => {
      const night = await lockOwnNight(command, hostId, sessionId)
      await change(command, night)
      const queue = await queueIn(command.db, sessionId)
      return { items: await presentRequests(command, night.venue, queue) }
    })

  api.post(
    '/queue/reorder',
    {
      config: HOSTS,
      schema: { summary: 'Set the singing order', body: reorderSchema, response: theQueue },
    },
    ({ caller, body }) =>
      rearrange(caller.id, body.sessionId, (command, night) =>
        reorder(command, night, body.requestIds),
      ),
  )

  for (const [action, summary, change] of WHOLE_QUEUE_ACTIONS) {
    api.post(
      `/queue/${action}`,
      { config: HOSTS, schema: { summary, body: sessionIdInput, response: theQueue } },
      ({ caller, body }) => rearrange(caller.id, body.sessionId, change),
    )
  }

  api.get(
    '/sessions/:id/restore-offer',
    {
      config: HOSTS,
      schema: {
        summary: 'What a restore would do now',
        params: idParams,
        response: { 200: offerReply },
      },
    },
    ({ caller, params }) => readRestoreOffer(context, caller.id, params.id),
  )

  api.post(
    '/queue/notify-next',
    {
      config: HOSTS,
      schema: { summary: 'Call the top singer', body: notifyNextSchema, response: oneRequest },
    },
    ({ caller, body }) =>
      context.command(async command =>
        notifyNext(command, await lockOwnNight(command, caller.id, body.sessionId), body),
      ),
  )

  api.post(
    '/queue/walk-up',
    {
      config: HOSTS,
      schema: {
        summary: 'Queue a singer who has no phone',
        body: walkUpSchema,
        response: oneRequest,
      },
    },
    ({ caller, body }) => context.command(command => addWalkUp(command, caller.id, body)),
  )

  api.put(
    '/queue/walk-up',
    {
      config: HOSTS,
      schema: {
        summary: 'Queue a walk-up, or correct the queued one that has this id',
        body: walkUpSchema,
        response: oneRequest,
      },
    },
    ({ caller, body }) => context.command(command => saveWalkUp(command, caller.id, body)),
  )

  api.post(
    '/requests/:id/move',
    {
      config: HOSTS,
      schema: {
        summary: 'Move one request past another, leaving the rest of the order alone',
        params: idParams,
        body: moveSchema,
        response: oneRequest,
      },
    },
    ({ caller, params, body }) =>
      context.command(command => moveRequest(command, caller.id, params.id, body)),
  )

  api.post(
    '/requests/:id/put-back',
    {
      config: HOSTS,
      schema: {
        summary: 'Make a new accepted request from a rejected, cancelled, sung or up-next one',
        params: idParams,
        body: putBackSchema,
        response: oneRequest,
      },
    },
    ({ caller, params, body }) =>
      context.command(command => putBack(command, caller.id, params.id, body)),
  )

  api.get(
    '/singers',
    {
      config: HOSTS,
      schema: {
        summary: "Tonight's singers, in turn order",
        querystring: sessionIdInput,
        response: { 200: listOf(singerReply) },
      },
    },
    async ({ caller, query }) => ({
      items: await readSingers(context, caller.id, query.sessionId),
    }),
  )
}
