import { QueryObserver } from '@tanstack/react-query'
import { profileQuery } from '../api/hooks/account'
import { queryClient } from '../api/query-client'
import { alertDevice } from '../platform/alerts'
import { updateUser, useAccount } from '../state/account'
import { AccountListener, readPermission } from './account-listener'
import { testAlert } from './alert'
import { loadAlertMemory } from './device-records'
import { followQueries } from './follow-queries'

let listener: AccountListener | null = null
let stopFollowingProfile: (() => void) | undefined

/** Brings in what another device changed. */
const followProfile = (): (() => void) =>
  new QueryObserver(queryClient, profileQuery).subscribe(({ data, isSuccess, isFetching }) => {
    if (isSuccess && !isFetching) void updateUser(data)
  })

async function followAccount(): Promise<void> {
  listener?.stop()
  listener = null
  stopFollowingProfile?.()
  const { serverUrl, token } = useAccount.getState()
  if (!token) return
  const memory = await loadAlertMemory()
  if (listener || token !== useAccount.getState().token) return
  listener = new AccountListener(serverUrl, token, memory)
  stopFollowingProfile = followProfile()
}

/**
 * Listens for whoever is signed in, from now on. It lives outside React, because Android unmounts
 * the screens of an app whose foreground service is still running.
 */
export function startListening(): void {
  alertDevice.install()
  followQueries()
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
