// Narrows a book by its songs' tags.
import { tagsOf, type SongTags } from '../song-tags'
import type { Songbook } from './songbook'

export interface TagFilter {
  duets?: boolean
  /** Leaves out explicit songs. */
  clean?: boolean
  /** Its first year. */
  decade?: number
  style?: string
  language?: string
}

/** Decades before this one have a few songs each, so they count as one. */
export const EARLY_DECADES = 1940

export const decadeOf = (year: number): number => Math.max(EARLY_DECADES, year - (year % 10))

export const hasTags = (book: Songbook): boolean =>
  book.parts.some(({ reader }) => reader.pack.tagSets)

export const isSameTag = (one: string, other: string | undefined): boolean =>
  one.toLowerCase() === other?.toLowerCase()

function passes(tags: SongTags, { duets, clean, style, language }: TagFilter): boolean {
  return (
    (!duets || tags.duet) &&
    !(clean && tags.explicit) &&
    (!style || tags.styles.some(name => isSameTag(name, style))) &&
    (!language || tags.languages.some(name => isSameTag(name, language)))
  )
}

/** The places that pass, from A to Z or in the order of `among`. */
export function placesTagged(
  book: Songbook,
  filter: TagFilter,
  among?: readonly number[],
): number[] {
  const marks = new Uint8Array(book.size)
  const { decade } = filter
  for (const { reader, places } of book.parts) {
    const { tagSets = [''], tags, years } = reader.pack
    const verdicts = tagSets.map(set => passes(tagsOf({ tags: set }), filter))
    for (let song = 0; song < reader.size; song++) {
      const place = places ? places[song] : song
      if (place < 0 || !verdicts[tags ? tags[song] : 0]) continue
      if (!decade || (years?.[song] && decadeOf(years[song]) === decade)) marks[place] = 1
    }
  }
  if (among) return among.filter(place => marks[place])
  const found: number[] = []
  for (let place = 0; place < marks.length; place++) if (marks[place]) found.push(place)
  return found
}
