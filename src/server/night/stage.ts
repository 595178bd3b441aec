// What the room may see of a night: on the stage screen, and on singers' phones.
import Joi from 'joi'
import { namesakeNumbers, type NumberOf } from '@domain/namesakes'
import { approvedPartner } from '@domain/partner'
import { queueOf } from '@domain/queue'
import { approvedName, type SongRequest } from '@domain/request'
import {
  STAGE_ROWS,
  type CurrentTurns,
  type Stage,
  type StageOpening,
  type StageTurn,
} from '@domain/stage'
import { readerOf, type Context } from '../db/context'
import { instant, replySchema } from '../http/api'
import { notFound } from '../http/refusal'
import { defineRoutes } from '../http/routes'
import { readUpToDate, type Actor } from '../venues'
import { readVenueShowingQueue } from './lock'
import { presentRequests } from './present'
import { hasStatus, namesakesIn, requestsIn } from './requests'
import { readTonight } from './tonight'

/** A night's turns as the room may see them. Give `numbers` with only some of its requests. */
function turnsOf(
  requests: SongRequest[],
  numbers?: NumberOf,
): CurrentTurns & { queue: StageTurn[] } {
  const approved = requests.map(request => ({ ...request, singerName: approvedName(request) }))
  const numberOf = numbers ?? namesakeNumbers(approved)
  const toTurn = (request: SongRequest): StageTurn => ({
    singerName: request.singerName,
    namesake: numberOf(request),
    partnerName: approvedPartner(request),
    artist: request.songSnapshot.artist,
    title: request.songSnapshot.title,
    expectedAt: request.expectedAt,
    shortestWaitSec: request.shortestWaitSec,
    leadSec: request.leadSec,
  })
  const singing = approved.find(({ onStage }) => onStage)
  const up = approved.find(({ status }) => status === 'upnext')
  return {
    singing: singing ? toTurn(singing) : null,
    singingUntil: singing?.onStageUntil,
    up: up ? toTurn(up) : null,
    queue: queueOf(approved)
      .filter(({ away }) => !away)
      .map(toTurn),
  }
}

async function readCurrentTurns(
  context: Context,
  actor: Actor,
  sessionId: string,
): Promise<CurrentTurns> {
  const venue = await readVenueShowingQueue(context, actor, sessionId)
  const rows = await context.db
    .selectFrom('requests')
    .selectAll()
    .where('sessionId', '=', sessionId)
    .where(where => where('onStageUntil', 'is not', null).or(hasStatus('upnext')))
    .execute()
  const { singing, singingUntil, up } = turnsOf(
    await presentRequests(readerOf(context), venue, rows),
    await namesakesIn(context.db, sessionId),
  )
  return { singing, singingUntil, up }
}

async function readStage(context: Context, stageKey: string): Promise<Stage> {
  const [venue] = await readUpToDate(context, () =>
    context.db
      .selectFrom('stageLinks')
      .innerJoin('venues', 'venues.id', 'stageLinks.venueId')
      .select(['venueId', 'venues.id', 'name', 'houseRules', 'twelveHour', 'dueAt', 'advancedAt'])
      .where('stageKey', '=', stageKey)
      .execute(),
  )
  if (!venue) throw notFound('stageLink')

  const { session, next, obstacle } = await readTonight(context, venue.venueId)
  const rows = session ? await requestsIn(context.db, session.id) : []
  const { queue, ...current } = turnsOf(await presentRequests(readerOf(context), venue, rows))
  const coming = session?.state === 'open' || obstacle ? null : next
  return {
    venueId: venue.venueId,
    venueName: venue.name,
    ...(venue.houseRules && { houseRules: venue.houseRules }),
    takingRequests: session?.state === 'open' && !session.lastCall,
    ...(coming && {
      opens: {
        at: coming.opensAt,
        utcOffsetMin: coming.opensUtcOffsetMin,
        twelveHour: venue.twelveHour === 1,
      },
    }),
    breakEndsAt: session?.breakEndsAt,
    ...current,
    next: queue.slice(0, STAGE_ROWS),
    later: Math.max(0, queue.length - STAGE_ROWS),
  }
}

const turnReply = replySchema<StageTurn>({
  singerName: Joi.string(),
  namesake: Joi.number().integer().optional(),
  partnerName: Joi.string().optional(),
  artist: Joi.string(),
  title: Joi.string(),
  expectedAt: instant.allow(null),
  shortestWaitSec: Joi.number().integer().allow(null),
  leadSec: Joi.number().integer().optional(),
})
const currentTurns = {
  singing: turnReply.allow(null),
  singingUntil: instant.optional(),
  up: turnReply.allow(null),
}
const stageReply = replySchema<Stage>({
  venueId: Joi.string(),
  venueName: Joi.string(),
  houseRules: Joi.string().optional(),
  takingRequests: Joi.boolean(),
  opens: replySchema<StageOpening>({
    at: instant,
    utcOffsetMin: Joi.number(),
    twelveHour: Joi.boolean(),
  }).optional(),
  breakEndsAt: instant.optional(),
  ...currentTurns,
  next: Joi.array().items(turnReply),
  later: Joi.number(),
})

export const stageRoutes = defineRoutes(context => ({
  'GET /stage/:id': {
    summary: 'What a stage screen shows. The id is the key from its link',
    access: 'public',
    reply: stageReply,
    handle: ({ params }) => readStage(context, params.id),
  },
  'GET /sessions/:id/current-turns': {
    summary: 'Who is singing and who is up next, where the venue shows the queue to singers',
    reply: replySchema<CurrentTurns>(currentTurns),
    handle: ({ caller, params }) => readCurrentTurns(context, caller, params.id),
  },
}))
