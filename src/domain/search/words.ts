// The words under which a song is found, and how much each says about it.
import { foldText, letterRunsOf } from './normalise'

/** Longer words are compared by this much of them. */
export const MAX_WORD_LENGTH = 32

/** A weight is points, and above them how often the word has come before in the same name. */
export const POINT_BITS = 7
export const WEIGHT_BITS = 9
const MAX_REPEATS = 3

/** Shared among a name's words, so that typing the whole of a name scores highest. */
const WHOLE_NAME = 60
const FIRST_WORD = 8

/** Chinese, Japanese, Korean and Thai, in which a word may start at any character. */
const UNSPACED =
  '\\u0e00-\\u0e7f\\u1100-\\u11ff\\u3005\\u3040-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af\\u{20000}-\\u{3ffff}'
export const HAS_UNSPACED = new RegExp(`[${UNSPACED}]`, 'u')
const UNSPACED_PIECES = new RegExp(`[${UNSPACED}]|[^${UNSPACED}]+`, 'gu')
const ONLY_PLAIN_WORDS = /^[a-z0-9]+(?: [a-z0-9]+)*$/

/** What a title adds to its name: "(Live)", "[Karaoke]". */
export const BRACKETED = /[([][^)\]]*[)\]]?/g

export const splitAtSpaces = (folded: string): string[] => folded.match(/\S+/g) ?? []

/** Runs of letters, and in the unspaced scripts each character. */
export function piecesOf(chunk: string): string[] {
  const runs = letterRunsOf(chunk)
  return HAS_UNSPACED.test(chunk) ? runs.flatMap(run => run.match(UNSPACED_PIECES) ?? []) : runs
}

/** "AC/DC" is the word "acdc", with "dc" inside it, so it is found however it is typed. */
function splitName(folded: string): { whole: string[]; inner: string[] } {
  if (ONLY_PLAIN_WORDS.test(folded)) return { whole: folded.split(' '), inner: [] }
  const whole: string[] = []
  const inner: string[] = []
  const chunks = splitAtSpaces(folded)
  for (const chunk of chunks) {
    if (ONLY_PLAIN_WORDS.test(chunk)) {
      whole.push(chunk)
      continue
    }
    const pieces = piecesOf(chunk)
    let rest = pieces.join('')
    if (rest) whole.push(rest)
    if (chunk.includes('&')) inner.push('and')
    for (let piece = 0; piece < pieces.length - 1; piece++) {
      inner.push((rest = rest.slice(pieces[piece].length)))
    }
  }
  // "!" and "&" are real titles.
  return { whole: whole.length > 0 ? whole : chunks, inner }
}

export function forEachWord(
  name: string,
  bonus: number,
  visit: (word: string, weight: number) => void,
): void {
  const { whole, inner } = splitName(foldText(name))
  // Few people type a leading "The", so it takes no share.
  const first = whole.length > 1 && whole[0] === 'the' ? 1 : 0
  const share = Math.round(WHOLE_NAME / (whole.length - first))
  // "Love" comes before "L.O.V.E.".
  const points = Math.max(1, share + bonus - (inner.length > 0 ? 1 : 0))
  for (let index = 0; index < whole.length; index++) {
    const word = whole[index]
    const weight = index < first ? share >> 1 : points + (index === 0 ? FIRST_WORD : 0)
    let repeats = 0
    for (let before = 0; before < index; before++) if (whole[before] === word) repeats++
    visit(word.slice(0, MAX_WORD_LENGTH), weight | (Math.min(repeats, MAX_REPEATS) << POINT_BITS))
  }
  for (const word of inner) visit(word.slice(0, MAX_WORD_LENGTH), share >> 2)
}
