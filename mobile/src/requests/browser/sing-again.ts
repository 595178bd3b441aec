import type { Songbook } from '@domain/search/songbook'
import type { Favourite } from '@domain/song'

type Remembered = Pick<Favourite, 'songId' | 'artist' | 'title'>

/** Songs remembered from any book, by their places in this one. Their order is kept. */
export function byPlace<Song extends Remembered>(
  book: Songbook,
  songs: readonly Song[],
): Map<number, Song[]> {
  const found = new Map<number, Song[]>()
  for (const song of songs) {
    const place = book.placeOf(song)
    if (place !== null) found.set(place, [...(found.get(place) ?? []), song])
  }
  return found
}

/** Past songs, latest first, and then the favourites that are not among them. */
export const singAgainPlaces = (
  past: ReadonlyMap<number, unknown>,
  favourites: ReadonlyMap<number, unknown>,
): number[] => [...new Set([...past.keys(), ...favourites.keys()])]
