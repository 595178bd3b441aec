import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import type {
  PastSong,
  RequestChange,
  RequestInput,
  SongRepeat,
  SongRequest,
} from '@domain/request'
import {
  changeRequest,
  fetchMyRequests,
  fetchPastSongs,
  fetchRepeats,
  submitOrAmend,
} from '../calls/requests'
import { http } from '../client'
import { keys } from '../keys'
import { queryClient } from '../query-client'
import { useWrite, type Write } from './use-write'

export const useMyRequests = (pollEveryMs?: number): UseQueryResult<SongRequest[]> =>
  useQuery({
    queryKey: keys.myRequests,
    queryFn: () => fetchMyRequests(http),
    refetchInterval: pollEveryMs,
  })

export const usePastSongs = (): UseQueryResult<PastSong[]> =>
  useQuery({ queryKey: keys.pastSongs, queryFn: () => fetchPastSongs(http) })

export const useRepeats = (sessionId: string | undefined): UseQueryResult<SongRepeat[]> =>
  useQuery({
    queryKey: ['repeats', sessionId],
    queryFn: () => fetchRepeats(http, sessionId!),
    enabled: sessionId !== undefined,
    meta: { persist: false },
  })

/** Shows the server's answer at once, in case the refresh that follows is slow. */
function showInList(request: SongRequest): SongRequest {
  queryClient.setQueryData<SongRequest[]>(keys.myRequests, (list = []) =>
    list.some(({ id }) => id === request.id)
      ? list.map(listed => (listed.id === request.id ? request : listed))
      : [...list, request],
  )
  return request
}

export const useSubmitRequest = (venueId: string): Write<RequestInput, SongRequest> =>
  useWrite(
    async (input: RequestInput) => showInList(await submitOrAmend(http, input)),
    [keys.myRequests, keys.pastSongs, keys.venue(venueId)],
  )

export const useChangeMyRequest = (requestId: string): Write<RequestChange, SongRequest> =>
  useWrite(
    async (change: RequestChange) => showInList(await changeRequest(http, requestId, change)),
    [keys.myRequests, keys.pastSongs],
  )
