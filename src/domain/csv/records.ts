import Papa from 'papaparse'

const MAX_LINES_A_RECORD = 10
const MAX_LINE_LENGTH = 50_000

/** A row of the file. A quoted cell may carry it over several lines. */
export interface CsvRecord {
  /** Where it starts, from 1. */
  line: number
  text: string
  cells: string[]
  /** Why it could not be split into cells. */
  fault?: string
}

/** Gives a file's records in order, and then null. */
export type NextRecord = () => CsvRecord | null

export const isFilled = (cell: string): boolean => cell.trim() !== ''

export const isBlank = ({ cells, fault }: CsvRecord): boolean => !fault && !cells.some(isFilled)

const BROKEN_QUOTE = 'A quote mark is out of place or never closed'

/**
 * The library is given a line at a time: given the whole file, it would let one broken quote
 * swallow the good rows after it.
 */
export function readRecords(text: string, delimiter: string): NextRecord {
  const parser = new Papa.Parser({ delimiter, newline: '\n' })
  const lineEnd = /\r\n?|\n/g
  const spaceBeforeQuote = new RegExp(`(^|[${delimiter}]) +"`, 'g')
  let cursor = 0
  let line = 1

  function takeLine(): string {
    const start = cursor
    lineEnd.lastIndex = start
    const end = lineEnd.exec(text)?.index ?? text.length
    cursor = end < text.length ? lineEnd.lastIndex : end
    line += 1
    return text.slice(start, end)
  }

  function parse(source: string): Papa.ParseResult<string[]> {
    const parsed: Papa.ParseResult<string[]> = parser.parse(source, 0, false)
    if (!source.includes(' "') || !parsed.data[0].some(cell => /^ +"/.test(cell))) return parsed
    // People type a space after the comma, which hides a cell's opening quote from the library.
    const closedUp = parser.parse(source.replace(spaceBeforeQuote, '$1"'), 0, false)
    return closedUp.errors.length === 0 ? closedUp : parsed
  }

  return () => {
    if (cursor >= text.length) return null
    const first = { line, text: takeLine(), cells: [] }
    const afterFirst = cursor
    let source = first.text
    while (source.length <= MAX_LINE_LENGTH) {
      const { data, errors } = parse(source)
      if (errors.length === 0) return { line: first.line, text: source, cells: data[0] ?? [] }
      const isOnlyUnclosed = errors.every(error => error.code === 'MissingQuotes')
      if (!isOnlyUnclosed || line - first.line > MAX_LINES_A_RECORD || cursor >= text.length) break
      source += `\n${takeLine()}`
    }
    cursor = afterFirst
    line = first.line + 1
    const isTooLong = first.text.length > MAX_LINE_LENGTH
    return { ...first, fault: isTooLong ? 'The line is too long to be a song' : BROKEN_QUOTE }
  }
}
