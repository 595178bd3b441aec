import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { detectLayout } from '@domain/csv/layout'
import { planImport, planReplacement } from '@domain/csv/plan'
import { suggestColumns } from '@domain/csv/suggest'
import { runAtOnce } from '@domain/job'
import { Songbook } from '@domain/search/songbook'
import { MAX_VERSIONS } from '@domain/song-versions'
import {
  addSong,
  changeSong,
  deleteSongs,
  exportSongbook,
  fetchLastImport,
  importCsv,
  undoDeletion,
  undoImport,
} from '@app/songbook/manage/api'
import { sendImport } from '@app/songbook/manage/import/api'
import { skippedFigures } from '@app/songbook/manage/import/summary'
import { fetchMakers, orderMakers } from '@app/songbook/manage/makers/api'
import { newGuest, newHost, openNight } from '../support/scene'
import { startServer } from '../support/server'

const BOTH = { versions: 1, tags: 1 }
const BOOK = `Title;Artist;Disc ID;Year;Duo;Explicit;Styles;Languages
Daisy Bell;Dacre;SC1-01;1892;1;0;Waltz,Music hall;English
Clementine;Montrose;SF9-02;;0;1;;
daisy bell;DACRE;ZM7-11;;;;;
Daisy Bell;Dacre;SC1-01;;;;;`
const DAISY = {
  code: 'SC1-01',
  versions: ['SC1-01', 'ZM7-11'],
  year: 1892,
  duet: true,
  explicit: false,
  styles: ['Waltz', 'Music hall'],
  languages: ['English'],
}

const songsOf = async (http, query = '') => (await http.get('/songbook/songs', { q: query })).items
const contentsOf = async http =>
  (await songsOf(http)).map(song => ({ ...song, id: '', songbookId: '', addedAt: '' }))
const undoLast = async http => undoImport(http, (await fetchLastImport(http)).import.id)

async function start(csv = BOOK, query = BOTH) {
  const server = await startServer()
  const host = await newHost(server)
  return { server, host, http: host.http, summary: await importCsv(host.http, csv, query) }
}

async function runOf(http, text, { versions = false, replaces = false }) {
  const layout = detectLayout(text)
  const columns = { ...suggestColumns(layout).columns, tags: true }
  const plan = runAtOnce(planImport(text, layout, columns, versions))
  const book = Songbook.of(await http.get('/songbook/songs/packed'))
  const replacement = replaces ? runAtOnce(planReplacement(plan, book)) : null
  return { importId: randomUUID(), fileName: 'book.csv', plan, notNew: false, replacement }
}

test('a duplicate is counted and skipped, and its code is kept and found', async () => {
  const { http, summary } = await start()
  expect(summary).toEqual({ imported: 2, duplicates: 2, duplicateRows: [3, 4], rejected: [] })
  expect(await songsOf(http)).toMatchObject([DAISY, { versions: ['SF9-02'], explicit: true }])
  expect(await songsOf(http, 'zm7-11')).toMatchObject([DAISY])
})

test('a song is explicit if a version that it keeps is', async () => {
  const csv = 'Artist,Title,Code,Explicit,Year\nDacre,Katie,SC1,0,1890\nDacre,Katie,ZM2,1,1999'
  const kept = [{ versions: ['SC1', 'ZM2'], explicit: true, year: 1890 }]
  const { server, http } = await start(csv)
  expect(await songsOf(http)).toMatchObject(kept)

  for (const versions of [true, false]) {
    const other = await newHost(server)
    await sendImport(other.http, await runOf(other.http, csv, { versions }))
    expect(await songsOf(other.http)).toMatchObject(versions ? kept : [{ explicit: false }])
  }
})

test('the summary tells rows kept as versions from rows that were only repeated', async () => {
  const { http } = await newHost(await startServer())
  const run = await runOf(http, BOOK, { versions: true })
  expect(skippedFigures(run, await sendImport(http, run))).toEqual([
    { label: 'Its code was kept as a version', count: 1 },
    { label: 'The song is in the file twice', count: 1 },
  ])
})

test('without the switches, a book has neither, in its download or its export', async () => {
  const { http } = await start(BOOK, {})
  expect((await songsOf(http))[0]).toMatchObject({ versions: ['SC1-01'], year: null, styles: [] })
  const pack = await http.get('/songbook/songs/packed')
  for (const column of ['otherCodes', 'years', 'tags', 'tagSets']) {
    expect(pack).not.toHaveProperty(column)
  }
  expect(await exportSongbook(http)).toMatch(/^\ufeffartist,title,code\r\n/)
})

test('an export imports back the same', async () => {
  const { server, http } = await start()
  const versions = ['+1', '=2', 'a, "b"']
  await addSong(http, { artist: 'X', title: 'Y', versions, styles: ['=Pop', '80s'] })
  const other = await newHost(server)
  await importCsv(other.http, await exportSongbook(http), BOTH)
  expect(await contentsOf(other.http)).toEqual(await contentsOf(http))
})

test('a later file adds versions and missing tags, and Undo takes them back', async () => {
  const { http } = await start()
  const before = await songsOf(http)
  const file = 'artist,title,code,year\nDacre,Daisy Bell,CB3,1999\nMontrose,Clementine,,1884'
  await importCsv(http, file, BOTH)
  expect(await songsOf(http)).toMatchObject([
    { ...DAISY, versions: ['SC1-01', 'ZM7-11', 'CB3'] },
    { code: 'SF9-02', year: 1884, explicit: true },
  ])
  expect((await fetchLastImport(http)).import).toMatchObject({ recoded: 1, retagged: 1 })
  await undoLast(http)
  expect(await songsOf(http)).toEqual(before)
})

test('Replace takes what the file has, keeps what it has no column for, and is undone', async () => {
  const { http } = await start()
  const before = await songsOf(http)
  const file = 'artist,title,code,year\nDacre,Daisy Bell,CB3,1999\nDacre,Daisy Bell,CB4,'
  for (const [versions, codes] of [
    [true, ['CB3', 'CB4']],
    [false, ['CB3', 'ZM7-11']],
  ]) {
    const run = await runOf(http, file, { versions, replaces: true })
    expect(run.replacement).toMatchObject({ keptCount: 1, retaggedCount: 1, recoded: [{}] })
    await sendImport(http, run)
    expect(await songsOf(http)).toMatchObject([
      { ...DAISY, code: 'CB3', versions: codes, year: 1999 },
    ])
    await undoLast(http)
    expect(await songsOf(http)).toEqual(before)
  }
})

test('deleted songs come back with their versions and tags', async () => {
  const { http } = await start()
  const before = await songsOf(http)
  await deleteSongs(http, { ids: before.map(({ id }) => id), deletionId: 'all' })
  await undoDeletion(http, 'all')
  expect(await songsOf(http)).toEqual(before)
})

test('an edit changes only what it names, and reaches a downloaded book', async () => {
  const { http } = await start()
  const pack = await http.get('/songbook/songs/packed')
  const [{ id }] = await songsOf(http)
  expect(await changeSong(http, id, { title: 'Daisy' })).toMatchObject(DAISY)
  expect((await changeSong(http, id, { code: 'ZM7-11' })).versions).toEqual(['ZM7-11', 'SC1-01'])
  expect((await changeSong(http, id, { code: '' })).versions).toEqual(['SC1-01'])
  await changeSong(http, id, { versions: ['A1', ' ', 'B2', 'A1'], styles: ['a; b'], year: null })
  const { edits } = await http.get('/songbook/songs/edits', { since: pack.edition })
  expect(Songbook.of(pack).withEdits(edits).songAt(0)).toMatchObject({
    code: 'A1',
    otherCodes: 'B2',
    tags: '|d|a,b|English',
  })
})

test('versions past the limit are rejected by row, or refused by name', async () => {
  const rows = Array.from({ length: MAX_VERSIONS + 1 }, (_row, at) => `A,One,SC${at}`)
  const { http, summary } = await start(rows.join('\n'))
  expect(summary).toMatchObject({ imported: 1, rejected: [{ row: MAX_VERSIONS + 1 }] })
  await expect(importCsv(http, 'A,One,ZM1', BOTH)).rejects.toMatchObject({
    code: 'too_many_versions',
  })
})

test("the app names the right rows as duplicates when a part holds versions' rows", async () => {
  const { http } = await start()
  const file = 'artist,title,code\nA,One,X1\nMontrose,Clementine,X2\nA,One,X3\nB,Two,X4'
  const outcome = await sendImport(http, await runOf(http, file, { versions: true }))
  expect(outcome).toMatchObject({ imported: 2, duplicates: [{ row: 2 }, { row: 3 }] })
})

test("the makers' order holds for songs in the book, and for those that come or come back", async () => {
  const { http } = await start()
  const gone = await addSong(http, { artist: 'Y', title: 'Gone', versions: ['SC2', 'ZM2'] })
  await deleteSongs(http, { ids: [gone.id], deletionId: 'one' })
  await orderMakers(http, ['zm', 'SC'])
  expect(await fetchMakers(http)).toEqual(['ZM', 'SC'])
  await undoDeletion(http, 'one')
  await importCsv(http, 'Z,New,SC3\nZ,New,ZM3\nMontrose,Clementine,SC4', BOTH)
  await addSong(http, { artist: 'Zz', title: 'Typed', versions: ['5', 'SC5'] })
  expect((await songsOf(http)).map(song => song.versions)).toEqual([
    ['ZM7-11', 'SC1-01'],
    ['SC4', 'SF9-02'],
    ['ZM2', 'SC2'],
    ['ZM3', 'SC3'],
    ['SC5', '5'],
  ])
})

test('a singer picks a version, changes it, and has it remembered', async () => {
  const server = await startServer()
  const { host, session } = await openNight(server)
  const song = await addSong(host.http, { artist: 'A', title: 'One', versions: ['SC1', 'ZM2'] })
  const { http } = await newGuest(server)
  const body = { id: randomUUID(), sessionId: session.id, songId: song.id, code: 'ZM2' }
  await expect(http.post('/requests', { ...body, code: 'XX9' })).rejects.toMatchObject({
    status: 400,
    code: 'unknown_version',
  })
  expect((await http.post('/requests', body)).songSnapshot.code).toBe('ZM2')
  expect((await http.get('/requests/history')).items).toMatchObject([{ code: 'ZM2' }])
  await expect(http.post('/requests', { ...body, code: 'SC1' })).rejects.toMatchObject({
    status: 409,
  })
  await http.patch(`/requests/${body.id}`, { code: 'SC1' })
  expect((await http.post('/requests', body)).songSnapshot.code).toBe('SC1')
})
