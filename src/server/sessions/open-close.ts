import type { Obstacle } from '@domain/venue'
import { tellCalledSinger } from '../calls/ringing'
import type { Command } from '../context'
import { cancelWaiting } from '../requests/restore'
import { hasStatus } from '../requests/rows'
import { changeStatus } from '../requests/status'
import type { RequestRow } from '../requests/tables'
import { obstacleAt } from '../venues/obstacle'
import type { SessionRow, VenueRow } from '../venues/tables'
import { saveSession } from './rows'
import type { LockedNight } from './tell'

/** Why no session may open at this venue, by hand or by the clock; null when one may. */
export async function obstacleToOpening(
  { db, now }: Command,
  venue: VenueRow,
): Promise<Obstacle | null> {
  const { expiresAt } = await db
    .selectFrom('subscriptions')
    .select('expiresAt')
    .where('hostId', '=', venue.hostId)
    .executeTakeFirstOrThrow()
  return obstacleAt({ ...venue, expiresAt }, now)
}

/** Singers who were up next when their session closed, and have not been marked sung. */
export async function leftUpNext(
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
  await tellCalledSinger(command, session.id)
  return saveSession(command, {
    venue,
    session: { ...session, state: 'closed', closedAt, lastCall: 0 },
  })
}
