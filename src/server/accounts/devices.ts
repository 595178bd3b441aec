// A device key outlasts sign-out, so that a browser or phone is known again. It opens no account.
import type { CookieSerializeOptions } from '@fastify/cookie'
import type { FastifyReply, FastifyRequest } from 'fastify'
import { DEVICE_KEY_HEADER, type DeviceSignIn, type SignIn } from '@domain/account'
import type { Device } from '@domain/call'
import { DAY, SECOND } from '@domain/time'
import type { Command, Context } from '../db/context'
import type { Db } from '../db/store'
import { hashSecret, newSecret, type Caller } from './tokens'

/** The longest that a browser keeps a cookie. */
const DEVICE_LIFETIME = 400 * DAY
const MAX_DEVICES_AN_ACCOUNT = 20

/** Notes which device holds a token. Returns its key, which is new if it brought none. */
async function rememberDevice(
  { db, now }: Command,
  { userId, token }: { userId: string; token: string },
  deviceKey = newSecret(),
): Promise<string> {
  const deviceHash = hashSecret(deviceKey)
  const expiresAt = now + DEVICE_LIFETIME
  await db.updateTable('tokens').set({ deviceHash }).where('hash', '=', hashSecret(token)).execute()
  await db
    .insertInto('knownDevices')
    .values({ userId, deviceHash, expiresAt })
    .onConflict(known => known.columns(['deviceHash', 'userId']).doUpdateSet({ expiresAt }))
    .execute()

  const surplus = (await devicesOf(db, userId)).slice(MAX_DEVICES_AN_ACCOUNT)
  if (surplus.length > 0) {
    await db
      .deleteFrom('knownDevices')
      .where('userId', '=', userId)
      .where('deviceHash', 'in', surplus)
      .execute()
  }
  return deviceKey
}

/** The hashes of the devices that an account has used, the latest first. */
export async function devicesOf(db: Db, userId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('knownDevices')
    .select('deviceHash')
    .where('userId', '=', userId)
    .orderBy('expiresAt', 'desc')
    .execute()
  return rows.map(row => row.deviceHash)
}

/** An account that has signed in on this device. Guests do not count: anyone can make many. */
export async function accountKnownOn(db: Db, deviceKey: string): Promise<string | undefined> {
  const known = await db
    .selectFrom('knownDevices')
    .innerJoin('users', 'users.id', 'knownDevices.userId')
    .select('userId')
    .where('deviceHash', '=', hashSecret(deviceKey))
    .where(where => where('email', 'is not', null).or('subject', 'is not', null))
    .orderBy('users.createdAt')
    .limit(1)
    .executeTakeFirst()
  return known?.userId
}

export async function registerDevice(
  { db }: Command,
  { tokenHash }: Caller,
  device: Device,
): Promise<void> {
  await db
    .insertInto('devices')
    .columns(['tokenHash', 'userId', 'pushId', 'platform'])
    // From the token's row, so that a sign-out at the same moment leaves nothing to insert.
    .expression(({ selectFrom, val }) =>
      selectFrom('tokens')
        .select(['hash', 'userId', val(device.pushId).as('id'), val(device.platform).as('os')])
        .where('hash', '=', tokenHash),
    )
    .onConflict(known => known.column('tokenHash').doUpdateSet(device))
    .execute()
}

// Safari clears a site's storage after seven days of use without a visit, but not these cookies.
const DEVICE_COOKIE = 'karaoke-device'
const GUEST_COOKIE = 'karaoke-guest'

/** With no path, a browser keeps them for the caller's folder: /auth, under whatever sub-path. */
const OPTIONS: CookieSerializeOptions = {
  httpOnly: true,
  sameSite: 'strict',
  // A browser drops a Secure cookie that comes over plain HTTP.
  secure: 'auto',
  maxAge: DEVICE_LIFETIME / SECOND,
}

/**
 * SameSite lets in pages on other ports and subdomains. Those cannot send JSON without the leave of
 * a preflight, which this server never gives.
 */
function cookieOf(request: FastifyRequest, name: string): string | undefined {
  const { cookie, 'content-type': type } = request.headers
  return cookie && /^application\/json *(;|$)/i.test(type ?? '')
    ? request.server.parseCookie(cookie)[name]
    : undefined
}

const isKey = (value: unknown): value is string =>
  typeof value === 'string' && /^[\w-]{43}$/.test(value)

export const deviceKeyOf = (request: FastifyRequest): string | undefined =>
  [request.headers[DEVICE_KEY_HEADER], cookieOf(request, DEVICE_COOKIE)].find(isKey)

export const guestTokenOf = (request: FastifyRequest): string | undefined =>
  cookieOf(request, GUEST_COOKIE)

/** Left to itself, `clearCookie` names the path "/", where the browser has no such cookie. */
export const clearGuestCookie = (reply: FastifyReply): void =>
  void reply.clearCookie(GUEST_COOKIE, { ...OPTIONS, path: undefined })

/** Ties a sign-in to the calling device. A guest's cookie is their token, and so ends with it. */
export async function keepOnDevice(
  context: Context,
  reply: FastifyReply,
  { token, user }: SignIn,
): Promise<DeviceSignIn> {
  const deviceKey = await context.command(command =>
    rememberDevice(command, { userId: user.id, token }, deviceKeyOf(reply.request)),
  )
  reply.setCookie(DEVICE_COOKIE, deviceKey, OPTIONS)
  if (user.signInMethod === 'guest') reply.setCookie(GUEST_COOKIE, token, OPTIONS)
  else clearGuestCookie(reply)
  return { token, user, deviceKey }
}
