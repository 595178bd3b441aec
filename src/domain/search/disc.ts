// Finds a disc exactly. A search for "MK-100" also finds MK-1001, and track 100 of any disc.
import { versionsOf } from '../song-versions'
import type { Songbook } from './songbook'

const PIECES = /[a-z]+|\d+/gi
const CODE = /^[a-z]*[ ._/-]*\d[\w ./-]*$/i
const GAP = '[^a-z0-9]'

const isDigits = (piece: string): boolean => /^\d/.test(piece)

/** Matches a code that starts with these whole pieces, however they are punctuated. */
function patternOf(pieces: string[]): RegExp {
  const joined = pieces.map((piece, at) => {
    const needsGap = at > 0 && isDigits(piece) === isDigits(pieces[at - 1])
    return (at === 0 ? '' : GAP + (needsGap ? '+' : '*')) + piece
  })
  const sameKind = isDigits(pieces[pieces.length - 1]) ? '\\d' : '[a-z]'
  return new RegExp(`^${joined.join('')}(?!${sameKind})`, 'i')
}

/** A song that is also on another disc is left out, so that deleting a disc never takes it. */
function placesMatching(book: Songbook, pattern: RegExp): number[] {
  const found: number[] = []
  const matches = (code: string): boolean => pattern.test(code)
  for (const { reader, places } of book.parts) {
    for (let song = 0; song < reader.size; song++) {
      const place = places ? places[song] : song
      if (place < 0 || !matches(reader.codeAt(song) ?? '')) continue
      if (reader.otherCodesAt(song)?.split('\n').every(matches) ?? true) found.push(place)
    }
  }
  return found.sort((one, other) => one - other)
}

const hasCodeMatching = (book: Songbook, pattern: RegExp): boolean =>
  book.parts.some(({ reader, places }) =>
    reader.numbers.some(
      (_number, song) =>
        places?.[song] !== -1 &&
        versionsOf({ code: reader.codeAt(song), otherCodes: reader.otherCodesAt(song) }).some(one =>
          pattern.test(one),
        ),
    ),
  )

/**
 * The places of the songs on the disc that was typed, from A to Z. It is empty for a disc that the
 * book lacks, from a maker that it has, and null if the text names no disc.
 */
export function placesOnDisc(book: Songbook, typed: string): number[] | null {
  if (!CODE.test(typed)) return null
  const pieces = typed.match(PIECES)!
  const places = placesMatching(book, patternOf(pieces))
  if (places.length > 0) return places
  const [maker] = pieces
  return hasCodeMatching(book, patternOf(isDigits(maker) ? pieces : [maker])) ? [] : null
}
