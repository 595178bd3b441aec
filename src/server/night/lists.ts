import { sql } from 'kysely'
import { singersInTurnOrder } from '@domain/queue'
import type { PastSong, Singer, SongRequest } from '@domain/request'
import { DAY, toInstant } from '@domain/time'
import { readerOf, type Context } from '../db/context'
import { prepared, type Placeholders } from '../db/prepared'
import { followMerges } from '../songbook'
import { readUpToDate, type Actor } from '../venues'
import { awayIn } from './away-marks'
import { CLOSED_NIGHT_STAYS_FOR, readNightFor } from './lock'
import { asSeenByPartner } from './partners'
import { presentRequests } from './present'
import { requestsIn } from './requests'

const HISTORY_LENGTH = 1000

/** A session's requests as they arrived, for its host. */
export async function readSessionRequests(
  context: Context,
  actor: Actor,
  sessionId: string,
): Promise<SongRequest[]> {
  const venue = await readNightFor(context, actor, sessionId)
  return presentRequests(readerOf(context), venue, await requestsIn(context.db, sessionId))
}

export async function readSingers(
  context: Context,
  actor: Actor,
  sessionId: string,
): Promise<Singer[]> {
  await readNightFor(context, actor, sessionId)
  const rows = await requestsIn(context.db, sessionId)
  const away = await awayIn(context.db, sessionId)
  return singersInTurnOrder(rows.map(row => ({ ...row, walkUp: row.accountId === null }))).map(
    singer => ({ ...singer, away: away.has(singer.patronId) || undefined }),
  )
}

/** Far longer than any night. It keeps a regular's history out of the read of tonight. */
const LOOKS_BACK = 7 * DAY

const requestsOfTonight = prepared(
  (
    db,
    {
      userId,
      since,
      askedSince,
    }: Placeholders<{ userId: string; since: number; askedSince: number }>,
  ) =>
    db
      .selectFrom('requests')
      .innerJoin('sessions', 'sessions.id', 'requests.sessionId')
      .innerJoin('venues', 'venues.id', 'sessions.venueId')
      .selectAll('requests')
      .select(['sessions.venueId', 'venues.name as venueName', 'dueAt', 'advancedAt'])
      .where(where =>
        // The date is in each half, so that each is one range of an index.
        where.or([
          where('accountId', '=', userId).and('requests.createdAt', '>', askedSince),
          where('partnerAccountId', '=', userId)
            .and('requests.createdAt', '>', askedSince)
            .and('partnerAnswer', '!=', sql.lit('declined' as const)),
        ]),
      )
      .where('replacedBy', 'is', null)
      .where(where => where('closedAt', 'is', null).or('closedAt', '>', since))
      .orderBy('sessions.opensAt')
      .orderBy('arrival'),
)

/** A patron's requests, and those that they are the partner on, in sessions that are open or have lately closed. */
export async function readMyRequests(context: Context, userId: string): Promise<SongRequest[]> {
  const { db } = context
  const now = context.now()
  const rows = await readUpToDate(context, () =>
    requestsOfTonight.all(db, {
      userId,
      since: now - CLOSED_NIGHT_STAYS_FOR,
      askedSince: now - LOOKS_BACK,
    }),
  )
  const nights = [...new Set(rows.map(row => row.sessionId))].map(sessionId => {
    const mine = rows.filter(row => row.sessionId === sessionId)
    return presentRequests({ db, now }, { id: mine[0].venueId, name: mine[0].venueName }, mine)
  })
  return (await Promise.all(nights))
    .flat()
    .map(request => (request.patronId === userId ? request : asSeenByPartner(request, userId)))
}

export async function readPastSongs({ db }: Context, userId: string): Promise<PastSong[]> {
  const rows = await db
    .selectFrom('requests')
    .select(['songId', 'artist', 'title', 'code', 'keyChange', 'createdAt', 'status', 'keyAnswer'])
    .where('accountId', '=', userId)
    .where('status', '!=', 'cancelled')
    .where('replacedBy', 'is', null)
    .orderBy('createdAt', 'desc')
    .orderBy('arrival', 'desc')
    .limit(HISTORY_LENGTH)
    .execute()
  const idNow = await followMerges(db, rows)
  for (const row of rows) row.songId = idNow(row.songId)
  const latest = new Map<string, PastSong>()
  for (const { createdAt, status, keyAnswer, ...song } of rows) {
    // A row of the book that was edited into another song has been both.
    const choice = `${song.songId} ${song.title}`
    if (latest.has(choice)) continue
    const sung = status === 'sung' ? { keyAnswer } : undefined
    latest.set(choice, { ...song, requestedAt: toInstant(createdAt), sung })
  }
  return [...latest.values()]
}
