import type { BulkRejection, NewcomerPause } from '@domain/moderation'
import type { Http } from '../http'

const pausePath = (sessionId: string): string => `/sessions/${sessionId}/newcomer-pause`

export const fetchNewcomerPause = (http: Http, sessionId: string): Promise<NewcomerPause> =>
  http.get(pausePath(sessionId))

export const pauseNewcomers = (
  http: Http,
  sessionId: string,
  paused: boolean,
): Promise<NewcomerPause> =>
  paused ? http.put(pausePath(sessionId)) : http.delete(pausePath(sessionId))

/** Returns how many were rejected. */
export const rejectMany = async (http: Http, rejection: BulkRejection): Promise<number> =>
  (await http.post<{ rejected: number }>('/queue/reject', rejection)).rejected
