import type { UseQueryResult } from '@tanstack/react-query'
import { soonestFirst } from '@domain/queue'
import type {
  CheckedRequest,
  PastSong,
  RequestChange,
  SongRepeat,
  SongRequest,
} from '@domain/request'
import { MINUTE, SECOND } from '@domain/time'
import { http } from '@app/api/client'
import { declareQuery, useDeclared } from '@app/api/declare-query'
import { gotNoAnswer } from '@app/api/http'
import { queryClient } from '@app/api/query-client'
import { useWrite, type Write } from '@app/api/write'
import { songKeys } from '@app/songbook/keys'
import { venueKeys } from '@app/venues/keys'
import {
  changeRequest,
  fetchMyRequests,
  fetchPastSongs,
  fetchRepeats,
  showsChange,
  submitOrAmend,
  swapRequests,
} from './api'
import { requestKeys } from './keys'

export const myRequestsQuery = declareQuery({
  key: requestKeys.myRequests,
  fetch: () => fetchMyRequests(http),
  refresh: { on: [{ type: 'status' }, { type: 'message' }] },
  stored: true,
})

export const pastSongsQuery = declareQuery({
  key: requestKeys.pastSongs,
  fetch: () => fetchPastSongs(http),
  refresh: { on: [{ type: 'status' }] },
  stored: true,
})

/** No event says that a night closed six hours ago, which is when its requests leave the list. */
export const useMyRequests = (pollEveryMs?: number): UseQueryResult<SongRequest[]> =>
  useDeclared(myRequestsQuery, { refetchInterval: pollEveryMs ?? MINUTE })

export const usePastSongs = (): UseQueryResult<PastSong[]> => useDeclared(pastSongsQuery)

/** Singers are not told of each other's requests, so an open request sheet asks. */
export const useRepeats = (sessionId: string | undefined): UseQueryResult<SongRepeat[]> =>
  useDeclared(
    declareQuery({
      key: requestKeys.repeats(sessionId),
      fetch: () => fetchRepeats(http, sessionId!),
      refresh: { on: [{ type: 'queue', sessionId }, { type: 'status' }], everyMs: 5 * SECOND },
      stored: false,
    }),
    { enabled: sessionId !== undefined },
  )

/** Shows the server's answer at once, in case the refresh that follows is slow. */
export function showInList(request: SongRequest): SongRequest {
  queryClient.setQueryData<SongRequest[]>(requestKeys.myRequests, (list = []) =>
    list.some(({ id }) => id === request.id)
      ? list.map(listed => (listed.id === request.id ? request : listed))
      : [...list, request],
  )
  return request
}

async function findMine(requestId: string): Promise<SongRequest | undefined> {
  const request = (await fetchMyRequests(http)).find(({ id }) => id === requestId)
  return request && showInList(request)
}

/** Gives null for a request that was found later, after its reply was lost. */
export const useSubmitRequest = (venueId: string): Write<CheckedRequest, SongRequest | null> =>
  useWrite<CheckedRequest, SongRequest | null>(
    input =>
      submitOrAmend(http, input).then(showInList, error => {
        // The night may have closed, or the song changed, without our hearing of it.
        const doubted = gotNoAnswer(error) ? [] : [venueKeys.venue(venueId), songKeys.book(venueId)]
        for (const queryKey of doubted) void queryClient.invalidateQueries({ queryKey })
        throw error
      }),
    [requestKeys.myRequests, requestKeys.pastSongs],
    async ({ id }) => (await findMine(id)) && null,
  )

export const useChangeMyRequest = (requestId: string): Write<RequestChange, SongRequest> =>
  useWrite(
    async (change: RequestChange) => showInList(await changeRequest(http, requestId, change)),
    [requestKeys.myRequests, requestKeys.pastSongs],
    async change => {
      const request = await findMine(requestId)
      return request && showsChange(request, change) ? request : undefined
    },
  )

/** Takes two of the singer's accepted requests, the one that is to be sung first in front. */
export const useSwapMyRequests = (): Write<[string, string], SongRequest[]> =>
  useWrite(
    async requestIds =>
      (await swapRequests(http, { requestIds, firstId: requestIds[0] })).map(showInList),
    [requestKeys.myRequests],
    async ([firstId, secondId]) => {
      const mine = await fetchMyRequests(http)
      const order = soonestFirst(mine).map(({ id }) => id)
      return order.indexOf(firstId) < order.indexOf(secondId) ? mine : undefined
    },
  )
