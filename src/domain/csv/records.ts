import Papa from 'papaparse'

const MAX_LINES_A_RECORD = 10
const MAX_LINE_LENGTH = 50_000
const LINES_SAMPLED = 100
const LENGTH_SAMPLED = 200_000
const LINE_END = /\r\n?|\n/
const INCH_MARK = /\d"/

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

/** The commonest of some widths. A tie goes to the narrower, since a stray comma only widens. */
export function commonest(widths: readonly number[]): number {
  const times = (width: number): number => widths.filter(other => other === width).length
  return [...new Set(widths)].sort((one, other) => times(other) - times(one) || one - other)[0] ?? 0
}

/** Leaves out lines of one cell, such as headings, unless they are most of the file. */
export function typicalRows<Row extends Pick<CsvRecord, 'cells'>>(rows: Row[]): Row[] {
  const split = rows.filter(({ cells }) => cells.length > 1)
  return split.length * 2 >= rows.length ? split : rows
}

/**
 * The cells of a line whose quotes only ever wrap a whole cell, or null for any other. Nearly every
 * line is one, and the library takes longer to set itself up for a line than this takes to split it.
 */
export function plainCells(line: string, delimiter: string): string[] | null {
  if (line === '') return []
  const cells: string[] = []
  for (let start = 0, end = 0; end < line.length; start = end + 1) {
    const quote = line.indexOf('"', start)
    if (quote === start) {
      end = line.indexOf('"', start + 1) + 1
      if (end === 0 || (end < line.length && line[end] !== delimiter)) return null
      cells.push(line.slice(start + 1, end - 1))
    } else {
      end = line.indexOf(delimiter, start)
      if (end < 0) end = line.length
      if (quote > start && quote < end) return null
      cells.push(line.slice(start, end))
    }
  }
  return cells
}

const BROKEN_QUOTE = 'A quote mark is out of place or never closed'

/**
 * The library is given a line at a time: given the whole file, it would let one broken quote
 * swallow the good rows after it.
 */
export function readRecords(text: string, delimiter: string): NextRecord {
  const parser = new Papa.Parser({ delimiter, newline: '\n' })
  const restOfLine = /[^\r\n]*/y
  const spaceBeforeQuote = new RegExp(`(^|[${delimiter}]) +"`, 'g')
  let cursor = 0
  let line = 1

  function takeLine(): string {
    const start = cursor
    restOfLine.lastIndex = start
    restOfLine.test(text)
    const end = restOfLine.lastIndex
    cursor = end + (text[end] === '\r' && text[end + 1] === '\n' ? 2 : 1)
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

  function cellsOf(source: string): string[] | null {
    const plain = plainCells(source, delimiter)
    if (plain) return plain
    const { data, errors } = parse(source)
    return errors.length === 0 ? (data[0] ?? []) : null
  }

  /** Some programs quote every cell and leave the quotes inside one as they are. */
  function splitAtQuotes(source: string): string[] | null {
    if (source.length < 2 || source[0] !== '"' || !source.endsWith('"')) return null
    const cells = source.slice(1, -1).split(`"${delimiter}"`)
    return cells.map(cell => cell.replace(/""/g, '"'))
  }

  const firstRows = text
    .slice(0, LENGTH_SAMPLED)
    .split(LINE_END, LINES_SAMPLED)
    .map(source => ({ cells: cellsOf(source) ?? splitAtQuotes(source) ?? [] }))
    .filter(({ cells }) => cells.some(isFilled))
  const width = commonest(typicalRows(firstRows).map(({ cells }) => cells.length))

  function quotedCells(source: string): string[] | null {
    const cells = splitAtQuotes(source)
    return cells?.length === width ? cells : null
  }

  /**
   * Takes the lines over which a quoted cell runs. Null if the quote was just never closed, which a
   * line that is a whole row by itself gives away.
   */
  function takeRestOf(first: string): Pick<CsvRecord, 'text' | 'cells'> | null {
    // A row may leave out its later cells, and a name never runs over lines as a note can.
    const fewestCells = parse(first).data[0].length <= 2 ? Math.min(2, width) : width
    const isWholeRow = (cells: string[] | null): boolean =>
      cells !== null && cells.length >= fewestCells && cells.some(isFilled)
    const isUnclosed = (source: string): boolean =>
      parse(source).errors.every(error => error.code === 'MissingQuotes')

    let source = first
    for (let taken = 0; taken < MAX_LINES_A_RECORD; taken++) {
      if (cursor >= text.length || !isUnclosed(source)) return null
      const next = takeLine()
      source += `\n${next}`
      if (source.length > MAX_LINE_LENGTH) return null
      const cells = cellsOf(source)
      if (!isWholeRow(cellsOf(next))) {
        if (cells) return { text: source, cells }
        continue
      }
      // The last line of a real cell can look like a row too, so it takes more to doubt that one.
      const areTwoRows = INCH_MARK.test(next) && isWholeRow(first.split(delimiter))
      return cells && cells.length >= width && !areTwoRows ? { text: source, cells } : null
    }
    return null
  }

  return () => {
    if (cursor >= text.length) return null
    const first = { line, text: takeLine(), cells: [] }
    if (first.text.length > MAX_LINE_LENGTH) {
      return { ...first, fault: 'The line is too long to be a song' }
    }
    const cells = cellsOf(first.text)
    if (cells) {
      const asQuoted = cells.length !== width ? quotedCells(first.text) : null
      return { line: first.line, text: first.text, cells: asQuoted ?? cells }
    }
    const afterFirst = cursor
    const longer = takeRestOf(first.text)
    if (longer) return { line: first.line, ...longer }
    cursor = afterFirst
    line = first.line + 1
    const asQuoted = quotedCells(first.text)
    return asQuoted ? { ...first, cells: asQuoted } : { ...first, fault: BROKEN_QUOTE }
  }
}
