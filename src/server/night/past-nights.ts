import type { List } from '@domain/api'
import { BYTE_ORDER_MARK, csvLines } from '@domain/csv/write'
import { utcOffsetAt } from '@domain/opening-hours'
import type { NightRecord, Outcome, PastNight, PastRequest, Regular } from '@domain/past-night'
import { clockTime, toInstant, type Instant } from '@domain/time'
import type { Context } from '../db/context'
import { conflict, notFound } from '../http/refusal'
import { may, readVenueFor, type Actor } from '../venues'
import { readNightFor, sessionById } from './lock'
import { requestsIn } from './requests'
import { toSession } from './sessions'
import type { RequestRow } from './tables'

const NIGHTS_A_PAGE = 50

function outcomeOf({ status, cancelledBy }: Pick<RequestRow, 'status' | 'cancelledBy'>): Outcome {
  if (status === 'sung' || status === 'rejected') return status
  return status === 'cancelled' && cancelledBy !== 'close' ? 'cancelled' : 'missed'
}

export async function readPastNights(
  context: Context,
  actor: Actor,
  venueId: string,
  skip: number,
): Promise<List<PastNight>> {
  await readVenueFor(context, actor, venueId, 'manage')
  const { db } = context
  const sessions = await db
    .selectFrom('sessions')
    .selectAll()
    .where('venueId', '=', venueId)
    .where('state', '=', 'closed')
    .where('openedAt', 'is not', null)
    .orderBy('closedAt', 'desc')
    .orderBy('openedAt', 'desc')
    .orderBy('id')
    .offset(skip)
    .limit(NIGHTS_A_PAGE + 1)
    .execute()
  const page = sessions.slice(0, NIGHTS_A_PAGE)
  if (page.length === 0) return { items: [] }

  const tallies = await db
    .selectFrom('requests')
    .select(['sessionId', 'status', 'cancelledBy', db.fn.countAll().as('count')])
    .where(
      'sessionId',
      'in',
      page.map(({ id }) => id),
    )
    .where('replacedBy', 'is', null)
    .groupBy(['sessionId', 'status', 'cancelledBy'])
    .execute()
  const countOf = (sessionId: string, outcome: Outcome): number =>
    tallies
      .filter(tally => tally.sessionId === sessionId && outcomeOf(tally) === outcome)
      .reduce((sum, { count }) => sum + Number(count), 0)
  const items = page.map(row => ({
    ...toSession(row),
    sung: countOf(row.id, 'sung'),
    missed: countOf(row.id, 'missed'),
  }))
  return sessions.length > page.length ? { items, next: String(skip + page.length) } : { items }
}

const sungAtOf = (row: RequestRow): number | null =>
  row.status === 'sung' ? (row.turnAt ?? row.updatedAt) : null

const bySinging = (first: RequestRow, second: RequestRow): number =>
  (sungAtOf(first) ?? Number.MAX_SAFE_INTEGER) - (sungAtOf(second) ?? Number.MAX_SAFE_INTEGER)

function toPastRequest(row: RequestRow): PastRequest {
  const { id, patronId, singerName, artist, title, code, keyChange } = row
  const sungAt = sungAtOf(row)
  return {
    id,
    patronId,
    singerName,
    partnerName: row.partnerAnswer === 'declined' ? null : row.partnerName,
    artist,
    title,
    code,
    keyChange,
    outcome: outcomeOf(row),
    requestedAt: toInstant(row.createdAt),
    sungAt: sungAt === null ? null : toInstant(sungAt),
  }
}

export async function readNightRecord(
  context: Context,
  actor: Actor,
  sessionId: string,
): Promise<{ record: NightRecord; timezone: string }> {
  const { db } = context
  const night = await readNightFor(context, actor, sessionId)
  const session = await sessionById.first(db, { sessionId })
  if (!session || !may(actor, night, 'manage')) throw notFound('session')
  if (session.state !== 'closed') throw conflict('session_open', 'That night has not ended yet.')
  const { name, timezone } = await readVenueFor(context, actor, night.id, 'manage')
  const requests = (await requestsIn(db, sessionId)).toSorted(bySinging).map(toPastRequest)
  return { record: { session: toSession(session), venueName: name, requests }, timezone }
}

const COLUMNS = [
  'date',
  'venue',
  'singer',
  'partner',
  'artist',
  'title',
  'code',
  'key',
  'outcome',
  'requested',
  'sung',
]

/** Times are on the venue's clocks. A key is a number, so a spreadsheet takes its minus as one. */
export function recordAsCsv(
  { session, venueName, requests }: NightRecord,
  timezone: string,
): string {
  const onClocks = (time: Instant | null): string =>
    time === null ? '' : clockTime(time, utcOffsetAt(timezone, Date.parse(time)))
  const rows = requests.map(request => [
    session.date,
    venueName,
    request.singerName,
    request.partnerName ?? '',
    request.artist,
    request.title,
    request.code ?? '',
    request.keyChange,
    request.outcome,
    onClocks(request.requestedAt),
    onClocks(request.sungAt),
  ])
  return BYTE_ORDER_MARK + csvLines([COLUMNS, ...rows])
}

/** The host is told of nights at all their venues, and a helper of those at this one. */
export async function readRegulars(
  context: Context,
  actor: Actor,
  sessionId: string,
): Promise<Regular[]> {
  const { db } = context
  const venue = await readNightFor(context, actor, sessionId)
  const rows = await db
    .selectFrom('requests')
    .innerJoin('sessions', 'sessions.id', 'requests.sessionId')
    .innerJoin('venues', 'venues.id', 'sessions.venueId')
    .select([
      'patronId',
      db.fn.count('sessionId').distinct().as('nights'),
      db.fn.max('sessions.date').as('lastDate'),
    ])
    .where(
      'accountId',
      'in',
      db.selectFrom('requests').select('accountId').where('sessionId', '=', sessionId),
    )
    .where('sessionId', '!=', sessionId)
    .where('sessions.state', '=', 'closed')
    .where('status', '=', 'sung')
    .where(where =>
      may(actor, venue, 'manage')
        ? where('hostId', '=', venue.hostId)
        : where('venueId', '=', venue.id),
    )
    .groupBy('patronId')
    .orderBy('patronId')
    .execute()
  return rows.map(row => ({ ...row, nights: Number(row.nights) }))
}
