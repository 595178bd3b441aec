// Turns a book's rows into what is kept of it. For all but a small book, this runs in the worker.
import { buffer } from 'node:stream/consumers'
import { pipeline } from 'node:stream/promises'
import { constants, createBrotliCompress, createGunzip } from 'node:zlib'
import { hidingTest, type HidingRules } from '@domain/hiding'
import { runAtOnce } from '@domain/job'
import { compactBook, type CompactBook } from '@domain/search/compact'
import { Packer, type NumberedSong, type PackedBook } from '@domain/search/pack'
import { buildWordIndex, type WordIndex } from '@domain/search/word-index'
import { MB } from '@domain/sizes'
import { MAX_BOOK_BYTES } from '@domain/song'
import { gzipPack } from './gzip-pack'

export interface BookRows {
  songbookId: string
  edition: string
  /** Songs in the order of their numbers, as UTF-8: each one's `ROW_COLUMNS`, all between tabs. */
  pages: Uint8Array[]
  hiding: HidingRules | undefined
}

/** None holds a tab: a song's text is made one line, with plain spaces, before it is stored. */
export const ROW_COLUMNS = [
  'number',
  'addedAt',
  'artist',
  'title',
  'code',
  'otherCodes',
  'tags',
] as const

function songsIn(page: Uint8Array): NumberedSong[] {
  const cells = new TextDecoder().decode(page).split('\t')
  if (cells.length % ROW_COLUMNS.length !== 0) throw new Error("A song's text holds a tab.")
  const songs: NumberedSong[] = []
  for (let at = 0; at < cells.length; at += ROW_COLUMNS.length) {
    songs.push({
      number: Number(cells[at]),
      addedAt: Number(cells[at + 1]),
      artist: cells[at + 2],
      title: cells[at + 3],
      code: cells[at + 4] || null,
      otherCodes: cells[at + 5] || null,
      tags: cells[at + 6] || null,
    })
  }
  return songs
}

class TooLarge extends Error {}

/** Sort keys are as long as their text, but some rare characters make them many times longer. */
const MAX_KEY_CHARACTERS = 2 * MAX_BOOK_BYTES
const MAX_BYTES_INDEXING = 320 * MB
/** Estimates of memory while an index is built. */
const BYTES = { word: 112, hit: 12 }

function checkIndexSize(words: number, hits: number): void {
  if (words * BYTES.word + hits * BYTES.hit > MAX_BYTES_INDEXING) throw new TooLarge()
}

function unlessTooLarge<Result>(work: () => Result): Result | null {
  try {
    return work()
  } catch (error) {
    if (error instanceof TooLarge) return null
    throw error
  }
}

function packOf({ songbookId, edition, pages, hiding }: BookRows): PackedBook {
  let characters = 0
  const packer = new Packer(key => {
    if ((characters += key.length) > MAX_KEY_CHARACTERS) throw new TooLarge()
  })
  const hiddenFor = hiding && hidingTest(hiding)
  for (const page of pages) packer.add(songsIn(page).filter(song => !hiddenFor?.(song)))
  return { songbookId, edition, ...packer.finish() }
}

/** Null for a book that is too large. */
export const indexBook = (rows: BookRows): { pack: CompactBook; index: WordIndex } | null =>
  unlessTooLarge(() => {
    const pack = compactBook(packOf(rows))
    return { pack, index: runAtOnce(buildWordIndex(pack, checkIndexSize)) }
  })

/** Null for a book that is too large. */
export const gzipBook = (rows: BookRows): Promise<Uint8Array> | null =>
  unlessTooLarge(() => gzipPack(packOf(rows)))

const TYPICAL_GZIP_RATIO = 3

/** Higher qualities gain little until 10, which takes ten times as long. */
export function gzipToBrotli(gzip: Uint8Array): Promise<Uint8Array> {
  const params = {
    [constants.BROTLI_PARAM_QUALITY]: 6,
    [constants.BROTLI_PARAM_SIZE_HINT]: gzip.length * TYPICAL_GZIP_RATIO,
  }
  return pipeline(createGunzip().end(gzip), createBrotliCompress({ params }), buffer)
}
