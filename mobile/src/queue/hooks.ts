import type { UseQueryResult } from '@tanstack/react-query'
import { queueOf, type RestoreOffer } from '@domain/queue'
import type { BlockedPatron, PutBackInput, Singer, SongRequest, WalkUpInput } from '@domain/request'
import { http } from '@app/api/client'
import {
  declareQuery,
  HOST_REFRESH_EVERY,
  useDeclared,
  type DeclaredQuery,
} from '@app/api/declare-query'
import { ApiError, offlineError } from '@app/api/http'
import { keyGroups } from '@app/api/keys'
import { isOnline } from '@app/api/online'
import { queryClient } from '@app/api/query-client'
import { sendWrite, useWrite, type Write } from '@app/api/write'
import { createSerialRunner } from '@app/lib/async'
import { changeRequest } from '@app/requests/api'
import {
  addWalkUp,
  applyFairOrder,
  blockPatron,
  fetchBlocked,
  fetchRestoreOffer,
  fetchSessionRequests,
  fetchSingers,
  finishSinging,
  moveRequest,
  notifyNext,
  putBack,
  restoreQueue,
  startAfresh,
  unblockPatron,
} from './api'
import { applyChange, hasHappened, isInFairOrder, type QueueChange } from './changes'
import { queueKeys } from './keys'

export const sessionRequestsQuery = (sessionId: string): DeclaredQuery<SongRequest[]> =>
  declareQuery({
    key: queueKeys.sessionRequests(sessionId),
    fetch: () => fetchSessionRequests(http, sessionId),
    refresh: { on: [{ type: 'queue', sessionId }, { type: 'venue' }] },
    stored: true,
  })

export const singersQuery = (sessionId: string): DeclaredQuery<Singer[]> =>
  declareQuery({
    key: queueKeys.singers(sessionId),
    fetch: () => fetchSingers(http, sessionId),
    refresh: { on: [{ type: 'queue', sessionId }, { type: 'blocks' }] },
    stored: true,
  })

export const blockedQuery = declareQuery({
  key: queueKeys.blocked,
  fetch: () => fetchBlocked(http),
  refresh: { on: [{ type: 'blocks' }] },
  stored: true,
})

export const restoreOfferQuery = (sessionId: string): DeclaredQuery<RestoreOffer> =>
  declareQuery({
    key: queueKeys.restoreOffer(sessionId),
    fetch: () => fetchRestoreOffer(http, sessionId),
    refresh: { on: [{ type: 'queue', sessionId }, { type: 'blocks' }] },
    stored: false,
  })

/** `visible` is false while another screen covers this one, which stops the polling. */
export const useSessionRequests = (
  sessionId: string,
  visible: boolean,
): UseQueryResult<SongRequest[]> =>
  useDeclared(sessionRequestsQuery(sessionId), { refetchInterval: visible && HOST_REFRESH_EVERY })

export const useSingers = (sessionId: string, visible: boolean): UseQueryResult<Singer[]> =>
  useDeclared(singersQuery(sessionId), { refetchInterval: visible && HOST_REFRESH_EVERY })

export const useRestoreOffer = (sessionId: string): UseQueryResult<RestoreOffer> =>
  useDeclared(restoreOfferQuery(sessionId))

function send(sessionId: string, change: QueueChange): Promise<unknown> {
  // The change before this one may have timed out while this one waited its turn.
  if (!isOnline()) return Promise.reject(offlineError())
  switch (change.kind) {
    case 'status': {
      const { status, reason, shownName, shownPartner } = change
      return changeRequest(http, change.requestId, { status, reason, shownName, shownPartner })
    }
    case 'move':
      return moveRequest(http, change.requestId, change.move)
    case 'notify': {
      const { requestId, sungRequestId, onStage } = change
      return notifyNext(http, { sessionId, requestId, sungRequestId, onStage })
    }
    case 'onStage':
      return notifyNext(http, { sessionId, sungRequestId: change.requestId, onStage: true })
    case 'offStage':
      return finishSinging(http, change.requestId)
  }
}

const runSerially = createSerialRunner()

/** A read that began earlier would bring the old list back, so it is dropped. */
async function showList(
  sessionId: string,
  update: (cached: SongRequest[]) => SongRequest[],
): Promise<void> {
  const queryKey = queueKeys.sessionRequests(sessionId)
  await queryClient.cancelQueries({ queryKey })
  queryClient.setQueryData<SongRequest[]>(queryKey, cached => cached && update(cached))
}

/** Resolves once the read that follows a write is in. */
export const listRefreshed = (sessionId: string): Promise<void> =>
  queryClient.refetchQueries(
    { queryKey: queueKeys.sessionRequests(sessionId) },
    { cancelRefetch: false },
  )

async function isOnServer(sessionId: string, change: QueueChange): Promise<boolean> {
  const requests = await fetchSessionRequests(http, sessionId)
  await showList(sessionId, () => requests)
  return hasHappened(requests, change)
}

/** 'already' is a change that was refused only because another device had just made it. */
export type ChangeResult = 'now' | 'already'

/**
 * Sends changes one at a time, since each was made on a screen that showed the one before. It is
 * not a mutation, whose every state would draw the queue again in the middle of a drop.
 */
export async function sendQueueChange(
  sessionId: string,
  change: QueueChange,
  onUnanswered?: (unansweredError: ApiError) => void,
): Promise<ChangeResult> {
  async function write(): Promise<ChangeResult> {
    await runSerially(() => send(sessionId, change))
    await showList(sessionId, cached => applyChange(cached, change))
    return 'now'
  }
  const findResult = async (): Promise<ChangeResult | undefined> =>
    (await isOnServer(sessionId, change)) ? 'now' : undefined

  try {
    return await sendWrite(write, findResult, onUnanswered)
  } catch (error) {
    const isConflict = error instanceof ApiError && error.status === 409
    if (isConflict && (await isOnServer(sessionId, change).catch(() => false))) return 'already'
    throw error
  } finally {
    void queryClient.invalidateQueries({ queryKey: keyGroups.nights })
  }
}

export const useFairOrder = (sessionId: string): Write<void, SongRequest[]> =>
  useWrite(
    () => applyFairOrder(http, sessionId),
    [keyGroups.nights],
    async () => {
      const requests = await fetchSessionRequests(http, sessionId)
      return isInFairOrder(requests) ? queueOf(requests) : undefined
    },
  )

function useOfferAnswer(sessionId: string, answer: typeof restoreQueue): Write<void, unknown> {
  return useWrite<void, unknown>(
    () => answer(http, sessionId),
    [keyGroups.nights, keyGroups.venues],
    async () => ((await fetchRestoreOffer(http, sessionId)).returning === 0 ? null : undefined),
  )
}

export const useRestoreQueue = (sessionId: string): Write<void, unknown> =>
  useOfferAnswer(sessionId, restoreQueue)

export const useStartAfresh = (sessionId: string): Write<void, unknown> =>
  useOfferAnswer(sessionId, startAfresh)

export const usePutBack = ({ id, sessionId }: SongRequest): Write<PutBackInput, SongRequest> =>
  useWrite(
    (input: PutBackInput) => putBack(http, id, input),
    [keyGroups.nights],
    async input =>
      (await fetchSessionRequests(http, sessionId)).find(request => request.id === input.id),
  )

export const useAddWalkUp = (): Write<WalkUpInput, SongRequest> =>
  useWrite(request => addWalkUp(http, request), [keyGroups.nights])

const findBlock = async (patronId: string): Promise<BlockedPatron | undefined> =>
  (await fetchBlocked(http)).find(blocked => blocked.patronId === patronId)

/** Takes the patron's id. */
export const useBlock = (): Write<string, unknown> =>
  useWrite(patronId => blockPatron(http, patronId), [keyGroups.nights], findBlock)

/** Takes the patron's id. */
export const useUnblock = (): Write<string, unknown> =>
  useWrite(
    patronId => unblockPatron(http, patronId),
    [queueKeys.blocked],
    async patronId => ((await findBlock(patronId)) ? undefined : null),
  )
