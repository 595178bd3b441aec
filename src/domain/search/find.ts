// One exact song of a book, where `placeOf` would settle for a like one.
import { duplicateKeyOf, type SongInput } from '../song'
import { sortKeyOf } from './pack'
import type { BookSong, Songbook } from './songbook'

export function songWithId(book: Songbook, songId: string): BookSong | undefined {
  const place = book.placeOf({ songId, artist: '', title: '' })
  const song = place === null ? undefined : book.songAt(place)
  return song?.id === songId ? song : undefined
}

/** The song that `wanted` would be a duplicate of. */
export function songNamed(book: Songbook, wanted: SongInput): BookSong | undefined {
  const first = book.placeOf({ ...wanted, songId: '' }) ?? book.size
  for (let place = first; place < book.size; place++) {
    const song = book.songAt(place)
    if (sortKeyOf(song) !== sortKeyOf(wanted)) break
    if (duplicateKeyOf(song) === duplicateKeyOf(wanted)) return song
  }
  return undefined
}

/** Those of these song numbers that the book still has. */
export function numbersStillIn(book: Songbook, numbers: ReadonlySet<number>): Set<number> {
  const found = new Set<number>()
  if (numbers.size === 0) return found
  for (const { reader, places } of book.parts) {
    reader.numbers.forEach((number, song) => {
      if (numbers.has(number) && places?.[song] !== -1) found.add(number)
    })
  }
  return found
}
