import { isWaiting, WAITING_STATUSES, type BlockedPatron } from '@domain/request'
import { toInstant } from '@domain/time'
import type { Command } from '../context'
import { prepared } from '../db/prepared'
import type { Db } from '../db/store'
import { conflict, notFound } from '../http/refusal'
import { lockRequest } from './lock'
import { hasStatus } from './rows'
import { changeStatus } from './status'

const blockOf = prepared((db, { hostId, patronId }: { hostId: string; patronId: string }) =>
  db
    .selectFrom('blocks')
    .select('blockedAt')
    .where('hostId', '=', hostId)
    .where('patronId', '=', patronId),
)

export const isBlocked = async (db: Db, hostId: string, patronId: string): Promise<boolean> =>
  (await blockOf.first(db, { hostId, patronId })) !== undefined

export async function readBlocked(db: Db, hostId: string): Promise<BlockedPatron[]> {
  const rows = await db
    .selectFrom('blocks')
    .select(['patronId', 'singerName', 'blockedAt'])
    .where('hostId', '=', hostId)
    .orderBy('blockedAt', 'desc')
    .execute()
  return rows.map(row => ({ ...row, blockedAt: toInstant(row.blockedAt) }))
}

/** Blocks someone who has made a request of this host, and rejects what they have waiting. */
export async function block(command: Command, hostId: string, patronId: string): Promise<void> {
  if (patronId === hostId) throw conflict('own_account', 'You cannot block yourself.')
  const theirs = command.db
    .selectFrom('requests')
    .innerJoin('sessions', 'sessions.id', 'requests.sessionId')
    .innerJoin('venues', 'venues.id', 'sessions.venueId')
    .select(['requests.id', 'singerName'])
    .where('accountId', '=', patronId)
    .where('hostId', '=', hostId)
  const latest = await theirs.orderBy('requests.createdAt', 'desc').limit(1).executeTakeFirst()
  if (!latest) throw notFound('patron')

  await command.db
    .insertInto('blocks')
    .values({ hostId, patronId, singerName: latest.singerName, blockedAt: command.now })
    .onConflict(existing => existing.doNothing())
    .execute()
  const waiting = theirs.where(hasStatus(...WAITING_STATUSES)).orderBy('venueId')
  for (const { id } of await waiting.execute()) {
    const locked = await lockRequest(command, id)
    if (isWaiting(locked.request.status)) await changeStatus(command, locked, 'rejected')
  }
}

export async function unblock({ db }: Command, hostId: string, patronId: string): Promise<void> {
  await db
    .deleteFrom('blocks')
    .where('hostId', '=', hostId)
    .where('patronId', '=', patronId)
    .execute()
}
