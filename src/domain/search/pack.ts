// The form in which a songbook travels. docs/SEARCH.md describes it.
import { plainName } from './normalise'
import type { Tagged } from '../song-tags'
import type { SongCodes } from '../song-versions'

export interface NumberedSong extends SongCodes, Tagged {
  number: number
  artist: string
  title: string
  addedAt: number
}

/** Songs in A–Z order, a column at a time, as like text compresses best beside like. */
export interface PackedSongs {
  /** One entry for each run of songs by one artist, with the length of the run. */
  artists: string[]
  artistRuns: number[]
  titles: string[]
  /** Empty for a song without one. */
  codes: string[]
  /** Each song's number less the one before it. */
  numberSteps: number[]
  /** Songs from `dateNumbers[n]` up to the next were added at `dates[n]`. */
  dateNumbers: number[]
  dates: number[]
  /** Left out unless some song has a second version. */
  otherCodes?: string[]
  /** These three are left out unless some song has a tag. A song without a year has 0. */
  years?: number[]
  /** Each song's index in `tagSets`. */
  tags?: number[]
  /** Every different text of tags, less its year. The first is empty. */
  tagSets?: string[]
}

export interface PackedBook extends PackedSongs {
  songbookId: string
  /** Names the state of the book, and changes with every change to it. */
  edition: string
}

/** What brings a packed book up to `edition`. */
export interface BookEdits {
  edition: string
  /** Every song that was added, changed or deleted since. */
  numbers: number[]
  /** Those of them that exist now. */
  songs: PackedSongs
}

/** Sorts after "z", so that digits and other scripts come last, under #. */
export const OTHER_INITIALS = '~'

export function artistSortKey(artist: string): string {
  const name = plainName(artist).replace(/^the /, '')
  return /^[a-z]/.test(name) ? name : OTHER_INITIALS + name
}

/** Songs whose keys are equal go by their numbers. `Packer` sorts by its two halves in turn. */
export const sortKeyOf = ({ artist, title }: { artist: string; title: string }): string =>
  `${artistSortKey(artist)}\t${plainName(title)}`

/** Takes songs a page at a time, and keeps only their columns, so a large book's rows never pile up. */
export class Packer {
  /** With the songs of every artist that has the same sort key. */
  private readonly knownArtists = new Map<string, { name: string; songs: number[] }>()
  private readonly byArtistKey = new Map<string, number[]>()
  private readonly artists: string[] = []
  private readonly titles: string[] = []
  private readonly codes: string[] = []
  private readonly otherCodes: string[] = []
  private readonly years: number[] = []
  private readonly tags: number[] = []
  private readonly tagSets = new Map([['', 0]])
  private hasVersions = false
  private readonly numbers: number[] = []
  private readonly dateNumbers: number[] = []
  private readonly dates: number[] = []

  /** `countKey` hears of each sort key as it is made, and may throw to give up. */
  constructor(private readonly countKey?: (key: string) => void) {}

  /** Songs must come in the order of their numbers. */
  add(songs: readonly NumberedSong[]): this {
    for (const { number, artist: name, title, code, otherCodes, tags, addedAt } of songs) {
      const artist = this.knownArtists.get(name) ?? this.addArtist(name)
      artist.songs.push(this.numbers.length)
      this.artists.push(artist.name)
      this.titles.push(title)
      this.codes.push(code ?? '')
      this.otherCodes.push(otherCodes ?? '')
      if (otherCodes) this.hasVersions = true
      this.addTags(tags ?? '')
      this.numbers.push(number)
      if (addedAt === this.dates[this.dates.length - 1]) continue
      this.dateNumbers.push(number)
      this.dates.push(addedAt)
    }
    return this
  }

  private addArtist(name: string): { name: string; songs: number[] } {
    const key = artistSortKey(name)
    this.countKey?.(key)
    const artist = { name, songs: this.byArtistKey.get(key) ?? [] }
    this.byArtistKey.set(key, artist.songs)
    this.knownArtists.set(name, artist)
    return artist
  }

  private addTags(text: string): void {
    const yearEnd = Math.max(0, text.indexOf('|'))
    const set = text.slice(yearEnd)
    if (!this.tagSets.has(set)) this.tagSets.set(set, this.tagSets.size)
    this.years.push(Number(text.slice(0, yearEnd)))
    this.tags.push(this.tagSets.get(set)!)
  }

  private sortedSongs(): number[] {
    const order: number[] = []
    for (const artistKey of [...this.byArtistKey.keys()].sort()) {
      const songs = this.byArtistKey.get(artistKey)!.map(song => {
        const key = plainName(this.titles[song])
        this.countKey?.(key)
        return { song, key }
      })
      songs.sort((one, other) =>
        one.key === other.key ? one.song - other.song : one.key < other.key ? -1 : 1,
      )
      for (const { song } of songs) order.push(song)
    }
    return order
  }

  finish(): PackedSongs {
    const order = this.sortedSongs()
    const sorted = <Value>(column: Value[]): Value[] => order.map(song => column[song])
    const artists: string[] = []
    const artistRuns: number[] = []
    for (const song of order) {
      if (this.artists[song] !== artists[artists.length - 1]) {
        artists.push(this.artists[song])
        artistRuns.push(0)
      }
      artistRuns[artistRuns.length - 1] += 1
    }
    const numbers = sorted(this.numbers)
    const pack: PackedSongs = {
      artists,
      artistRuns,
      titles: sorted(this.titles),
      codes: sorted(this.codes),
      numberSteps: numbers.map((number, at) => number - (at > 0 ? numbers[at - 1] : 0)),
      dateNumbers: this.dateNumbers,
      dates: this.dates,
    }
    if (this.hasVersions) pack.otherCodes = sorted(this.otherCodes)
    if (this.tagSets.size > 1) {
      pack.years = sorted(this.years)
      pack.tags = sorted(this.tags)
      pack.tagSets = [...this.tagSets.keys()]
    }
    return pack
  }
}

/** Songs must be in the order of their numbers. */
export const packSongs = (songs: readonly NumberedSong[]): PackedSongs =>
  new Packer().add(songs).finish()
