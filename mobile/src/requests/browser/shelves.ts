// What a singer can choose from before they have thought of a song.
import type { Highlights } from '@domain/highlights'
import { placesOfNumbers } from '@domain/search/ranking'
import type { Songbook } from '@domain/search/songbook'
import { biggestArtists, placesOfArtist } from '@app/songbook/list/artists'

export type ShelfKind = 'again' | 'picks' | 'popular' | 'new' | 'starters'

export const SHELF_NAMES: Record<ShelfKind, string> = {
  again: 'Sing again',
  picks: 'The host’s picks',
  popular: 'Popular here',
  new: 'New',
  starters: 'To get you started',
}

export type BookShelves = Record<Exclude<ShelfKind, 'again'>, number[]> & { artists: string[] }

export const SHELF_LENGTH = 12
const POPULAR_SONGS = 100
/** A shorter book is quicker to read than anything that is made from it. */
const LONG_BOOK = 50
/** Fewer sung songs than this are not yet enough to choose from. */
const ENOUGH_POPULAR = 6

/** The one that stood first in the host's file, which is often the best known. */
function firstSongBy(book: Songbook, artist: string): number[] {
  const songs = placesOfArtist(book, artist).map(place => book.songAt(place))
  songs.sort((one, other) => one.number - other.number)
  return songs.slice(0, 1).map(({ place }) => place)
}

export function shelvesOf(
  book: Songbook,
  highlights: Highlights | undefined,
  now: number,
): BookShelves {
  const popular = placesOfNumbers(book, highlights?.sung.slice(0, POPULAR_SONGS) ?? [])
  const picks = placesOfNumbers(book, highlights?.picks ?? [])
  if (book.size <= LONG_BOOK) return { popular, picks, new: [], starters: [], artists: [] }
  const recent = book.newPlaces(now)
  const artists = biggestArtists(book, SHELF_LENGTH).filter(
    artist => placesOfArtist(book, artist).length > 0,
  )
  const needsStarters = popular.length + picks.length < ENOUGH_POPULAR
  return {
    popular,
    picks,
    // Just after a first import every song is new, which helps nobody to choose.
    new: recent.length < book.size / 2 ? recent : [],
    starters: needsStarters ? [...new Set(artists.flatMap(name => firstSongBy(book, name)))] : [],
    artists,
  }
}
