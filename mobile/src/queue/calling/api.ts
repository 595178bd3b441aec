import type { MessageInput, MessageReceipt, SentMessage, SingerReach } from '@domain/call'
import { itemsOf, type Http } from '@app/api/http'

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
