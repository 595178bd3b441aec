import { firstWhere } from '@domain/arrays'
import { artistSortKey } from '@domain/search/pack'
import type { Songbook } from '@domain/search/songbook'
import { textAt } from '@domain/search/text-list'

/** From A to Z. "The Beatles" and "Beatles" are one artist, as they are in the list. */
export function placesOfArtist(book: Songbook, artist: string): number[] {
  const key = artistSortKey(artist)
  const keyAt = (place: number): string => artistSortKey(book.songAt(place).artist)
  const from = firstWhere(0, book.size, place => keyAt(place) >= key)
  const to = firstWhere(from, book.size, place => keyAt(place) > key)
  return Array.from({ length: to - from }, (_, at) => from + at)
}

/** Those with the most songs first. An artist with one song is left out. */
export function biggestArtists(
  { pack: { artists, artistEnds } }: Songbook,
  count: number,
): string[] {
  const songsOf = (run: number): number => artistEnds[run] - (run > 0 ? artistEnds[run - 1] : 0)
  let biggest: number[] = []
  let least = 1
  for (let run = 0; run < artistEnds.length; run++) {
    if (songsOf(run) <= least) continue
    biggest = [...biggest, run].sort((one, other) => songsOf(other) - songsOf(one)).slice(0, count)
    if (biggest.length === count) least = songsOf(biggest[count - 1])
  }
  return [...new Set(biggest.map(run => textAt(artists, run)))]
}
