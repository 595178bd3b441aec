import type { Move, RestoreOffer } from '@domain/queue'
import type {
  BlockedPatron,
  NotifyNextInput,
  PutBackInput,
  RequestInput,
  Singer,
  SongRequest,
} from '@domain/request'
import type { Http } from '../http'
import { itemsOf } from './items-of'

export const fetchSessionRequests = (http: Http, sessionId: string): Promise<SongRequest[]> =>
  itemsOf(http.get('/requests', { sessionId }))

export const fetchSingers = (http: Http, sessionId: string): Promise<Singer[]> =>
  itemsOf(http.get('/singers', { sessionId }))

export const reorderQueue = (
  http: Http,
  sessionId: string,
  requestIds: string[],
): Promise<SongRequest[]> => itemsOf(http.post('/queue/reorder', { sessionId, requestIds }))

export const moveRequest = (http: Http, requestId: string, move: Move): Promise<SongRequest> =>
  http.post(`/requests/${requestId}/move`, move)

export const applyFairOrder = (http: Http, sessionId: string): Promise<SongRequest[]> =>
  itemsOf(http.post('/queue/fair-order', { sessionId }))

/** Puts back, in their old order, the requests that a close cancelled. */
export const restoreQueue = (http: Http, sessionId: string): Promise<SongRequest[]> =>
  itemsOf(http.post('/queue/restore', { sessionId }))

export const fetchRestoreOffer = (http: Http, sessionId: string): Promise<RestoreOffer> =>
  http.get(`/sessions/${sessionId}/restore-offer`)

export const startAfresh = (http: Http, sessionId: string): Promise<SongRequest[]> =>
  itemsOf(http.post('/queue/start-afresh', { sessionId }))

export const notifyNext = (http: Http, input: NotifyNextInput): Promise<SongRequest> =>
  http.post('/queue/notify-next', input)

export const putBack = (http: Http, requestId: string, input: PutBackInput): Promise<SongRequest> =>
  http.post(`/requests/${requestId}/put-back`, input)

/** Goes straight into the queue, in the place of any earlier try with the same id. */
export const addWalkUp = (http: Http, request: Required<RequestInput>): Promise<SongRequest> =>
  http.put('/queue/walk-up', request)

export const fetchBlocked = (http: Http): Promise<BlockedPatron[]> => itemsOf(http.get('/blocks'))

/** Also rejects what the patron has waiting at this host's venues. */
export const blockPatron = (http: Http, patronId: string): Promise<unknown> =>
  http.put(`/blocks/${patronId}`)

export const unblockPatron = (http: Http, patronId: string): Promise<unknown> =>
  http.delete(`/blocks/${patronId}`)
