import type { SongRequest } from '@domain/request'
import type { ShownTurn } from '@domain/rotation'
import type { CurrentTurns } from '@domain/stage'
import { itemsOf, pathTo, type Http } from '@app/api/http'

export const fetchShownQueue = (http: Http, sessionId: string): Promise<ShownTurn[]> =>
  itemsOf(http.get(pathTo('/sessions/:id/queue', sessionId)))

export const fetchCurrentTurns = (http: Http, sessionId: string): Promise<CurrentTurns> =>
  http.get(pathTo('/sessions/:id/current-turns', sessionId))

/** Gives the caller's requests in that night. The same code again gives them again. */
export const redeemHandOverCode = (http: Http, code: string): Promise<SongRequest[]> =>
  itemsOf(http.post('/hand-overs/accept', { code }))
