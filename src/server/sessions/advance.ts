import { firstOccurrence, type Occurrence } from '@domain/opening-hours'
import { GRACE_PERIOD } from '@domain/subscription'
import { HOUR } from '@domain/time'
import type { Command } from '../context'
import { changeStatus } from '../requests/status'
import { readSubscription } from '../subscriptions/subscriptions'
import { scheduleOf, skippedDatesOf } from '../venues/schedule'
import type { SessionRow, VenueRow } from '../venues/tables'
import { beginSession, endSession, leftUpNext, obstacleToOpening } from './open-close'
import { draftSession, saveSession, sessionsOf, type VenueSessions } from './rows'
import { tellVenue } from './tell'

const UP_NEXT_OUTLIVES_CLOSE_BY = 2 * HOUR

/** Whether a session is, or was, this occurrence, even if the hours were edited since. */
export function usesUp(session: SessionRow, occurrence: Occurrence): boolean {
  const { date, startsAt, slotEndsAt, closedAt, closesAt } = session
  if (slotEndsAt === null || date !== occurrence.date) return false
  const overlaps = startsAt < occurrence.closesAt && occurrence.startsAt < slotEndsAt
  const ranToItsEnd = closedAt !== null && closedAt >= closesAt
  return overlaps && (!ranToItsEnd || occurrence.closesAt <= slotEndsAt)
}

async function closeWhatEnded(
  command: Command,
  venue: VenueRow,
  sessions: VenueSessions,
): Promise<void> {
  for (const kind of ['open', 'scheduled'] as const) {
    const session = sessions[kind]
    if (!session || session.closesAt > command.now) continue
    // A night that passed unopened uses up nothing, in case the clock was wrong and is set back.
    const ended = kind === 'open' ? session : { ...session, slotEndsAt: null }
    sessions.closed.unshift(await endSession(command, { venue, session: ended }, ended.closesAt))
    sessions[kind] = undefined
  }
}

/** Points the venue's one scheduled session, which keeps its id, at the next free occurrence. */
async function scheduleNext(
  command: Command,
  venue: VenueRow,
  { open, scheduled, closed }: VenueSessions,
  mayOpen: boolean,
): Promise<SessionRow | undefined> {
  const held = open ? [open, ...closed] : closed
  const skipped = skippedDatesOf(venue)
  const next = firstOccurrence(
    scheduleOf(venue),
    command.now,
    occurrence =>
      (mayOpen || occurrence.opensAt > command.now) &&
      !skipped.includes(occurrence.date) &&
      !held.some(session => usesUp(session, occurrence)),
  )
  if (!next) {
    if (scheduled) {
      await command.db.deleteFrom('sessions').where('id', '=', scheduled.id).execute()
      tellVenue(command, venue)
    }
    return undefined
  }
  const times = ['date', 'startsAt', 'opensAt', 'closesAt'] as const
  if (scheduled && times.every(time => scheduled[time] === next[time])) return scheduled
  return saveSession(command, { venue, session: draftSession(venue, next, scheduled?.id) })
}

/** Cancels calls that were left too long after a close. Returns when the others will be. */
async function expireCalls(
  command: Command,
  venue: VenueRow,
  closed: SessionRow[],
): Promise<number[]> {
  const deadlines: number[] = []
  for (const left of await leftUpNext(command, closed)) {
    const deadline = left.session.closedAt! + UP_NEXT_OUTLIVES_CLOSE_BY
    if (deadline > command.now) deadlines.push(deadline)
    else await changeStatus(command, { venue, ...left }, 'cancelled', { cancelledBy: 'close' })
  }
  return deadlines
}

/** Brings a locked venue's sessions to the clock, and notes when the clock next matters. */
export async function advanceVenue(command: Command, venue: VenueRow): Promise<VenueRow> {
  const { db, now } = command
  const sessions = await sessionsOf(db, venue.id)
  const mayOpen = (await obstacleToOpening(command, venue)) === null

  await closeWhatEnded(command, venue, sessions)
  sessions.scheduled = await scheduleNext(command, venue, sessions, mayOpen)
  const due = sessions.scheduled
  if (due && due.opensAt <= now && !sessions.open) {
    // After downtime it opened when it was due; after an edit, which has no such time, now.
    const openedAt = Math.max(due.opensAt, Math.min(venue.dueAt || now, now))
    sessions.open = await beginSession(command, { venue, session: due }, sessions.closed, openedAt)
    sessions.scheduled = undefined
    sessions.scheduled = await scheduleNext(command, venue, sessions, mayOpen)
  }

  // A plan that lapses, or is granted from the command line, hides or shows the venue.
  if (venue.dueAt !== null && venue.dueAt <= now) tellVenue(command, venue)
  const coming = [
    (await readSubscription(db, venue.hostId)).expiresAt + GRACE_PERIOD,
    sessions.open?.closesAt,
    sessions.scheduled?.opensAt,
    sessions.scheduled?.closesAt,
    ...(await expireCalls(command, venue, sessions.closed)),
  ].filter((time): time is number => time !== undefined && time > now)
  const clock = { dueAt: coming.length > 0 ? Math.min(...coming) : null, advancedAt: now }
  await db.updateTable('venues').set(clock).where('id', '=', venue.id).execute()
  return { ...venue, ...clock }
}
