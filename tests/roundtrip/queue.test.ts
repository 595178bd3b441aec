import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { MINUTE } from '@domain/time'
import { describeWait } from '@domain/wait'
import {
  addWalkUp,
  applyFairOrder,
  fetchSingers,
  moveRequest,
  notifyNext,
  reorderQueue,
} from '@app/queue/api'
import { changeRequest, fetchMyRequests } from '@app/requests/api'
import { queueOfNames } from '../support/named-queue'
import { refused } from '../support/refusal'

test('positions close up when a request leaves, and follow a move', async () => {
  const { http, singers, ids, order } = await queueOfNames('A1 B1 C1 D1')
  await changeRequest(singers.B.http, ids.B1, { status: 'cancelled' })
  expect(await order()).toBe('A1 C1 D1')
  await changeRequest(http, ids.D1, { position: 1 })
  expect(await order()).toBe('D1 A1 C1')
  expect(await changeRequest(http, ids.D1, { position: 99 })).toMatchObject({ position: 3 })
  expect(await order()).toBe('A1 C1 D1')
})

test('a reorder drops what was cancelled, and refuses to leave anyone out', async () => {
  const { http, sessionId, singers, ids, order } = await queueOfNames('A1 B1 C1')
  await changeRequest(singers.B.http, ids.B1, { status: 'cancelled' })
  await reorderQueue(http, sessionId, [ids.C1, ids.B1, ids.A1])
  expect(await order()).toBe('C1 A1')
  await refused(reorderQueue(http, sessionId, [ids.A1]), 409)
  expect(await order()).toBe('C1 A1')
})

test("a move from a stale screen keeps another device's reorder", async () => {
  const { http, sessionId, ids, order } = await queueOfNames('A1 B1 C1 D1')
  await reorderQueue(http, sessionId, [ids.D1, ids.A1, ids.B1, ids.C1])
  const up = { position: 2, aheadOf: ids.B1 }
  expect(await moveRequest(http, ids.C1, up)).toMatchObject({ position: 3 })
  await moveRequest(http, ids.C1, up)
  expect(await order()).toBe('D1 A1 C1 B1')

  // Already ahead of C, so moving up must not send it down.
  await moveRequest(http, ids.D1, { position: 3, aheadOf: ids.C1 })
  expect(await order()).toBe('D1 A1 C1 B1')
  await notifyNext(http, { sessionId })
  await refused(moveRequest(http, ids.D1, { position: 2 }), 409, /D is no longer in the queue/)
})

test('fair order has singers take turns, and counts whoever is up as having sung', async () => {
  const { http, sessionId, order } = await queueOfNames('A1 A2 A3 B1 B2 C1')
  await notifyNext(http, { sessionId })
  await applyFairOrder(http, sessionId)
  expect(await order()).toBe('B1 C1 A2 B2 A3')
})

test('two host devices calling at once call one singer and skip nobody', async () => {
  const { http, sessionId, ids, order } = await queueOfNames('A1 B1 C1')
  const twice = input => Promise.allSettled([notifyNext(http, input), notifyNext(http, input)])
  const statuses = results => results.map(result => result.reason?.status ?? 200).sort()

  expect(statuses(await twice({ sessionId, requestId: ids.A1 }))).toEqual([200, 409])
  const next = { sessionId, requestId: ids.B1, sungRequestId: ids.A1 }
  expect(statuses(await twice(next))).toEqual([200, 409])
  expect(await order()).toBe('C1')
})

test('a stale "mark sung and notify next" changes nothing', async () => {
  const { http, sessionId, singers, ids } = await queueOfNames('A1 B1 C1')
  await notifyNext(http, { sessionId })
  await refused(notifyNext(http, { sessionId, requestId: ids.C1, sungRequestId: ids.A1 }), 409)
  expect(await fetchMyRequests(singers.A.http)).toMatchObject([{ status: 'upnext' }])
})

test('a walk-up goes straight in, and the same name is the same singer', async () => {
  const { http, sessionId, songs, order } = await queueOfNames('A1')
  const walkUp = (singerName, song, note) =>
    addWalkUp(http, {
      id: randomUUID(),
      sessionId,
      songId: song.id,
      keyChange: 0,
      note,
      singerName,
    })
  expect(await walkUp('Jo', songs[0], 'J1')).toMatchObject({ walkUp: true, position: 2 })
  await walkUp('jo', songs[1], 'J2')
  await walkUp('A', songs[2], 'other-A')
  await applyFairOrder(http, sessionId)
  expect(await order()).toBe('A1 J1 other-A J2')
  expect(await fetchSingers(http, sessionId)).toHaveLength(3)
})

test('a walk-up that is corrected after a lost reply is there once, in its place', async () => {
  const { server, http, sessionId, songs, singers, order, queueUp } = await queueOfNames('A1')
  const first = {
    id: randomUUID(),
    sessionId,
    songId: songs[0].id,
    keyChange: 0,
    note: 'P1',
    singerName: 'Pta',
  }
  server.inject('lose-reply', /^PUT /)
  await expect(addWalkUp(http, first)).rejects.toMatchObject({ status: null })
  await queueUp(singers.A, 2, { note: 'A2' })

  const corrected = { ...first, singerName: 'Pat', songId: songs[1].id, keyChange: 2 }
  expect(await addWalkUp(http, corrected)).toMatchObject({ ...corrected, position: 2 })
  expect(await order()).toBe('A1 P1 A2')
  await refused(http.post('/queue/walk-up', first), 409)
})

test('a wait read nine minutes ago says what a new reading says', async () => {
  const { server, http, sessionId, singers } = await queueOfNames('A1 B1 C1 D1')
  const read = async () => (await fetchMyRequests(singers.C.http))[0]
  const waitsLater = async minutes => {
    const old = await read()
    server.setTime(server.context.now() + minutes * MINUTE)
    return [old, await read()].map(request => describeWait(request, server.context.now()))
  }
  expect(await waitsLater(9)).toEqual(['About 9 min', 'About 9 min'])
  await notifyNext(http, { sessionId })
  expect(await waitsLater(2)).toEqual(['About 7 min', 'About 7 min'])
})

test("the wait is learnt from tonight's pace", async () => {
  const { server, http, sessionId, singers } = await queueOfNames('A1 A2 A3 B1 B2 C1')
  const waitOfC = async () => {
    const [{ expectedAt }] = await fetchMyRequests(singers.C.http)
    return (Date.parse(expectedAt) - server.context.now()) / MINUTE
  }
  expect(await waitOfC()).toBeCloseTo(5 * 4.5, 0)

  let sungRequestId
  for (let turn = 0; turn < 4; turn++) {
    server.setTime(server.context.now() + 8 * MINUTE)
    sungRequestId = (await notifyNext(http, { sessionId, sungRequestId })).id
  }
  expect(await waitOfC()).toBeCloseTo((2 * (4.5 + 3 * 8)) / 4, 0)
})
