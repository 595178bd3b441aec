import { readFile } from 'node:fs/promises'
import { expect, test } from 'vitest'
import { addSong } from '@app/songbook/manage/api'
import { expectAccessible } from '../support/accessibility'
import { button, LAPTOP, NARROW_PHONE, openApp, see } from '../support/browser'
import { chooseFile } from '../support/choose-file'
import { addSongs, newHost } from '../support/scene'
import { startServer } from '../support/server'

async function download(page, label) {
  const downloading = page.waitForEvent('download')
  await button(page, label).click()
  return readFile(await (await downloading).path(), 'utf8')
}

const titlesOf = async host =>
  (await host.http.get('/songbook/songs')).items.map(song => song.title)

test('acceptance check 2: a CSV of 3 rows, one without a title, gives 2 imported and 1 rejected', async () => {
  const server = await startServer()
  const page = await openApp(server, {
    as: await newHost(server),
    path: 'host/songbook',
    viewport: NARROW_PHONE,
  })
  await see(page, 'Your songbook is empty')
  await expectAccessible(page)
  await button(page, 'Import').click()

  await chooseFile(page, Buffer.from('Zoë,Song', 'latin1'))
  await see(page, /not UTF-8.*"CSV UTF-8"/)
  await expectAccessible(page)

  await chooseFile(
    page,
    'artist,title,code\nHarry Dacre,Daisy Bell,1\nJohn Newton,Amazing Grace,2\nRobert Burns,,3\n',
  )
  await see(page, '3 rows: 2 songs, 1 that cannot be imported')
  await expectAccessible(page)
  await button(page, 'Import 2 songs').click()
  await button(page, 'Yes, mark them New').click()

  await see(page, /^2 imported, 1 rejected \(row 3\)$/)
  await see(page, 'The title is empty')
  await expectAccessible(page)
  expect(await download(page, 'Save skipped rows as a file')).toContain(
    '"3","4","rejected","The title is empty","Robert Burns,,3"',
  )

  await button(page, 'Open my songbook').click()
  await see(page, '2 songs · by artist')
  await see(page, 'Amazing Grace')
  await expectAccessible(page)
})

test('a host picks columns, reviews a replacement, retries it and undoes it', async () => {
  const server = await startServer()
  const host = await newHost(server)
  await addSongs(host)
  const before = await titlesOf(host)
  const page = await openApp(server, { as: host, path: 'host/import', viewport: LAPTOP })

  await chooseFile(page, 'Daisy Bell,Harry Dacre,1892,D-1\nKatie,Harry Dacre,1890,D-2\n')
  await see(page, 'Check the columns')
  await button(page, 'Disc code: Column C').click()
  await page.getByRole('radio', { name: /Column D/ }).click()
  await page.getByRole('switch', { name: 'Replace my book with this file' }).click()
  await button(page, 'Review the changes').click()
  await see(page, '1 added, 5 removed, 1 new code')
  await expectAccessible(page)
  expect(await titlesOf(host)).toEqual(before)

  server.inject('error', /^POST \/songbook\/import\?/)
  await button(page, 'Replace my book').click()
  await see(page, 'The import stopped')
  await button(page, 'Try again').click()
  await see(page, 'Your book now matches the file')
  expect((await host.http.get('/songbook/songs')).items.map(song => song.code)).toEqual([
    'D-1',
    'D-2',
  ])

  await button(page, 'Undo this import').click()
  await see(page, '5 songs that it removed come back')
  await button(page, 'Undo import').click()
  await see(page, 'Import undone')
  expect(await titlesOf(host)).toEqual(before)
})

test('a host adds, edits, deletes many and exports', async () => {
  const server = await startServer()
  const host = await newHost(server)
  await addSongs(host)
  const page = await openApp(server, { as: host, path: 'host/songbook' })

  await button(page, 'Add a song').click()
  await page.getByLabel('Artist', { exact: true }).fill('=Trad')
  await button(page, 'Add song').click()
  await see(page, 'Title is needed.')
  await expectAccessible(page)
  await page.getByLabel('Title', { exact: true }).fill('Shenandoa')
  await button(page, 'Add song').click()

  await page.getByRole('button', { name: /^Shenandoa/ }).click()
  await page.getByLabel('Title', { exact: true }).fill('Shenandoah')
  await button(page, 'Save song').click()
  await see(page, 'Saved Shenandoah')

  await button(page, 'Select, export or undo').click()
  await button(page, 'Select songs to delete').click()
  await page.getByRole('searchbox').fill('PD')
  await button(page, 'Select all 6').click()
  await page.getByRole('checkbox', { name: /Danny Boy/, checked: true }).click()
  await expectAccessible(page)
  await button(page, 'Delete 5 songs').click()
  await button(page.getByRole('dialog'), 'Delete').click()
  await see(page, '2 songs · by artist')

  await button(page, 'Select, export or undo').click()
  expect(await download(page, 'Export as CSV')).toBe(
    '\ufeffartist,title,code\r\n"Frederic Weatherly","Danny Boy","PD-06"\r\n"\'=Trad","Shenandoah",""\r\n',
  )
})

test('the server answers a search while the book is on its way', async () => {
  const server = await startServer()
  const host = await newHost(server)
  await addSong(host.http, { artist: 'Harry Dacre', title: 'Daisy Bell' })
  await addSong(host.http, { artist: 'John Newton', title: 'Amazing Grace' })
  let release
  const released = new Promise(resolve => (release = resolve))
  const page = await openApp(server, {
    as: host,
    path: 'host/songbook',
    viewport: LAPTOP,
    prepare: context => context.route('**/packed', route => released.then(() => route.continue())),
  })
  await see(page, 'Loading your songbook')
  await page.getByRole('searchbox').fill('daisy')
  await see(page, '1 match')
  await see(page, 'Daisy Bell')
  release()
  await page.getByRole('searchbox').fill('')
  await see(page, '2 songs · by artist')
})
