import Joi from 'joi'
import { instant } from '../http/api'
import { defineRoutes } from '../http/routes'
import { lockVenueFor, readVenueFor, sessionReply } from '../venues'
import { endBreak, setBreak } from './breaks'
import { lockNightFor } from './lock'
import { closeSession, extendSession, openNow, openSession } from './open-close'
import { tonightReply } from './replies'
import { setLastCall, toSession } from './sessions'
import { readTonight } from './tonight'

export const sessionRoutes = defineRoutes(context => ({
  'GET /venues/:id/tonight': {
    summary: "Tonight's session, with its counts",
    access: 'staff',
    reply: tonightReply,
    async handle({ caller, params }) {
      const venue = await readVenueFor(context, caller, params.id, 'runNights')
      return readTonight(context, venue.id)
    },
  },
  'POST /venues/:id/sessions': {
    summary: 'Open requests now',
    access: 'staff',
    reply: sessionReply,
    command: async (command, { caller, params }) =>
      toSession(
        await openNow(command, await lockVenueFor(command, caller, params.id, 'runNights')),
      ),
  },
  'POST /sessions/:id/open': {
    summary: 'Open a session, or open it again',
    access: 'staff',
    reply: sessionReply,
    command: async (command, { caller, params }) =>
      toSession(await openSession(command, await lockNightFor(command, caller, params.id))),
  },
  'POST /sessions/:id/close': {
    summary: 'Close a session, cancelling its pending and accepted requests',
    access: 'staff',
    reply: sessionReply,
    command: async (command, { caller, params }) =>
      toSession(await closeSession(command, await lockNightFor(command, caller, params.id))),
  },
  'POST /sessions/:id/extend': {
    summary: "Move an open session's end 30 minutes later, unless it has been since `from`",
    access: 'staff',
    query: Joi.object<{ from?: string }, true>({ from: instant }),
    reply: sessionReply,
    async command(command, { caller, params, query: { from } }) {
      const night = await lockNightFor(command, caller, params.id)
      return toSession(await extendSession(command, night, from ? Date.parse(from) : undefined))
    },
  },
  'PUT /sessions/:id/break': {
    summary: 'Start a break, or move its end',
    access: 'staff',
    body: Joi.object<{ endsAt: string }, true>({ endsAt: instant.required() }),
    reply: sessionReply,
    async command(command, { caller, params, body }) {
      const night = await lockNightFor(command, caller, params.id)
      return toSession(await setBreak(command, night, Date.parse(body.endsAt)))
    },
  },
  'DELETE /sessions/:id/break': {
    summary: 'End the break, if one is on',
    access: 'staff',
    reply: sessionReply,
    command: async (command, { caller, params }) =>
      toSession(await endBreak(command, await lockNightFor(command, caller, params.id))),
  },
  'PATCH /sessions/:id': {
    summary: 'Switch last call on or off',
    access: 'staff',
    body: Joi.object<{ lastCall: boolean }, true>({ lastCall: Joi.boolean().required() }),
    reply: sessionReply,
    async command(command, { caller, params, body }) {
      const night = await lockNightFor(command, caller, params.id)
      return toSession(await setLastCall(command, night, body.lastCall))
    },
  },
}))
