import { DEVICE_BLOCK_DAYS } from '@domain/moderation'
import { isWaiting, WAITING_STATUSES, type BlockedPatron } from '@domain/request'
import { DAY, toInstant } from '@domain/time'
import { devicesOf, type Caller } from '../accounts'
import type { Command } from '../db/context'
import { prepared, type Placeholders } from '../db/prepared'
import type { Db } from '../db/store'
import { conflict, notFound } from '../http/refusal'
import { userTopic } from '../live/topics'
import { may, type VenueRef } from '../venues'
import { lockRequest } from './lock'
import { changeStatus } from './positions'
import { hasStatus } from './requests'

const blockOf = prepared(
  (db, { ownerId, patronId }: Placeholders<{ ownerId: string; patronId: string }>) =>
    db
      .selectFrom('blocks')
      .select('blockedAt')
      .where('hostId', '=', ownerId)
      .where('patronId', '=', patronId),
)

export const isBlocked = async (db: Db, ownerId: string, patronId: string): Promise<boolean> =>
  (await blockOf.first(db, { ownerId, patronId })) !== undefined

/** For what a host does on a singer's behalf. */
export async function refuseBlockedSinger(
  db: Db,
  venue: VenueRef,
  { patronId, singerName }: { patronId: string; singerName: string },
): Promise<void> {
  if (await isBlocked(db, venue.hostId, patronId)) {
    throw conflict('blocked', `${singerName} is blocked. Unblock them first.`)
  }
}

const deviceBlockOf = prepared(
  (db, on: Placeholders<{ ownerId: string; deviceHash: string; now: number }>) =>
    db
      .selectFrom('blockedDevices')
      .select('blockedAt')
      .where('hostId', '=', on.ownerId)
      .where('deviceHash', '=', on.deviceHash)
      .where('expiresAt', '>', on.now),
)

/** Refuses a blocked account, and any other that calls from a device which one has used. */
export async function refuseBlocked(
  { db, now }: Command,
  venue: VenueRef,
  caller: Caller,
): Promise<void> {
  if (may(caller, venue, 'runNights')) return
  const [ownerId, { id, deviceHash }] = [venue.hostId, caller]
  const blocked =
    (await isBlocked(db, ownerId, id)) ||
    (deviceHash !== null && (await deviceBlockOf.first(db, { ownerId, deviceHash, now })))
  if (blocked) {
    throw conflict('blocked', 'This host is not taking requests from you. Have a word with them.')
  }
}

/** The name goes with a deleted account, and its devices stay blocked. */
export async function readBlocked(db: Db, now: number, ownerId: string): Promise<BlockedPatron[]> {
  const accounts = await db
    .selectFrom('blocks')
    .select(['patronId', 'singerName', 'blockedAt'])
    .where('hostId', '=', ownerId)
    .execute()
  const devices = await db
    .selectFrom('blockedDevices')
    .select(['patronId', 'blockedAt'])
    .where('hostId', '=', ownerId)
    .where('expiresAt', '>', now)
    .execute()
  const rows = [...devices.map(row => ({ ...row, singerName: 'A deleted account' })), ...accounts]
  return [...new Map(rows.map(row => [row.patronId, row])).values()]
    .sort((first, second) => second.blockedAt - first.blockedAt)
    .map(row => ({ ...row, blockedAt: toInstant(row.blockedAt) }))
}

async function blockDevices(
  { db, now }: Command,
  ownerId: string,
  patronId: string,
): Promise<void> {
  const times = { blockedAt: now, expiresAt: now + DEVICE_BLOCK_DAYS * DAY }
  for (const deviceHash of await devicesOf(db, patronId)) {
    await db
      .insertInto('blockedDevices')
      .values({ hostId: ownerId, deviceHash, patronId, ...times })
      .onConflict(earlier =>
        earlier.columns(['hostId', 'deviceHash', 'patronId']).doUpdateSet(times),
      )
      .execute()
  }
}

/** Blocks someone who has made a request of this host, and rejects what they have waiting. */
export async function block(command: Command, ownerId: string, patronId: string): Promise<void> {
  if (patronId === ownerId) throw conflict('own_account', 'You cannot block yourself.')
  const theirs = command.db
    .selectFrom('requests')
    .innerJoin('sessions', 'sessions.id', 'requests.sessionId')
    .innerJoin('venues', 'venues.id', 'sessions.venueId')
    .select(['requests.id', 'singerName'])
    .where('accountId', '=', patronId)
    .where('hostId', '=', ownerId)
  const latest = await theirs.orderBy('requests.createdAt', 'desc').limit(1).executeTakeFirst()
  if (!latest) throw notFound('patron')

  await command.db
    .insertInto('blocks')
    .values({ hostId: ownerId, patronId, singerName: latest.singerName, blockedAt: command.now })
    .onConflict(existing => existing.doNothing())
    .execute()
  await blockDevices(command, ownerId, patronId)
  command.tell(userTopic(ownerId), { type: 'blocks' })
  const waiting = theirs.where(hasStatus(...WAITING_STATUSES)).orderBy('venueId')
  for (const { id } of await waiting.execute()) {
    const locked = await lockRequest(command, id)
    if (isWaiting(locked.request.status)) await changeStatus(command, locked, 'rejected')
  }
}

export async function unblock(
  { db, tell }: Command,
  ownerId: string,
  patronId: string,
): Promise<void> {
  tell(userTopic(ownerId), { type: 'blocks' })
  for (const table of ['blocks', 'blockedDevices'] as const) {
    await db
      .deleteFrom(table)
      .where('hostId', '=', ownerId)
      .where('patronId', '=', patronId)
      .execute()
  }
}

export async function deleteExpiredBlocks({ db, expiredBefore }: Command): Promise<void> {
  await db.deleteFrom('blockedDevices').where('expiresAt', '<=', expiredBefore(0)).execute()
}
