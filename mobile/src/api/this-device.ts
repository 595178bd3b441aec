// What this device keeps beyond one sign-in: the key by which each server knows it, and the
// sign-outs that a server has yet to hear of.
import type { DeviceSignIn } from '@domain/account'
import { keychain, USES_COOKIES } from '../platform/keychain'
import { startAccount, useAccount } from '../state/account'
import { isOnline, useConnection } from '../state/connection'
import { takeTurns } from '../take-turns'
import { renewDevice, resumeGuest, signOut } from './calls/account'
import { http } from './client'
import { createHttp, type ApiError } from './http'

/** One key a server, so that no server can pass for this device at another. */
const keyName = (serverUrl: string): string => `device-key ${serverUrl}`

export const readDeviceKey = (): Promise<string | null> =>
  keychain.read(keyName(useAccount.getState().serverUrl))

/** Makes a call that returns a sign-in, with this device's key, and keeps the key that comes back. */
export async function withDeviceKey<Reply extends DeviceSignIn | null>(
  call: (deviceKey: string | null) => Promise<Reply>,
): Promise<Reply> {
  const { serverUrl } = useAccount.getState()
  const deviceKey = await readDeviceKey()
  // The user can move to another server while the keychain is read.
  const reply = await call(serverUrl === useAccount.getState().serverUrl ? deviceKey : null)
  if (reply?.deviceKey && reply.deviceKey !== deviceKey) {
    await keychain.write(reply.deviceKey, keyName(serverUrl))
  }
  return reply
}

interface SignOut {
  serverUrl: string
  token: string
}

const SIGN_OUTS = 'sign-outs'
const inTurn = takeTurns()

const readSignOuts = async (): Promise<SignOut[]> =>
  JSON.parse((await keychain.read(SIGN_OUTS)) ?? '[]')

const changeSignOuts = (change: (unsent: SignOut[]) => SignOut[]): Promise<void> =>
  inTurn(async () => keychain.write(JSON.stringify(change(await readSignOuts())), SIGN_OUTS))

async function send(leaving: SignOut): Promise<void> {
  const isEnded = await signOut(createHttp(() => leaving)).then(
    () => true,
    (error: ApiError) => error.status === 401,
  )
  if (isEnded) await changeSignOuts(unsent => unsent.filter(({ token }) => token !== leaving.token))
}

/** Ends a token at its server: now, or when that next answers. Until then its cookie still works. */
export async function endToken(leaving: SignOut): Promise<void> {
  await changeSignOuts(unsent => [...unsent, leaving])
  void send(leaving)
}

/** Renews the cookies of whoever is signed in, or brings back a guest whose storage was cleared. */
async function greetServer(): Promise<void> {
  const { serverUrl, token } = useAccount.getState()
  if (token) return void (await withDeviceKey(deviceKey => renewDevice(http, deviceKey)))
  if (!USES_COOKIES || (await readSignOuts()).length > 0) return
  const guest = await withDeviceKey(deviceKey => resumeGuest(http, deviceKey))
  if (guest && !useAccount.getState().token) await startAccount(guest, serverUrl)
}

/** Runs when the app opens, and again whenever the server is back. Returns a function that stops it. */
export function keepDeviceKnown(): () => void {
  let greeted = false
  async function catchUp(): Promise<void> {
    for (const leaving of await readSignOuts()) void send(leaving)
    if (greeted) return
    await greetServer()
    greeted = true
  }
  const attempt = (): void => void catchUp().catch(() => undefined)
  attempt()
  return useConnection.subscribe((connection, before) => {
    if (isOnline(connection) && !isOnline(before)) attempt()
  })
}
