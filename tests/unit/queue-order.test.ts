import { expect, test } from 'vitest'
import { describeKey } from '@domain/key-change'
import { MINUTE, toInstant } from '@domain/time'
import { fairOrder } from '@domain/rotation'
import { averageTurn } from '@domain/estimate'
import { describeWait, USUAL_TURN } from '@domain/wait'

const entries = (names, entry) =>
  names
    .split(' ')
    .filter(Boolean)
    .map((name, index) => ({ name, patronId: name[0], ...entry(index + 1) }))

test.each([
  ['', 'A1 A2 A3 B1 B2 C1', 'A1 B1 C1 A2 B2 A3'],
  ['A1', 'A2 B1 C1', 'B1 C1 A2'],
  ['B1 A1', 'A2 A3 B2 B3 L1 L2 L3', 'L1 B2 A2 L2 B3 A3 L3'],
  ['', 'A1 B1 B2 A2', 'A1 B1 A2 B2'],
])('after "%s", fair order turns %s into %s', (sung, accepted, expected) => {
  const tonight = [
    ...entries(sung, turnAt => ({ status: 'sung', position: null, turnAt })),
    ...entries(accepted, position => ({ status: 'accepted', position, turnAt: null })),
  ]
  expect(fairOrder(tonight).map(entry => entry.name)).toEqual(expected.split(' '))
})

test('a break, or a host catching up on taps, does not count towards the pace', () => {
  expect(averageTurn([60 * MINUTE, 20 * MINUTE, 20 * MINUTE - 5000])).toBe(USUAL_TURN)
})

test.each([
  [-3, 'Any moment'],
  [4.4, 'About 4 min'],
  [22, 'About 20 min'],
  [59, 'About 1 h'],
  [76, 'About 1 h 15 min'],
])('a wait of %d minutes reads "%s"', (minutes, words) => {
  expect(describeWait({ expectedAt: toInstant(minutes * MINUTE), shortestWaitSec: 0 }, 0)).toBe(
    words,
  )
})

test.each([
  [2, '+2, two semitones higher'],
  [-1, '−1, one semitone lower'],
  [0, 'Original key'],
])('a key change of %d reads "%s"', (semitones, words) => {
  expect(describeKey(semitones)).toBe(words)
})
