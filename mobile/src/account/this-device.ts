// What this device keeps beyond one sign-in: the key by which each server knows it, and in a browser
// the cookie that brings a guest back.
import type { DeviceSignIn } from '@domain/account'
import { http } from '@app/api/client'
import { endAccount, startAccount, useAccount } from '@app/api/current-account'
import { createHttp, type ApiError } from '@app/api/http'
import { isOnline, useConnection } from '@app/api/online'
import { keychain, USES_COOKIES } from '@app/platform/keychain'
import { renewDevice, resumeGuest, signOut } from './api'

/** One key a server, so that no server can pass for this device at another. */
const keyName = (serverUrl: string): string => `device-key ${serverUrl}`

export const readDeviceKey = (): Promise<string | null> =>
  keychain.read(keyName(useAccount.getState().serverUrl))

/** Sends a sign-in with this device's key, and keeps the key that comes back. */
export async function withDeviceKey<Reply extends DeviceSignIn | null>(
  send: (deviceKey: string | null) => Promise<Reply>,
): Promise<Reply> {
  const { serverUrl } = useAccount.getState()
  const deviceKey = await readDeviceKey()
  // The user can move to another server while the keychain is read.
  const reply = await send(serverUrl === useAccount.getState().serverUrl ? deviceKey : null)
  if (reply?.deviceKey && reply.deviceKey !== deviceKey) {
    await keychain.write(reply.deviceKey, keyName(serverUrl))
  }
  return reply
}

/** The token of a guest who has signed out, until the server has heard. Their cookie works till then. */
const LEAVING_GUEST = 'leaving-guest'

/** Resolves to whether the token has ended. */
export const endToken = (serverUrl: string, token: string): Promise<boolean> =>
  signOut(createHttp(() => ({ serverUrl, token }))).then(
    () => true,
    (error: ApiError) => error.status === 401,
  )

async function endLeavingGuest(): Promise<void> {
  const token = await keychain.read(LEAVING_GUEST)
  if (token && (await endToken(useAccount.getState().serverUrl, token))) {
    await keychain.write('', LEAVING_GUEST)
  }
}

/** Any other token that the server never hears about is on no device, and lapses unused. */
export async function sendSignOut(): Promise<void> {
  const { serverUrl, token, user } = useAccount.getState()
  if (!token) return
  if (!USES_COOKIES || user?.signInMethod !== 'guest') return void endToken(serverUrl, token)
  await keychain.write(token, LEAVING_GUEST)
  await endLeavingGuest()
}

/** Renews the cookies of whoever is signed in, or brings back a guest whose storage was cleared. */
async function renewOrResume(): Promise<void> {
  const { serverUrl, token } = useAccount.getState()
  if (token) return void (await withDeviceKey(deviceKey => renewDevice(http, deviceKey)))
  if (!USES_COOKIES || (await keychain.read(LEAVING_GUEST))) return
  const guest = await withDeviceKey(deviceKey => resumeGuest(http, deviceKey))
  if (guest && !useAccount.getState().token) await startAccount(guest, serverUrl)
}

let renewal: Promise<void> | null = null

/** Does that once, or again after it has failed. */
export async function settleDevice(): Promise<void> {
  await endLeavingGuest()
  await (renewal ??= renewOrResume().catch(error => {
    renewal = null
    throw error
  }))
}

/** Runs when the app opens, and again whenever the server is back. Returns a function that stops it. */
export function keepDeviceKnown(): () => void {
  const attempt = (): void => void settleDevice().catch(() => undefined)
  renewal = null
  attempt()
  const stops = [
    useConnection.subscribe((connection, before) => {
      if (isOnline(connection) && !isOnline(before)) attempt()
    }),
    // Only the server can clear the cookie of a guest whose token has ended elsewhere.
    useAccount.subscribe(({ token }, before) => {
      if (token || before.user?.signInMethod !== 'guest') return
      renewal = null
      attempt()
    }),
  ]
  return () => stops.forEach(stop => stop())
}

/** Signs out at once, offline too, and optionally moves to another server. */
export async function leaveAccount(nextServerUrl?: string): Promise<void> {
  void sendSignOut()
  await endAccount(nextServerUrl)
}

/** Rejects unless one of our servers answers there. It is sent no token. */
export async function checkServer(serverUrl: string): Promise<void> {
  await createHttp(() => ({ serverUrl, token: null }))
    .get('/health')
    .catch(() => {
      throw new Error(`No Karaoke Request server answered at ${serverUrl}.`)
    })
}
