import { setImmediate as nextTurn } from 'node:timers/promises'
import { songLines, SONGS_HEADER } from '@domain/csv/write'
import type { Db } from '../db/store'

const SONGS_A_PAGE = 2000

/** The book as CSV, a page at a time, in the order in which its songs were added. */
export async function* exportBook(db: Db, songbookId: string): AsyncGenerator<string> {
  yield SONGS_HEADER
  for (let afterNumber = 0; ;) {
    const songs = await db
      .selectFrom('songs')
      .select(['number', 'artist', 'title', 'code'])
      .where('songbookId', '=', songbookId)
      .where('number', '>', afterNumber)
      .orderBy('number')
      .limit(SONGS_A_PAGE)
      .execute()
    if (songs.length === 0) return
    yield songLines(songs)
    afterNumber = songs[songs.length - 1].number
    await nextTurn()
  }
}
