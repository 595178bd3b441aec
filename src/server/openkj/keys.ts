import type { NewOpenkjKey, OpenkjStatus } from '@domain/openkj'
import { toInstant, toInstantOrNull } from '@domain/time'
import { hashTypedCode, newTypedCode } from '../accounts'
import type { Command } from '../db/context'
import type { Db } from '../db/store'
import { Refusal } from '../http/refusal'
import { userTopic } from '../live/topics'
import type { KeyActor } from '../venues'
import type { KeyRow } from './tables'

const KEY_LENGTH = 32

/** Whoever sent a key that was good when it arrived. */
export interface KeyHolder extends KeyActor {
  keyHash: string
}

export const wrongKey = (): Refusal =>
  new Refusal(
    401,
    'wrong_key',
    'That key is wrong or was revoked. Make a new one in Karaoke Request, under OpenKJ in the menu.',
  )

const tellHost = ({ tell }: Command, hostId: string): void =>
  tell(userTopic(hostId), { type: 'openkj' })

/** Replaces the host's key, if they have one. */
export async function issueKey(command: Command, hostId: string): Promise<NewOpenkjKey> {
  const key = newTypedCode(KEY_LENGTH)
  const row: KeyRow = {
    hostId,
    hash: hashTypedCode(key),
    createdAt: command.now,
    lastCalledAt: null,
    venueId: null,
    serial: 0,
    digest: '',
    refusals: 0,
    refusal: null,
    refusedAt: null,
  }
  await command.db
    .insertInto('openkjKeys')
    .values(row)
    .onConflict(existing => existing.column('hostId').doUpdateSet(row))
    .execute()
  tellHost(command, hostId)
  return { key, createdAt: toInstant(command.now) }
}

export async function revokeKey(command: Command, hostId: string): Promise<void> {
  await command.db.deleteFrom('openkjKeys').where('hostId', '=', hostId).execute()
  tellHost(command, hostId)
}

/** No key hashes to this, since a hash has no space. */
const endedHashOf = (hostId: string): string => `ended ${hostId}`

/** The row stays, so that the host's screen can say why OpenKJ has stopped. */
export async function endKeyWithPassword(command: Command, hostId: string): Promise<void> {
  const { numUpdatedRows } = await command.db
    .updateTable('openkjKeys')
    .set({ hash: endedHashOf(hostId) })
    .where('hostId', '=', hostId)
    .executeTakeFirst()
  if (numUpdatedRows > 0) tellHost(command, hostId)
}

export async function readStatus(db: Db, hostId: string): Promise<OpenkjStatus> {
  const row = await db
    .selectFrom('openkjKeys')
    .selectAll()
    .where('hostId', '=', hostId)
    .executeTakeFirst()
  const endedWithPassword = row?.hash === endedHashOf(hostId)
  const key = endedWithPassword ? undefined : row
  return {
    endedWithPassword,
    createdAt: toInstantOrNull(key?.createdAt ?? null),
    lastCalledAt: toInstantOrNull(key?.lastCalledAt ?? null),
    venueId: key?.venueId ?? null,
    refusal: key?.refusal ? { message: key.refusal, at: toInstant(key.refusedAt!) } : null,
  }
}

export const findKeyHolder = (db: Db, key: string): Promise<KeyHolder | undefined> =>
  db
    .selectFrom('openkjKeys')
    .select(['hostId as openkjOf', 'hash as keyHash'])
    .where('hash', '=', hashTypedCode(key))
    .executeTakeFirst()

/** Notes the key's use and locks its row, so its commands run one at a time and a revoking is exact. */
export async function lockKey(command: Command, { keyHash }: KeyHolder): Promise<KeyRow> {
  const key = await command.db
    .updateTable('openkjKeys')
    .set({ lastCalledAt: command.now })
    .where('hash', '=', keyHash)
    .returningAll()
    .executeTakeFirstOrThrow(wrongKey)
  tellHost(command, key.hostId)
  return key
}

export async function updateKey(
  { db }: Command,
  key: KeyRow,
  change: Partial<KeyRow>,
): Promise<void> {
  await db.updateTable('openkjKeys').set(change).where('hostId', '=', key.hostId).execute()
}

export async function noteRefusal(
  command: Command,
  holder: KeyHolder,
  { code, message }: Refusal,
): Promise<void> {
  const key = await lockKey(command, holder)
  // OpenKJ moves to another venue by itself when its own is gone.
  const forHost = code !== 'not_found' && { refusal: message, refusedAt: command.now }
  await updateKey(command, key, { refusals: key.refusals + 1, ...forHost })
}
