// Every change to a night takes its venue's row lock first, which makes the rules hold in a race.
import type { Command } from '../context'
import { notFound } from '../http/refusal'
import type { VenueRow } from '../venues/tables'
import { advanceVenue } from './advance'
import type { LockedNight } from './tell'

/** Servers that share a database may disagree on the time by this much. */
export const CLOCK_TOLERANCE_MS = 2000

export type VenueClock = Pick<VenueRow, 'dueAt' | 'advancedAt'>

export const isDue = ({ dueAt, advancedAt }: VenueClock, now: number): boolean =>
  (dueAt !== null && dueAt <= now) || advancedAt > now + CLOCK_TOLERANCE_MS

/** Locks a venue and brings it to the clock. */
export async function lockVenue(command: Command, venueId: string): Promise<VenueRow | undefined> {
  const venue = await command.db
    .selectFrom('venues')
    .selectAll()
    .where('id', '=', venueId)
    .forUpdate()
    .executeTakeFirst()
  return venue && isDue(venue, command.now) ? advanceVenue(command, venue) : venue
}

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
  const find = command.db.selectFrom('sessions').selectAll().where('id', '=', sessionId)
  const unlocked = await find.executeTakeFirst()
  const venue = unlocked && (await lockVenue(command, unlocked.venueId))
  // Read again: it may have changed while we waited for the lock.
  const session = venue && (await find.executeTakeFirst())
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
