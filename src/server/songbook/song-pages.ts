import { setImmediate as nextTurn } from 'node:timers/promises'
import type { NumberedSong } from '@domain/search/pack'
import type { Db } from '../db/store'

const SONGS_A_PAGE = 1000

/** A whole book in the order in which its songs were added. Other calls get a turn between pages. */
export async function* songPages(db: Db, songbookId: string): AsyncGenerator<NumberedSong[]> {
  for (let after = 0; ;) {
    const page = await db
      .selectFrom('songs')
      .select(['number', 'artist', 'title', 'code', 'addedAt'])
      .where('songbookId', '=', songbookId)
      .where('number', '>', after)
      .orderBy('number')
      .limit(SONGS_A_PAGE)
      .execute()
    if (page.length > 0) yield page
    if (page.length < SONGS_A_PAGE) return
    after = page[SONGS_A_PAGE - 1].number
    await nextTurn()
  }
}
