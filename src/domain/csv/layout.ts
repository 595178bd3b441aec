// Works a file's form out from its first rows.
import { emptyFile } from './file-text'
import { namedColumns } from './header-names'
import { commonest, isBlank, isFilled, readRecords, typicalRows, type CsvRecord } from './records'

/** On a tie the earlier wins: names hold commas far more often than tabs. */
const DELIMITERS = ['\t', ';', '|', ',']
const SAMPLE_ROWS = 100
const SAMPLE_LENGTH = 200_000
const MAX_TITLE_ROWS = 20

/** Without a header, up to this many columns are artist, title and code. */
export const PLAIN_WIDTH = 3

export interface CsvLayout {
  delimiter: string
  /** The first rows that are not empty. */
  sample: CsvRecord[]
  /** The row that names an artist and a title column. */
  header: CsvRecord | undefined
  /** The cells that most rows have, counting empty ones. */
  usualWidth: number
  /** The column after the last one that most rows fill. */
  filledWidth: number
}

export const filledCount = ({ cells }: CsvRecord): number => cells.filter(isFilled).length

export const filledWidthOf = ({ cells }: CsvRecord): number =>
  cells.map(isFilled).lastIndexOf(true) + 1

function namesBoth({ cells }: CsvRecord): boolean {
  const { artist, title } = namedColumns(cells)
  return artist.length > 0 && title.length > 0
}

function layoutWith(text: string, delimiter: string): CsvLayout {
  const next = readRecords(text, delimiter)
  const sample: CsvRecord[] = []
  for (let record = next(); record && sample.length < SAMPLE_ROWS; record = next()) {
    if (!isBlank(record)) sample.push(record)
  }
  const typical = typicalRows(sample.filter(record => !record.fault))
  return {
    delimiter,
    sample,
    header: sample.slice(0, MAX_TITLE_ROWS + 1).find(namesBoth),
    usualWidth: commonest(typical.map(record => record.cells.length)),
    filledWidth: commonest(typical.map(filledWidthOf)),
  }
}

/** A known header settles the delimiter. Failing that, it is the one that splits rows evenly. */
function scoreOf({ header, sample, usualWidth }: CsvLayout): number {
  if (header) return Infinity
  const even = sample.filter(record => record.cells.length === usualWidth).length
  const split = sample.filter(record => record.cells.length > 1).length
  return usualWidth > 1 ? even + split : 0
}

export function detectLayout(text: string): CsvLayout {
  const start = text.slice(0, SAMPLE_LENGTH)
  const layouts = DELIMITERS.map(delimiter => layoutWith(start, delimiter))
  if (layouts.some(layout => layout.sample.length === 0)) throw emptyFile()
  return layouts.reduce((best, layout) => (scoreOf(layout) > scoreOf(best) ? layout : best))
}
