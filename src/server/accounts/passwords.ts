import { hash, verify } from '@node-rs/argon2'
import type { Credentials, PasswordChange, PasswordReset, SignIn } from '@domain/account'
import { HOUR } from '@domain/time'
import type { Command, Context } from '../db/context'
import { conflict, forbidden, Refusal } from '../http/refusal'
import {
  attemptSourceOf,
  countWrongPassword,
  forgetAllWrongPasswords,
  forgetWrongPasswords,
  refuseIfOutOfAttempts,
} from './attempts'
import type { UserRow } from './tables'
import { hashSecret, hashTypedCode, newTypedCode, revokeTokens, type Caller } from './tokens'
import { changeUser, findByEmail, lockUser, signIn, signInMethodOf } from './users'

declare module '../db/context' {
  interface Hooks {
    /** Ends whatever else someone who knew the old password could have kept. */
    passwordReplaced(command: Command, accountId: string): Promise<void>
  }
}

/** Keyboards compose accents differently, and the same password must work on all of them. */
const normalised = (password: string): string => password.normalize('NFKC')

export const hashPassword = (password: string): Promise<string> => hash(normalised(password))

/** Runs `work` if the password is right. An unknown email takes the same steps as a wrong password. */
async function withPassword<Result>(
  context: Context,
  { email, password, deviceHash }: Credentials & Pick<Caller, 'deviceHash'>,
  wrong: Refusal,
  work: (command: Command, user: UserRow) => Promise<Result>,
): Promise<Result> {
  const source = await attemptSourceOf(context.db, email, deviceHash)
  await refuseIfOutOfAttempts(context.db, context.now(), source)
  const found = await findByEmail(context.db, email)
  // Hashing costs what verifying does, so the time taken does not tell which emails exist.
  const matches = found?.passwordHash
    ? await verify(found.passwordHash, normalised(password))
    : await hashPassword(password).then(() => false)
  if (!found || !matches) {
    await context.command(command => countWrongPassword(command, source))
    throw wrong
  }

  return context.command(async command => {
    const user = await lockUser(command, found.id)
    if (user.passwordHash !== found.passwordHash) throw wrong
    await refuseIfOutOfAttempts(command.db, command.now, source)
    await forgetWrongPasswords(command, [source])
    return work(command, user)
  })
}

export function signInWithPassword(
  context: Context,
  credentials: Credentials,
  deviceKey?: string,
): Promise<SignIn> {
  const deviceHash = deviceKey ? hashSecret(deviceKey) : null
  const wrong = new Refusal(401, 'wrong_credentials', 'That email and password do not match.')
  return withPassword(context, { ...credentials, deviceHash }, wrong, signIn)
}

/** Ends every token but `keptTokenHash`, and any reset code. */
async function replacePassword(
  command: Command,
  userId: string,
  passwordHash: string,
  keptTokenHash?: string,
): Promise<UserRow> {
  const user = await changeUser(command, userId, { passwordHash })
  await command.db.deleteFrom('resetCodes').where('userId', '=', userId).execute()
  await revokeTokens(command, userId, { except: keptTokenHash })
  await command.hooks.passwordReplaced(command, userId)
  return user
}

export async function changePassword(
  context: Context,
  { email, tokenHash, deviceHash }: Caller,
  { currentPassword, newPassword }: PasswordChange,
): Promise<UserRow> {
  if (email === null) throw conflict('no_password', 'This account has no password to change.')
  const passwordHash = await hashPassword(newPassword)
  // A 401 would sign the user out.
  const wrong = forbidden('That is not your current password.', 'wrong_password')
  return withPassword(
    context,
    { email, password: currentPassword, deviceHash },
    wrong,
    (command, user) => replacePassword(command, user.id, passwordHash, tokenHash),
  )
}

/** Gives a guest a way back in. The account, and so all that it has, stays the same. */
export async function addCredentials(
  context: Context,
  userId: string,
  { email, password }: Credentials,
): Promise<UserRow> {
  const passwordHash = await hashPassword(password)
  return context.command(async command => {
    if (signInMethodOf(await lockUser(command, userId)) !== 'guest') {
      throw conflict('not_a_guest', 'This account already has a way to sign in.')
    }
    if (await findByEmail(command.db, email)) {
      throw conflict('email_taken', 'That email already has an account. Use another email.')
    }
    return changeUser(command, userId, { email, passwordHash })
  })
}

export const RESET_CODE_LIFETIME = 24 * HOUR

/** Replaces any earlier code of this user. */
export async function issueResetCode({ db, now }: Command, userId: string): Promise<string> {
  const code = newTypedCode()
  const row = { hash: hashTypedCode(code), expiresAt: now + RESET_CODE_LIFETIME }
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
      .where('hash', '=', hashTypedCode(code))
      .where('expiresAt', '>', now)
      .returning('userId')
      .executeTakeFirstOrThrow(() =>
        forbidden('That code is wrong, used or too old for this email.', 'wrong_code'),
      )
    await forgetAllWrongPasswords(command, userId, email)
    return signIn(command, await replacePassword(command, userId, passwordHash))
  })
}
