import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import type {
  BlockedPatron,
  PutBackInput,
  RequestInput,
  Singer,
  SongRequest,
} from '@domain/request'
import {
  addWalkUp,
  blockPatron,
  fetchBlocked,
  fetchSessionRequests,
  fetchSingers,
  putBack,
  restoreQueue,
  unblockPatron,
} from '../calls/queue'
import { http } from '../client'
import { keys } from '../keys'
import { useWrite, type Write } from './use-write'
import { HOST_REFRESH_EVERY } from './venues'

const BLOCKED = [...keys.nights, 'blocked']

export const sessionRequestsKey = (sessionId: string): string[] => [
  ...keys.session(sessionId),
  'requests',
]

/** `visible` is false while another screen covers this one, which stops the polling. */
export const useSessionRequests = (
  sessionId: string,
  visible: boolean,
): UseQueryResult<SongRequest[]> =>
  useQuery({
    queryKey: sessionRequestsKey(sessionId),
    queryFn: () => fetchSessionRequests(http, sessionId),
    refetchInterval: visible && HOST_REFRESH_EVERY,
  })

export const useSingers = (sessionId: string, visible: boolean): UseQueryResult<Singer[]> =>
  useQuery({
    queryKey: [...keys.session(sessionId), 'singers'],
    queryFn: () => fetchSingers(http, sessionId),
    refetchInterval: visible && HOST_REFRESH_EVERY,
  })

export const useBlocked = (): UseQueryResult<BlockedPatron[]> =>
  useQuery({ queryKey: BLOCKED, queryFn: () => fetchBlocked(http) })

/** Takes the session's id. */
export const useRestoreQueue = (): Write<string, SongRequest[]> =>
  useWrite(sessionId => restoreQueue(http, sessionId), [keys.nights])

export const usePutBack = (requestId: string): Write<PutBackInput, SongRequest> =>
  useWrite(input => putBack(http, requestId, input), [keys.nights])

export const useAddWalkUp = (): Write<Required<RequestInput>, SongRequest> =>
  useWrite(request => addWalkUp(http, request), [keys.nights])

/** Takes the patron's id. */
export const useBlock = (): Write<string, unknown> =>
  useWrite(patronId => blockPatron(http, patronId), [keys.nights])

/** Takes the patron's id. */
export const useUnblock = (): Write<string, unknown> =>
  useWrite(patronId => unblockPatron(http, patronId), [BLOCKED])
