// How far a typed word is from one in the book.
import { inChunks, type Job } from '../job'
import { textAt } from './text-list'
import { wordsStartingWith, type WordIndex } from './word-index'
import { MAX_WORD_LENGTH } from './words'

/** Costs in tenths. Spelling by ear mostly gets a vowel, a double letter or a like sound wrong. */
const SLIP = 10
const BY_EAR = 6
const LIKE_SOUNDS = ['aeiouy', 'ckq', 'csz', 'gj', 'iyj', 'mn', 'fv', 'dt']

/** By letter: a bit for each of LIKE_SOUNDS that it is in. */
const SOUNDS = Uint8Array.from({ length: 128 }, (_, code) =>
  LIKE_SOUNDS.reduce((bits, set, at) => bits | (+set.includes(String.fromCharCode(code)) << at), 0),
)
const [LETTER_E, LETTER_H] = ['e'.charCodeAt(0), 'h'.charCodeAt(0)]

/** A wrong letter in a shorter word, or in a number, would match nearly anything. */
const allowanceFor = (typed: string): number =>
  typed.length < 3 || /\d/.test(typed) ? 0 : Math.min(22, Math.max(SLIP, typed.length * 3))

function costOfGap(word: string, at: number): number {
  const code = word.charCodeAt(at)
  const isSilent = code === LETTER_H || code === LETTER_E
  return isSilent || (at > 0 && code === word.charCodeAt(at - 1)) ? BY_EAR : SLIP
}

const newRow = (): Int32Array => new Int32Array(MAX_WORD_LENGTH + 1)
let [twoBack, oneBack, row] = [newRow(), newRow(), newRow()]
const gaps = newRow()

/** Edit distance, with a swap of neighbours as one slip. It gives up once past `limit`. */
function distance(typed: string, word: string, limit: number): number {
  if (Math.abs(typed.length - word.length) * BY_EAR > limit) return Infinity
  row[0] = 0
  for (let to = 0; to < word.length; to++) row[to + 1] = row[to] + (gaps[to] = costOfGap(word, to))
  for (let at = 0; at < typed.length; at++) {
    const spare = twoBack
    twoBack = oneBack
    oneBack = row
    row = spare
    const code = typed.charCodeAt(at)
    const gap = costOfGap(typed, at)
    let least = (row[0] = oneBack[0] + gap)
    for (let to = 0; to < word.length; to++) {
      const other = word.charCodeAt(to)
      const isAlike = code < 128 && other < 128 && SOUNDS[code] & SOUNDS[other]
      let cost = Math.min(
        oneBack[to] + (code === other ? 0 : isAlike ? BY_EAR : SLIP),
        oneBack[to + 1] + gap,
        row[to] + gaps[to],
      )
      if (
        at > 0 &&
        to > 0 &&
        code === word.charCodeAt(to - 1) &&
        other === typed.charCodeAt(at - 1)
      ) {
        cost = Math.min(cost, twoBack[to - 1] + BY_EAR)
      }
      if ((row[to + 1] = cost) < least) least = cost
    }
    if (least > limit) return Infinity
  }
  return row[word.length]
}

/** From 0, for words that are too far apart, up to nearly 1. */
export function likenessOf(typed: string, word: string, limit = allowanceFor(typed)): number {
  const cost = limit > 0 ? distance(typed, word, limit) : Infinity
  return cost > limit ? 0 : 0.95 - cost / SLIP / (typed.length + 1)
}

/** A bit for each consonant that a word has. Like words differ in few of them. */
function consonantsOf(word: string): number {
  let bits = 0
  for (let at = 0; at < word.length; at++) {
    const code = word.charCodeAt(at)
    if (code >= 128 || !(SOUNDS[code] & 1)) bits |= 1 << (code % 30)
  }
  return bits
}

const WORDS_A_STEP = 1000
const knownConsonants = new WeakMap<WordIndex, Int32Array>()

function* consonantsIn(index: WordIndex): Job<Int32Array> {
  const { words } = index
  const all = new Int32Array(words.ends.length)
  yield* inChunks(words.ends.length, WORDS_A_STEP, (from, to) => {
    for (let at = from; at < to; at++) all[at] = consonantsOf(textAt(words, at))
  })
  knownConsonants.set(index, all)
  return all
}

const MAX_LIKE_WORDS = 12

/** The book's words that `typed` is most likely a misspelling of, each with its likeness. */
export function* wordsLike(index: WordIndex, typed: string): Job<[string, number][]> {
  const limit = allowanceFor(typed)
  if (limit === 0) return []
  const { words } = index
  const consonants = knownConsonants.get(index) ?? (yield* consonantsIn(index))
  const own = consonantsOf(typed)
  const found: [string, number][] = []
  // The first letter is rarely wrong, and then it sounds right and little else is wrong.
  for (const first of new Set(
    typed[0] + LIKE_SOUNDS.filter(set => set.includes(typed[0])).join(''),
  )) {
    const [from, to] = wordsStartingWith(index, first)
    const allowed = first === typed[0] ? limit : Math.min(limit, 2 * BY_EAR)
    for (let at = from; at < to; at++) {
      if (at % WORDS_A_STEP === 0) yield
      const lacking = own & ~consonants[at]
      if (lacking & (lacking - 1)) continue
      const extra = consonants[at] & ~own
      const beyondOne = extra & (extra - 1)
      if (beyondOne & (beyondOne - 1) || (beyondOne && lacking)) continue
      const word = textAt(words, at)
      const likeness = likenessOf(typed, word, allowed)
      if (likeness > 0 && word !== typed) found.push([word, likeness])
    }
  }
  return found.sort((one, other) => other[1] - one[1]).slice(0, MAX_LIKE_WORDS)
}
