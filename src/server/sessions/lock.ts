// Every change to a night takes its venue's row lock first, which makes the rules hold in a race.
import type { Command } from '../context'
import { prepared } from '../db/prepared'
import { notFound } from '../http/refusal'
import type { VenueRow } from '../venues/tables'
import { advanceVenue } from './advance'
import type { LockedNight } from './tell'

/** Servers that share a database may disagree on the time by this much. */
export const CLOCK_TOLERANCE_MS = 2000

export type VenueClock = Pick<VenueRow, 'dueAt' | 'advancedAt'>

export const isDue = ({ dueAt, advancedAt }: VenueClock, now: number): boolean =>
  (dueAt !== null && dueAt <= now) || advancedAt > now + CLOCK_TOLERANCE_MS

const venueForUpdate = prepared((db, { venueId }: { venueId: string }) =>
  db.selectFrom('venues').selectAll().where('id', '=', venueId).forUpdate(),
)

const venueOfSessionForUpdate = prepared((db, { sessionId }: { sessionId: string }) =>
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

const sessionById = prepared((db, { sessionId }: { sessionId: string }) =>
  db.selectFrom('sessions').selectAll().where('id', '=', sessionId),
)

const onTime = async (command: Command, venue?: VenueRow): Promise<VenueRow | undefined> =>
  venue && isDue(venue, command.now) ? advanceVenue(command, venue) : venue

/** Locks a venue and brings it to the clock. */
export const lockVenue = async (command: Command, venueId: string): Promise<VenueRow | undefined> =>
  onTime(command, await venueForUpdate.first(command.db, { venueId }))

export async function lockOwnVenue(
  command: Command,
  hostId: string,
  venueId: string,
): Promise<VenueRow> {
  const venue = await lockVenue(command, venueId)
  if (venue?.hostId !== hostId) throw notFound('venue')
  return venue
}

export async function lockNight(command: Command, sessionId: string): Promise<LockedNight> {
  const venue = await onTime(
    command,
    await venueOfSessionForUpdate.first(command.db, { sessionId }),
  )
  const session = await sessionById.first(command.db, { sessionId })
  if (!venue || !session) throw notFound('session')
  return { venue, session }
}

export async function lockOwnNight(
  command: Command,
  hostId: string,
  sessionId: string,
): Promise<LockedNight> {
  const night = await lockNight(command, sessionId)
  if (night.venue.hostId !== hostId) throw notFound('session')
  return night
}
