import { expect, test } from 'vitest'
import { MAX_BOOK_BYTES } from '@domain/song'
import { CHANGES_KEPT, MAX_UNDO_BYTES } from '../../src/server/songbook/undo-log'
import {
  addSong,
  changeSong,
  deleteSong,
  deleteSongs,
  fetchDeletions,
  fetchLastImport,
  importCsv,
  undoDeletion,
  undoImport,
} from '@app/songbook/manage/api'
import { newDataFlags, serve } from '../support/installation'
import { addSongs, newHost } from '../support/scene'
import { startServer } from '../support/server'

const songsOf = async ({ http }) => (await http.get('/songbook/songs')).items
const idsOf = songs => songs.map(({ id }) => id)

async function start() {
  const server = await startServer()
  const rowsOf = table => server.context.db.selectFrom(table).selectAll().execute()
  const setAll = (table, values) =>
    server.context.command(({ db }) => db.updateTable(table).set(values).execute())
  return { host: await newHost(server), rowsOf, setAll }
}

test("a book's size in bytes follows every kind of change", async () => {
  const { host, rowsOf } = await start()
  const { http } = host
  const changes = [
    () => importCsv(http, 'Björk,Jóga,A1\nB,Two,B1\nC,Three,'),
    () => addSong(http, { artist: '晚风', title: 'Four' }),
    ([song]) => changeSong(http, song.id, { title: 'A much longer title', code: null }),
    () => importCsv(http, 'C,Three,NEW-1\nD,Five,', { importId: 'recode', updateCodes: 1 }),
    songs => deleteSongs(http, { ids: idsOf(songs.slice(0, 2)), deletionId: 'two' }),
    () => undoImport(http, 'recode'),
    () => undoDeletion(http, 'two'),
    ([song]) => deleteSong(http, song.id),
  ]
  for (const change of changes) {
    await change(await songsOf(host))
    const text = (await songsOf(host)).map(song => song.artist + song.title + (song.code ?? ''))
    expect((await rowsOf('songbooks'))[0].textBytes).toBe(Buffer.byteLength(text.join('')))
  }
})

test('a book that is full of text takes no more, and can still shrink', async () => {
  const { host, setAll } = await start()
  const [song] = await addSongs(host)
  await setAll('songbooks', { textBytes: MAX_BOOK_BYTES + 100 })
  const full = { status: 409, code: 'songbook_full', message: expect.stringContaining('48 MB') }

  await expect(importCsv(host.http, 'A,One')).rejects.toMatchObject(full)
  await expect(addSong(host.http, { artist: 'A', title: 'One' })).rejects.toMatchObject(full)
  await expect(changeSong(host.http, song.id, { code: 'x'.repeat(99) })).rejects.toMatchObject(full)
  await changeSong(host.http, song.id, { title: 'x' })
  await deleteSongs(host.http, { ids: [song.id] })
})

test('one import cannot outgrow the undo log, and a later change takes its room', async () => {
  const { host, rowsOf, setAll } = await start()
  const ids = idsOf(await addSongs(host))
  await deleteSongs(host.http, { ids: [ids[0]], importId: 'endless' })
  await setAll('imports', { undoBytes: MAX_UNDO_BYTES })

  await expect(
    deleteSongs(host.http, { ids: [ids[1]], importId: 'endless' }),
  ).rejects.toMatchObject({ status: 409, code: 'undo_full' })
  expect(await songsOf(host)).toHaveLength(ids.length - 1)
  await deleteSongs(host.http, { ids: [ids[1]] })
  expect(await rowsOf('replacedSongs')).toHaveLength(1)
  expect((await fetchLastImport(host.http)).import).toBeNull()
})

test('only so many changes are kept, and the last import is among them', async () => {
  const { host, rowsOf } = await start()
  const rows = Array.from({ length: CHANGES_KEPT + 5 }, (_, at) => `Band,Song ${at}`)
  await importCsv(host.http, rows.join('\n'), { importId: 'book' })
  for (const { id } of await songsOf(host)) await deleteSongs(host.http, { ids: [id] })

  expect(await rowsOf('imports')).toHaveLength(CHANGES_KEPT)
  expect((await fetchLastImport(host.http)).import.id).toBe('book')
})

test('a bulk deletion is undone whole, once, and apart from the last import', async () => {
  const { host } = await start()
  await importCsv(host.http, 'A,One,1\nB,Two,2\nC,Three,3', { importId: 'same' })
  const before = await songsOf(host)
  for (const { id } of before.slice(1))
    await deleteSongs(host.http, { ids: [id], deletionId: 'same' })
  expect(await fetchDeletions(host.http)).toMatchObject([{ id: 'same', removed: 2 }])

  await undoDeletion(host.http, 'same')
  await undoDeletion(host.http, 'same')
  expect(await songsOf(host)).toEqual(before)
  expect(await fetchDeletions(host.http)).toEqual([])
  await undoImport(host.http, 'same')
  expect(await songsOf(host)).toEqual([])
})

test('undoing an import keeps a code that was edited since', async () => {
  const { host } = await start()
  await importCsv(host.http, 'A,One,OLD-1\nB,Two,OLD-2')
  await importCsv(host.http, 'A,One,NEW-1\nB,Two,NEW-2', { importId: 'new', updateCodes: 1 })
  await changeSong(host.http, (await songsOf(host))[0].id, { code: 'MINE' })
  await undoImport(host.http, 'new')
  expect(await songsOf(host)).toMatchObject([{ code: 'MINE' }, { code: 'OLD-2' }])
})

test('a host who is deleted leaves no song and no undo log', async () => {
  const { host, rowsOf } = await start()
  await deleteSongs(host.http, { ids: idsOf(await addSongs(host)).slice(3) })
  await host.http.delete('/me')
  for (const table of ['songs', 'imports', 'replacedSongs']) expect(await rowsOf(table)).toEqual([])
})

test(
  'a book with too many different words is refused a search under a 512 MB heap, and no other is',
  { timeout: 240_000 },
  async () => {
    const env = { NODE_OPTIONS: '--max-old-space-size=512' }
    const server = await serve(await newDataFlags(), { env })
    const [host, other] = [await newHost(server), await newHost(server)]
    await addSongs(other)
    // Every character of Chinese starts a word.
    let seed = 1
    const character = () =>
      String.fromCharCode(0x4e00 + ((seed = (seed * 48271) % 2147483647) % 20_000))
    const cell = () => Array.from({ length: 300 }, character).join('')
    const rows = Array.from({ length: 10_000 }, () => [cell(), cell(), cell()].join(','))
    await importCsv(host.http, rows.join('\n'))

    const search = ({ http }) =>
      http.send({ url: '/songbook/songs', params: { q: 'danny' }, timeout: 0 })
    for (let tries = 0; tries < 2; tries++) {
      await expect(search(host)).rejects.toMatchObject({ status: 409, code: 'songbook_too_large' })
    }
    expect((await search(other)).data.total).toBe(1)
    await host.http.send({ method: 'DELETE', url: '/me', timeout: 0 })
  },
)
