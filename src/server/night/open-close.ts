// What a host does to a session, beside what the clock does.
import type { Obstacle } from '@domain/venue'
import { readSubscription } from '../accounts'
import type { Command } from '../db/context'
import { conflict } from '../http/refusal'
import { obstacleAt, unskipOpened, type VenueRow } from '../venues'
import { advanceVenue, beginSession, endSession } from './advance'
import type { LockedNight } from './lock'
import { EXTENSION, nightOpenedEarly, openingOfSession, openingOfVenue } from './opening-rules'
import { requireOpen, saveSession, sessionsOf } from './sessions'
import type { SessionRow } from './tables'

const REFUSALS: Record<Obstacle, string> = {
  subscription_expired: 'Your subscription has expired. Renew it to open requests.',
  venue_inactive: 'Switch this venue on to open requests.',
}

export async function openSession(
  command: Command,
  { venue, session }: LockedNight,
): Promise<SessionRow> {
  if (session.state === 'open') return session
  const { expiresAt } = await readSubscription(command.db, venue.hostId)
  const obstacle = obstacleAt({ ...venue, expiresAt }, command.now)
  if (obstacle) throw conflict(obstacle, REFUSALS[obstacle])
  const opening = openingOfSession(venue, session, command.now)
  if (!opening) {
    throw conflict('night_over', 'That night is over. Open requests from the Dashboard instead.')
  }
  const { open, closed } = await sessionsOf(command.db, venue.id)
  if (open) throw conflict('already_open', 'Another session is open at this venue. Close it first.')

  const opened = await beginSession(
    command,
    { venue, session: opening.session },
    closed,
    command.now,
  )
  const running = opened.slotEndsAt === null ? venue : await unskipOpened(command, venue, opened)
  await advanceVenue(command, running)
  return opened
}

export async function openNow(command: Command, venue: VenueRow): Promise<SessionRow> {
  const sessions = await sessionsOf(command.db, venue.id)
  const session = sessions.open ?? openingOfVenue(venue, sessions, command.now).session
  return openSession(command, { venue, session })
}

export async function closeSession(command: Command, night: LockedNight): Promise<SessionRow> {
  if (night.session.state === 'closed') return night.session
  // A session that closes before its night is due uses up no slot, so the clock still opens the night.
  const wasEarly = nightOpenedEarly(night.venue, night.session, command.now) !== undefined
  const session = wasEarly ? { ...night.session, slotEndsAt: null } : night.session
  const closed = await endSession(command, { ...night, session }, command.now)
  await advanceVenue(command, { ...night.venue, dueAt: null })
  return closed
}

/** `from` is the end that the host saw. If it has moved on since, this was already done. */
export async function extendSession(
  command: Command,
  { venue, session }: LockedNight,
  from = session.closesAt,
): Promise<SessionRow> {
  requireOpen(session)
  if (session.closesAt >= from + EXTENSION) return session
  const closesAt = session.closesAt + EXTENSION
  const extended = await saveSession(command, { venue, session: { ...session, closesAt } })
  await advanceVenue(command, venue)
  return extended
}
