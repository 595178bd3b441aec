import { firstWhere } from '../bisect'
import type { NumberedSong, PackedSongs } from './pack'

/** Packed songs, read by their index in A–Z order without unpacking the rest. */
export class Shelf {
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
