import type { Selection } from '@domain/search/search'
import type { Section } from '@domain/search/songbook'

/** A song's place in the book, or the letter that heads a section. */
export type ListRow = number | string

/**
 * The stretch of a selection that the list is given. A list lays out every item that it has, and
 * a whole book would be taller than a browser or Android can scroll, so it grows as it is read.
 */
export interface Stretch {
  from: number
  to: number
}

export function rowsOf(
  selection: Selection,
  sections: Section[],
  { from, to }: Stretch,
): ListRow[] {
  const letters = new Map(sections.map(({ start, letter }) => [start, letter]))
  const rows: ListRow[] = []
  for (let index = from; index < Math.min(to, selection.length); index++) {
    const letter = letters.get(index)
    if (letter) rows.push(letter)
    rows.push(selection.placeAt(index))
  }
  return rows
}

export const sectionOfRow = (sections: Section[], row: ListRow): number =>
  typeof row === 'string'
    ? sections.findIndex(({ letter }) => letter === row)
    : sections.filter(({ start }) => start <= row).length - 1
