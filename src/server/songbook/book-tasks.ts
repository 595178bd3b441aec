// Turns a book's rows into what is kept of it. For a large book, this runs in the worker.
import { buffer } from 'node:stream/consumers'
import { pipeline } from 'node:stream/promises'
import { constants, createBrotliCompress, createGunzip } from 'node:zlib'
import { hidingTest, type HidingRules } from '@domain/hiding'
import { expandBook, type CompactBook } from '@domain/search/compact'
import type { NumberedSong } from '@domain/search/pack'
import { Packer } from '@domain/search/packer'
import { buildWordIndex, type WordIndex } from '@domain/search/word-index'
import { MB } from '@domain/sizes'
import { MAX_BOOK_BYTES } from '@domain/song'
import { runInBackground } from '../common/background'
import type { Parts } from '../common/threads'
import { gzipPack } from './gzip-pack'

export interface BookToPack {
  songbookId: string
  edition: string
  hiding: HidingRules | undefined
}

/**
 * A page is UTF-8: these for each song, each followed by a tab. No song's text holds a tab, since
 * `cleanSongText` makes it a space.
 */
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
  const text = new TextDecoder().decode(page)
  let at = 0
  function nextCell(): string {
    const from = at
    at = text.indexOf('\t', from) + 1
    if (at === 0) throw new Error("A song's text holds a tab.")
    return text.slice(from, at - 1)
  }
  const songs: NumberedSong[] = []
  while (at < text.length) {
    songs.push({
      number: Number(nextCell()),
      addedAt: Number(nextCell()),
      artist: nextCell(),
      title: nextCell(),
      code: nextCell() || null,
      otherCodes: nextCell() || null,
      tags: nextCell() || null,
    })
  }
  // SQL does not promise the order in which it joined them.
  return songs.sort((one, other) => one.number - other.number)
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

function nullIfTooLarge(error: unknown): null {
  if (error instanceof TooLarge) return null
  throw error
}

async function packOf({ hiding, ...names }: BookToPack, pages: Parts): Promise<CompactBook> {
  let characters = 0
  const packer = new Packer(key => {
    if ((characters += key.length) > MAX_KEY_CHARACTERS) throw new TooLarge()
  })
  const hiddenFor = hiding && hidingTest(hiding)
  for await (const page of pages) packer.add(songsIn(page).filter(song => !hiddenFor?.(song)))
  return { ...names, ...(await runInBackground(packer.finish())) }
}

export const indexBook = (
  book: BookToPack,
  pages: Parts,
): Promise<{ pack: CompactBook; index: WordIndex } | null> =>
  packOf(book, pages)
    .then(async pack => ({
      pack,
      index: await runInBackground(buildWordIndex(pack, checkIndexSize)),
    }))
    .catch(nullIfTooLarge)

export const gzipBook = (book: BookToPack, pages: Parts): Promise<Uint8Array | null> =>
  packOf(book, pages).then(expandBook).then(gzipPack, nullIfTooLarge)

const TYPICAL_GZIP_RATIO = 3

/** Higher qualities gain little until 10, which takes ten times as long. */
export function gzipToBrotli(gzip: Uint8Array): Promise<Uint8Array> {
  const params = {
    [constants.BROTLI_PARAM_QUALITY]: 6,
    [constants.BROTLI_PARAM_SIZE_HINT]: gzip.length * TYPICAL_GZIP_RATIO,
  }
  return pipeline(createGunzip().end(gzip), createBrotliCompress({ params }), buffer)
}
