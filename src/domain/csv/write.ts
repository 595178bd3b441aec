import Papa from 'papaparse'
import type { SongInput } from '../song'
import type { Tagged, TagName } from '../song-tags'
import { tagCells } from './tag-cells'

/**
 * A spreadsheet would run a cell that starts like this, so export puts an apostrophe before it and
 * import takes that off. Text that has such apostrophes of its own gets one more.
 */
export const FORMULA_START = /^'*[=+\-@＝＋－＠\t\r]/

/** Some programs write ="007", so that a spreadsheet keeps the zeros. */
const TEXT_AS_FORMULA = /^="([^"]*)"$/

export function unescapeFormula(cell: string): string {
  if (cell[0] === '=') return cell.replace(TEXT_AS_FORMULA, '$1').trim()
  return cell[0] === "'" && FORMULA_START.test(cell) ? cell.slice(1) : cell
}

/** Excel reads a file as UTF-8 only if it starts with this. */
export const BYTE_ORDER_MARK = '\ufeff'

export const songsHeader = (tags: readonly TagName[] = []): string =>
  `${BYTE_ORDER_MARK}${['artist', 'title', 'code', ...tags].join(',')}\r\n`

/** Lines of CSV in which no cell runs as a formula. */
export const csvLines = (rows: (string | number)[][]): string =>
  rows.length === 0
    ? ''
    : `${Papa.unparse(rows, { quotes: true, escapeFormulae: FORMULA_START })}\r\n`

type WrittenSong = SongInput & Tagged & { otherCodes?: string | null }

/** A row for each version, which is how karaoke programs list them. */
export function songLines(songs: readonly WrittenSong[], tags: readonly TagName[] = []): string {
  const rows: string[][] = []
  for (const song of songs) {
    const { artist, title, code, otherCodes } = song
    const cells = tags.length > 0 ? tagCells(song, tags) : []
    rows.push([artist, title, code ?? '', ...cells])
    if (!otherCodes) continue
    for (const other of otherCodes.split('\n')) rows.push([artist, title, other, ...cells])
  }
  return csvLines(rows)
}
