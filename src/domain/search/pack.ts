// The form in which a songbook travels and is kept. docs/SEARCH.md describes it.
import { inChunks, NUMBER_STEPS, runAtOnce, sortedOrder, type Job } from '../job'
import { plainName } from './normalise'
import { firstWhere } from '../arrays'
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

const joinKeys = (artistKey: string, title: string): string =>
  [artistKey, plainName(title)].join('\t')

/** Songs whose keys are equal go by their numbers. */
export const sortKeyOf = ({ artist, title }: { artist: string; title: string }): string =>
  joinKeys(artistSortKey(artist), title)

/** Takes songs a page at a time, and keeps only their columns, so a large book's rows never pile up. */
export class Packer {
  /** Of all the text that it holds, sort keys included. */
  characters = 0
  private readonly knownArtists = new Map<string, { name: string; key: string }>()
  private readonly artists: string[] = []
  private readonly titles: string[] = []
  private readonly codes: string[] = []
  private readonly otherCodes: string[] = []
  private readonly years: number[] = []
  private readonly tags: number[] = []
  private readonly tagSets = new Map([['', 0]])
  private hasVersions = false
  private readonly numbers: number[] = []
  private readonly keys: string[] = []
  private readonly dateNumbers: number[] = []
  private readonly dates: number[] = []

  /** Songs must come in the order of their numbers. */
  add(songs: readonly NumberedSong[]): this {
    for (const { number, artist: name, title, code, otherCodes, tags, addedAt } of songs) {
      let artist = this.knownArtists.get(name)
      if (!artist) {
        this.knownArtists.set(name, (artist = { name, key: artistSortKey(name) }))
        this.characters += name.length + artist.key.length
      }
      const key = joinKeys(artist.key, title)
      this.characters += title.length + (code?.length ?? 0) + key.length
      this.artists.push(artist.name)
      this.titles.push(title)
      this.codes.push(code ?? '')
      this.otherCodes.push(otherCodes ?? '')
      this.characters += otherCodes?.length ?? 0
      if (otherCodes) this.hasVersions = true
      this.addTags(tags ?? '')
      this.numbers.push(number)
      this.keys.push(key)
      if (addedAt === this.dates[this.dates.length - 1]) continue
      this.dateNumbers.push(number)
      this.dates.push(addedAt)
    }
    return this
  }

  private addTags(text: string): void {
    const yearEnd = Math.max(0, text.indexOf('|'))
    const set = text.slice(yearEnd)
    if (!this.tagSets.has(set)) {
      this.tagSets.set(set, this.tagSets.size)
      this.characters += set.length
    }
    this.years.push(Number(text.slice(0, yearEnd)))
    this.tags.push(this.tagSets.get(set)!)
  }

  *finish(): Job<PackedSongs> {
    const order = yield* sortedOrder(this.keys)
    const artists: string[] = []
    const artistRuns: number[] = []
    const titles = this.titles.slice()
    const codes = this.codes.slice()
    const numberSteps = this.numbers.slice()
    yield* inChunks(order.length, NUMBER_STEPS, (from, to) => {
      for (let index = from; index < to; index++) {
        const song = order[index]
        if (this.artists[song] !== artists[artists.length - 1]) {
          artists.push(this.artists[song])
          artistRuns.push(0)
        }
        artistRuns[artistRuns.length - 1] += 1
        titles[index] = this.titles[song]
        codes[index] = this.codes[song]
        numberSteps[index] = this.numbers[song] - (index > 0 ? this.numbers[order[index - 1]] : 0)
      }
    })
    const { dateNumbers, dates } = this
    const pack: PackedSongs = {
      artists,
      artistRuns,
      titles,
      codes,
      numberSteps,
      dateNumbers,
      dates,
    }
    if (this.hasVersions) pack.otherCodes = yield* reordered(this.otherCodes, order)
    if (this.tagSets.size > 1) {
      pack.years = yield* reordered(this.years, order)
      pack.tags = yield* reordered(this.tags, order)
      pack.tagSets = [...this.tagSets.keys()]
    }
    return pack
  }
}

function* reordered<Value>(column: Value[], order: ArrayLike<number>): Job<Value[]> {
  const sorted = column.slice()
  yield* inChunks(order.length, NUMBER_STEPS, (from, to) => {
    for (let index = from; index < to; index++) sorted[index] = column[order[index]]
  })
  return sorted
}

/** For a few songs, in the order of their numbers. */
export const packSongs = (songs: readonly NumberedSong[]): PackedSongs =>
  runAtOnce(new Packer().add(songs).finish())

/** Packed songs, read by their index in A–Z order without unpacking the rest. */
export class PackReader {
  readonly size: number
  readonly numbers: Int32Array
  private readonly artistEnds: Int32Array

  constructor(readonly pack: PackedSongs) {
    this.size = pack.titles.length
    this.numbers = runningTotals(pack.numberSteps)
    this.artistEnds = runningTotals(pack.artistRuns)
  }

  songAt(index: number): Required<NumberedSong> {
    const { artists, titles, codes, otherCodes, years, tags, tagSets, dateNumbers, dates } =
      this.pack
    const number = this.numbers[index]
    return {
      number,
      artist: artists[firstWhere(0, artists.length, run => this.artistEnds[run] > index)],
      title: titles[index],
      code: codes[index] || null,
      otherCodes: otherCodes?.[index] || null,
      tags: tags?.[index] ? (years![index] || '') + tagSets![tags[index]] : null,
      addedAt: dates[firstWhere(0, dates.length, run => dateNumbers[run] > number) - 1],
    }
  }

  /** 1 for each song whose date passes the test. */
  markByDate(passes: (addedAt: number) => boolean): Uint8Array {
    const { dateNumbers, dates } = this.pack
    // Neighbouring dates mostly agree, which leaves a boundary or two to compare each song with.
    const flips = dateNumbers.filter(
      (_number, run) => passes(dates[run]) !== (run > 0 && passes(dates[run - 1])),
    )
    const { numbers, size } = this
    const marks = new Uint8Array(size)
    for (const flip of flips) {
      for (let song = 0; song < size; song++) if (numbers[song] >= flip) marks[song] ^= 1
    }
    return marks
  }
}

function runningTotals(steps: readonly number[]): Int32Array {
  const totals = new Int32Array(steps)
  for (let index = 1; index < totals.length; index++) totals[index] += totals[index - 1]
  return totals
}
