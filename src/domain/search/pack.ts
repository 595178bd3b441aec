// The form in which a songbook travels and is kept. docs/SEARCH.md describes it.
import { inStretches, NUMBER_STEPS, sortedOrder, TEXT_STEPS, type Job } from './job'
import { plainName } from './normalise'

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

/** Songs whose keys are equal go by their numbers. */
export const sortKeyOf = ({ artist, title }: { artist: string; title: string }): string =>
  [artistSortKey(artist), plainName(title)].join('\t')

/** `songs` are in the order of their numbers. */
export function* packSongs(songs: readonly NumberedSong[]): Job<PackedSongs> {
  const pack: PackedSongs = {
    artists: [],
    artistRuns: [],
    titles: [],
    codes: [],
    numberSteps: [],
    dateNumbers: [],
    dates: [],
  }

  const keys: string[] = []
  yield* inStretches(songs.length, TEXT_STEPS, (from, to) => {
    for (let index = from; index < to; index++) {
      const song = songs[index]
      keys.push(sortKeyOf(song))
      if (index > 0 && song.addedAt === songs[index - 1].addedAt) continue
      pack.dateNumbers.push(song.number)
      pack.dates.push(song.addedAt)
    }
  })

  const order = yield* sortedOrder(keys)
  let before: NumberedSong | undefined
  yield* inStretches(songs.length, NUMBER_STEPS, (from, to) => {
    for (let index = from; index < to; index++) {
      const song = songs[order[index]]
      if (song.artist === before?.artist) pack.artistRuns[pack.artistRuns.length - 1] += 1
      else {
        pack.artists.push(song.artist)
        pack.artistRuns.push(1)
      }
      pack.titles.push(song.title)
      pack.codes.push(song.code ?? '')
      pack.numberSteps.push(song.number - (before?.number ?? 0))
      before = song
    }
  })
  return pack
}
