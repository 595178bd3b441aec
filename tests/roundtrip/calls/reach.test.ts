import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { fetchReach, sendMessage } from '@app/queue/calling/api'
import { blockPatron } from '@app/queue/api'
import { MESSAGE_LIFETIME } from '../../../src/domain/call'
import { MINUTE } from '../../../src/domain/time'
import { readPresence } from '../../../src/server/live/presence'
import { hostOf, openEvents, phoneOf, soon } from '../../support/live'
import { newGuest, newHost, openNight } from '../../support/scene'
import { startServer } from '../../support/server'

async function setUp() {
  const server = await startServer()
  const night = await openNight(server)
  const [alex, sam] = [await newGuest(server), await newGuest(server, 'Sam')]
  await night.request(alex)
  await night.request(sam, 1)
  const send = message =>
    sendMessage(night.host.http, night.session.id, { id: randomUUID(), ...message })
  return { server, night, alex, sam, send, host: hostOf(server, night) }
}
const messagesTo = ({ events }) => events.flatMap(({ message }) => message?.text ?? [])

test('reach follows the device, and the host is told of each change', async () => {
  const { server, night, alex, host } = await setUp()
  const listening = { urgent: false, canAlert: true, venueIds: [] }
  const { events } = await openEvents(server, { token: night.host.token, listening })
  expect(await host.reach(alex)).toBe('away')

  const phone = await phoneOf(server, alex)
  await soon(() => events).toContainEqual({ type: 'reach', sessionId: night.session.id })
  expect(await host.reach(alex)).toBe('reachable')
  phone.push.connection.listen({ canAlert: false })
  await soon(() => host.reach(alex)).toBe('muted')
  phone.network.goDown()
  await soon(() => host.reach(alex)).toBe('away')
})

test('another server shares reach and calls, and stops vouching when its lease runs out', async () => {
  const { server, night, alex, host } = await setUp()
  const other = await startServer({ store: borrow(server.context.store) })
  const phone = await phoneOf(other, alex)
  await soon(() => host.reach(alex)).toBe('reachable')
  await night.queueUp(alex, 2)
  await host.callNext()
  await soon(host.progress).toBe('delivered')
  expect(phone.calls()).toHaveLength(1)

  const { db, now } = server.context
  expect(await readPresence(db, now() + MINUTE, [alex.user.id])).toEqual(new Map())
  await server.context.command(command => command.db.deleteFrom('servers').execute())
  await soon(() => host.reach(alex)).toBe('reachable')
})

/** The same database, which its owner closes. */
const borrow = store => ({
  db: store.db,
  transact: work => store.transact(work),
  onNotice: listener => store.onNotice(listener),
  onGap: listener => store.onGap(listener),
  close: async () => undefined,
})

test('a message goes to one singer or to all, once, and says how many are in reach', async () => {
  const { server, alex, sam, send, host } = await setUp()
  const phone = await phoneOf(server, alex)
  await soon(() => host.reach(alex)).toBe('reachable')

  const toAll = { id: randomUUID(), text: 'Back in 10' }
  expect(await send(toAll)).toEqual({ recipients: 2, reachable: 1 })
  await send(toAll)
  await send({ text: 'Only Sam', patronId: sam.user.id })
  await send({ text: 'Only Alex', patronId: alex.user.id })
  await soon(() => messagesTo(phone)).toEqual(['Back in 10', 'Only Alex'])

  const latecomer = await phoneOf(server, sam)
  await soon(() => messagesTo(latecomer).sort()).toEqual(['Back in 10', 'Only Sam'])
})

test('every missed message arrives, in order and with the time that it was sent', async () => {
  const { server, alex, send } = await setUp()
  const texts = ['One', 'Two', 'Three', 'Four', 'Five', 'Six']
  for (const text of texts) {
    await send({ text })
    server.setTime(server.context.now() + MINUTE)
  }
  const phone = await phoneOf(server, alex)
  await soon(() => messagesTo(phone)).toEqual(texts)
  const ages = phone.showing.flatMap(({ sentAt }) =>
    sentAt ? Math.floor((server.context.now() - Date.parse(sentAt)) / MINUTE) : [],
  )
  expect(ages).toEqual([6, 5, 4, 3, 2, 1])
})

test('an old message is not replayed', async () => {
  const { server, alex, send } = await setUp()
  await send({ text: 'Old news' })
  server.setTime(server.context.now() + MESSAGE_LIFETIME - MINUTE)
  await send({ text: 'Still true' })
  server.setTime(server.context.now() + 2 * MINUTE)
  const phone = await phoneOf(server, alex)
  await soon(() => messagesTo(phone)).toEqual(['Still true'])
})

test("a host reaches only tonight's own singers, and not a blocked one", async () => {
  const { server, night, sam, send } = await setUp()
  const stranger = await newHost(server)
  const notFound = { status: 404 }
  await expect(send({ text: 'Hi', patronId: stranger.user.id })).rejects.toMatchObject(notFound)
  await expect(fetchReach(stranger.http, night.session.id)).rejects.toMatchObject(notFound)
  await expect(
    sendMessage(stranger.http, night.session.id, { id: randomUUID(), text: 'Hi' }),
  ).rejects.toMatchObject(notFound)
  await expect(send({ text: 'x'.repeat(141) })).rejects.toThrow('at most 140 characters')

  await blockPatron(night.host.http, sam.user.id)
  expect(await send({ text: 'Hi' })).toMatchObject({ recipients: 1 })
})
