// Finds a disc exactly. A search for "MK-100" also finds MK-1001, and track 100 of any disc.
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

function placesMatching(book: Songbook, pattern: RegExp): number[] {
  const found: number[] = []
  for (const { reader, places } of book.parts) {
    reader.pack.codes.forEach((code, song) => {
      const place = places ? places[song] : song
      if (place >= 0 && pattern.test(code)) found.push(place)
    })
  }
  return found.sort((one, other) => one - other)
}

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
  return !isDigits(maker) && placesMatching(book, patternOf([maker])).length > 0 ? [] : null
}
