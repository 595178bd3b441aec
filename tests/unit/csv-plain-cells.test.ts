import fc from 'fast-check'
import Papa from 'papaparse'
import { expect, test } from 'vitest'
import { plainCells } from '@domain/csv/records'

test('a line that is split without the library has the cells that the library gives', () => {
  const piece = fc.constantFrom('a', 'é', ' ', ',', ',', ';', '"', '"b"', '"c,d"', '""')
  let split = 0
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 8 }), pieces => {
      const line = pieces.join('')
      const cells = plainCells(line, ',')
      if (!cells) return
      split += 1
      const { data, errors } = new Papa.Parser({ delimiter: ',', newline: '\n' }).parse(
        line,
        0,
        false,
      )
      expect({ cells, errors }).toEqual({ cells: data[0] ?? [], errors: [] })
    }),
    { seed: 1, numRuns: 3000 },
  )
  expect(split).toBeGreaterThan(500)
})

test('quotes inside a cell are left to the library', () => {
  expect(plainCells('"Foster, Stephen",,"",Oh!,', ',')).toEqual([
    'Foster, Stephen',
    '',
    '',
    'Oh!',
    '',
  ])
  for (const line of ['"12"" mix",a', '12" mix,a', 'a, "b"', '"a" ,b', '"a,b'])
    expect(plainCells(line, ',')).toBeNull()
})
