import type { Instant } from '@domain/time'
import type { Session, Tonight } from '@domain/venue'
import { pathTo, type Http } from '@app/api/http'

export const fetchTonight = (http: Http, venueId: string): Promise<Tonight> =>
  http.get(pathTo('/venues/:id/tonight', venueId))

export const openRequests = (http: Http, venueId: string): Promise<Session> =>
  http.post(pathTo('/venues/:id/sessions', venueId))

export const openSession = (http: Http, sessionId: string): Promise<Session> =>
  http.post(pathTo('/sessions/:id/open', sessionId))

export const closeSession = (http: Http, sessionId: string): Promise<Session> =>
  http.post(pathTo('/sessions/:id/close', sessionId))

/** With `from`, the end that the host saw, it adds its half hour once however often it is sent. */
export const extendSession = (http: Http, sessionId: string, from?: Instant): Promise<Session> =>
  http.post(pathTo('/sessions/:id/extend', sessionId), undefined, { params: { from } })

export const setLastCall = (http: Http, sessionId: string, lastCall: boolean): Promise<Session> =>
  http.patch(pathTo('/sessions/:id', sessionId), { lastCall })

/** Starts a break, or moves the end of the one that is on. */
export const setBreak = (http: Http, sessionId: string, endsAt: Instant): Promise<Session> =>
  http.put(pathTo('/sessions/:id/break', sessionId), { endsAt })

export const endBreak = (http: Http, sessionId: string): Promise<Session> =>
  http.delete(pathTo('/sessions/:id/break', sessionId))
