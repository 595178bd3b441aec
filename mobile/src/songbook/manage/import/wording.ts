// What the import screens say, apart from how they draw it.
import { headerOf, type Columns } from '@domain/csv/columns'
import type { CsvLayout } from '@domain/csv/layout'
import type { ImportPlan, Replacement } from '@domain/csv/plan'
import type { FileColumn } from '@domain/csv/suggest'
import { BYTE_ORDER_MARK, csvLines } from '@domain/csv/write'
import type { PastImport, SkippedRow } from '@domain/song-import'
import type { TagName } from '@domain/song-tags'
import { versionsOf, type SongCodes } from '@domain/song-versions'
import { counted, formatCount } from '@domain/wording'
import { sentences } from '@app/lib/sentences'
import type { ImportOutcome } from './hooks'

export const ROWS_NAMED = 5

/** More than a few are left to the list below the summary. */
function describeRejected(rows: readonly SkippedRow[]): string {
  const count = formatCount(rows.length)
  if (rows.length > ROWS_NAMED) return `${count} rejected`
  const numbers = rows.map(({ row }) => row).join(', ')
  return rows.length === 1 ? `1 rejected (row ${numbers})` : `${count} rejected (rows ${numbers})`
}

const listed = (...parts: (string | false)[]): string => parts.filter(Boolean).join(', ')

/** "2 imported, 1 rejected (row 3)". */
export const summaryLine = ({ imported, duplicates, rejected }: ImportOutcome): string =>
  listed(
    `${formatCount(imported)} imported`,
    duplicates.length > 0 && `${counted(duplicates.length, 'duplicate')} skipped`,
    rejected.length > 0 && describeRejected(rejected),
  )

export const planLine = ({ rowCount, songs, repeated, rejected }: ImportPlan): string =>
  (rowCount === songs.size ? '' : `${counted(rowCount, 'row')}: `) +
  listed(
    counted(songs.size, 'song'),
    repeated.length > 0 && counted(repeated.length, 'duplicate'),
    rejected.length > 0 && `${formatCount(rejected.length)} that cannot be imported`,
  )

type Counts = Pick<PastImport, 'added' | 'removed' | 'recoded' | 'retagged'>

export const countsOf = ({ added, removed, recoded, retaggedCount }: Replacement): Counts => ({
  added: added.length,
  removed: removed.length,
  recoded: recoded.length,
  retagged: retaggedCount,
})

/** "120 added, 3 removed, 1 new code". */
export const changeLine = ({ added, removed, recoded, retagged = 0 }: Counts): string =>
  listed(
    added > 0 && `${formatCount(added)} added`,
    removed > 0 && `${formatCount(removed)} removed`,
    recoded > 0 && counted(recoded, 'new code'),
    retagged > 0 && `${formatCount(retagged)} with new tags`,
  ) || 'Nothing changes'

export const codesLine = (song: SongCodes): string => versionsOf(song).join(', ') || 'None'

export function versionsOffer(extraCodeCount: number): string {
  if (extraCodeCount === 0) return 'A song that you already have gains the code in this file.'
  return extraCodeCount === 1
    ? '1 duplicate has another disc code, which is otherwise lost.'
    : `${counted(extraCodeCount, 'duplicate')} have another disc code, which is otherwise lost.`
}

const TAG_LABELS: Record<TagName, string> = {
  year: 'Year',
  duet: 'Duet',
  explicit: 'Explicit',
  styles: 'Style',
  languages: 'Language',
}

export const tagsLine = (names: TagName[]): string =>
  names.map(name => TAG_LABELS[name]).join(' · ')

const PATH_START = String.raw`(?:[a-z]:[\\/]|\\\\|/\w+/)`
const PATH_CELL = new RegExp(
  `(^|[,;|\\t]) *(?:"${PATH_START}[^"]*"?|${PATH_START}[^,;|\\t]*)`,
  'gi',
)

/** A disk path is most of a row's length, and no help in knowing which song it is. */
export const withoutPaths = (rowText: string): string => rowText.replace(PATH_CELL, '$1…')

export const undoMessage = ({ added, removed, recoded, retagged = 0 }: Counts): string =>
  sentences(
    added > 0 &&
      (added === 1
        ? 'The 1 song that it added is removed.'
        : `The ${formatCount(added)} songs that it added are removed.`),
    removed > 0 &&
      (removed === 1
        ? 'The 1 song that it removed comes back.'
        : `The ${formatCount(removed)} songs that it removed come back.`),
    recoded > 0 &&
      (recoded === 1
        ? 'The 1 disc code that it changed goes back, unless edited since.'
        : `The ${formatCount(recoded)} disc codes that it changed go back, unless edited since.`),
    retagged > 0 && 'The tags that it changed go back, unless edited since.',
    'Requests already made stay as they are.',
  )

/** What an import that stopped has done: null if nothing, and undefined while that is not known. */
export function stoppedLine(soFar: Counts | null | undefined): string {
  if (soFar === undefined) return 'Some of the file may be in your book.'
  return soFar ? `So far: ${changeLine(soFar)}.` : 'Your book has not changed.'
}

export const progressLine = (partsDone: number, partCount: number): string =>
  partCount > 1
    ? `Part ${Math.min(partsDone + 1, partCount)} of ${partCount}`
    : 'Sending your songs'

/** "A", "B" … "AA", as a spreadsheet names them. */
export const columnLetter = (column: number): string =>
  (column >= 26 ? columnLetter(Math.floor(column / 26) - 1) : '') +
  String.fromCharCode(65 + (column % 26))

export const columnLabel = ({ column, name }: FileColumn): string =>
  name ? `Column ${columnLetter(column)}: ${name}` : `Column ${columnLetter(column)}`

/** Says so when rows above the header are passed over, since they are in no count. */
export function titleRowsNote(layout: CsvLayout, { header }: Columns): string | undefined {
  const above = header ? layout.sample.indexOf(headerOf(layout)) : 0
  if (above === 0) return undefined
  return `It is on line ${headerOf(layout).line}. ${counted(above, 'row')} above it will be left out.`
}

/** The rows that were left out, as a file to work through. */
export function skippedRowsCsv({ rejected, duplicates }: ImportOutcome): string {
  const linesOf = (rows: SkippedRow[], result: string): string =>
    csvLines(rows.map(({ row, line, reason, text }) => [row, line, result, reason, text]))
  const header = `${BYTE_ORDER_MARK}row,line,result,reason,text\r\n`
  return header + linesOf(rejected, 'rejected') + linesOf(duplicates, 'duplicate')
}
