import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { MINUTE } from '@domain/time'
import { queueOf } from '@domain/turns'
import {
  addWalkUp,
  applyFairOrder,
  fetchSessionRequests,
  fetchSingers,
  notifyNext,
  putBack,
  reorderQueue,
  restoreQueue,
} from '../../mobile/src/api/calls/queue'
import { changeRequest, fetchMyRequests } from '../../mobile/src/api/calls/requests'
import { closeSession, fetchTonight, openRequests } from '../../mobile/src/api/calls/sessions'
import { refused } from '../support/refusal'
import { newGuest, openNight } from '../support/scene'
import { startServer } from '../support/server'

/** Queues requests named like "A1": singer A's first song. The name is kept in the note. */
async function queueOfNames(names) {
  const server = await startServer()
  const night = await openNight(server)
  const singers = {}
  const ids = {}
  for (const name of names.split(' ')) {
    singers[name[0]] ??= await newGuest(server, name[0])
    ids[name] = (await night.queueUp(singers[name[0]], Number(name[1]), { note: name })).id
  }
  const { http } = night.host
  const sessionId = night.session.id
  async function order() {
    const queue = queueOf(await fetchSessionRequests(http, sessionId))
    expect(queue.map(request => request.position)).toEqual(queue.map((_request, at) => at + 1))
    return queue.map(request => request.note).join(' ')
  }
  return { server, ...night, http, sessionId, singers, ids, order }
}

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

test('a no-show is put back where the host picks, as one row, and has not sung', async () => {
  const { http, sessionId, singers, ids, order } = await queueOfNames('A1 B1 C1')
  await notifyNext(http, { sessionId })
  const again = { id: randomUUID(), position: 2 }
  await putBack(http, ids.A1, again)
  await putBack(http, ids.A1, again)
  await refused(putBack(http, ids.A1, { id: randomUUID() }), 409)

  expect(await order()).toBe('B1 A1 C1')
  expect(await fetchMyRequests(singers.A.http)).toMatchObject([{ id: again.id, position: 2 }])
  expect(await fetchSingers(http, sessionId)).toMatchObject([
    { singerName: 'B' },
    { singerName: 'A', requestCount: 1, sungCount: 0 },
    { singerName: 'C' },
  ])
})

test('put back obeys the limit of three', async () => {
  const { http, singers, ids, request } = await queueOfNames('A1 A2 A3')
  await changeRequest(http, ids.A1, { status: 'rejected' })
  await request(singers.A, 4)
  await refused(putBack(http, ids.A1, { id: randomUUID() }), 409, /limit of 3/)
})

test('after a mistaken close, the same session reopens and the queue comes back', async () => {
  const { http, venue, sessionId, singers, ids, order, request, queueUp } =
    await queueOfNames('A1 B1 C1')
  await reorderQueue(http, sessionId, [ids.C1, ids.A1, ids.B1])
  await request(singers.A, 2)
  await closeSession(http, sessionId)
  expect(await fetchTonight(http, venue.id)).toMatchObject({ canReopen: true, restorable: 4 })

  expect(await openRequests(http, venue.id)).toMatchObject({ id: sessionId, state: 'open' })
  await queueUp(singers.B, 1, { note: 'B1-again' })
  await restoreQueue(http, sessionId)
  await restoreQueue(http, sessionId)
  expect(await order()).toBe('C1 A1 B1-again')
  expect(await fetchTonight(http, venue.id)).toMatchObject({
    counts: { pending: 1, accepted: 3 },
    restorable: 0,
  })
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
