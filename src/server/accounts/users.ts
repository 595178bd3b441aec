import { randomUUID } from 'node:crypto'
import type { Role, SignIn, SignInMethod, User } from '@domain/account'
import { asOneLine } from '@domain/one-line'
import { toInstant } from '@domain/time'
import type { Command } from '../context'
import type { Db } from '../db/store'
import { conflict, forbidden, signedOut, type Refusal } from '../http/refusal'
import { userTopic } from '../live/topics'
import { createSongbook } from '../songbook/songbooks'
import { startTrial } from '../subscriptions/subscriptions'
import type { AccountSettings } from './settings'
import type { UserRow } from './tables'
import { issueToken } from './tokens'

export function signInMethodOf(row: UserRow): SignInMethod {
  if (row.subject !== null) return 'federated'
  return row.email === null ? 'guest' : 'password'
}

/** Never taken from the email address, since other people see the name. */
const DEFAULT_NAMES = { host: 'Host', patron: 'Singer' }

export const toUser = (row: UserRow): User => ({
  id: row.id,
  role: row.role,
  // A name that an earlier version stored can be blank, or break lines.
  displayName: asOneLine(row.displayName) || DEFAULT_NAMES[row.role],
  email: row.email,
  signInMethod: signInMethodOf(row),
  pushEnabled: row.pushEnabled === 1,
  createdAt: toInstant(row.createdAt),
})

export const emailTaken = (advice: string): Refusal =>
  conflict('email_taken', `That email already has an account. ${advice}`)

export const findByEmail = (db: Db, email: string): Promise<UserRow | undefined> =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst()

/** The user as they now stand, held until the command ends. */
export const lockUser = ({ db }: Command, userId: string): Promise<UserRow> =>
  db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forUpdate()
    .executeTakeFirstOrThrow(signedOut)

export function changeUser(
  { db, tell }: Command,
  userId: string,
  change: Partial<UserRow>,
): Promise<UserRow> {
  tell(userTopic(userId), { type: 'profile' })
  return db
    .updateTable('users')
    .set(change)
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow(signedOut)
}

export const signIn = async (command: Command, row: UserRow): Promise<SignIn> => ({
  token: await issueToken(command, row.id),
  user: toUser(row),
})

type NewUser = Pick<UserRow, 'role'> &
  Partial<Pick<UserRow, 'displayName' | 'email' | 'passwordHash' | 'issuer' | 'subject'>>

async function setUpHost(command: Command, userId: string): Promise<void> {
  await createSongbook(command, userId)
  await startTrial(command, userId)
}

export async function createUser(command: Command, profile: NewUser): Promise<SignIn> {
  const { db, now } = command
  const displayName = profile.displayName ?? DEFAULT_NAMES[profile.role]
  const row = await db
    .insertInto('users')
    .values({ ...profile, displayName, id: randomUUID(), pushEnabled: 1, createdAt: now })
    .onConflict(taken => taken.column('email').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => emailTaken('Sign in instead.'))

  if (row.role === 'host') await setUpHost(command, row.id)
  return signIn(command, row)
}

export async function makeHost(command: Command, userId: string): Promise<void> {
  await changeUser(command, userId, { role: 'host' })
  await setUpHost(command, userId)
}

export function refuseClosedRole({ newHosts }: AccountSettings, role: Role): void {
  if (role === 'host' && newHosts === 'closed') {
    throw forbidden(
      'This server is not taking new hosts. Join as a patron, then ask whoever runs it to make you a host.',
      'new_hosts_closed',
    )
  }
}
