import { DEVICE_BLOCK_DAYS } from '@domain/moderation'
import { isWaiting, WAITING_STATUSES, type BlockedPatron } from '@domain/request'
import { DAY, toInstant } from '@domain/time'
import { devicesOf } from '../accounts/known-devices'
import type { Caller } from '../accounts/tokens'
import type { Command } from '../context'
import { prepared } from '../db/prepared'
import type { Db } from '../db/store'
import { conflict, notFound } from '../http/refusal'
import { userTopic } from '../live/topics'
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

const deviceBlockOf = prepared((db, on: { hostId: string; deviceHash: string; now: number }) =>
  db
    .selectFrom('blockedDevices')
    .select('blockedAt')
    .where('hostId', '=', on.hostId)
    .where('deviceHash', '=', on.deviceHash)
    .where('expiresAt', '>', on.now),
)

/** Refuses a blocked account, and any other that calls from a device which one has used. */
export async function refuseBlocked(
  { db, now }: Command,
  hostId: string,
  { id, deviceHash }: Caller,
): Promise<void> {
  if (id === hostId) return
  const blocked =
    (await isBlocked(db, hostId, id)) ||
    (deviceHash !== null && (await deviceBlockOf.first(db, { hostId, deviceHash, now })))
  if (blocked) {
    throw conflict('blocked', 'This host is not taking requests from you. Have a word with them.')
  }
}

/** The name goes with a deleted account, and its devices stay blocked. */
export async function readBlocked(db: Db, now: number, hostId: string): Promise<BlockedPatron[]> {
  const accounts = await db
    .selectFrom('blocks')
    .select(['patronId', 'singerName', 'blockedAt'])
    .where('hostId', '=', hostId)
    .execute()
  const devices = await db
    .selectFrom('blockedDevices')
    .select(['patronId', 'blockedAt'])
    .where('hostId', '=', hostId)
    .where('expiresAt', '>', now)
    .execute()
  const rows = [...devices.map(row => ({ ...row, singerName: 'A deleted account' })), ...accounts]
  return [...new Map(rows.map(row => [row.patronId, row])).values()]
    .sort((first, second) => second.blockedAt - first.blockedAt)
    .map(row => ({ ...row, blockedAt: toInstant(row.blockedAt) }))
}

async function blockDevices({ db, now }: Command, hostId: string, patronId: string): Promise<void> {
  const times = { blockedAt: now, expiresAt: now + DEVICE_BLOCK_DAYS * DAY }
  for (const deviceHash of await devicesOf(db, patronId)) {
    await db
      .insertInto('blockedDevices')
      .values({ hostId, deviceHash, patronId, ...times })
      .onConflict(earlier =>
        earlier.columns(['hostId', 'deviceHash', 'patronId']).doUpdateSet(times),
      )
      .execute()
  }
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
  await blockDevices(command, hostId, patronId)
  command.tell(userTopic(hostId), { type: 'blocks' })
  const waiting = theirs.where(hasStatus(...WAITING_STATUSES)).orderBy('venueId')
  for (const { id } of await waiting.execute()) {
    const locked = await lockRequest(command, id)
    if (isWaiting(locked.request.status)) await changeStatus(command, locked, 'rejected')
  }
}

export async function unblock(
  { db, tell }: Command,
  hostId: string,
  patronId: string,
): Promise<void> {
  tell(userTopic(hostId), { type: 'blocks' })
  for (const table of ['blocks', 'blockedDevices'] as const) {
    await db
      .deleteFrom(table)
      .where('hostId', '=', hostId)
      .where('patronId', '=', patronId)
      .execute()
  }
}
