import { create } from 'zustand'
import type { CallAnswer, SongRequest } from '@domain/request'
import { SECOND } from '@domain/time'
import { http } from '@app/api/client'
import { useAccount } from '@app/api/current-account'
import { useWrite, type Write } from '@app/api/write'
import type { Alert, Permission } from '@app/platform/alert-device'
import { fetchMyRequests } from '@app/requests/api'
import { requestKeys } from '@app/requests/keys'
import { answerCall } from './api'
import type { PocketRing } from './pocket/pocket-ring'
import { POCKET_OFF, type PocketState } from './pocket/state'
import { obstacleOf, type Obstacle } from './wording'

interface PushState {
  /** Null until the system has said. */
  permission: Permission | null
  connected: boolean
  /** A browser makes no sound on a page that has not been tapped since it loaded. */
  soundNeedsTap: boolean
  alerts: Alert[]
  /** The singer's live request that will be called first. */
  awaited: SongRequest | undefined
  /** Null until its script, which comes with My Requests, has been used. */
  pocket: PocketRing | null
  pocketState: PocketState
}

export const usePush = create<PushState>(() => ({
  permission: null,
  connected: false,
  soundNeedsTap: false,
  alerts: [],
  awaited: undefined,
  pocket: null,
  pocketState: POCKET_OFF,
}))

const POLL_EVERY = 30 * SECOND

export function useAlertObstacle(): Obstacle {
  const switchedOn = useAccount(account => account.user?.pushEnabled ?? true)
  const permission = usePush(push => push.permission)
  return obstacleOf(switchedOn, permission)
}

/** For `useMyRequests`: a singer who will get no notification is kept up to date by polling too. */
export const useRequestPollInterval = (): number | undefined =>
  useAlertObstacle() ? POLL_EVERY : undefined

export const useAnswerCall = (requestId: string): Write<CallAnswer, unknown> =>
  useWrite(
    answer => answerCall(http, requestId, answer),
    [requestKeys.myRequests],
    async answer =>
      (await fetchMyRequests(http)).find(
        ({ id, call }) => id === requestId && call?.answer === answer,
      ),
  )
