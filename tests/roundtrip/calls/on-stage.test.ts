import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { fetchSessionRequests, notifyNext, putBack } from '@app/queue/api'
import { createStageLink, fetchStage } from '@app/stage/api'
import { MINUTE } from '@domain/time'
import { openEvents, soon } from '../../support/live'
import { queueOfNames } from '../../support/named-queue'
import { addVenue, clientFor, newGuest, newHost } from '../../support/scene'
import { startServer } from '../../support/server'

/** The first of `names` has been called. */
async function setUp(names = 'A1 B1 C1') {
  const night = await queueOfNames(names)
  const { server, http, sessionId, ids } = night
  const { stageKey } = await createStageLink(http, night.venue.id)
  await notifyNext(http, { sessionId })
  const look = () => fetchStage(clientFor(server), stageKey)
  const inMinutes = minutes => new Date(server.context.now() + minutes * MINUTE).toISOString()
  return {
    ...night,
    stageKey,
    look,
    inMinutes,
    putOnStage: (name, more = {}) =>
      notifyNext(http, { sessionId, sungRequestId: ids[name], onStage: true, ...more }),
    takeBreak: minutes => http.put(`/sessions/${sessionId}/break`, { endsAt: inMinutes(minutes) }),
    mine: async name => (await night.singers[name].http.get('/requests', { mine: 1 })).items[0],
    onStage: async () =>
      (await fetchSessionRequests(http, sessionId)).filter(it => it.onStage).map(it => it.note),
  }
}

test('one tap puts the called singer on stage and calls the next a song ahead', async () => {
  const { ids, look, mine, putOnStage, onStage } = await setUp()
  expect((await mine('A')).call.songAhead).toBeUndefined()

  expect(await putOnStage('A1', { requestId: ids.B1 })).toMatchObject({
    id: ids.B1,
    status: 'upnext',
    onStage: false,
    call: { songAhead: true },
  })
  expect(await mine('A')).toMatchObject({ status: 'sung', onStage: true })
  expect(await look()).toMatchObject({
    singing: { singerName: 'A' },
    up: { singerName: 'B' },
    next: [{ singerName: 'C' }],
  })

  await putOnStage('B1')
  expect(await onStage()).toEqual(['B1'])
})

test('with nobody to call it succeeds, twice over, and a later call is still a song ahead', async () => {
  const { server, http, sessionId, ids, putOnStage, queueUp, onStage } = await setUp('A1')
  const singing = await putOnStage('A1')
  expect(singing).toMatchObject({ id: ids.A1, status: 'sung', onStage: true })
  expect(await putOnStage('A1')).toEqual(singing)

  await queueUp(await newGuest(server))
  expect((await notifyNext(http, { sessionId })).call.songAhead).toBe(true)
  expect(await onStage()).toEqual(['A1'])
})

test('a partner is called a song ahead, and is on stage, with their singer', async () => {
  const { server, singers, ids, putOnStage } = await setUp()
  const partner = await newGuest(server, 'Kim')
  await singers.B.http.patch(`/requests/${ids.B1}`, { partnerName: 'Kim' })
  const { secret } = await singers.B.http.post(`/requests/${ids.B1}/partner-link`)
  await partner.http.post(`/partner-links/${secret}/join`)
  const shared = async () => (await partner.http.get('/requests', { mine: 1 })).items[0]

  await putOnStage('A1')
  expect((await shared()).call.songAhead).toBe(true)
  await putOnStage('B1')
  expect(await shared()).toMatchObject({ status: 'sung', onStage: true })
})

test('a tap from a screen that is behind changes nothing', async () => {
  const { http, sessionId, ids, putOnStage, onStage, order } = await setUp()
  await expect(notifyNext(http, { sessionId, onStage: true })).rejects.toMatchObject({
    status: 400,
  })
  await expect(putOnStage('A1', { requestId: ids.C1 })).rejects.toMatchObject({
    code: 'queue_changed',
  })
  expect(await onStage()).toEqual([])

  await putOnStage('A1')
  await expect(putOnStage('A1')).rejects.toMatchObject({ code: 'already_up_next' })
  await http.patch(`/requests/${ids.B1}`, { status: 'cancelled' })
  await expect(putOnStage('B1')).rejects.toMatchObject({ code: 'not_up_next' })
  expect([await onStage(), await order()]).toEqual([['A1'], 'C1'])
})

test.each([
  ['a break', night => night.takeBreak(10)],
  ['the close', ({ http, sessionId }) => http.post(`/sessions/${sessionId}/close`)],
  ['15 minutes', ({ server, inMinutes }) => server.setTime(inMinutes(15))],
  ['Finished', ({ http, ids }) => http.delete(`/requests/${ids.A1}/on-stage`)],
  ['Put back', ({ http, ids }) => putBack(http, ids.A1, { id: randomUUID() })],
  [
    'marking the next sung',
    ({ http, ids }) => http.patch(`/requests/${ids.B1}`, { status: 'sung' }),
  ],
])('singing now ends with %s, and its singer is told', async (_name, end) => {
  const night = await setUp()
  await night.putOnStage('A1')
  night.server.setTime(night.inMinutes(14))
  expect(await night.onStage()).toEqual(['A1'])
  const { events } = await openEvents(night.server, { token: night.singers.A.token })

  await end(night)
  await soon(() => events).toContainEqual({ type: 'status' })
  expect(await night.onStage()).toEqual([])
  expect((await night.look()).singing).toBeNull()
  expect((await night.mine('B')).call.songAhead).toBeUndefined()
})

test('a break shows to singers and the stage, can be moved, and ends by the clock', async () => {
  const { server, venue, singers, stageKey, look, mine, inMinutes, takeBreak } = await setUp()
  const seen = async () => [
    (await look()).breakEndsAt,
    (await singers.C.http.get(`/venues/${venue.id}`)).session.breakEndsAt,
    (await mine('A')).call.breakEndsAt,
  ]
  await takeBreak(10)
  const { breakEndsAt } = await takeBreak(15)
  server.setTime(inMinutes(14))
  expect(await seen()).toEqual([breakEndsAt, breakEndsAt, breakEndsAt])

  const { events } = await openEvents(server, { stageKey })
  server.setTime(inMinutes(1))
  await soon(() => events.map(({ type }) => type)).toContain('queue')
  expect(await seen()).toEqual([undefined, undefined, undefined])
})

test.each([
  ['the host', ({ http, sessionId }) => http.delete(`/sessions/${sessionId}/break`)],
  ['the next call', night => night.putOnStage('A1')],
  ['the close', ({ http, sessionId }) => http.post(`/sessions/${sessionId}/close`)],
])('a break is ended by %s', async (_name, end) => {
  const night = await setUp()
  await night.takeBreak(10)
  await end(night)
  expect((await night.look()).breakEndsAt).toBeUndefined()
})

test('a break ends in the future, within two hours and before the close', async () => {
  const { server, takeBreak } = await setUp()
  await expect(takeBreak(-1)).rejects.toMatchObject({ status: 400 })
  await expect(takeBreak(121)).rejects.toMatchObject({ status: 400 })
  server.setTime('2027-01-09T00:55:00Z')
  await expect(takeBreak(10)).rejects.toMatchObject({ code: 'break_past_close' })
})

test('singers see who is on stage only where the queue is shown', async () => {
  const { http, venue, sessionId, singers, putOnStage } = await setUp()
  await putOnStage('A1')
  const read = () => singers.C.http.get(`/sessions/${sessionId}/current-turns`)
  await expect(read()).rejects.toMatchObject({ status: 403 })
  await http.patch(`/venues/${venue.id}`, { showQueue: true })
  expect(await read()).toMatchObject({ singing: { singerName: 'A' }, up: { singerName: 'B' } })
})

test('the stage numbers namesakes in the order that they first asked', async () => {
  const { server, look, request, queueUp, accept } = await setUp('A1 B1')
  const first = await request(await newGuest(server, 'John'))
  await queueUp(await newGuest(server, 'john'))
  await accept(first)
  expect((await look()).next.map(turn => turn.namesake)).toEqual([undefined, 2, 1])
})

test('before the night the stage says when requests open', async () => {
  const server = await startServer({ time: '2027-01-08T18:00:00Z' })
  const host = await newHost(server)
  const { stageKey } = await createStageLink(host.http, (await addVenue(host)).id)
  const { opens } = await fetchStage(clientFor(server), stageKey)
  expect(opens).toEqual({ at: '2027-01-08T19:30:00.000Z', utcOffsetMin: 0, twelveHour: false })

  server.setTime(opens.at)
  expect((await fetchStage(clientFor(server), stageKey)).opens).toBeUndefined()
})
