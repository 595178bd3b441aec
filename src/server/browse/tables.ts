import type { Favourite } from '@domain/song'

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

export interface BrowseTables {
  favourites: FavouriteRow
  songEdits: SongEditRow
}
