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
