import { MAX_BOOK_SONGS } from '../song'
import { matchExactly, matchWithTypo, type Matcher, type Matches } from './match'
import { parseQuery, type QueryWords } from './query'
import type { Songbook } from './songbook'

/** Some of a book's songs, in an order. */
export interface Selection {
  length: number
  /** The song's place in the book. */
  placeAt(index: number): number
}

/** A rank is one number that sorts best first: points short of the best score, then the place. */
const PLACE_BITS = Math.ceil(Math.log2(MAX_BOOK_SONGS))
const PLACE_MASK = 2 ** PLACE_BITS - 1
const SCORE_BITS = 11
const BEST_SCORE = 2 ** SCORE_BITS - 1
if (PLACE_BITS + SCORE_BITS > 31) throw new Error('MAX_BOOK_SONGS is too large for a 32-bit rank.')
/** Scores are averages over the typed words, kept in quarters. */
const SCORE_SCALE = 4
/** Few people read past this many results, so the rest are sorted only when someone does. */
const FIRST_RESULTS = 50

/**
 * The songs that match, best first, or with nothing typed all of them from A to Z. `among` narrows
 * the book to those places. A search gives null while the book has no index.
 */
export function selectSongs(
  book: Songbook,
  query: string,
  among?: readonly number[],
): Selection | null {
  const readings = parseQuery(query)
  if (readings.length > 0) return book.canSearch ? search(book, readings, among) : null
  return { length: among?.length ?? book.size, placeAt: index => among?.[index] ?? index }
}

function marksOf(places: readonly number[], size: number): Uint8Array {
  const marks = new Uint8Array(size)
  for (let at = 0; at < places.length; at++) marks[places[at]] = 1
  return marks
}

function search(book: Songbook, readings: QueryWords[], among?: readonly number[]): Selection {
  const wanted = among && marksOf(among, book.size)
  const batches: Int32Array[] = []
  const run = (match: Matcher): void => {
    for (const { reader, index, places } of book.parts) {
      for (const reading of readings) {
        match(index!, reader.size, reading, matches => {
          const ranks = ranksOf(matches, places, wanted)
          if (ranks.length > 0) batches.push(ranks)
        })
      }
    }
  }
  run(matchExactly)
  if (batches.length === 0) run(matchWithTypo)
  return inOrder(batches.length === 1 ? batches[0] : bestOfEach(batches, book.size))
}

function ranksOf(
  { songs, count, sums, words }: Matches,
  places: Int32Array | null,
  wanted?: Uint8Array,
): Int32Array {
  const ranks = new Int32Array(count)
  const [scale, best, shift] = [SCORE_SCALE / words, BEST_SCORE, PLACE_BITS]
  let filled = 0
  for (let at = 0; at < count; at++) {
    const song = songs[at]
    const place = places ? places[song] : song
    if (place < 0 || (wanted && !wanted[place])) continue
    ranks[filled++] = ((best - sums[song] * scale) << shift) | place
  }
  return ranks.subarray(0, filled)
}

/** For each place, one more than where its rank is in the merged list. All zeros between uses. */
let slots = new Int32Array(0)

/** A song that matched in several ways counts once. */
function bestOfEach(batches: Int32Array[], size: number): Int32Array {
  if (slots.length < size) slots = new Int32Array(size)
  const [slotOf, mask] = [slots, PLACE_MASK]
  const merged = new Int32Array(batches.reduce((sum, ranks) => sum + ranks.length, 0))
  let filled = 0
  for (const ranks of batches) {
    for (let at = 0; at < ranks.length; at++) {
      const rank = ranks[at]
      const slot = slotOf[rank & mask]
      if (slot === 0) {
        merged[filled] = rank
        slotOf[rank & mask] = ++filled
      } else if (rank < merged[slot - 1]) merged[slot - 1] = rank
    }
  }
  for (let at = 0; at < filled; at++) slotOf[merged[at] & mask] = 0
  return merged.subarray(0, filled)
}

function inOrder(ranks: Int32Array): Selection {
  const first: number[] = []
  const { length } = ranks
  let cutOff = Infinity
  for (let at = 0; at < length; at++) {
    const rank = ranks[at]
    if (rank > cutOff) continue
    let slot = Math.min(first.length, FIRST_RESULTS - 1)
    for (; slot > 0 && first[slot - 1] > rank; slot--) first[slot] = first[slot - 1]
    first[slot] = rank
    if (first.length === FIRST_RESULTS) cutOff = first[FIRST_RESULTS - 1]
  }

  let all: Int32Array | undefined
  return {
    length,
    placeAt: index => (first[index] ?? (all ??= ranks.sort())[index]) & PLACE_MASK,
  }
}
