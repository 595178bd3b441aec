import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { queueOf } from '@domain/queue'
import { fairOrder, fairPositionAmong, roundsOf } from '@domain/rotation'
import { HOUR, MINUTE, toInstant } from '@domain/time'
import { estimateWait } from '@domain/estimate'
import { describeWait, forecastOf } from '@domain/wait'

const split = names => names.split(' ').filter(Boolean)

/** Songs are named like "A1". The last of `turns` is up next. */
const nightOf = (turns, queue) => [
  ...turns.map((id, index) => ({
    id,
    patronId: id[0],
    status: index === turns.length - 1 ? 'upnext' : 'sung',
    position: null,
    turnAt: index + 1,
  })),
  ...queue.map((id, index) => ({
    id,
    patronId: id[0],
    status: 'accepted',
    position: index + 1,
    turnAt: null,
  })),
]

const accept = (turns, queue, id) =>
  queue.toSpliced(fairPositionAmong(nightOf(turns, queue), id[0]) - 1, 0, id)

test.each([
  ['', '', 'A1 A2 A3 B1 B2 C1', 'A1 B1 C1 A2 B2 A3'],
  ['A1', 'A2', 'B1 C1', 'B1 C1 A2'],
  ['A1', 'A2', 'B1 B2', 'B1 A2 B2'],
  ['B1 A1', 'B2 A2 B3 A3', 'L1 L2 L3', 'L1 B2 A2 L2 B3 A3 L3'],
  // The host moved a second song up, and then a first song to the bottom.
  ['', 'A1 A2 B1 C1', 'D1', 'A1 A2 B1 C1 D1'],
  ['', 'A1 C1 A2 C2 A3 C3 B1', 'D1', 'A1 C1 D1 A2 C2 A3 C3 B1'],
])('after "%s", with "%s" waiting, accepting %s gives %s', (turns, queue, accepted, expected) => {
  const after = split(accepted).reduce((now, id) => accept(split(turns), now, id), split(queue))
  expect(after).toEqual(split(expected))
})

describe('for any night', () => {
  const singer = fc.constantFrom(...'ABCDEFGHIJKL')
  const named = from => singers => singers.map((letter, index) => `${letter}${from + index}`)
  const turns = fc.array(singer, { maxLength: 12 }).map(named(100))
  const queue = fc.array(singer, { maxLength: 40, size: 'max' }).map(named(200))
  const holds = check =>
    fc.assert(fc.property(turns, queue, singer, fc.nat(40), check), { seed: 14, numRuns: 300 })
  const fairly = (sung, waiting) => fairOrder(nightOf(sung, waiting)).map(({ id }) => id)

  test('accepting one by one gives the order that Fair order would', () => {
    holds((sung, songs) => {
      expect(songs.reduce((now, id) => accept(sung, now, id), [])).toEqual(fairly(sung, songs))
    })
  })

  test("whatever the host's order, a new song stays behind its singer's others", () => {
    holds((sung, waiting, patronId) => {
      const after = accept(sung, waiting, `${patronId}-new`)
      expect(after.findLast(id => id[0] === patronId)).toBe(`${patronId}-new`)
    })
  })

  test('the end of the queue alone gives the same place, or says that it cannot', () => {
    holds((sung, waiting, patronId, rows) => {
      const night = nightOf(sung, waiting)
      const near = [patronId, ...waiting.slice(-1 - rows).map(id => id[0])]
      const some = night.filter(entry => near.includes(entry.patronId))
      expect([null, fairPositionAmong(night, patronId)]).toContain(
        fairPositionAmong(some, patronId),
      )
    })
  })

  test('nobody sings twice in a round', () => {
    holds((sung, waiting) => {
      const night = nightOf(sung, waiting)
      const rounds = roundsOf(night)
      const turnsTaken = queueOf(night).map(({ id }) => `${id[0]} ${rounds.get(id)}`)
      expect(new Set(turnsTaken).size).toBe(waiting.length)
    })
  })
})

test('whoever is up has had their turn in the first round', () => {
  const rounds = roundsOf(nightOf(['A1'], split('B1 C1 A2 B2 A3')))
  expect([...rounds.values()]).toEqual([1, 1, 2, 2, 3])
})

describe('waits', () => {
  const pace = { turnLength: 5 * MINUTE, currentTurnAt: null, newcomers: null }
  const minutesTo = (position, change) =>
    Date.parse(estimateWait(position, { ...pace, ...change }, 0).expectedAt) / MINUTE
  const allowance = (position, newcomers) =>
    minutesTo(position, { newcomers }) - minutesTo(position, {})

  test('count on the next three songs, and on a few of the rest dropping out', () => {
    expect([minutesTo(4, {}), minutesTo(24, {})]).toEqual([15, 110])
    expect(minutesTo(24, { callsAhead: true })).toBe(95)
  })

  test('allow for newcomers only behind the place where they would join', () => {
    const newcomers = { position: 6, lately: 2 }
    expect([allowance(5, newcomers), allowance(11, newcomers)]).toEqual([0, 10])
  })

  test('do not take the opening rush to last all night', () => {
    const rush = { position: 1, lately: 40 }
    expect([allowance(9, rush), allowance(40, rush)]).toEqual([10, 15])
  })

  const queueFor = length =>
    Array.from({ length }, (_song, index) => ({
      expectedAt: toInstant(index * 5 * MINUTE),
      shortestWaitSec: index * 5 * 60,
      closesAt: toInstant(HOUR),
    }))

  test('that run past the close say so, also when the host falls behind', () => {
    const [twelfth, thirteenth] = queueFor(13).slice(-2)
    expect(describeWait(twelfth, 0)).toBe('About 55 min')
    expect(describeWait(thirteenth, 0)).toBe('May not fit tonight')
    expect(describeWait(twelfth, 6 * MINUTE)).toBe('May not fit tonight')
  })

  test.each([
    [4, { finishAt: 20 * MINUTE, fitting: 4, isFull: false }],
    [12, { finishAt: HOUR, fitting: 12, isFull: true }],
    [15, { finishAt: 75 * MINUTE, fitting: 12, isFull: true }],
    [0, null],
  ])('give the finish of a queue of %d', (length, expected) => {
    expect(forecastOf(queueFor(length), 0)).toEqual(expected)
  })
})
