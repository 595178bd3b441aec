import { expect, test } from 'vitest'
import { isSameSong } from '@domain/search/same-song'
import { lastTimeOf } from '@app/requests/key-memory'
import { bookOf, numbered } from '../support/books'

const songId = '11111111-1111-4111-8111-111100000001'
const SPELLINGS = [
  ['The Minstrels', 'The Ash Grove'],
  ['Minstrels, The', 'Ash Grove, The'],
  ['MINSTRELS,THE', 'The Ash Grove'],
  ['Minstrels', 'Ash Grove'],
]

test.each(SPELLINGS)('keys and Sing again carry to a book that has %s, %s', (...listed) => {
  const book = bookOf(numbered([['Minstrels', 'Barbara Allen'], listed, ['Choir', 'Ash Grove']]))
  for (const [artist, title] of SPELLINGS) {
    const past = { songId, artist, title, keyChange: -2 }
    const found = book.songAt(book.placeOf(past))
    expect([found.artist, found.title]).toEqual(listed)
    expect(lastTimeOf([past], found)).toBe(past)
  }
})

test('other songs stay apart', () => {
  const song = title => ({ artist: 'The The', title })
  expect(isSameSong(song('Breathe'), song('Brea'))).toBe(false)
  expect(isSameSong(song('!'), song('?'))).toBe(false)
  expect(isSameSong(song('Home'), { artist: 'Choir', title: 'Home' })).toBe(false)
})
