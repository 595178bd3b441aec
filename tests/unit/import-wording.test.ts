import { expect, test } from 'vitest'
import {
  changeLine,
  columnLetter,
  skippedRowsCsv,
  summaryLine,
  undoMessage,
} from '@app/songbook/manage/import/wording'

const rows = count =>
  Array.from({ length: count }, (_row, at) => ({
    row: at + 3,
    line: at + 4,
    text: '=A1',
    reason: 'Why',
  }))

test.each([
  [2, 0, 0, '2 imported'],
  [2, 0, 1, '2 imported, 1 rejected (row 3)'],
  [0, 1, 2, '0 imported, 1 duplicate skipped, 2 rejected (rows 3, 4)'],
  [27000, 0, 1200, '27,000 imported, 1,200 rejected'],
])('the summary of %i, %i and %i', (imported, duplicates, rejected, line) => {
  expect(summaryLine({ imported, duplicates: rows(duplicates), rejected: rows(rejected) })).toBe(
    line,
  )
})

test('a change names only what changes', () => {
  expect(changeLine({ added: 0, removed: 0, recoded: 0 })).toBe('Nothing changes')
  expect(changeLine({ added: 2, removed: 0, recoded: 1 })).toBe('2 added, 1 new code')
  expect(undoMessage({ added: 1, removed: 0, recoded: 0 })).toMatch(
    /^The 1 song that it added is removed\./,
  )
})

test('columns are lettered as in a spreadsheet', () => {
  expect([0, 25, 26, 52].map(columnLetter)).toEqual(['A', 'Z', 'AA', 'BA'])
})

test('the file of skipped rows holds no formula', () => {
  expect(skippedRowsCsv({ imported: 0, duplicates: [], rejected: rows(1) })).toBe(
    '\ufeffrow,line,result,reason,text\r\n"3","4","rejected","Why","\'=A1"\r\n',
  )
})
