import { asOneLine } from './one-line'
import type { SongInput } from './song'

const GAPS = /[\0\u200b\ufeff]/g
const MAY_BE_UNTIDY = /[^ -~]|^ | $| {2}/

/** An artist, title or code as it is stored: on one line, with single spaces. */
export const tidy = (text: string): string =>
  MAY_BE_UNTIDY.test(text) ? asOneLine(text.replace(GAPS, ' ')) : text

const NOT_ASCII = /[^\n -~]/

/** Equal for two tidy songs that are duplicates. Accents and punctuation count; case does not. */
export function identityOf({ artist, title }: SongInput): string {
  const lower = `${artist}\n${title}`.toLowerCase()
  return NOT_ASCII.test(lower)
    ? lower.replace(/ß/g, 'ss').replace(/ς/g, 'σ').normalize('NFC')
    : lower
}
