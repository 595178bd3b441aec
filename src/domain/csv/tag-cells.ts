// Tags as the cells of a file.
import { MAX_SONG_TEXT_LENGTH } from '../song'
import { splitNames, tagsOf, tagText, YEARS, type Tagged, type TagName } from '../song-tags'
import { isLongerThan } from '../wording'

export type TagColumns = Partial<Record<TagName, number>>

/** A spreadsheet writes TRUE in its own language, and a database may write -1. */
const YES =
  /^(-?1([.,]0+)?|[xyt*✓✔✅☑]\ufe0f?|yes|true|on|oui|vrai|ja|wahr|waar|s[iíì]m?|verdade(i?)ro|vero|tak|prawda|kyllä|tosi|sant|да|так|истина|是|はい|[○〇◯]|예)$/i
const OWN_NAME = { duet: /^(d|duo|duett?[eo]?)$/i, explicit: /^(e|explicit[eo]?)$/i }

const isYes = (cell: string, tag: keyof typeof OWN_NAME): boolean =>
  cell !== '' && cell !== '0' && (YES.test(cell) || OWN_NAME[tag].test(cell))

/** Also in a date, or as a spreadsheet's 1,969. */
const YEAR = /(?:^|\D)([12][,. ]?\d{3})(?!\d)/

function yearIn(cell: string): number | null {
  const year = Number(YEAR.exec(cell)?.[1].replace(/\D/, ''))
  return year >= YEARS.min ? year : null
}

export interface ReadTags {
  tags: string | null
  problem: string | null
}

const tooLong = (names: string[]): boolean => isLongerThan(names.join(','), MAX_SONG_TEXT_LENGTH)

/** A cell that is not understood gives no tag, and costs no song. */
export function readTags(cellOf: (tag: TagName) => string): ReadTags {
  const styles = splitNames(cellOf('styles'))
  const languages = splitNames(cellOf('languages'))
  const tags = tagText({
    year: yearIn(cellOf('year')),
    duet: isYes(cellOf('duet'), 'duet'),
    explicit: isYes(cellOf('explicit'), 'explicit'),
    styles,
    languages,
  })
  const problem =
    tooLong(styles) || tooLong(languages)
      ? `The styles or languages are longer than ${MAX_SONG_TEXT_LENGTH} characters`
      : null
  return { tags, problem }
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
