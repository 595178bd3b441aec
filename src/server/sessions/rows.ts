import { randomUUID } from 'node:crypto'
import Joi from 'joi'
import { utcOffsetAt, type Occurrence } from '@domain/opening-hours'
import { toInstant, toInstantOrNull } from '@domain/time'
import type { Session } from '@domain/venue'
import type { Command } from '../context'
import type { Db } from '../db/store'
import { instant, replySchema } from '../http/api'
import type { SessionRow, VenueRow } from '../venues/tables'
import { tellNight, tellVenue, type LockedNight } from './tell'

/** More than a venue can hold in the days that the clock still cares about. */
const RECENT_SESSIONS = 30

export const sessionReply = replySchema<Session>({
  id: Joi.string(),
  venueId: Joi.string(),
  date: Joi.string(),
  state: Joi.string().valid('scheduled', 'open', 'closed'),
  startsAt: instant,
  opensAt: instant,
  closesAt: instant,
  opensUtcOffsetMin: Joi.number(),
  closesUtcOffsetMin: Joi.number(),
  openedAt: instant.allow(null),
  closedAt: instant.allow(null),
  lastCall: Joi.boolean(),
})

export const toSession = (row: SessionRow): Session => ({
  id: row.id,
  venueId: row.venueId,
  date: row.date,
  state: row.state,
  startsAt: toInstant(row.startsAt),
  opensAt: toInstant(row.opensAt),
  closesAt: toInstant(row.closesAt),
  opensUtcOffsetMin: row.opensUtcOffsetMin,
  closesUtcOffsetMin: row.closesUtcOffsetMin,
  openedAt: toInstantOrNull(row.openedAt),
  closedAt: toInstantOrNull(row.closedAt),
  lastCall: row.lastCall === 1,
})

/** The open and the scheduled sessions of some venues. */
export const unclosedSessions = (db: Db, venueIds: string[]): Promise<SessionRow[]> =>
  db
    .selectFrom('sessions')
    .selectAll()
    .where('venueId', 'in', venueIds)
    .where('closedAt', 'is', null)
    .execute()

export interface VenueSessions {
  open: SessionRow | undefined
  scheduled: SessionRow | undefined
  /** The recent ones, latest first. */
  closed: SessionRow[]
}

export async function sessionsOf(db: Db, venueId: string): Promise<VenueSessions> {
  const unclosed = await unclosedSessions(db, [venueId])
  return {
    open: unclosed.find(session => session.state === 'open'),
    scheduled: unclosed.find(session => session.state === 'scheduled'),
    closed: await db
      .selectFrom('sessions')
      .selectAll()
      .where('venueId', '=', venueId)
      .where('closedAt', 'is not', null)
      .orderBy('closedAt', 'desc')
      .limit(RECENT_SESSIONS)
      .execute(),
  }
}

/** Stores a session, new or changed, and tells those who show it. */
export async function saveSession(
  command: Command,
  { venue, session }: LockedNight,
): Promise<SessionRow> {
  const row = {
    ...session,
    opensUtcOffsetMin: utcOffsetAt(venue.timezone, session.opensAt),
    closesUtcOffsetMin: utcOffsetAt(venue.timezone, session.closesAt),
  }
  await command.db
    .insertInto('sessions')
    .values(row)
    .onConflict(existing => existing.column('id').doUpdateSet(row))
    .execute()
  tellNight(command, { venue, session: row })
  tellVenue(command, venue)
  return row
}

/** A scheduled session, not yet stored. */
export const draftSession = (
  venue: VenueRow,
  occurrence: Occurrence,
  id: string = randomUUID(),
): SessionRow => ({
  ...occurrence,
  id,
  venueId: venue.id,
  state: 'scheduled',
  slotEndsAt: occurrence.closesAt,
  opensUtcOffsetMin: 0,
  closesUtcOffsetMin: 0,
  openedAt: null,
  closedAt: null,
  lastCall: 0,
})
