import { createServer } from 'node:http'
import { expect, onTestFinished, test, vi } from 'vitest'
import { SERVER_TIME_HEADER } from '@domain/api'
import { Songbook } from '@domain/search/songbook'
import {
  addFavourite,
  downloadBook,
  fetchBookEdits,
  fetchFavourites,
  removeFavourite,
} from '@app/songbook/api'
import { importCsv } from '@app/songbook/manage/api'
import { TIMEOUT_MS } from '@app/api/http'
import { songsIn } from '../support/books'
import { addSongs, addVenue, clientFor, newGuest, newHost } from '../support/scene'
import { startServer } from '../support/server'

async function setUp() {
  const server = await startServer()
  const host = await newHost(server)
  const venue = await addVenue(host)
  return { server, host, venue, songs: await addSongs(host), patron: await newGuest(server) }
}

test('a search gives a page, the total and the way to the next page', async () => {
  const { host, venue, songs, patron } = await setUp()
  const path = `/venues/${venue.id}/songs`
  expect(await patron.http.get(path, { q: 'FAIR scarb' })).toEqual({ items: [songs[0]], total: 1 })

  const first = await patron.http.get(path, { limit: 4 })
  const second = await patron.http.get(path, { limit: 4, next: first.next })
  expect([first.total, second.next]).toEqual([6, undefined])
  expect([...first.items, ...second.items]).toEqual([5, 4, 3, 2, 1, 0].map(at => songs[at]))
  expect(await host.http.get('/songbook/songs', { limit: 4 })).toEqual(first)

  await expect(patron.http.get(path, { q: 'a'.repeat(301) })).rejects.toMatchObject({ status: 400 })
  await expect(patron.http.get('/songbook/songs')).rejects.toMatchObject({ status: 403 })
})

test('a search sees every kind of change at once', async () => {
  const { host, songs } = await setUp()
  const find = async q =>
    (await host.http.get('/songbook/songs', { q })).items.map(song => song.title)
  expect(await find('da')).toHaveLength(2)

  await host.http.patch(`/songbook/songs/${songs[4].id}`, { title: 'A Bicycle Built for Two' })
  await host.http.delete(`/songbook/songs/${songs[5].id}`)
  expect(await find('da')).toEqual(['A Bicycle Built for Two'])

  const rows = Array.from({ length: 2500 }, (_, at) => `Band ${at},Dawn`)
  await importCsv(host.http, ['artist,title', ...rows].join('\n'))
  const pages = await Promise.all(
    [1, 2, 3].map(() => host.http.get('/songbook/songs', { q: 'da' })),
  )
  expect(pages.map(page => page.total)).toEqual([2501, 2501, 2501])
})

test('a download catches up through edits, and is stale after an import', async () => {
  const { host, venue, songs, patron } = await setUp()
  const text = await downloadBook(patron.http, venue.id)
  const book = Songbook.of(JSON.parse(text))
  const editsSince = edition => fetchBookEdits(patron.http, venue.id, edition)
  expect(book.withEdits(await editsSince(book.edition))).toBe(book)

  await host.http.patch(`/songbook/songs/${songs[0].id}`, { artist: 'Anonymous' })
  await host.http.delete(`/songbook/songs/${songs[1].id}`)
  await addSongs(host, [{ artist: 'Katharine Lee Bates', title: 'America the Beautiful' }])
  expect(await downloadBook(host.http, 'mine')).toBe(text)
  const { items } = await host.http.get('/songbook/songs')
  expect(songsIn(book.withEdits(await editsSince(book.edition)), '')).toMatchObject(
    items.map(({ id, artist, title, code }) => ({ id, artist, title, code })),
  )

  // As after a restore from a backup: the same version, reached at another time.
  expect(await editsSince(book.edition.replace(/\.\d+\./, '.1.'))).toBeNull()
  await importCsv(host.http, 'artist,title\nTraditional,Shenandoah')
  expect(await editsSince(book.edition)).toBeNull()
  expect(JSON.parse(await downloadBook(patron.http, venue.id)).titles).toContain('Shenandoah')
})

test.each([
  ['gzip, br', 'br'],
  ['gzip', 'gzip'],
  ['identity', null],
])('a client that accepts %s can read the download', async (accepted, sent) => {
  const { server, host } = await setUp()
  const headers = { authorization: `Bearer ${host.token}`, 'accept-encoding': accepted }
  const reply = await fetch(`${server.url}/songbook/songs/packed`, { headers })
  expect(reply.headers.get('content-encoding')).toBe(sent)
  expect((await reply.json()).titles).toHaveLength(6)
})

test('the songs of a hidden venue are hidden from all but its host', async () => {
  const { server, host, venue, patron } = await setUp()
  server.setTime('2027-01-11T12:00:00Z')
  await host.http.patch(`/venues/${venue.id}`, { active: false })
  const refusal = { status: 404, message: 'That venue was not found.' }
  await expect(patron.http.get(`/venues/${venue.id}/songs`)).rejects.toMatchObject(refusal)
  await expect(downloadBook(patron.http, venue.id)).rejects.toMatchObject(refusal)
  expect((await host.http.get(`/venues/${venue.id}/songs`)).total).toBe(6)
})

test('favourites belong to one account, and a retry adds no second', async () => {
  const { server, songs, patron } = await setUp()
  const other = await newGuest(server)
  const favourite = { songId: songs[0].id, artist: songs[0].artist, title: songs[0].title }
  await addFavourite(patron.http, favourite)
  await addFavourite(patron.http, favourite)
  await removeFavourite(other.http, favourite.songId)
  expect(await fetchFavourites(patron.http)).toEqual([favourite])
  expect(await fetchFavourites(other.http)).toEqual([])
  await removeFavourite(patron.http, favourite.songId)
  expect(await fetchFavourites(patron.http)).toEqual([])
})

test('a slow download outlasts the time-out, and a stalled one does not', async () => {
  const replies = []
  const trickle = createServer((_request, reply) => {
    replies.push(reply.writeHead(200, { [SERVER_TIME_HEADER]: 1 }))
  })
  await new Promise(listening => trickle.listen(0, '127.0.0.1', listening))
  const realPause = setTimeout
  const clock = vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] })
  onTestFinished(() => {
    clock.useRealTimers()
    trickle.close().closeAllConnections()
  })
  const http = clientFor({ url: `http://127.0.0.1:${trickle.address().port}` })
  const until = async condition => {
    while (!condition()) await new Promise(resume => realPause(resume, 5))
  }

  const slow = http.download('/')
  await until(() => replies.length === 1)
  for (const piece of 'abc') {
    clock.advanceTimersByTime(TIMEOUT_MS * 0.9)
    const restarts = vi.spyOn(globalThis, 'setTimeout')
    replies[0].write(piece)
    await until(() => restarts.mock.calls.some(([, delay]) => delay === TIMEOUT_MS))
    restarts.mockRestore()
  }
  replies[0].end()
  expect(await slow).toBe('abc')

  const stalled = http.download('/')
  await until(() => replies.length === 2)
  clock.advanceTimersByTime(TIMEOUT_MS)
  await expect(stalled).rejects.toMatchObject({ code: 'offline' })
})
