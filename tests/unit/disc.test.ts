import { expect, test } from 'vitest'
import { placesOnDisc } from '@domain/search/disc'
import { packSongs } from '@domain/search/packer'
import { bookOf, numbered } from '../support/books'

const CODES = ['MK-100-01', 'mk100-02', 'MK-1001-01', 'MK-10-01', 'MK-691-100', 'XMK-100-1', '75-6']
const book = bookOf(numbered(CODES.map((code, at) => ['U2', `Song ${at}`, code])))
const codesOn = (typed, from = book) =>
  placesOnDisc(from, typed)?.map(place => from.songAt(place).code) ?? null

test.each([
  ['MK-100', ['MK-100-01', 'mk100-02']],
  ['mk 100', ['MK-100-01', 'mk100-02']],
  ['MK100-', ['MK-100-01', 'mk100-02']],
  ['MK-1001', ['MK-1001-01']],
  ['MK-100-01', ['MK-100-01']],
  ['75', ['75-6']],
  ['MK-69', []],
  ['MK', null],
  ['U2', null],
  ['1999', null],
  ['song (1', null],
])('%s is the disc with %j', (typed, codes) => {
  expect(codesOn(typed)).toEqual(codes)
})

test('a song that was given another code leaves its disc', () => {
  const songs = packSongs(numbered([['U2', 'Song 0', 'MK-10-02']]))
  const edited = book.withEdits({ edition: 'second', numbers: [1], songs })
  expect(codesOn('MK-100', edited)).toEqual(['mk100-02'])
  expect(codesOn('MK-10', edited)).toEqual(['MK-10-02', 'MK-10-01'])
})
