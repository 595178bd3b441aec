import type { UseQueryResult } from '@tanstack/react-query'
import type {
  BlockedPatron,
  PutBackInput,
  RequestInput,
  Singer,
  SongRequest,
} from '@domain/request'
import { isOnline } from '../../state/connection'
import { takeTurns } from '../../take-turns'
import {
  addWalkUp,
  applyFairOrder,
  blockPatron,
  fetchBlocked,
  fetchSessionRequests,
  fetchSingers,
  notifyNext,
  putBack,
  reorderQueue,
  restoreQueue,
  unblockPatron,
} from '../calls/queue'
import { changeRequest } from '../calls/requests'
import { http } from '../client'
import { declareQuery, useDeclared, type DeclaredQuery } from '../declare-query'
import { offlineError } from '../http'
import { keys } from '../keys'
import { queryClient } from '../query-client'
import { foresee, type QueueChange } from '../queue-changes'
import { useWrite, type Write } from './use-write'
import { HOST_REFRESH_EVERY } from './venues'

export const sessionRequestsQuery = (sessionId: string): DeclaredQuery<SongRequest[]> =>
  declareQuery({
    key: keys.sessionRequests(sessionId),
    fetch: () => fetchSessionRequests(http, sessionId),
    refresh: { on: [{ type: 'queue', sessionId }] },
    stored: true,
  })

export const singersQuery = (sessionId: string): DeclaredQuery<Singer[]> =>
  declareQuery({
    key: keys.singers(sessionId),
    fetch: () => fetchSingers(http, sessionId),
    refresh: { on: [{ type: 'queue', sessionId }, { type: 'blocks' }] },
    stored: true,
  })

export const blockedQuery = declareQuery({
  key: keys.blocked,
  fetch: () => fetchBlocked(http),
  refresh: { on: [{ type: 'blocks' }] },
  stored: true,
})

/** `visible` is false while another screen covers this one, which stops the polling. */
export const useSessionRequests = (
  sessionId: string,
  visible: boolean,
): UseQueryResult<SongRequest[]> =>
  useDeclared(sessionRequestsQuery(sessionId), { refetchInterval: visible && HOST_REFRESH_EVERY })

export const useSingers = (sessionId: string, visible: boolean): UseQueryResult<Singer[]> =>
  useDeclared(singersQuery(sessionId), { refetchInterval: visible && HOST_REFRESH_EVERY })

export const useBlocked = (): UseQueryResult<BlockedPatron[]> => useDeclared(blockedQuery)

function send(sessionId: string, change: QueueChange): Promise<unknown> {
  // The change before this one may have timed out while this one waited its turn.
  if (!isOnline()) return Promise.reject(offlineError())
  switch (change.kind) {
    case 'status':
      return changeRequest(http, change.requestId, { status: change.status, reason: change.reason })
    case 'order':
      return reorderQueue(http, sessionId, change.requestIds)
    case 'notify': {
      const { requestId, sungRequestId } = change
      return notifyNext(http, { sessionId, requestId, sungRequestId })
    }
  }
}

const inTurn = takeTurns()

/**
 * Sends changes one at a time, since each was made on a screen that showed the one before. It is
 * not a mutation, whose every state would draw the queue again in the middle of a drop.
 */
export async function sendQueueChange(sessionId: string, change: QueueChange): Promise<void> {
  try {
    await inTurn(() => send(sessionId, change))
    // A read that began before the change would bring the old list back.
    const queryKey = keys.sessionRequests(sessionId)
    await queryClient.cancelQueries({ queryKey })
    queryClient.setQueryData<SongRequest[]>(queryKey, cached => cached && foresee(cached, change))
  } finally {
    void queryClient.invalidateQueries({ queryKey: keys.nights })
  }
}

export const useFairOrder = (sessionId: string): Write<void, SongRequest[]> =>
  useWrite(() => applyFairOrder(http, sessionId), [keys.nights])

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
  useWrite(patronId => unblockPatron(http, patronId), [keys.blocked])
