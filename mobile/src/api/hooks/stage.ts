import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query'
import { useEffect } from 'react'
import type { Stage, StageLink } from '@domain/stage'
import { LiveConnection } from '../../push/connection'
import { openSocket } from '../../push/open-socket'
import { refresh } from '../../push/refresh'
import { useAccount } from '../../state/account'
import { createStageLink, fetchStage, fetchStageLink, revokeStageLink } from '../calls/alerts'
import { http } from '../client'
import { useWrite, type Write } from './use-write'
import { HOST_REFRESH_EVERY } from './venues'

const linkKey = (venueId: string): QueryKey => ['stage-link', venueId]
const stageQueryKey = (stageKey: string): QueryKey => ['stage', stageKey]

export const useStageLink = (venueId: string): UseQueryResult<StageLink> =>
  useQuery({ queryKey: linkKey(venueId), queryFn: () => fetchStageLink(http, venueId) })

export const useCreateStageLink = (venueId: string): Write<void, StageLink> =>
  useWrite(() => createStageLink(http, venueId), [linkKey(venueId)])

export const useRevokeStageLink = (venueId: string): Write<void, StageLink> =>
  useWrite(() => revokeStageLink(http, venueId), [linkKey(venueId)])

/** A stage screen has no account, so it has a connection of its own. */
export function useStage(stageKey: string): UseQueryResult<Stage> {
  const serverUrl = useAccount(account => account.serverUrl)
  const stage = useQuery({
    queryKey: stageQueryKey(stageKey),
    queryFn: () => fetchStage(http, stageKey),
    refetchInterval: ({ state }) => state.error?.status !== 404 && HOST_REFRESH_EVERY,
    meta: { persist: false },
  })
  const revoked = stage.error?.status === 404

  useEffect(() => {
    if (revoked) return
    const fetchAgain = (): void => refresh(stageQueryKey(stageKey))
    const connection = new LiveConnection({
      serverUrl,
      credential: { stageKey },
      openSocket,
      onEvent: fetchAgain,
      onDown: fetchAgain,
    })
    connection.listen({ urgent: true })
    connection.connect()
    return () => connection.stop()
  }, [serverUrl, stageKey, revoked])

  return stage
}
