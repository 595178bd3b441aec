// Songbooks on the device. They are too large for the query cache, which is rewritten whole.
import { runInSlices } from '@domain/job'
import { compactBook, type CompactBook } from '@domain/search/compact'
import type { BookEdits, PackedBook } from '@domain/search/pack'
import { Songbook } from '@domain/search/songbook'
import { buildWordIndex, INDEX_FORMAT, type WordIndex } from '@domain/search/word-index'
import { http } from '@app/api/client'
import { accountStorage } from '@app/api/current-account'
import { isGone } from '@app/api/declare-query'
import type { ApiError } from '@app/api/http'
import { log } from '@app/lib/log'
import { fromStorable, toStorable } from '@app/platform/storable'
import { downloadBook, fetchBookEdits, type BookSource } from './api'
import { BETWEEN_FRAMES } from './between-frames'

/** Kept as they are held in memory. A change to the shape of `songs` needs an upgrade step. */
interface Tables {
  songs: CompactBook
  words: WordIndex & { madeFrom: string }
}

/** Kept as JSON. Version 0.1.0 stored the download as `pack`, and an `index` that is made again. */
interface Texts {
  edits: (BookEdits & { since: string }) | null
  pack: PackedBook
  index: unknown
}

type Part = keyof Tables | keyof Texts
const PARTS: Part[] = ['songs', 'words', 'edits', 'pack', 'index']

const BOOKS_STORED = 8
const RECENT_KEY = 'books'

/** A read gives null for what is not there, or cannot be read. */
interface StoredBook {
  readTable<Name extends keyof Tables>(part: Name): Promise<Tables[Name] | null>
  readText<Name extends keyof Texts>(part: Name): Promise<Texts[Name] | null>
  writeSongs(songs: CompactBook): Promise<unknown>
  writeWords(words: Tables['words']): void
  writeEdits(edits: Texts['edits']): void
  /** Forgets the book that was opened longest ago, if there are too many. */
  markUsed(): void
  forget(): Promise<unknown>
}

const keyOf = (source: BookSource, part: Part): string => `book-${source}-${part}`

/** A full or broken store costs only the offline copy. */
function failed(error: unknown): null {
  log(`The songbook's copy on this device failed: ${String(error)}`)
  return null
}

function storedBook(source: BookSource): StoredBook {
  const storage = accountStorage()
  const read = <Value>(key: string, parse: (stored: string) => Value): Promise<Value | null> =>
    storage
      .getItem(key)
      .then(stored => (stored === null ? null : parse(stored)))
      .catch(failed)
  const writeJson = (key: string, value: unknown): void =>
    void storage.setItem(key, JSON.stringify(value)).catch(failed)
  const writeTable = async (part: keyof Tables, table: object): Promise<void> =>
    storage.setItem(keyOf(source, part), await runInSlices(toStorable(table), BETWEEN_FRAMES))
  const remove = (book: BookSource, parts = PARTS): Promise<unknown> =>
    Promise.all(parts.map(part => storage.removeItem(keyOf(book, part))))

  async function markUsed(): Promise<void> {
    const recent = [...new Set([source, ...((await read<string[]>(RECENT_KEY, JSON.parse)) ?? [])])]
    writeJson(RECENT_KEY, recent.slice(0, BOOKS_STORED))
    await Promise.all(recent.slice(BOOKS_STORED).map(book => remove(book)))
  }

  return {
    readTable: part => read(keyOf(source, part), fromStorable<Tables[typeof part]>),
    readText: part => read(keyOf(source, part), JSON.parse),
    writeSongs: songs =>
      writeTable('songs', songs)
        .then(() => remove(source, ['pack', 'index']))
        .catch(failed),
    writeWords: words => void writeTable('words', words).catch(failed),
    writeEdits: edits => writeJson(keyOf(source, 'edits'), edits),
    markUsed: () => void markUsed().catch(failed),
    forget: () => remove(source).catch(failed),
  }
}

const indexNameOf = ({ edition }: CompactBook): string => `${INDEX_FORMAT}.${edition}`

async function restore(onDevice: StoredBook): Promise<Songbook | undefined> {
  const [stored, words, edits, pack] = await Promise.all([
    onDevice.readTable('songs'),
    onDevice.readTable('words'),
    onDevice.readText('edits'),
    onDevice.readText('pack'),
  ])
  const songs = stored ?? (pack && compactBook(pack))
  if (!songs) return undefined
  if (pack) await onDevice.writeSongs(songs)
  onDevice.markUsed()
  const packed = Songbook.ofCompact(songs)
  const book = words?.madeFrom === indexNameOf(songs) ? packed.withIndex(words) : packed
  return edits?.since === songs.edition ? book.withEdits(edits) : book
}

/** Null when the book must be downloaded again. */
async function catchUp(
  source: BookSource,
  onDevice: StoredBook,
  book: Songbook,
): Promise<Songbook | null> {
  const since = book.pack.edition
  const edits = await fetchBookEdits(http, source, since)
  if (!edits) return null
  if (edits.edition !== book.edition) onDevice.writeEdits({ ...edits, since })
  return book.withEdits(edits)
}

/**
 * Brings a book up to date, fetching as little as it can. `show` is given each copy that is worth
 * showing meanwhile, which is also what stays on screen if the server does not answer.
 */
export async function syncBook(
  source: BookSource,
  inMemory: Songbook | undefined,
  show: (book: Songbook) => void,
): Promise<Songbook> {
  const onDevice = storedBook(source)
  const known = inMemory ?? (await restore(onDevice))
  if (known && !inMemory) show(known)
  try {
    const current = known && (await catchUp(source, onDevice, known))
    if (current) return current

    // The singer may be typing by now, so each long step has a task of its own.
    const json = await downloadBook(http, source)
    await BETWEEN_FRAMES.pause()
    const pack = JSON.parse(json) as PackedBook
    await BETWEEN_FRAMES.pause()
    const downloaded = Songbook.of(pack)
    show(downloaded)
    // The old ones may name a song that the venue has since hidden.
    onDevice.writeEdits(null)
    await onDevice.writeSongs(downloaded.pack)
    onDevice.markUsed()
    return (await catchUp(source, onDevice, downloaded)) ?? downloaded
  } catch (error) {
    if (isGone(error as ApiError)) await onDevice.forget()
    throw error
  }
}

async function buildAndStore(source: BookSource, songs: CompactBook): Promise<WordIndex> {
  const onDevice = storedBook(source)
  const index = await runInSlices(buildWordIndex(songs), BETWEEN_FRAMES)
  onDevice.writeWords({ ...index, madeFrom: indexNameOf(songs) })
  return index
}

const indexes = new WeakMap<CompactBook, Promise<WordIndex>>()

/** Indexing a large book takes a phone seconds, so it is done once and kept. */
export function indexBook(source: BookSource, songs: CompactBook): Promise<WordIndex> {
  if (!indexes.has(songs)) indexes.set(songs, buildAndStore(source, songs))
  return indexes.get(songs)!
}
