// OpenKJ's export has no header, and a row for each file: artist, title, disc code and path.
import type { CsvLayout } from './layout'
import type { CsvRecord } from './records'

const WIDTH = 4
const CODE_COLUMN = 2

/** What it writes in place of the code of a track that it does not offer. */
const MARKS = new Map([
  ['!!BAD!!', 'OpenKJ has marked this track as bad'],
  ['!!DROPPED!!', 'This track was dropped into OpenKJ, and is not in its library'],
])

export const OPENKJ_COLUMNS = { artist: 0, title: 1, code: CODE_COLUMN, header: false }

const isTrackRow = ({ cells, text }: CsvRecord): boolean =>
  cells.length === WIDTH && text.startsWith('"') && /[\\/]/.test(cells[WIDTH - 1])

export const isOpenkjExport = ({ sample }: CsvLayout): boolean =>
  sample.filter(isTrackRow).length * 2 > sample.length

/** Why the row's track cannot be asked for, if OpenKJ says so. */
export const markIn = (cells: readonly string[]): string | undefined =>
  MARKS.get(cells[CODE_COLUMN]?.trim())
