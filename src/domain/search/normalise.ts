import type { SongInput } from '../song'

const BEYOND_ASCII = /[\u0080-\uffff]/
/** Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and emoji variants. */
const ACCENTS =
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u0640\u064b-\u065f\u0670\ufe00-\ufe0f]/g
const APOSTROPHES = /[‘’ʻʼ´′]/g

/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ø: 'o',
  ß: 'ss',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  æ: 'ae',
  œ: 'oe',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
}
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g')

/** Text without case or accents. Punctuation stays. */
export function foldText(text: string): string {
  if (!BEYOND_ASCII.test(text)) return text.toLowerCase()
  return text
    .replace(APOSTROPHES, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(SPECIAL_LETTERS, letter => PLAIN_LETTERS[letter])
    .normalize('NFC')
}

const ASCII_RUNS = /[a-z0-9]+/g
const LETTER_RUNS = /[\p{L}\p{N}\p{M}]+/gu

/** The runs of letters and digits in folded text: "ac/dc" has "ac" and "dc". */
export const letterRunsOf = (folded: string): string[] =>
  folded.match(BEYOND_ASCII.test(folded) ? LETTER_RUNS : ASCII_RUNS) ?? []

const ASCII_GAPS = /[^a-z0-9]{2,}|[^a-z0-9 ]/g
const GAPS = /[^\p{L}\p{N}\p{M}]+/gu
const PLAIN_WORDS = /^[a-zA-Z0-9]+(?: [a-zA-Z0-9]+)*$/

/** A name's bare words. One with no letters at all, such as "!!!", stays as it is. */
export function plainName(name: string): string {
  if (PLAIN_WORDS.test(name)) return name.toLowerCase()
  const folded = foldText(name)
  const spelt = /['&]/.test(folded) ? folded.replace(/'/g, '').replace(/&/g, ' and ') : folded
  return spelt.replace(BEYOND_ASCII.test(spelt) ? GAPS : ASCII_GAPS, ' ').trim() || folded.trim()
}

export const searchKeyOf = ({ artist, title, code }: SongInput): string =>
  plainName(`${artist} ${title} ${code ?? ''}`)
