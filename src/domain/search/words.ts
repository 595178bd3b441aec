// What counts as a word, in a book and in a search.
import { letterRunsOf } from './normalise'

/** Longer words are compared by this much of them. */
export const MAX_WORD_LENGTH = 32

/** A weight is points, and above them how often the word has come before in the same name. */
export const POINT_BITS = 7
export const WEIGHT_BITS = 9

/** Chinese, Japanese, Korean and Thai, in which a word may start at any character. */
const UNSPACED =
  '\\u0e00-\\u0e7f\\u1100-\\u11ff\\u3005\\u3040-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af\\u{20000}-\\u{3ffff}'
export const HAS_UNSPACED = new RegExp(`[${UNSPACED}]`, 'u')
const UNSPACED_PIECES = new RegExp(`[${UNSPACED}]|[^${UNSPACED}]+`, 'gu')

/** What a title adds to its name: "(Live)", "[Karaoke]". */
export const BRACKETED = /[([][^)\]]*[)\]]?/g

export const splitAtSpaces = (folded: string): string[] => folded.match(/\S+/g) ?? []

/** Runs of letters, and in the unspaced scripts each character. */
export function piecesOf(chunk: string): string[] {
  const runs = letterRunsOf(chunk)
  return HAS_UNSPACED.test(chunk) ? runs.flatMap(run => run.match(UNSPACED_PIECES) ?? []) : runs
}
