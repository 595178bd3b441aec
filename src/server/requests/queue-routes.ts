import type { List } from '@domain/api'
import type { SongRequest } from '@domain/request'
import { idParams, sessionIdInput } from '@domain/schemas/common'
import {
  notifyNextSchema,
  putBackSchema,
  reorderSchema,
  walkUpSchema,
} from '@domain/schemas/request'
import type { Command, Context } from '../context'
import { HOSTS, listOf, type Api } from '../http/api'
import { lockOwnNight } from '../sessions/lock'
import type { LockedNight } from '../sessions/tell'
import { readSingers } from './lists'
import { queueIn } from './positions'
import { presentRequests } from './present'
import { putBack, restoreQueue } from './put-back'
import { notifyNext, orderFairly, reorder } from './queue'
import { requestReply, singerReply } from './replies'
import { addWalkUp } from './submit'

const WHOLE_QUEUE_ACTIONS = [
  ['fair-order', 'Order the queue so that singers take turns', orderFairly],
  ['restore', 'Put back what the last close cancelled', restoreQueue],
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

  api.post(
    '/requests/:id/put-back',
    {
      config: HOSTS,
      schema: {
        summary: 'Make a new accepted request from a rejected, cancelled or up-next one',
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
