import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { confirmDelivery } from '@app/alerts/api'
import { sendMessage } from '@app/queue/calling/api'
import { setLastCall } from '@app/night/api'
import { CLOSE_CODES } from '../../../src/domain/events'
import { HOUR } from '../../../src/domain/time'
import { missedEvents } from '../../../src/server/night/calls'
import { LIMITS } from '../../../src/server/live/peer'
import { hostOf, openEvents, soon } from '../../support/live'
import { newGuest, openNight } from '../../support/scene'
import { startServer } from '../../support/server'

const READY = { type: 'ready' }
const STATUS = { type: 'status' }

async function setUp() {
  const server = await startServer()
  const night = await openNight(server)
  const singer = await newGuest(server)
  const connect = ({ token }, fields) => openEvents(server, { token, ...fields })
  return { server, night, singer, connect, host: hostOf(server, night) }
}

test('a client that sends only its token gets the basic events, and only its own', async () => {
  const { server, night, singer, connect, host } = await setUp()
  const bystander = await connect(await newGuest(server))
  const request = await night.request(singer)
  const [mine, hosts] = [await connect(singer), await connect(night.host)]
  await soon(() => host.reach(singer)).toBe('reachable')

  await night.accept(request)
  await sendMessage(night.host.http, night.session.id, { id: randomUUID(), text: 'Hello' })
  await host.callNext()

  const queue = { type: 'queue', sessionId: night.session.id }
  const upnext = { type: 'upnext', requestId: request.id }
  await soon(() => mine.events).toEqual([READY, STATUS, STATUS, upnext])
  await soon(() => hosts.events).toEqual([READY, queue, queue])
  expect(bystander.events).toEqual([READY])
})

test('a call is sent again on each connect until it is acknowledged', async () => {
  const { night, singer, connect, host } = await setUp()
  await night.queueUp(singer)
  const { id, call } = await host.callNext()
  for (let time = 0; time < 2; time++) {
    const { events } = await connect(singer)
    await soon(() => events).toEqual([READY, { type: 'upnext', requestId: id }])
  }

  await confirmDelivery(singer.http, id, call.calledAt)
  const { events } = await connect(singer)
  await night.queueUp(singer, 1)
  await soon(() => events).toContainEqual(STATUS)
  expect(events.map(({ type }) => type)).not.toContain('upnext')
})

test('a call from a night that ended during downtime is not sent again', async () => {
  const { server, night, singer, host } = await setUp()
  await night.queueUp(singer)
  await host.callNext()
  const missed = () => missedEvents(server.context, singer.user.id, false)
  expect(await missed()).toMatchObject([{ type: 'upnext' }])

  server.setTime(Date.parse(night.session.closesAt) + 3 * HOUR)
  expect(await missed()).toEqual([])
})

test('the app hears of the venues that it watches', async () => {
  const { night, singer, connect } = await setUp()
  const listening = { urgent: false, canAlert: true, venueIds: [night.venue.id] }
  const { events } = await connect(singer, { listening })
  await setLastCall(night.host.http, night.session.id, true)
  await soon(() => events).toContainEqual({ type: 'venue', venueId: night.venue.id })
})

test('deleting an account ends its connections', async () => {
  const { singer, connect } = await setUp()
  const { closed, events } = await connect(singer)
  await singer.http.delete('/me')
  expect(await closed).toBe(CLOSE_CODES.refused)
  expect(events).toEqual([READY])
})

test.each([
  ['an unknown token', '{"token":"nobody"}', CLOSE_CODES.refused],
  ['an unknown stage key', '{"stageKey":"nothing"}', CLOSE_CODES.refused],
  ['no token', '{}', CLOSE_CODES.badMessage],
  ['a token that is not text', '{"token":{}}', CLOSE_CODES.badMessage],
  ['null', 'null', CLOSE_CODES.badMessage],
  ['no JSON', 'hello', CLOSE_CODES.badMessage],
  ['too much', 'x'.repeat(LIMITS.messageBytes + 1), 1009],
])('a first message with %s ends the connection', async (_what, message, code) => {
  const { socket, closed, events } = await openEvents(await startServer())
  socket.send(message)
  expect(await closed).toBe(code)
  expect(events).toEqual([])
})

test('a client that floods is cut off', async () => {
  const { singer, connect } = await setUp()
  const { send, closed } = await connect(singer)
  for (let sent = 0; sent <= LIMITS.messagesPerWindow; sent++) send({ type: 'beat' })
  expect(await closed).toBe(CLOSE_CODES.overLimit)
})

test('one account cannot take every connection, but a whole bar on one address fits', async () => {
  const { server, singer, connect } = await setUp()
  const many = (count, open) => Promise.all(Array.from({ length: count }, open))
  await many(LIMITS.connectionsPerAccount, () => connect(singer))
  expect(await (await connect(singer)).closed).toBe(CLOSE_CODES.overLimit)

  const bar = await many(300, async () => connect(await newGuest(server)))
  expect(bar.flatMap(({ events }) => events)).toEqual(Array(300).fill(READY))
})
