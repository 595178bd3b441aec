import type { List } from '@domain/api'
import { selectSongs } from '@domain/search/search'
import { Songbook } from '@domain/search/songbook'
import { buildWordIndex } from '@domain/search/word-index'
import { MAX_BOOK_SONGS, type Song } from '@domain/song'
import type { Db } from '../db/store'
import { toSong } from '../songbook/song-reply'
import { BookCache } from './book-cache'
import { readEdits } from './edits'
import { inTurns, readPack } from './read-book'

/** What a book takes in memory besides its songs, counted in songs. */
const BOOK_OVERHEAD = 100

export interface SongQuery {
  q: string
  limit: number
  next: number
}

export type SongPage = List<Song> & { total: number }

export const createSearchableBooks = (db: Db): BookCache<Songbook> =>
  new BookCache<Songbook>({
    maxSize: MAX_BOOK_SONGS * 1.2,
    sizeOf: book => book.size + BOOK_OVERHEAD,
    async catchUp(copy, book) {
      const edits = await readEdits(db, book, copy.pack.edition)
      return edits && copy.withEdits(edits)
    },
    async make(book) {
      const pack = await readPack(db, book)
      return Songbook.of(pack).withIndex(await inTurns(buildWordIndex(pack)))
    },
  })

export function findSongs(book: Songbook, { q: query, limit, next }: SongQuery): SongPage {
  const { length: total, placeAt } = selectSongs(book, query)!
  const end = Math.min(total, next + limit)
  const items: Song[] = []
  for (let index = next; index < end; index++) items.push(toSong(book.songAt(placeAt(index))))
  return { items, total, next: end < total ? String(end) : undefined }
}
