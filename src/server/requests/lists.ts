import type { PastSong, Singer, SongRequest } from '@domain/request'
import { toInstant } from '@domain/time'
import { singersInTurnOrder } from '@domain/queue'
import type { Context } from '../context'
import { prepared } from '../db/prepared'
import { notFound } from '../http/refusal'
import { readOnTime } from '../sessions/due'
import { CLOSED_NIGHT_STAYS_FOR } from '../sessions/tonight'
import { presentRequests } from './present'
import { requestsIn } from './rows'

const HISTORY_LENGTH = 1000

interface SessionVenue {
  id: string
  name: string
  hostId: string
}

/** The venue of a session, brought to the clock. */
export async function venueOfSession(context: Context, sessionId: string): Promise<SessionVenue> {
  const [venue] = await readOnTime(context, () =>
    context.db
      .selectFrom('sessions')
      .innerJoin('venues', 'venues.id', 'sessions.venueId')
      .select(['venues.id', 'name', 'hostId', 'venueId', 'dueAt', 'advancedAt'])
      .where('sessions.id', '=', sessionId)
      .execute(),
  )
  if (!venue) throw notFound('session')
  return venue
}

export async function ownVenueOfSession(
  context: Context,
  hostId: string,
  sessionId: string,
): Promise<SessionVenue> {
  const venue = await venueOfSession(context, sessionId)
  if (venue.hostId !== hostId) throw notFound('session')
  return venue
}

/** A session's requests as they arrived, for its host. */
export async function readSessionRequests(
  context: Context,
  hostId: string,
  sessionId: string,
): Promise<SongRequest[]> {
  const venue = await ownVenueOfSession(context, hostId, sessionId)
  const { db } = context
  return presentRequests({ db, now: context.now() }, venue, await requestsIn(db, sessionId))
}

export async function readSingers(
  context: Context,
  hostId: string,
  sessionId: string,
): Promise<Singer[]> {
  await ownVenueOfSession(context, hostId, sessionId)
  const rows = await requestsIn(context.db, sessionId)
  return singersInTurnOrder(rows.map(row => ({ ...row, walkUp: row.accountId === null })))
}

const requestsOfTonight = prepared((db, { userId, since }: { userId: string; since: number }) =>
  db
    .selectFrom('requests')
    .innerJoin('sessions', 'sessions.id', 'requests.sessionId')
    .innerJoin('venues', 'venues.id', 'sessions.venueId')
    .selectAll('requests')
    .select(['sessions.venueId', 'venues.name as venueName', 'dueAt', 'advancedAt'])
    .where('accountId', '=', userId)
    .where('replacedBy', 'is', null)
    .where(where => where('closedAt', 'is', null).or('closedAt', '>', since))
    .orderBy('sessions.opensAt')
    .orderBy('arrival'),
)

/** A patron's requests in sessions that are open or have lately closed. */
export async function readMyRequests(context: Context, userId: string): Promise<SongRequest[]> {
  const { db } = context
  const now = context.now()
  const rows = await readOnTime(context, () =>
    requestsOfTonight.all(db, { userId, since: now - CLOSED_NIGHT_STAYS_FOR }),
  )
  const nights = [...new Set(rows.map(row => row.sessionId))].map(sessionId => {
    const mine = rows.filter(row => row.sessionId === sessionId)
    return presentRequests({ db, now }, { id: mine[0].venueId, name: mine[0].venueName }, mine)
  })
  return (await Promise.all(nights)).flat()
}

export async function readPastSongs({ db }: Context, userId: string): Promise<PastSong[]> {
  const rows = await db
    .selectFrom('requests')
    .select(['songId', 'artist', 'title', 'keyChange', 'createdAt'])
    .where('accountId', '=', userId)
    .where('status', '!=', 'cancelled')
    .where('replacedBy', 'is', null)
    .orderBy('createdAt', 'desc')
    .orderBy('arrival', 'desc')
    .limit(HISTORY_LENGTH)
    .execute()
  const latest = new Map<string, PastSong>()
  for (const { createdAt, ...song } of rows) {
    if (!latest.has(song.songId))
      latest.set(song.songId, { ...song, requestedAt: toInstant(createdAt) })
  }
  return [...latest.values()]
}
