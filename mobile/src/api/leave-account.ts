import { endAccount } from '../state/account'
import { createHttp } from './http'
import { sendSignOut } from './this-device'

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
