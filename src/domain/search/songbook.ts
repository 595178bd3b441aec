import { isNewSong, songIdOf, splitSongId } from '../song'
import { firstWhere } from '../arrays'
import { runAtOnce } from '../job'
import { compactBook, compactSongs, PackReader, type CompactBook } from './compact'
import {
  artistSortKey,
  OTHER_INITIALS,
  sortKeyOf,
  type BookEdits,
  type NumberedSong,
  type PackedBook,
} from './pack'
import { spellingsOf } from './same-song'
import { buildWordIndex, type WordIndex } from './word-index'

export interface BookSong extends NumberedSong {
  id: string
  songbookId: string
  /** Where it comes in the book's A–Z order, from 0. An edit moves it. */
  place: number
}

export interface Section {
  letter: string
  /** The place of its first song. */
  start: number
}

interface Part {
  reader: PackReader
  index: WordIndex | null
  /** The place of each song in the pack, or -1 if it is gone. Null if each is at its index. */
  places: Int32Array | null
}

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz', OTHER_INITIALS]

/**
 * A host's whole book: the pack as it was downloaded, with the few songs edited since in a second
 * pack. So an edit shows without packing or indexing the book again.
 */
export class Songbook {
  readonly size: number

  private constructor(
    readonly pack: CompactBook,
    readonly edition: string,
    readonly parts: readonly Part[],
    /** For each place, an index in the first pack, or the complement of one in the second. */
    private readonly sources: Int32Array | null,
  ) {
    this.size = sources?.length ?? parts[0].reader.size
  }

  static of(download: PackedBook): Songbook {
    return Songbook.ofCompact(compactBook(download))
  }

  static ofCompact(pack: CompactBook): Songbook {
    const part = { reader: new PackReader(pack), index: null, places: null }
    return new Songbook(pack, pack.edition, [part], null)
  }

  get canSearch(): boolean {
    return this.parts[0].index !== null
  }

  withIndex(index: WordIndex): Songbook {
    const [packed, ...edited] = this.parts
    return new Songbook(this.pack, this.edition, [{ ...packed, index }, ...edited], this.sources)
  }

  /** `edits` are all those since the pack, so they take the place of any that it had. */
  withEdits(edits: BookEdits): Songbook {
    if (edits.edition === this.edition) return this
    const packed = { ...this.parts[0], places: new Int32Array(this.parts[0].reader.size) }
    const reader = new PackReader(compactSongs(edits.songs))
    const index = runAtOnce(buildWordIndex(reader.pack))
    const edited = { reader, index, places: new Int32Array(reader.size) }

    const { numbers, size } = packed.reader
    const { places } = packed
    const replaced = new Set(edits.numbers)
    const sources = new Int32Array(size + reader.size)
    let [place, song] = [0, 0]
    for (let edit = 0; edit <= reader.size; edit++) {
      const upTo = edit < reader.size ? insertionPoint(packed.reader, reader.songAt(edit)) : size
      for (; song < upTo; song++) {
        if (replaced.has(numbers[song])) places[song] = -1
        else sources[(places[song] = place++)] = song
      }
      if (edit < reader.size) sources[(edited.places[edit] = place++)] = ~edit
    }
    return new Songbook(this.pack, edits.edition, [packed, edited], sources.subarray(0, place))
  }

  songAt(place: number): BookSong {
    const source = this.sources ? this.sources[place] : place
    const { number, artist, title, code, otherCodes, tags, addedAt } =
      source < 0 ? this.parts[1].reader.songAt(~source) : this.parts[0].reader.songAt(source)
    const { songbookId } = this.pack
    return {
      id: songIdOf(songbookId, number),
      songbookId,
      place,
      number,
      artist,
      title,
      code,
      otherCodes,
      tags,
      addedAt,
    }
  }

  /** The letters that have songs. Digits and other scripts are under #, which is last. */
  sections(): Section[] {
    const starts = LETTERS.map(letter =>
      firstWhere(0, this.size, place => artistSortKey(this.songAt(place).artist) >= letter),
    )
    return LETTERS.map((letter, at) => ({
      letter: letter === OTHER_INITIALS ? '#' : letter.toUpperCase(),
      start: starts[at],
    })).filter(({ start }, at) => start < (starts[at + 1] ?? this.size))
  }

  /** In A–Z order. */
  newPlaces(now: number): number[] {
    const [packed, edited] = this.parts.map(({ reader }) =>
      reader.markByDate(addedAt => isNewSong(addedAt, now)),
    )
    const { sources, size } = this
    const found: number[] = []
    for (let place = 0; place < size; place++) {
      const source = sources ? sources[place] : place
      if (source < 0 ? edited[~source] : packed[source]) found.push(place)
    }
    return found
  }

  /** Where a song from this or any other book is: by its id, or else by artist and title. */
  placeOf(wanted: { songId: string; artist: string; title: string }): number | null {
    const { songbookId, songNumber } = splitSongId(wanted.songId)
    if (songbookId === this.pack.songbookId) {
      for (const { reader, places } of this.parts) {
        const song = reader.numbers.indexOf(songNumber)
        const place = places && song >= 0 ? places[song] : song
        if (place >= 0) return place
      }
    }
    for (const key of new Set([wanted, ...spellingsOf(wanted)].map(sortKeyOf))) {
      const place = firstWhere(0, this.size, at => sortKeyOf(this.songAt(at)) >= key)
      if (place < this.size && sortKeyOf(this.songAt(place)) === key) return place
    }
    return null
  }
}

function insertionPoint(reader: PackReader, song: NumberedSong): number {
  const key = sortKeyOf(song)
  return firstWhere(0, reader.size, index => {
    const other = reader.songAt(index)
    const otherKey = sortKeyOf(other)
    return otherKey === key ? other.number > song.number : otherKey > key
  })
}
