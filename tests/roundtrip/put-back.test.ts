import { randomUUID } from 'node:crypto'
import { describe, expect, test } from 'vitest'
import * as queue from '@app/queue/api'
import { changeRequest, fetchMyRequests, fetchPastSongs, fetchRepeats } from '@app/requests/api'
import * as sessions from '@app/night/api'
import { singerNames } from '@app/queue/singer-names'
import { queueOfNames } from '../support/named-queue'
import { refused } from '../support/refusal'
import { newGuest } from '../support/scene'

const putBack = (http, requestId, fields = {}) =>
  queue.putBack(http, requestId, { id: randomUUID(), ...fields })

async function closeAndReopen({ http, sessionId }) {
  await sessions.closeSession(http, sessionId)
  await sessions.openSession(http, sessionId)
}

describe('put back', () => {
  test.each(['upnext', 'sung'])(
    'from %s goes where the host picks, as one row that has not been sung',
    async status => {
      const { http, sessionId, singers, ids, songs, order } = await queueOfNames('A1 B2 C2')
      await queue.notifyNext(http, { sessionId })
      await changeRequest(http, ids.A1, { status })
      const again = { id: randomUUID(), position: 2 }
      await putBack(http, ids.A1, again)
      await putBack(http, ids.A1, again)
      await refused(putBack(http, ids.A1), 409)

      expect(await order()).toBe('B2 A1 C2')
      expect(await fetchMyRequests(singers.A.http)).toMatchObject([{ ...again, repeat: null }])
      expect(await queue.fetchSingers(http, sessionId)).toMatchObject([
        { singerName: 'B' },
        { singerName: 'A', requestCount: 1, sungCount: 0 },
        { singerName: 'C' },
      ])
      expect(await fetchRepeats(http, sessionId)).toContainEqual({
        songId: songs[1].id,
        artist: 'Stephen Foster',
        title: 'Beautiful Dreamer',
        repeat: 'queued',
      })
    },
  )

  test('at the limit of three needs one of the singer’s own songs to give way', async () => {
    const { http, sessionId, singers, ids, order, queueUp } = await queueOfNames('A1 A2 A3 B1')
    await queue.notifyNext(http, { sessionId })
    await queueUp(singers.A, 4, { note: 'A4' })
    await refused(putBack(http, ids.A1), 409, /limit of 3/)
    await refused(putBack(http, ids.A1, { givesWayId: ids.B1 }), 409, /limit of 3/)

    await putBack(http, ids.A1, { position: 3, givesWayId: ids.A2 })
    expect(await order()).toBe('A3 B1 A1 A4')
  })

  test('cancels nothing once there is room', async () => {
    const { http, ids, order } = await queueOfNames('A1 A2 A3')
    await changeRequest(http, ids.A1, { status: 'rejected' })
    await putBack(http, ids.A1, { givesWayId: ids.A2 })
    expect(await order()).toBe('A2 A3 A1')
  })

  test('leaves the new request to say which key is remembered', async () => {
    const { http, singers, ids } = await queueOfNames('A1')
    await changeRequest(http, ids.A1, { status: 'rejected' })
    const { id } = await putBack(http, ids.A1)
    await changeRequest(singers.A.http, id, { keyChange: 3 })
    expect(await fetchPastSongs(singers.A.http)).toMatchObject([{ keyChange: 3 }])
  })

  test('refuses a blocked patron', async () => {
    const { http, singers, ids } = await queueOfNames('A1')
    await queue.blockPatron(http, singers.A.user.id)
    await refused(putBack(http, ids.A1), 409, /A is blocked/)
  })
})

test('namesakes keep their numbers through a put back and a restore', async () => {
  const night = await queueOfNames('A1')
  const { server, http, sessionId, request, queueUp } = night
  const johns = [await newGuest(server, 'John'), await newGuest(server, 'John')]
  const first = await queueUp(johns[0], 0)
  await queueUp(johns[1], 1)
  async function expectNumbersKept() {
    const nameOf = singerNames(await queue.fetchSessionRequests(http, sessionId))
    const names = johns.map(({ user }) => nameOf({ patronId: user.id, singerName: 'John' }))
    expect(names).toEqual(['John (1)', 'John (2)'])
  }

  await changeRequest(http, first.id, { status: 'cancelled' })
  await putBack(http, first.id)
  await expectNumbersKept()
  await closeAndReopen(night)
  await request(johns[0], 0)
  await queue.restoreQueue(http, sessionId)
  await expectNumbersKept()
})

describe('after a mistaken close', () => {
  test('the queue and the inbox come back, and who asked again has their old place once', async () => {
    const night = await queueOfNames('A1 B1 C1')
    const { http, venue, sessionId, singers, ids, order, request, queueUp } = night
    await queue.reorderQueue(http, sessionId, [ids.C1, ids.B1, ids.A1])
    await request(singers.A, 2)
    await closeAndReopen(night)
    expect(await sessions.fetchTonight(http, venue.id)).toMatchObject({ restorable: 4 })

    await queueUp(singers.C, 2, { note: 'C2' })
    await queueUp(singers.A, 1, { note: 'A1-again' })
    const again = await request(singers.B, 1, { note: 'B1-again' })
    await queue.restoreQueue(http, sessionId)
    await queue.restoreQueue(http, sessionId)
    expect(await order()).toBe('C1 B1-again A1-again C2')
    expect(await fetchMyRequests(singers.B.http)).toMatchObject([{ id: again.id, position: 2 }])
    expect(await sessions.fetchTonight(http, venue.id)).toMatchObject({
      counts: { pending: 1, accepted: 4 },
      restorable: 0,
    })
  })

  test('the offer leaves out the blocked, the limit and a song that has had its turn', async () => {
    const night = await queueOfNames('A1 B1 B2 C1')
    const { http, sessionId, singers, order, request, queueUp } = night
    await closeAndReopen(night)
    await queue.blockPatron(http, singers.A.user.id)
    for (const song of [3, 4]) await request(singers.B, song)
    await queueUp(singers.C, 1)
    await queue.notifyNext(http, { sessionId })

    const offer = { returning: 1, leftOut: 2, lastCall: false }
    expect(await queue.fetchRestoreOffer(http, sessionId)).toEqual(offer)
    await queue.restoreQueue(http, sessionId)
    expect(await order()).toBe('B1')
  })

  test('a second close keeps the offer, with Last call, and adds to it', async () => {
    const night = await queueOfNames('A1 B1 C1')
    const { http, venue, sessionId, singers, order, request, queueUp } = night
    await sessions.setLastCall(http, sessionId, true)
    await closeAndReopen(night)
    await queueUp(singers.C, 2, { note: 'C2' })
    await request(singers.B, 1, { note: 'B1-again' })
    await closeAndReopen(night)

    const offer = { returning: 4, leftOut: 0, lastCall: true }
    expect(await queue.fetchRestoreOffer(http, sessionId)).toEqual(offer)
    await queue.restoreQueue(http, sessionId)
    expect(await order()).toBe('A1 B1-again C1 C2')
    expect((await sessions.fetchTonight(http, venue.id)).session.lastCall).toBe(true)
  })

  test('starting afresh is saved', async () => {
    const night = await queueOfNames('A1')
    const { http, venue, sessionId, order } = night
    await closeAndReopen(night)
    await queue.startAfresh(http, sessionId)
    expect(await sessions.fetchTonight(http, venue.id)).toMatchObject({ restorable: 0 })
    await queue.restoreQueue(http, sessionId)
    expect(await order()).toBe('')
  })
})
