import type { Expression, SqlBool } from 'kysely'
import type { Command, Context } from '../db/context'
import { forgetAllWrongPasswords } from './attempts'
import type { UserRow } from './tables'
import { IDLE_LIFETIME, revokeTokens } from './tokens'

/** From here on no patron sees the host's book, and the deletion is finished even after a crash. */
async function beginHostDeletion(command: Command, user: UserRow): Promise<void> {
  const { db } = command
  await command.hooks.accountDeleted(command, user)
  await db
    .insertInto('accountDeletions')
    .columns(['userId'])
    .expression(db.selectFrom('users').select('id').where('id', '=', user.id))
    .onConflict(begun => begun.doNothing())
    .execute()
}

/** Every other row of theirs refers to the user, and goes with it. */
export async function deleteAccount(context: Context, user: UserRow): Promise<void> {
  const { id, email } = user
  if (user.role === 'host') {
    await context.command(command => beginHostDeletion(command, user))
    await context.hooks.eraseHostData(context, id)
  }
  await context.command(async command => {
    await command.hooks.accountDeleted(command, user)
    await revokeTokens(command, id)
    if (email !== null) await forgetAllWrongPasswords(command, id, email)
    await command.db.deleteFrom('users').where('id', '=', id).execute()
  })
}

/** Those that a crash or a fault cut short. It does no harm to one that is still under way. */
export async function finishDeletions(context: Context): Promise<void> {
  const users = await context.db
    .selectFrom('accountDeletions')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('users')
    .execute()
  for (const user of users) await deleteAccount(context, user)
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
