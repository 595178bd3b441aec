import { alertDevice } from '../platform/alerts'
import { useAccount } from '../state/account'
import { AccountListener, readPermission } from './account-listener'
import { testAlert } from './alert'
import { loadAlertMemory } from './device-records'

let listener: AccountListener | null = null

async function followAccount(): Promise<void> {
  listener?.stop()
  listener = null
  const { serverUrl, token } = useAccount.getState()
  if (!token) return
  const memory = await loadAlertMemory()
  if (token === useAccount.getState().token) {
    listener ??= new AccountListener(serverUrl, token, memory)
  }
}

/**
 * Listens for whoever is signed in, from now on. It lives outside React, because Android unmounts
 * the screens of an app whose foreground service is still running.
 */
export function startListening(): void {
  alertDevice.install()
  useAccount.subscribe(({ token }, before) => {
    if (token !== before.token) void followAccount()
  })
}

export async function askPermission(): Promise<void> {
  await listener?.push.requestPermission()
  await readPermission()
}

export const closeAlert = (key: string): void => listener?.desk.close(key)

export const sendTestAlert = (): void => listener?.desk.present(testAlert())
