import { QueryObserver } from '@tanstack/react-query'
import { profileQuery } from '@app/account/hooks'
import { updateUser, useAccount } from '@app/api/current-account'
import { followQueries } from '@app/api/live/follow-queries'
import { queryClient } from '@app/api/query-client'
import { alertDevice } from '@app/platform/alerts'
import { AccountListener, loadAlertMemory, readPermission } from './account-listener'
import { testAlert } from './alert'
import { usePush } from './hooks'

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
  alertDevice.install(soundNeedsTap => usePush.setState({ soundNeedsTap }))
  followQueries()
  useAccount.subscribe(({ token }, before) => {
    if (token !== before.token) void followAccount()
  })
}

export async function askPermission(): Promise<void> {
  await listener?.push.requestPermission()
  await readPermission()
}

export const closeAlert = (key: string): void => listener?.presenter.close(key)

export const sendTestAlert = (): void => listener?.presenter.present(testAlert())
