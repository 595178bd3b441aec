import { chunksOf } from '@domain/arrays'
import type { HandOverCode } from '@domain/hand-over'
import type { SongRequest } from '@domain/request'
import { MAX_ACCEPTED_AT_ONCE } from '@domain/rotation'
import { pathTo, type Http } from '@app/api/http'

/** Accepts requests as the host's screen showed them. Returns how many were still pending. */
export async function acceptAll(
  http: Http,
  sessionId: string,
  shown: SongRequest[],
): Promise<number> {
  let count = 0
  for (const some of chunksOf(shown, MAX_ACCEPTED_AT_ONCE)) {
    const requests = some.map(({ id, singerName, partner }) => ({
      id,
      shownName: singerName,
      shownPartner: partner?.name,
    }))
    count += (await http.post('/queue/accept', { sessionId, requests })).accepted
  }
  return count
}

/** For the singer of this request. It ends any earlier code of theirs. */
export const issueHandOverCode = (http: Http, requestId: string): Promise<HandOverCode> =>
  http.post(pathTo('/requests/:id/hand-over', requestId))
