// The form in which a songbook travels and is kept. docs/SEARCH.md describes it.
import { inChunks, NUMBER_STEPS, runAtOnce, sortedOrder, type Job } from '../job'
import { plainName } from './normalise'
import { firstWhere } from '../arrays'

export interface NumberedSong {
  number: number
  artist: string
  title: string
  code: string | null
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
  private readonly numbers: number[] = []
  private readonly keys: string[] = []
  private readonly dateNumbers: number[] = []
  private readonly dates: number[] = []

  /** Songs must come in the order of their numbers. */
  add(songs: readonly NumberedSong[]): this {
    for (const { number, artist: name, title, code, addedAt } of songs) {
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
      this.numbers.push(number)
      this.keys.push(key)
      if (addedAt === this.dates[this.dates.length - 1]) continue
      this.dateNumbers.push(number)
      this.dates.push(addedAt)
    }
    return this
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
    return { artists, artistRuns, titles, codes, numberSteps, dateNumbers, dates }
  }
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

  songAt(index: number): NumberedSong {
    const { artists, titles, codes, dateNumbers, dates } = this.pack
    const number = this.numbers[index]
    return {
      number,
      artist: artists[firstWhere(0, artists.length, run => this.artistEnds[run] > index)],
      title: titles[index],
      code: codes[index] || null,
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
