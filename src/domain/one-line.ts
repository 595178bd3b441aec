/** NUL is left in, for the schemas to refuse. */
// eslint-disable-next-line no-control-regex
const GAPS = /[\s\x01-\x1f\x7f-\x9f]+/g

/**
 * Zero-width spaces, and the controls that turn the text after them round. Joiners, variation
 * selectors and direction marks stay: emoji, Persian, Hebrew and Indian scripts need them.
 */
const HIDDEN = /[\u200b\u2060\ufeff\u202a-\u202e\u2066-\u2069]/g

/** Anything but a space, a lone accent, a character that is never drawn, or blank Braille. */
const VISIBLE = /[^\s\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u

/** A name or the like, on one line with single spaces. It is empty if nothing would show. */
export function asOneLine(text: string): string {
  const line = text.replace(HIDDEN, '').replace(GAPS, ' ').trim()
  return VISIBLE.test(line) ? line : ''
}
