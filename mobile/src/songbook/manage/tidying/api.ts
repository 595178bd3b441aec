import { chunksOf } from '@domain/arrays'
import {
  MAX_TIDIED_A_CALL,
  type PastTidying,
  type Tidying,
  type TidyingCounts,
} from '@domain/tidying'
import { itemsOf, pathTo, type Http } from '@app/api/http'
import { BULK } from '@app/songbook/manage/api'

export async function tidySongbook(
  http: Http,
  { tidyingId, renames = [], merges = [] }: Tidying,
): Promise<TidyingCounts> {
  const parts = [
    ...chunksOf(renames, MAX_TIDIED_A_CALL).map(some => ({ renames: some })),
    ...chunksOf(merges, MAX_TIDIED_A_CALL).map(some => ({ merges: some })),
  ]
  const counts = { renamed: 0, merged: 0 }
  for (const part of parts) {
    const { renamed, merged } = await http.post('/songbook/tidyings', { tidyingId, ...part }, BULK)
    counts.renamed += renamed
    counts.merged += merged
  }
  return counts
}

/** Those that can be undone, latest first. */
export const fetchTidyings = (http: Http): Promise<PastTidying[]> =>
  itemsOf(http.get('/songbook/tidyings'))

export const undoTidying = (http: Http, tidyingId: string): Promise<unknown> =>
  http.post(pathTo('/songbook/tidyings/:id/undo', tidyingId), undefined, BULK)
