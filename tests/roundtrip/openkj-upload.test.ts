import { expect, test } from 'vitest'
import { isNewSong, MAX_BOOK_SONGS } from '@domain/song'
import { UPLOAD_SILENCE } from '@domain/song-upload'
import { HOUR } from '@domain/time'
import {
  changeSong,
  deleteSongs,
  fetchLastImport,
  importCsv,
  undoImport,
} from '@app/songbook/manage/api'
import { tidySongbook, undoTidying } from '@app/songbook/manage/tidying/api'
import { findUploadedNames } from '../../src/server/songbook'
import { openEvents } from '../support/live'
import { connectOpenkj } from '../support/openkj'
import { addSongs, newGuest, newHost, openNight } from '../support/scene'
import { startServer } from '../support/server'
import { batchesOf } from '../support/uploads'

const song = (artist, title) => ({ artist, title })
const numbered = count =>
  Array.from({ length: count }, (_, at) => song('Ann Lee', `Air ${String(at).padStart(5, '0')}`))
const titlesOf = ({ items }) => items.map(({ title }) => title)

async function rigOf(server, host) {
  const send = await connectOpenkj(server, host)
  const { http } = host
  return {
    send,
    async upload(library, { rig = 1, stopAfter } = {}) {
      await send('clearDatabase', { system_id: rig })
      for (const songs of batchesOf(library).slice(0, stopAfter))
        expect(await send('addSongs', { system_id: rig, songs })).toMatchObject({ error: false })
    },
    book: async () => (await http.get('/songbook/songs', { limit: 1000 })).items,
    uploads: () => http.get('/songbook/uploads'),
    review: () => http.get('/songbook/upload-review'),
    nameOf: async ({ id, artist, title }) =>
      (
        await findUploadedNames(server.context.db, host.user.id, [{ songId: id, artist, title }])
      )[0],
  }
}

async function start() {
  const server = await startServer()
  const host = await newHost(server)
  return { server, host, http: host.http, ...(await rigOf(server, host)) }
}

test('an upload keeps what we have, lists what it rejects, and one undo takes back its removals too', async () => {
  const { server, host, http, upload, book, uploads, review, nameOf } = await start()
  const [kept, gone] = await addSongs(host, [
    { ...song('Ann Lee', 'River'), versions: ['SC-1', 'MK-2'], year: 1921 },
    song('Bo Day', 'Sold'),
  ])
  const before = await book()
  server.setTime(server.context.now() + 60_000)
  await upload([song('ANN  LEE', ' river'), song('Cy Ode', 'Fresh'), song('', 'track01')])

  expect(await book()).toEqual([...before, expect.objectContaining(song('Cy Ode', 'Fresh'))])
  expect(await nameOf(kept)).toEqual(song('ANN  LEE', ' river'))
  expect(await nameOf(gone)).toEqual(song('Bo Day', 'Sold'))
  const [last] = (await uploads()).items
  expect(last).toMatchObject({ state: 'finished', received: 3, added: 1, rejectedCount: 1 })
  await addSongs(host, [song('Di Fay', 'Added since')])
  expect(await review()).toMatchObject({
    rejected: [{ artist: '', title: 'track01', reason: 'The artist is empty' }],
    missing: { items: [{ id: gone.id }], total: 1 },
    unsure: { total: 0 },
  })

  await deleteSongs(http, { ids: [gone.id], importId: last.importId })
  expect((await fetchLastImport(http)).import).toMatchObject({ added: 1, removed: 1 })
  await undoImport(http, last.importId)
  expect((await book()).filter(({ artist }) => artist !== 'Di Fay')).toEqual(before)
  expect((await uploads()).items).toMatchObject([{ state: 'undone' }])
  expect(await review()).toMatchObject({ uploads: [], missing: { total: 0 } })
})

test('old spellings do not come back after a rename, a merge or an edit, and OpenKJ is given its own', async () => {
  const { host, http, upload, book, review, nameOf } = await start()
  const library = [
    song('Lee, Ann', 'River'),
    song('Bo Day', 'Goin Home'),
    song('Bo Day', 'Going Home'),
    song('Cy Ode', 'Tpyo'),
  ]
  const [renamed, first, second, edited] = await addSongs(host, library)
  await tidySongbook(http, { renames: [{ from: ['Lee, Ann'], to: 'Ann Lee' }] })
  await tidySongbook(http, { tidyingId: 'merge', merges: [[second.id, first.id]] })
  await changeSong(http, edited.id, { title: 'Typo' })
  await changeSong(http, edited.id, { title: 'Typo (Live)' })
  const tidied = await book()

  await upload(library)
  expect(await book()).toEqual(tidied)
  expect((await review()).missing.total).toBe(0)
  expect(await Promise.all(tidied.map(nameOf))).toEqual([library[0], library[2], library[3]])
  expect(await nameOf(renamed)).toEqual(library[0])

  await undoTidying(http, 'merge')
  expect([await nameOf(first), await nameOf(second)]).toEqual([library[1], library[2]])
  expect((await review()).missing.total).toBe(0)
})

test('a song that is merged after its upload is not missing, and goes by the uploaded twin', async () => {
  const { host, http, upload, book, review, nameOf } = await start()
  const [ours] = await addSongs(host, [song('Ann Lee', 'The River')])
  await upload([song('Ann Lee', 'River, The')])
  const theirs = (await book()).find(({ id }) => id !== ours.id)
  await tidySongbook(http, { merges: [[ours.id, theirs.id]] })
  expect((await review()).missing.total).toBe(0)
  await upload([], { stopAfter: 0 })
  expect(await nameOf(ours)).toEqual(song('Ann Lee', 'River, The'))
})

test('songs between batches, or past where an upload stopped, are not called missing', async () => {
  const { server, host, http, upload, uploads, review } = await start()
  const library = numbered(2100)
  const [skipped] = await addSongs(host, [
    library[1000],
    library[2050],
    song('Ann Lee', 'Air 00007 (sold)'),
    song('Zed', 'Sold too'),
  ])
  await changeSong(http, skipped.id, { title: 'Renamed' })

  await upload(library, { stopAfter: 2 })
  expect((await uploads()).items).toMatchObject([{ state: 'arriving', received: 2000 }])
  server.setTime(server.context.now() + UPLOAD_SILENCE)
  let found = await review()
  expect(found.uploads).toMatchObject([{ state: 'cutShort' }])
  expect(titlesOf(found.missing)).toEqual(['Air 00007 (sold)'])
  expect(titlesOf(found.unsure)).toEqual(['Renamed', 'Air 02050', 'Sold too'])

  await upload(library)
  found = await review()
  expect(found.uploads).toMatchObject([{ state: 'finished', received: 2098, skippedCount: 2 }])
  expect(titlesOf(found.missing)).toEqual(['Air 00007 (sold)', 'Sold too'])
  expect(titlesOf(found.unsure)).toEqual(['Renamed'])
})

test('one undo takes back an upload that was cut short and its retry, but no earlier upload', async () => {
  const { server, http, upload, uploads } = await start()
  const undo = async () => undoImport(http, (await uploads()).items[0].importId)
  const songCount = async () => (await fetchLastImport(http)).songCount
  const library = numbered(1100)
  await upload([song('Bo Day', 'Earlier')])
  await upload(library, { stopAfter: 1 })
  await upload([song('Abe', 'Bought since'), ...library])
  expect((await uploads()).items).toMatchObject([{ received: 1100, added: 1101 }])
  await undo()
  expect(await songCount()).toBe(1)

  await upload(library, { stopAfter: 1 })
  server.setTime(server.context.now() + HOUR)
  await upload(library)
  await undo()
  expect(await songCount()).toBe(1001)
})

test('a song is missing only when no rig has it', async () => {
  const { http, send, upload, uploads, review } = await start()
  await upload([song('Ann Lee', 'River'), song('Bo Day', 'Both')], { rig: 2 })
  await upload([song('Bo Day', 'Both')])
  expect((await review()).missing.total).toBe(0)
  const { items } = await uploads()
  await http.delete(`/songbook/uploads/${items[1].importId}`)
  expect(titlesOf((await review()).missing)).toEqual(['River'])
  expect((await send('clearDatabase', { system_id: 11 })).errorString).toContain('from 1 to 10')
})

test('"not new" holds until an upload has finished', async () => {
  const { server, http, upload, uploads } = await start()
  const isNew = async q =>
    isNewSong(
      Date.parse((await http.get('/songbook/songs', { q })).items[0].addedAt),
      server.context.now(),
    )
  expect((await uploads()).notNew).toBe(false)
  await http.patch('/songbook/uploads', { notNew: true })
  const library = numbered(1100)
  await upload(library, { stopAfter: 1 })
  await upload(library)
  expect((await uploads()).notNew).toBe(false)
  await upload([...library, song('Zed', 'Latest')])
  expect([await isNew('00001'), await isNew('01099'), await isNew('Latest')]).toEqual([
    false,
    false,
    true,
  ])
})

test('a batch that comes twice counts once, and none is taken after an undo', async () => {
  const { http, send, uploads } = await start()
  const [first, second] = batchesOf(numbered(1100))
  await send('addSongs', { songs: first })
  await send('addSongs', { songs: first })
  const [upload] = (await uploads()).items
  expect(upload).toMatchObject({ rig: 1, received: 1000, added: 1000 })
  await undoImport(http, upload.importId)
  await send('addSongs', { songs: second })
  expect((await fetchLastImport(http)).songCount).toBe(0)
})

test('odd rows and a full book cost no other song', async () => {
  const { server, host, send, upload, book, review, nameOf } = await start()
  const odd = song('Nul\0l', 'Tab\there')
  await send('addSongs', { songs: [null, 7, { artist: 1 }, song('A', 'x'.repeat(301)), odd] })
  expect((await review()).rejected).toHaveLength(4)
  expect(await nameOf((await book())[0])).toEqual(odd)

  await server.context.command(({ db }) =>
    db
      .updateTable('songbooks')
      .set({ songCount: MAX_BOOK_SONGS })
      .where('hostId', '=', host.user.id)
      .execute(),
  )
  await upload([odd, song('Bo Day', 'One more')])
  expect(await review()).toMatchObject({
    rejected: [{ title: 'One more', reason: 'Your songbook is full' }],
    missing: { total: 0 },
  })
})

test('the names of deleted songs are forgotten at the next upload', async () => {
  const { server, http, upload, book } = await start()
  await upload(numbered(3))
  await deleteSongs(http, { ids: (await book()).slice(1).map(({ id }) => id) })
  await upload([], { stopAfter: 0 })
  expect(await server.context.db.selectFrom('uploadedNames').selectAll().execute()).toHaveLength(1)
})

test('phones are told once of an upload, and once of its undoing', async () => {
  const server = await startServer()
  const { host, venue } = await openNight(server)
  const { upload, uploads } = await rigOf(server, host)
  const listening = { urgent: false, canAlert: false, venueIds: [venue.id] }
  const { events } = await openEvents(server, { token: (await newGuest(server)).token, listening })
  const told = () => events.filter(({ type }) => type === 'songbook')
  const { songCount } = await fetchLastImport(host.http)
  const event = songsToDownload => ({ type: 'songbook', venueId: venue.id, songsToDownload })

  await upload(numbered(3002))
  await expect.poll(told).toEqual([event(songCount + 3000)])
  await undoImport(host.http, (await uploads()).items[0].importId)
  await expect.poll(told).toEqual([event(songCount + 3000), event(songCount)])
})

test('a request reaches OpenKJ as it spelt the song', async () => {
  const server = await startServer()
  const { host, songs, request } = await openNight(server)
  const { upload, send } = await rigOf(server, host)
  const spelt = song(songs[0].artist.toUpperCase(), `${songs[0].title}  `)
  await upload([spelt])
  await changeSong(host.http, songs[0].id, { title: 'Retitled' })
  const { id } = await request(await newGuest(server), 0)
  await host.http.patch(`/requests/${id}`, { status: 'accepted' })
  expect((await send('getRequests', { venue_id: 0 })).requests).toMatchObject([spelt])
})

test('its CSV export imports through the API, without the paths', async () => {
  const { http } = await start()
  const csv =
    '""Doc" Lee","12" Mix","SC1-01","C:\\Tracks\\a.zip"\r\n' +
    '"Bo Day","Say "Hi", Joe","!!BAD!!","C:\\Tracks\\b.zip"\r\n' +
    '"Bo Day","Say "Hi", Joe","","C:\\Tracks\\c.zip"\r\n'
  expect(await importCsv(http, csv, { artist: 0, title: 1, code: 2 })).toMatchObject({
    imported: 2,
    rejected: [{ row: 2, reason: 'OpenKJ has marked this track as bad' }],
  })
  expect((await http.get('/songbook/export')).split('\r\n').slice(1)).toEqual([
    '"""Doc"" Lee","12"" Mix","SC1-01"',
    '"Bo Day","Say ""Hi"", Joe",""',
    '',
  ])
})
