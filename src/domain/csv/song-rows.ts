import { cleanSongText, MAX_SONG_TEXT_LENGTH, type SongInput } from '../song'
import type { SkippedRow } from '../song-import'
import { fillTags, type Tagged } from '../song-tags'
import { codesFrom, MAX_VERSIONS, versionsOf, type SongCodes } from '../song-versions'
import { isLongerThan } from '../wording'
import { headerOf, tagColumnsOf, type Columns } from './columns'
import { unescapeFormula } from './write'
import { commonest, isBlank, readRecords, type CsvRecord } from './records'
import { filledWidthOf, PLAIN_WIDTH, type CsvLayout } from './layout'
import { markIn } from './openkj'
import { tagReader, TAGS_TOO_LONG } from './tag-cells'

const MAX_QUOTED_TEXT = 1000
const LENGTH_A_SLICE = 16_000

const DASH = / [-–—] /

export interface SongLine
  extends Required<SongInput>, SongCodes, Tagged, Omit<SkippedRow, 'reason'> {}

/** Every song row of a file is one or the other. */
export type ReadRow = SongLine | SkippedRow

export const isSong = (row: ReadRow): row is SongLine => !('reason' in row)

export const skipped = ({ row, line, text }: SongLine, reason: string): SkippedRow => ({
  row,
  line,
  text,
  reason,
})

export const TOO_MANY_VERSIONS = `Its song already has ${MAX_VERSIONS} versions`

/**
 * Keeps the code of a row that repeats `first`, and the tags that `first` lacks, so that an explicit
 * version is not offered as a clean song. False if the song has no room for the code.
 */
export function addVersion(first: SongCodes & Tagged, { code, tags }: SongLine): boolean {
  const versions = versionsOf(first)
  if (!code || versions.includes(code)) return true
  if (versions.length >= MAX_VERSIONS) return false
  Object.assign(first, codesFrom([...versions, code]))
  if (tags) first.tags = fillTags(first, { tags })
  return true
}

const pickedWidth = ({ usualWidth }: CsvLayout, { artist, title, code }: Columns): number =>
  Math.max(usualWidth, artist + 1, title + 1, (code ?? 0) + 1)

/** The most cells that a row may have. One more means that a comma has shifted its columns. */
function allowedWidth(layout: CsvLayout, columns: Columns, header: CsvRecord | null): number {
  if (!header) return Math.max(pickedWidth(layout, columns), PLAIN_WIDTH)
  const rows = layout.sample.filter(record => record.line > header.line)
  // Some programs end every row but the header with a delimiter.
  const padded = rows.filter(record => filledWidthOf(record) <= header.cells.length)
  const paddedWidth = commonest(padded.map(record => record.cells.length))
  const times = padded.filter(record => record.cells.length === paddedWidth).length
  return Math.max(header.cells.length, times * 2 > rows.length ? paddedWidth : 0)
}

const cellText = (cell: string | undefined): string =>
  cell ? unescapeFormula(cleanSongText(cell)) : ''

function splitAtDash(cell: string, titleFirst = false): [artist: string, title: string] | null {
  const at = cell.search(DASH)
  if (at < 0) return null
  const [before, after] = [cell.slice(0, at), cell.slice(at + ' - '.length)]
  return titleFirst ? [after, before] : [before, after]
}

export function problemIn(artist: string, title: string, code: string): string | null {
  if (!artist) return title ? 'The artist is empty' : 'The artist and the title are empty'
  if (!title) return 'The title is empty'
  const limit = MAX_SONG_TEXT_LENGTH
  if (isLongerThan(artist, limit)) return `The artist is longer than ${limit} characters`
  if (isLongerThan(title, limit)) return `The title is longer than ${limit} characters`
  return isLongerThan(code, limit) ? `The code is longer than ${limit} characters` : null
}

/**
 * Gives the file's song rows in slices that take a few milliseconds each, so that the caller can
 * let a server answer or a screen draw in between.
 */
export function* readSongRows(
  text: string,
  layout: CsvLayout,
  columns: Columns,
): Generator<ReadRow[]> {
  const header = columns.header ? headerOf(layout) : null
  const width = allowedWidth(layout, columns, header)
  const filledWidth = header?.cells.length ?? pickedWidth(layout, columns)
  const tooManyCells = header
    ? 'It has more cells than the header'
    : 'It has more cells than the other rows'
  const tagColumns = tagColumnsOf(layout, columns)
  const readTags = Object.keys(tagColumns).length > 0 && tagReader(tagColumns, cellText)

  function read(record: CsvRecord, row: number): ReadRow {
    const { cells, line } = record
    const quoted = record.text.slice(0, MAX_QUOTED_TEXT)
    let reason = record.fault ?? null
    if (
      cells.length > width ||
      (cells.length > filledWidth && filledWidthOf(record) > filledWidth)
    ) {
      reason = tooManyCells
    }
    if (record.text === header?.text) reason = 'It repeats the header'
    let artist = cellText(cells[columns.artist])
    let title = cellText(cells[columns.title])
    if (columns.artist === columns.title) {
      const halves = splitAtDash(artist, columns.titleFirst)
      if (halves) [artist, title] = halves
      else reason ??= 'It has no " - " between the artist and the title'
    }
    const code = columns.code === null ? '' : cellText(cells[columns.code])
    reason ??= markIn(cells) ?? problemIn(artist, title, code)
    if (reason) return { row, line, text: quoted, reason }
    if (!readTags) return { row, line, text: quoted, artist, title, code: code || null }
    const tags = readTags(cells)
    return tags === false
      ? { row, line, text: quoted, reason: TAGS_TOO_LONG }
      : { row, line, text: quoted, artist, title, code: code || null, tags }
  }

  const next = readRecords(text, layout.delimiter)
  let slice: ReadRow[] = []
  let length = 0
  let row = 0
  for (let record = next(); record; record = next()) {
    if (record.line > (header?.line ?? 0) && !isBlank(record)) slice.push(read(record, (row += 1)))
    length += record.text.length + 1
    if (length < LENGTH_A_SLICE) continue
    yield slice
    slice = []
    length = 0
  }
  yield slice
}
