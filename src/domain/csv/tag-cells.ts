// Tags as the cells of a file.
import { MAX_SONG_TEXT_LENGTH } from '../song'
import { splitNames, tagsOf, tagText, YEARS, type Tagged, type TagName } from '../song-tags'
import { isLongerThan } from '../wording'

export type TagColumns = Partial<Record<TagName, number>>

/** A spreadsheet writes TRUE in its own language, and a database may write -1. */
const YES =
  /^(-?1([.,]0+)?(e\+?0+)?|[xyt*✓✔✅☑]\ufe0f?|yes|true|on|oui|vrai|ja|wahr|waar|s[iíì]m?|verdade(i?)ro|vero|tak|prawda|kyllä|tosi|sant|да|так|истина|是|はい|[○〇◯]|예)$/i
const OWN_NAME = { duet: /^(d|duo|duett?[eo]?)$/i, explicit: /^(e|explicit[eo]?)$/i }

const isYes = (cell: string, tag: keyof typeof OWN_NAME): boolean =>
  YES.test(cell) || OWN_NAME[tag].test(cell)

/** Also in a date, or as a spreadsheet's 1,969. */
const YEAR = /(?:^|\D)([12][,. ]?\d{3})(?!\d)/

function yearIn(cell: string): number | null {
  const year = Number(YEAR.exec(cell)?.[1].replace(/\D/, ''))
  return year >= YEARS.min ? year : null
}

const tooLong = (names: string[]): boolean => isLongerThan(names.join(','), MAX_SONG_TEXT_LENGTH)

export const TAGS_TOO_LONG = `The styles or languages are longer than ${MAX_SONG_TEXT_LENGTH} characters`

/**
 * Reads a row's tags, or gives false if they are too long. A cell that is not understood gives no
 * tag, and costs no song. Rows mostly repeat each other's cells, so each is read once.
 */
export function tagReader(
  columns: TagColumns,
  textOf: (cell: string) => string,
): (cells: string[]) => string | null | false {
  // East Asian keyboards type full-width digits and letters.
  const plain = (cell: string): string => textOf(cell).normalize('NFKC')
  const yearOf = remembering(cell => yearIn(plain(cell)))
  const isDuet = remembering(cell => isYes(plain(cell), 'duet'))
  const isExplicit = remembering(cell => isYes(plain(cell), 'explicit'))
  const namesOf = remembering(cell => {
    const names = splitNames(textOf(cell))
    return !tooLong(names) && names
  })
  return cells => {
    const cellAt = (column = cells.length): string => cells[column] ?? ''
    const styles = namesOf(cellAt(columns.styles))
    const languages = namesOf(cellAt(columns.languages))
    if (!styles || !languages) return false
    return tagText({
      year: yearOf(cellAt(columns.year)),
      duet: isDuet(cellAt(columns.duet)),
      explicit: isExplicit(cellAt(columns.explicit)),
      styles,
      languages,
    })
  }
}

function remembering<Value>(read: (cell: string) => Value): (cell: string) => Value {
  const known = new Map<string, Value>()
  return cell => {
    let value = known.get(cell)
    if (value === undefined) known.set(cell, (value = read(cell)))
    return value
  }
}

export function tagCells(song: Tagged, names: readonly TagName[]): string[] {
  const { year, duet, explicit, styles, languages } = tagsOf(song)
  const cells: Record<TagName, string> = {
    year: String(year ?? ''),
    duet: duet ? '1' : '0',
    explicit: explicit ? '1' : '0',
    styles: styles.join(','),
    languages: languages.join(','),
  }
  return names.map(name => cells[name])
}
