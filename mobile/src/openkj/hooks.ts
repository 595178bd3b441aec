import type { UseQueryResult } from '@tanstack/react-query'
import type { NewOpenkjKey, OpenkjStatus, TakenRequest } from '@domain/openkj'
import type { SongRequest } from '@domain/request'
import { MINUTE } from '@domain/time'
import { http } from '@app/api/client'
import { declareQuery, HOST_REFRESH_EVERY, useDeclared } from '@app/api/declare-query'
import { useWrite, type Write } from '@app/api/write'
import { fetchOpenkjStatus, fetchTaken, listAgain, makeOpenkjKey, revokeOpenkjKey } from './api'
import { openkjKeys } from './keys'

export const useOpenkjStatus = (): UseQueryResult<OpenkjStatus> =>
  useDeclared(
    declareQuery({
      key: openkjKeys.status,
      fetch: () => fetchOpenkjStatus(http),
      refresh: { on: [{ type: 'openkj' }], everyMs: HOST_REFRESH_EVERY },
      stored: false,
    }),
  )

/** The key is null where the reply was lost: the server keeps only its hash. */
export type NewKey = Pick<NewOpenkjKey, 'createdAt'> & { key: string | null }

/** Takes the status as it was, to tell a new key from the last. */
export const useMakeKey = (): Write<OpenkjStatus, NewKey> =>
  useWrite<OpenkjStatus, NewKey>(
    () => makeOpenkjKey(http),
    [openkjKeys.status],
    async before => {
      const { createdAt } = await fetchOpenkjStatus(http)
      return createdAt && createdAt !== before.createdAt ? { createdAt, key: null } : undefined
    },
  )

export const useRevokeKey = (): Write<void, unknown> =>
  useWrite(
    () => revokeOpenkjKey(http),
    [openkjKeys.status],
    async () => ((await fetchOpenkjStatus(http)).createdAt ? undefined : null),
  )

type RequestRef = Pick<SongRequest, 'id' | 'sessionId'>

/** A request as it was when it was taken off OpenKJ's list, if it was. */
export const useTaken = ({ id, sessionId }: RequestRef): TakenRequest | undefined =>
  useDeclared(
    declareQuery({
      key: openkjKeys.taken(sessionId),
      fetch: () => fetchTaken(http, sessionId),
      refresh: { on: [{ type: 'taken', sessionId }], everyMs: MINUTE },
      // Each row asks, and rows come and go as the queue scrolls.
      staleTime: MINUTE,
      stored: true,
    }),
    { select: taken => taken.find(({ requestId }) => requestId === id) },
  ).data

export const useListAgain = ({ id, sessionId }: RequestRef): Write<void, unknown> =>
  useWrite(
    () => listAgain(http, id),
    [openkjKeys.taken(sessionId)],
    async () =>
      (await fetchTaken(http, sessionId)).some(({ requestId }) => requestId === id)
        ? undefined
        : null,
  )
