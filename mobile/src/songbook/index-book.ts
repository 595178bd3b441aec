import { runInSlices, type Job } from '@domain/job'
import { jsonPieces } from '@domain/search/json-pieces'
import type { PackedBook } from '@domain/search/pack'
import { buildWordIndex, INDEX_FORMAT, type WordIndex } from '@domain/search/word-index'
import type { BookSource } from './api'
import { BETWEEN_FRAMES } from './between-frames'
import { storedBook } from './stored-book'

interface StoredIndex {
  madeFrom: string
  words: string[]
  starts: number[]
  hits: number[]
}

function* toJsonText(fields: object): Job<string> {
  const pieces: string[] = []
  for (const piece of jsonPieces(fields)) yield void pieces.push(piece)
  return pieces.join('')
}

async function restoreOrBuild(source: BookSource, pack: PackedBook): Promise<WordIndex> {
  const onDevice = storedBook(source)
  const madeFrom = `${INDEX_FORMAT}.${pack.edition}`
  const stored = await onDevice.read<StoredIndex>('index')
  if (stored?.madeFrom === madeFrom) {
    const { words, starts, hits } = stored
    return { words, starts: new Int32Array(starts), hits: new Int32Array(hits) }
  }
  const index = await runInSlices(buildWordIndex(pack), BETWEEN_FRAMES)
  void runInSlices(toJsonText({ madeFrom, ...index }), BETWEEN_FRAMES).then(json =>
    onDevice.write('index', json),
  )
  return index
}

const indexes = new WeakMap<PackedBook, Promise<WordIndex>>()

/** Indexing a large book takes a phone seconds, so it is done once and kept. */
export function indexBook(source: BookSource, pack: PackedBook): Promise<WordIndex> {
  if (!indexes.has(pack)) indexes.set(pack, restoreOrBuild(source, pack))
  return indexes.get(pack)!
}
