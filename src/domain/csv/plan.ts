// What the app makes of a whole file before it sends any of it.
import { inChunks, TEXT_STEPS, type Job } from '../job'
import { duplicateKeyOf, MAX_IMPORT_ROWS, type SongInput } from '../song'
import type { SkippedRow } from '../song-import'
import type { Columns } from './columns'
import { isSong, readSongRows, type SongLine } from './song-rows'
import type { CsvLayout } from './layout'
import { songLines, SONGS_HEADER } from './write'

export interface ImportPart {
  songs: SongLine[]
  /** Those songs and nothing else, so an unused column never leaves the device. */
  csv: string
}

export interface ImportPlan {
  rowCount: number
  /** The first row of each song, by its duplicate key. */
  songs: Map<string, SongLine>
  parts: ImportPart[]
  rejected: SkippedRow[]
  /** Rows that repeat an earlier row of the file. */
  repeated: SkippedRow[]
  hasCodes: boolean
}

export const skipped = ({ row, line, text }: SongLine, reason: string): SkippedRow => ({
  row,
  line,
  text,
  reason,
})

export function* planImport(text: string, layout: CsvLayout, columns: Columns): Job<ImportPlan> {
  const songs = new Map<string, SongLine>()
  const rejected: SkippedRow[] = []
  const repeated: SkippedRow[] = []
  const songsByPart: SongLine[][] = []
  let rowCount = 0

  for (const slice of readSongRows(text, layout, columns)) {
    for (const row of slice) {
      if (rowCount++ % MAX_IMPORT_ROWS === 0) songsByPart.push([])
      if (!isSong(row)) {
        rejected.push(row)
        continue
      }
      const duplicateKey = duplicateKeyOf(row)
      const first = songs.get(duplicateKey)
      if (first) {
        repeated.push(skipped(row, `The same song as row ${first.row}`))
      } else {
        songs.set(duplicateKey, row)
        songsByPart[songsByPart.length - 1].push(row)
      }
    }
    yield
  }

  const parts = songsByPart
    .filter(songsOfPart => songsOfPart.length > 0)
    .map(songsOfPart => ({ songs: songsOfPart, csv: SONGS_HEADER }))
  for (const part of parts) {
    yield* inChunks(part.songs.length, TEXT_STEPS, (from, to) => {
      part.csv += songLines(part.songs.slice(from, to))
    })
  }
  return { rowCount, songs, parts, rejected, repeated, hasCodes: columns.code !== null }
}

interface KeptSong extends Required<SongInput> {
  id: string
}

export interface Replacement {
  added: SongLine[]
  removed: KeptSong[]
  /** Songs that stay, under another code. */
  recoded: { song: KeptSong; code: string | null }[]
  keptCount: number
}

/** What replacing a book with the file would change. A file without codes leaves codes alone. */
export function* planReplacement(
  plan: ImportPlan,
  book: { size: number; songAt(place: number): KeptSong },
): Job<Replacement> {
  const change: Replacement = { added: [], removed: [], recoded: [], keptCount: 0 }
  const isKept = new Uint8Array(plan.rowCount + 1)
  yield* inChunks(book.size, TEXT_STEPS, (from, to) => {
    for (let place = from; place < to; place++) {
      const song = book.songAt(place)
      const inFile = plan.songs.get(duplicateKeyOf(song))
      if (!inFile) change.removed.push(song)
      else isKept[inFile.row] = 1
      if (inFile && plan.hasCodes && inFile.code !== song.code) {
        change.recoded.push({ song, code: inFile.code })
      }
    }
  })
  for (const part of plan.parts) {
    for (const song of part.songs) if (!isKept[song.row]) change.added.push(song)
    yield
  }
  return { ...change, keptCount: book.size - change.removed.length }
}
