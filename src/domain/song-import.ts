import { MB } from './sizes'
import { fillTags, replaceTags, type Tagged, type TagName } from './song-tags'
import { codesFrom, versionsOf, withFirstCode, type SongCodes } from './song-versions'
import type { Instant } from './time'

export const MAX_IMPORT_BYTES = 32 * MB
/** The app reads a file itself and sends it in parts, so it takes far larger ones. */
export const MAX_FILE_BYTES = 150 * MB
export const MAX_SONGS_A_DELETE = 10_000
export const MAX_FILE_NAME_LENGTH = 255

/** A song row that was not imported. Rows count from 1, without the header and empty rows. */
export interface SkippedRow {
  row: number
  /** Where the row starts in the file, from 1. */
  line: number
  text: string
  reason: string
}

export interface ImportSummary {
  imported: number
  duplicates: number
  rejected: SkippedRow[]
  duplicateRows: number[]
}

export interface ImportOptions {
  /** Parts that share an id are undone together, and a part that is sent again changes nothing. */
  importId?: string
  part?: number
  fileName?: string
  /** Dates the songs back, so that none is marked New. */
  notNew?: 0 | 1
  /** A song that is already in the book takes the file's code. */
  updateCodes?: 0 | 1
  /** A duplicate's code is kept as another version of its song. */
  versions?: 0 | 1
  /** Reads the columns that the header names as tags. A song in the book gains those that it lacks. */
  tags?: 0 | 1
  /** A song that is already in the book takes the file's value in each of those columns. */
  updateTags?: 0 | 1
}

export interface UpdateRules extends Pick<
  ImportOptions,
  'updateCodes' | 'versions' | 'updateTags'
> {
  /** Those that the file has. */
  tagNames: readonly TagName[]
  makers?: readonly string[]
}

function codesAfter(known: SongCodes, inFile: SongCodes, rules: UpdateRules): SongCodes {
  const { versions, updateCodes, makers } = rules
  if (known.code === inFile.code && !known.otherCodes && !inFile.otherCodes) return known
  if (versions) {
    return codesFrom([...(updateCodes ? [] : versionsOf(known)), ...versionsOf(inFile)], makers)
  }
  // A file that is read without versions says nothing of them.
  if (!updateCodes || (known.otherCodes && !inFile.code)) return known
  return codesFrom(withFirstCode(known, inFile.code), makers)
}

/** What an import makes of a song that the book already has. */
export function detailsAfterImport(
  known: SongCodes & Tagged,
  inFile: SongCodes & Tagged,
  rules: UpdateRules,
): Required<SongCodes & Tagged> {
  const { code, otherCodes = null } = codesAfter(known, inFile, rules)
  const tags = rules.updateTags
    ? replaceTags(known, inFile, rules.tagNames)
    : fillTags(known, inFile)
  return { code, otherCodes, tags }
}

/** Columns count from 0. */
export interface ImportQuery extends ImportOptions {
  artist?: number
  title?: number
  code?: number
  header?: 0 | 1
}

/** With an `importId`, it is undone with that import. Otherwise it is undone by itself. */
export interface SongDeletion extends Pick<ImportOptions, 'importId' | 'fileName'> {
  ids: string[]
  /** Calls that share one are undone together. */
  deletionId?: string
}

export interface PastDeletion {
  id: string
  removed: number
  changedAt: Instant
}

export interface PastImport {
  id: string
  fileName: string | null
  added: number
  removed: number
  recoded: number
  /** Songs whose tags it changed. */
  retagged?: number
  changedAt: Instant
}

export interface LastImport {
  /** Null when there is none to undo. */
  import: PastImport | null
  /** In the whole book. */
  songCount: number
}
