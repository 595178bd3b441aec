import { SECOND } from '@domain/time'
import { usePush } from '../../push/push-state'
import { useAccount } from '../../state/account'
import { obstacleOf, type Obstacle } from './alert-wording'

const POLL_EVERY = 30 * SECOND

export function useAlertObstacle(): Obstacle {
  const switchedOn = useAccount(account => account.user?.pushEnabled ?? true)
  const permission = usePush(push => push.permission)
  return obstacleOf(switchedOn, permission)
}

/** For `useMyRequests`: a singer who will get no notification is kept up to date by polling too. */
export const useRequestPollInterval = (): number | undefined =>
  useAlertObstacle() ? POLL_EVERY : undefined
