import type { Device, MessageInput, MessageReceipt, SentMessage, SingerReach } from '@domain/call'
import type { CallAnswer } from '@domain/request'
import type { Stage, StageLink } from '@domain/stage'
import type { Instant } from '@domain/time'
import type { Http } from '../http'
import { itemsOf } from './items-of'

export const registerDevice = (http: Http, device: Device): Promise<unknown> =>
  http.post('/devices', device)

export const confirmDelivery = (
  http: Http,
  requestId: string,
  calledAt: Instant,
): Promise<unknown> => http.post(`/requests/${requestId}/delivered`, { calledAt })

export const answerCall = (http: Http, requestId: string, answer: CallAnswer): Promise<unknown> =>
  http.post(`/requests/${requestId}/answer`, { answer })

export const callAgain = (http: Http, requestId: string): Promise<unknown> =>
  http.post(`/requests/${requestId}/call-again`)

export const fetchReach = (http: Http, sessionId: string): Promise<SingerReach[]> =>
  itemsOf(http.get(`/sessions/${sessionId}/reach`))

export const sendMessage = (
  http: Http,
  sessionId: string,
  message: MessageInput,
): Promise<MessageReceipt> => http.post(`/sessions/${sessionId}/messages`, message)

export const fetchSentMessages = (http: Http, sessionId: string): Promise<SentMessage[]> =>
  itemsOf(http.get(`/sessions/${sessionId}/messages`))

export const fetchStageLink = (http: Http, venueId: string): Promise<StageLink> =>
  http.get(`/venues/${venueId}/stage-link`)

/** A venue that has a link keeps it. */
export const createStageLink = (http: Http, venueId: string): Promise<StageLink> =>
  http.post(`/venues/${venueId}/stage-link`)

export const revokeStageLink = (http: Http, venueId: string): Promise<StageLink> =>
  http.delete(`/venues/${venueId}/stage-link`)

export const fetchStage = (http: Http, stageKey: string): Promise<Stage> =>
  http.get(`/stage/${encodeURIComponent(stageKey)}`)
