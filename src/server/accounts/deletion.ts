import type { Expression, SqlBool } from 'kysely'
import type { Command, Context } from '../db/context'
import { forgetAllWrongPasswords } from './attempts'
import type { UserRow } from './tables'
import { IDLE_LIFETIME, revokeTokens } from './tokens'

/** Every other row of theirs refers to the user, and goes with it. */
export async function deleteAccount(context: Context, user: UserRow): Promise<void> {
  const { id, email } = user
  await context.hooks.beforeDeletion(context, user)
  await context.command(async command => {
    await command.hooks.accountDeleted(command, user)
    await revokeTokens(command, id)
    if (email !== null) await forgetAllWrongPasswords(command, id, email)
    await command.db.deleteFrom('users').where('id', '=', id).execute()
  })
}

const EXPIRING = ['signInFlows', 'resetCodes', 'wrongPasswords', 'knownDevices'] as const

/** Removes what can no longer be used. Every check also reads the expiry, so this only tidies. */
export async function deleteExpiredSignIns({ db, expiredBefore }: Command): Promise<void> {
  await db.deleteFrom('tokens').where('lastUsedAt', '<=', expiredBefore(IDLE_LIFETIME)).execute()
  for (const table of EXPIRING) {
    await db.deleteFrom(table).where('expiresAt', '<=', expiredBefore(0)).execute()
  }
}

/** A guest without a token can never come back to delete the account. */
export async function deleteAbandonedGuests(
  { db }: Command,
  isStillShown: (accountId: Expression<string>) => Expression<SqlBool>,
): Promise<void> {
  const tokens = db.selectFrom('tokens').select('hash')
  await db
    .deleteFrom('users')
    .where('email', 'is', null)
    .where('subject', 'is', null)
    .where(({ not, exists, ref }) => not(exists(tokens.where('userId', '=', ref('users.id')))))
    .where(({ not, ref }) => not(isStillShown(ref('users.id'))))
    .execute()
}
