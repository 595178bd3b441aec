// The songs that match every word typed.
import { matchExactly, matchWithTypo, type Matcher, type Matches } from './match'
import { parseQuery, type QueryWords } from './query'
import { BEST_SCORE, bestOfEach, inOrder, PLACE_BITS, standingsOf, type Selection } from './ranking'
import type { Songbook } from './songbook'

export type { Selection }

/** Scores are averages over the typed words, kept in quarters. */
export const SCORE_SCALE = 4

/**
 * The songs that match as typed, best first, or with nothing typed all of them from A to Z. `among`
 * narrows the book to those places. A search gives null while the book has no index.
 */
export function selectSongs(
  book: Songbook,
  query: string,
  among?: readonly number[],
): Selection | null {
  const readings = parseQuery(query)
  if (readings.length === 0) {
    return { length: among?.length ?? book.size, placeAt: index => among?.[index] ?? index }
  }
  if (!book.canSearch) return null
  return inOrder(rankSongs(book, readings, matchExactly, marksOf(book, among)), standingsOf(book))
}

/** As `selectSongs`, but when nothing matches, one typo is forgiven. The book must have its index. */
export function selectWithTypo(book: Songbook, query: string): Selection {
  const exact = selectSongs(book, query)!
  if (exact.length > 0) return exact
  return inOrder(rankSongs(book, parseQuery(query), matchWithTypo), standingsOf(book))
}

/** By place: 1 for each song that may be found. Undefined when any may. */
export function marksOf(book: Songbook, among?: readonly number[]): Uint8Array | undefined {
  if (!among) return undefined
  const marks = new Uint8Array(book.size)
  for (let at = 0; at < among.length; at++) marks[among[at]] = 1
  return marks
}

/** A rank for each song that matches, in no order. */
export function rankSongs(
  book: Songbook,
  readings: QueryWords[],
  match: Matcher,
  wanted?: Uint8Array,
): Int32Array {
  const batches: Int32Array[] = []
  for (const { reader, index, places } of book.parts) {
    for (const reading of readings) {
      match(index!, reader.size, reading, matches => {
        const ranks = ranksOf(matches, places, wanted)
        if (ranks.length > 0) batches.push(ranks)
      })
    }
  }
  return bestOfEach(batches, book.size)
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
