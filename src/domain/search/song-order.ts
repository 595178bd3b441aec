// The orders in which the host's table lists a book.
import { inChunks, sortedOrder, TEXT_STEPS, type Job } from '../job'
import { artistSortKey } from './pack'
import type { Selection } from './search'
import type { BookSong, Songbook } from './songbook'

export type SortColumn = 'artist' | 'title' | 'code' | 'addedAt' | 'timesSung'

export interface Sorting {
  column: SortColumn
  isReversed: boolean
}

const DIGITS = 15
const padded = (digits: string | number): string => String(digits).padStart(DIGITS, '0')
const largestFirst = (figure: number): string => padded(10 ** DIGITS - 1 - figure)

/** "SC-9" comes before "SC-10", and a song without a code comes last. */
const codeKeyOf = (code: string | null): string =>
  code === null ? '\uffff' : code.toLowerCase().replace(/\d+/g, padded)

/**
 * The book's places in a column's order: text from A to Z, and the newest or most sung first.
 * Equals stay in the order of their artists.
 */
export function* sortPlaces(
  book: Songbook,
  column: Exclude<SortColumn, 'artist'>,
  timesSung: ReadonlyMap<number, number> = new Map(),
): Job<Int32Array> {
  const keyOf = {
    title: (song: BookSong) => artistSortKey(song.title),
    code: (song: BookSong) => codeKeyOf(song.code),
    addedAt: (song: BookSong) => largestFirst(song.addedAt),
    timesSung: (song: BookSong) => largestFirst(timesSung.get(song.number) ?? 0),
  }[column]
  const keys: string[] = []
  yield* inChunks(book.size, TEXT_STEPS, (from, to) => {
    for (let place = from; place < to; place++) keys.push(keyOf(book.songAt(place)))
  })
  return yield* sortedOrder(keys)
}

/** The songs of `found` in `order`, which is every place of the book, or null for A–Z. */
export function arrange(
  found: Selection,
  size: number,
  order: Int32Array | null,
  isReversed: boolean,
): Selection {
  let places = order
  if (found.length < size) {
    const isFound = new Uint8Array(size)
    for (let index = 0; index < found.length; index++) isFound[found.placeAt(index)] = 1
    places = new Int32Array(found.length)
    for (let index = 0, next = 0; index < size; index++) {
      const place = order ? order[index] : index
      if (isFound[place]) places[next++] = place
    }
  }
  const { length } = found
  return {
    length,
    placeAt(index) {
      const at = isReversed ? length - 1 - index : index
      return places ? places[at] : at
    },
  }
}
