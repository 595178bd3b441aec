// Finds and scores the songs of one pack.
import { mayHaveTypo, missedSpaces, nearSpellings, type QueryWords } from './query'
import { textAt } from './text-list'
import { wordsStartingWith, type WordIndex } from './word-index'
import { POINT_BITS, WEIGHT_BITS } from './words'

/** The songs that match one reading. The arrays are reused by the next. */
export interface Matches {
  /** The first `count` of these. */
  songs: Int32Array
  count: number
  /** By song: its scores for each of the `words` typed, added up. */
  sums: Int32Array
  words: number
}

type Collector = (matches: Matches) => void

/** A stretch of an index's hits. */
interface Span {
  from: number
  to: number
  bonus: number
}

interface Term {
  spans: Span[]
  hitCount: number
  timesTyped: number
}

/** For a word that was typed in full. */
export const EXACT_BONUS = 64
const MAX_TYPO_WORDS = 12

function termOf(index: WordIndex, spellings: readonly string[], timesTyped: number): Term {
  const { words, starts } = index
  const spans: Span[] = []
  let hitCount = 0
  for (const spelling of spellings) {
    const [first, end] = wordsStartingWith(index, spelling)
    const longer = first < end && textAt(words, first) === spelling ? first + 1 : first
    spans.push(
      { from: starts[first], to: starts[longer], bonus: EXACT_BONUS },
      { from: starts[longer], to: starts[end], bonus: 0 },
    )
    hitCount += starts[end] - starts[first]
  }
  return { spans, hitCount, timesTyped }
}

type Spell = (index: WordIndex, word: string) => string[]
const asTyped: Spell = (_index, word) => [word]

function termsOf(index: WordIndex, reading: QueryWords, spell = asTyped): Term[] {
  return [...new Set(reading)].map(word =>
    termOf(index, spell(index, word), reading.filter(other => other === word).length),
  )
}

/** Working space, a slot a song, shared by all searches since none of them pauses. */
const scratchFor = (size: number): Record<'steps' | 'sums' | 'bests' | 'songs', Int32Array> => ({
  steps: new Int32Array(size),
  sums: new Int32Array(size),
  bests: new Int32Array(size),
  songs: new Int32Array(size),
})
let scratch = scratchFor(0)
/** Counts terms ever matched. A song is still in the running if it has the last term's step. */
let lastStep = 0

function matchTerms(hits: Int32Array, size: number, terms: Term[], collect: Collector): void {
  if (scratch.steps.length < size || lastStep > 2 ** 30) {
    scratch = scratchFor(size)
    lastStep = 0
  }
  const { steps, sums, bests, songs } = scratch
  const [shift, weightMask, pointMask] = [WEIGHT_BITS, 2 ** WEIGHT_BITS - 1, 2 ** POINT_BITS - 1]
  let count = -1
  let words = 0
  for (const { spans, timesTyped } of terms.sort((one, other) => one.hitCount - other.hitCount)) {
    const isFirst = count < 0
    const step = ++lastStep
    count = 0
    words += timesTyped
    for (const { from, to, bonus } of spans) {
      for (let at = from; at < to; at++) {
        const hit = hits[at]
        const song = hit >> shift
        const reached = steps[song]
        if (!isFirst && reached < step - 1) continue
        let score = (hit & pointMask) + bonus
        // "Money, Money, Money" scores thrice when it is typed thrice.
        if (timesTyped > 1) score *= Math.min(timesTyped, ((hit & weightMask) >> POINT_BITS) + 1)
        if (reached !== step) {
          steps[song] = step
          songs[count++] = song
          sums[song] = isFirst ? score : sums[song] + score
          bests[song] = score
        } else if (score > bests[song]) {
          sums[song] += score - bests[song]
          bests[song] = score
        }
      }
    }
    if (count === 0) return
  }
  collect({ songs, count, sums, words })
}

export type Matcher = (
  index: WordIndex,
  size: number,
  reading: QueryWords,
  collect: Collector,
) => void

/** `spell` gives the ways in which the book may write a word. */
export const matchSpelt =
  (spell: Spell): Matcher =>
  (index, size, reading, collect) =>
    matchTerms(index.hits, size, termsOf(index, reading, spell), collect)

export const matchExactly = matchSpelt(asTyped)

/** Tries each word in turn as the one with the typo. */
export const matchWithTypo: Matcher = (index, size, reading, collect) => {
  if (reading.length > MAX_TYPO_WORDS) return
  reading.forEach((word, position) => {
    if (!mayHaveTypo(word, reading)) return
    const others = reading.filter((_word, at) => at !== position)
    const terms = termsOf(index, others)
    if (terms.some(term => term.hitCount === 0)) return
    matchTerms(index.hits, size, [...terms, termOf(index, nearSpellings(index, word), 1)], collect)
    for (const pair of missedSpaces(index, word)) {
      matchExactly(index, size, [...others, ...pair], collect)
    }
  })
}
