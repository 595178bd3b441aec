import { firstWhere } from '@domain/arrays'
import { artistSortKey } from '@domain/search/pack'
import type { Songbook } from '@domain/search/songbook'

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
  { pack: { artists, artistRuns } }: Songbook,
  count: number,
): string[] {
  let biggest: number[] = []
  let least = 1
  for (let run = 0; run < artistRuns.length; run++) {
    if (artistRuns[run] <= least) continue
    biggest = [...biggest, run]
      .sort((one, other) => artistRuns[other] - artistRuns[one])
      .slice(0, count)
    if (biggest.length === count) least = artistRuns[biggest[count - 1]]
  }
  return [...new Set(biggest.map(run => artists[run]))]
}
