import { randomUUID } from 'node:crypto'
import type { SignIn, User } from '@domain/account'
import { TRIAL } from '@domain/subscription'
import { DAY, toInstant } from '@domain/time'
import type { Command } from '../context'
import { conflict } from '../http/refusal'
import { createSongbook } from '../songbook/songbooks'
import type { UserRow } from './tables'
import { issueToken } from './tokens'

export const toUser = (row: UserRow): User => ({
  id: row.id,
  role: row.role,
  displayName: row.displayName,
  email: row.email,
  pushEnabled: row.pushEnabled === 1,
  createdAt: toInstant(row.createdAt),
})

export async function createUser(
  command: Command,
  profile: Pick<UserRow, 'role' | 'email' | 'passwordHash' | 'displayName'>,
): Promise<SignIn> {
  const { db, now } = command
  const row = await db
    .insertInto('users')
    .values({ ...profile, id: randomUUID(), pushEnabled: 1, createdAt: now })
    .onConflict(taken => taken.column('email').doNothing())
    .returningAll()
    .executeTakeFirst()
  if (!row) throw conflict('email_taken', 'That email already has an account. Sign in instead.')

  if (row.role === 'host') {
    await createSongbook(command, row.id)
    await db
      .insertInto('subscriptions')
      .values({
        hostId: row.id,
        productId: TRIAL.productId,
        maxVenues: TRIAL.maxVenues,
        expiresAt: now + TRIAL.days * DAY,
        originalTransactionId: randomUUID(),
      })
      .execute()
  }
  return { token: await issueToken(command, row.id), user: toUser(row) }
}
