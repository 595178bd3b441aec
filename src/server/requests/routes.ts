import Joi from 'joi'
import { identifier, idParams } from '@domain/schemas/common'
import { requestChangeSchema, requestSchema } from '@domain/schemas/request'
import type { Context } from '../context'
import { listOf, mineFlag, type Api } from '../http/api'
import { badInput, forbidden } from '../http/refusal'
import { readVenueOfSession } from '../venues/read'
import { blockRoutes } from './block-routes'
import { changeRequest } from './change'
import { readMyRequests, readPastSongs, readSessionRequests } from './lists'
import { repeatsIn } from './present'
import { queueRoutes } from './queue-routes'
import { pastSongReply, repeatReply, requestReply } from './replies'
import { submitRequest } from './submit'

export function requestRoutes(api: Api, context: Context): void {
  queueRoutes(api, context)
  blockRoutes(api, context)

  api.post(
    '/requests',
    {
      schema: {
        summary: 'Request a song. The same id and body again returns the same request',
        body: requestSchema,
        response: { 200: requestReply },
      },
    },
    ({ caller, body }) => context.command(command => submitRequest(command, caller, body)),
  )

  api.patch(
    '/requests/:id',
    {
      schema: {
        summary: "Change a request's status, position, key, note or singer name",
        params: idParams,
        body: requestChangeSchema,
        response: { 200: requestReply },
      },
    },
    ({ caller, params, body }) =>
      context.command(command => changeRequest(command, caller.id, params.id, body)),
  )

  api.get(
    '/requests',
    {
      schema: {
        summary: "The caller's requests tonight, or a session's for its host",
        querystring: Joi.object<{ mine?: boolean; sessionId?: string }, true>({
          mine: mineFlag,
          sessionId: identifier(),
        }),
        response: { 200: listOf(requestReply) },
      },
    },
    async ({ caller, query: { mine, sessionId } }) => {
      if (mine) return { items: await readMyRequests(context, caller.id) }
      if (sessionId === undefined) throw badInput('Give mine=1 or a sessionId.')
      if (caller.role !== 'host') throw forbidden("Only its host can see a session's requests.")
      return { items: await readSessionRequests(context, caller.id, sessionId) }
    },
  )

  api.get(
    '/requests/history',
    {
      schema: {
        summary: 'The songs that the caller has asked for, each with its latest key',
        response: { 200: listOf(pastSongReply) },
      },
    },
    async ({ caller }) => ({ items: await readPastSongs(context, caller.id) }),
  )

  api.get(
    '/sessions/:id/repeats',
    {
      schema: {
        summary: 'The songs that are in the queue or were sung, without their singers',
        params: idParams,
        response: { 200: listOf(repeatReply) },
      },
    },
    async ({ caller, params }) => {
      await readVenueOfSession(context, caller.id, params.id)
      return { items: await repeatsIn(context.db, params.id) }
    },
  )
}
