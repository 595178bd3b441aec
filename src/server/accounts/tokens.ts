import { hash, randomBytes } from 'node:crypto'
import { DAY, HOUR } from '@domain/time'
import type { Command, Context } from '../db/context'
import { prepared, type Placeholders } from '../db/prepared'
import { userTopic } from '../live/topics'
import type { UserRow } from './tables'

export const IDLE_LIFETIME = 90 * DAY

export interface Caller extends UserRow {
  tokenHash: string
  /** Of the device that holds the token, once that is known. */
  deviceHash: string | null
}

export const newSecret = (): string => randomBytes(32).toString('base64url')

/** A secret is random and long, so a fast hash is enough to keep it useless at rest. */
export const hashSecret = (secret: string): string => hash('sha256', secret, 'base64url')

/** A code for a person to pass on, in groups of four. */
export const newTypedCode = (characters = 20): string =>
  randomBytes(characters / 2)
    .toString('hex')
    .toUpperCase()
    .replace(/.{4}\B/g, '$&-')

/** People retype these, so case, spaces, dashes and an O for a zero do not count. */
export const hashTypedCode = (code: string): string =>
  hashSecret(code.toUpperCase().replace(/[\s-]/g, '').replaceAll('O', '0'))

export async function issueToken({ db, now }: Command, userId: string): Promise<string> {
  const token = newSecret()
  await db
    .insertInto('tokens')
    .values({ hash: hashSecret(token), userId, lastUsedAt: now })
    .execute()
  return token
}

/** Ends a user's tokens: all of them, the one `only`, or all `except` one. */
export async function revokeTokens(
  { db, tell }: Command,
  userId: string,
  { only, except }: { only?: string; except?: string } = {},
): Promise<void> {
  let revoking = db.deleteFrom('tokens').where('userId', '=', userId)
  if (only) revoking = revoking.where('hash', '=', only)
  if (except) revoking = revoking.where('hash', '!=', except)
  await revoking.execute()
  tell(userTopic(userId), { type: 'revoked' })
}

const callerByToken = prepared((db, { tokenHash }: Placeholders<{ tokenHash: string }>) =>
  db
    .selectFrom('tokens')
    .innerJoin('users', 'users.id', 'tokens.userId')
    .selectAll('users')
    .select(['tokens.hash as tokenHash', 'tokens.lastUsedAt', 'tokens.deviceHash'])
    .where('tokens.hash', '=', tokenHash),
)

export async function findCaller(context: Context, token: string): Promise<Caller | undefined> {
  const tokenHash = hashSecret(token)
  const found = await callerByToken.first(context.db, { tokenHash })
  if (!found) return undefined

  if (found.lastUsedAt <= context.expiredBefore(IDLE_LIFETIME)) return undefined
  // Once an hour is close enough, and keeps reads from writing.
  if (context.now() - found.lastUsedAt >= HOUR) {
    await context.command(({ db, now }) =>
      db.updateTable('tokens').set({ lastUsedAt: now }).where('hash', '=', tokenHash).execute(),
    )
  }
  return found
}
