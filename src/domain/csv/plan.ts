// What the app makes of a whole file before it sends any of it.
import { inChunks, TEXT_STEPS, type Job } from '../job'
import { duplicateKeyOf, MAX_IMPORT_ROWS, type SongInput } from '../song'
import { detailsAfterImport, type SkippedRow, type UpdateRules } from '../song-import'
import type { Tagged, TagName } from '../song-tags'
import { haveSameVersions, versionsOf, type SongCodes } from '../song-versions'
import { tagNamesOf, type Columns } from './columns'
import {
  addVersion,
  isSong,
  readSongRows,
  skipped,
  TOO_MANY_VERSIONS,
  type SongLine,
} from './song-rows'
import type { CsvLayout } from './layout'
import { songLines, songsHeader } from './write'

export type DuplicateRow = SongLine & SkippedRow

export interface ImportPlan {
  rowCount: number
  /** The first row of each song, by its duplicate key. */
  songs: Map<string, SongLine>
  /** The songs of each call to the server. */
  parts: SongLine[][]
  rejected: SkippedRow[]
  /** Rows that repeat an earlier row of the file. */
  repeated: DuplicateRow[]
  hasCodes: boolean
  keepsVersions: boolean
  /** The codes that only those repeats have, whether or not they are kept. */
  extraCodeCount: number
  tagNames: TagName[]
}

/** The rows that a song takes in a part. */
export const rowCountOf = (song: SongCodes): number =>
  song.otherCodes ? versionsOf(song).length : 1

/** A part for each 20,000 rows of the file, and more if later rows' versions overfill one. */
function* splitIntoParts(songs: Iterable<SongLine>): Job<SongLine[][]> {
  const parts: SongLine[][] = []
  let [lastRow, room] = [0, 0]
  for (const song of songs) {
    if (song.row > lastRow || rowCountOf(song) > room) {
      parts.push([])
      lastRow = Math.ceil(song.row / MAX_IMPORT_ROWS) * MAX_IMPORT_ROWS
      room = MAX_IMPORT_ROWS
      yield
    }
    parts[parts.length - 1].push(song)
    room -= rowCountOf(song)
  }
  return parts
}

/** A part's songs and nothing else, so an unused column never leaves the device. */
export function* writePart(songs: readonly SongLine[], tagNames: readonly TagName[]): Job<string> {
  let csv = songsHeader(tagNames)
  yield* inChunks(songs.length, TEXT_STEPS, (from, to) => {
    csv += songLines(songs.slice(from, to), tagNames)
  })
  return csv
}

export function* planImport(
  text: string,
  layout: CsvLayout,
  columns: Columns,
  keepsVersions = false,
): Job<ImportPlan> {
  const songs = new Map<string, SongLine>()
  const rejected: SkippedRow[] = []
  const repeated: DuplicateRow[] = []
  /** For each repeated song, where its versions gather: in itself only if they are kept. */
  const gathered = new Map<SongLine, SongCodes>()
  let [rowCount, extraCodeCount] = [0, 0]

  for (const slice of readSongRows(text, layout, columns)) {
    rowCount += slice.length
    for (const row of slice) {
      if (!isSong(row)) {
        rejected.push(row)
        continue
      }
      const duplicateKey = duplicateKeyOf(row)
      const first = songs.get(duplicateKey)
      if (!first) {
        songs.set(duplicateKey, row)
        continue
      }
      const codes = gathered.get(first) ?? (keepsVersions ? first : { code: first.code })
      gathered.set(first, codes)
      const countBefore = versionsOf(codes).length
      if (!addVersion(codes, row) && keepsVersions) rejected.push(skipped(row, TOO_MANY_VERSIONS))
      else repeated.push({ ...row, reason: `The same song as row ${first.row}` })
      extraCodeCount += versionsOf(codes).length - countBefore
    }
    yield
  }

  const tagNames = tagNamesOf(layout, columns)
  const parts = yield* splitIntoParts(songs.values())
  const hasCodes = columns.code !== null
  return {
    rowCount,
    songs,
    parts,
    rejected,
    repeated,
    hasCodes,
    keepsVersions,
    extraCodeCount,
    tagNames,
  }
}

/** How the server is to treat the songs that the book already has. */
export const rulesOf = (plan: ImportPlan, replaces: boolean): UpdateRules => ({
  versions: plan.keepsVersions && plan.hasCodes ? 1 : 0,
  updateCodes: replaces && plan.hasCodes ? 1 : 0,
  updateTags: replaces && plan.tagNames.length > 0 ? 1 : 0,
  tagNames: plan.tagNames,
})

interface KeptSong extends Required<SongInput>, SongCodes, Tagged {
  id: string
}

export interface Replacement {
  added: SongLine[]
  removed: KeptSong[]
  /** Songs that stay, with other codes. */
  recoded: ({ song: KeptSong } & SongCodes)[]
  retaggedCount: number
  keptCount: number
}

/** What replacing a book with the file would change. Codes and tags that it has no column for stay. */
export function* planReplacement(
  plan: ImportPlan,
  book: { size: number; songAt(place: number): KeptSong },
): Job<Replacement> {
  const change: Replacement = {
    added: [],
    removed: [],
    recoded: [],
    retaggedCount: 0,
    keptCount: 0,
  }
  const rules = rulesOf(plan, true)
  const isKept = new Uint8Array(plan.rowCount + 1)
  yield* inChunks(book.size, TEXT_STEPS, (from, to) => {
    for (let place = from; place < to; place++) {
      const song = book.songAt(place)
      const inFile = plan.songs.get(duplicateKeyOf(song))
      if (!inFile) {
        change.removed.push(song)
        continue
      }
      isKept[inFile.row] = 1
      const { tags, ...codes } = detailsAfterImport(song, inFile, rules)
      if (!haveSameVersions(song, codes)) change.recoded.push({ song, ...codes })
      if (tags !== (song.tags ?? null)) change.retaggedCount += 1
    }
  })
  for (const part of plan.parts) {
    for (const song of part) if (!isKept[song.row]) change.added.push(song)
    yield
  }
  return { ...change, keptCount: book.size - change.removed.length }
}
