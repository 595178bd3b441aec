import fc from 'fast-check'
import Papa from 'papaparse'
import { describe, expect, test } from 'vitest'
import { resolveColumns } from '@domain/csv/columns'
import { planImport, planReplacement } from '@domain/csv/plan'
import { isSong, readSongRows } from '@domain/csv/song-rows'
import { suggestColumns } from '@domain/csv/suggest'
import { detectLayout } from '@domain/csv/layout'
import { songLines } from '@domain/csv/write'
import { runAtOnce } from '@domain/job'
import { duplicateKeyOf, cleanSongText } from '@domain/song'

const SEEDED = { seed: 20_000, numRuns: 300 }

function read(text, asked = {}) {
  const layout = detectLayout(text)
  return [...readSongRows(text, layout, resolveColumns(layout, asked))].flat()
}

const brief = row =>
  isSong(row)
    ? [row.artist, row.title, row.code]
    : `row ${row.row}, line ${row.line}: ${row.reason}`

const suggest = text => suggestColumns(detectLayout(text))

function plan(text) {
  const layout = detectLayout(text)
  return runAtOnce(planImport(text, layout, suggestColumns(layout).columns))
}

describe('the same two songs, however the file was saved', () => {
  test.each([
    ['commas', 'artist,title,code\n"Foster, Stephen",Oh! Susanna,007\nTraditional,Greensleeves,\n'],
    ['no header', '"Foster, Stephen",Oh! Susanna,007\nTraditional,Greensleeves'],
    [
      'semicolons',
      'Artist;Title;Code\r\nFoster, Stephen;Oh! Susanna;007\r\nTraditional;Greensleeves;',
    ],
    ['tabs and no header', 'Foster, Stephen\tOh! Susanna\t007\nTraditional\tGreensleeves\t'],
    [
      'CR line ends',
      'artist,title,code\r"Foster, Stephen",Oh! Susanna,007\rTraditional,Greensleeves,\r',
    ],
    [
      'mixed line ends',
      'artist,title,code\r\n"Foster, Stephen",Oh! Susanna,007\rTraditional,Greensleeves,\n',
    ],
    [
      'other names',
      'Id,DISC_ID,Song Title,Path,Singer\n1,007,Oh! Susanna,C:/a,"Foster, Stephen"\n2,,Greensleeves,C:/b,Traditional',
    ],
    [
      'another language',
      'Título;Artista;Código\nOh! Susanna;Foster, Stephen;007\nGreensleeves;Traditional;',
    ],
    [
      'title rows',
      'sep=;\nMy book, 2027;;\n;;\nArtist;Title;Code\nFoster, Stephen;Oh! Susanna;007\nTraditional;Greensleeves;',
    ],
    [
      'empty rows and columns',
      ',Artist,Title,Code,,\n,,,,,\n,"Foster, Stephen",Oh! Susanna,007,,\n\n,Traditional,Greensleeves,,,',
    ],
    [
      'a comma after each row',
      'artist,title,code\n"Foster, Stephen",Oh! Susanna,007,\nTraditional,Greensleeves,,',
    ],
    [
      'typed spaces',
      'title, artist, code\n Oh!\u00a0 Susanna , "Foster, Stephen", 007\nGreensleeves, "Traditional"',
    ],
    [
      'a line break in a cell',
      'artist,title,code\n"Foster,\r\nStephen",Oh! Susanna,007\nTraditional,Greensleeves,',
    ],
    [
      'a code kept as text',
      'artist,title,code\n"Foster, Stephen",Oh! Susanna,="007"\nTraditional,Greensleeves,',
    ],
  ])('%s', (_form, text) => {
    expect(read(text).map(brief)).toEqual([
      ['Foster, Stephen', 'Oh! Susanna', '007'],
      ['Traditional', 'Greensleeves', null],
    ])
  })
})

test('a bad row is rejected by its number and costs no other', () => {
  const lines = [
    'artist,title,code',
    '"Unclosed,Quote,1',
    'A,After the quote,2',
    '',
    'Burns, Robert,Auld Lang Syne,',
    ',No artist,3',
    'artist,title,code',
    `B,${'x'.repeat(301)},4`,
    '"C","12" mix",5',
    'D,Last,6',
  ]
  expect(read(lines.join('\n')).map(brief)).toEqual([
    'row 1, line 2: A quote mark is out of place or never closed',
    ['A', 'After the quote', '2'],
    expect.stringMatching(/^row 3, line 5: It has more cells than the header/),
    'row 4, line 6: The artist is empty',
    'row 5, line 7: It repeats the header',
    'row 6, line 8: The title is longer than 300 characters',
    'row 7, line 9: A quote mark is out of place or never closed',
    ['D', 'Last', '6'],
  ])
})

test.each([
  ['A,B,C,D\nE,F,G,H', /4 columns and no header/],
  ['Title,Who\nGreensleeves,Traditional', /header with no artist column/],
  ['Artist,Title,Title\nA,B,C', /two columns of the same name/],
  ['A - B\nC - D', /no separate artist and title columns/],
  ['A,B\nC,D\nartist,title\nE,F', /may be songs above the header on line 3/],
])('an ambiguous file is refused, not guessed at: %j', (text, cause) => {
  expect(() => read(text)).toThrow(cause)
})

test('columns that are asked for settle an ambiguous file', () => {
  const text = 'Nr,Laulu,Esittäjä,Polku\n1,Greensleeves,Traditional,C:/a'
  expect(read(text, { artist: 2, title: 1, code: 0, header: 1 }).map(brief)).toEqual([
    ['Traditional', 'Greensleeves', '1'],
  ])
  expect(() => read(text, { artist: 9, title: 1 })).toThrow(/no column 9/)
})

describe('the preview suggests', () => {
  test('the column that repeats as the artist, and never a path as the code', () => {
    const text = 'Daisy Bell,Dacre,C:/1,101\nKatie,Dacre,C:/2,102\nShenandoah,Anon,C:/3,103'
    expect(suggest(text)).toEqual({
      columns: { artist: 1, title: 0, code: 3, header: false },
      isCertain: false,
    })
  })

  test('a header in unknown words, above a column of numbers', () => {
    expect(suggest('Laulu,Esittäjä,Nro\nA,X,1\nB,X,2\nC,Y,3').columns.header).toBe(true)
  })

  test('splitting a single column at its first dash', () => {
    const { songs, rejected } = plan(',,\nBurns - Auld Lang Syne - Live,,\nA-B – C,,\nNo dash,,')
    expect([...songs.values()].map(brief)).toEqual([
      ['Burns', 'Auld Lang Syne - Live', null],
      ['A-B', 'C', null],
    ])
    expect(rejected.map(row => row.row)).toEqual([3])
  })
})

test('duplicates ignore case, spacing and composition, but not accents or punctuation', () => {
  const { songs, repeated } = plan(
    'artist,title\nZoë,Straße\n ZOE\u0308 ,STRASSE\nZoe,Straße\n!,!\n&,&\nA  B,C\na b,c',
  )
  expect([...songs.values()].map(song => song.row)).toEqual([1, 3, 4, 5, 6])
  expect(repeated.map(brief)).toEqual([
    'row 2, line 3: The same song as row 1',
    'row 7, line 8: The same song as row 6',
  ])
})

test('a replacement lists what goes, comes and takes a new code', () => {
  const kept = [
    { id: 'stays', artist: 'A', title: 'One', code: 'old' },
    { id: 'goes', artist: 'A', title: 'Two', code: null },
  ]
  const book = { size: kept.length, songAt: place => kept[place] }
  const change = runAtOnce(planReplacement(plan('artist,title,code\na,ONE,new\nB,Three,'), book))
  expect(change).toMatchObject({
    added: [{ title: 'Three' }],
    removed: [{ id: 'goes' }],
    recoded: [{ song: { id: 'stays' }, code: 'new' }],
    keptCount: 1,
  })
  expect(runAtOnce(planReplacement(plan('artist,title\nA,One'), book)).recoded).toEqual([])
})

const awkward = fc.string({
  unit: fc.constantFrom(...'aAé歌😀 ,;|\t\n"\'=+-@'),
  maxLength: 8,
})

test('no row vanishes, and damaged lines cost no good one', () => {
  const word = fc.stringMatching(/^[a-c]{1,2}$/)
  const good = fc.tuple(word, word, fc.boolean()).map(([artist, title, isQuoted]) => ({
    isGood: true,
    text: isQuoted ? `"${artist}","${title}",x` : `${artist},${title},x`,
  }))
  const bad = fc
    .constantFrom('"a,b,c', 'a,"b,c', '"a"b,c,d', 'a,,c', ',b,c', 'a,b,c,d', 'a', 'a,b,"c')
    .map(text => ({ isGood: false, text }))
  const empty = fc.constantFrom('', ',,', ' ').map(text => ({ isEmpty: true, text }))
  const lines = fc.array(fc.oneof(good, bad, empty), { maxLength: 40, size: 'max' })

  fc.assert(
    fc.property(lines, fc.constantFrom('\n', '\r\n', '\r'), (body, lineEnd) => {
      const rows = body.filter(line => !line.isEmpty)
      const { songs, repeated, rejected } = plan(
        ['artist,title,code', ...body.map(line => line.text)].join(lineEnd),
      )
      expect(songs.size + repeated.length + rejected.length).toBe(rows.length)
      expect(rejected.map(({ row, text }) => [row, text])).toEqual(
        rows.flatMap(({ isGood, text }, index) => (isGood ? [] : [[index + 1, text]])),
      )
    }),
    SEEDED,
  )
})

test('any text at all is read without a line going missing', () => {
  fc.assert(
    fc.property(fc.array(awkward, { maxLength: 30, size: 'max' }), pieces => {
      const body = pieces.join('a')
      const rows = read(`artist,title,code\n${body}`)
      const letters = text => text.replace(/[\s,"]/g, '')
      expect(letters(rows.map(row => row.text).join(''))).toBe(letters(body))
    }),
    SEEDED,
  )
})

test('what is written is read back unchanged, with no cell that starts a formula', () => {
  const name = awkward.map(cleanSongText).filter(Boolean)
  const song = fc.record({ artist: name, title: name, code: fc.option(name) })
  fc.assert(
    fc.property(fc.uniqueArray(song, { selector: duplicateKeyOf, minLength: 1 }), songs => {
      const lines = songLines(songs)
      expect(read(`artist,title,code\r\n${lines}`)).toMatchObject(songs)
      expect(Papa.parse(lines, { delimiter: ',' }).data.flat()).not.toContainEqual(
        expect.stringMatching(/^[=+\-@]/),
      )
    }),
    SEEDED,
  )
})
