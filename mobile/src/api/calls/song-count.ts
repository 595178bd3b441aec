import type { Http } from '../http'

/** The size of the host's own book, without downloading it. */
export const fetchSongCount = async (http: Http): Promise<number> =>
  (await http.get<{ total: number }>('/songbook/songs', { limit: 1 })).total
