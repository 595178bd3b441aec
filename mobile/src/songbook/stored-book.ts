// Songbooks on the device. They are too large for the query cache, which is rewritten whole.
import { runInSlices, type Job } from '@domain/job'
import type { CompactBook } from '@domain/search/compact'
import { jsonPieces } from '@domain/search/json-pieces'
import type { BookEdits, PackedBook } from '@domain/search/pack'
import { Songbook } from '@domain/search/songbook'
import { buildWordIndex, INDEX_FORMAT, type WordIndex } from '@domain/search/word-index'
import { http } from '@app/api/client'
import { accountStorage } from '@app/api/current-account'
import { isGone } from '@app/api/declare-query'
import type { ApiError } from '@app/api/http'
import { log } from '@app/lib/log'
import { downloadBook, fetchBookEdits, type BookSource } from './api'
import { BETWEEN_FRAMES } from './between-frames'

const PARTS = ['pack', 'edits', 'index'] as const
type Part = (typeof PARTS)[number]

const BOOKS_STORED = 8
const RECENT_KEY = 'books'

export interface StoredBook {
  /** Null if it is not there, or cannot be read. */
  read<Value>(part: Part): Promise<Value | null>
  write(part: Part, json: string): void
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

export function storedBook(source: BookSource): StoredBook {
  const storage = accountStorage()
  const store = (key: string, json: string): void => void storage.setItem(key, json).catch(failed)
  const remove = (book: BookSource): Promise<unknown> =>
    Promise.all(PARTS.map(part => storage.removeItem(keyOf(book, part))))
  const readJson = <Value>(key: string): Promise<Value | null> =>
    storage
      .getItem(key)
      .then(text => (text === null ? null : (JSON.parse(text) as Value)))
      .catch(failed)

  async function markUsed(): Promise<void> {
    const recent = [...new Set([source, ...((await readJson<string[]>(RECENT_KEY)) ?? [])])]
    store(RECENT_KEY, JSON.stringify(recent.slice(0, BOOKS_STORED)))
    await Promise.all(recent.slice(BOOKS_STORED).map(remove))
  }

  return {
    read: part => readJson(keyOf(source, part)),
    write: (part, json) => store(keyOf(source, part), json),
    markUsed: () => void markUsed().catch(failed),
    forget: () => remove(source).catch(failed),
  }
}

type StoredEdits = BookEdits & { since: string }

async function restore(onDevice: StoredBook): Promise<Songbook | undefined> {
  const [pack, edits] = await Promise.all([
    onDevice.read<PackedBook>('pack'),
    onDevice.read<StoredEdits>('edits'),
  ])
  if (!pack) return undefined
  onDevice.markUsed()
  return edits?.since === pack.edition ? Songbook.of(pack).withEdits(edits) : Songbook.of(pack)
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
  if (edits.edition !== book.edition) onDevice.write('edits', JSON.stringify({ ...edits, since }))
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

    const json = await downloadBook(http, source)
    const downloaded = Songbook.of(JSON.parse(json) as PackedBook)
    show(downloaded)
    onDevice.write('pack', json)
    // The old ones may name a song that the venue has since hidden.
    onDevice.write('edits', 'null')
    onDevice.markUsed()
    return (await catchUp(source, onDevice, downloaded)) ?? downloaded
  } catch (error) {
    if (isGone(error as ApiError)) await onDevice.forget()
    throw error
  }
}

interface StoredIndex {
  madeFrom: string
  text: string
  ends: number[]
  starts: number[]
  hits: number[]
}

function* toJsonText(fields: object): Job<string> {
  const pieces: string[] = []
  for (const piece of jsonPieces(fields)) yield void pieces.push(piece)
  return pieces.join('')
}

async function restoreOrBuild(source: BookSource, pack: CompactBook): Promise<WordIndex> {
  const onDevice = storedBook(source)
  const madeFrom = `${INDEX_FORMAT}.${pack.edition}`
  const stored = await onDevice.read<StoredIndex>('index')
  if (stored?.madeFrom === madeFrom) {
    const { text, ends, starts, hits } = stored
    const words = { text, ends: new Int32Array(ends) }
    return { words, starts: new Int32Array(starts), hits: new Int32Array(hits) }
  }
  const index = await runInSlices(buildWordIndex(pack), BETWEEN_FRAMES)
  const { words, starts, hits } = index
  void runInSlices(toJsonText({ madeFrom, ...words, starts, hits }), BETWEEN_FRAMES).then(json =>
    onDevice.write('index', json),
  )
  return index
}

const indexes = new WeakMap<CompactBook, Promise<WordIndex>>()

/** Indexing a large book takes a phone seconds, so it is done once and kept. */
export function indexBook(source: BookSource, pack: CompactBook): Promise<WordIndex> {
  if (!indexes.has(pack)) indexes.set(pack, restoreOrBuild(source, pack))
  return indexes.get(pack)!
}
