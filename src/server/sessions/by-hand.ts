// What a host does to a session, beside what the clock does.
import { firstOccurrence, localDate, occurrencesFrom } from '@domain/opening-hours'
import { HOUR, MINUTE } from '@domain/time'
import type { Command } from '../context'
import { toFlag } from '../db/flag'
import { conflict } from '../http/refusal'
import { scheduleOf, setSkipped } from '../venues/schedule'
import type { SessionRow, VenueRow } from '../venues/tables'
import { advanceVenue, usesUp } from './advance'
import { beginSession, endSession, obstacleToOpening } from './open-close'
import { draftSession, saveSession, sessionsOf, type VenueSessions } from './rows'
import type { LockedNight } from './tell'

const ONE_OFF_LENGTH = 4 * HOUR
const EXTENSION = 30 * MINUTE

export function requireOpen(session: SessionRow): void {
  if (session.state !== 'open') throw conflict('not_open', 'That session is not open.')
}

export async function openSession(
  command: Command,
  { venue, session }: LockedNight,
): Promise<SessionRow> {
  if (session.state === 'open') return session
  const obstacle = await obstacleToOpening(command, venue)
  if (obstacle) throw obstacle
  if (session.closesAt <= command.now) {
    throw conflict('night_over', 'That night is over. Open requests from the Dashboard instead.')
  }
  const { open, closed } = await sessionsOf(command.db, venue.id)
  if (open) throw conflict('already_open', 'Another session is open at this venue. Close it first.')

  const opened = await beginSession(command, { venue, session }, closed, command.now)
  const running =
    opened.slotEndsAt === null ? venue : await setSkipped(command, venue, opened.date, false)
  await advanceVenue(command, running)
  return opened
}

/** The slot in progress, else a session closed too soon, else today's next slot, else a one-off. */
function sessionToOpen(venue: VenueRow, sessions: VenueSessions, now: number): SessionRow {
  const { scheduled, closed } = sessions
  const today = localDate(venue.timezone, now)
  const slot = firstOccurrence(scheduleOf(venue), now, () => true)
  const inProgress = slot !== undefined && Math.min(slot.opensAt, slot.startsAt) <= now

  const cutShort = closed.find(
    session => session.openedAt !== null && session.closesAt > now && session.date <= today,
  )
  if (cutShort && !inProgress) return cutShort
  if (slot && (inProgress || slot.date === today)) {
    const earlier = closed.find(session => usesUp(session, slot))
    if (earlier) return { ...earlier, closesAt: Math.max(earlier.closesAt, slot.closesAt) }
    return draftSession(
      venue,
      slot,
      scheduled?.startsAt === slot.startsAt ? scheduled.id : undefined,
    )
  }
  const oneOff = { date: today, startsAt: now, opensAt: now, closesAt: now + ONE_OFF_LENGTH }
  return { ...draftSession(venue, oneOff), slotEndsAt: null }
}

export async function openNow(command: Command, venue: VenueRow): Promise<SessionRow> {
  const sessions = await sessionsOf(command.db, venue.id)
  const session = sessions.open ?? sessionToOpen(venue, sessions, command.now)
  return openSession(command, { venue, session })
}

export async function closeSession(command: Command, night: LockedNight): Promise<SessionRow> {
  if (night.session.state === 'closed') return night.session
  const closed = await endSession(command, night, command.now)
  await advanceVenue(command, { ...night.venue, dueAt: null })
  return closed
}

export async function extendSession(
  command: Command,
  { venue, session }: LockedNight,
): Promise<SessionRow> {
  requireOpen(session)
  const closesAt = session.closesAt + EXTENSION
  const extended = await saveSession(command, { venue, session: { ...session, closesAt } })
  await advanceVenue(command, venue)
  return extended
}

export function setLastCall(
  command: Command,
  { venue, session }: LockedNight,
  lastCall: boolean,
): Promise<SessionRow> {
  requireOpen(session)
  return saveSession(command, { venue, session: { ...session, lastCall: toFlag(lastCall) } })
}

/** Edited hours lengthen an open session, and never shorten it. */
export async function followEditedHours(command: Command, venue: VenueRow): Promise<void> {
  const { open } = await sessionsOf(command.db, venue.id)
  if (!open) return
  const asSlot = { ...open, slotEndsAt: open.slotEndsAt ?? open.closesAt }
  let session = open
  for (const occurrence of occurrencesFrom(scheduleOf(venue), command.now)) {
    if (occurrence.date > open.date) break
    if (!usesUp(asSlot, occurrence)) continue
    session = {
      ...session,
      closesAt: Math.max(session.closesAt, occurrence.closesAt),
      slotEndsAt: Math.max(session.slotEndsAt ?? 0, occurrence.closesAt),
    }
  }
  if (session !== open) await saveSession(command, { venue, session })
}
