// Puts scored songs in order: the best first, and among equals the most sung, then file order.
import { MAX_BOOK_SONGS } from '../song'
import type { Songbook } from './songbook'

/** Some of a book's songs, in an order. */
export interface Selection {
  length: number
  /** The song's place in the book. */
  placeAt(index: number): number
}

export const selectionOf = (places: readonly number[]): Selection => ({
  length: places.length,
  placeAt: index => places[index],
})

/** A rank is one number that sorts best first: points short of the best score, then the place. */
export const PLACE_BITS = Math.ceil(Math.log2(MAX_BOOK_SONGS))
export const PLACE_MASK = 2 ** PLACE_BITS - 1
const SCORE_BITS = 11
export const BEST_SCORE = 2 ** SCORE_BITS - 1
if (PLACE_BITS + SCORE_BITS > 31) throw new Error('MAX_BOOK_SONGS is too large for a 32-bit rank.')
/** Few people read past this many results, so the rest are sorted only when someone does. */
const FIRST_RESULTS = 50

/** The places of those of these songs that the book has, in the order given. */
export function placesOfNumbers(book: Songbook, wanted: readonly number[]): number[] {
  if (wanted.length === 0) return []
  const found = new Map(wanted.map(number => [number, -1]))
  for (const { reader, places } of book.parts) {
    const { numbers, size } = reader
    for (let song = 0; song < size; song++) {
      if (!found.has(numbers[song])) continue
      const place = places ? places[song] : song
      if (place >= 0) found.set(numbers[song], place)
    }
  }
  return [...found.values()].filter(place => place >= 0)
}

type Known = WeakMap<Songbook, { sung: readonly number[]; standings: Int32Array }>
/** A server is asked for both in turn. */
const [byFile, bySung]: Known[] = [new WeakMap(), new WeakMap()]

/** By place: of two equal matches, the one with the lower standing comes first. */
export function standingsOf(book: Songbook, sung: readonly number[] = []): Int32Array {
  const cache = sung.length > 0 ? bySung : byFile
  const last = cache.get(book)
  if (last && (last.sung === sung || cache === byFile)) return last.standings
  const standings = new Int32Array(book.size)
  for (const { reader, places } of book.parts) {
    const { numbers, size } = reader
    if (!places) standings.set(numbers)
    for (let song = 0; places && song < size; song++) {
      if (places[song] >= 0) standings[places[song]] = numbers[song]
    }
  }
  placesOfNumbers(book, sung).forEach((place, at) => (standings[place] = at - sung.length))
  cache.set(book, { sung, standings })
  return standings
}

/** For each place, one more than where its rank is in the merged list. All zeros between uses. */
let slots = new Int32Array(0)

/** A song that matched in several ways counts once. */
export function bestOfEach(batches: Int32Array[], size: number): Int32Array {
  if (batches.length === 1) return batches[0]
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

function firstOf(ranks: Int32Array, standings: Int32Array): number[] {
  const [mask, { length }] = [PLACE_MASK, ranks]
  const first: number[] = []
  // A rank with its place filled with ones stands for its score alone.
  let [worstScore, worstStanding] = [2 ** 31 - 1, 0]
  for (let at = 0; at < length; at++) {
    const rank = ranks[at]
    if (rank > worstScore) continue
    const score = rank | mask
    const standing = standings[rank & mask]
    if (score === worstScore && standing > worstStanding) continue
    let slot = first.length < FIRST_RESULTS ? first.length : FIRST_RESULTS - 1
    for (; slot > 0; slot--) {
      const above = first[slot - 1]
      if ((above | mask) === score ? standings[above & mask] < standing : above < score) break
      first[slot] = above
    }
    first[slot] = rank
    if (first.length < FIRST_RESULTS) continue
    worstScore = first[FIRST_RESULTS - 1] | mask
    worstStanding = standings[first[FIRST_RESULTS - 1] & mask]
  }
  return first
}

export function inOrder(ranks: Int32Array, standings: Int32Array): Selection {
  const { length } = ranks
  const first = firstOf(ranks, standings)
  let settled = 0
  /** Equal scores are put in order a run at a time, as far as is read. */
  function rankAt(index: number): number {
    if (settled === 0) ranks.sort()
    while (settled <= index && settled < length) {
      const [from, score] = [settled, ranks[settled] | PLACE_MASK]
      while (settled < length && ranks[settled] <= score) settled++
      ranks
        .subarray(from, settled)
        .sort((one, other) => standings[one & PLACE_MASK] - standings[other & PLACE_MASK])
    }
    return ranks[index]
  }
  return { length, placeAt: index => (first[index] ?? rankAt(index)) & PLACE_MASK }
}
