import type { UseQueryResult } from '@tanstack/react-query'
import type { BulkRejection, NewcomerPause } from '@domain/moderation'
import type { SongRequest } from '@domain/request'
import { fetchNewcomerPause, pauseNewcomers, rejectMany } from '../calls/pranks'
import { fetchSessionRequests } from '../calls/queue'
import { changeRequest } from '../calls/requests'
import { http } from '../client'
import { declareQuery, useDeclared } from '../declare-query'
import { keys } from '../keys'
import { useWrite, type Write } from './use-write'

export const useNewcomerPause = (sessionId: string): UseQueryResult<NewcomerPause> =>
  useDeclared(
    declareQuery({
      key: keys.newcomerPause(sessionId),
      fetch: () => fetchNewcomerPause(http, sessionId),
      refresh: { on: [{ type: 'blocks' }], instants: ({ endsAt }) => [endsAt] },
      stored: false,
    }),
  )

export const usePauseNewcomers = (sessionId: string): Write<boolean, NewcomerPause> =>
  useWrite(
    paused => pauseNewcomers(http, sessionId, paused),
    [keys.nights],
    async paused => {
      const pause = await fetchNewcomerPause(http, sessionId)
      return paused === (pause.endsAt !== null) ? pause : undefined
    },
  )

/** Gives how many were rejected. */
export const useRejectMany = (): Write<BulkRejection, number> =>
  useWrite(
    rejection => rejectMany(http, rejection),
    [keys.nights],
    async ({ sessionId, requestIds }) => {
      const listed = new Set(requestIds)
      const requests = await fetchSessionRequests(http, sessionId)
      const rejected = requests.filter(({ id, status }) => listed.has(id) && status === 'rejected')
      return rejected.length || undefined
    },
  )

/** The host's edit of a name, which is also how they approve one. */
export const useNameSinger = ({ id, sessionId }: SongRequest): Write<string, SongRequest> =>
  useWrite(
    singerName => changeRequest(http, id, { singerName }),
    [keys.nights],
    async singerName =>
      (await fetchSessionRequests(http, sessionId)).find(
        saved =>
          saved.id === id && saved.singerName === singerName && !saved.renamed?.awaitsApproval,
      ),
  )
