import type { Device } from '@domain/call'
import type { CallAnswer } from '@domain/request'
import type { Instant } from '@domain/time'
import { pathTo, type Http } from '@app/api/http'

export const registerDevice = (http: Http, device: Device): Promise<unknown> =>
  http.post('/devices', device)

export const confirmDelivery = (
  http: Http,
  requestId: string,
  calledAt: Instant,
): Promise<unknown> => http.post(pathTo('/requests/:id/delivered', requestId), { calledAt })

export const answerCall = (http: Http, requestId: string, answer: CallAnswer): Promise<unknown> =>
  http.post(pathTo('/requests/:id/answer', requestId), { answer })
