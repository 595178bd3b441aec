// The form in which a songbook is held in memory: a few long strings and typed arrays.
import { firstWhere } from '../arrays'
import type { NumberedSong, PackedBook, PackedSongs } from './pack'
import { textAt, textListOf, textsOf, type TextList } from './text-list'

/** The columns of `PackedSongs`, with its runs and steps added up. */
export interface CompactSongs extends Pick<PackedSongs, 'dateNumbers' | 'dates' | 'tagSets'> {
  artists: TextList
  /** For each of `artists`, the index after its last song. */
  artistEnds: Int32Array
  titles: TextList
  codes: TextList
  numbers: Int32Array
  otherCodes?: TextList
  years?: Int32Array
  tags?: Int32Array
}

export type CompactBook = CompactSongs & Pick<PackedBook, 'songbookId' | 'edition'>

export const compactSongs = (pack: PackedSongs): CompactSongs => ({
  artists: textListOf(pack.artists),
  artistEnds: runningTotals(pack.artistRuns),
  titles: textListOf(pack.titles),
  codes: textListOf(pack.codes),
  numbers: runningTotals(pack.numberSteps),
  dateNumbers: pack.dateNumbers,
  dates: pack.dates,
  otherCodes: pack.otherCodes && textListOf(pack.otherCodes),
  years: pack.years && new Int32Array(pack.years),
  tags: pack.tags && new Int32Array(pack.tags),
  tagSets: pack.tagSets,
})

export const compactBook = (pack: PackedBook): CompactBook => ({
  songbookId: pack.songbookId,
  edition: pack.edition,
  ...compactSongs(pack),
})

/** The way back, to the form that travels. */
export function expandSongs(songs: CompactSongs): PackedSongs {
  const { otherCodes, years, tags, tagSets } = songs
  return {
    artists: textsOf(songs.artists),
    artistRuns: stepsOf(songs.artistEnds),
    titles: textsOf(songs.titles),
    codes: textsOf(songs.codes),
    numberSteps: stepsOf(songs.numbers),
    dateNumbers: songs.dateNumbers,
    dates: songs.dates,
    ...(otherCodes && { otherCodes: textsOf(otherCodes) }),
    ...(years && tags && { years: [...years], tags: [...tags], tagSets }),
  }
}

export const expandBook = (book: CompactBook): PackedBook => ({
  songbookId: book.songbookId,
  edition: book.edition,
  ...expandSongs(book),
})

const stepsOf = (totals: Int32Array): number[] =>
  Array.from(totals, (total, index) => total - (index > 0 ? totals[index - 1] : 0))

function runningTotals(steps: readonly number[]): Int32Array {
  const totals = new Int32Array(steps)
  for (let index = 1; index < totals.length; index++) totals[index] += totals[index - 1]
  return totals
}

/** Songs, read by their index in A–Z order without unpacking the rest. */
export class PackReader {
  readonly size: number
  readonly numbers: Int32Array

  constructor(readonly pack: CompactSongs) {
    this.numbers = pack.numbers
    this.size = pack.numbers.length
  }

  songAt(index: number): Required<NumberedSong> {
    const { artists, artistEnds, titles, years, tags, tagSets, dateNumbers, dates } = this.pack
    const number = this.numbers[index]
    const artist = firstWhere(0, artistEnds.length, run => artistEnds[run] > index)
    return {
      number,
      artist: textAt(artists, artist),
      title: textAt(titles, index),
      code: this.codeAt(index),
      otherCodes: this.otherCodesAt(index),
      tags: tags?.[index] ? (years![index] || '') + tagSets![tags[index]] : null,
      addedAt: dates[firstWhere(0, dates.length, run => dateNumbers[run] > number) - 1],
    }
  }

  codeAt(index: number): string | null {
    return textAt(this.pack.codes, index) || null
  }

  otherCodesAt(index: number): string | null {
    const { otherCodes } = this.pack
    return (otherCodes && textAt(otherCodes, index)) || null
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
