import type { Selection } from '@domain/search/search'
import type { Section } from '@domain/search/songbook'

/** A song's place in the book, the letter that heads a section, or one of the rows below. */
export type ListRow = number | string

/** What comes before the first song. It is a row, so that the list holds its place around it. */
export const INTRO_ROW = 'intro'
/** Heads the near misses. */
export const NEAR_ROW = 'near'

/**
 * The stretch of a selection that the list is given. A list lays out every item that it has, and
 * a whole book would be taller than a browser or Android can scroll, so it grows as it is read.
 */
export interface Stretch {
  from: number
  to: number
}

/** The stretch that still holds a song which has moved from `was` to `now`. */
export function stretchAfterMove({ from, to }: Stretch, was: number, now: number): Stretch {
  const shift = now >= from && now < to ? 0 : now - was
  return { from: Math.max(0, from + shift), to: to + shift }
}

export function rowsOf(
  selection: Selection,
  sections: Section[],
  { from, to }: Stretch,
  { hasIntro = false, nearFrom = -1 } = {},
): ListRow[] {
  const letters = new Map(sections.map(({ start, letter }) => [start, letter]))
  const rows: ListRow[] = hasIntro && from === 0 ? [INTRO_ROW] : []
  for (let index = from; index < Math.min(to, selection.length); index++) {
    const letter = letters.get(index)
    if (letter) rows.push(letter)
    if (index === nearFrom) rows.push(NEAR_ROW)
    rows.push(selection.placeAt(index))
  }
  return rows
}

export const sectionOfRow = (sections: Section[], row: ListRow): number =>
  typeof row === 'string'
    ? Math.max(
        0,
        sections.findIndex(({ letter }) => letter === row),
      )
    : sections.filter(({ start }) => start <= row).length - 1
