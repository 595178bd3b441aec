import type { List } from '@domain/api'
import type { BookEdits } from '@domain/search/pack'
import type { Favourite, Song } from '@domain/song'
import { itemsOf, type Http } from '@app/api/http'

/** A venue's id, or 'mine' for a host's own book. */
export type BookSource = string

const songsPath = (source: BookSource): string =>
  source === 'mine' ? '/songbook/songs' : `/venues/${encodeURIComponent(source)}/songs`

/** A PackedBook as JSON text, which is how the device keeps it. */
export const downloadBook = (http: Http, source: BookSource): Promise<string> =>
  http.download(`${songsPath(source)}/packed`)

/** The best matches, and how many there are in all. */
export const searchSongs = (
  http: Http,
  source: BookSource,
  query: string,
): Promise<List<Song> & { total: number }> => http.get(songsPath(source), { q: query })

/** Null when the book must be downloaded again. */
export const fetchBookEdits = async (
  http: Http,
  source: BookSource,
  since: string,
): Promise<BookEdits | null> =>
  (await http.get<{ edits: BookEdits | null }>(`${songsPath(source)}/edits`, { since })).edits

export const fetchFavourites = (http: Http): Promise<Favourite[]> =>
  itemsOf(http.get('/favourites'))

export const addFavourite = (http: Http, { songId, ...song }: Favourite): Promise<unknown> =>
  http.put(`/favourites/${songId}`, song)

export const removeFavourite = (http: Http, songId: string): Promise<unknown> =>
  http.delete(`/favourites/${songId}`)
