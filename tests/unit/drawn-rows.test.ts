import { expect, test } from 'vitest'
import { draw, firstAmong, rowAt, topOfRow } from '@app/platform/drawn-rows'

/** One row a character. A capital is a heading. */
const listOf = (rows, subject = '') => ({
  rows: [...rows],
  subject,
  startsAtTop: true,
  keyOf: row => `${subject} ${row}`,
  typeOf: row => (row < 'a' ? 'heading' : 'song'),
})
const ids = slots => slots.map(({ id }) => id)

test('a new search uses the slots again in their order, each for a row of its type', () => {
  const book = draw(listOf('Aabcdef'), 0, 4)
  expect(ids(draw(listOf('wxyz', 'love'), 0, 4, book).slots)).toEqual([1, 2, 3, 4])
})

test('a short list keeps spare slots for the next long one', () => {
  const short = draw(listOf('a', 'love'), 0, 4, draw(listOf('abcdef', 'lov'), 0, 4))
  expect([ids(short.slots), ids(short.spares)]).toEqual([[0], [1, 2, 3]])
  const withNearMisses = draw(listOf('axy', 'love'), 0, 4, short)
  expect([ids(withNearMisses.slots), ids(withNearMisses.spares)]).toEqual([[0, 1, 2], [3]])
})

test('scrolling moves no slot past another, which would cost it the focus', () => {
  const list = listOf('abcdefgh')
  const middle = draw(list, 2, 4)
  expect(ids(draw(list, 3, 4, middle).slots)).toEqual([1, 2, 3, 4])
  const higher = draw(list, 1, 4, middle)
  expect([ids(higher.slots), higher.spares]).toEqual([[4, 0, 1, 2], []])
})

test.for([
  ['added above', 'xyabcdefgh', 4],
  ['deleted above', 'bcdefgh', 1],
  ['added below', 'abcdefghx', 2],
  ['all deleted', 'ab', 0],
])('the drawn rows are found again among rows %s', ([, rows, first]) => {
  expect(firstAmong(listOf(rows), draw(listOf('abcdefgh'), 2, 3))).toBe(first)
})

test('rows lie where they were measured, and the rest are estimated', () => {
  const layout = { first: 4, edges: [400, 450, 530], rowHeight: 60 }
  expect([0, 2, 5, 6, 8].map(row => topOfRow(layout, row))).toEqual([0, 200, 450, 530, 650])
  expect([-50, 399, 529, 600, 9999].map(y => rowAt(layout, 10, y))).toEqual([0, 3, 5, 7, 9])
})
