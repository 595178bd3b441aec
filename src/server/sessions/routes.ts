import Joi from 'joi'
import { idParams } from '@domain/schemas/common'
import type { Context } from '../context'
import { HOSTS, instant, type Api } from '../http/api'
import { notFound } from '../http/refusal'
import { readVenue } from '../venues/read'
import { closeSession, extendSession, openNow, openSession, setLastCall } from './by-hand'
import { watchClock } from './due'
import { lockOwnNight, lockOwnVenue } from './lock'
import { sessionReply, toSession } from './rows'
import { readTonight, tonightReply } from './tonight'

const ACTIONS = [
  ['open', 'Open a session, or open it again', openSession],
  ['close', 'Close a session, cancelling its pending and accepted requests', closeSession],
] as const

export function sessionRoutes(api: Api, context: Context): void {
  watchClock(api, context)
  const response = { 200: sessionReply }

  api.get(
    '/venues/:id/tonight',
    {
      config: HOSTS,
      schema: {
        summary: "Tonight's session, with its counts",
        params: idParams,
        response: { 200: tonightReply },
      },
    },
    async ({ caller, params }) => {
      const venue = await readVenue(context, caller.id, params.id)
      if (venue.hostId !== caller.id) throw notFound('venue')
      return readTonight(context, venue.id)
    },
  )

  api.post(
    '/venues/:id/sessions',
    { config: HOSTS, schema: { summary: 'Open requests now', params: idParams, response } },
    ({ caller, params }) =>
      context.command(async command =>
        toSession(await openNow(command, await lockOwnVenue(command, caller.id, params.id))),
      ),
  )

  for (const [action, summary, act] of ACTIONS) {
    api.post(
      `/sessions/:id/${action}`,
      { config: HOSTS, schema: { summary, params: idParams, response } },
      ({ caller, params }) =>
        context.command(async command =>
          toSession(await act(command, await lockOwnNight(command, caller.id, params.id))),
        ),
    )
  }

  api.post(
    '/sessions/:id/extend',
    {
      config: HOSTS,
      schema: {
        summary: "Move an open session's end 30 minutes later, unless it has been since `from`",
        params: idParams,
        querystring: Joi.object<{ from?: string }, true>({ from: instant }),
        response,
      },
    },
    ({ caller, params, query: { from } }) =>
      context.command(async command => {
        const night = await lockOwnNight(command, caller.id, params.id)
        return toSession(await extendSession(command, night, from ? Date.parse(from) : undefined))
      }),
  )

  api.patch(
    '/sessions/:id',
    {
      config: HOSTS,
      schema: {
        summary: 'Switch last call on or off',
        params: idParams,
        body: Joi.object<{ lastCall: boolean }, true>({ lastCall: Joi.boolean().required() }),
        response,
      },
    },
    ({ caller, params, body }) =>
      context.command(async command => {
        const night = await lockOwnNight(command, caller.id, params.id)
        return toSession(await setLastCall(command, night, body.lastCall))
      }),
  )
}
