import { CHINESE_FORMS } from '@domain/search/chinese-forms'
import { searchLeniently, withNearMisses } from '@domain/search/lenient'
import { nearMissesOf } from '@domain/search/near'
import { selectWithTypo, type Selection } from '@domain/search/search'
import { Songbook } from '@domain/search/songbook'
import { MB } from '@domain/sizes'
import type { Song, SongPage, SongQuery } from '@domain/song'
import { runInBackground } from '../common/background'
import type { Db } from '../db/store'
import { BookCache } from './book-cache'
import { indexBook } from './book-tasks'
import { readEdits } from './edits'
import { inWorker } from './in-worker'
import { isLarge, readToPack, tooLargeToRead, type StoredBook } from './read-book'
import { toSong } from './song-reply'
import { sungCountsAt, type SungState } from './sung-counts'

const KEPT_BYTES = 256 * MB

/** Once searched, a book also has its songs' standings and its words' consonants. */
const EXTRA_BYTES = { song: 16, word: 4 }

/** A string with any character beyond Latin-1 takes two bytes for each, so all are taken to. */
function bytesIn(value: unknown): number {
  if (typeof value === 'string') return 2 * value.length
  if (ArrayBuffer.isView(value)) return value.byteLength
  if (typeof value !== 'object' || value === null) return 0
  return Object.values(value).reduce((sum: number, part) => sum + 8 + bytesIn(part), 0)
}

const bytesOf = ({ pack, size, parts: [{ index }] }: Songbook): number =>
  bytesIn([pack, index]) + size * EXTRA_BYTES.song + index!.starts.length * EXTRA_BYTES.word

const createSearchableBooks = (db: Db): BookCache<Songbook> =>
  new BookCache<Songbook>({
    maxBytes: KEPT_BYTES,
    bytesOf,
    async catchUp(value, book) {
      const edits = await readEdits(db, book, value.pack.edition)
      return edits && value.withEdits(edits)
    },
    async make(book) {
      const input = readToPack(db, book)
      const made = await (isLarge(book) ? inWorker('indexBook', ...input) : indexBook(...input))
      if (!made) throw tooLargeToRead()
      return Songbook.ofCompact(made.pack).withIndex(made.index)
    },
  })

const caches = new WeakMap<Db, BookCache<Songbook>>()

/** One for all the routes of a server. */
export function searchableBooks(db: Db): BookCache<Songbook> {
  if (!caches.has(db)) caches.set(db, createSearchableBooks(db))
  return caches.get(db)!
}

function pageOf(
  book: Songbook,
  { length: total, placeAt }: Selection,
  { limit, next }: SongQuery,
  nearFrom = total,
): SongPage {
  const end = Math.min(total, next + limit)
  const items: Song[] = []
  for (let index = next; index < end; index++) {
    const song = toSong(book.songAt(placeAt(index)))
    if (index >= nearFrom) song.near = true
    items.push(song)
  }
  return { items, total, next: end < total ? String(end) : undefined }
}

/** Scripts delete what this finds, so it forgives no more than it ever did: one typo. */
export const findOwnSongs = (book: Songbook, query: SongQuery): SongPage =>
  pageOf(book, selectWithTypo(book, query.q), query)

export async function findVenueSongs(
  db: Db,
  stored: StoredBook & SungState,
  query: SongQuery,
): Promise<SongPage> {
  const book = await searchableBooks(db).get(stored)
  const { sung } = await sungCountsAt(db, stored)
  const { matches, nearSearch } = searchLeniently(book, query.q, { sung, chinese: CHINESE_FORMS })!
  const near = nearSearch ? await runInBackground(nearMissesOf(nearSearch)) : []
  return pageOf(book, withNearMisses(matches, near), query, matches.length)
}
