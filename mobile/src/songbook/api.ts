import type { BookEdits } from '@domain/search/pack'
import type { Favourite, SongPage } from '@domain/song'
import { itemsOf, pathTo, type Http } from '@app/api/http'

/** A venue's id, or 'mine' for a host's own book. */
export type BookSource = string

/** A PackedBook as JSON text. */
export const downloadBook = (http: Http, source: BookSource): Promise<string> =>
  http.download(
    source === 'mine' ? '/songbook/songs/packed' : pathTo('/venues/:id/songs/packed', source),
  )

/** The best matches, and how many there are in all. */
export const searchSongs = (http: Http, source: BookSource, query: string): Promise<SongPage> =>
  http.get(source === 'mine' ? '/songbook/songs' : pathTo('/venues/:id/songs', source), {
    q: query,
  })

/** Null when the book must be downloaded again. */
export async function fetchBookEdits(
  http: Http,
  source: BookSource,
  since: string,
): Promise<BookEdits | null> {
  const path =
    source === 'mine' ? '/songbook/songs/edits' : pathTo('/venues/:id/songs/edits', source)
  return (await http.get(path, { since })).edits
}

export const fetchFavourites = (http: Http): Promise<Favourite[]> =>
  itemsOf(http.get('/favourites'))

export const addFavourite = (http: Http, { songId, ...song }: Favourite): Promise<unknown> =>
  http.put(pathTo('/favourites/:id', songId), song)

export const removeFavourite = (http: Http, songId: string): Promise<unknown> =>
  http.delete(pathTo('/favourites/:id', songId))
