import { randomBytes } from 'node:crypto'
import type { StageLink } from '@domain/stage'
import type { Command } from '../context'
import type { Db } from '../db/store'
import { notFound } from '../http/refusal'
import { stageTopic, userTopic } from '../live/topics'
import { lockOwnVenue } from '../sessions/lock'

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

export async function readStageLink(db: Db, hostId: string, venueId: string): Promise<StageLink> {
  const link = await db
    .selectFrom('venues')
    .leftJoin('stageLinks', 'stageLinks.venueId', 'venues.id')
    .select('stageLinks.stageKey')
    .where('venues.id', '=', venueId)
    .where('venues.hostId', '=', hostId)
    .executeTakeFirst()
  if (!link) throw notFound('venue')
  return link
}

export async function createStageLink(
  command: Command,
  hostId: string,
  venueId: string,
): Promise<StageLink> {
  await lockOwnVenue(command, hostId, venueId)
  await command.db
    .insertInto('stageLinks')
    .values({ venueId, stageKey: newStageKey() })
    .onConflict(existing => existing.column('venueId').doNothing())
    .execute()
  command.tell(userTopic(hostId), { type: 'venue', venueId })
  return readStageLink(command.db, hostId, venueId)
}

export async function revokeStageLink(
  command: Command,
  hostId: string,
  venueId: string,
): Promise<StageLink> {
  await lockOwnVenue(command, hostId, venueId)
  await command.db.deleteFrom('stageLinks').where('venueId', '=', venueId).execute()
  command.tell(stageTopic(venueId), { type: 'revoked' })
  command.tell(userTopic(hostId), { type: 'venue', venueId })
  return { stageKey: null }
}
