import { firstWhere } from '../arrays'
import { inChunks, NUMBER_STEPS, type Job } from '../job'
import type { CompactSongs } from './compact'
import { NameWords } from './name-words'
import { compareStart, textAt, type TextList } from './text-list'
import { WordTable } from './word-table'
import { POINT_BITS, WEIGHT_BITS } from './words'

/** Every word of a book in order, so that the words with one beginning are side by side. */
export interface WordIndex {
  words: TextList
  /** The hits of word `n` run from `starts[n]` up to `starts[n + 1]`. */
  starts: Int32Array
  /** A song's index in its pack, above the word's weight in that song. */
  hits: Int32Array
}

/** Raise it with any change to words or weights: devices keep the indexes that they built. */
export const INDEX_FORMAT = 2

export const TITLE_BONUS = 4
/** Long names have many words, so a step is counted in those and not in songs. */
const HITS_A_STEP = 2000

type CheckSize = (words: number, hits: number) => void

/** `checkSize` is told how many words and hits there are so far, and may throw to give up. */
export function* buildWordIndex(songs: CompactSongs, checkSize?: CheckSize): Job<WordIndex> {
  const table = new WordTable()
  const batches = yield* collectHits(songs, table, checkSize)
  const { order, words } = yield* table.sorted()

  const nextSlot = new Int32Array(order.length)
  yield* inChunks(batches.length, 1, batch => {
    const pairs = batches[batch]
    for (let at = 0; at < pairs.length; at += 2) nextSlot[pairs[at]] += 1
  })

  const starts = new Int32Array(order.length + 1)
  yield* inChunks(order.length, NUMBER_STEPS, (from, to) => {
    for (let rank = from; rank < to; rank++) {
      const wordId = order[rank]
      starts[rank + 1] = starts[rank] + nextSlot[wordId]
      nextSlot[wordId] = starts[rank]
    }
  })

  const hits = new Int32Array(starts[order.length])
  yield* inChunks(batches.length, 1, batch => {
    const pairs = batches[batch]
    for (let at = 0; at < pairs.length; at += 2) hits[nextSlot[pairs[at]]++] = pairs[at + 1]
  })
  return { words, starts, hits }
}

/** Each batch holds pairs: a word's id in `table`, then a hit. */
function* collectHits(
  { artists, artistEnds, titles, codes, otherCodes, numbers }: CompactSongs,
  table: WordTable,
  checkSize?: CheckSize,
): Job<Int32Array[]> {
  const batches: Int32Array[] = []
  /** Those of the song in hand, the artist's first. */
  const words = new NameWords(table)
  const pairs: number[] = []
  let [run, runEnd, artistLength, nextSong, hitCount] = [0, 0, 0, 0, 0]

  function nextBatch(): Int32Array {
    const [{ weighted }, shift] = [words, WEIGHT_BITS]
    let filled = 0
    while (nextSong < numbers.length && filled < 2 * HITS_A_STEP) {
      const song = nextSong++
      if (song === runEnd) {
        words.length = 0
        words.add(textAt(artists, run), 0)
        artistLength = words.length
        runEnd = artistEnds[run++]
      }
      words.length = artistLength
      words.add(textAt(titles, song), TITLE_BONUS)
      words.add(textAt(codes, song), 0)
      if (otherCodes) for (const code of textAt(otherCodes, song).split('\n')) words.add(code, 0)
      for (let at = 0, end = words.length; at < end; at += 2) {
        pairs[filled++] = weighted[at]
        pairs[filled++] = (song << shift) | weighted[at + 1]
      }
    }
    hitCount += filled / 2
    pairs.length = filled
    return new Int32Array(pairs)
  }

  while (nextSong < numbers.length) {
    batches.push(nextBatch())
    checkSize?.(table.size, hitCount)
    yield
  }
  return batches
}

/** Indexes into `words`, from the first that has a beginning up to the first that is past it. */
export type WordRange = readonly [from: number, to: number]

export function wordsStartingWith(
  { words }: WordIndex,
  prefix: string,
  within?: WordRange,
): WordRange {
  const high = within?.[1] ?? words.ends.length
  const isPast = (word: number): boolean => compareStart(words, word, prefix) !== 0
  const from = firstWhere(within?.[0] ?? 0, high, word => compareStart(words, word, prefix) >= 0)
  if (from === high || isPast(from)) return [from, from]
  // Few words share most beginnings, so the end is looked for nearby first.
  let reach = 1
  while (from + reach < high && !isPast(from + reach)) reach *= 4
  return [from, firstWhere(from + (reach >> 2) + 1, Math.min(from + reach, high), isPast)]
}

/** Where a whole word is in `words`, or -1. */
export function positionOf({ words }: WordIndex, word: string): number {
  const at = firstWhere(0, words.ends.length, other => compareStart(words, other, word) >= 0)
  return word !== '' && textAt(words, at) === word ? at : -1
}

/** In the order of their songs. */
export const hitsOf = ({ hits, starts }: WordIndex, [from, to]: WordRange): Int32Array =>
  hits.subarray(starts[from], starts[to])

/** A hit for each song that has all of these whole words, weighted with their points added up. */
export function hitsOfAll(index: WordIndex, words: readonly string[]): Int32Array {
  const positions = words.map(word => positionOf(index, word))
  if (positions.includes(-1)) return new Int32Array(0)
  const [rarest, ...others] = positions
    .map(at => hitsOf(index, [at, at + 1]))
    .sort((one, other) => one.length - other.length)
  const [shift, pointMask] = [WEIGHT_BITS, 2 ** POINT_BITS - 1]
  let found = rarest
  for (const hits of others) {
    const both = new Int32Array(found.length)
    let [filled, low] = [0, 0]
    for (let at = 0; at < found.length; at++) {
      const song = found[at] >> shift
      for (let high = hits.length; low < high;) {
        const middle = (low + high) >> 1
        if (hits[middle] >> shift < song) low = middle + 1
        else high = middle
      }
      if (low === hits.length || hits[low] >> shift !== song) continue
      const points = (found[at] & pointMask) + (hits[low] & pointMask)
      both[filled++] = (song << shift) | (points < pointMask ? points : pointMask)
    }
    found = both.subarray(0, filled)
  }
  return found
}
