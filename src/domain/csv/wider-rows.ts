// In a file of two columns and no header, a third cell is either a code or a stray comma's doing.
import { TEXT_STEPS, type Job } from '../job'
import { PLAIN_WIDTH, filledWidthOf, type CsvLayout } from './layout'
import { readRecords, type CsvRecord } from './records'

const ROWS_KEPT = 3
/** A bare number or a word with a space is as likely to be a title. */
const PLAIN_CODE = /^[A-Za-z]{1,6}-?\d[\w-]*$/

export const CODE_COLUMN = PLAIN_WIDTH - 1

export interface WiderRows {
  count: number
  /** The first few whose extra cell is plainly a code, and the first few of the others. */
  withCodes: CsvRecord[]
  doubtful: CsvRecord[]
}

export const mayHaveWiderRows = ({ usualWidth }: CsvLayout): boolean => usualWidth === CODE_COLUMN

const isWider = (record: CsvRecord): boolean =>
  record.cells.length === PLAIN_WIDTH && filledWidthOf(record) === PLAIN_WIDTH

export const hasDoubtfulCode = (record: CsvRecord): boolean =>
  isWider(record) && !PLAIN_CODE.test(record.cells[CODE_COLUMN].trim())

export function* findWiderRows(text: string, layout: CsvLayout): Job<WiderRows> {
  const found: WiderRows = { count: 0, withCodes: [], doubtful: [] }
  if (!mayHaveWiderRows(layout)) return found
  const next = readRecords(text, layout.delimiter)
  for (let read = 1, record = next(); record; read++, record = next()) {
    if (read % TEXT_STEPS === 0) yield
    if (!isWider(record)) continue
    found.count += 1
    const examples = hasDoubtfulCode(record) ? found.doubtful : found.withCodes
    if (examples.length < ROWS_KEPT) examples.push(record)
  }
  return found
}
