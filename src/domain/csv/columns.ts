// Which column holds what: certain where the file says so, and otherwise only a suggestion.
import type { ImportQuery } from '../song-import'
import type { TagName } from '../song-tags'
import { FileProblem } from './file-text'
import { mayNameNumbers, namedColumns, namedTagColumns, COLUMN_ROLES } from './header-names'
import { isFilled, type CsvRecord } from './records'
import { filledCount, PLAIN_WIDTH, type CsvLayout } from './layout'
import type { TagColumns } from './tag-cells'

export interface Columns {
  artist: number
  /** The same as `artist` when one column holds both, with " - " between them. */
  title: number
  code: number | null
  header: boolean
  /** That one column reads "Title - Artist". */
  titleFirst?: boolean
  /** Whether to read the columns that the header names as tags. */
  tags?: boolean
}

/** The row to skip when there is said to be a header, even one whose names we do not know. */
export const headerOf = (layout: CsvLayout): CsvRecord =>
  layout.header ??
  layout.sample.find(record => filledCount(record) >= Math.min(2, layout.filledWidth)) ??
  layout.sample[0]

/** The tags to be read, less any column that was chosen for something else. */
export function tagColumnsOf(layout: CsvLayout, columns: Columns): TagColumns {
  if (!columns.tags || !columns.header) return {}
  const taken = COLUMN_ROLES.map(role => columns[role])
  const named = Object.entries(namedTagColumns(headerOf(layout).cells))
  return Object.fromEntries(named.filter(([, column]) => !taken.includes(column)))
}

export const tagNamesOf = (layout: CsvLayout, columns: Columns): TagName[] =>
  Object.keys(tagColumnsOf(layout, columns)) as TagName[]

/** A column's filled cells in the first rows. */
export const valuesIn = (layout: CsvLayout, column: number, header: CsvRecord | null): string[] =>
  layout.sample
    .filter(record => record.line > (header?.line ?? 0))
    .map(record => record.cells[column]?.trim() ?? '')
    .filter(isFilled)

/** Whether the first row has a column's name in it. One that comes again below is just a name. */
export function startsWithColumnName(layout: CsvLayout): boolean {
  const first = headerOf(layout)
  const named = namedColumns(first.cells)
  const isAlone = (column: number): boolean =>
    layout.sample.every(record => record === first || record.cells[column] !== first.cells[column])
  return COLUMN_ROLES.some(role => named[role].some(isAlone))
}

const unclear = (cause: string): FileProblem =>
  new FileProblem(
    'unclear_columns',
    `${cause} Choose the artist and title columns, or give the file one header row that names ` +
      'them Artist and Title.',
  )

/** Throws unless the file leaves no doubt. */
export function certainColumns(layout: CsvLayout, mayHaveHeader: boolean): Columns {
  const { header, sample, filledWidth } = layout
  if (header && mayHaveHeader) {
    const { artist, title, code } = namedColumns(header.cells)
    if (artist.length > 1 || title.length > 1) {
      throw unclear(`The header on line ${header.line} has two columns of the same name.`)
    }
    // Title rows are skipped uncounted, so they must not look like songs.
    const above = sample.slice(0, sample.indexOf(header))
    if (above.filter(record => filledCount(record) >= filledCount(header)).length > 1) {
      throw unclear(`There are rows that may be songs above the header on line ${header.line}.`)
    }
    const titleName = header.cells[title[0]].trim()
    const hasOtherColumns = filledCount(header) > 2 + code.length
    if (
      hasOtherColumns &&
      mayNameNumbers(titleName) &&
      !areNames(valuesIn(layout, title[0], header))
    ) {
      throw unclear(`The column "${titleName}" holds numbers, which may not be the titles.`)
    }
    return { artist: artist[0], title: title[0], code: code[0] ?? null, header: true }
  }
  const pairs = sample.filter(record => filledCount(record) >= 2).length
  const isOneColumn = filledWidth < 2 && pairs * 2 < sample.length
  if (isOneColumn || sample.every(record => !record.cells[0]?.trim()))
    throw unclear('This file has no separate artist and title columns at its start.')
  if (mayHaveHeader && startsWithColumnName(layout)) {
    const { line, cells } = headerOf(layout)
    throw unclear(
      namedColumns(cells).artist.length > 0
        ? `Line ${line} looks like a header with no title column.`
        : `Line ${line} looks like a header with no artist column.`,
    )
  }
  if (filledWidth > PLAIN_WIDTH) {
    throw unclear(`This file has ${filledWidth} columns and no header that names them.`)
  }
  if (filledWidth === PLAIN_WIDTH && countsRows(valuesIn(layout, 0, null))) {
    throw unclear('The first column of this file counts its rows.')
  }
  return { artist: 0, title: 1, code: 2, header: false }
}

/** The columns that a caller asked for, with what it left out taken from the file. */
export function resolveColumns(layout: CsvLayout, asked: ImportQuery): Columns {
  const { artist, title, code } = asked
  const header = asked.header === undefined ? layout.header !== undefined : asked.header === 1
  if (artist === undefined || title === undefined) {
    const found = certainColumns(layout, asked.header !== 0)
    return { ...found, code: code ?? found.code, header }
  }
  const width = Math.max(...layout.sample.map(record => record.cells.length))
  const outside = [artist, title].find(column => column >= width)
  if (outside !== undefined) {
    throw new FileProblem(
      'unclear_columns',
      `This file has no column ${outside}. Its columns count from 0 to ${width - 1}.`,
    )
  }
  return { artist, title, code: code ?? null, header }
}

// What a column's values look like, where a file does not say what they are.

export const mostly = (values: string[], passes: (value: string) => boolean): boolean =>
  values.filter(passes).length * 2 > values.length

export const isNumber = (value: string): boolean => /^\d+$/.test(value)

export const looksLikeCode = (value: string): boolean =>
  /^[A-Za-z]{0,6}[\s-]?\d[\d-]{2,}$/.test(value)

export const areNames = (values: string[]): boolean =>
  !mostly(values, value => isNumber(value) || looksLikeCode(value))

/** 0, 1, 2 or 1, 2, 3, with perhaps a few missing. */
export const countsRows = (values: string[]): boolean =>
  values.length > 2 &&
  /^[01]$/.test(values[0]) &&
  values.filter((value, at) => Number(value) === Number(values[at - 1]) + 1).length * 2 >
    values.length
