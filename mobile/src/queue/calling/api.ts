import type { MessageInput, MessageReceipt, SentMessage, SingerReach } from '@domain/call'
import { itemsOf, pathTo, type Http } from '@app/api/http'

export const callAgain = (http: Http, requestId: string): Promise<unknown> =>
  http.post(pathTo('/requests/:id/call-again', requestId))

export const fetchReach = (http: Http, sessionId: string): Promise<SingerReach[]> =>
  itemsOf(http.get(pathTo('/sessions/:id/reach', sessionId)))

export const sendMessage = (
  http: Http,
  sessionId: string,
  message: MessageInput,
): Promise<MessageReceipt> => http.post(pathTo('/sessions/:id/messages', sessionId), message)

export const fetchSentMessages = (http: Http, sessionId: string): Promise<SentMessage[]> =>
  itemsOf(http.get(pathTo('/sessions/:id/messages', sessionId)))
