import type { BulkRejection, NewcomerPause } from '@domain/moderation'
import type { Move, RestoreOffer } from '@domain/queue'
import type {
  BlockedPatron,
  NotifyNextInput,
  PutBackInput,
  Singer,
  SongRequest,
  WalkUpInput,
} from '@domain/request'
import { itemsOf, pathTo, type Http } from '@app/api/http'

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
  http.post(pathTo('/requests/:id/move', requestId), move)

export const applyFairOrder = (http: Http, sessionId: string): Promise<SongRequest[]> =>
  itemsOf(http.post('/queue/fair-order', { sessionId }))

/** Puts back, in their old order, the requests that a close cancelled. */
export const restoreQueue = (http: Http, sessionId: string): Promise<SongRequest[]> =>
  itemsOf(http.post('/queue/restore', { sessionId }))

export const fetchRestoreOffer = (http: Http, sessionId: string): Promise<RestoreOffer> =>
  http.get(pathTo('/sessions/:id/restore-offer', sessionId))

export const startAfresh = (http: Http, sessionId: string): Promise<SongRequest[]> =>
  itemsOf(http.post('/queue/start-afresh', { sessionId }))

export const notifyNext = (http: Http, input: NotifyNextInput): Promise<SongRequest> =>
  http.post('/queue/notify-next', input)

export const finishSinging = (http: Http, requestId: string): Promise<SongRequest> =>
  http.delete(pathTo('/requests/:id/on-stage', requestId))

export const putBack = (http: Http, requestId: string, input: PutBackInput): Promise<SongRequest> =>
  http.post(pathTo('/requests/:id/put-back', requestId), input)

/** Goes straight into the queue, in the place of any earlier try with the same id. */
export const addWalkUp = (http: Http, request: WalkUpInput): Promise<SongRequest> =>
  http.put('/queue/walk-up', request)

export const fetchBlocked = (http: Http): Promise<BlockedPatron[]> => itemsOf(http.get('/blocks'))

/** Also rejects what the patron has waiting at this host's venues. */
export const blockPatron = (http: Http, patronId: string): Promise<unknown> =>
  http.put(pathTo('/blocks/:id', patronId))

export const unblockPatron = (http: Http, patronId: string): Promise<unknown> =>
  http.delete(pathTo('/blocks/:id', patronId))

export const fetchNewcomerPause = (http: Http, sessionId: string): Promise<NewcomerPause> =>
  http.get(pathTo('/sessions/:id/newcomer-pause', sessionId))

export const pauseNewcomers = (
  http: Http,
  sessionId: string,
  paused: boolean,
): Promise<NewcomerPause> =>
  paused
    ? http.put(pathTo('/sessions/:id/newcomer-pause', sessionId))
    : http.delete(pathTo('/sessions/:id/newcomer-pause', sessionId))

/** Returns how many were rejected. */
export const rejectMany = async (http: Http, rejection: BulkRejection): Promise<number> =>
  (await http.post('/queue/reject', rejection)).rejected
