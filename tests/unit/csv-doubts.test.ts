import { describe, expect, test } from 'vitest'
import { planImport } from '@domain/csv/plan'
import { suggestColumns } from '@domain/csv/suggest'
import { detectLayout } from '@domain/csv/layout'
import { runAtOnce } from '@domain/job'
import { readUpload } from '../../src/server/songbook/read-upload'

const brief = (songs, rejected) => ({
  songs: songs.map(({ artist, title, code }) => [artist, title, code].filter(Boolean).join('|')),
  rejectedLines: rejected.map(({ line }) => line),
})

async function byApi(lines, query = {}) {
  const { songs, rejected } = await readUpload(Buffer.from(lines.join('\n')), query)
  return brief(songs, rejected)
}

function byApp(lines) {
  const text = lines.join('\n')
  const layout = detectLayout(text)
  const { songs, rejected } = runAtOnce(planImport(text, layout, suggestColumns(layout).columns))
  return brief([...songs.values()], rejected)
}

const unclear = cause => ({ code: 'unclear_columns', message: expect.stringContaining(cause) })

describe('quotes', () => {
  test.each([
    [['A,"Open', 'B,Two', 'C,Three', 'D,Mix 12"'], ['B|Two', 'C|Three', 'D|Mix 12"'], [2]],
    [['A,"Open', 'D,Mix 12"'], ['D|Mix 12"'], [2]],
    [['"Open,One', 'D,Mix 12"'], ['D|Mix 12"'], [2]],
    [['A,"Open', '', 'B,Two', 'D,Said "so"'], ['B|Two', 'D|Said "so"'], [2]],
    [['A,"One', 'more, too"', '"B', 'Band",Two'], ['A|One more, too', 'B Band|Two'], []],
    [
      ['"A","Say "Hi", Bob"', '"B","Mix 12""', '"C","Mix 7", long"'],
      ['A|Say "Hi", Bob', 'B|Mix 12"', 'C|Mix 7", long'],
      [],
    ],
  ])('%j', async (rows, songs, rejectedLines) => {
    const lines = ['artist,title', ...rows, 'Y,Last', 'Z,Last']
    const expected = { songs: [...songs, 'Y|Last', 'Z|Last'], rejectedLines }
    expect(await byApi(lines)).toEqual(expected)
    expect(byApp(lines)).toEqual(expected)
  })

  test('a note may run over lines that have commas', async () => {
    const lines = ['artist,title,code,notes', 'A,One,1,"slow', 'then, fast', 'end"', 'B,Two,2,']
    expect(await byApi(lines)).toEqual({ songs: ['A|One|1', 'B|Two|2'], rejectedLines: [] })
  })
})

describe('numbers', () => {
  test('track numbers are not taken for titles', async () => {
    const lines = ['Artist,Track,Name', 'A,1,One', 'A,2,Two', 'B,3,Three']
    await expect(byApi(lines)).rejects.toMatchObject(unclear('"Track" holds numbers'))
    expect(byApp(lines).songs).toEqual(['A|One', 'A|Two', 'B|Three'])
  })

  test.each([['Artist,Title,Name'], ['Artist,Track']])(
    'under %s a number is a title',
    async header => {
      expect((await byApi([header, 'Prince,1999'])).songs).toEqual(['Prince|1999'])
    },
  )

  test('a column that counts rows is neither the artist nor the code', async () => {
    const first = ['0,A,One', '1,B,Two', '2,C,Three']
    await expect(byApi(first)).rejects.toMatchObject(unclear('counts its rows'))
    for (const lines of [first, ['A,One,0', 'B,Two,1', 'C,Three,2']]) {
      expect(byApp(lines).songs).toEqual(['A|One', 'B|Two', 'C|Three'])
    }
    expect(byApp(first.map((line, at) => `${line},SC10-0${at}`)).songs[0]).toBe('A|One|SC10-00')
  })
})

describe('a wider row in a file of two columns', () => {
  const plain = Array.from({ length: 150 }, (_, at) => `Band,Song ${at}`)

  test.each([0, 150])('is in doubt after %i rows', async at => {
    const lines = plain.toSpliced(at, 0, 'Salt, Pepper & Lime,September')
    await expect(byApi(lines)).rejects.toMatchObject(unclear(`Line ${at + 1} has three cells`))
    expect(byApp(lines).rejectedLines).toEqual([at + 1])
    expect((await byApi(lines, { artist: 0, title: 1 })).rejectedLines).toEqual([at + 1])
    expect((await byApi(lines, { code: 2 })).songs[at]).toBe('Salt|Pepper & Lime|September')
  })

  test('has a code if its last cell plainly is one', async () => {
    const lines = ['A,One,SC8123-04', ...plain]
    expect((await byApi(lines)).songs[0]).toBe('A|One|SC8123-04')
    expect(byApp(lines).songs[0]).toBe('A|One|SC8123-04')
  })
})

test('a title that shows nothing is empty', async () => {
  const lines = ['artist,title', 'A,\u3164', 'B,\u202e', 'C,\u202eThree']
  expect(await byApi(lines)).toEqual({ songs: ['C|Three'], rejectedLines: [2, 3] })
})
