import { randomUUID } from 'node:crypto'
import { describe, expect, test } from 'vitest'
import { queueOf } from '@domain/queue'
import { MINUTE } from '@domain/time'
import { describeWait } from '@domain/wait'
import { extendSession, setLastCall } from '@app/night/api'
import {
  addWalkUp,
  blockPatron,
  fetchSessionRequests,
  fetchSingers,
  moveRequest,
  notifyNext,
  pauseNewcomers,
} from '@app/queue/api'
import { acceptAll, issueHandOverCode } from '@app/queue/rotation/api'
import { changeRequest, fetchMyRequests, fetchPastSongs } from '@app/requests/api'
import { changeVenue } from '@app/venues/api'
import { newGuest, openNight } from '../support/scene'
import { startServer } from '../support/server'

/** Requests are named like "A1": singer A's first song. The name is kept in the note. */
async function nightWith(switches = {}) {
  const server = await startServer()
  const night = await openNight(server, switches)
  const { http } = night.host
  const sessionId = night.session.id
  const singers = {}
  const asked = {}
  async function ask(names, fields = {}) {
    for (const name of names.split(' ')) {
      singers[name[0]] ??= await newGuest(server, name[0])
      asked[name] = await night.request(singers[name[0]], Number(name[1]), {
        note: name,
        ...fields,
      })
    }
    return asked[names.split(' ').at(-1)]
  }
  const slip = (name, fields = {}) =>
    addWalkUp(http, {
      id: randomUUID(),
      sessionId,
      songId: night.songs[Number(name[1])].id,
      singerName: name[0],
      keyChange: 0,
      note: name,
      ...fields,
    })
  const stored = () => fetchSessionRequests(http, sessionId)
  async function order() {
    const queue = queueOf(await stored())
    expect(queue.map(({ position }) => position)).toEqual(queue.map((_request, at) => at + 1))
    return queue.map(({ note }) => note).join(' ')
  }
  const wait = minutes => server.setTime(server.context.now() + minutes * MINUTE)
  return { ...night, server, http, sessionId, singers, asked, ask, slip, stored, order, wait }
}

const BOTH = { rotation: true, autoAccept: true }
const refusal = (status, code) => ({ status, code })

describe('with the rotation kept fair', () => {
  test('accepting one by one takes turns', async () => {
    const { ask, asked, accept, order } = await nightWith({ rotation: true })
    await ask('A1 A2 A3 B1 B2 C1')
    for (const request of Object.values(asked)) await accept(request)
    expect(await order()).toBe('A1 B1 C1 A2 B2 A3')
  })

  test('whoever is up has had their turn, and a walk-up is a newcomer too', async () => {
    const { ask, slip, order, http, sessionId } = await nightWith(BOTH)
    await ask('A1 A2')
    await notifyNext(http, { sessionId })
    await ask('B1')
    expect(await slip('C1')).toMatchObject({ position: 2 })
    expect(await order()).toBe('B1 C1 A2')
  })

  test("a newcomer passes any number of later songs, and the host's order stands", async () => {
    const { ask, asked, order, http } = await nightWith(BOTH)
    await ask('A1 A2 A3 B1 B2 B3 C1 C2 C3 D1 D2 D3 E1 E2 E3')
    await moveRequest(http, asked.E1.id, { position: 1 })
    await ask('F1')
    expect(await order()).toBe('E1 A1 B1 C1 D1 F1 A2 B2 C2 D2 E2 A3 B3 C3 D3 E3')
  })

  test('the waits of those whom a newcomer would pass allow for that', async () => {
    const { ask, stored, http, venue } = await nightWith(BOTH)
    await ask('A1 A2 B1 B2')
    const calls = async () => queueOf(await stored()).map(row => Date.parse(row.expectedAt))
    const [first, second, third] = await calls()
    expect(second - first).toBe(4.5 * MINUTE)
    expect(third - second).toBeGreaterThan(5 * MINUTE)

    await changeVenue(http, venue.id, { rotation: false })
    const plain = await calls()
    expect(plain[2] - plain[1]).toBe(4.5 * MINUTE)
  })

  test('after Last call, the waits allow for no newcomer', async () => {
    const { ask, stored, http, sessionId } = await nightWith(BOTH)
    await ask('A1 A2 B1 B2')
    await setLastCall(http, sessionId, true)
    const calls = queueOf(await stored()).map(row => Date.parse(row.expectedAt))
    expect(calls[3] - calls[0]).toBeCloseTo(3 * 4.5 * MINUTE, -1)
  })
})

test('a singer is told before sending, and after, that a song may not fit', async () => {
  const { server, ask, singers, http, sessionId, session, venue } = await nightWith()
  server.setTime(Date.parse(session.closesAt) - 12 * MINUTE)
  await ask('A1 A2 A3')
  const late = await newGuest(server)
  const inWords = estimate => describeWait(estimate, server.context.now())
  const before = async singer => inWords(await singer.http.get(`/sessions/${sessionId}/wait`))
  expect(await before(late)).toBe('May not fit tonight')

  await changeVenue(http, venue.id, { rotation: true })
  expect(await before(late)).toMatch(/^About [45] min/)
  expect(await before(singers.A)).toBe('May not fit tonight')

  await changeVenue(http, venue.id, { rotation: false })
  await ask('B1')
  await acceptAll(http, sessionId, await fetchSessionRequests(http, sessionId))
  const onCard = async () => inWords((await fetchMyRequests(singers.B.http))[0])
  expect(await onCard()).toBe('May not fit tonight')
  await extendSession(http, sessionId, session.closesAt)
  expect(await onCard()).toMatch(/^About 1[34] min/)
})

describe('accepting by itself', () => {
  test('leaves a name with a hidden word to the host', async () => {
    const { ask } = await nightWith({ autoAccept: true, hiddenWords: ['ass'] })
    expect(await ask('A1', { singerName: 'Kick-ÁSS Kim' })).toMatchObject({ status: 'pending' })
    expect(await ask('B1', { partnerName: 'Big Ass' })).toMatchObject({ status: 'pending' })
    expect(await ask('C1', { singerName: 'Cassandra' })).toMatchObject({ position: 1 })
  })

  test('leaves a song that was rejected for that singer tonight', async () => {
    const { ask, http } = await nightWith({ autoAccept: true })
    await changeRequest(http, (await ask('A1')).id, { status: 'rejected' })
    expect((await ask('A1')).status).toBe('pending')
    expect((await ask('A2')).status).toBe('accepted')
    expect((await ask('B1')).status).toBe('accepted')
  })

  test('takes, while newcomers are paused, only those who have had a turn', async () => {
    const { ask, singers, http, sessionId } = await nightWith({ autoAccept: true })
    await ask('A1 B1 C1')
    await notifyNext(http, { sessionId })
    await blockPatron(http, singers.C.user.id)
    await pauseNewcomers(http, sessionId, true)
    expect((await ask('A2')).status).toBe('accepted')
    expect((await ask('B2')).status).toBe('pending')
    await expect(ask('C2')).rejects.toMatchObject(refusal(409, 'blocked'))
    await expect(ask('D1')).rejects.toMatchObject(refusal(409, 'newcomers_paused'))
  })
})

test('Accept all takes what the host saw, as they saw it', async () => {
  const { server, ask, asked, singers, stored, order, http, sessionId } = await nightWith({
    rotation: true,
    showQueue: true,
  })
  await ask('A1 A2 B1 C1')
  const seen = await stored()
  await ask('D1')
  await changeRequest(singers.C.http, asked.C1.id, { status: 'cancelled' })
  await changeRequest(singers.B.http, asked.B1.id, { singerName: 'Unseen' })
  seen.push(await (await openNight(server)).request(singers.A))

  expect(await acceptAll(http, sessionId, seen)).toBe(3)
  expect(await acceptAll(http, sessionId, seen)).toBe(0)
  expect(await order()).toBe('A1 B1 A2')
  const { items } = await singers.D.http.get(`/sessions/${sessionId}/queue`)
  expect(items.map(({ singerName }) => singerName)).toEqual(['A', 'B', 'A'])
})

test('singers see the queue only where the venue shows it, with no ids or notes', async () => {
  const { ask, singers, http, venue, sessionId } = await nightWith({ autoAccept: true })
  await ask('A1 B2')
  const read = () => singers.A.http.get(`/sessions/${sessionId}/queue`)
  await expect(read()).rejects.toMatchObject(refusal(403, 'queue_not_shown'))
  await changeVenue(http, venue.id, { showQueue: true })
  expect((await read()).items).toStrictEqual([
    { position: 1, singerName: 'A', artist: 'Stephen Foster', title: 'Beautiful Dreamer' },
    { position: 2, singerName: 'B', artist: 'Robert Burns', title: 'Auld Lang Syne' },
  ])
})

describe("a paper slip for one of tonight's singers", () => {
  test('takes their turn, reaches their phone and counts towards their limit', async () => {
    const { ask, slip, singers, order } = await nightWith(BOTH)
    await ask('A1 A2')
    const patronId = singers.A.user.id
    expect(await slip('A3', { patronId })).toMatchObject({ patronId, walkUp: false })
    await ask('B1')
    expect(await order()).toBe('A1 B1 A2 A3')
    expect(await fetchMyRequests(singers.A.http)).toHaveLength(3)
    await expect(slip('A4', { patronId })).rejects.toThrow('A has reached the limit')
  })

  test('can be corrected after a lost reply, but never overwrites what a singer sent', async () => {
    const { ask, asked, slip, singers, order } = await nightWith(BOTH)
    await ask('A1')
    const fields = { id: randomUUID(), patronId: singers.A.user.id }
    await slip('A2', fields)
    await slip('A3', fields)
    expect(await order()).toBe('A1 A3')
    await expect(slip('A4', { ...fields, id: asked.A1.id })).rejects.toMatchObject(
      refusal(409, 'id_taken'),
    )
  })

  test('is refused for a blocked singer, and for an account that is not here', async () => {
    const { server, ask, slip, singers, http } = await nightWith()
    await ask('A1')
    await blockPatron(http, singers.A.user.id)
    await expect(slip('A2', { patronId: singers.A.user.id })).rejects.toThrow('A is blocked')
    await expect(slip('B1', { patronId: (await newGuest(server)).user.id })).rejects.toMatchObject(
      refusal(409, 'singer_gone'),
    )
  })
})

describe('a hand-over code', () => {
  const redeem = async ({ http }, { code }) =>
    (await http.post('/hand-overs/accept', { code })).items
  const notes = requests => requests.map(({ note, status }) => `${note} ${status}`)

  test("gives a phone tonight's requests, their places and the call, once", async () => {
    const { server, ask, asked, singers, songs, order, http, sessionId } = await nightWith(BOTH)
    await ask('A1 A2 B1')
    await singers.A.http.put(`/favourites/${songs[0].id}`, songs[0])
    await notifyNext(http, { sessionId })
    const { code } = await issueHandOverCode(http, asked.A2.id)
    const phone = await newGuest(server, 'Again')

    const typed = { code: ` ${code.toLowerCase().replace('-', ' ')} ` }
    expect(notes(await redeem(phone, typed))).toEqual(['A1 upnext', 'A2 accepted'])
    expect(await redeem(phone, typed)).toHaveLength(2)
    await expect(redeem(singers.B, typed)).rejects.toMatchObject(refusal(403, 'wrong_code'))

    expect(await order()).toBe('B1 A2')
    expect(await fetchMyRequests(phone.http)).toHaveLength(2)
    expect(await fetchMyRequests(singers.A.http)).toEqual([])
    expect(await fetchSingers(http, sessionId)).toHaveLength(2)
    expect(await fetchPastSongs(phone.http)).toHaveLength(2)
    expect((await phone.http.get('/favourites')).items).toEqual([])
    expect((await phone.http.get('/me')).displayName).toBe('Again')
  })

  test("takes a walk-up's later slips to the phone, so that the limit follows", async () => {
    const { server, slip, request, http } = await nightWith()
    const phone = await newGuest(server)
    await redeem(phone, await issueHandOverCode(http, (await slip('W1')).id))
    expect(await slip('W2')).toMatchObject({ patronId: phone.user.id, walkUp: false })
    await request(phone, 3)
    await expect(request(phone, 4)).rejects.toMatchObject(refusal(409, 'request_limit'))
    await blockPatron(http, phone.user.id)
    expect(notes(await fetchMyRequests(phone.http))).toEqual([
      'W1 rejected',
      'W2 rejected',
      ' rejected',
    ])
  })

  test('keeps the sooner of a song asked for twice, and never passes the limit', async () => {
    const { ask, asked, singers, order, http } = await nightWith({ autoAccept: true })
    await ask('A1 A2 A3 B2 B4')
    const code = await issueHandOverCode(http, asked.A1.id)
    await expect(redeem(singers.B, code)).rejects.toThrow('Cancel 1 request on this phone')
    await changeRequest(singers.B.http, asked.B4.id, { status: 'cancelled' })
    await redeem(singers.B, code)
    expect(await order()).toBe('A1 A2 A3')
  })

  test('is no way round a block, on either side', async () => {
    const { server, ask, asked, singers, http } = await nightWith()
    await ask('A1 B1')
    const forA = await issueHandOverCode(http, asked.A1.id)
    const forB = await issueHandOverCode(http, asked.B1.id)
    await blockPatron(http, singers.A.user.id)
    const blocked = refusal(409, 'blocked')
    await expect(redeem(await newGuest(server), forA)).rejects.toMatchObject(blocked)
    await expect(redeem(singers.A, forB)).rejects.toMatchObject(blocked)
    await expect(issueHandOverCode(http, asked.A1.id)).rejects.toMatchObject(blocked)
  })

  test('ends after five minutes or with the next one, and allows five tries', async () => {
    const { server, ask, wait, http } = await nightWith()
    const { id } = await ask('A1')
    const phone = await newGuest(server)
    const wrong = refusal(403, 'wrong_code')
    const [first, second] = [await issueHandOverCode(http, id), await issueHandOverCode(http, id)]
    await expect(redeem(phone, first)).rejects.toMatchObject(wrong)
    wait(5)
    await expect(redeem(phone, second)).rejects.toMatchObject(wrong)

    const third = await issueHandOverCode(http, id)
    for (let tries = 1; tries < 5; tries++)
      await expect(redeem(phone, { code: '0000-0000' })).rejects.toMatchObject(wrong)
    await expect(redeem(phone, third)).rejects.toMatchObject(refusal(429, 'too_many_attempts'))
    wait(5)
    expect(await redeem(phone, await issueHandOverCode(http, id))).toHaveLength(1)
  })

  test('goes to one of two phones that type it together', async () => {
    const { server, ask, http } = await nightWith()
    const code = await issueHandOverCode(http, (await ask('A1')).id)
    const phones = [await newGuest(server), await newGuest(server)]
    const results = await Promise.allSettled(phones.map(phone => redeem(phone, code)))
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected'])
  })
})
