import type { UseQueryResult } from '@tanstack/react-query'
import { useEffect } from 'react'
import type { Stage, StageLink } from '@domain/stage'
import { LiveConnection } from '../../push/connection'
import { openSocket } from '../../push/open-socket'
import { refresh, refreshAfter } from '../../push/refresh'
import { useAccount } from '../../state/account'
import { createStageLink, fetchStage, fetchStageLink, revokeStageLink } from '../calls/alerts'
import { http } from '../client'
import { declareQuery, isGone, useDeclared, type DeclaredQuery } from '../declare-query'
import { keys } from '../keys'
import { useWrite, type Write } from './use-write'
import { HOST_REFRESH_EVERY } from './venues'

export const stageLinkQuery = (venueId: string): DeclaredQuery<StageLink> =>
  declareQuery({
    key: keys.stageLink(venueId),
    fetch: () => fetchStageLink(http, venueId),
    refresh: { on: [{ type: 'venue', venueId }] },
    stored: true,
  })

export const stageQuery = (stageKey: string): DeclaredQuery<Stage> =>
  declareQuery({
    key: keys.stage(stageKey),
    fetch: () => fetchStage(http, stageKey),
    refresh: { on: [{ type: 'queue' }, { type: 'venue' }] },
    stored: false,
  })

export const useStageLink = (venueId: string): UseQueryResult<StageLink> =>
  useDeclared(stageLinkQuery(venueId))

export const useCreateStageLink = (venueId: string): Write<void, StageLink> =>
  useWrite(
    () => createStageLink(http, venueId),
    [keys.stageLink(venueId)],
    () => fetchStageLink(http, venueId).then(link => (link.stageKey ? link : undefined)),
  )

export const useRevokeStageLink = (venueId: string): Write<void, StageLink> =>
  useWrite(
    () => revokeStageLink(http, venueId),
    [keys.stageLink(venueId)],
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
      onDown: () => refresh(keys.stage(stageKey)),
    })
    connection.listen({ urgent: true })
    connection.connect()
    return () => connection.stop()
  }, [serverUrl, stageKey, revoked])

  return stage
}
