import type { SingerOfNight, SkipInput, Skipped } from '@domain/away'
import { pathTo, type Http } from '@app/api/http'

export const skipNoShow = (
  http: Http,
  requestId: string,
  input: SkipInput = {},
): Promise<Skipped> => http.post(pathTo('/requests/:id/skip', requestId), input)

export const markLeft = (
  http: Http,
  { sessionId, patronId }: SingerOfNight,
): Promise<{ cancelled: number }> =>
  http.post(pathTo('/sessions/:id/left/:patronId', sessionId, patronId))
