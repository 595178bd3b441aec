import fc from 'fast-check'
import { expect, test } from 'vitest'
import { detectLayout } from '@domain/csv/layout'
import { isSong, readSongRows } from '@domain/csv/song-rows'
import { suggestColumns } from '@domain/csv/suggest'
import { cleanSongText } from '@domain/song'

const COLUMNS = { artist: 0, title: 1, code: 2, header: false }

/** Every cell in quotes, and the quotes inside one left as they are. */
const exported = (rows, end = '\r\n') =>
  rows
    .map(([artist, title, code]) => [artist, title, code, `C:\\Tracks\\${artist} - ${title}.zip`])
    .map(cells => `"${cells.join('","')}"${end}`)
    .join('')

const read = (text, columns = COLUMNS) =>
  [...readSongRows(text, detectLayout(text), columns)]
    .flat()
    .map(row => (isSong(row) ? [row.artist, row.title, row.code ?? ''] : row.reason))

test('quotes, commas and empty codes are read as they were written, however few rows are plain', () => {
  const word = fc.constantFrom(
    'Ann',
    'Lee,',
    '"Doc"',
    '"Slim", Jim',
    '12"',
    '"Open',
    'Mix;',
    '&',
    '(7")',
  )
  const name = fc.array(word, { minLength: 1, maxLength: 3 }).map(words => words.join(' '))
  const rows = fc.array(fc.tuple(name, name, fc.constantFrom('', 'SC8123-04')), { minLength: 1 })
  fc.assert(
    fc.property(rows, fc.constantFrom('\n', '\r\n'), (songs, end) => {
      expect(read(exported(songs, end))).toEqual(songs.map(cells => cells.map(cleanSongText)))
    }),
    { seed: 17, numRuns: 500 },
  )
})

test('tracks that are marked bad or dropped are rejected, and the columns are suggested', () => {
  const text = exported([
    ['Ann Lee', 'River', '!!BAD!!'],
    ['Ann Lee', 'River', 'SC8123-04'],
    ['Bo Day', 'River', 'MK100-01'],
    ['Cy Ode', 'River', ''],
    ['Di Fay', 'Once', '!!DROPPED!!'],
  ])
  expect(suggestColumns(detectLayout(text)).columns).toEqual(COLUMNS)
  expect(read(text)).toEqual([
    'OpenKJ has marked this track as bad',
    ['Ann Lee', 'River', 'SC8123-04'],
    ['Bo Day', 'River', 'MK100-01'],
    ['Cy Ode', 'River', ''],
    'This track was dropped into OpenKJ, and is not in its library',
  ])
})
