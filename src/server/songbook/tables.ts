export interface SongbookRow {
  id: string
  hostId: string
  /** Goes up with every change, so that copies of the book know when they are stale. */
  version: number
  /** Numbers are never used twice, so a song's id never comes to mean another song. */
  lastSongNumber: number
  songCount: number
  /** The import that can be undone. */
  lastImportId: string | null
  updatedAt: number
}

export interface SongRow {
  songbookId: string
  number: number
  artist: string
  title: string
  code: string | null
  addedAt: number
}

export interface FingerprintBlockRow {
  songbookId: string
  firstNumber: number
  /** In base64. See fingerprints.ts. */
  fingerprints: string
}

/** An import that changed a book, however many parts it came in. */
export interface ImportRow {
  /** The songbook's id and the import's, which a client may have chosen. */
  key: string
  songbookId: string
  fileName: string | null
  added: number
  removed: number
  recoded: number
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

/** Songs as they were before an import removed them or changed their codes. */
export interface ReplacedSongsRow {
  importKey: string
  batch: number
  change: 'removed' | 'recoded'
  /** SongRows as JSON: they are only ever read back whole. */
  songs: string
}

export interface SongbookTables {
  songbooks: SongbookRow
  songs: SongRow
  fingerprintBlocks: FingerprintBlockRow
  imports: ImportRow
  importParts: ImportPartRow
  replacedSongs: ReplacedSongsRow
}
