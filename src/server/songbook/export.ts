import { songLines, SONGS_HEADER } from '@domain/csv/write'
import type { Db } from '../db/store'
import { songPages } from './song-pages'

/** The book as CSV, a page at a time, in the order in which its songs were added. */
export async function* exportBook(db: Db, songbookId: string): AsyncGenerator<string> {
  yield SONGS_HEADER
  for await (const songs of songPages(db, songbookId)) yield songLines(songs)
}
