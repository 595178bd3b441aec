// The words under which a song is found, and how much each says about it.
import { foldText, letterRunsOf } from './normalise'
import type { WordTable } from './word-table'
import { HAS_UNSPACED, POINT_BITS, splitAtSpaces } from './words'

const MAX_REPEATS = 3
/** Shared among a name's words, so that typing the whole of a name scores highest. */
const WHOLE_NAME = 60
const FIRST_WORD = 8

const SPACE = 1
const PUNCTUATION = 2
const LETTER = 3
const UNSPACED_LETTER = 4
/** By character code, for those met so far. */
const KINDS = new Uint8Array(2 ** 16)
const [BLANK, AMPERSAND] = [' '.charCodeAt(0), '&'.charCodeAt(0)]

const isSurrogate = (code: number): boolean => (code & 0xf800) === 0xd800
const isSecondHalf = (code: number): boolean => (code & 0xfc00) === 0xdc00

function kindOf(character: string): number {
  if (letterRunsOf(character).length > 0) {
    return HAS_UNSPACED.test(character) ? UNSPACED_LETTER : LETTER
  }
  return /[\s\0]/.test(character) ? SPACE : PUNCTUATION
}

/** Both halves of a surrogate pair have the kind of their character. */
function learnKind(text: string, at: number, code: number): number {
  if (!isSurrogate(code)) return (KINDS[code] = kindOf(String.fromCharCode(code)))
  const point = text.codePointAt(isSecondHalf(code) ? at - 1 : at) ?? 0
  return point > 0xffff ? kindOf(String.fromCodePoint(point)) : PUNCTUATION
}

export class NameWords {
  /** In pairs, up to `length`: a word's id, then its weight. */
  readonly weighted: number[] = []
  length = 0
  private letters = new Uint16Array(256)
  private readonly inner: number[] = []
  private readonly innerStarts: number[] = []

  constructor(private readonly table: WordTable) {}

  /** "AC/DC" is the word "acdc", with "dc" inside it, so it is found however it is typed. */
  add(name: string, bonus: number): void {
    if (name === '') return
    const folded = foldText(name)
    const { length } = folded
    if (this.letters.length < length) this.letters = new Uint16Array(length)
    const { table, letters, weighted, inner, innerStarts } = this
    const kinds = KINDS
    let end = this.length
    let innerCount = 0
    let startsWithThe = false
    // Of the text since the last space.
    let filled = 0
    let startCount = 0
    let hasAmpersand = false
    let lastKind = SPACE

    for (let at = 0; at <= length; at++) {
      const code = at < length ? folded.charCodeAt(at) : BLANK
      const kind = kinds[code] || learnKind(folded, at, code)
      if (kind >= LETTER) {
        const isInside = kind === LETTER && lastKind === LETTER
        if (!isInside && filled > 0 && !isSecondHalf(code)) innerStarts[startCount++] = filled
        letters[filled++] = code
      } else if (kind === PUNCTUATION) {
        if (code === AMPERSAND) hasAmpersand = true
      } else {
        if (filled > 0) {
          if (end === this.length) startsWithThe = isThe(letters, filled)
          weighted[end++] = table.idOf(letters, 0, filled)
          weighted[end++] = 0
        }
        for (let start = 0; start < startCount; start++) {
          inner[innerCount++] = table.idOf(letters, innerStarts[start], filled)
        }
        if (hasAmpersand) inner[innerCount++] = this.idOfText('and')
        filled = startCount = 0
        hasAmpersand = false
      }
      lastKind = kind
    }
    // "!" and "&" are real titles.
    if (end === this.length) {
      for (const chunk of splitAtSpaces(folded.replace(/\0/g, ' '))) {
        weighted[end++] = this.idOfText(chunk)
        weighted[end++] = 0
      }
    }
    this.weigh(end, innerCount, startsWithThe, bonus)
  }

  private idOfText(word: string): number {
    for (let at = 0; at < word.length; at++) this.letters[at] = word.charCodeAt(at)
    return this.table.idOf(this.letters, 0, word.length)
  }

  /** Weighs the whole words from `length` up to `end`, and adds the inner ones after them. */
  private weigh(end: number, innerCount: number, startsWithThe: boolean, bonus: number): void {
    const { weighted, inner, length: start } = this
    // Few people type a leading "The", so it takes no share.
    const first = startsWithThe && end - start > 2 ? start + 2 : start
    const share = Math.round(WHOLE_NAME / ((end - first) / 2))
    // "Love" comes before "L.O.V.E.".
    const points = Math.max(1, share + bonus - (innerCount > 0 ? 1 : 0))
    for (let at = start; at < end; at += 2) {
      const weight = at < first ? share >> 1 : points + (at === start ? FIRST_WORD : 0)
      let repeats = 0
      for (let before = start; before < at && repeats < MAX_REPEATS; before += 2) {
        if (weighted[before] === weighted[at]) repeats++
      }
      weighted[at + 1] = weight | (repeats << POINT_BITS)
    }
    for (let at = 0; at < innerCount; at++) {
      weighted[end++] = inner[at]
      weighted[end++] = share >> 2
    }
    this.length = end
  }
}

const isThe = (letters: Uint16Array, length: number): boolean =>
  length === 3 && String.fromCharCode(letters[0], letters[1], letters[2]) === 'the'
