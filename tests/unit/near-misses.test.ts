import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { runAtOnce } from '@domain/job'
import { CHINESE_FORMS } from '@domain/search/chinese-forms'
import { searchLeniently } from '@domain/search/lenient'
import { nearMissesOf } from '@domain/search/near'
import { packSongs } from '@domain/search/packer'
import { DAY } from '@domain/time'
import { shelvesOf } from '@app/requests/browser/shelves'
import { placesOfArtist } from '@app/songbook/list/artists'
import { bookOf, numbered, songsIn } from '../support/books'

function search(book, query, options = {}) {
  const { matches, nearSearch } = searchLeniently(book, query, {
    chinese: CHINESE_FORMS,
    ...options,
  })
  const songAt = place => book.songAt(place)
  return {
    matches: Array.from({ length: matches.length }, (_, at) => songAt(matches.placeAt(at))),
    near: nearSearch ? runAtOnce(nearMissesOf(nearSearch)).map(songAt) : [],
  }
}
const artistsOf = songs => songs.map(song => song.artist)

const book = bookOf(
  numbered([
    ['The Lamplighters', 'Harbour Lights'],
    ['Lantern', 'Karaoke Night'],
    ['Ada Wren', 'Dr. Moonshine'],
    ['Ada Wren', "Driftin' to the Sea"],
    ['Salt Marsh', 'I Want to Sail Away'],
    ['7 Ravens', 'Waiting 4 U'],
    ['Kay Zee', 'Route 59'],
    ['Kay Zee', 'L8r Boi'],
    ['Riverbend', 'Paper Kites'],
    ['Penelope Mississippi', 'Chrysanthemum'],
    ['Penelope Mississippi', 'Down by the Willow Tree'],
    ['林小雨', '風的時間'],
    ['张远', '听见远方'],
    ['さくら組', 'ガラスの月'],
  ]),
)

describe('near misses', () => {
  test.each([
    ['a word too many', 'harbour lights by lamplighters karaoke', 'Harbour Lights'],
    ['a word that the book lacks', 'chrysanthemum acoustic', 'Chrysanthemum'],
    ['a title spelt out', 'doctor moonshine', 'Dr. Moonshine'],
    ['numbers and letters spelt out', 'seven ravens waiting for you', 'Waiting 4 U'],
    ['a number of two words', 'route fifty nine', 'Route 59'],
    ['a sung spelling', 'wanna sail', 'I Want to Sail Away'],
    ['a spelling from text messages', 'later boy', 'L8r Boi'],
    ['a dropped g', 'drifting to the sea', "Driftin' to the Sea"],
    ['a space too many', 'river bend', 'Paper Kites'],
    ['spaces too few', 'downbythewillow', 'Down by the Willow Tree'],
    ['two misspellings', 'penelopy misisipi crysanthamum', 'Chrysanthemum'],
    ['a typo in a word that is not finished', 'crysanth', 'Chrysanthemum'],
    ['a misremembered word', 'down at the willow tree', 'Down by the Willow Tree'],
    ['Chinese artist and title with no space', '林小雨风的时间', '風的時間'],
  ])('find a song by %s', (_how, query, title) => {
    const { matches, near } = search(book, query)
    expect([matches, near[0]?.title]).toEqual([[], title])
    expect(songsIn(book, query)).toEqual([])
  })

  test.each(['zxqv plugh', 'route 58 north of here', 'the'.repeat(100)])(
    'give none for %s',
    query => {
      expect(search(book, query)).toEqual({ matches: [], near: [] })
    },
  )

  test('keep to the places that they are given', () => {
    expect(search(book, 'doctor moonshine', { among: [book.size - 1] }).near).toEqual([])
  })

  test('reach an original whose words are all common, under a cover that matches', () => {
    const filler = Array.from({ length: 2500 }, (_, at) => ['Choir', `Sun Rain ${at} n`])
    const common = bookOf(numbered([...filler, ['Ada', "Sun 'n' Rain"], ['Kay', 'Sun and Rain']]))
    const { matches, near } = search(common, 'sun and rain')
    expect(artistsOf([...matches, near[0]])).toEqual(['Kay', 'Ada'])
  })

  test('follow edits', () => {
    const songs = packSongs([{ ...numbered([['Ada Wren', 'Dr. Sunshine']])[0], number: 99 }])
    const edited = book.withEdits({ edition: 'second', numbers: [3, 99], songs })
    expect(search(edited, 'wren doctor').near.map(song => song.title)).toEqual(['Dr. Sunshine'])
  })

  test('list every song of a misspelt artist', () => {
    const many = bookOf(numbered(Array.from({ length: 80 }, (_, at) => ['Nightjar', `Air ${at}`])))
    expect(search(many, 'nihgtjer').near).toHaveLength(80)
  })

  test('list no song twice, and only after fewer than three matches', () => {
    const word = fc.string({ unit: fc.constantFrom(...'abn2 é風'), minLength: 1, maxLength: 12 })
    fc.assert(
      fc.property(fc.array(fc.tuple(word, word), { maxLength: 40 }), word, (rows, query) => {
        const { matches, near } = search(bookOf(numbered(rows)), query)
        const numbers = [...matches, ...near].map(song => song.number)
        expect(new Set(numbers).size).toBe(numbers.length)
        if (matches.length > 2) expect(near).toEqual([])
      }),
      { seed: 14, numRuns: 200 },
    )
  })
})

test.each([
  ['风的时间', '風的時間'],
  ['聽見 張遠', '听见远方'],
  ['がらすの月', 'ガラスの月'],
  ['サクラ', 'ガラスの月'],
])('%s matches in the other script', (query, title) => {
  expect(search(book, query).matches.map(song => song.title)).toEqual([title])
})

test.each([
  ["Rollin' Home", 'Rolling Home'],
  ['We Want to Dance', 'We Wanna Dance'],
  ['Moonrise', 'Moon Rise'],
])('three covers do not hide the original %s', (original, cover) => {
  const covers = ['A', 'B', 'C'].map(artist => [artist, cover])
  const { matches } = search(bookOf(numbered([['Zed', original], ...covers])), cover)
  expect(artistsOf(matches)).toEqual(['Zed', 'A', 'B', 'C'])
})

test('equal matches go by times sung, then by the file, however far down', () => {
  const rows = Array.from({ length: 120 }, (_, at) => [`Band ${999 - at}`, 'Ember'])
  const embers = bookOf(numbered([...rows, ['Moth', 'Embers Fall']]))
  const sung = [121, 90, 7]
  const unsung = rows.map((_, at) => at + 1).filter(number => !sung.includes(number))
  const numbersOf = songs => songs.map(song => song.number)
  expect(numbersOf(search(embers, 'ember', { sung }).matches)).toEqual([90, 7, ...unsung, 121])
  expect(numbersOf(search(embers, 'ember lyrics', { sung }).near).slice(0, 3)).toEqual([90, 7, 1])
})

test('a brand-new book offers its biggest artists, until there is more to go by', () => {
  const rows = Array.from({ length: 60 }, (_, at) => [
    at % 3 ? 'The Owls' : 'Ada',
    `Air ${99 - at}`,
  ])
  const fresh = bookOf(numbered([...rows, ['Owls', 'Hoot']]))
  const titles = places => places.map(place => fresh.songAt(place).title)
  const first = shelvesOf(fresh, undefined, DAY)
  expect([first.artists, titles(first.starters), first.new]).toEqual([
    ['The Owls', 'Ada'],
    ['Air 98', 'Air 99'],
    [],
  ])
  expect(placesOfArtist(fresh, 'The Owls')).toHaveLength(41)

  const later = shelvesOf(fresh, { sung: [61, 500, 1, 2, 3, 4], picks: [5] }, DAY)
  expect([titles(later.popular)[0], later.popular.length, later.starters]).toEqual(['Hoot', 5, []])
})
