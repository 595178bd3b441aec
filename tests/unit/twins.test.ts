import { expect, test } from 'vitest'
import { hidingTest } from '@domain/hiding'
import { runAtOnce } from '@domain/job'
import { selectSongs } from '@domain/search/search'
import { arrange, sortPlaces } from '@domain/search/song-order'
import { findTwins, placesByArtist } from '@domain/search/twins'
import { songIdOf } from '@domain/song'
import { bookOf, numbered } from '../support/books'

function twinsIn(names) {
  const book = bookOf(numbered(names))
  const places = runAtOnce(placesByArtist(book))
  const twins = runAtOnce(findTwins(book, places))
  const quick = runAtOnce(findTwins(book, places, { artistsOnly: true }))
  expect(quick).toEqual({ artists: twins.artists, songs: [] })
  return twins
}

test.each([
  ['Stephen Foster', 'Foster, Stephen'],
  ['The Wrens', 'Wrens, The'],
  ['Ann Lee & The Wrens', 'Lee, Ann and Wrens'],
  ['Ann Lee Trio', 'Lee, Ann, Trio'],
  ['The Wrens', 'Wrens The'],
])('%s is offered before its twin %s', (kept, other) => {
  const { artists } = twinsIn([
    [other, 'One'],
    [other, 'Two'],
    [kept, 'ONE'],
  ])
  expect(artists).toMatchObject([{ spellings: [{ name: kept }, { name: other }], doubles: 1 }])
})

test('spellings that share only a third are one group, and the commonest comes first', () => {
  const names = ['Sun Moon', 'Moon Sun', 'Moonsun', 'Moonsun', 'Sunmoon']
  const { artists } = twinsIn(names.map((name, at) => [name, `Song ${at}`]))
  expect(artists).toHaveLength(1)
  expect(artists[0].spellings).toHaveLength(4)
  expect(artists[0].spellings[0]).toEqual({ name: 'Moonsun', songs: 2 })
})

test('a duet, a band, another take and another part are not twins', () => {
  const names = [
    ['Ann Lee', 'River'],
    ['Ann Lee', 'River (Live)'],
    ['Ann Lee', 'River, Part 2'],
    ['Ann Lee', '!'],
    ['Ann Lee', '&'],
    ['Ann Lee & Bo Day', 'River'],
    ['Ann Lee Trio', 'River'],
    ['The The', 'River'],
    ['The', 'Sea'],
  ]
  expect(twinsIn(names)).toEqual({ artists: [], songs: [] })
})

test('titles that differ in articles, marks or a dropped g are twins', () => {
  const { songs } = twinsIn([
    ['Ann Lee', 'Rolling River, The'],
    ['Lee, Ann', "The Rollin' River"],
    ['Bo Day', 'The Rolling River'],
  ])
  expect(songs.map(twins => twins.map(song => song.number))).toEqual([[2, 1]])
})

test('a hidden artist or song is hidden in any spelling, and its namesakes are not', () => {
  const songId = songIdOf('22222222-2222-4222-8222-222200000000', 99)
  const reasonFor = hidingTest({
    hideExplicit: false,
    hiddenWords: ['hell'],
    artists: ['Wren', 'Ann Lee'],
    songs: [{ songId, artist: 'Bo Day', title: 'The River' }],
  })
  const cases = [
    ['Lee, Ann', 'Sea', 'artist'],
    ['Bo Day feat. Ann Lee', 'Sea', 'artist'],
    ['Bo Day, Wren & Cy Fox', 'Sea', 'artist'],
    ['Wren, Jenny', 'Sea', null],
    ['Jenny Wren', 'Sea', null],
    ['Day, Bo', 'River, The', 'song'],
    ['Cy Fox', 'The River', null],
    ['Cy Fox', 'Héll, No', 'word'],
    ['Cy Fox', 'Hello', null],
  ]
  const songs = numbered(cases.map(([artist, title]) => [artist, title]))
  expect(songs.map(reasonFor)).toEqual(cases.map(([, , reason]) => reason))
})

test('the table sorts by each column, in both directions and within a search', () => {
  const songs = numbered([
    ['Cy', 'The Bay', 'SC-10'],
    ['Ann', 'Cove Song', null],
    ['Bo', 'Ash Song', 'sc-9'],
  ]).map(song => ({ ...song, addedAt: song.number }))
  const book = bookOf(songs)
  function listed(column, { query = '', isReversed = false } = {}) {
    const order = column && runAtOnce(sortPlaces(book, column, new Map([[1, 4]])))
    const { length, placeAt } = arrange(selectSongs(book, query), book.size, order, isReversed)
    return Array.from({ length }, (_, at) => book.songAt(placeAt(at)).artist).join(' ')
  }
  expect(listed('title')).toBe('Bo Cy Ann')
  expect(listed('code')).toBe('Bo Cy Ann')
  expect(listed('addedAt')).toBe('Bo Ann Cy')
  expect(listed('timesSung')).toBe('Cy Ann Bo')
  expect(listed(null, { isReversed: true })).toBe('Cy Bo Ann')
  expect(listed('title', { query: 'song' })).toBe('Bo Ann')
  expect(listed('title', { query: 'song', isReversed: true })).toBe('Ann Bo')
})

test('a karaoke label makes a twin, which is hidden with its song', () => {
  const titles = ['River [Z Karaoke]', 'River (Karaoke Version)', 'River [karaoke]', 'River']
  const others = ['River (Live) [Karaoke]', 'River Karaoke', '[Karaoke]']
  const names = [...titles, ...others].map(title => ['Ann Lee', title])
  const [twins, ...more] = twinsIn(names).songs
  expect(more).toEqual([])
  expect(twins.map(({ title }) => title).sort()).toEqual([...titles].sort())
  expect(twins[0].title).toBe('River')

  const songId = songIdOf('22222222-2222-4222-8222-222200000000', 4)
  const songs = [{ songId, artist: 'Ann Lee', title: 'River' }]
  const hides = hidingTest({ hideExplicit: false, hiddenWords: [], artists: [], songs })
  expect(
    numbered(names)
      .filter(hides)
      .map(({ title }) => title),
  ).toEqual(titles)
})
