import { firstWhere } from '../arrays'
import { inChunks, NUMBER_STEPS, sortedOrder, type Job } from '../job'
import type { PackedSongs } from './pack'
import { forEachWord, POINT_BITS, WEIGHT_BITS } from './words'

/** Every word of a book in order, so that the words with one beginning are side by side. */
export interface WordIndex {
  words: string[]
  /** The hits of `words[n]` run from `starts[n]` up to `starts[n + 1]`. */
  starts: Int32Array
  /** A song's index in its pack, above the word's weight in that song. */
  hits: Int32Array
}

/** Raise it with any change to words or weights: devices keep the indexes that they built. */
export const INDEX_FORMAT = 1

export const TITLE_BONUS = 4
/** Long names have many words, so a step is counted in those and not in songs. */
const HITS_A_STEP = 2000
/** One map of a million words would stall everything for half a second each time that it grew. */
const ID_MAPS = 64

type CheckSize = (words: number, hits: number) => void

/** `checkSize` is told how many words and hits there are so far, and may throw to give up. */
export function* buildWordIndex(pack: PackedSongs, checkSize?: CheckSize): Job<WordIndex> {
  const { spellings, batches } = yield* collectHits(pack, checkSize)
  const order = yield* sortedOrder(spellings)

  const nextSlot = new Int32Array(spellings.length)
  for (const pairs of batches) {
    for (let at = 0; at < pairs.length; at += 2) nextSlot[pairs[at]] += 1
    yield
  }

  const words: string[] = []
  const starts = new Int32Array(spellings.length + 1)
  yield* inChunks(order.length, NUMBER_STEPS, (from, to) => {
    for (let rank = from; rank < to; rank++) {
      const wordId = order[rank]
      words.push(spellings[wordId])
      starts[rank + 1] = starts[rank] + nextSlot[wordId]
      nextSlot[wordId] = starts[rank]
    }
  })

  const hits = new Int32Array(starts[words.length])
  for (const pairs of batches) {
    for (let at = 0; at < pairs.length; at += 2) hits[nextSlot[pairs[at]]++] = pairs[at + 1]
    yield
  }
  return { words, starts, hits }
}

/** Each batch holds pairs: a word's index in `spellings`, then a hit. */
function* collectHits(
  pack: PackedSongs,
  checkSize?: CheckSize,
): Job<{ spellings: string[]; batches: Int32Array[] }> {
  const spellings: string[] = []
  const idMaps = Array.from({ length: ID_MAPS }, () => new Map<string, number>())
  const batches: Int32Array[] = []

  /** The words of the song in hand and their weights, in pairs, the artist's first. */
  const weighted: number[] = []
  let filled = 0
  const note = (word: string, weight: number): void => {
    const last = word.length - 1
    const wordIds = idMaps[(word.charCodeAt(last) + 7 * word.charCodeAt(last >> 1)) & (ID_MAPS - 1)]
    let wordId = wordIds.get(word)
    if (wordId === undefined) wordIds.set(word, (wordId = spellings.push(word) - 1))
    weighted[filled++] = wordId
    weighted[filled++] = weight
  }

  let [run, runEnd, artistLength, nextSong, hitCount] = [0, 0, 0, 0, 0]
  function nextBatch(): Int32Array {
    const pairs: number[] = []
    while (nextSong < pack.titles.length && pairs.length < 2 * HITS_A_STEP) {
      const song = nextSong++
      if (song === runEnd) {
        filled = 0
        forEachWord(pack.artists[run], 0, note)
        artistLength = filled
        runEnd += pack.artistRuns[run++]
      }
      filled = artistLength
      forEachWord(pack.titles[song], TITLE_BONUS, note)
      if (pack.codes[song]) forEachWord(pack.codes[song], 0, note)
      if (pack.otherCodes?.[song]) {
        for (const code of pack.otherCodes[song].split('\n')) forEachWord(code, 0, note)
      }
      for (let at = 0; at < filled; at += 2) {
        pairs.push(weighted[at], (song << WEIGHT_BITS) | weighted[at + 1])
      }
    }
    hitCount += pairs.length / 2
    return new Int32Array(pairs)
  }

  while (nextSong < pack.titles.length) {
    batches.push(nextBatch())
    checkSize?.(spellings.length, hitCount)
    yield
  }
  return { spellings, batches }
}

/** Indexes into `words`, from the first that has a beginning up to the first that is past it. */
export type WordRange = readonly [from: number, to: number]

export function wordsStartingWith(
  { words }: WordIndex,
  prefix: string,
  within?: WordRange,
): WordRange {
  const high = within?.[1] ?? words.length
  const isPast = (word: number): boolean => !words[word].startsWith(prefix)
  const from = firstWhere(within?.[0] ?? 0, high, word => words[word] >= prefix)
  if (from === high || isPast(from)) return [from, from]
  // Few words share most beginnings, so the end is looked for nearby first.
  let reach = 1
  while (from + reach < high && !isPast(from + reach)) reach *= 4
  return [from, firstWhere(from + (reach >> 2) + 1, Math.min(from + reach, high), isPast)]
}

/** Where a whole word is in `words`, or -1. */
export function positionOf({ words }: WordIndex, word: string): number {
  const at = firstWhere(0, words.length, other => words[other] >= word)
  return words[at] === word ? at : -1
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
