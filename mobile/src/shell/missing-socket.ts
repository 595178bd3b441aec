import { AppState } from 'react-native'
import { isStaff } from '@domain/helper'
import { SECOND } from '@domain/time'
import { usePush } from '@app/alerts/hooks'
import { http } from '@app/api/client'
import { useAccount } from '@app/api/current-account'
import { refreshListenersOf } from '@app/api/live/refresh'
import { isOnline, useConnection } from '@app/api/online'

const ASK_EVERY = 2 * SECOND
/** Longer than a slow link takes to connect. */
const BLOCKED_AFTER_ANSWERS = 4

const isMissed = (): boolean =>
  !usePush.getState().connected &&
  isOnline() &&
  isStaff(useAccount.getState().user) &&
  AppState.currentState === 'active'

/** Keeps the staff's queue moving while calls get through and the live connection does not, and says so. */
export function watchMissingSocket(): () => void {
  let answers = 0
  function noteAnswer(): void {
    answers = isMissed() ? answers + 1 : 0
    if (answers >= BLOCKED_AFTER_ANSWERS) useConnection.setState({ socketBlocked: true })
  }
  function reset(): void {
    answers = 0
    if (useConnection.getState().socketBlocked) useConnection.setState({ socketBlocked: false })
  }

  const asking = setInterval(() => {
    if (!isMissed()) return void (answers = 0)
    refreshListenersOf(['queue', 'profile'])
    if (!useConnection.getState().socketBlocked) http.get('/health').then(noteAnswer, reset)
  }, ASK_EVERY)
  const stopHearing = usePush.subscribe(({ connected }) => connected && reset())

  return () => {
    clearInterval(asking)
    stopHearing()
    reset()
  }
}
