import { randomBytes } from 'node:crypto'
import Joi from 'joi'
import type { StageLink } from '@domain/stage'
import type { Command } from '../db/context'
import type { Db } from '../db/store'
import { replySchema } from '../http/api'
import { notFound } from '../http/refusal'
import { defineRoutes } from '../http/routes'
import { lockVenueFor, may, tellAtVenue, type Actor } from '../venues'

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

async function createStageLink(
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

async function revokeStageLink(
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

const linkReply = replySchema<StageLink>({ stageKey: Joi.string().allow(null) })

export const stageLinkRoutes = defineRoutes(context => ({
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
