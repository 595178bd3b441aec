import type { SongInput } from './song'

// eslint-disable-next-line no-control-regex
const GAPS = /[\s\0-\x1f\x7f\u200b]+/g
// eslint-disable-next-line no-control-regex
const UNTIDY = /[^\S ]|[\0-\x1f\x7f\u200b]|^ | $| {2}/

/** An artist, title or code as it is stored: on one line, with single spaces. */
export const tidy = (text: string): string =>
  UNTIDY.test(text) ? text.replace(GAPS, ' ').trim() : text

const NOT_ASCII = /[^\n -~]/

/** Equal for two tidy songs that are duplicates. Accents and punctuation count; case does not. */
export function identityOf({ artist, title }: SongInput): string {
  const lower = `${artist}\n${title}`.toLowerCase()
  return NOT_ASCII.test(lower)
    ? lower.replace(/ß/g, 'ss').replace(/ς/g, 'σ').normalize('NFC')
    : lower
}
