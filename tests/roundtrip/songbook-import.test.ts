import { randomUUID } from 'node:crypto'
import { gzipSync } from 'node:zlib'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { planImport, planReplacement } from '@domain/csv/plan'
import { suggestColumns } from '@domain/csv/suggest'
import { detectLayout } from '@domain/csv/layout'
import { runAtOnce } from '@domain/job'
import { cleanSongText, duplicateKeyOf, isNewSong, MAX_BOOK_SONGS } from '@domain/song'
import { MAX_IMPORT_BYTES } from '@domain/song-import'
import { GZIP_HEADERS } from '@app/lib/text-body'
import {
  addSong,
  exportSongbook,
  fetchLastImport,
  importCsv,
  undoImport,
} from '@app/songbook/manage/api'
import { sendImport } from '@app/songbook/manage/import/api'
import { addSongs, newHost } from '../support/scene'
import { startServer } from '../support/server'

const numbered = count =>
  ['artist,title', ...Array.from({ length: count }, (_song, at) => `Band,Song ${at}`)].join('\n')

const songsOf = async ({ http }) => (await http.get('/songbook/songs')).items
const sizeOf = async ({ http }) => (await fetchLastImport(http)).songCount

function runOf(text, book = null) {
  const layout = detectLayout(text)
  const plan = runAtOnce(planImport(text, layout, suggestColumns(layout).columns))
  const replacement =
    book && runAtOnce(planReplacement(plan, { size: book.length, songAt: at => book[at] }))
  return { importId: randomUUID(), fileName: 'book.csv', plan, notNew: false, replacement }
}

const gzipped = async csv => ({ data: gzipSync(runAtOnce(csv)), headers: GZIP_HEADERS })

async function start() {
  const server = await startServer()
  return { server, host: await newHost(server) }
}

test('an import accounts for every row, and the first of a duplicate wins', async () => {
  const { host } = await start()
  await addSong(host.http, { artist: 'A', title: 'One', code: 'kept' })
  const summary = await importCsv(
    host.http,
    '\ufeff"artist",title,code\na,ONE,1\nA,Two,2\n\nA,,3\nA,two,4\n',
  )
  expect(summary).toEqual({
    imported: 1,
    duplicates: 2,
    duplicateRows: [1, 4],
    rejected: [{ row: 3, line: 5, text: 'A,,3', reason: 'The title is empty' }],
  })
  expect((await songsOf(host)).map(song => song.code)).toEqual(['kept', '2'])
})

test('picked columns are stored and no others, dated back when asked', async () => {
  const { server, host } = await start()
  const file = '7,Daisy Bell,Harry Dacre,C:/songs/7.mp4'
  await expect(importCsv(host.http, file)).rejects.toMatchObject({ status: 400 })
  await importCsv(host.http, file, { artist: 2, title: 1, code: 0, header: 0, notNew: 1 })
  const [song] = await songsOf(host)
  expect(song).toMatchObject({ artist: 'Harry Dacre', title: 'Daisy Bell', code: '7' })
  expect(JSON.stringify(song)).not.toContain('mp4')
  expect(isNewSong(Date.parse(song.addedAt), server.context.now())).toBe(false)
})

test('a file that cannot be imported names the cause and changes nothing', async () => {
  const { host } = await start()
  const refusals = [
    [Buffer.from('A,One\nZoë,Two', 'latin1'), 400, /not UTF-8.*"CSV UTF-8"/],
    [Buffer.from('\ufeffA,One', 'utf16le'), 400, /not UTF-8/],
    [Buffer.from('A,One', 'utf16le'), 400, /not UTF-8/],
    [Buffer.from('PK\x03\x04...'), 400, /spreadsheet.*"CSV UTF-8"/],
    [Buffer.from('{\\rtf1 A,One}'), 400, /rich text/],
    ['', 400, /empty/],
    ['\ufeff,,\n\n', 400, /empty/],
    ['artist,title\n', 400, /no songs/],
    [numbered(20_001), 413, /20,000 rows/],
  ]
  for (const [file, status, message] of refusals) {
    await expect(importCsv(host.http, file)).rejects.toMatchObject({
      status,
      message: expect.stringMatching(message),
    })
  }
  expect(await fetchLastImport(host.http)).toEqual({ import: null, songCount: 0 })
})

test('a body past the limit is refused by its stated length', async () => {
  const { server, host } = await start()
  const reply = await server.api.inject({
    method: 'POST',
    url: '/songbook/import',
    headers: {
      authorization: `Bearer ${host.token}`,
      'content-type': 'text/csv',
      'content-length': MAX_IMPORT_BYTES + 1,
    },
    payload: 'A,B',
  })
  expect([reply.statusCode, reply.json().message]).toEqual([413, expect.stringContaining('32 MB')])
})

test('a gzipped body is read, within the same limit', async () => {
  const { host } = await start()
  const send = body => importCsv(host.http, body, {}, GZIP_HEADERS)
  const whole = gzipSync(numbered(5000))
  for (const broken of [Buffer.from('A,One'), whole.subarray(0, -20)]) {
    await expect(send(broken)).rejects.toMatchObject({
      status: 400,
      message: expect.stringContaining('not gzip'),
    })
  }
  await expect(send(gzipSync('\n'.repeat(MAX_IMPORT_BYTES + 1)))).rejects.toMatchObject({
    status: 413,
  })
  expect(await sizeOf(host)).toBe(0)
  expect(await send(whole)).toMatchObject({ imported: 5000, rejected: [] })
})

test('a large file goes in parts, survives a lost reply, and is undone as one', async () => {
  const { server, host } = await start()
  await addSong(host.http, { artist: 'Band', title: 'Song 20001' })
  const run = runOf(`${numbered(20_003)}\nBand,Song 0`)
  let replies = []

  server.inject('lose-reply', /part=2/)
  // The second try goes uncompressed, and is still known for the same part.
  await expect(sendImport(host.http, run, [], sent => (replies = sent), gzipped)).rejects.toThrow(
    /not answer/,
  )
  await addSong(host.http, { artist: 'Band', title: 'Added meanwhile' })
  expect(await sendImport(host.http, run, replies)).toMatchObject({
    imported: 20_002,
    duplicates: [
      { row: 20_002, reason: 'Already in your songbook' },
      { row: 20_004, reason: 'The same song as row 1' },
    ],
  })
  expect(await fetchLastImport(host.http)).toMatchObject({
    import: { id: run.importId, fileName: 'book.csv', added: 20_002 },
    songCount: 20_004,
  })

  await undoImport(host.http, run.importId)
  await undoImport(host.http, run.importId)
  expect((await songsOf(host)).map(song => song.title)).toEqual(['Added meanwhile', 'Song 20001'])
  expect(await fetchLastImport(host.http)).toEqual({ import: null, songCount: 2 })
  expect((await importCsv(host.http, 'Band,Song 20001\nBand,Song 5')).duplicateRows).toEqual([1])
})

test('imports that race add each song once', async () => {
  const { host } = await start()
  const summaries = await Promise.all([1, 2, 3].map(() => importCsv(host.http, numbered(600))))
  expect(summaries.map(summary => summary.imported).sort()).toEqual([0, 0, 600])
  expect(await sizeOf(host)).toBe(600)
})

test('only the last import that changed something can be undone', async () => {
  const { server, host } = await start()
  await importCsv(host.http, 'A,One', { importId: 'first' })
  await importCsv(host.http, 'A,Two', { importId: 'second' })
  await importCsv(host.http, 'A,Two', { importId: 'changes nothing' })

  await expect(importCsv(host.http, 'A,Other', { importId: 'second' })).rejects.toMatchObject({
    status: 409,
  })
  await expect(undoImport(host.http, 'first')).rejects.toMatchObject({ status: 409 })
  await undoImport((await newHost(server)).http, 'second')
  expect(await sizeOf(host)).toBe(2)
  await undoImport(host.http, 'second')
  expect(await songsOf(host)).toMatchObject([{ title: 'One' }])
})

test('songs that stay through a replacement keep their id and date, and undo restores the rest', async () => {
  const { server, host } = await start()
  const [stays] = await addSongs(host)
  const before = await songsOf(host)
  server.setTime('2027-02-01T00:00:00Z')

  const run = runOf(
    'artist,title,code\ntraditional,scarborough fair,NEW-1\nZed,Fresh,NEW-2',
    before,
  )
  expect(await sendImport(host.http, run)).toEqual({ imported: 1, duplicates: [], rejected: [] })
  expect(await songsOf(host)).toMatchObject([
    { id: stays.id, title: stays.title, addedAt: stays.addedAt, code: 'NEW-1' },
    { title: 'Fresh' },
  ])
  expect((await fetchLastImport(host.http)).import).toMatchObject({
    added: 1,
    removed: 5,
    recoded: 1,
  })

  const [removed, ...others] = before
  const addedAgain = await addSong(host.http, removed)
  await undoImport(host.http, run.importId)
  expect(await songsOf(host)).toEqual([addedAgain, ...others])
  expect(await sizeOf(host)).toBe(6)
  await expect(addSong(host.http, others[0])).rejects.toMatchObject({ status: 409 })
})

test('a replacement that stops has removed nothing, and finishes when tried again', async () => {
  const { server, host } = await start()
  await addSongs(host)
  const before = await songsOf(host)
  const run = runOf('artist,title\nZed,Fresh', before)

  server.inject('error', /^POST \/songbook\/import/)
  await expect(sendImport(host.http, run)).rejects.toMatchObject({ status: 500 })
  expect(await songsOf(host)).toEqual(before)
  server.inject('lose-reply', /^POST \/songbook\/songs\/delete/)
  await expect(sendImport(host.http, run)).rejects.toMatchObject({ status: null })
  expect((await sendImport(host.http, run)).imported).toBe(1)
  await undoImport(host.http, run.importId)
  expect(await songsOf(host)).toEqual(before)
})

test('a full book can be replaced', async () => {
  const { server, host } = await start()
  await addSongs(host)
  const run = runOf('artist,title\nZed,Fresh', await songsOf(host))
  await server.context.command(({ db }) =>
    db.updateTable('songbooks').set({ songCount: MAX_BOOK_SONGS }).execute(),
  )
  await sendImport(host.http, run)
  expect(await songsOf(host)).toMatchObject([{ title: 'Fresh' }])
})

test('export then import changes nothing, and fills an empty book with the same songs', async () => {
  const server = await startServer()
  const [source, copy] = [await newHost(server), await newHost(server)]
  const name = fc
    .string({ unit: fc.constantFrom(...'aAé歌😀 ,;\t\n"\'=+-@'), maxLength: 8 })
    .filter(text => cleanSongText(text) !== '')
  const song = fc.record({ artist: name, title: name, code: fc.option(name) })
  const sampled = fc.sample(song, { seed: 4, numRuns: 120 })
  const byIdentity = sampled.map(input => [
    duplicateKeyOf({ artist: cleanSongText(input.artist), title: cleanSongText(input.title) }),
    input,
  ])
  const songs = [
    { artist: 'artist', title: 'title', code: 'code' },
    ...new Map(byIdentity).values(),
  ]
  const stored = await Promise.all(songs.map(input => addSong(source.http, input)))

  const file = await exportSongbook(source.http)
  expect(await importCsv(source.http, file, { updateCodes: 1 })).toMatchObject({
    imported: 0,
    duplicates: songs.length,
  })
  expect((await fetchLastImport(source.http)).import).toBeNull()

  await importCsv(copy.http, file)
  const fieldsOf = list =>
    list.map(({ artist, title, code }) => JSON.stringify([artist, title, code])).sort()
  const copied = await copy.http.get('/songbook/songs', { limit: 200 })
  expect(fieldsOf(copied.items)).toEqual(fieldsOf(stored))
})
