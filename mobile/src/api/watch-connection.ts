import { focusManager } from '@tanstack/react-query'
import { AppState } from 'react-native'
import { SECOND } from '@domain/time'
import { log } from '../log'
import { watchNetwork } from '../platform/network'
import { isOnline, useConnection } from '../state/connection'
import { http } from './client'
import { queryClient } from './query-client'

const PROBE_EVERY = 2 * SECOND

/** Keeps the Offline state true, and refreshes what is on screen when the server is back. */
export function watchConnection(): () => void {
  let probing: ReturnType<typeof setInterval> | undefined
  const probe = (): void => {
    http.send({ url: '/health', timeout: 2 * PROBE_EVERY }).catch(() => undefined)
  }

  const stopStore = useConnection.subscribe((connection, before) => {
    if (connection.hasNetwork && !before.hasNetwork) probe()
    if (isOnline(connection) === isOnline(before)) return
    log(isOnline(connection) ? 'Back online' : 'Offline')
    clearInterval(probing)
    if (isOnline(connection)) void queryClient.invalidateQueries()
    else probing = setInterval(probe, PROBE_EVERY)
  })
  const stopNetwork = watchNetwork(hasNetwork => useConnection.setState({ hasNetwork }))
  const appState = AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  )

  return () => {
    clearInterval(probing)
    stopStore()
    stopNetwork()
    appState.remove()
  }
}
