// Which tags and makers a book has, for the screens that offer them.
import { tagsOf } from '../song-tags'
import { makerOf, versionsOf } from '../song-versions'
import type { Songbook } from './songbook'
import { decadeOf } from './tag-filter'

export interface Counted {
  name: string
  songs: number
}

/** Counts names whatever their letter case, under the first spelling. */
class Tally {
  private readonly counts = new Map<string, Counted>()

  add(name: string, songs: number): void {
    const counted = this.counts.get(name.toLowerCase()) ?? { name, songs: 0 }
    counted.songs += songs
    this.counts.set(name.toLowerCase(), counted)
  }

  commonestFirst(): Counted[] {
    return [...this.counts.values()].sort((one, other) => other.songs - one.songs)
  }
}

export interface TagChoices {
  hasDuets: boolean
  hasExplicit: boolean
  /** Latest first. */
  decades: number[]
  styles: Counted[]
  languages: Counted[]
}

export function tagChoicesIn(book: Songbook): TagChoices {
  const [styles, languages, allYears] = [new Tally(), new Tally(), new Set<number>()]
  let [hasDuets, hasExplicit] = [false, false]
  for (const { reader, places } of book.parts) {
    const { tagSets, tags, years } = reader.pack
    if (!tagSets || !tags || !years) continue
    const uses = new Int32Array(tagSets.length)
    for (let song = 0; song < reader.size; song++) {
      if (places && places[song] < 0) continue
      uses[tags[song]] += 1
      allYears.add(years[song])
    }
    for (let set = 0; set < tagSets.length; set++) {
      if (uses[set] === 0) continue
      const found = tagsOf({ tags: tagSets[set] })
      hasDuets ||= found.duet
      hasExplicit ||= found.explicit
      for (const name of found.styles) styles.add(name, uses[set])
      for (const name of found.languages) languages.add(name, uses[set])
    }
  }
  const decades = [...new Set([...allYears].filter(Boolean).map(decadeOf))]
  return {
    hasDuets,
    hasExplicit,
    decades: decades.sort((one, other) => other - one),
    styles: styles.commonestFirst(),
    languages: languages.commonestFirst(),
  }
}

export const hasVersions = (book: Songbook): boolean =>
  book.parts.some(({ reader }) => reader.pack.otherCodes)

/** Only those of songs with several versions, since their order matters nowhere else. */
export function makersIn(book: Songbook): Counted[] {
  const makers = new Tally()
  for (const { reader, places } of book.parts) {
    for (let song = 0; song < reader.size; song++) {
      const otherCodes = reader.otherCodesAt(song)
      if (!otherCodes || places?.[song] === -1) continue
      const versions = versionsOf({ code: reader.codeAt(song), otherCodes })
      for (const maker of new Set(versions.map(makerOf))) if (maker) makers.add(maker, 1)
    }
  }
  return makers.commonestFirst()
}
