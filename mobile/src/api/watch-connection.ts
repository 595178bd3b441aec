import { focusManager } from '@tanstack/react-query'
import { AppState } from 'react-native'
import { SECOND } from '@domain/time'
import { log } from '@app/lib/log'
import { watchNetwork } from '@app/platform/network'
import { http } from './client'
import { isOnline, useConnection } from './online'
import { queryClient } from './query-client'

const PROBE_EVERY = 2 * SECOND

/** Keeps the Offline state true, and refreshes what is on screen when the server is back. */
export function watchConnection(): () => void {
  let probing: ReturnType<typeof setInterval> | undefined
  // An answer outranks the device's own word, which iOS leaves stale after a spell out of sight.
  const probe = (): void => {
    http.get('/health', undefined, { timeout: 2 * PROBE_EVERY }).then(
      () => useConnection.setState({ hasNetwork: true }),
      () => undefined,
    )
  }
  const probeWhileOffline = (): void => {
    clearInterval(probing)
    if (!isOnline()) probing = setInterval(probe, PROBE_EVERY)
  }
  const followAppState = (): void => focusManager.setFocused(AppState.currentState === 'active')

  // A fetch can fail, and Android can reopen the app's screens, before anything here listens.
  probeWhileOffline()
  followAppState()

  const stopStore = useConnection.subscribe((connection, before) => {
    if (connection.hasNetwork && !before.hasNetwork) probe()
    if (isOnline(connection) === isOnline(before)) return
    log(isOnline(connection) ? 'Back online' : 'Offline')
    probeWhileOffline()
    if (isOnline(connection)) void queryClient.invalidateQueries()
  })
  const stopNetwork = watchNetwork(hasNetwork => useConnection.setState({ hasNetwork }))
  const appState = AppState.addEventListener('change', followAppState)

  return () => {
    clearInterval(probing)
    stopStore()
    stopNetwork()
    appState.remove()
  }
}
