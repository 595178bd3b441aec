import type { UseQueryResult } from '@tanstack/react-query'
import type { BulkRejection, NewcomerPause } from '@domain/moderation'
import { http } from '@app/api/client'
import { declareQuery, useDeclared } from '@app/api/declare-query'
import { keyGroups } from '@app/api/keys'
import { useWrite, type Write } from '@app/api/write'
import { fetchNewcomerPause, fetchSessionRequests, pauseNewcomers, rejectMany } from './api'
import { queueKeys } from './keys'

export const useNewcomerPause = (sessionId: string): UseQueryResult<NewcomerPause> =>
  useDeclared(
    declareQuery({
      key: queueKeys.newcomerPause(sessionId),
      fetch: () => fetchNewcomerPause(http, sessionId),
      refresh: { on: [{ type: 'blocks' }], instants: ({ endsAt }) => [endsAt] },
      stored: false,
    }),
  )

export const usePauseNewcomers = (sessionId: string): Write<boolean, NewcomerPause> =>
  useWrite(
    paused => pauseNewcomers(http, sessionId, paused),
    [keyGroups.nights],
    async paused => {
      const pause = await fetchNewcomerPause(http, sessionId)
      return paused === (pause.endsAt !== null) ? pause : undefined
    },
  )

/** Gives how many were rejected. */
export const useRejectMany = (): Write<BulkRejection, number> =>
  useWrite(
    rejection => rejectMany(http, rejection),
    [keyGroups.nights],
    async ({ sessionId, requestIds }) => {
      const listed = new Set(requestIds)
      const requests = await fetchSessionRequests(http, sessionId)
      const rejected = requests.filter(({ id, status }) => listed.has(id) && status === 'rejected')
      return rejected.length || undefined
    },
  )
