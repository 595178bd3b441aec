export interface SongbookRow {
  id: string
  hostId: string
  /** Goes up with every change, so that copies of the book know when they are stale. */
  version: number
  /** Numbers are never used twice, so a song's id never comes to mean another song. */
  lastSongNumber: number
  songCount: number
  /** Of its artists, titles and codes. */
  textBytes: number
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

export type ChangeKind = 'import' | 'deletion'

/** An import or a bulk deletion that changed a book, however many calls it came in. */
export interface ImportRow {
  /** The songbook's id and the change's, which a client may have chosen. */
  key: string
  kind: ChangeKind
  songbookId: string
  fileName: string | null
  added: number
  removed: number
  recoded: number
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

export type RemovedSong = Omit<SongRow, 'songbookId'>

/** `code` is the one that it had before. */
export interface RecodedSong extends Pick<SongRow, 'number' | 'code'> {
  /** Missing from what the first release stored. */
  givenCode?: string | null
}

/** Songs as they were before they were removed or given other codes. */
export interface ReplacedSongsRow {
  importKey: string
  batch: number
  change: 'removed' | 'recoded'
  /** RemovedSongs or RecodedSongs as JSON: they are only ever read back whole. */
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
