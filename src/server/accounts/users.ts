import { randomUUID } from 'node:crypto'
import Joi from 'joi'
import type { DeviceSignIn, Role, SignIn, SignInMethod, User } from '@domain/account'
import { asOneLine } from '@domain/one-line'
import { toInstant } from '@domain/time'
import type { AccountSettings } from '../common/settings'
import type { Command, Context } from '../db/context'
import type { Db } from '../db/store'
import { instant, replySchema } from '../http/api'
import { conflict, forbidden, signedOut } from '../http/refusal'
import { userTopic } from '../live/topics'
import { startTrial } from './plans'
import type { UserRow } from './tables'
import { issueToken } from './tokens'

declare module '../db/context' {
  interface Hooks {
    hostCreated(command: Command, accountId: string): Promise<void>
    hostChanged(command: Command, accountId: string): Promise<void>
    /** Removes, in commands of its own, what is too much for one. */
    eraseHostData(context: Context, accountId: string): Promise<void>
    /** For a host it comes twice: when the deletion begins, and when it ends. */
    accountDeleted(command: Command, user: UserRow): Promise<void>
  }
}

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
  ...(row.headsUpAt !== null && { headsUpAt: row.headsUpAt }),
  createdAt: toInstant(row.createdAt),
  ...(row.helpsAt !== null && { helpsAt: JSON.parse(row.helpsAt) }),
  ...(row.phoneEndedBy !== null && { phoneEndedBy: row.phoneEndedBy }),
})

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
  await command.hooks.hostCreated(command, userId)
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
    .executeTakeFirstOrThrow(() =>
      conflict('email_taken', 'That email already has an account. Sign in instead.'),
    )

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

export const userReply = replySchema<User>({
  id: Joi.string(),
  role: Joi.string().valid('patron', 'host'),
  displayName: Joi.string(),
  email: Joi.string().allow(null),
  signInMethod: Joi.string().valid('guest', 'password', 'federated'),
  pushEnabled: Joi.boolean(),
  headsUpAt: Joi.number().integer().optional(),
  createdAt: instant,
  helpsAt: Joi.array().items(Joi.string()).optional(),
  phoneEndedBy: Joi.string().valid('clock', 'host').optional(),
})

export const signInReply = replySchema<DeviceSignIn>({
  token: Joi.string(),
  user: userReply,
  deviceKey: Joi.string(),
})
