import type {
  CheckedRequest,
  PastSong,
  RequestChange,
  SongRepeat,
  SongRequest,
  SwapInput,
} from '@domain/request'
import { isSameSong } from '@domain/search/same-song'
import { ApiError, itemsOf, pathTo, type Http } from '@app/api/http'
import { includesChanges } from '@app/lib/changes'
import { fieldsOf } from './draft'

export const submitRequest = (http: Http, request: CheckedRequest): Promise<SongRequest> =>
  http.post('/requests', request)

export const changeRequest = (
  http: Http,
  requestId: string,
  change: RequestChange,
): Promise<SongRequest> => http.patch(pathTo('/requests/:id', requestId), change)

export const swapRequests = (http: Http, swap: SwapInput): Promise<SongRequest[]> =>
  itemsOf(http.post('/requests/swap', swap))

export const fetchMyRequests = (http: Http): Promise<SongRequest[]> =>
  itemsOf(http.get('/requests', { mine: 1 }))

/** Latest first, one entry a song, from every venue. */
export const fetchPastSongs = (http: Http): Promise<PastSong[]> =>
  itemsOf(http.get('/requests/history'))

export const fetchRepeats = (http: Http, sessionId: string): Promise<SongRepeat[]> =>
  itemsOf(http.get(pathTo('/sessions/:id/repeats', sessionId)))

/** Whether a change whose reply was lost has taken effect. */
export function showsChange(
  request: SongRequest,
  { shownSong, code, ...change }: RequestChange,
): boolean {
  const isShownSong = !shownSong || isSameSong(shownSong, request.songSnapshot)
  const isVersion = !code || code === request.songSnapshot.code
  return isShownSong && isVersion && includesChanges({ ...request, ...fieldsOf(request) }, change)
}

/**
 * A try that timed out may have got through. If the patron changed what they typed before
 * trying again, the request that it made is changed to match.
 */
export async function submitOrAmend(http: Http, request: CheckedRequest): Promise<SongRequest> {
  try {
    return await submitRequest(http, request)
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'id_taken')) throw error
    const { id, keyChange, note, singerName, partnerName, code } = request
    return changeRequest(http, id, { keyChange, note, singerName, partnerName, code })
  }
}
