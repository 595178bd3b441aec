import fc from 'fast-check'
import { expect, test } from 'vitest'
import { duplicateKeyOf } from '@domain/song'
import { addFavourite, fetchFavourites, removeFavourite, searchSongs } from '@app/songbook/api'
import {
  addSong,
  changeSong,
  deleteSongs,
  fetchLastImport,
  importCsv,
  undoImport,
} from '@app/songbook/manage/api'
import { changeHiddenList, fetchHiddenList } from '@app/songbook/manage/hiding/api'
import { fetchTidyings, tidySongbook, undoTidying } from '@app/songbook/manage/tidying/api'
import { addSongs, newGuest, newHost, openNight } from '../support/scene'
import { startServer } from '../support/server'

const bookOf = async ({ http }) => (await http.get('/songbook/songs', { limit: 1000 })).items

const TWIN = { artist: 'Foster, Stephen', title: 'beautiful dreamer', code: 'SC-1', explicit: true }
const TO_FOSTER = { from: ['Foster, Stephen'], to: 'Stephen Foster' }

test('a rename merges songs that collide, keeps what singers had of them, and is undone exactly', async () => {
  const server = await startServer()
  const { host, songs, request } = await openNight(server)
  const [twin, single] = await addSongs(host, [TWIN, { artist: TWIN.artist, title: 'Old Dog' }])
  const patron = await newGuest(server)
  const favourite = { songId: twin.id, artist: twin.artist, title: twin.title }
  await addFavourite(patron.http, favourite)
  await request(patron, 0, { songId: twin.id, keyChange: -2 })
  const history = async () => (await patron.http.get('/requests/history')).items
  const before = await bookOf(host)

  const tidying = { tidyingId: 'one', renames: [TO_FOSTER] }
  expect(await tidySongbook(host.http, tidying)).toEqual({ renamed: 1, merged: 1 })
  expect(await tidySongbook(host.http, tidying)).toEqual({ renamed: 0, merged: 0 })
  expect((await bookOf(host)).filter(({ artist }) => artist.includes('Foster'))).toMatchObject([
    { id: songs[1].id, title: 'Beautiful Dreamer', versions: ['PD-02', 'SC-1'], explicit: true },
    { id: single.id, artist: 'Stephen Foster' },
  ])
  expect(await fetchFavourites(patron.http)).toMatchObject([{ songId: songs[1].id }])
  expect(await history()).toMatchObject([{ songId: songs[1].id, keyChange: -2 }])
  expect(await fetchTidyings(host.http)).toMatchObject([{ id: 'one', renamed: 1, merged: 1 }])
  await expect(addSong(host.http, { artist: 'Stephen Foster', title: 'Old Dog' })).rejects.toThrow(
    'already in your songbook',
  )

  await undoTidying(host.http, 'one')
  await undoTidying(host.http, 'one')
  expect(await bookOf(host)).toEqual(before)
  expect((await fetchLastImport(host.http)).songCount).toBe(before.length)
  expect(await fetchFavourites(patron.http)).toEqual([favourite])
  expect(await history()).toMatchObject([{ songId: twin.id }])
})

test('a favourite follows its song through two merges, and can be removed there', async () => {
  const server = await startServer()
  const host = await newHost(server)
  const [first, second, third] = await addSongs(
    host,
    ['River', 'The River', 'River, The'].map(title => ({ artist: 'Ann Lee', title })),
  )
  const { http } = await newGuest(server)
  await addFavourite(http, { songId: third.id, artist: third.artist, title: third.title })
  await tidySongbook(host.http, { merges: [[second.id, third.id]] })
  await tidySongbook(host.http, { tidyingId: 'last', merges: [[second.id, first.id]] })
  expect(await bookOf(host)).toMatchObject([{ id: first.id, title: 'The River' }])
  expect(await fetchFavourites(http)).toMatchObject([{ songId: first.id }])

  await undoTidying(host.http, 'last')
  expect(await fetchFavourites(http)).toMatchObject([{ songId: second.id }])
  await removeFavourite(http, second.id)
  expect(await fetchFavourites(http)).toEqual([])
})

test('a merged song has the picks and the times sung of both, but not where it is hidden', async () => {
  const server = await startServer()
  const { host, venue, session, songs, queueUp } = await openNight(server)
  const [twin] = await addSongs(host, [TWIN])
  const patron = await newGuest(server)
  for (const songId of [songs[1].id, twin.id, twin.id]) {
    const { id } = await queueUp(patron, 0, { songId })
    await host.http.post('/queue/notify-next', { sessionId: session.id })
    await host.http.patch(`/requests/${id}`, { status: 'sung' })
  }
  await host.http.put(`/songbook/songs/${twin.id}/pick`)
  const highlights = () => patron.http.get(`/venues/${venue.id}/songs/highlights`)
  const before = await highlights()

  await tidySongbook(host.http, { tidyingId: 'one', renames: [TO_FOSTER] })
  expect(await highlights()).toEqual({ sung: [2], timesSung: [3], picks: [2] })
  await undoTidying(host.http, 'one')
  expect(await highlights()).toEqual(before)

  await tidySongbook(host.http, { renames: [TO_FOSTER] })
  await changeHiddenList(host.http, venue.id, { hideSongIds: [songs[1].id] })
  expect(await highlights()).toEqual({ sung: [], timesSung: [], picks: [] })
  await host.http.delete(`/songbook/songs/${songs[1].id}/pick`)
  expect((await host.http.get('/songbook/songs/highlights')).picks).toEqual([])
})

test('what a venue hid stays hidden under a new name, until that is undone', async () => {
  const server = await startServer()
  const { host, venue, songs } = await openNight(server, { hiddenWords: ['darn'] })
  const [rude, twin] = await addSongs(host, [
    { artist: 'Harry Dacre', title: 'Darn That Daisy' },
    { artist: 'R. Burns', title: 'Old Long Since' },
  ])
  const list = await changeHiddenList(host.http, venue.id, {
    hideArtists: ['John Newton'],
    hideSongIds: [twin.id],
  })
  const shown = async () => (await searchSongs(host.http, venue.id, '')).items.map(({ id }) => id)
  const before = await shown()

  await tidySongbook(host.http, {
    tidyingId: 'one',
    renames: [{ from: ['John Newton'], to: 'Rev. Newton' }],
    merges: [
      [songs[4].id, rude.id],
      [songs[2].id, twin.id],
    ],
  })
  expect((await shown()).sort()).toEqual([songs[0].id, songs[1].id, songs[5].id])

  await undoTidying(host.http, 'one')
  expect(await shown()).toEqual(before)
  expect(await fetchHiddenList(host.http, venue.id)).toEqual(list)
})

test('undoing an import after a merge keeps the song that was there before it', async () => {
  const server = await startServer()
  const host = await newHost(server)
  const [old] = await addSongs(host, [TWIN])
  await importCsv(host.http, 'artist,title\nStephen Foster,Beautiful Dreamer', { importId: 'new' })
  await tidySongbook(host.http, { renames: [TO_FOSTER] })
  server.setTime('2027-02-01T00:00:00Z')
  const other = await addSong(host.http, { artist: 'Ann Lee', title: 'River' })
  await tidySongbook(host.http, { renames: [{ from: ['Ann Lee'], to: 'Bo Day' }] })
  await deleteSongs(host.http, { ids: [other.id] })

  await undoImport(host.http, 'new')
  expect(await bookOf(host)).toMatchObject([{ id: old.id, artist: 'Stephen Foster', code: 'SC-1' }])
})

test('two artists cannot swap names in one call', async () => {
  const { http } = await newHost(await startServer())
  const renames = [TO_FOSTER, { from: [TO_FOSTER.to], to: 'S. Foster' }]
  await expect(tidySongbook(http, { renames })).rejects.toMatchObject({
    status: 400,
    message: 'Stephen Foster cannot be both a new name and renamed in one call.',
  })
})

test('Undo leaves alone what the host has changed since, and loses no code', async () => {
  const server = await startServer()
  const host = await newHost(server)
  const [kept, twin, single] = await addSongs(host, [
    { artist: 'Stephen Foster', title: 'Beautiful Dreamer', code: 'A-1' },
    TWIN,
    { artist: TWIN.artist, title: 'Old Dog' },
  ])
  await tidySongbook(host.http, { tidyingId: 'one', renames: [TO_FOSTER] })
  await changeSong(host.http, single.id, { title: 'Old Dog Tray' })
  await addSong(host.http, { artist: twin.artist, title: twin.title })

  await undoTidying(host.http, 'one')
  expect(await bookOf(host)).toMatchObject([
    { artist: twin.artist, code: null },
    { id: kept.id, versions: ['A-1', 'SC-1'] },
    { id: single.id, artist: 'Stephen Foster', title: 'Old Dog Tray' },
  ])
})

test('any renames and merges lose no code, double no song, and are undone in turn', async () => {
  const server = await startServer({ settings: { rateLimitScale: 100 } })
  const artists = ['Ann', 'ANN', 'Bo', 'Cy']
  const lines = artists.flatMap((artist, row) =>
    ['One', 'Two', `Own ${row}`].map((title, at) => `${artist},${title},C${row}-${at}`),
  )
  const artist = fc.constantFrom(...artists)
  const tidying = fc.record({
    renames: fc.array(fc.record({ from: fc.array(artist, { maxLength: 2 }), to: artist }), {
      maxLength: 1,
    }),
    merges: fc.array(fc.array(fc.nat(9), { maxLength: 3 }), { maxLength: 2 }),
  })
  const host = await newHost(server)
  await importCsv(host.http, ['artist,title,code', ...lines].join('\n'))
  const start = await bookOf(host)
  const codesIn = book => book.flatMap(({ versions }) => versions).sort()

  await fc.assert(
    fc.asyncProperty(fc.array(tidying, { maxLength: 3 }), async steps => {
      const books = [start]
      for (const [at, { renames, merges }] of steps.entries()) {
        const ids = merges.map(places => places.map(place => start[place].id))
        await tidySongbook(host.http, { tidyingId: `step-${at}`, renames, merges: ids })
        const book = await bookOf(host)
        expect(codesIn(book)).toEqual(codesIn(start))
        expect(new Set(book.map(duplicateKeyOf)).size).toBe(book.length)
        books.push(book)
      }
      for (let at = steps.length - 1; at >= 0; at--) {
        await undoTidying(host.http, `step-${at}`)
        expect(await bookOf(host)).toEqual(books[at])
      }
    }),
    { seed: 1, numRuns: 40, endOnFailure: true },
  )
})
