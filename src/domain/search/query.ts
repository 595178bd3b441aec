// What typed text may mean.
import { foldText, letterRunsOf } from './normalise'
import { textAt } from './text-list'
import { positionOf, wordsStartingWith, type WordIndex, type WordRange } from './word-index'
import { splitAtSpaces, MAX_WORD_LENGTH } from './words'

export const MAX_QUERY_LENGTH = 300

/** Words that must all match. A song matches a query if it matches one of its readings. */
export type QueryWords = string[]

const MAX_READINGS = 8
const FIRST_IDEOGRAPH = '\u3005'
const CONTRACTION = /'(?=(?:[dmst]|ll|re|ve)\b)/g

/** Typed "jay-z" is "jayz", or "jay" and "z". None if nothing but space was typed. */
export function parseQuery(query: string): QueryWords[] {
  const chunks = splitAtSpaces(foldText(query))
  const runs = chunks.map(chunk => letterRunsOf(chunk.replace(CONTRACTION, '')))
  let readings: QueryWords[] = [[]]
  for (const parts of runs.filter(found => found.length > 0)) {
    const split = readings.map(reading => [...reading, ...parts])
    const joined = readings.map(reading => [...reading, parts.join('')])
    readings = parts.length > 1 && readings.length < MAX_READINGS ? [...joined, ...split] : split
  }
  // Punctuation counts only when it is all there is.
  if (readings[0].length === 0) readings = chunks.length > 0 ? [chunks] : []
  return readings.map(reading => reading.map(word => word.slice(0, MAX_WORD_LENGTH)))
}

/** One wrong letter in a shorter word, or in a number, would match nearly anything. */
export const mayHaveTypo = (word: string, reading: QueryWords): boolean =>
  word.length >= (reading.length > 1 ? 3 : 4) && !/\d/.test(word)

/** Beginnings of the book's words that are one letter added, dropped, changed or swapped away. */
export function nearSpellings(index: WordIndex, typed: string): string[] {
  const spellings = new Set<string>()
  let range: WordRange = [0, index.words.ends.length]
  const offer = (spelling: string, within: WordRange): void => {
    const [from, to] = wordsStartingWith(index, spelling, within)
    if (from < to) spellings.add(spelling)
  }

  for (let at = 0; at < typed.length && range[0] < range[1]; at++) {
    const [head, tail] = [typed.slice(0, at), typed.slice(at + 1)]
    offer(head + tail, range)
    if (tail) offer(head + tail[0] + typed[at] + tail.slice(1), range)
    // Only letters that follow `head` somewhere in the book are tried.
    for (let word = range[0]; word < range[1];) {
      const start = textAt(index.words, word).slice(0, at + 1)
      // Thousands of characters start a word here, and `tail` is a word by itself anyway.
      if (at === 0 && start >= FIRST_IDEOGRAPH) break
      if (start === head) {
        word += 1
        continue
      }
      const branch = wordsStartingWith(index, start, [word, range[1]])
      offer(start + tail, branch)
      offer(start + typed.slice(at), branch)
      word = branch[1]
    }
    range = wordsStartingWith(index, typed.slice(0, at + 1), range)
  }
  return [...spellings]
}

/** The two words that `typed` would be if a space had been missed after a whole word. */
export function missedSpaces(index: WordIndex, typed: string): QueryWords[] {
  const readings: QueryWords[] = []
  for (let at = 2; at < typed.length - 1; at++) {
    const head = typed.slice(0, at)
    if (positionOf(index, head) >= 0) readings.push([head, typed.slice(at)])
  }
  return readings
}
