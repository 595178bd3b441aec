import { HOUR } from '@domain/time'
import type { Venue } from '@domain/venue'
import type { Command, Context } from '../db/context'
import { prepared, type Placeholders } from '../db/prepared'
import { forbidden, notFound } from '../http/refusal'
import {
  advanceIfDue,
  may,
  readUpToDate,
  readVenue,
  type Actor,
  type VenueRef,
  type VenueRow,
} from '../venues'
import { findRequest } from './requests'
import type { RequestRow, SessionRow } from './tables'

/** How long a closed session still counts as tonight, for the host and in My Requests. */
export const CLOSED_NIGHT_STAYS_FOR = 6 * HOUR

/** A session with its venue, whose row the command has locked. */
export interface LockedNight {
  venue: VenueRow
  session: SessionRow
}

export interface LockedRequest extends LockedNight {
  request: RequestRow
}

/** A night stays a helper's for as long as it shows as tonight. After that it is its host's alone. */
export function mayRunNight(
  actor: Actor,
  { venue, session: { closedAt } }: { venue: VenueRef; session: Pick<SessionRow, 'closedAt'> },
  now: number,
): boolean {
  const isPast = closedAt !== null && closedAt <= now - CLOSED_NIGHT_STAYS_FOR
  return may(actor, venue, isPast ? 'manage' : 'runNights')
}

const venueOfSessionForUpdate = prepared((db, { sessionId }: Placeholders<{ sessionId: string }>) =>
  db
    .selectFrom('venues')
    .selectAll()
    .where(
      'id',
      '=',
      db.selectFrom('sessions').select('venueId').where('sessions.id', '=', sessionId),
    )
    .forUpdate(),
)

export const sessionById = prepared((db, { sessionId }: Placeholders<{ sessionId: string }>) =>
  db.selectFrom('sessions').selectAll().where('id', '=', sessionId),
)

export async function lockNight(command: Command, sessionId: string): Promise<LockedNight> {
  const venue = await advanceIfDue(
    command,
    await venueOfSessionForUpdate.first(command.db, { sessionId }),
  )
  const session = await sessionById.first(command.db, { sessionId })
  if (!venue || !session) throw notFound('session')
  return { venue, session }
}

export async function lockNightFor(
  command: Command,
  actor: Actor,
  sessionId: string,
): Promise<LockedNight> {
  const night = await lockNight(command, sessionId)
  if (!mayRunNight(actor, night, command.now)) throw notFound('session')
  return night
}

/** Locks a request's night. Whether the caller may touch it is still to be checked. */
export async function lockRequest(command: Command, requestId: string): Promise<LockedRequest> {
  const unlocked = await findRequest(command.db, requestId)
  const night = unlocked && (await lockNight(command, unlocked.sessionId))
  const request = night && (await findRequest(command.db, requestId))
  if (!night || !request) throw notFound('request')
  return { ...night, request }
}

export async function lockRequestFor(
  command: Command,
  actor: Actor,
  requestId: string,
): Promise<LockedRequest> {
  const locked = await lockRequest(command, requestId)
  if (!mayRunNight(actor, locked, command.now)) throw notFound('request')
  return locked
}

/** The venue of a session that the actor may run, brought to the clock. It takes no lock. */
export async function readNightFor(
  context: Context,
  actor: Actor,
  sessionId: string,
): Promise<Pick<VenueRow, 'id' | 'name' | 'hostId' | 'helperIds'>> {
  const [venue] = await readUpToDate(context, () =>
    context.db
      .selectFrom('sessions')
      .innerJoin('venues', 'venues.id', 'sessions.venueId')
      .select(['venues.id', 'name', 'hostId', 'helperIds', 'venueId', 'dueAt', 'advancedAt'])
      .select('closedAt')
      .where('sessions.id', '=', sessionId)
      .execute(),
  )
  if (!venue || !mayRunNight(actor, { venue, session: venue }, context.now()))
    throw notFound('session')
  return venue
}

/** A session is there for whoever may see its venue. */
export async function readVenueOfSession(
  context: Context,
  actor: Actor,
  sessionId: string,
): Promise<Venue> {
  const { venueId } = await context.db
    .selectFrom('sessions')
    .select('venueId')
    .where('id', '=', sessionId)
    .executeTakeFirstOrThrow(() => notFound('session'))
  return readVenue(context, actor, venueId)
}

export async function readVenueShowingQueue(
  context: Context,
  actor: Actor,
  sessionId: string,
): Promise<Venue> {
  const venue = await readVenueOfSession(context, actor, sessionId)
  if (!venue.showQueue) throw forbidden('The host does not show the queue here.', 'queue_not_shown')
  return venue
}
