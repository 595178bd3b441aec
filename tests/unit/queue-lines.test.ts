import { expect, test } from 'vitest'
import { boardOf, findItems, hasNews } from '@app/queue/board'
import { applyChange } from '@app/queue/changes'

const at = minutes => new Date(minutes * 60_000).toISOString()
const request = (id, fields) => ({
  id,
  patronId: id[0],
  singerName: id[0],
  songSnapshot: { artist: 'Traditional', title: `Song ${id}` },
  status: 'pending',
  position: null,
  expectedAt: null,
  createdAt: at(0),
  ...fields,
})
const queued = (...ids) =>
  ids.map((id, index) =>
    request(id, { status: 'accepted', position: index + 1, expectedAt: at(5 * index) }),
  )
const listed = (requests, layout) =>
  boardOf(requests, false, layout).panes[0].map(({ key, kind, count }) =>
    kind === 'end' ? `end, ${count} late` : key,
  )
const queueLines = (...args) => listed(...args).slice(3)

test('a long inbox is folded, so that the queue starts at the same place', () => {
  const night = [...['P', 'Q', 'R', 'S'].map(id => request(id)), ...queued('A')]
  const below = ['inboxFold', 'queueHeading', 'A']
  expect(listed(night, { inboxRows: 2 })).toEqual(['inboxHeading', 'P', 'Q', ...below])
  expect(listed(night, { inboxRows: 2, inboxUnfolded: true })).toEqual([
    'inboxHeading',
    ...'PQRS',
    ...below,
  ])
})

test('lines mark the rounds and the end of the night', () => {
  const night = queued('A1', 'B1', 'A2', 'B2')
  expect(queueLines(night, { showsRounds: true, closesAt: at(15) })).toEqual([
    'round 1',
    'A1',
    'B1',
    'round 2',
    'A2',
    'end, 1 late',
    'B2',
  ])
  expect(queueLines(night, { closesAt: at(60) }).at(-1)).toBe('end, 0 late')
  expect(queueLines(night, { closesAt: at(0) })[0]).toBe('end, 4 late')
})

test('the end of the night stays put when a late row is moved to the top', () => {
  const move = { kind: 'move', requestId: 'C', move: { position: 1 } }
  expect(queueLines(applyChange(queued('A', 'B', 'C'), move), { closesAt: at(10) })).toEqual([
    'C',
    'A',
    'end, 1 late',
    'B',
  ])
})

test('an accept shows at once where the rotation will put it', () => {
  const accept = { kind: 'status', requestId: 'B1', status: 'accepted', position: 2 }
  const after = applyChange([...queued('A1', 'A2'), request('B1')], accept)
  expect(queueLines(after)).toEqual(['A1', 'B1', 'A2'])
})

test('a search finds a singer whatever the accents, and a song only failing that', () => {
  const board = boardOf(
    [
      request('1', { singerName: 'Zoë' }),
      request('2', { singerName: 'Ann', status: 'upnext' }),
      request('3', { songSnapshot: { artist: 'Traditional', title: 'Danny Boy' } }),
    ],
    true,
  )
  const found = query => findItems(board, query).map(item => item.request.id)
  expect(['ZOE ', 'ann', 'boy danny', 'xyz'].map(found)).toEqual([['1'], ['2'], ['3'], []])
})

test('a remark that follows from an accept is no news, and a cancel is', () => {
  const [first, second] = queued('A', 'B')
  expect(hasNews([first, second], [{ ...first, repeat: 'queued' }, second])).toBe(false)
  expect(hasNews([first, second], [first, { ...second, status: 'cancelled' }])).toBe(true)
})
