import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import {
  blockPatron,
  fetchBlocked,
  fetchSessionRequests,
  notifyNext,
  unblockPatron,
} from '@app/queue/api'
import { changeRequest, fetchMyRequests, fetchPastSongs, fetchRepeats } from '@app/requests/api'
import { closeSession, setLastCall } from '@app/night/api'
import { refused } from '../support/refusal'
import { addSongs, newGuest, newHost, openNight } from '../support/scene'
import { startServer } from '../support/server'

async function setUp() {
  const server = await startServer()
  return { server, ...(await openNight(server)), patron: await newGuest(server) }
}

test('a late retry gets the request as it now stands, though its slip has been changed', async () => {
  const { patron, request } = await setUp()
  const sent = { id: randomUUID(), singerName: 'Alex' }
  await request(patron, 0, sent)
  const change = { keyChange: 1, note: 'A duet', singerName: 'Alex and Sam' }
  await changeRequest(patron.http, sent.id, change)
  expect(await request(patron, 0, sent)).toMatchObject(change)
  await refused(request(patron, 0, { ...sent, singerName: 'Sam' }), 409)
})

test('a request reaches its host with the key, the note and the disc code', async () => {
  const { host, session, patron, request } = await setUp()
  await request(patron, 0, { keyChange: 2, note: ' Slowly ' })
  expect(await fetchSessionRequests(host.http, session.id)).toMatchObject([
    {
      patronId: patron.user.id,
      singerName: 'Alex',
      songSnapshot: { artist: 'Traditional', title: 'Scarborough Fair', code: 'PD-01' },
      keyChange: 2,
      note: 'Slowly',
      status: 'pending',
      position: null,
      isNewSong: true,
    },
  ])
})

test.each([
  [{ keyChange: 7 }, /Key change cannot be above 6/],
  [{ keyChange: -7 }, /Key change cannot be below -6/],
  [{ keyChange: 1.5 }, /Key change must be an integer/],
  [{ note: 'x'.repeat(141) }, /Note can be at most 140/],
  [{ singerName: '  ' }, /Singer name is needed/],
  [{ note: 'a\0b' }, /Note has a character/],
])('%j is refused, naming the cause', async (fields, message) => {
  const { patron, request } = await setUp()
  await refused(request(patron, 0, fields), 400, message)
})

test('ten submits at once leave three, whatever names are typed', async () => {
  const { host, patron, request, songs } = await setUp()
  const more = [1, 2, 3, 4].map(number => ({ artist: 'Traditional', title: `Reel ${number}` }))
  songs.push(...(await addSongs(host, more)))
  const results = await Promise.allSettled(
    songs.map((_song, index) => request(patron, index, { singerName: `Name ${index}` })),
  )
  const refusals = results.flatMap(result => result.reason ?? [])
  expect(refusals.map(refusal => refusal.code)).toEqual(Array(7).fill('request_limit'))
  expect(await fetchMyRequests(patron.http)).toHaveLength(3)
})

test('a retry makes one request, also after an edit and after the close', async () => {
  const { server, host, session, patron, request } = await setUp()
  const fields = { id: randomUUID(), keyChange: 1 }
  server.inject('lose-reply', /^POST \/requests/)
  await refused(request(patron, 0, fields), null)
  await Promise.all([request(patron, 0, fields), request(patron, 0, fields)])
  await changeRequest(patron.http, fields.id, { keyChange: 3 })
  await closeSession(host.http, session.id)

  expect(await request(patron, 0, fields)).toMatchObject({ status: 'cancelled', keyChange: 3 })
  expect(await fetchMyRequests(patron.http)).toHaveLength(1)
  await refused(request(patron, 1, fields), 409)
  await refused(request(await newGuest(server), 0, fields), 409)
})

test('the same song is refused while pending, and flagged once it is queued or sung', async () => {
  const { server, host, session, songs, patron, request, accept } = await setUp()
  const first = await request(patron)
  await refused(request(patron), 409, /already asked/)
  expect(await accept(first)).toMatchObject({ repeat: null })

  const other = await newGuest(server, 'Sam')
  expect(await request(other)).toMatchObject({ repeat: 'queued' })
  await notifyNext(host.http, { sessionId: session.id })
  await changeRequest(host.http, first.id, { status: 'sung' })
  expect(await fetchMyRequests(other.http)).toMatchObject([{ repeat: 'sung' }])
  expect(await fetchRepeats(other.http, session.id)).toEqual([
    { songId: songs[0].id, artist: 'Traditional', title: 'Scarborough Fair', repeat: 'sung' },
  ])
})

test('last call and a closed session both say "Requests are closed"', async () => {
  const { host, session, patron, request, queueUp } = await setUp()
  await queueUp(patron)
  await setLastCall(host.http, session.id, true)
  await refused(request(patron, 1), 409, /^Requests are closed$/)
  expect(await fetchMyRequests(patron.http)).toMatchObject([{ status: 'accepted' }])

  await closeSession(host.http, session.id)
  await refused(request(patron, 1), 409, /^Requests are closed$/)
  expect(await fetchMyRequests(patron.http)).toMatchObject([
    { status: 'cancelled', cancelledBy: 'close', position: null },
  ])
})

test('a patron changes the key and keeps their place, and the host sees the change', async () => {
  const { server, host, session, patron, queueUp } = await setUp()
  await queueUp(await newGuest(server, 'Sam'), 1)
  const { id } = await queueUp(patron, 0, { keyChange: 2 })
  await changeRequest(patron.http, id, { keyChange: -1, note: 'Lower' })

  expect((await fetchSessionRequests(host.http, session.id))[1]).toMatchObject({
    position: 2,
    keyChange: -1,
    changedFrom: { keyChange: 2, note: '' },
  })
  expect(await fetchPastSongs(patron.http)).toMatchObject([{ keyChange: -1 }])
  await changeRequest(patron.http, id, { status: 'cancelled' })
  await refused(changeRequest(patron.http, id, { keyChange: 0 }), 409, /too late/)
})

test('a patron may only cancel, and only the transitions of the status table are made', async () => {
  const { host, patron, request } = await setUp()
  const { id } = await request(patron)
  await refused(changeRequest(patron.http, id, { status: 'accepted' }), 403)
  await refused(changeRequest(patron.http, id, { position: 1 }), 403)
  await refused(changeRequest(host.http, id, { status: 'sung' }), 409)
  await refused(changeRequest(host.http, id, { status: 'upnext' }), 409)

  const rejected = await changeRequest(host.http, id, { status: 'rejected', reason: 'No disc' })
  expect(await changeRequest(host.http, id, { status: 'rejected' })).toEqual(rejected)
  expect(rejected.rejectReason).toBe('No disc')
  await refused(changeRequest(host.http, id, { status: 'accepted' }), 409)
})

test("someone else's request, session or song is not found", async () => {
  const { server, session, patron, request } = await setUp()
  const { id } = await request(patron)
  const [stranger, rival] = [await newGuest(server), await newHost(server)]
  const [rivalSong] = await addSongs(rival, [{ artist: 'Traditional', title: 'Greensleeves' }])

  await refused(changeRequest(stranger.http, id, { status: 'cancelled' }), 404)
  await refused(changeRequest(rival.http, id, { status: 'accepted' }), 404)
  await refused(fetchSessionRequests(rival.http, session.id), 404)
  await refused(request(patron, 0, { songId: rivalSong.id }), 404)
  await refused(blockPatron(rival.http, patron.user.id), 404)
  expect(await fetchMyRequests(stranger.http)).toEqual([])
})

test('a song is new for 14 days, and its request outlives it', async () => {
  const { server, host, venue, songs, patron, request } = await setUp()
  server.setTime('2027-01-22T20:29:00Z')
  const { session } = await host.http.get(`/venues/${venue.id}`)
  expect(await request(patron, 0, { sessionId: session.id })).toMatchObject({ isNewSong: true })
  server.setTime('2027-01-22T20:35:00Z')
  expect(await request(patron, 1, { sessionId: session.id })).toMatchObject({ isNewSong: false })

  await host.http.delete(`/songbook/songs/${songs[0].id}`)
  expect((await fetchMyRequests(patron.http))[0].songSnapshot.title).toBe('Scarborough Fair')
})

test('blocking rejects what is waiting and refuses more, until it is lifted', async () => {
  const { host, patron, request, queueUp } = await setUp()
  await queueUp(patron)
  await blockPatron(host.http, patron.user.id)
  expect(await fetchMyRequests(patron.http)).toMatchObject([{ status: 'rejected' }])
  expect(await fetchBlocked(host.http)).toMatchObject([{ singerName: 'Alex' }])
  await refused(request(patron, 1), 409, /not taking requests/)

  await unblockPatron(host.http, patron.user.id)
  expect(await request(patron, 1)).toMatchObject({ status: 'pending' })
})
