import type { WishInput } from '@domain/highlights'
import type { NumberedSong } from '@domain/search/pack'
import type { SongName } from '@domain/search/same-song'
import type { Favourite } from '@domain/song'

export interface SongbookRow {
  id: string
  hostId: string
  /** Goes up with every change, so that what was made from the book knows when it is stale. */
  version: number
  /** Numbers are never used twice, so a song's id never comes to mean another song. */
  lastSongNumber: number
  songCount: number
  /** Of its artists, titles, codes and tags. */
  textBytes: number
  /** The host's preferred makers, best first, with commas between. */
  makers: string | null
  /** The import that can be undone. */
  lastImportId: string | null
  /** The next upload's songs are to be dated back. */
  uploadsNotNew: 0 | 1
  updatedAt: number
}

export interface SongRow {
  songbookId: string
  number: number
  artist: string
  title: string
  code: string | null
  /** Read these two with `versionsOf` and `tagsOf`. */
  otherCodes: string | null
  tags: string | null
  addedAt: number
}

/** What an import can change in a song that the book has. */
export type SongDetails = Pick<SongRow, 'code' | 'otherCodes' | 'tags'>

export interface FingerprintBlockRow {
  songbookId: string
  firstNumber: number
  /** In base64, with a version. See fingerprints.ts. */
  fingerprints: string
}

export type ChangeKind = 'import' | 'deletion' | 'tidying'

/** An import, a bulk deletion or a tidying that changed a book, however many calls it came in. */
export interface ImportRow {
  /** The songbook's id and the change's, which a client may have chosen. */
  key: string
  /** A forgotten one is no longer on offer, and waits to be erased. */
  kind: ChangeKind | 'forgotten'
  songbookId: string
  fileName: string | null
  added: number
  removed: number
  /** For a tidying, the songs that it renamed. */
  recoded: number
  retagged: number
  /** What was stored so that it can be undone. */
  undoBytes: number
  changedAt: number
}

export interface ImportPartRow {
  importKey: string
  part: number
  checksum: number
  /** The part added the songs above this number, up to `lastNumber`. */
  afterNumber: number
  lastNumber: number
}

export type RemovedSong = NumberedSong

/** A song's details as they were, and as they were given. Those that were null may be missing. */
export interface RecodedSong extends Pick<NumberedSong, 'number' | keyof SongDetails> {
  /** Missing from what the first release stored. */
  givenCode?: string | null
  givenOtherCodes?: string
  givenTags?: string
}

/** A song that was renamed, or that others were merged into. */
export interface TidiedSong {
  before: SongRow
  after: SongRow
  merged: SongRow[]
}

export interface Redirect {
  songId: string
  intoSongId: string
}

/** What a venue's list gained, so that it went on hiding the same songs. */
export interface AddedMarks {
  venueId: string
  artists: string[]
  songIds: string[]
}

export interface TidiedBatch {
  songs: TidiedSong[]
  /** Those of earlier merges that it moved, as they were. */
  redirects: Redirect[]
  marks: AddedMarks[]
}

/** Songs as they were before they were removed or given other codes or tags. */
export interface ReplacedSongsRow {
  importKey: string
  batch: number
  change: 'removed' | 'recoded' | 'tidied'
  /** RemovedSongs, RecodedSongs or a TidiedBatch as JSON: they are only ever read back whole. */
  songs: string
}

export interface FavouriteRow extends Favourite {
  userId: string
  createdAt: number
}

/** The change that took a book on from `version` touched this one song. */
export interface SongEditRow {
  songbookId: string
  version: number
  edition: string
  songNumber: number
}

/** A name that a song had until the book's `version`. */
export interface FormerNameRow extends SongName {
  songbookId: string
  fingerprint: number
  songNumber: number
  version: number
}

/** A rig's latest upload. */
export interface UploadRow {
  importId: string
  songbookId: string
  rig: number
  state: 'arriving' | 'finished'
  isUndone: 0 | 1
  notNew: 0 | 1
  batches: number
  received: number
  added: number
  rejectedCount: number
  /** The book's, when the upload began. */
  lastSongNumber: number
  lastBatchAt: number
}

export interface UploadBatchRow {
  importId: string
  batch: number
  checksum: number
  /** From `uploadOrderOf`. An empty batch has neither. */
  first: string | null
  last: string | null
  /** These two are JSON lists. */
  songNumbers: string
  rejected: string
}

declare module '../db/store' {
  interface Tables {
    songbooks: SongbookRow
    songs: SongRow
    fingerprintBlocks: FingerprintBlockRow
    imports: ImportRow
    importParts: ImportPartRow
    replacedSongs: ReplacedSongsRow
    songEdits: SongEditRow
    favourites: FavouriteRow
    sungCounts: { hostId: string; songId: string; times: number }
    /** Goes up with every change to a host's counts, so that a server knows when its copy is stale. */
    sungVersions: { hostId: string; version: number }
    picks: { hostId: string; songId: string; pickedAt: number }
    /** One row for each person who asked. */
    wishes: WishInput & { hostId: string; id: string; accountId: string; askedAt: number }
    mergedSongs: Redirect & { songbookId: string }
    formerNames: FormerNameRow
    uploads: UploadRow
    uploadBatches: UploadBatchRow
    uploadedNames: { songbookId: string; songNumber: number; name: string }
    /** A HiddenList as JSON. An empty list has no row. */
    hiddenLists: { venueId: string; entries: string }
  }
}
