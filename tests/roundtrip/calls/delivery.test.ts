import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { signOut } from '@app/account/api'
import { answerCall, confirmDelivery } from '@app/alerts/api'
import { callAgain } from '@app/queue/calling/api'
import { addWalkUp, putBack } from '@app/queue/api'
import { CONFIRM_WITHIN } from '../../../src/domain/call'
import { newDataFlags, serve } from '../../support/installation'
import { hostOf, phoneOf, soon } from '../../support/live'
import { clientFor, newGuest, newHost, openNight, PASSWORD, signUp } from '../../support/scene'
import { startServer } from '../../support/server'

async function queuedSinger(server, deviceOptions) {
  const night = await openNight(server)
  const singer = await signUp(server, 'patron', 'John')
  const request = await night.queueUp(singer, 0, { keyChange: 2 })
  const phone = await phoneOf(server, singer, deviceOptions)
  return { server, night, singer, request, phone, host: hostOf(server, night) }
}
const setUp = async deviceOptions => queuedSinger(await startServer(), deviceOptions)

async function secondSignIn(server, { user }) {
  const login = { email: user.email, password: PASSWORD }
  const { token } = await clientFor(server).post('/auth/login', login)
  return { token, user, http: clientFor(server, token) }
}
const passTime = (server, ms) => server.setTime(server.context.now() + ms)
const showsCall = phone => phone.showing.some(({ kind }) => kind === 'call')

test('a heads-up, then the call, then Delivered, then the answer', async () => {
  const { singer, request, phone, host } = await setUp()
  await soon(() => phone.raised.map(({ kind }) => kind)).toEqual(['top'])
  await host.callNext()
  await soon(host.progress).toBe('delivered')
  expect(phone.showing).toMatchObject([{ kind: 'call', body: 'Scarborough Fair, key +2' }])

  await answerCall(singer.http, request.id, 'coming')
  expect(await host.progress()).toBe('coming')
  await soon(() => phone.showing).toEqual([])
})

test('a call made while the connection is down is replayed', async () => {
  const { phone, host } = await setUp()
  phone.network.goDown()
  await host.callNext()
  expect(await host.progress()).toBe('sent')
  phone.network.restore()
  await soon(host.progress).toBe('delivered')
  expect(phone.calls()).toHaveLength(1)
})

test('a replay of a call that already sounded does not sound again', async () => {
  const { phone, host } = await setUp()
  await host.callNext()
  await soon(host.progress).toBe('delivered')
  phone.network.drop()
  await soon(() => phone.events.filter(({ type }) => type === 'upnext')).toHaveLength(2)
  expect(phone.calls()).toHaveLength(1)
})

test('a connection that dies silently is replaced, and the call arrives', async () => {
  const { phone, host } = await setUp()
  phone.network.silence()
  await host.callNext()
  await soon(host.progress).toBe('delivered')
  expect(phone.downs).toEqual(['silent'])
  expect(phone.calls()).toHaveLength(1)
})

test('a call survives the server being killed between the tap and the delivery', async () => {
  const flags = await newDataFlags()
  const { server, phone, host } = await queuedSinger(await serve(flags))
  phone.network.goDown()
  await host.callNext()
  await server.stop('SIGKILL')
  phone.network.restore()
  await serve([...flags, '--port', server.port])
  await soon(host.progress).toBe('delivered')
  expect(phone.calls()).toHaveLength(1)
})

test('an unreached singer is flagged, and a call that has ended never arrives', async () => {
  const { server, night, request, phone, host } = await setUp()
  await night.queueUp(await newGuest(server), 1)
  phone.network.goDown()
  await host.callNext()
  passTime(server, CONFIRM_WITHIN)
  expect(await host.progress()).toBe('unconfirmed')

  await putBack(night.host.http, request.id, { id: randomUUID(), position: 1 })
  const headsUps = () => phone.raised.filter(({ key }) => !key.includes(request.id))
  phone.network.restore()
  await soon(headsUps).toHaveLength(1)
  expect(phone.calls()).toEqual([])
})

test('each device alerts once, even one that was away, and an answer stops them all', async () => {
  const { server, singer, request, phone, host } = await setUp()
  const tablet = await phoneOf(server, await secondSignIn(server, singer))
  tablet.network.goDown()
  await host.callNext()
  await soon(host.progress).toBe('delivered')
  tablet.network.restore()
  await soon(() => showsCall(tablet)).toBe(true)

  await answerCall(singer.http, request.id, 'declined')
  await soon(() => [phone, tablet].some(showsCall)).toBe(false)
  expect([phone.calls().length, tablet.calls().length]).toEqual([1, 1])
  expect(await host.progress()).toBe('declined')
})

test('of two singers called John, each gets only his own call', async () => {
  const { server, night, request, phone, host } = await setUp()
  const otherJohn = await newGuest(server, 'John')
  const otherRequest = await night.queueUp(otherJohn, 0)
  const otherPhone = await phoneOf(server, otherJohn)
  for (let turn = 0; turn < 2; turn++) {
    await host.callNext()
    await soon(host.progress).toBe('delivered')
  }
  const callsTo = ({ events }) => events.flatMap(({ requestId }) => requestId ?? [])
  expect([callsTo(phone), callsTo(otherPhone)]).toEqual([[request.id], [otherRequest.id]])
})

test('with permission denied, a call in a pocket is not Delivered until it is seen', async () => {
  const { server, singer, phone, host } = await setUp({ granted: false, inFront: false })
  await soon(() => host.reach(singer)).toBe('muted')
  await host.callNext()
  await soon(() => showsCall(phone)).toBe(true)
  passTime(server, CONFIRM_WITHIN)
  expect(await host.progress()).toBe('unconfirmed')

  phone.inFront = true
  phone.presenter.cameToFront()
  await soon(host.progress).toBe('delivered')
})

test('a device that signed out gets no more, while the other still does', async () => {
  const { server, singer, phone, host } = await setUp()
  const tablet = await phoneOf(server, await secondSignIn(server, singer))
  await Promise.all([phone.push.register(), tablet.push.register(), tablet.push.register()])
  await signOut(singer.http)
  await host.callNext()
  await soon(host.progress).toBe('delivered')
  await soon(() => phone.downs).toContain('refused')

  expect(phone.events.map(({ type }) => type)).toEqual(['ready'])
  expect(tablet.downs).toEqual([])
  expect(await server.context.db.selectFrom('devices').selectAll().execute()).toHaveLength(1)
})

test('Call again sounds again, and needs an acknowledgement of its own', async () => {
  const { server, night, singer, request, phone, host } = await setUp()
  const { call } = await host.callNext()
  await soon(host.progress).toBe('delivered')
  phone.network.goDown()
  passTime(server, -CONFIRM_WITHIN)
  await callAgain(night.host.http, request.id)
  await confirmDelivery(singer.http, request.id, call.calledAt)
  expect(await host.progress()).toBe('sent')

  phone.network.restore()
  await soon(host.progress).toBe('delivered')
  expect(phone.calls()).toHaveLength(2)
  expect(phone.showing).toHaveLength(1)
})

test('only the singer acknowledges or answers, and only their host calls again', async () => {
  const { server, night, singer, request, phone, host } = await setUp()
  await expect(answerCall(singer.http, request.id, 'coming')).rejects.toMatchObject({ status: 409 })
  phone.network.goDown()
  const { call } = await host.callNext()
  const stranger = await newHost(server)
  for (const refused of [
    () => confirmDelivery(stranger.http, request.id, call.calledAt),
    () => answerCall(night.host.http, request.id, 'coming'),
    () => callAgain(stranger.http, request.id),
  ]) {
    await expect(refused()).rejects.toMatchObject({ status: 404 })
  }
  expect((await host.upNext()).call).toEqual(call)
})

test('a walk-up is called aloud', async () => {
  const server = await startServer()
  const night = await openNight(server)
  const host = hostOf(server, night)
  const { id } = await addWalkUp(night.host.http, {
    id: randomUUID(),
    sessionId: night.session.id,
    songId: night.songs[0].id,
    keyChange: 0,
    note: '',
    singerName: 'Pat',
  })
  await host.callNext()
  expect(await host.progress()).toBe('aloud')
  await expect(callAgain(night.host.http, id)).rejects.toMatchObject({ code: 'walk_up' })
})
