import { runAtOnce } from '@domain/job'
import { packSongs } from '@domain/search/packer'
import { selectSongs, selectWithTypo } from '@domain/search/search'
import { Songbook } from '@domain/search/songbook'
import { buildWordIndex } from '@domain/search/word-index'

/** From `[artist, title, code?]`. */
export const numbered = names =>
  names.map(([artist, title, code = null], at) => ({
    number: at + 1,
    artist,
    title,
    code,
    addedAt: 0,
  }))

export function bookOf(songs) {
  const songbookId = '22222222-2222-4222-8222-222200000000'
  const pack = { songbookId, edition: 'first', ...packSongs(songs) }
  const book = Songbook.of(pack)
  return book.withIndex(runAtOnce(buildWordIndex(book.pack)))
}

const songsOf = (book, { length, placeAt }) =>
  Array.from({ length }, (_, at) => book.songAt(placeAt(at)))

export const songsIn = (book, query, among) => songsOf(book, selectSongs(book, query, among))

export const songsWithTypo = (book, query) => songsOf(book, selectWithTypo(book, query))
