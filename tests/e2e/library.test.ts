import { expect, test } from 'vitest'
import { changeSong } from '@app/songbook/manage/api'
import { expectAccessible } from '../support/accessibility'
import { button, LAPTOP, openApp, see, text } from '../support/browser'
import { addSongs, newGuest, openNight } from '../support/scene'
import { startServer } from '../support/server'

test('a word that the host hides leaves an open book, and the copy on the device', async () => {
  const server = await startServer()
  const { host, venue } = await openNight(server)
  const singer = await openApp(server, { as: await newGuest(server), path: `v/${venue.id}` })
  await see(singer, 'Danny Boy')

  const page = await openApp(server, { as: host, path: `host/hidden/${venue.id}` })
  await page.getByLabel('A word to hide').fill('danny')
  await see(page, 'In 1 song')
  await button(page, 'Hide this word').click()
  await see(page, '1 of 6 songs hidden')
  await expectAccessible(page)

  await text(singer, 'Danny Boy').waitFor({ state: 'hidden' })
  await singer.route('**/songs/**', route => route.abort())
  await singer.reload()
  await see(singer, 'Daisy Bell')
  expect(await singer.getByText('Danny Boy').count()).toBe(0)
})

test('the table saves only the cell that was edited, and twins are merged and parted', async () => {
  const server = await startServer()
  const { host, songs } = await openNight(server)
  await addSongs(host, [{ artist: 'Dacre, Harry', title: 'Daisy Bell', code: 'SC-1' }])
  const find = async q => (await host.http.get('/songbook/songs', { q })).items
  const page = await openApp(server, { as: host, path: 'host/songbook', viewport: LAPTOP })

  await button(page, 'Title').click()
  await expect.poll(() => page.getByRole('row').nth(1).innerText()).toContain('Amazing Grace')
  await button(page, 'Title: Danny Boy').click()
  await page.getByRole('textbox', { name: 'Title', exact: true }).fill('Londonderry Air')
  await changeSong(host.http, songs[5].id, { code: 'NEW-1' })
  await see(page, 'NEW-1')
  await page.keyboard.press('Enter')
  await expect.poll(() => find('londonderry')).toMatchObject([{ code: 'NEW-1' }])
  await expectAccessible(page)

  await page.goto(`${server.url}/app/host/tidy`)
  await page.getByRole('checkbox', { name: /Dacre, Harry/ }).click()
  await button(page, 'Merge 1 artist').click()
  await button(page, 'Merge').click()
  await see(page, 'No likely twins')
  expect(await find('daisy')).toMatchObject([{ versions: ['PD-05', 'SC-1'] }])
  await button(page, 'Undo').click()
  await see(page, '1 likely twin')
})
