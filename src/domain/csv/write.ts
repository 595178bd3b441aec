import Papa from 'papaparse'
import type { SongInput } from '../song'
import { NEEDS_GUARD } from './formula-guard'

/** Excel reads a file as UTF-8 only if it starts with this. */
export const BYTE_ORDER_MARK = '\ufeff'

export const SONGS_HEADER = `${BYTE_ORDER_MARK}artist,title,code\r\n`

/** Lines of CSV in which no cell runs as a formula. */
export const csvLines = (rows: (string | number)[][]): string =>
  rows.length === 0
    ? ''
    : `${Papa.unparse(rows, { quotes: true, escapeFormulae: NEEDS_GUARD })}\r\n`

export const songLines = (songs: readonly SongInput[]): string =>
  csvLines(songs.map(({ artist, title, code }) => [artist, title, code ?? '']))
