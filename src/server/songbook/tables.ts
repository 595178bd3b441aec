export interface SongbookRow {
  id: string
  hostId: string
  /** Goes up with every change, so that copies of the book know when they are stale. */
  version: number
  /** Numbers are never used twice, so a song's id never comes to mean another song. */
  lastSongNumber: number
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

export interface SongbookTables {
  songbooks: SongbookRow
  songs: SongRow
}
