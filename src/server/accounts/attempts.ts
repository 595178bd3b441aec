// Wrong passwords are counted by email address, whether or not it has an account.
import { MINUTE } from '@domain/time'
import { counted } from '@domain/wording'
import type { Command } from '../context'
import type { Db } from '../db/store'
import { Refusal } from '../http/refusal'
import { hashSecret } from './tokens'

export const MAX_WRONG_PASSWORDS = 10
const ATTEMPT_WINDOW = 15 * MINUTE

function tooManyAttempts(waitMs: number): Refusal {
  const wait = counted(Math.ceil(waitMs / MINUTE), 'minute')
  return new Refusal(429, 'too_many_attempts', `Too many wrong passwords. Try again in ${wait}.`)
}

export async function refuseIfOutOfAttempts(db: Db, now: number, email: string): Promise<void> {
  const spent = await db
    .selectFrom('wrongPasswords')
    .select('expiresAt')
    .where('emailHash', '=', hashSecret(email))
    .where('count', '>=', MAX_WRONG_PASSWORDS)
    .where('expiresAt', '>', now)
    .executeTakeFirst()
  if (spent) throw tooManyAttempts(spent.expiresAt - now)
}

export async function countWrongPassword({ db, now }: Command, email: string): Promise<void> {
  const emailHash = hashSecret(email)
  await db
    .deleteFrom('wrongPasswords')
    .where('emailHash', '=', emailHash)
    .where('expiresAt', '<=', now)
    .execute()
  const { count, expiresAt } = await db
    .insertInto('wrongPasswords')
    .values({ emailHash, count: 1, expiresAt: now + ATTEMPT_WINDOW })
    .onConflict(known =>
      known
        .column('emailHash')
        .doUpdateSet(row => ({ count: row('wrongPasswords.count', '+', 1) })),
    )
    .returningAll()
    .executeTakeFirstOrThrow()
  // Guesses sent together all passed the first check; those over the limit learn nothing.
  if (count > MAX_WRONG_PASSWORDS) throw tooManyAttempts(expiresAt - now)
}

export async function forgetWrongPasswords({ db }: Command, email: string): Promise<void> {
  await db.deleteFrom('wrongPasswords').where('emailHash', '=', hashSecret(email)).execute()
}
