// A device key outlasts sign-out, so that a browser or phone is known again. It opens no account.
import { DAY } from '@domain/time'
import type { Command } from '../context'
import type { Db } from '../db/store'
import { hashSecret, newSecret } from './tokens'

/** The longest that a browser keeps a cookie. */
export const DEVICE_LIFETIME = 400 * DAY
const MAX_DEVICES_AN_ACCOUNT = 20

/** Notes which device holds a token. Returns its key, which is new if it brought none. */
export async function rememberDevice(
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
