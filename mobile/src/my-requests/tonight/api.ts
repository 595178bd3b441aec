import type { SongRequest } from '@domain/request'
import type { ShownTurn } from '@domain/rotation'
import { itemsOf, pathTo, type Http } from '@app/api/http'

export const fetchShownQueue = (http: Http, sessionId: string): Promise<ShownTurn[]> =>
  itemsOf(http.get(pathTo('/sessions/:id/queue', sessionId)))

/** Gives the caller's requests in that night. The same code again gives them again. */
export const redeemHandOverCode = (http: Http, code: string): Promise<SongRequest[]> =>
  itemsOf(http.post('/hand-overs/accept', { code }))
