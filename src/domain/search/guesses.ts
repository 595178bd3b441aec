// What each typed word may stand for in a book, and how much it says about the song that is meant.
import type { Job } from '../job'
import { wordsLike } from './misspell'
import { mayHaveTypo, nearSpellings, type QueryWords } from './query'
import { respellingsOf, splitsOf, withRespelling } from './respell'
import { inAnyScript, type CharacterForms } from './scripts'
import { hitsOf, hitsOfAll, positionOf, wordsStartingWith, type WordIndex } from './word-index'
import { HAS_UNSPACED } from './words'

export interface Guess {
  /** A bit for each typed word that it stands for. */
  typed: number
  /** As the book writes it, without spaces. */
  text: string
  /** It need not end where one of the book's words does. */
  isStart: boolean
  /** Up to 1, for the very word. */
  likeness: number
  hits: Int32Array
}

const RESPELT = 0.97
const UNFINISHED = 0.8
const UNFINISHED_WITH_TYPO = 0.6

/** `findsTypos` costs a pass over many of the book's words for each typed one. */
export function* guessesFor(
  index: WordIndex,
  reading: QueryWords,
  findsTypos: boolean,
  chinese?: CharacterForms,
): Job<Guess[]> {
  const guesses: Guess[] = []
  const known = reading.map(word => positionOf(index, word) >= 0)
  const hasUnknown = known.includes(false)
  const guess = (typed: number, words: string[], likeness: number, isStart = false): void => {
    const text = words.join('')
    const hits = isStart ? hitsOf(index, wordsStartingWith(index, text)) : hitsOfAll(index, words)
    if (hits.length > 0) guesses.push({ typed, text, isStart, likeness, hits })
  }

  for (const { from, to, words } of respellingsOf(index, reading)) {
    guess(2 ** to - 2 ** from, words, RESPELT)
  }
  for (const [at, word] of reading.entries()) {
    yield
    const typed = 1 << at
    if (HAS_UNSPACED.test(word)) {
      for (const form of inAnyScript(index, word, chinese)) guess(typed, [form], 1, true)
      continue
    }
    const isKnown = known[at]
    const isLast = at === reading.length - 1
    guess(typed, [word], 1)
    if (isLast || !isKnown) guess(typed, [word], UNFINISHED, true)
    if (!findsTypos) continue
    if (word.length > 4) {
      for (const words of splitsOf(index, word, isKnown ? 2 : 5)) guess(typed, words, RESPELT)
    }
    // Beside a word that is surely wrong, the others are taken as they are.
    if (isKnown && (word.length < 4 || (hasUnknown && reading.length > 2))) continue
    const alike = yield* wordsLike(index, word)
    for (const [other, likeness] of alike) guess(typed, [other], likeness)
    if (!isKnown && mayHaveTypo(word, reading) && (isLast || alike.length === 0)) {
      for (const start of nearSpellings(index, word))
        guess(typed, [start], UNFINISHED_WITH_TYPO, true)
    }
  }
  return guesses
}

/** The whole search with one word respelt. It finds a title whose words are all common. */
export const wholeGuessesFor = (index: WordIndex, reading: QueryWords): Guess[] =>
  respellingsOf(index, reading).flatMap(respelling => {
    const words = withRespelling(reading, respelling)
    const hits = hitsOfAll(index, words)
    const typed = 2 ** reading.length - 1
    return hits.length > 0 ? { typed, text: words.join(''), isStart: false, likeness: 1, hits } : []
  })

/** Words that people type around a song's name. */
const ASIDES =
  /^(by|from|the|feat|ft|featuring|sung|song|karaoke|lyrics|version|original|official)$/
const ASIDE_WEIGHT = 1
const MAX_WEIGHT = 7

/** Each typed word's share of the search, adding up to 1. A rare word says more than a common one. */
export function sharesOf(reading: QueryWords, guesses: Guess[], size: number): number[] {
  const weights = reading.map((word, at) => {
    if (ASIDES.test(word)) return ASIDE_WEIGHT
    const uses = guesses
      .filter(({ typed, likeness }) => typed === 1 << at && likeness >= RESPELT)
      .reduce((sum, { hits }) => sum + hits.length, 1)
    // In a small book, no word is common.
    return Math.min(MAX_WEIGHT, Math.log(2 + Math.max(size, 2000) / uses))
  })
  const total = weights.reduce((sum, weight) => sum + weight, 0)
  return weights.map(weight => weight / total)
}

export const shareOf = (typed: number, shares: number[]): number =>
  shares.reduce((sum, share, at) => (typed & (1 << at) ? sum + share : sum), 0)
