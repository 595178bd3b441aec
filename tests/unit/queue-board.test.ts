import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { applyChange, hasHappened, moveTo } from '@app/queue/changes'
import { boardOf, shiftedKeys } from '@app/queue/board'
import { edgeSpeed, landingPosition, stepAside } from '@app/queue/list/drag-geometry'
import {
  describeHeldChanges,
  mainAction,
  outcomeOf,
  placeWords,
  remarksOn,
} from '@app/queue/wording'
import { singerNames } from '@app/queue/singer-names'
import { singerRows } from '@app/queue/singers/singer-rows'
import { callProgress } from '../../src/domain/call'
import { queueOf } from '../../src/domain/queue'

let made = 0
const slip = (id, status, fields = {}) => ({
  id,
  status,
  patronId: `patron-${id}`,
  singerName: id,
  songSnapshot: { artist: 'Traditional', title: `Song of ${id}`, code: null },
  keyChange: 0,
  note: '',
  position: null,
  changedFrom: null,
  repeat: null,
  createdAt: new Date(++made * 1000).toISOString(),
  updatedAt: new Date(made * 1000).toISOString(),
  ...fields,
})
const queued = (...ids) => ids.map((id, index) => slip(id, 'accepted', { position: index + 1 }))
const order = requests => queueOf(requests).map(request => request.id)

describe('a change shown before the server answers', () => {
  const night = [slip('up', 'upnext'), ...queued('a', 'b', 'c'), slip('new', 'pending')]

  test('accepting appends', () => {
    const accept = { kind: 'status', requestId: 'new', status: 'accepted' }
    expect(order(applyChange(night, accept))).toEqual(['a', 'b', 'c', 'new'])
  })

  test('one step marks the singer sung and calls the next', () => {
    const after = applyChange(night, { kind: 'notify', requestId: 'a', sungRequestId: 'up' })
    expect(after.map(({ status, position }) => [status, position])).toEqual([
      ['sung', null],
      ['upnext', null],
      ['accepted', 1],
      ['accepted', 2],
      ['pending', null],
    ])
  })

  test('a call that the server has not confirmed is not said to be sent', () => {
    const [called] = applyChange([slip('a', 'accepted', { call: null })], {
      kind: 'notify',
      requestId: 'a',
    })
    expect(callProgress(called, 0)).toBe('sending')
  })

  test('a request that was cancelled meanwhile stays cancelled', () => {
    const requests = [slip('gone', 'cancelled')]
    expect(
      applyChange(requests, { kind: 'status', requestId: 'gone', status: 'accepted' }),
    ).toEqual(requests)
  })

  test('positions stay 1..n, and showing a change twice is showing it once', () => {
    const ids = night.map(request => request.id)
    const requestId = fc.constantFrom(...ids)
    const status = fc.constantFrom('accepted', 'rejected', 'cancelled', 'sung')
    const change = fc.oneof(
      fc.record({ kind: fc.constant('status'), requestId, status }),
      fc
        .tuple(requestId, fc.integer({ min: 1, max: 3 }))
        .map(move => moveTo(['a', 'b', 'c'], ...move)),
      fc.record({ kind: fc.constant('notify'), requestId }),
    )
    const holds = changes => {
      const after = changes.reduce(applyChange, night)
      const positions = after.map(request => request.position).filter(Boolean)
      expect(positions.sort()).toEqual(order(after).map((_, index) => index + 1))
      expect(applyChange(after, changes.at(-1))).toEqual(after)
    }
    fc.assert(fc.property(fc.array(change, { minLength: 1 }), holds), { seed: 7 })
  })

  test('a move takes one request to its position', () => {
    const after = (...move) => order(applyChange(night, moveTo(['a', 'b', 'c'], ...move))).join('')
    expect([after('c', 1), after('c', 2), after('a', 2), after('a', 3)]).toEqual([
      'cab',
      'acb',
      'bac',
      'bca',
    ])
  })

  test('a move made on an older order lets no other request pass another', () => {
    const ids = ['a', 'b', 'c', 'd', 'e']
    const holds = (stored, requestId, position) => {
      const change = moveTo(ids, requestId, position)
      const after = applyChange(queued(...stored), change)
      const others = list => list.filter(id => id !== requestId)
      expect(others(order(after))).toEqual(others(stored))
      expect(hasHappened(after, change)).toBe(true)
    }
    const stored = fc.shuffledSubarray(ids, { minLength: 5 })
    fc.assert(fc.property(stored, fc.constantFrom(...ids), fc.integer({ min: 1, max: 5 }), holds), {
      seed: 7,
    })
  })
})

describe('which rows a change would move', () => {
  const waiting = slip('first', 'pending')
  const [top, second, third] = queued('a', 'b', 'c')
  const night = [waiting, top, second, third]
  const moved = (after, sideBySide, before = night) =>
    [...shiftedKeys(boardOf(before, sideBySide), boardOf(after, sideBySide))].sort()

  test('an arrival pushes the queue on a phone, and nothing side by side', () => {
    const after = [...night, slip('late', 'pending')]
    expect(moved(after, false)).toEqual(['a', 'b', 'c', 'late', 'queueHeading'])
    expect(moved(after, true)).toEqual([])
    expect(moved([waiting], true, [])).toEqual([])
  })

  test('a cancel or a new note moves that row and those below it', () => {
    expect(moved([waiting, top, third], true)).toEqual(['b', 'c'])
    expect(moved([waiting, top, { ...second, note: 'Duet' }, third], true)).toEqual(['b', 'c'])
  })

  test('a new wait estimate moves nothing', () => {
    expect(
      moved(
        night.map(request => ({ ...request, expectedAt: 'later' })),
        false,
      ),
    ).toEqual([])
  })

  test('what is kept back is named', () => {
    expect(describeHeldChanges(night, [...night, slip('late', 'pending')])).toBe(
      'Show 1 new request',
    )
    expect(describeHeldChanges(night, [top])).toBe('Show changes')
  })
})

describe('dragging', () => {
  const heights = [100, 40, 200, 100]
  const spanAt = position => ({
    y: heights.slice(0, position - 1).reduce((sum, height) => sum + height, 0),
    height: heights[position - 1],
  })

  test.each([
    [100, 2],
    [51, 2],
    [49, 1],
    [-500, 1],
    [199, 2],
    [201, 3],
    [5000, 4],
  ])('the second of four uneven rows, held at %i, lands at %i', (y, position) => {
    expect(landingPosition({ y, height: 40 }, 2, 4, spanAt)).toBe(position)
  })

  test('only the rows that it has passed step aside', () => {
    const steps = drag => [1, 2, 3, 4].map(position => stepAside(position, { ...drag, height: 40 }))
    expect(steps({ from: 2, to: 4 })).toEqual([0, 0, -40, -40])
    expect(steps({ from: 3, to: 1 })).toEqual([40, 40, 0, 0])
  })

  test('the list scrolls at the edge that the row was moved towards', () => {
    const direction = (y, travelled) => Math.sign(edgeSpeed({ y, height: 80 }, 600, travelled)) || 0
    expect([direction(0, -100), direction(250, -100), direction(520, 100)]).toEqual([-1, 0, 1])
    expect([direction(520, 0), direction(520, -30)]).toEqual([0, 0])
  })
})

describe('what the screen says', () => {
  const action = requests => mainAction(boardOf(requests, false))

  test('the main button names its singer and carries their request', () => {
    expect(action([])).toEqual({ label: 'Notify next' })
    expect(action(queued('Ann', 'Bo'))).toEqual({
      label: 'Notify next: Ann',
      next: 'Ann',
      change: { kind: 'notify', requestId: 'Ann' },
    })
    expect(action([slip('Cy', 'upnext'), ...queued('Ann')])).toEqual({
      label: 'Mark sung and notify Ann',
      next: 'Ann',
      change: { kind: 'notify', requestId: 'Ann', sungRequestId: 'Cy' },
    })
    expect(action([slip('Cy', 'upnext')])).toEqual({
      label: 'Mark sung',
      change: { kind: 'status', requestId: 'Cy', status: 'sung' },
    })
  })

  test('a row says what changed and what repeats', () => {
    const [key, note] = [
      { keyChange: { from: -1, by: 'patron' } },
      { note: { from: 'Slow', by: 'patron' } },
    ]
    expect(remarksOn(slip('a', 'pending', { keyChange: 2, note: 'Slow', edits: key }))).toEqual({
      changes: ['Key changed from −1'],
      repeat: null,
    })
    expect(remarksOn(slip('a', 'pending', { keyChange: -1, edits: note, repeat: 'sung' }))).toEqual(
      {
        changes: ['Note removed'],
        repeat: 'Sung tonight',
      },
    )
  })

  test('a finished request says how it ended', () => {
    expect(outcomeOf({ status: 'rejected', rejectReason: 'Too long' })).toBe('Rejected: Too long')
    expect(outcomeOf({ status: 'cancelled', cancelledBy: 'patron' })).toBe(
      'Cancelled by the singer',
    )
    expect(outcomeOf({ status: 'cancelled', cancelledBy: 'host' })).toBe('Removed')
  })

  test('a position is given by its neighbour', () => {
    const { queue } = boardOf(queued('Ann', 'Bo'), false)
    expect([1, 3].map(position => placeWords(queue, position))).toEqual([
      'First, before Ann',
      'After Bo',
    ])
  })

  test('namesakes are numbered by who asked first, whatever the order of the list', () => {
    const john = (id, patronId, singerName) => slip(id, 'pending', { patronId, singerName })
    const requests = [
      john('1', 'x', 'John'),
      john('2', 'y', 'john'),
      john('3', 'x', 'John'),
      john('4', 'z', 'Jo'),
    ]
    expect(requests.map(singerNames(requests.toReversed()))).toEqual([
      'John (1)',
      'john (2)',
      'John (1)',
      'Jo',
    ])
  })

  test("the singer list gives each singer's counts and soonest song", () => {
    const requests = [
      slip('x', 'pending', { patronId: 'ann' }),
      slip('y', 'accepted', { patronId: 'ann', position: 2 }),
    ]
    const singers = [
      { patronId: 'ann', singerName: 'Ann', requestCount: 2, sungCount: 0 },
      { patronId: 'bo', singerName: 'Bo', requestCount: 1, sungCount: 1 },
    ]
    expect(singerRows(singers, requests).map(({ counts, next }) => [counts, next])).toEqual([
      ['2 requests · 0 sung', 'Song of y · position 2'],
      ['1 request · 1 sung', 'Nothing waiting'],
    ])
  })
})
