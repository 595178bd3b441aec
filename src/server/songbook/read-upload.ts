import { resolveColumns, tagNamesOf } from '@domain/csv/columns'
import { emptyFile, FileProblem, SIGNATURE_LENGTH, textOfFile } from '@domain/csv/file-text'
import { detectLayout, type CsvLayout } from '@domain/csv/layout'
import { addVersion, isSong, readSongRows, skipped, TOO_MANY_VERSIONS } from '@domain/csv/song-rows'
import { findWiderRows } from '@domain/csv/wider-rows'
import type { SongName } from '@domain/search/same-song'
import { MAX_IMPORT_ROWS } from '@domain/song'
import type { ImportQuery, SkippedRow } from '@domain/song-import'
import type { Tagged, TagName } from '@domain/song-tags'
import type { SongCodes } from '@domain/song-versions'
import { counted } from '@domain/wording'
import { runInBackground, yieldToOthers } from '../common/background'
import { fingerprintOf, SongsByName } from './fingerprints'

export interface UploadedSong extends SongName, SongCodes, Tagged {
  row: number
  fingerprint: number
}

export interface Upload {
  /** The first row of each song. */
  songs: UploadedSong[]
  repeatedRows: number[]
  rejected: SkippedRow[]
  tagNames: TagName[]
}

const utf8 = new TextDecoder('utf-8', { fatal: true })

async function refuseDoubtfulCodes(text: string, layout: CsvLayout): Promise<void> {
  const [row] = (await runInBackground(findWiderRows(text, layout))).doubtful
  if (!row) return
  throw new FileProblem(
    'unclear_columns',
    `Line ${row.line} has three cells where most have two, so the last may be a code or a name may ` +
      'have a comma. Put quotes around such a name, or choose the columns: with no code column, ' +
      'rows with three cells are rejected.',
  )
}

/** Does all the work that needs no transaction, letting other calls in as it goes. */
export async function readUpload(bytes: Buffer, query: ImportQuery): Promise<Upload> {
  const text = await textOfFile({
    signature: bytes.toString('latin1', 0, SIGNATURE_LENGTH),
    decode: () => utf8.decode(bytes),
  })
  const layout = detectLayout(text)
  const columns = { ...resolveColumns(layout, query), tags: query.tags === 1 }
  const upload: Upload = {
    songs: [],
    repeatedRows: [],
    rejected: [],
    tagNames: tagNamesOf(layout, columns),
  }
  const seen = new SongsByName<UploadedSong>()
  let rowCount = 0

  for (const slice of readSongRows(text, layout, columns)) {
    rowCount += slice.length
    if (rowCount > MAX_IMPORT_ROWS) {
      throw new FileProblem(
        'too_many_rows',
        `One import takes at most ${counted(MAX_IMPORT_ROWS, 'row')}, and this file has more. ` +
          'Send it in parts, as the app does.',
      )
    }
    for (const row of slice) {
      if (!isSong(row)) {
        upload.rejected.push(row)
        continue
      }
      const fingerprint = fingerprintOf(row)
      const first = seen.get(row, fingerprint)
      if (!first) {
        const { artist, title, code, tags } = row
        const song = { row: row.row, artist, title, code, tags, fingerprint }
        seen.add(song, fingerprint)
        upload.songs.push(song)
      } else if (query.versions && !addVersion(first, row)) {
        upload.rejected.push(skipped(row, TOO_MANY_VERSIONS))
      } else upload.repeatedRows.push(row.row)
    }
    await yieldToOthers()
  }
  if (rowCount === 0) throw emptyFile()
  if (!columns.header && query.artist === undefined && query.code === undefined) {
    await refuseDoubtfulCodes(text, layout)
  }
  return upload
}
