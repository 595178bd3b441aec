import type { Instant } from '@domain/time'
import type { Session, Tonight } from '@domain/venue'
import type { Http } from '@app/api/http'

export const fetchTonight = (http: Http, venueId: string): Promise<Tonight> =>
  http.get(`/venues/${encodeURIComponent(venueId)}/tonight`)

export const openRequests = (http: Http, venueId: string): Promise<Session> =>
  http.post(`/venues/${venueId}/sessions`)

export const openSession = (http: Http, sessionId: string): Promise<Session> =>
  http.post(`/sessions/${sessionId}/open`)

export const closeSession = (http: Http, sessionId: string): Promise<Session> =>
  http.post(`/sessions/${sessionId}/close`)

/** With `from`, the end that the host saw, it adds its half hour once however often it is sent. */
export const extendSession = async (
  http: Http,
  sessionId: string,
  from?: Instant,
): Promise<Session> =>
  (
    await http.send<Session>({
      method: 'POST',
      url: `/sessions/${sessionId}/extend`,
      params: { from },
      data: {},
    })
  ).data

export const setLastCall = (http: Http, sessionId: string, lastCall: boolean): Promise<Session> =>
  http.patch(`/sessions/${sessionId}`, { lastCall })
