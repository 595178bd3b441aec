import { randomUUID } from 'node:crypto'
import { describe, expect, onTestFinished, test } from 'vitest'
import { changePassword, resetPassword } from '@app/account/api'
import { closeSession, fetchTonight, openSession, setLastCall } from '@app/night/api'
import {
  fetchOpenkjStatus,
  fetchTaken,
  listAgain,
  makeOpenkjKey,
  revokeOpenkjKey,
} from '@app/openkj/api'
import {
  fetchSessionRequests,
  moveRequest,
  notifyNext,
  putBack,
  restoreQueue,
} from '@app/queue/api'
import { skipNoShow } from '@app/queue/away/api'
import { changeRequest } from '@app/requests/api'
import { issueResetCode } from '../../src/server/accounts'
import { buildApp } from '../../src/server/app'
import { RATE_LIMITS } from '../../src/server/http/rate-limits'
import { connectOpenkj, openkjWith } from '../support/openkj'
import { addVenue, clientFor, newGuest, newHost, openNight, PASSWORD } from '../support/scene'
import { startServer } from '../support/server'

const isId = number => Number.isInteger(number) && number > 0 && number < 2 ** 31
const refused = text => ({ error: true, errorString: expect.stringContaining(text) })

async function startRig(options?) {
  const server = await startServer(options)
  const night = await openNight(server)
  const send = await connectOpenkj(server, night.host)
  const [{ venue_id }] = (await send('getVenues')).venues
  const list = async () => (await send('getRequests', { venue_id })).requests
  return {
    ...night,
    server,
    send: (command, fields = {}) => send(command, { venue_id, ...fields }),
    list,
    singers: async () => (await list()).map(({ singer }) => singer),
    serial: async () => (await send('getSerial')).serial,
    taken: () => fetchTaken(night.host.http, night.session.id),
    async join(name, song = 0, fields = {}) {
      const patron = await newGuest(server, name)
      return { ...(await night.queueUp(patron, song, fields)), patron }
    },
  }
}

describe('the key', () => {
  test('is stored hashed, is replaced by the next, and can be revoked', async () => {
    const server = await startServer()
    const host = await newHost(server)
    const first = await makeOpenkjKey(host.http)
    const stored = await server.context.db.selectFrom('openkjKeys').selectAll().execute()
    expect(JSON.stringify(stored)).not.toContain(first.key)
    expect((await fetchOpenkjStatus(host.http)).lastCalledAt).toBeNull()

    expect((await openkjWith(server, ` ${first.key}\n`)('getSerial')).serial).toSatisfy(isId)
    expect((await fetchOpenkjStatus(host.http)).lastCalledAt).toMatch(/^2027-01-08T20:3/)

    const second = await connectOpenkj(server, host)
    expect(await openkjWith(server, first.key)('getSerial')).toMatchObject(refused('wrong'))
    expect((await second('getSerial')).error).toBe(false)
    await revokeOpenkjKey(host.http)
    expect(await second('getSerial')).toMatchObject(refused('revoked'))
    expect((await fetchOpenkjStatus(host.http)).createdAt).toBeNull()
  })

  test('ends when the password is changed or reset, and the host is told why', async () => {
    const server = await startServer()
    const [host, other] = [await newHost(server), await newHost(server, 'Kim')]
    const others = await connectOpenkj(server, other)
    const ended = { createdAt: null, lastCalledAt: null, endedWithPassword: true }

    const first = await connectOpenkj(server, host)
    await changePassword(host.http, { currentPassword: PASSWORD, newPassword: 'another long one' })
    expect(await first('getSerial')).toMatchObject(refused('revoked'))
    expect(await fetchOpenkjStatus(host.http)).toMatchObject(ended)

    const second = await connectOpenkj(server, host)
    expect((await second('getSerial')).error).toBe(false)
    expect((await fetchOpenkjStatus(host.http)).endedWithPassword).toBe(false)
    const code = await server.context.command(command => issueResetCode(command, host.user.id))
    const reset = { email: host.user.email, code, password: PASSWORD }
    const { token } = await resetPassword(clientFor(server), reset)
    expect(await second('getSerial')).toMatchObject(refused('revoked'))
    expect(await fetchOpenkjStatus(clientFor(server, token))).toMatchObject(ended)
    expect((await others('getSerial')).error).toBe(false)
  })

  test('is no token, a token is no key, and it ends with its account', async () => {
    const { server, host, join, list } = await startRig()
    await join('Alex')
    await list()
    const { key } = await makeOpenkjKey(host.http)
    await expect(clientFor(server, key).get('/me')).rejects.toMatchObject({ status: 401 })
    for (const notKey of [host.token, '', undefined])
      expect(await openkjWith(server, notKey)('getVenues')).toMatchObject(refused('wrong'))

    await host.http.delete('/me')
    expect(await openkjWith(server, key)('getVenues')).toMatchObject(refused('wrong'))
  })

  test("reaches nothing of another host's", async () => {
    const { server, send, join, list } = await startRig()
    await join('Alex')
    const [{ request_id }] = await list()
    const [{ venue_id }] = (await send('getVenues')).venues
    const other = await connectOpenkj(server, (await openNight(server)).host)

    for (const command of ['getRequests', 'deleteRequest', 'clearRequests', 'setAccepting']) {
      const reply = await other(command, { venue_id, request_id, accepting: false })
      expect(reply).toEqual({ command, ...refused('not found') })
    }
    await other('deleteRequest', { venue_id: 0, request_id })
    expect(await list()).toHaveLength(1)
    expect((await send('getVenues')).venues).toMatchObject([{ accepting: true }])
  })
})

describe('the list', () => {
  test('has who is up and the queue, in order, with key and time', async () => {
    const { server, host, session, request, join, list, singers } = await startRig()
    const alex = await join('Alex', 0, { keyChange: 2 })
    await join('Bo', 1)
    const cy = await join('Cy', 2, { keyChange: -3 })
    await request(await newGuest(server, 'Pending'))
    expect((await list())[0]).toEqual({
      request_id: expect.toSatisfy(isId),
      artist: 'Traditional',
      title: 'Scarborough Fair',
      singer: 'Alex',
      key_change: 2,
      request_time: Math.floor(Date.parse(alex.createdAt) / 1000),
    })

    await notifyNext(host.http, { sessionId: session.id })
    await moveRequest(host.http, cy.id, { position: 1 })
    expect(await singers()).toEqual(['Alex', 'Cy', 'Bo'])
    await changeRequest(host.http, alex.id, { status: 'sung' })
    expect(await singers()).toEqual(['Cy', 'Bo'])
  })

  test('has approved names only, and the first of two namesakes keeps theirs', async () => {
    const { host, join, singers } = await startRig()
    await join('John')
    await join('john', 1)
    const duet = await join('Alex', 2, { partnerName: 'Sam' })
    await changeRequest(duet.patron.http, duet.id, { singerName: 'Rude', partnerName: 'Ruder' })
    expect(await singers()).toEqual(['John', 'john (2)', 'Alex & Sam'])
    await changeRequest(host.http, duet.id, { singerName: 'Rude' })
    expect((await singers())[2]).toBe('Rude & Sam')
  })

  test('a new key alone is a new id, and a delete of the old id leaves it there', async () => {
    const { send, join, list, taken } = await startRig()
    const { id, patron } = await join('Alex')
    const [before] = await list()
    await changeRequest(patron.http, id, { keyChange: 2 })
    const [after] = await list()
    expect(after.key_change).toBe(2)
    expect(after.request_id).not.toBe(before.request_id)

    expect((await send('deleteRequest', before)).error).toBe(false)
    expect(await list()).toEqual([after])
    expect(await taken()).toEqual([])
  })

  test('a delete or clear changes no request, and spares one that OpenKJ has not had', async () => {
    const { host, session, send, join, list, singers, taken } = await startRig()
    const [alex, bo] = [await join('Alex'), await join('Bo', 1)]
    await send('deleteRequest', (await list())[0])
    expect(await singers()).toEqual(['Bo'])

    await join('Cy', 2)
    await send('clearRequests')
    expect(await singers()).toEqual(['Cy'])
    expect((await taken()).map(row => row.requestId).sort()).toEqual([alex.id, bo.id].sort())
    expect(await fetchSessionRequests(host.http, session.id)).toMatchObject(
      [1, 2, 3].map(position => ({ status: 'accepted', position })),
    )

    await listAgain(host.http, alex.id)
    expect(await singers()).toEqual(['Alex', 'Cy'])
  })

  test('one that was taken returns for a new key or song, but not for a note or name', async () => {
    const { host, songs, send, join, list, taken } = await startRig()
    const { id, patron } = await join('Alex')
    const [seen] = await list()
    // Changed after OpenKJ's last look, so the host took it in the old key.
    await changeRequest(patron.http, id, { keyChange: 2 })
    await send('deleteRequest', seen)
    expect(await taken()).toMatchObject([{ requestId: id, keyChange: 0 }])
    expect(await list()).toMatchObject([{ key_change: 2 }])

    await send('clearRequests')
    await changeRequest(host.http, id, { note: 'Loud', singerName: 'Alexa' })
    expect(await list()).toEqual([])
    await changeRequest(patron.http, id, { songId: songs[3].id })
    expect(await list()).toMatchObject([{ title: 'Amazing Grace', singer: 'Alexa' }])
  })

  test('a clear does not count one that had left the list, and a late delete does', async () => {
    const { host, send, join, list, taken } = await startRig()
    const [alex, bo] = [await join('Alex'), await join('Bo', 1)]
    const [, boListed] = await list()
    for (const { id } of [alex, bo]) await changeRequest(host.http, id, { status: 'cancelled' })
    await send('deleteRequest', boListed)
    await send('clearRequests')
    expect(await taken()).toMatchObject([{ requestId: bo.id }])
  })

  test('a skipped singer is not sent twice', async () => {
    const { host, session, send, join, list, singers, taken } = await startRig()
    const alex = await join('Alex')
    await join('Bo', 1)
    await send('deleteRequest', (await list())[0])
    await notifyNext(host.http, { sessionId: session.id })
    const { putBack: again } = await skipNoShow(host.http, alex.id)
    expect(await singers()).toEqual(['Bo'])
    expect(await taken()).toContainEqual(expect.objectContaining({ requestId: again.id }))
  })

  test('Put back lists a request again, and a restored queue is as OpenKJ had it', async () => {
    const { host, session, send, join, list, singers, taken } = await startRig()
    const alex = await join('Alex')
    await join('Bo', 1)
    await list()
    await send('clearRequests')
    await changeRequest(host.http, alex.id, { status: 'cancelled' })
    await putBack(host.http, alex.id, { id: randomUUID() })
    expect(await singers()).toEqual(['Alex'])

    await closeSession(host.http, session.id)
    expect(await singers()).toEqual([])
    await openSession(host.http, session.id)
    const restored = await restoreQueue(host.http, session.id)
    expect(await singers()).toEqual(['Alex'])
    const bo = restored.find(({ singerName }) => singerName === 'Bo')
    expect(await taken()).toContainEqual(expect.objectContaining({ requestId: bo.id }))
  })
})

describe('the serial', () => {
  test('moves with all that OpenKJ shows, by the clock too, and with nothing else', async () => {
    const { server, host, venue, session, request, accept, join, serial } = await startRig()
    const seen = [await serial()]
    async function expectMoved() {
      const now = await serial()
      expect(now).toSatisfy(isId)
      expect(seen).not.toContain(now)
      expect(await serial()).toBe(now)
      seen.push(now)
    }
    const pending = await request(await newGuest(server))
    expect(await serial()).toBe(seen[0])

    for (const change of [
      () => accept(pending),
      () => join('Bo', 1),
      () => moveRequest(host.http, pending.id, { position: 2 }),
      () => changeRequest(host.http, pending.id, { keyChange: 1 }),
      () => setLastCall(host.http, session.id, true),
      () => setLastCall(host.http, session.id, false),
      () => host.http.patch(`/venues/${venue.id}`, { name: 'Red Mic' }),
      () => server.setTime(session.closesAt),
      () => server.setTime('2027-01-15T19:31:00Z'),
    ]) {
      await change()
      await expectMoved()
    }
  })

  test('moves when a change that OpenKJ saw is undone before it next asks', async () => {
    const { host, session, send, serial } = await startRig()
    const before = await serial()
    await send('setAccepting', { accepting: false })
    await send('getVenues')
    await setLastCall(host.http, session.id, false)
    expect(await serial()).not.toBe(before)
  })

  test('and the ids are the same from another server on that database', async () => {
    const { server, host, join } = await startRig()
    await join('Alex')
    const api = await buildApp(server.context)
    onTestFinished(() => api.close())
    const url = await api.listen({ host: '127.0.0.1', port: 0 })
    const { key } = await makeOpenkjKey(host.http)
    for (const command of ['getSerial', 'getVenues', 'getRequests']) {
      const [one, other] = await Promise.all(
        [server, { url }].map(at => openkjWith(at, key)(command)),
      )
      expect(one).toEqual({ ...other, error: false })
    }
  })
})

describe('the Accepting switch', () => {
  test('sets Last call and lifts it, and opens a night but never closes one', async () => {
    const { host, venue, session, send, join, singers } = await startRig()
    await join('Alex')
    async function set(accepting) {
      expect((await send('setAccepting', { accepting, system_id: 1 })).error).toBe(false)
      expect((await send('getVenues')).venues).toMatchObject([{ accepting }])
      return (await fetchTonight(host.http, venue.id)).session
    }
    expect(await set(false)).toMatchObject({ state: 'open', lastCall: true })
    expect(await set(false)).toMatchObject({ state: 'open', lastCall: true })
    expect(await singers()).toEqual(['Alex'])
    expect(await set(true)).toMatchObject({ state: 'open', lastCall: false })

    await set(false)
    await closeSession(host.http, session.id)
    expect(await set(false)).toMatchObject({ state: 'closed' })
    expect(await set(true)).toMatchObject({ id: session.id, state: 'open', lastCall: false })
  })

  test('when refused, makes OpenKJ read its venues afresh, and the host is told why', async () => {
    const { host, send, serial } = await startRig()
    await addVenue(host, { name: 'Beyond the plan' })
    const before = { serial: await serial(), venue: (await send('getVenues')).venues[1] }
    const reply = await send('setAccepting', { venue_id: before.venue.venue_id, accepting: true })
    expect(reply).toMatchObject(refused('Switch this venue on'))

    expect(await serial()).not.toBe(before.serial)
    const after = (await send('getVenues')).venues[1]
    expect(after).toMatchObject({ name: 'Beyond the plan', accepting: false })
    expect(after).not.toEqual(before.venue)
    expect((await fetchOpenkjStatus(host.http)).refusal.message).toBe(reply.errorString)
  })
})

describe('the protocol', () => {
  test('answers the calls of a start, before OpenKJ knows any venue', async () => {
    const { server, host, venue, send, join } = await startRig()
    await join('Alex')
    expect((await send('getEntitledSystemCount')).count).toBeGreaterThanOrEqual(1)
    expect((await send('getAlert')).alert).toBe(false)
    expect((await send('getRequests', { venue_id: 0 })).requests).toHaveLength(1)
    expect((await fetchOpenkjStatus(host.http)).venueId).toBe(venue.id)

    const newcomer = await connectOpenkj(server, await newHost(server))
    expect((await newcomer('getVenues')).venues).toEqual([])
    expect((await newcomer('getRequests', { venue_id: 0 })).requests).toEqual([])
  })

  test('a venue kept from another server makes OpenKJ ask again', async () => {
    const { host, send, serial } = await startRig()
    const before = await serial()
    expect((await send('getRequests', { venue_id: 7 })).error).toBe(true)
    expect(await serial()).not.toBe(before)
    expect((await fetchOpenkjStatus(host.http)).refusal).toBeNull()
  })

  test('every error is a 200 that names its cause', async () => {
    const { server, send } = await startRig()
    expect(await send('constructor')).toMatchObject(refused('does not know'))
    expect(await send('deleteRequest')).toMatchObject(refused('request_id'))
    expect(await send('setAccepting')).toMatchObject(refused('accepting'))
    expect(await send('getRequests', { venue_id: 'one' })).toMatchObject(refused('venue_id'))
    const headers = { 'content-type': 'application/json' }
    for (const [body, cause] of [
      ['{', 'not valid JSON'],
      ['null', 'command'],
      [' '.repeat(5e6), 'too large'],
    ]) {
      const response = await fetch(`${server.url}/openkj`, { method: 'POST', headers, body })
      expect([response.status, await response.json()]).toMatchObject([200, refused(cause)])
    }
  })

  test('a key has a rate of its own, which strangers at its address cannot use up', async () => {
    const scale = 0.02
    const { server, send } = await startRig({ settings: { rateLimitScale: scale } })
    const repeat = (times, call) => Promise.all(Array.from({ length: times }, call))
    const isTooFast = ({ errorString }) => /too much/.test(errorString)

    const guess = () => openkjWith(server, 'a guess')('getSerial')
    expect((await repeat(RATE_LIMITS.strangers * scale + 1, guess)).some(isTooFast)).toBe(true)
    expect((await send('getSerial')).error).toBe(false)
    const polls = await repeat(RATE_LIMITS.openkjCommands * scale, () => send('getSerial'))
    expect(polls.some(isTooFast)).toBe(true)
  })
})
