import { randomBytes } from 'node:crypto'
import type { PasswordReset, SignIn } from '@domain/account'
import { HOUR } from '@domain/time'
import type { Command, Context } from '../context'
import { forbidden } from '../http/refusal'
import { forgetAllWrongPasswords } from './attempts'
import { hashPassword, replacePassword } from './passwords'
import { hashSecret } from './tokens'
import { signIn } from './users'

export const RESET_CODE_LIFETIME = 24 * HOUR

/** People retype these, so case, spaces and dashes do not count. */
const hashCode = (code: string): string => hashSecret(code.toUpperCase().replace(/[\s-]/g, ''))

/** Replaces any earlier code of this user. */
export async function issueResetCode({ db, now }: Command, userId: string): Promise<string> {
  const code = randomBytes(10)
    .toString('hex')
    .toUpperCase()
    .replace(/.{4}\B/g, '$&-')
  const row = { hash: hashCode(code), expiresAt: now + RESET_CODE_LIFETIME }
  await db
    .insertInto('resetCodes')
    .values({ ...row, userId })
    .onConflict(earlier => earlier.column('userId').doUpdateSet(row))
    .execute()
  return code
}

export async function resetPassword(
  context: Context,
  { email, code, password }: PasswordReset,
): Promise<SignIn> {
  const passwordHash = await hashPassword(password)
  return context.command(async command => {
    const { db, now } = command
    const { userId } = await db
      .deleteFrom('resetCodes')
      .where('userId', 'in', db.selectFrom('users').select('id').where('email', '=', email))
      .where('hash', '=', hashCode(code))
      .where('expiresAt', '>', now)
      .returning('userId')
      .executeTakeFirstOrThrow(() =>
        forbidden('That code is wrong, used or too old for this email.', 'wrong_code'),
      )
    await forgetAllWrongPasswords(command, userId, email)
    return signIn(command, await replacePassword(command, userId, passwordHash))
  })
}
