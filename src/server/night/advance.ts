import { firstOccurrence } from '@domain/opening-hours'
import { GRACE_PERIOD } from '@domain/subscription'
import { HOUR } from '@domain/time'
import { readSubscription } from '../accounts'
import type { Command } from '../db/context'
import {
  expireHostPhones,
  isAvailable,
  scheduleOf,
  setDueAt,
  tellVenue,
  type VenueRow,
} from '../venues'
import { endBreak } from './breaks'
import type { LockedNight } from './lock'
import { clearStage, expireStage } from './on-stage'
import { coversOccurrence } from './opening-rules'
import { changeStatus } from './positions'
import { hasStatus } from './requests'
import { cancelWaiting } from './restore'
import { draftSession, saveSession, sessionsOf, type VenueSessions } from './sessions'
import type { RequestRow, SessionRow } from './tables'
import { tellCalledSinger } from './tell'

const UP_NEXT_OUTLIVES_CLOSE_BY = 2 * HOUR

/** Singers who were up next when their session closed, and have not been marked sung. */
async function leftUpNext(
  { db }: Command,
  closed: SessionRow[],
): Promise<{ request: RequestRow; session: SessionRow }[]> {
  if (closed.length === 0) return []
  const sessions = new Map(closed.map(session => [session.id, session]))
  const requests = await db
    .selectFrom('requests')
    .selectAll()
    .where('sessionId', 'in', [...sessions.keys()])
    .where(hasStatus('upnext'))
    .execute()
  return requests.map(request => ({ request, session: sessions.get(request.sessionId)! }))
}

export async function beginSession(
  command: Command,
  { venue, session }: LockedNight,
  closed: SessionRow[],
  openedAt: number,
): Promise<SessionRow> {
  const earlier = closed.filter(({ id }) => id !== session.id)
  for (const left of await leftUpNext(command, earlier)) {
    await changeStatus(command, { venue, ...left }, 'cancelled', { cancelledBy: 'close' })
  }
  if (session.closedAt !== null) await tellCalledSinger(command, session.id)
  return saveSession(command, {
    venue,
    session: {
      ...session,
      state: 'open',
      opensAt: Math.min(session.opensAt, openedAt),
      openedAt: session.openedAt ?? openedAt,
      closedAt: null,
      lastCall: 0,
    },
  })
}

/** Closes a session and cancels what was waiting in it. Whoever is up next may still sing. */
export async function endSession(
  command: Command,
  { venue, session }: LockedNight,
  closedAt: number,
): Promise<SessionRow> {
  await cancelWaiting(command, session, closedAt)
  await clearStage(command, { venue, session })
  await tellCalledSinger(command, session.id)
  return saveSession(command, {
    venue,
    session: { ...session, state: 'closed', closedAt, lastCall: 0, breakEndsAt: null },
  })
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
  const next = firstOccurrence(
    scheduleOf(venue),
    command.now,
    occurrence =>
      (mayOpen || occurrence.opensAt > command.now) &&
      !occurrence.skipped &&
      !held.some(session => coversOccurrence(session, occurrence)),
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
  const { expiresAt } = await readSubscription(db, venue.hostId)
  const mayOpen = isAvailable({ ...venue, expiresAt }, now)

  await closeWhatEnded(command, venue, sessions)
  // Before the next night opens, so that after downtime it does not keep the last one's phones.
  const phones = await expireHostPhones(command, venue, {
    isOpen: sessions.open !== undefined,
    lastClosedAt: sessions.closed.find(session => session.openedAt !== null)?.closedAt ?? null,
  })
  venue = phones.venue
  sessions.scheduled = await scheduleNext(command, venue, sessions, mayOpen)
  const due = sessions.scheduled
  if (due && due.opensAt <= now && !sessions.open) {
    // After downtime it opened when it was due; after an edit, which has no such time, now.
    const openedAt = Math.max(due.opensAt, Math.min(venue.dueAt || now, now))
    sessions.open = await beginSession(command, { venue, session: due }, sessions.closed, openedAt)
    sessions.scheduled = undefined
    sessions.scheduled = await scheduleNext(command, venue, sessions, mayOpen)
  }

  const { open, closed } = sessions
  if (open?.breakEndsAt && open.breakEndsAt <= now)
    await endBreak(command, { venue, session: open })

  // A plan that lapses, or is granted from the command line, hides or shows the venue.
  if (venue.dueAt !== null && venue.dueAt <= now) tellVenue(command, venue)
  const coming = [
    expiresAt + GRACE_PERIOD,
    ...phones.deadlines,
    open?.closesAt,
    open?.breakEndsAt,
    sessions.scheduled?.opensAt,
    sessions.scheduled?.closesAt,
    ...(await expireCalls(command, venue, closed)),
    ...(await expireStage(command, venue, open ? [open, ...closed] : closed)),
  ].filter((time): time is number => typeof time === 'number' && time > now)
  return setDueAt(command, venue, coming.length > 0 ? Math.min(...coming) : null)
}
