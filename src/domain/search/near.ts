// Near misses. The index gives the likeliest songs, and the first of those are then read closely.
import type { Job } from '../job'
import { guessesFor, shareOf, sharesOf, wholeGuessesFor, type Guess } from './guesses'
import { likenessOf } from './misspell'
import { plainName } from './normalise'
import type { QueryWords } from './query'
import { BEST_SCORE, inOrder, PLACE_BITS, type Selection } from './ranking'
import type { SongName } from './same-song'
import type { CharacterForms } from './scripts'
import type { Songbook } from './songbook'
import {
  BRACKETED,
  HAS_UNSPACED,
  MAX_WORD_LENGTH,
  piecesOf,
  POINT_BITS,
  WEIGHT_BITS,
} from './words'

const MAX_WORDS = 16
/**
 * How many of the index's hits are read, rarest word first, and how many songs closely. Most
 * searches that have a match have found their song.
 */
const EFFORT = { unmatched: { hits: 9000, songs: 30 }, matched: { hits: 2000, songs: 8 } }
/** A near miss explains this much of the search, or less if that much more of its title was typed. */
const ENOUGH = 0.55
const ENOUGH_WITH_TITLE = 0.3
/** How far below the best near miss another may score. */
const SCORE_RANGE = 0.4
/** Under a real match, a vague likeness is only noise. */
const LEAST_AFTER_A_MATCH = 0.95

export interface NearSearch {
  book: Songbook
  typed: QueryWords
  /** Places that are listed already. */
  matched: readonly number[]
  wanted: Uint8Array | undefined
  standings: Int32Array
  chinese: CharacterForms | undefined
}

/** Places, best first. It takes longer than a frame on a phone. */
export function* nearMissesOf(scope: NearSearch): Job<number[]> {
  const { book, typed } = scope
  const reading = typed.flatMap(piecesOf).slice(0, MAX_WORDS)
  const findsTypos = scope.matched.length === 0 || reading.length === 1
  const effort = scope.matched.length > 0 ? EFFORT.matched : EFFORT.unmatched
  const byPart: Guess[][] = []
  for (const { index } of book.parts) {
    byPart.push(yield* guessesFor(index!, reading, findsTypos, scope.chinese))
  }
  const guesses = byPart.flat().sort(likeliestFirst)
  const shares = sharesOf(reading, guesses, book.size)
  yield
  const quick = book.parts.map(({ index }, part) => [
    ...wholeGuessesFor(index!, reading),
    ...quickest(byPart[part], effort.hits),
  ])
  const { likely, hasEveryWord } = likelySongs(book, quick, shares, scope)
  yield

  const read = Array.from({ length: Math.min(likely.length, effort.songs) }, (_, at) => {
    const place = likely.placeAt(at)
    return { place, score: scoreOf(book.songAt(place), reading, guesses, shares) }
  })
  const floor = scope.matched.length > 0 ? LEAST_AFTER_A_MATCH : 0
  const least = Math.max(floor, ...read.map(({ score }) => score - SCORE_RANGE))
  const { standings } = scope
  const best = read
    .filter(({ score }) => score > least)
    .sort((one, other) => other.score - one.score || standings[one.place] - standings[other.place])
    .map(({ place }) => place)
  // A misspelt artist has more songs than were read.
  if (!best.includes(read[effort.songs - 1]?.place)) return best
  const { length, placeAt } = inOrder(new Int32Array(hasEveryWord), standings)
  const rest = Array.from({ length: Math.min(length, MAX_LISTED) }, (_, at) => placeAt(at))
  return [...new Set([...best, ...rest])]
}

const likeliestFirst = (one: Guess, other: Guess): number =>
  other.likeness - one.likeness || other.text.length - one.text.length

/** However common they are. */
const RAREST_READ = 2

/** The rarest guesses, for as long as they are quick to read. */
function quickest(guesses: Guess[], most: number): Guess[] {
  let hits = 0
  return [...guesses]
    .sort((one, other) => one.hits.length / one.likeness - other.hits.length / other.likeness)
    .filter((guess, at) => (hits += guess.hits.length) < most || at < RAREST_READ)
    .sort(likeliestFirst)
}

/** A rough score has this much for explaining the whole search, and this much a point of weight. */
const [WHOLE_SEARCH, POINT] = [1000, 5]
const MAX_LISTED = 500

/** By song in a pack: the typed words that it has, and its rough score. All zeros between uses. */
let [wordsFound, roughScores] = [new Int32Array(0), new Int32Array(0)]

function likelySongs(
  book: Songbook,
  byPart: Guess[][],
  shares: number[],
  { matched, wanted, standings }: NearSearch,
): { likely: Selection; hasEveryWord: number[] } {
  const ranks: number[] = []
  const complete: number[] = []
  const [shift, pointMask, everyWord] = [WEIGHT_BITS, 2 ** POINT_BITS - 1, 2 ** shares.length - 1]
  book.parts.forEach(({ reader: { size }, places }, part) => {
    if (wordsFound.length < size)
      [wordsFound, roughScores] = [new Int32Array(size), new Int32Array(size)]
    const [found, scores] = [wordsFound, roughScores]
    const songs: number[] = []
    let top = 0
    for (const { typed, likeness, hits } of byPart[part]) {
      const worth = Math.round(WHOLE_SEARCH * likeness * shareOf(typed, shares))
      for (let at = 0; at < hits.length; at++) {
        const song = hits[at] >> shift
        if (found[song] & typed) continue
        if (found[song] === 0) songs.push(song)
        found[song] |= typed
        if ((scores[song] += worth + (hits[at] & pointMask) * POINT) > top) top = scores[song]
      }
    }
    for (let at = 0; at < songs.length; at++) {
      const song = songs[at]
      const score = scores[song]
      const isComplete = found[song] === everyWord
      found[song] = scores[song] = 0
      if (score * 2 < top) continue
      const place = places ? places[song] : song
      if (place < 0 || (wanted && !wanted[place]) || matched.includes(place)) continue
      const rank = (Math.max(0, BEST_SCORE - score) << PLACE_BITS) | place
      ranks.push(rank)
      if (isComplete) complete.push(rank)
    }
  })
  return { likely: inOrder(new Int32Array(ranks), standings), hasEveryWord: complete }
}

function wordsOf(name: string): string[] {
  const plain = plainName(name).replace(/^the | the$/, '')
  return HAS_UNSPACED.test(plain) ? piecesOf(plain) : plain ? plain.split(' ') : []
}

/** Above 0 for a near miss: how much of the search it explains, and how much of it was typed. */
function scoreOf(song: SongName, reading: QueryWords, guesses: Guess[], shares: number[]): number {
  const title = wordsOf(song.title.replace(BRACKETED, ' '))
  const subtitle = wordsOf(
    song.title
      .match(BRACKETED)
      ?.join('')
      .replace(/[()[\]]/g, ' ') ?? '',
  )
  const words = [...title, ...subtitle, ...wordsOf(song.artist)]
  /** By word of the song: how well it was typed. */
  const used = words.map(() => 0)
  /** By typed word: the first of the song's words that it stands for, and the one after the last. */
  const [starts, ends] = [reading.map(() => -1), reading.map(() => -1)]
  let [found, explained] = [0, 0]

  function take(typed: number, from: number, to: number, likeness: number): void {
    found |= typed
    explained += likeness * shareOf(typed, shares)
    used.fill(likeness, from, to)
    starts[31 - Math.clz32(typed & -typed)] = from
    ends[31 - Math.clz32(typed)] = to
  }

  for (const { typed, text, isStart, likeness } of guesses) {
    for (let from = 0; from < words.length && !(found & typed); from++) {
      if (words[from].charCodeAt(0) !== text.charCodeAt(0)) continue
      let [to, joined] = [from, '']
      while (joined.length < text.length && used[to] === 0) joined += words[to++]
      if (isStart ? joined.startsWith(text) : joined === text) take(typed, from, to, likeness)
    }
  }
  reading.forEach((word, at) => {
    for (let from = 0; from < words.length && !(found & (1 << at)); from++) {
      const likeness = used[from] ? 0 : likenessOf(word, words[from].slice(0, MAX_WORD_LENGTH))
      if (likeness > 0) take(1 << at, from, from + 1, likeness)
    }
  })

  function typedOf(from: number, to: number): number {
    let [letters, typed] = [0, 0]
    for (let at = from; at < to; at++) {
      letters += words[at].length
      typed += words[at].length * used[at]
    }
    return letters && typed / letters
  }
  const artistFrom = title.length + subtitle.length
  const ofWholeTitle = typedOf(0, artistFrom)
  const ofTitle = Math.max(ofWholeTitle, 0.9 * typedOf(0, title.length) + 0.1 * ofWholeTitle)
  const ofArtist = typedOf(artistFrom, words.length)
  if (explained < Math.min(ENOUGH, Math.max(ENOUGH_WITH_TITLE, 1 - ofTitle))) return 0
  const inRow = ends.filter((end, at) => end >= 0 && end === starts[at + 1]).length / reading.length
  const ofName = 0.4 * Math.max(ofTitle, 0.95 * ofArtist) + 0.1 * Math.min(ofTitle, ofArtist)
  // Coarse, so that songs which are as good as each other go by their standing.
  return Math.round((explained + ofName + 0.1 * inRow) * 25) / 25
}
