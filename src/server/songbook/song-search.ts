import { CHINESE_FORMS } from '@domain/search/chinese-forms'
import { searchLeniently, withNearMisses } from '@domain/search/lenient'
import { nearMissesOf } from '@domain/search/near'
import { selectWithTypo, type Selection } from '@domain/search/search'
import { Songbook } from '@domain/search/songbook'
import { buildWordIndex } from '@domain/search/word-index'
import { MB } from '@domain/sizes'
import type { Song, SongPage, SongQuery } from '@domain/song'
import { runInBackground } from '../common/background'
import type { Db } from '../db/store'
import { BookCache } from './book-cache'
import { readEdits } from './edits'
import { readPack, tooLargeToRead } from './read-book'
import { toSong } from './song-reply'
import { readSungCounts } from './sung-counts'

const KEPT_BYTES = 256 * MB
const MAX_BYTES_INDEXING = 320 * MB

/** Estimates of memory. While an index is built, each word is in a map too, and each hit in a pair. */
const BYTES = { song: 40, text: 24, character: 2, word: 60, hit: 4, newWord: 112, newHit: 12 }

function checkIndexSize(words: number, hits: number): void {
  if (words * BYTES.newWord + hits * BYTES.newHit > MAX_BYTES_INDEXING) throw tooLargeToRead()
}

const bytesOfTexts = (texts: readonly string[]): number =>
  texts.reduce((sum, text) => sum + (text ? BYTES.text + text.length * BYTES.character : 0), 0)

function bytesOf({ pack, size, parts: [{ index }] }: Songbook): number {
  const { artists, titles, codes, otherCodes = [], tagSets = [] } = pack
  const texts = [artists, titles, codes, otherCodes, tagSets].reduce(
    (sum, column) => sum + bytesOfTexts(column),
    0,
  )
  return (
    size * BYTES.song + texts + index!.words.length * BYTES.word + index!.hits.length * BYTES.hit
  )
}

const createSearchableBooks = (db: Db): BookCache<Songbook> =>
  new BookCache<Songbook>({
    maxBytes: KEPT_BYTES,
    bytesOf,
    async catchUp(value, book) {
      const edits = await readEdits(db, book, value.pack.edition)
      return edits && value.withEdits(edits)
    },
    async make(book) {
      const pack = await readPack(db, book)
      return Songbook.of(pack).withIndex(
        await runInBackground(buildWordIndex(pack, checkIndexSize)),
      )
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

export async function findVenueSongs(db: Db, book: Songbook, query: SongQuery): Promise<SongPage> {
  const { sung } = await readSungCounts(db, book.pack.songbookId)
  const { matches, nearSearch } = searchLeniently(book, query.q, { sung, chinese: CHINESE_FORMS })!
  const near = nearSearch ? await runInBackground(nearMissesOf(nearSearch)) : []
  return pageOf(book, withNearMisses(matches, near), query, matches.length)
}
