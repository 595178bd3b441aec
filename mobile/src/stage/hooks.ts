import type { UseQueryResult } from '@tanstack/react-query'
import { useEffect } from 'react'
import type { Stage, StageLink } from '@domain/stage'
import { http } from '@app/api/client'
import { useAccount } from '@app/api/current-account'
import {
  declareQuery,
  HOST_REFRESH_EVERY,
  isGone,
  useDeclared,
  type DeclaredQuery,
} from '@app/api/declare-query'
import { LiveConnection } from '@app/api/live/connection'
import { openSocket } from '@app/api/live/open-socket'
import { refresh, refreshAfter } from '@app/api/live/refresh'
import { useWrite, type Write } from '@app/api/write'
import { createStageLink, fetchStage, fetchStageLink, revokeStageLink } from './api'
import { stageKeys } from './keys'

export const stageLinkQuery = (venueId: string): DeclaredQuery<StageLink> =>
  declareQuery({
    key: stageKeys.stageLink(venueId),
    fetch: () => fetchStageLink(http, venueId),
    refresh: { on: [{ type: 'venue', venueId }] },
    stored: true,
  })

const stageQuery = (stageKey: string): DeclaredQuery<Stage> =>
  declareQuery({
    key: stageKeys.stage(stageKey),
    fetch: () => fetchStage(http, stageKey),
    refresh: { on: [{ type: 'queue' }, { type: 'venue' }] },
    stored: false,
  })

export const useStageLink = (venueId: string): UseQueryResult<StageLink> =>
  useDeclared(stageLinkQuery(venueId))

export const useCreateStageLink = (venueId: string): Write<void, StageLink> =>
  useWrite(
    () => createStageLink(http, venueId),
    [stageKeys.stageLink(venueId)],
    () => fetchStageLink(http, venueId).then(link => (link.stageKey ? link : undefined)),
  )

export const useRevokeStageLink = (venueId: string): Write<void, StageLink> =>
  useWrite(
    () => revokeStageLink(http, venueId),
    [stageKeys.stageLink(venueId)],
    () => fetchStageLink(http, venueId).then(link => (link.stageKey ? undefined : link)),
  )

/** A stage screen has no account, so it has a connection of its own. */
export function useStage(stageKey: string): UseQueryResult<Stage> {
  const serverUrl = useAccount(account => account.serverUrl)
  const stage = useDeclared(stageQuery(stageKey), {
    refetchInterval: ({ state }) => !isGone(state.error) && HOST_REFRESH_EVERY,
  })
  const revoked = isGone(stage.error)

  useEffect(() => {
    if (revoked) return
    const connection = new LiveConnection({
      serverUrl,
      credential: { stageKey },
      openSocket,
      onEvent: refreshAfter,
      onDown: () => refresh(stageKeys.stage(stageKey)),
    })
    connection.listen({ urgent: true })
    connection.connect()
    return () => connection.stop()
  }, [serverUrl, stageKey, revoked])

  return stage
}
