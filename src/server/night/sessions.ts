import { randomUUID } from 'node:crypto'
import { utcOffsetAt, type Occurrence } from '@domain/opening-hours'
import { toInstant, toInstantOrNull } from '@domain/time'
import type { Session } from '@domain/venue'
import type { Command } from '../db/context'
import { toFlag, type Db } from '../db/store'
import { conflict } from '../http/refusal'
import { tellVenue, type VenueRow } from '../venues'
import type { LockedNight } from './lock'
import type { SessionRow } from './tables'
import { tellNight, tellQueued } from './tell'

/** More than a venue can hold in the days that the clock still cares about. */
const RECENT_SESSIONS = 30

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
  breakEndsAt: toInstantOrNull(row.breakEndsAt) ?? undefined,
})

/** The open and the scheduled sessions of some venues. */
const unclosedSessions = (db: Db, venueIds: string[]): Promise<SessionRow[]> =>
  db
    .selectFrom('sessions')
    .selectAll()
    .where('venueId', 'in', venueIds)
    .where('closedAt', 'is', null)
    .execute()

export async function currentSessions(db: Db, venueIds: string[]): Promise<Map<string, Session>> {
  const current = new Map<string, Session>()
  for (const row of await unclosedSessions(db, venueIds)) {
    if (row.state === 'open' || !current.has(row.venueId)) current.set(row.venueId, toSession(row))
  }
  return current
}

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
  if (row.state === 'open') await tellQueued(command, row.id)
  return row
}

/** A scheduled session, not yet stored. */
export const draftSession = (
  venue: VenueRow,
  { date, startsAt, opensAt, closesAt }: Omit<Occurrence, 'skipped'>,
  id: string = randomUUID(),
): SessionRow => ({
  date,
  startsAt,
  opensAt,
  closesAt,
  id,
  venueId: venue.id,
  state: 'scheduled',
  slotEndsAt: closesAt,
  opensUtcOffsetMin: 0,
  closesUtcOffsetMin: 0,
  openedAt: null,
  closedAt: null,
  lastCall: 0,
  breakEndsAt: null,
  resumedAt: null,
})

export function requireOpen(session: SessionRow): void {
  if (session.state !== 'open') throw conflict('not_open', 'That session is not open.')
}

export function setLastCall(
  command: Command,
  { venue, session }: LockedNight,
  lastCall: boolean,
): Promise<SessionRow> {
  requireOpen(session)
  return saveSession(command, { venue, session: { ...session, lastCall: toFlag(lastCall) } })
}
