import { randomBytes } from 'node:crypto'
import Joi from 'joi'
import { namesakeNumbers, type NumberOf } from '@domain/namesakes'
import { approvedPartner } from '@domain/partner'
import { queueOf } from '@domain/queue'
import { approvedName, type SongRequest } from '@domain/request'
import {
  STAGE_ROWS,
  type CurrentTurns,
  type Stage,
  type StageLink,
  type StageOpening,
  type StageTurn,
} from '@domain/stage'
import { readerOf, type Command, type Context } from '../db/context'
import type { Db } from '../db/store'
import { instant, replySchema } from '../http/api'
import { notFound } from '../http/refusal'
import { defineRoutes } from '../http/routes'
import { lockVenueFor, may, readUpToDate, tellAtVenue, type Actor } from '../venues'
import { readVenueShowingQueue } from './lock'
import { presentRequests } from './present'
import { hasStatus, namesakesIn, requestsIn } from './requests'
import { readTonight } from './tonight'

/** 96 bits cannot be guessed, and hex can still be typed with a TV's remote. */
const newStageKey = (): string => randomBytes(12).toString('hex')

export async function findStageVenueId(db: Db, stageKey: string): Promise<string | undefined> {
  const link = await db
    .selectFrom('stageLinks')
    .select('venueId')
    .where('stageKey', '=', stageKey)
    .executeTakeFirst()
  return link?.venueId
}

async function readStageLink(db: Db, actor: Actor, venueId: string): Promise<StageLink> {
  const link = await db
    .selectFrom('venues')
    .leftJoin('stageLinks', 'stageLinks.venueId', 'venues.id')
    .select(['id', 'hostId', 'helperIds', 'stageKey'])
    .where('venues.id', '=', venueId)

    .executeTakeFirst()
  if (!link || !may(actor, link, 'manage')) throw notFound('venue')
  return { stageKey: link.stageKey }
}

export async function createStageLink(
  command: Command,
  actor: Actor,
  venueId: string,
): Promise<StageLink> {
  const venue = await lockVenueFor(command, actor, venueId, 'manage')
  await command.db
    .insertInto('stageLinks')
    .values({ venueId, stageKey: newStageKey() })
    .onConflict(existing => existing.column('venueId').doNothing())
    .execute()
  tellAtVenue(command, venue, ['staff'], { type: 'venue', venueId })
  return readStageLink(command.db, actor, venueId)
}

export async function revokeStageLink(
  command: Command,
  actor: Actor,
  venueId: string,
): Promise<StageLink> {
  const venue = await lockVenueFor(command, actor, venueId, 'manage')
  await command.db.deleteFrom('stageLinks').where('venueId', '=', venueId).execute()
  tellAtVenue(command, venue, ['stage'], { type: 'revoked' })
  tellAtVenue(command, venue, ['staff'], { type: 'venue', venueId })
  return { stageKey: null }
}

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

const linkReply = replySchema<StageLink>({ stageKey: Joi.string().allow(null) })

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
  'GET /venues/:id/stage-link': {
    summary: "The venue's stage link",
    access: 'host',
    reply: linkReply,
    handle: ({ caller, params }) => readStageLink(context.db, caller, params.id),
  },
  'POST /venues/:id/stage-link': {
    summary: 'Give the venue a stage link, unless it has one',
    access: 'host',
    reply: linkReply,
    command: (command, { caller, params }) => createStageLink(command, caller, params.id),
  },
  'DELETE /venues/:id/stage-link': {
    summary: "Revoke the venue's stage link",
    access: 'host',
    reply: linkReply,
    command: (command, { caller, params }) => revokeStageLink(command, caller, params.id),
  },
}))
