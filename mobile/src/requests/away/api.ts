import type { LaterInput, SingerOfNight, StepBackInput } from '@domain/away'
import type { SongRequest } from '@domain/request'
import { pathTo, type Http } from '@app/api/http'

export const moveLater = (http: Http, requestId: string, input: LaterInput): Promise<SongRequest> =>
  http.post(pathTo('/requests/:id/later', requestId), input)

export const stepBack = (
  http: Http,
  requestId: string,
  input: StepBackInput,
): Promise<SongRequest> => http.post(pathTo('/requests/:id/step-back', requestId), input)

export function setAway(
  http: Http,
  { sessionId, patronId }: SingerOfNight,
  away: boolean,
): Promise<unknown> {
  const path = pathTo('/sessions/:id/away/:patronId', sessionId, patronId)
  return away ? http.put(path) : http.delete(path)
}
