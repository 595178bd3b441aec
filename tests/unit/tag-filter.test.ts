import { expect, test } from 'vitest'
import { makersIn, tagChoicesIn } from '@domain/search/book-details'
import { placesOnDisc } from '@domain/search/disc'
import { packSongs } from '@domain/search/packer'
import { Songbook } from '@domain/search/songbook'
import { hasTags, placesTagged } from '@domain/search/tag-filter'
import { tagText } from '@domain/song-tags'
import { codesFrom } from '@domain/song-versions'
import { withoutPaths } from '@app/songbook/manage/import/wording'

const song = (number, title, tags = {}, versions = []) => ({
  number,
  artist: 'Band',
  title,
  addedAt: 0,
  tags: tagText(tags),
  ...codesFrom(versions),
})
const bookOf = songs =>
  Songbook.of({ songbookId: '0'.repeat(36), edition: '1', ...packSongs(songs) })
const titles = (from, places) => places.map(place => from.songAt(place).title).join('')

const book = bookOf([
  song(1, 'D', { year: 1984, explicit: true, styles: ['Pop', 'Rock'] }, ['SC1-01', 'ZM2-01']),
  song(2, 'C', { year: 1892, duet: true, styles: ['pop'], languages: ['French'] }, ['SC1-02']),
  song(3, 'B', {}, ['ZM2-02', 'ZM2-03', '77']),
  song(4, 'A', { year: 1989 }),
])

test.each([
  [{ duets: true }, 'C'],
  [{ clean: true }, 'ABC'],
  [{ decade: 1980 }, 'AD'],
  [{ decade: 1940 }, 'C'],
  [{ style: 'POP' }, 'CD'],
  [{ style: 'Pop', language: 'French' }, 'C'],
])('the filter %j gives %s', (filter, expected) => {
  expect(titles(book, placesTagged(book, filter))).toBe(expected)
})

test('a filter keeps the order of the list that it narrows', () => {
  expect(titles(book, placesTagged(book, { clean: true }, [3, 2, 0]))).toBe('CA')
})

test('only the tags that the book has now are offered', () => {
  expect(hasTags(bookOf([song(1, 'A')]))).toBe(false)
  const songs = packSongs([song(3, 'B', { styles: ['Folk'] })])
  const edited = book.withEdits({ edition: '2', numbers: [2, 3], songs })
  expect(tagChoicesIn(edited)).toMatchObject({
    hasDuets: false,
    hasExplicit: true,
    decades: [1980],
    styles: [{ name: 'Pop', songs: 1 }, { name: 'Rock' }, { name: 'Folk' }],
    languages: [],
  })
  expect(titles(edited, placesTagged(edited, { style: 'Folk' }))).toBe('B')
})

test('makers are counted by song, and put versions in order', () => {
  expect(makersIn(book)).toEqual([
    { name: 'ZM', songs: 2 },
    { name: 'SC', songs: 1 },
  ])
  expect(codesFrom(['77', 'SFMW1', 'sf-2', 'ZM3'], ['ZM', 'SF'])).toEqual({
    code: 'ZM3',
    otherCodes: 'sf-2\n77\nSFMW1',
  })
})

test('a disc to delete leaves out a song that is on another too', () => {
  expect(titles(book, placesOnDisc(book, 'SC1'))).toBe('C')
  expect(placesOnDisc(book, 'ZM2')).toEqual([])
})

test.each([
  ['"A","","x1","E:/Songs/A, B.mp4"', '"A","","x1",…'],
  ['AC/DC;;C:\\k\\a.zip;1999', 'AC/DC;;…;1999'],
  ['A,,/home/kj/a.mp3', 'A,,…'],
])('a skipped row is shown without its path: %s', (text, shown) => {
  expect(withoutPaths(text)).toBe(shown)
})
