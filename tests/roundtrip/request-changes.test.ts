import { randomUUID } from 'node:crypto'
import { describe, expect, test } from 'vitest'
import { queueOf } from '@domain/queue'
import { remarksFor } from '@app/my-requests/remarks'
import { setLastCall } from '@app/night/api'
import { fetchSessionRequests, notifyNext } from '@app/queue/api'
import { changeRemarks } from '@app/queue/change-remarks'
import { changeRequest, fetchPastSongs, fetchRepeats, swapRequests } from '@app/requests/api'
import { keyRemark, lastTimeOf, rememberedKey } from '@app/requests/key-memory'
import { refused } from '../support/refusal'
import { newGuest, openNight } from '../support/scene'
import { startServer } from '../support/server'

async function setUp() {
  const server = await startServer()
  const night = await openNight(server)
  const { host, session } = night
  const [patron, other] = [await newGuest(server), await newGuest(server, 'Kim')]
  return {
    ...night,
    server,
    patron,
    other,
    change: (who, { id }, change) => changeRequest(who.http, id, change),
    callNext: () => notifyNext(host.http, { sessionId: session.id }),
    order: async () =>
      queueOf(await fetchSessionRequests(host.http, session.id)).map(({ id }) => id),
  }
}

describe('changing the song', () => {
  test('keeps the place, takes the new disc code and tells the host', async () => {
    const { patron, other, songs, queueUp, request, change } = await setUp()
    const id = randomUUID()
    const mine = await queueUp(patron, 0, { id })
    await queueUp(other, 1)
    await change(patron, mine, { songId: songs[2].id })
    const changed = await change(patron, mine, { songId: songs[3].id })
    expect(changed).toMatchObject({
      position: 1,
      songSnapshot: { title: 'Amazing Grace', code: 'PD-04' },
    })
    expect(changeRemarks(changed)).toEqual(['Song was Scarborough Fair'])
    expect(remarksFor(changed)).toEqual([])
    // A late retry of the first submission is still known for one.
    expect(await request(patron, 0, { id })).toMatchObject({ songId: songs[3].id })
    expect(changeRemarks(await change(patron, mine, { songId: songs[0].id }))).toEqual([])
  })

  test('gives the request the isNewSong of its new song', async () => {
    const { server, host, patron, request, change } = await setUp()
    const mine = await request(patron, 0)
    await host.http.send({
      method: 'POST',
      url: '/songbook/import',
      params: { notNew: 1 },
      headers: { 'content-type': 'text/csv' },
      data: 'artist,title\nFranz Gruber,Stille Nacht\n',
    })
    const [old] = (await host.http.get('/songbook/songs', { q: 'stille' })).items
    expect([mine.isNewSong, (await change(patron, mine, { songId: old.id })).isNewSong]).toEqual([
      true,
      false,
    ])
    const elsewhere = await openNight(server)
    await refused(change(patron, mine, { songId: elsewhere.songs[0].id }), 404)
  })

  test('passes the checks of a new request, and a refusal changes nothing else', async () => {
    const { host, session, patron, songs, request, change } = await setUp()
    const [mine, , rejected] = [
      await request(patron, 0),
      await request(patron, 1),
      await request(patron, 2),
    ]
    await change(host, rejected, { status: 'rejected' })
    const codeOf = fields =>
      change(patron, mine, { keyChange: 4, ...fields }).catch(error => error.code)
    expect(await codeOf({ songId: songs[1].id })).toBe('duplicate_song')
    expect(await codeOf({ songId: songs[2].id })).toBe('song_rejected')
    expect(await codeOf({ songId: songs[3].id, shownSong: songs[4] })).toBe('song_changed')
    await setLastCall(host.http, session.id, true)
    expect(await codeOf({ songId: songs[3].id })).toBe('requests_closed')
    expect(await change(host, mine, { songId: songs[2].id })).toMatchObject({
      songId: songs[2].id,
      keyChange: 0,
    })
  })
})

test('a row of the book that was edited into another song is another song', async () => {
  const { host, session, patron, songs, request, queueUp, other } = await setUp()
  await request(patron, 5, { keyChange: 3 })
  await queueUp(other, 5)
  const edited = await host.http.patch(`/songbook/songs/${songs[5].id}`, {
    artist: 'Haydn Wood',
    title: 'Roses of Picardy',
  })
  expect(rememberedKey(lastTimeOf(await fetchPastSongs(patron.http), edited))).toBe(0)
  expect(await fetchRepeats(patron.http, session.id)).toMatchObject([{ title: 'Danny Boy' }])
  expect(await request(patron, 5, { unlessAsked: true })).toMatchObject({
    songSnapshot: { title: 'Roses of Picardy' },
    repeat: null,
  })
})

test('the host changes anything while it waits, and then only the key and names', async () => {
  const { host, patron, songs, queueUp, change, callNext } = await setUp()
  const mine = await queueUp(patron, 0, { note: 'Slowly' })
  const changed = await change(host, mine, { songId: songs[1].id, keyChange: -1, note: '' })
  expect(changeRemarks(changed)).toEqual([])
  await callNext()
  await refused(change(patron, mine, { keyChange: 2 }), 409)
  await refused(change(host, mine, { songId: songs[2].id }), 409)
  await refused(change(host, mine, { note: 'Fast' }), 409)
  expect(remarksFor(await change(host, mine, { keyChange: -2 }))).toEqual([
    'The host changed your song from Scarborough Fair.',
    'The host changed your key from 0 to −2.',
    'The host removed your note.',
  ])
})

test.each([
  [undefined, -2, -2, 'Last time you sang it in −2'],
  ['high', -2, -3, 'Last time −2 was too high for you'],
  ['right', -2, -2, 'Last time −2 was just right'],
  ['low', 0, 1, 'Last time the original key was too low for you'],
  ['high', -6, -6, 'Last time −6 was too high for you'],
])('answering %s to the key sung, %i, opens on %i', async (keyAnswer, sungIn, next, why) => {
  const { host, patron, songs, queueUp, change, callNext } = await setUp()
  const mine = await queueUp(patron, 0, { keyChange: 3 })
  await callNext()
  await refused(change(patron, mine, { keyAnswer: 'high' }), 409)
  await change(host, mine, { keyChange: sungIn, status: 'sung' })
  await refused(change(host, mine, { keyAnswer: 'high' }), 403)
  await change(patron, mine, { keyAnswer })
  const lastTime = lastTimeOf(await fetchPastSongs(patron.http), songs[0])
  expect([rememberedKey(lastTime), keyRemark(lastTime, next)]).toEqual([next, why])
})

describe('a swap', () => {
  test('moves nobody else, and with firstId can be sent twice', async () => {
    const { patron, other, queueUp, order } = await setUp()
    const [a, b, c] = [await queueUp(patron, 0), await queueUp(other, 1), await queueUp(patron, 2)]
    const requestIds = [a.id, c.id]
    await Promise.all([1, 2].map(() => swapRequests(patron.http, { requestIds, firstId: c.id })))
    expect(await order()).toEqual([c.id, b.id, a.id])
    expect(await swapRequests(patron.http, { requestIds })).toMatchObject([
      { id: a.id, position: 1 },
      { id: c.id, position: 3 },
    ])
  })

  test("takes two of the caller's own accepted requests", async () => {
    const { patron, other, queueUp, request } = await setUp()
    const [mine, theirs, pending] = [
      await queueUp(patron, 0),
      await queueUp(other, 1),
      await request(patron, 2),
    ]
    const swap = (...requests) =>
      swapRequests(patron.http, { requestIds: requests.map(({ id }) => id) })
    await refused(swap(mine, theirs), 404)
    await refused(swap(theirs, mine), 404)
    await refused(swap(mine, pending), 409)
    await refused(swap(mine, mine), 400)
    await refused(swap(mine), 400)
  })
})
