import { endAccount, useAccount } from '../state/account'
import { signOut } from './calls/account'
import { createHttp } from './http'

/** Signs out at once, offline too, and optionally moves to another server. */
export async function leaveAccount(nextServerUrl?: string): Promise<void> {
  const leaving = useAccount.getState()
  // A token that the server never hears about is on no device, and lapses unused.
  if (leaving.token) signOut(createHttp(() => leaving)).catch(() => undefined)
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
