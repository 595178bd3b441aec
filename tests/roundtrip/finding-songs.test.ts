import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { MAX_PICKS, MAX_WISHES_A_PATRON } from '@domain/highlights'
import { splitSongId } from '@domain/song'
import { addSongs, newGuest, openNight } from '../support/scene'
import { startServer } from '../support/server'

async function setUp() {
  const server = await startServer({ settings: { rateLimitScale: 10 } })
  const night = await openNight(server)
  return { server, ...night, patron: await newGuest(server), at: `/venues/${night.venue.id}` }
}
const numberOf = song => splitSongId(song.id).songNumber

test("a venue's search marks near misses, and the host's own gives none", async () => {
  const { host, patron, at, songs } = await setUp()
  const query = { q: 'scarborough fair by anybody' }
  expect((await patron.http.get(`${at}/songs`, query)).items).toEqual([{ ...songs[0], near: true }])
  expect((await host.http.get('/songbook/songs', query)).items).toEqual([])
  expect((await host.http.get('/songbook/songs', { q: 'scarborugh' })).items).toEqual([songs[0]])
})

test('the most sung comes first, stays so without its singer, and Put back uncounts it', async () => {
  const { host, patron, at, session, server } = await setUp()
  const embers = await addSongs(
    host,
    ['Zed', 'Ada'].map(artist => ({ artist, title: 'Ember' })),
  )
  const artists = async () =>
    (await patron.http.get(`${at}/songs`, { q: 'ember' })).items.map(song => song.artist)
  async function sing(singer) {
    const [id, sessionId] = [randomUUID(), session.id]
    await singer.http.post('/requests', { id, sessionId, songId: embers[1].id, keyChange: 0 })
    await host.http.patch(`/requests/${id}`, { status: 'accepted' })
    await host.http.post('/queue/notify-next', { sessionId })
    await host.http.patch(`/requests/${id}`, { status: 'sung' })
    await host.http.patch(`/requests/${id}`, { status: 'sung' })
    return id
  }
  expect(await artists()).toEqual(['Zed', 'Ada'])
  const sung = await sing(patron)
  expect(await artists()).toEqual(['Ada', 'Zed'])

  const again = { id: randomUUID() }
  await host.http.post(`/requests/${sung}/put-back`, again)
  await host.http.post(`/requests/${sung}/put-back`, again)
  expect(await artists()).toEqual(['Zed', 'Ada'])
  await host.http.patch(`/requests/${again.id}`, { status: 'cancelled' })

  const guest = await newGuest(server)
  await sing(guest)
  await guest.http.delete('/me')
  expect(await patron.http.get(`${at}/songs/highlights`)).toEqual({
    sung: [numberOf(embers[1])],
    timesSung: [1],
    picks: [],
  })
})

test('picks are bounded, and a deleted song is no pick and takes no room', async () => {
  const { host, patron, at, songs } = await setUp()
  const pick = song => host.http.put(`/songbook/songs/${song.id}/pick`)
  const picks = async () => (await patron.http.get(`${at}/songs/highlights`)).picks
  const airs = Array.from({ length: MAX_PICKS }, (_, n) => ({ artist: 'Ada', title: `Air ${n}` }))
  const added = await addSongs(host, airs)
  for (const song of [...added, added[0]]) await pick(song)
  await expect(pick(songs[0])).rejects.toMatchObject({ code: 'picks_full' })

  await host.http.delete(`/songbook/songs/${added[0].id}`)
  expect(await picks()).not.toContain(numberOf(added[0]))
  await pick(songs[0])
  await host.http.delete(`/songbook/songs/${added[1].id}/pick`)
  expect(new Set(await picks())).toEqual(new Set([songs[0], ...added.slice(2)].map(numberOf)))
})

test('a wish counts once a person, and leaves the list when it is met or dismissed', async () => {
  const { server, host, patron, at } = await setUp()
  const wish = (person, title, artist) => person.http.post(`${at}/wishes`, { title, artist })
  const wishes = async () => (await host.http.get('/songbook/wishes')).items
  const counts = async () => (await wishes()).map(({ title, count }) => [title, count])
  const other = await newGuest(server)
  await wish(patron, 'Paper Kites', 'The Wrens')
  await wish(patron, 'Paper Kites', 'The Wrens')
  server.setTime(server.context.now() + 1000)
  await wish(other, 'paper kites by wrens')
  await wish(other, 'Danny')
  await wish(other, 'danny boy')
  expect(await counts()).toEqual([
    ['Paper Kites', 2],
    ['Danny', 1],
  ])
  expect(JSON.stringify(await wishes())).not.toContain(patron.user.id)

  await addSongs(host, [{ artist: 'Wrens', title: 'Paper Kites (Live)' }])
  const [left, ...more] = await wishes()
  expect([left.title, more]).toEqual(['Danny', []])
  await host.http.delete(`/songbook/wishes/${left.id}`)
  expect(await counts()).toEqual([])
})

test('wishes are bounded, refused from someone blocked, and go with their account', async () => {
  const { server, host, patron, at, request } = await setUp()
  const wish = (person, title) => person.http.post(`${at}/wishes`, { title })
  for (let n = 0; n < MAX_WISHES_A_PATRON; n++) await wish(patron, `Air ${n}`)
  await wish(patron, 'Air 0')
  await expect(wish(patron, 'One more')).rejects.toMatchObject({ code: 'wishes_full' })
  await expect(wish(patron, ' ')).rejects.toMatchObject({ status: 400 })
  await patron.http.delete('/me')
  expect((await host.http.get('/songbook/wishes')).items).toEqual([])

  const prankster = await newGuest(server)
  await request(prankster, 1)
  await host.http.put(`/blocks/${prankster.user.id}`)
  await expect(wish(prankster, 'Rude')).rejects.toMatchObject({ code: 'blocked' })
})
