// Wrong passwords are counted by email address, whether or not it has an account. A device that the
// account has used has a count of its own, so that a stranger's guesses cannot lock it out.
import { MINUTE } from '@domain/time'
import { counted } from '@domain/wording'
import type { Command } from '../db/context'
import type { Db } from '../db/store'
import { Refusal } from '../http/refusal'
import { devicesOf } from './devices'
import { hashSecret } from './tokens'

export const MAX_WRONG_PASSWORDS = 10
const ATTEMPT_WINDOW = 15 * MINUTE

export interface AttemptSource {
  email: string
  /** Left out for every device that the account has not used. */
  deviceHash?: string
}

const hashOf = ({ email, deviceHash }: AttemptSource): string =>
  hashSecret(deviceHash ? `${email}\0${deviceHash}` : email)

function tooManyAttempts(waitMs: number): Refusal {
  // A guess may have read the clock a moment before the one that began the window.
  const wait = counted(Math.ceil(Math.min(waitMs, ATTEMPT_WINDOW) / MINUTE), 'minute')
  return new Refusal(429, 'too_many_attempts', `Too many wrong passwords. Try again in ${wait}.`)
}

export async function attemptSourceOf(
  db: Db,
  email: string,
  deviceHash: string | null,
): Promise<AttemptSource> {
  if (deviceHash === null) return { email }
  const known = await db
    .selectFrom('knownDevices')
    .innerJoin('users', 'users.id', 'knownDevices.userId')
    .select('deviceHash')
    .where('deviceHash', '=', deviceHash)
    .where('email', '=', email)
    .executeTakeFirst()
  return { email, ...known }
}

export async function refuseIfOutOfAttempts(
  db: Db,
  now: number,
  source: AttemptSource,
): Promise<void> {
  const spent = await db
    .selectFrom('wrongPasswords')
    .select('expiresAt')
    .where('emailHash', '=', hashOf(source))
    .where('count', '>=', MAX_WRONG_PASSWORDS)
    .where('expiresAt', '>', now)
    .executeTakeFirst()
  if (spent) throw tooManyAttempts(spent.expiresAt - now)
}

export async function countWrongPassword(
  { db, now }: Command,
  source: AttemptSource,
): Promise<void> {
  const emailHash = hashOf(source)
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

export async function forgetWrongPasswords(
  { db }: Command,
  sources: AttemptSource[],
): Promise<void> {
  await db.deleteFrom('wrongPasswords').where('emailHash', 'in', sources.map(hashOf)).execute()
}

export async function forgetAllWrongPasswords(
  command: Command,
  userId: string,
  email: string,
): Promise<void> {
  const devices = await devicesOf(command.db, userId)
  await forgetWrongPasswords(command, [
    { email },
    ...devices.map(deviceHash => ({ email, deviceHash })),
  ])
}
