import Joi from 'joi'
import type { HandOverCode } from '@domain/hand-over'
import { MAX_SHOWN_TURNS, type ShownTurn } from '@domain/rotation'
import { acceptanceSchema, handOverSchema } from '@domain/schemas/rotation'
import type { Wait } from '@domain/wait'
import type { Context } from '../db/context'
import { instant, listOf, replySchema } from '../http/api'
import { defineRoutes } from '../http/routes'
import type { Actor } from '../venues'
import { acceptAll } from './accept-all'
import { awayIn } from './away-marks'
import { readWaitForNewSong } from './estimates'
import { issueHandOverCode, redeemHandOverCode } from './hand-over'
import { readVenueShowingQueue } from './lock'
import { requestReply, waitFields } from './replies'
import { namesakesIn } from './requests'

async function readShownQueue(
  context: Context,
  actor: Actor,
  sessionId: string,
): Promise<ShownTurn[]> {
  await readVenueShowingQueue(context, actor, sessionId)
  const rows = await context.db
    .selectFrom('requests')
    .select(['position', 'singerName', 'partnerName', 'partnerAnswer', 'artist', 'title'])
    .select('patronId')
    .where('sessionId', '=', sessionId)
    .where('position', '<=', MAX_SHOWN_TURNS)
    .orderBy('position')
    .execute()
  const away = await awayIn(context.db, sessionId)
  const numberOf = await namesakesIn(context.db, sessionId)
  return rows.map(({ patronId, partnerName, partnerAnswer, ...row }) => ({
    ...row,
    position: row.position!,
    namesake: numberOf({ patronId, singerName: row.singerName }),
    partnerName: (partnerAnswer !== 'declined' && partnerName) || undefined,
    away: away.has(patronId) || undefined,
  }))
}

const integer = Joi.number().integer()

export const rotationRoutes = defineRoutes(context => ({
  'POST /queue/accept': {
    summary: 'Accept those of the listed requests that are pending, in that order',
    body: acceptanceSchema,
    reply: replySchema<{ accepted: number }>({ accepted: integer }),
    command: async (command, { caller, body }) => ({
      accepted: await acceptAll(command, caller, body),
    }),
  },
  'GET /sessions/:id/queue': {
    summary: 'The names and songs in the queue, where the venue shows them to singers',
    reply: listOf(
      replySchema<ShownTurn>({
        position: integer,
        singerName: Joi.string(),
        namesake: integer.optional(),
        partnerName: Joi.string().optional(),
        artist: Joi.string(),
        title: Joi.string(),
        away: Joi.boolean().optional(),
      }),
    ),
    handle: async ({ caller, params }) => ({
      items: await readShownQueue(context, caller, params.id),
    }),
  },
  'GET /sessions/:id/wait': {
    summary: 'When a song that the caller asked for now could expect its call',
    reply: replySchema<Wait>(waitFields),
    handle: ({ caller, params }) => readWaitForNewSong(context, caller, params.id),
  },
  'POST /requests/:id/hand-over': {
    summary: "A code that moves all of this singer's requests of tonight to a phone",
    reply: replySchema<HandOverCode>({ code: Joi.string(), expiresAt: instant }),
    command: (command, { caller, params }) => issueHandOverCode(command, caller, params.id),
  },
  'POST /hand-overs/accept': {
    summary: "Take over the requests that a host's code stands for",
    body: handOverSchema,
    reply: listOf(requestReply),
    handle: async ({ caller, body }) => ({
      items: await redeemHandOverCode(context, caller, body.code),
    }),
  },
}))
