// Puts a book's songs in A–Z order.
import { inChunks, NUMBER_STEPS, runAtOnce, sortedOrder, TEXT_STEPS, type Job } from '../job'
import { expandSongs, type CompactSongs } from './compact'
import { plainName } from './normalise'
import { artistSortKey, type NumberedSong, type PackedSongs } from './pack'
import { textAt, textListOf, TextListBuilder, type TextList } from './text-list'

/** Gives each different text a number, counting up from 0. */
class Numbering {
  readonly texts: string[] = []
  private readonly ids = new Map<string, number>()

  idOf(text: string): number {
    let id = this.ids.get(text)
    if (id === undefined) this.ids.set(text, (id = this.texts.push(text) - 1))
    return id
  }
}

/** Takes songs a page at a time, and keeps only their columns, so a large book's rows never pile up. */
export class Packer {
  private readonly artistNames = new Numbering()
  private readonly artists: number[] = []
  private readonly titles = new TextListBuilder()
  private readonly codes = new TextListBuilder()
  private readonly otherCodes = new TextListBuilder()
  private readonly tagSets = new Numbering()
  private readonly noTags = this.tagSets.idOf('')
  private readonly years: number[] = []
  private readonly tags: number[] = []
  private readonly numbers: number[] = []
  private readonly dateNumbers: number[] = []
  private readonly dates: number[] = []

  /** `countKey` hears of each sort key as it is made, and may throw to give up. */
  constructor(private readonly countKey?: (key: string) => void) {}

  /** Songs must come in the order of their numbers. */
  add(songs: readonly NumberedSong[]): this {
    for (const { number, artist, title, code, otherCodes, tags, addedAt } of songs) {
      this.artists.push(this.artistNames.idOf(artist))
      this.titles.add(title)
      this.codes.add(code ?? '')
      this.otherCodes.add(otherCodes ?? '')
      this.years.push(tags ? Number(tags.slice(0, tags.indexOf('|'))) : 0)
      this.tags.push(tags ? this.tagSets.idOf(tags.slice(tags.indexOf('|'))) : this.noTags)
      this.numbers.push(number)
      if (addedAt === this.dates[this.dates.length - 1]) continue
      this.dateNumbers.push(number)
      this.dates.push(addedAt)
    }
    return this
  }

  *finish(): Job<CompactSongs> {
    const [titles, otherCodes] = [this.titles.finish(), this.otherCodes.finish()]
    const order = yield* this.sortedSongs(titles)
    const sortedNumbers = (column: number[]): Int32Array => order.map(song => column[song])
    function* sortedTexts(column: TextList): Job<TextList> {
      const sorted = new TextListBuilder()
      yield* inChunks(order.length, NUMBER_STEPS, (from, to) => {
        for (let index = from; index < to; index++) sorted.add(textAt(column, order[index]))
      })
      return sorted.finish()
    }

    const artists: string[] = []
    const artistEnds: number[] = []
    sortedNumbers(this.artists).forEach((artist, index, all) => {
      if (artist === all[index + 1]) return
      artists.push(this.artistNames.texts[artist])
      artistEnds.push(index + 1)
    })
    return {
      artists: textListOf(artists),
      artistEnds: new Int32Array(artistEnds),
      titles: yield* sortedTexts(titles),
      codes: yield* sortedTexts(this.codes.finish()),
      numbers: sortedNumbers(this.numbers),
      dateNumbers: this.dateNumbers,
      dates: this.dates,
      ...(otherCodes.text && { otherCodes: yield* sortedTexts(otherCodes) }),
      ...(this.tagSets.texts.length > 1 && {
        years: sortedNumbers(this.years),
        tags: sortedNumbers(this.tags),
        tagSets: this.tagSets.texts,
      }),
    }
  }

  /** By `sortKeyOf`: first the artists, and then each one's few titles. */
  private *sortedSongs(titles: TextList): Job<Int32Array> {
    const counted = (key: string): string => {
      this.countKey?.(key)
      return key
    }
    const keys = new Numbering()
    const names = this.artistNames.texts
    const keyOfArtist = new Int32Array(names.length)
    yield* inChunks(names.length, TEXT_STEPS, (from, to) => {
      for (let at = from; at < to; at++)
        keyOfArtist[at] = keys.idOf(counted(artistSortKey(names[at])))
    })
    // Each key's songs as a chain, in the order of their numbers.
    const firstSong = new Int32Array(keys.texts.length).fill(-1)
    const nextSong = new Int32Array(this.artists.length)
    for (let song = nextSong.length - 1; song >= 0; song--) {
      const key = keyOfArtist[this.artists[song]]
      nextSong[song] = firstSong[key]
      firstSong[key] = song
    }

    const order = new Int32Array(nextSong.length)
    let filled = 0
    for (const artistKey of yield* sortedOrder(keys.texts)) {
      const songs: { song: number; key: string }[] = []
      for (let song = firstSong[artistKey]; song >= 0; song = nextSong[song]) {
        songs.push({ song, key: counted(plainName(textAt(titles, song))) })
        if ((filled + songs.length) % TEXT_STEPS === 0) yield
      }
      songs.sort((one, other) => (one.key < other.key ? -1 : one.key === other.key ? 0 : 1))
      for (const { song } of songs) order[filled++] = song
    }
    return order
  }
}

/** Songs must be in the order of their numbers. */
export const packSongs = (songs: readonly NumberedSong[]): PackedSongs =>
  expandSongs(runAtOnce(new Packer().add(songs).finish()))
