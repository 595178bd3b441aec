import type { NewOpenkjKey, OpenkjStatus, TakenRequest } from '@domain/openkj'
import { pathTo, type Http } from '@app/api/http'

export const fetchOpenkjStatus = (http: Http): Promise<OpenkjStatus> => http.get('/me/openkj-key')

export const makeOpenkjKey = (http: Http): Promise<NewOpenkjKey> => http.post('/me/openkj-key')

export const revokeOpenkjKey = (http: Http): Promise<unknown> => http.delete('/me/openkj-key')

export const fetchTaken = async (http: Http, sessionId: string): Promise<TakenRequest[]> =>
  (await http.get(pathTo('/sessions/:id/in-openkj', sessionId))).items

export const listAgain = (http: Http, requestId: string): Promise<unknown> =>
  http.delete(pathTo('/requests/:id/in-openkj', requestId))
