// A first choice of columns for the preview, where the host sees its result and can change it.
import {
  areNames,
  certainColumns,
  countsRows,
  headerOf,
  isNumber,
  mostly,
  startsWithColumnName,
  valuesIn,
  type Columns,
} from './columns'
import { FileProblem } from './file-text'
import { mayNameMakersCodes, namedColumns } from './header-names'
import { filledWidthOf, PLAIN_WIDTH, type CsvLayout } from './layout'
import { isOpenkjExport, OPENKJ_COLUMNS } from './openkj'
import { hasDoubtfulCode, mayHaveWiderRows } from './wider-rows'

const MAX_CODE_LENGTH = 24
const MAX_COLUMNS_OFFERED = 100

export interface FileColumn {
  column: number
  /** Its cell in the header, if there is one. */
  name: string
  /** Its filled cells in the first rows. */
  values: string[]
}

/** The columns that hold anything. */
export function columnsOf(layout: CsvLayout, hasHeader: boolean): FileColumn[] {
  const header = hasHeader ? headerOf(layout) : null
  const width = Math.min(MAX_COLUMNS_OFFERED, Math.max(...layout.sample.map(filledWidthOf)))
  return Array.from({ length: width }, (_unset, column) => ({
    column,
    name: header?.cells[column]?.trim() ?? '',
    values: valuesIn(layout, column, header),
  })).filter(({ name, values }) => name !== '' || values.length > 0)
}

const variety = ({ values }: FileColumn): number => new Set(values).size / values.length

/** A header in words that we do not know still stands out above a column of numbers. */
function seemsToHaveHeader(layout: CsvLayout): boolean {
  return (
    layout.header !== undefined ||
    startsWithColumnName(layout) ||
    columnsOf(layout, true).some(
      ({ name, values }) => /^\D+$/.test(name) && values.length > 2 && values.every(isNumber),
    )
  )
}

function guessColumns(layout: CsvLayout): Columns {
  const header = seemsToHaveHeader(layout)
  if (!header && isOpenkjExport(layout)) return OPENKJ_COLUMNS
  const all = columnsOf(layout, header)
  const fullest = Math.max(...all.map(({ values }) => values.length))
  const filled = all.filter(({ values }) => values.length * 2 > fullest)
  const [first, second] = filled.filter(({ values }) => areNames(values))
  const codeBeside = (...taken: FileColumn[]): number | null =>
    filled.find(
      candidate =>
        !taken.includes(candidate) &&
        variety(candidate) > 0.8 &&
        !countsRows(candidate.values) &&
        mostly(candidate.values, value => value.length <= MAX_CODE_LENGTH && !/[\\/]/.test(value)),
    )?.column ?? null

  if (!first) return { artist: 0, title: 1, code: null, header }
  if (!second) return { artist: first.column, title: first.column, code: codeBeside(first), header }
  const named = namedColumns(header ? headerOf(layout).cells : [])
  // Artists repeat more than titles do.
  const isTitleFirst =
    named.title.includes(first.column) ||
    named.artist.includes(second.column) ||
    (layout.filledWidth > PLAIN_WIDTH && variety(second) < variety(first))
  const [artist, title] = isTitleFirst ? [second, first] : [first, second]
  return { artist: artist.column, title: title.column, code: codeBeside(first, second), header }
}

export interface Suggestion {
  columns: Columns
  /** The file's own header names them. */
  isCertain: boolean
}

/** A book may have a column of codes for each maker. The fullest is offered. */
function withMakersCodes(layout: CsvLayout, columns: Columns): Suggestion {
  const [fullest] = columnsOf(layout, true)
    .filter(({ name }) => columns.code === null && mayNameMakersCodes(name))
    .sort((one, other) => other.values.length - one.values.length)
  return fullest
    ? { columns: { ...columns, code: fullest.column }, isCertain: false }
    : { columns, isCertain: true }
}

export function suggestColumns(layout: CsvLayout): Suggestion {
  try {
    const columns = certainColumns(layout, true)
    if (columns.header) return withMakersCodes(layout, columns)
    const guess = guessColumns(layout)
    const isPlain = guess.artist === columns.artist && guess.title === columns.title
    const third = valuesIn(layout, columns.code!, null)
    const isInDoubt = mayHaveWiderRows(layout) && layout.sample.some(hasDoubtfulCode)
    const hasCodes = third.length > 0 && !countsRows(third) && !isInDoubt
    return {
      columns: isPlain ? { ...guess, code: hasCodes ? columns.code : null } : guess,
      isCertain: false,
    }
  } catch (error) {
    if (!(error instanceof FileProblem)) throw error
    return { columns: guessColumns(layout), isCertain: false }
  }
}
