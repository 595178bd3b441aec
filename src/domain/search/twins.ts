// Artists and songs that a book has under several spellings.
import { inChunks, TEXT_STEPS, type Job } from '../job'
import { duplicateKeyOf } from '../song'
import { MAX_TWINS } from '../tidying'
import { plainName } from './normalise'
import { titleKeyOf } from './same-song'
import type { BookSong, Songbook } from './songbook'

const JOINING_WORDS = new Set(['the', 'and', 'feat', 'ft', 'featuring', 'with'])

function wordsOfArtist(artist: string): string[] {
  const words = plainName(artist.replace(/\s\+\s/g, ' & ')).split(' ')
  const telling = words.filter(word => !JOINING_WORDS.has(word))
  return telling.length > 0 ? telling : words
}

/**
 * Two spellings of an artist share one of these: the words in any order ("Diamond, Neil"), or the
 * letters however they are spaced ("ACDC").
 */
export function artistKeysOf(artist: string): [string, string] {
  const words = wordsOfArtist(artist)
  return [words.join(''), words.sort().join(' ')]
}

/** What a maker's file names add: "[Karaoke]", "[Z Karaoke]", "(Karaoke Version)". */
const KARAOKE_LABEL = /\s[[(](\w{1,2} )?karaoke( version)?[\])]$/i

/** Equal for the spellings of one artist's song. */
export const twinKeyOf = (title: string): string => titleKeyOf(title.replace(KARAOKE_LABEL, ''))

export interface Spelling {
  name: string
  songs: number
}

export interface ArtistTwins {
  /** The likeliest to keep comes first. */
  spellings: Spelling[]
  /** How many songs would be merged away, as their titles are the same. */
  doubles: number
}

export interface Twins {
  /** Those with the most songs come first. */
  artists: ArtistTwins[]
  /** Songs of one artist whose titles differ a little. The likeliest to keep comes first. */
  songs: BookSong[][]
}

/** Each artist's places in the book. */
export function* placesByArtist(book: Songbook): Job<Map<string, number[]>> {
  const places = new Map<string, number[]>()
  yield* inChunks(book.size, TEXT_STEPS, (from, to) => {
    for (let place = from; place < to; place++) addTo(places, book.songAt(place).artist, place)
  })
  return places
}

function addTo<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key)
  if (group) group.push(item)
  else groups.set(key, [item])
}

function* groupSpellings(names: string[]): Job<Set<string[]>> {
  const groups = new Set<string[]>()
  const byKey = new Map<string, string[]>()
  yield* inChunks(names.length, TEXT_STEPS, (from, to) => {
    for (const name of names.slice(from, to)) {
      const keys = artistKeysOf(name)
      const other = byKey.get(keys[1])
      const group = byKey.get(keys[0]) ?? other ?? []
      const joining = other && other !== group ? [name, ...other] : [name]
      if (other && other !== group) groups.delete(other)
      groups.add(group)
      for (const member of joining) {
        group.push(member)
        for (const key of member === name ? keys : artistKeysOf(member)) byKey.set(key, group)
      }
    }
  })
  return groups
}

/** "Beatles, The", and a name that was cut short. */
const AWKWARD_END = /(,\s*(the|an?)|\sthe|[,&])$/i

/** A comma turns a name round if another spelling has another order. "Earth, Wind & Fire" has none. */
function isTurnedRound(name: string, spellings: readonly string[]): boolean {
  const [letters] = artistKeysOf(name)
  const hasOtherOrder = (other: string): boolean =>
    !other.includes(',') && artistKeysOf(other)[0] !== letters
  return AWKWARD_END.test(name) || (name.includes(',') && spellings.some(hasOtherOrder))
}

function likeliestFirst(spellings: Spelling[]): Spelling[] {
  if (spellings.length === 1) return spellings
  const names = spellings.map(({ name }) => name)
  const turned = new Set(names.filter(name => isTurnedRound(name, names)))
  return spellings.sort(
    (one, other) =>
      Number(turned.has(one.name)) - Number(turned.has(other.name)) || other.songs - one.songs,
  )
}

const exactTitleOf = ({ title }: BookSong): string => duplicateKeyOf({ artist: '', title })

const labelLengthOf = ({ title }: BookSong): number => KARAOKE_LABEL.exec(title)?.[0].length ?? 0

/** Of two plain titles, the longer has its accents and punctuation. */
const plainTitleFirst = (one: BookSong, other: BookSong): number =>
  labelLengthOf(one) - labelLengthOf(other) ||
  Number(AWKWARD_END.test(one.title)) - Number(AWKWARD_END.test(other.title)) ||
  other.title.normalize('NFD').length - one.title.normalize('NFD').length

/** `places` is from `placesByArtist`. `artistsOnly` reads few titles, so it takes far less time. */
export function* findTwins(
  book: Songbook,
  places: ReadonlyMap<string, number[]>,
  { artistsOnly = false } = {},
): Job<Twins> {
  const artists: (ArtistTwins & { songs: number })[] = []
  const songTwins: BookSong[][] = []

  for (const names of yield* groupSpellings([...places.keys()])) {
    if (artistsOnly && names.length === 1) continue
    const spellings = likeliestFirst(
      names.slice(0, MAX_TWINS).map(name => ({ name, songs: places.get(name)!.length })),
    )
    const ofArtist = spellings.flatMap(({ name }) => places.get(name)!)
    if (ofArtist.length === 1) continue
    const byTitle = new Map<string, BookSong[]>()
    yield* inChunks(ofArtist.length, TEXT_STEPS, (from, to) => {
      for (const place of ofArtist.slice(from, to)) {
        const song = book.songAt(place)
        addTo(byTitle, twinKeyOf(song.title), song)
      }
    })

    let doubles = 0
    for (const alike of byTitle.values()) {
      if (alike.length === 1) continue
      const titles = new Set(alike.map(exactTitleOf)).size
      doubles += alike.length - titles
      if (titles > 1 && !artistsOnly)
        songTwins.push(alike.sort(plainTitleFirst).slice(0, MAX_TWINS))
    }
    if (spellings.length > 1) artists.push({ spellings, doubles, songs: ofArtist.length })
  }
  return { artists: artists.sort((one, other) => other.songs - one.songs), songs: songTwins }
}
