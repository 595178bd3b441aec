import Joi from 'joi'
import { identifier } from '@domain/schemas/common'
import { requestChangeSchema, requestSchema, swapSchema } from '@domain/schemas/request'
import { isStaff } from '../accounts'
import { listOf, mineFlag } from '../http/api'
import { badInput, forbidden } from '../http/refusal'
import { defineRoutes } from '../http/routes'
import { changeRequest } from './change'
import { readMyRequests, readPastSongs, readSessionRequests } from './lists'
import { readVenueOfSession } from './lock'
import { repeatsIn } from './present'
import { pastSongReply, repeatReply, requestReply } from './replies'
import { submitRequest } from './submit'
import { swapRequests } from './swap'

export const requestRoutes = defineRoutes(context => ({
  'POST /requests': {
    summary: 'Request a song. The same id and body again returns the same request',
    body: requestSchema,
    reply: requestReply,
    command: (command, { caller, body }) => submitRequest(command, caller, body),
  },
  'PATCH /requests/:id': {
    summary:
      "Change a request's status, position, song, key, note or names, or say how its key was",
    body: requestChangeSchema,
    reply: requestReply,
    command: (command, { caller, params, body }) => changeRequest(command, caller, params.id, body),
  },
  'POST /requests/swap': {
    summary: "Make two of the caller's accepted requests change places",
    body: swapSchema,
    reply: listOf(requestReply),
    command: async (command, { caller, body }) => ({
      items: await swapRequests(command, caller, body),
    }),
  },
  'GET /requests': {
    summary: "The caller's requests tonight, or a session's for its host",
    query: Joi.object<{ mine?: boolean; sessionId?: string }, true>({
      mine: mineFlag,
      sessionId: identifier(),
    }),
    reply: listOf(requestReply),
    async handle({ caller, query: { mine, sessionId } }) {
      if (mine) return { items: await readMyRequests(context, caller.id) }
      if (sessionId === undefined) throw badInput('Give mine=1 or a sessionId.')
      if (!isStaff(caller)) throw forbidden("Only its host can see a session's requests.")
      return { items: await readSessionRequests(context, caller, sessionId) }
    },
  },
  'GET /requests/history': {
    summary: 'The songs that the caller has asked for, each with its latest key',
    reply: listOf(pastSongReply),
    handle: async ({ caller }) => ({ items: await readPastSongs(context, caller.id) }),
  },
  'GET /sessions/:id/repeats': {
    summary: 'The songs that are in the queue or were sung, without their singers',
    reply: listOf(repeatReply),
    async handle({ caller, params }) {
      await readVenueOfSession(context, caller, params.id)
      return { items: await repeatsIn(context.db, params.id) }
    },
  },
}))
