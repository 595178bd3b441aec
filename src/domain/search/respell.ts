// Other ways to write what was typed, which sound the same when sung.
import type { QueryWords } from './query'
import { positionOf, type WordIndex } from './word-index'

/** `words` in place of the typed words from `from` up to `to`. */
export interface Respelling {
  from: number
  to: number
  words: string[]
}

/** The abbreviations and sung spellings of English titles. */
const ALIKE = `mr/mister, mrs/missus/misses, ms/miss, dr/doctor, st/saint/street, jr/junior,
  vs/versus, ok/okay, xmas/christmas, you/u/ya, your/ur/youre, are/r, and/n, of/o, to/too/2, for/4,
  be/b, see/c, why/y, oh/o, the/da/tha, that/dat, them/em, love/luv, night/nite, tonight/tonite,
  through/thru, little/lil, old/ol/ole, about/bout, around/round, because/cause/cuz/cos/coz,
  until/till/til, wanna/want to/want a, gonna/going to, gotta/got to/got a, gimme/give me,
  lemme/let me, outta/out of, kinda/kind of, lotta/lot of, cmon/come on, alright/all right,
  cant/cannot, im/i am, its/it is, ill/i will, ive/i have, dont/do not, youre/you are,
  boy/boi, boys/boyz, girl/gurl, girls/gurls/girlz, skater/sk8er/sk8r, later/l8r, great/gr8`

const ALIKE_PHRASES = new Map<string, string[]>()
for (const group of ALIKE.split(/,\s+/).map(phrases => phrases.split('/'))) {
  for (const phrase of group) {
    const others = group.filter(other => other !== phrase)
    ALIKE_PHRASES.set(phrase, [...(ALIKE_PHRASES.get(phrase) ?? []), ...others])
  }
}

const UNITS = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`.split(/\s+/)
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ')
const ROUND = new Map([
  ['hundred', '00'],
  ['thousand', '000'],
])
const ORDINALS = 'first second third fourth fifth sixth seventh eighth ninth tenth'.split(' ')

const NUMBER_NAMES = [
  ...UNITS,
  ...TENS.flatMap(tens => [tens, ...UNITS.slice(1, 10).map(unit => `${tens} ${unit}`)]),
]
const DIGITS = new Map(NUMBER_NAMES.map((name, number) => [name, String(number)]))
ORDINALS.forEach((name, at) => {
  const short = `${at + 1}${['st', 'nd', 'rd'][at] ?? 'th'}`
  ALIKE_PHRASES.set(name, [short]).set(short, [name])
})

/** Numbers as they are said, one after another: "nineteen ninety nine" is 1999. */
function digitsOf(words: readonly string[]): string | undefined {
  let digits = ''
  for (let at = 0; at < words.length; at++) {
    const pair = DIGITS.get(`${words[at]} ${words[at + 1]}`)
    const next = pair ?? DIGITS.get(words[at]) ?? ROUND.get(words[at])
    if (next === undefined) return undefined
    digits += digits === '' && ROUND.has(words[at]) ? `1${next}` : next
    if (pair) at++
  }
  return digits
}

function phrasesLike(words: readonly string[]): string[] {
  const phrase = words.join(' ')
  const like = [...(ALIKE_PHRASES.get(phrase) ?? [])]
  const digits = digitsOf(words)
  if (digits) like.push(digits)
  if (words.length > 1) return [...like, words.join('')]
  if (/^\d\d?$/.test(phrase)) like.push(NUMBER_NAMES[Number(phrase)])
  if (/..ing$/.test(phrase)) like.push(phrase.slice(0, -1))
  if (/..in$/.test(phrase)) like.push(`${phrase}g`)
  return like
}

const LONGEST_PHRASE = 3

/** Those that the book has the words for. Spaces that were typed may be left out. */
export function respellingsOf(index: WordIndex, reading: QueryWords): Respelling[] {
  const found: Respelling[] = []
  for (let from = 0; from < reading.length; from++) {
    for (let to = from + 1; to <= Math.min(reading.length, from + LONGEST_PHRASE); to++) {
      for (const phrase of phrasesLike(reading.slice(from, to))) {
        const words = phrase.split(' ')
        if (words.every(word => positionOf(index, word) >= 0)) found.push({ from, to, words })
      }
    }
  }
  return found
}

export const withRespelling = (
  reading: QueryWords,
  { from, to, words }: Respelling,
): QueryWords => [...reading.slice(0, from), ...words, ...reading.slice(to)]

const MAX_SPLITS = 10
const MAX_HEADS = 30

/** The ways to read `typed` as up to `most` of the book's words with no spaces, fewest first. */
export function splitsOf(index: WordIndex, typed: string, most: number): string[][] {
  const isWord = (word: string): boolean =>
    /^(..|[aino\d])/.test(word) && positionOf(index, word) >= 0
  const found: string[][] = []
  let heads: string[][] = [[]]
  for (let count = 1; count < most && found.length < MAX_SPLITS; count++) {
    const longer: string[][] = []
    for (const head of heads) {
      const rest = typed.slice(head.join('').length)
      for (let cut = rest.length - 1; cut > 0; cut--) {
        if (!isWord(rest.slice(0, cut))) continue
        longer.push([...head, rest.slice(0, cut)])
        if (isWord(rest.slice(cut))) found.push([...head, rest.slice(0, cut), rest.slice(cut)])
      }
    }
    heads = longer.slice(0, MAX_HEADS)
  }
  return found.slice(0, MAX_SPLITS)
}
