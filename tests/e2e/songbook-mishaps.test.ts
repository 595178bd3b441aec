import { expect, test } from 'vitest'
import { changeSong, deleteSong, importCsv } from '@app/songbook/manage/api'
import { expectAccessible } from '../support/accessibility'
import { button, openApp, see } from '../support/browser'
import { chooseFile } from '../support/choose-file'
import { addSongs, newHost } from '../support/scene'
import { startServer } from '../support/server'

const songsOf = async host => (await host.http.get('/songbook/songs')).items
const field = (page, label) => page.getByLabel(label, { exact: true })

async function start(path = 'host/songbook') {
  const server = await startServer()
  const host = await newHost(server)
  const songs = await addSongs(host)
  return { server, host, songs, page: await openApp(server, { as: host, path }) }
}

test('a disc is selected exactly, and its deletion survives a lost reply and is undone', async () => {
  const { server, host, page } = await start()
  await importCsv(
    host.http,
    'A,One,MK-100-01\nB,Two,MK-100-02\nC,Three,MK-1001-01\nD,Four,MK-7-100',
  )
  const before = await songsOf(host)
  await see(page, '10 songs · by artist')

  await button(page, 'Select, export or undo').click()
  await button(page, 'Select songs to delete').click()
  await page.getByRole('searchbox').fill('MK-100')
  await see(page, 'Only the songs on disc MK-100 are shown.')
  await button(page, 'Select all 2').click()
  await expectAccessible(page)
  server.inject('lose-reply', /^POST \/songbook\/songs\/delete/, Infinity)
  await button(page, 'Delete 2 songs').click()
  await button(page.getByRole('dialog'), 'Delete').click()
  await see(page, 'Deleted 2 songs')
  await see(page, '8 songs · by artist')

  await button(page, 'Bring back 2 deleted songs').click()
  await see(page, 'Deletion undone')
  expect(await songsOf(host)).toEqual(before)
})

test("a song's sheet follows another device, and saves only its own change", async () => {
  const { host, songs, page } = await start()
  const { id } = songs.find(song => song.title === 'Danny Boy')
  await page.getByRole('button', { name: /^Danny Boy/ }).click()
  await field(page, 'Title').fill('Londonderry Air')
  await changeSong(host.http, id, { code: 'ELSEWHERE' })
  await expect
    .poll(() => field(page, 'Disc code').inputValue(), { timeout: 30_000 })
    .toBe('ELSEWHERE')
  const sent = page.waitForRequest(request => request.method() === 'PATCH')
  await button(page, 'Save song').click()
  expect((await sent).postDataJSON()).toEqual({ title: 'Londonderry Air' })
  await see(page, 'Saved Londonderry Air')

  await page.getByRole('button', { name: /^Londonderry Air/ }).click()
  await deleteSong(host.http, id)
  await see(page, 'This song has been deleted on another device.')
  await button(page, 'Add song').click()
  await see(page, 'Added Londonderry Air')
})

test('an add, an edit and a delete whose replies are lost each say what happened', async () => {
  const { server, host, page } = await start()
  await button(page, 'Add a song').click()
  await field(page, 'Artist').fill('Abel')
  await field(page, 'Title').fill('Shenandoa')
  server.inject('lose-reply', /^POST \/songbook\/songs/, Infinity)
  await button(page, 'Add song').click()
  await see(page, 'Added Shenandoa')

  await page.getByRole('button', { name: /^Shenandoa/ }).click()
  await field(page, 'Title').fill('Shenandoah')
  // The browser tries again by itself when a connection that it had kept open is cut.
  server.inject('drop', /^PATCH /, Infinity)
  await button(page, 'Save song').click()
  await see(page, 'That did not go through.')
  server.clearFaults()
  server.inject('lose-reply', /^(PATCH|DELETE) /, Infinity)
  await button(page, 'Save song').click()
  await see(page, 'Saved Shenandoah')

  await page.getByRole('button', { name: /^Shenandoah/ }).click()
  await button(page, 'Delete song').click()
  await button(page, 'Delete').click()
  await see(page, 'Deleted Shenandoah')
  expect(await songsOf(host)).toHaveLength(6)
})

test('a replacement asks about a wider row, and says what it has done when it stops', async () => {
  const { server, host, page } = await start('host/import')
  await chooseFile(page, 'A,One\nSalt, Pepper & Lime,September\nB,Two\n')
  await see(page, 'Line 2: Salt, Pepper & Lime,September')
  await see(page, '3 rows: 2 songs, 1 that cannot be imported')
  await expectAccessible(page)
  await page.getByRole('switch', { name: 'Replace my book with this file' }).click()
  await button(page, 'Review the changes').click()

  server.inject('error', /^POST \/songbook\/import\?/)
  await button(page, 'Replace my book').click()
  await see(page, 'Your book has not changed.')
  server.inject('lose-reply', /^POST \/songbook\/import\?/, Infinity)
  await button(page, 'Try again').click()
  await see(page, 'So far: 2 added.')
  expect(await songsOf(host)).toHaveLength(8)
  server.clearFaults()
  await button(page, 'Try again').click()
  await see(page, 'Your book now matches the file')
  expect(await songsOf(host)).toHaveLength(2)
})
