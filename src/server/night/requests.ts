import { sql, type RawBuilder } from 'kysely'
import { namesakeNumbers, type NumberOf } from '@domain/namesakes'
import { isSameChoice, type RequestStatus } from '@domain/request'
import type { Command } from '../db/context'
import { prepared, type Placeholders } from '../db/prepared'
import type { Db } from '../db/store'
import { conflict } from '../http/refusal'
import type { RequestRow } from './tables'

/** The statuses are written into the SQL, as a planner needs them there to use a partial index. */
export function hasStatus(...statuses: RequestStatus[]): RawBuilder<boolean> {
  const literals = statuses.map(status => sql.lit(status))
  return literals.length === 1
    ? sql`"status" = ${literals[0]}`
    : sql`"status" in (${sql.join(literals)})`
}

const requestById = prepared((db, { requestId }: Placeholders<{ requestId: string }>) =>
  db.selectFrom('requests').selectAll().where('id', '=', requestId),
)

export const findRequest = (db: Db, requestId: string): Promise<RequestRow | undefined> =>
  requestById.first(db, { requestId })

/** A session's requests as they arrived, without those that Put back replaced. */
export const requestsIn = (db: Db, sessionId: string): Promise<RequestRow[]> =>
  db
    .selectFrom('requests')
    .selectAll()
    .where('sessionId', '=', sessionId)
    .where('replacedBy', 'is', null)
    .orderBy('arrival')
    .execute()

/** The numbers of a night's namesakes, by the names that the room may see. */
export async function namesakesIn(db: Db, sessionId: string): Promise<NumberOf> {
  const rows = await db
    .selectFrom('requests')
    .select(['patronId', 'singerName', 'createdAt'])
    .where('sessionId', '=', sessionId)
    .where('replacedBy', 'is', null)
    .orderBy('arrival')
    .execute()
  return namesakeNumbers(rows)
}

const rejectedForAccount = prepared(
  (db, singer: Placeholders<Pick<RequestRow, 'accountId' | 'sessionId'>>) =>
    db
      .selectFrom('requests')
      .select(['songId', 'artist', 'title'])
      .where('accountId', '=', singer.accountId)
      .where('sessionId', '=', singer.sessionId)
      .where(hasStatus('rejected'))
      .where('replacedBy', 'is', null),
)

export async function wasRejectedTonight(db: Db, request: RequestRow): Promise<boolean> {
  const rejected = await rejectedForAccount.all(db, request)
  return rejected.some(other => isSameChoice(other, request))
}

export const updateRequest = (
  { db, now }: Command,
  requestId: string,
  change: Partial<RequestRow>,
): Promise<RequestRow> =>
  db
    .updateTable('requests')
    .set({ ...change, updatedAt: now })
    .where('id', '=', requestId)
    .returningAll()
    .executeTakeFirstOrThrow()

export type NewRequest = Pick<
  RequestRow,
  | 'id'
  | 'sessionId'
  | 'patronId'
  | 'accountId'
  | 'singerName'
  | 'songId'
  | 'artist'
  | 'title'
  | 'code'
  | 'isNewSong'
  | 'keyChange'
  | 'note'
  | 'partnerName'
>

export const idTaken = (): Error =>
  conflict('id_taken', 'That id already belongs to a different request.')

const insertPending = prepared((db, fields: Placeholders<NewRequest & { now: number }>) =>
  db
    .insertInto('requests')
    .values({
      id: fields.id,
      sessionId: fields.sessionId,
      arrival: sql`(select coalesce(max("arrival"), 0) + 1 from "requests" where "sessionId" = ${fields.sessionId})`,
      patronId: fields.patronId,
      accountId: fields.accountId,
      singerName: fields.singerName,
      songId: fields.songId,
      artist: fields.artist,
      title: fields.title,
      code: fields.code,
      isNewSong: fields.isNewSong,
      keyChange: fields.keyChange,
      note: fields.note,
      partnerName: fields.partnerName,
      firstKeyChange: fields.keyChange,
      firstNote: fields.note,
      firstPartnerName: fields.partnerName,
      firstSingerName: fields.singerName,
      status: 'pending',
      lastCallAtClose: 0,
      createdAt: fields.now,
      updatedAt: fields.now,
    })
    .onConflict(taken => taken.column('id').doNothing())
    .returningAll(),
)

/** Stores a pending request. */
export async function insertRequest({ db, now }: Command, fields: NewRequest): Promise<RequestRow> {
  const row = await insertPending.first(db, { ...fields, now })
  if (!row) throw idTaken()
  return row
}
