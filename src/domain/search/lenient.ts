// The search for someone who wants one song and may not know how it is written.
import { EXACT_BONUS, matchSpelt } from './match'
import type { NearSearch } from './near'
import { parseQuery, type QueryWords } from './query'
import { BEST_SCORE, bestOfEach, inOrder, PLACE_BITS, standingsOf, type Selection } from './ranking'
import { respellingsOf, withRespelling } from './respell'
import { inAnyScript, type CharacterForms } from './scripts'
import { marksOf, rankSongs, SCORE_SCALE, selectSongs } from './search'
import type { Songbook } from './songbook'
import { hitsOfAll, TITLE_BONUS } from './word-index'
import { POINT_BITS, WEIGHT_BITS } from './words'

/** With fewer matches than this, near misses follow. */
const ENOUGH_MATCHES = 3

export interface SearchOptions {
  /** Narrows the book to these places. */
  among?: readonly number[]
  /** Song numbers, the most sung first. Keep it stable. */
  sung?: readonly number[]
  chinese?: CharacterForms
}

export interface Found {
  matches: Selection
  /** For `nearMissesOf`, when there are too few matches. A browser fetches that code later. */
  nearSearch: NearSearch | null
}

/** As `selectSongs`, but in either script, with the most sung first, and with near misses. */
export function searchLeniently(
  book: Songbook,
  query: string,
  { among, sung, chinese }: SearchOptions = {},
): Found | null {
  const readings = parseQuery(query)
  if (readings.length === 0) return { matches: selectSongs(book, query, among)!, nearSearch: null }
  if (!book.canSearch) return null
  const [wanted, standings] = [marksOf(book, among), standingsOf(book, sung)]
  const match = matchSpelt((index, word) => inAnyScript(index, word, chinese))
  const ranks = rankSongs(book, readings, match, wanted)
  const [reading] = readings
  if (ranks.length >= ENOUGH_MATCHES) {
    const all = withRespelt(book, reading, ranks, wanted)
    return { matches: inOrder(all, standings), nearSearch: null }
  }
  const matches = inOrder(ranks, standings)
  const matched = Array.from(ranks, (_, at) => matches.placeAt(at))
  const typed = readings[readings.length - 1]
  return { matches, nearSearch: { book, typed, matched, wanted, standings, chinese } }
}

export const withNearMisses = (matches: Selection, near: readonly number[]): Selection => ({
  length: matches.length + near.length,
  placeAt: at => (at < matches.length ? matches.placeAt(at) : near[at - matches.length]),
})

/** Shorter searches are still being typed, and longer ones are no title. */
const RESPELT = { fromLetters: 4, upToWords: 12 }
/** The rounding of a name's points among its words. */
const AS_GOOD = SCORE_SCALE

/**
 * Adds the songs that would be as good as the best match but for how they spell a word. Otherwise
 * three covers called "Living…" would hide the original "Livin'…".
 */
function withRespelt(
  book: Songbook,
  reading: QueryWords,
  ranks: Int32Array,
  wanted: Uint8Array | undefined,
): Int32Array {
  const { length } = reading
  if (reading.join('').length < RESPELT.fromLetters || length > RESPELT.upToWords) return ranks
  const respelt: number[] = []
  for (const { index, places } of book.parts) {
    for (const respelling of respellingsOf(index!, reading)) {
      const other = withRespelling(reading, respelling)
      const bonus = EXACT_BONUS * length - TITLE_BONUS * (other.length - length)
      for (const hit of hitsOfAll(index!, other)) {
        const place = places ? places[hit >> WEIGHT_BITS] : hit >> WEIGHT_BITS
        if (place < 0 || (wanted && !wanted[place])) continue
        const score = (((hit % 2 ** POINT_BITS) + bonus) * SCORE_SCALE) / length
        respelt.push(((BEST_SCORE - score) << PLACE_BITS) | place)
      }
    }
  }
  if (respelt.length === 0) return ranks
  let best = ranks[0]
  for (let at = 1; at < ranks.length; at++) if (ranks[at] < best) best = ranks[at]
  const asGood = respelt.flatMap(rank => {
    const behind = (rank >> PLACE_BITS) - (best >> PLACE_BITS)
    if (behind > AS_GOOD) return []
    return behind < -AS_GOOD ? rank : rank - behind * 2 ** PLACE_BITS
  })
  return asGood.length > 0 ? bestOfEach([ranks, new Int32Array(asGood)], book.size) : ranks
}
