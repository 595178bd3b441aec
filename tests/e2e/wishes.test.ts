import { expect, test } from 'vitest'
import { expectAccessible } from '../support/accessibility'
import { button, openApp, see, SMALL_PHONE, text } from '../support/browser'
import { newGuest, openNight } from '../support/scene'
import { startServer } from '../support/server'

test('a singer finds a pick and a near miss, and the host adds the song that they ask for', async () => {
  const server = await startServer()
  const { host, venue, songs } = await openNight(server)
  const phone = await openApp(server, { as: await newGuest(server), path: `v/${venue.id}` })
  const search = phone.getByLabel('Search artist or title')
  await see(phone, 'by artist')
  await host.http.put(`/songbook/songs/${songs[4].id}/pick`)
  await button(phone, 'The host’s picks: Daisy Bell, Harry Dacre').waitFor()
  await expectAccessible(phone)

  await search.fill('scarborogh fare')
  await see(phone, 'No exact match')
  await phone.getByRole('button', { name: /^Songs by Traditional/ }).click()
  await see(phone, '1 song')
  await phone.getByRole('checkbox', { name: 'Traditional', exact: true }).click()
  await phone.getByRole('checkbox', { name: 'Sing again' }).click()
  await search.fill('daisy')
  await button(phone, 'Search the whole songbook').click()
  await see(phone, '1 match')

  await search.fill('Shenandoa')
  await button(phone, 'Ask the host for it').click()
  await button(phone, 'Send to the host').waitFor()
  await expectAccessible(phone)
  await button(phone, 'Send to the host').click()
  await see(phone, 'You have asked the host for it')

  const booth = await openApp(server, { as: host, path: 'host/songbook' })
  await button(booth, 'Asked for (1)').click()
  await see(booth, '1 person')
  await expectAccessible(booth)
  await button(booth, 'Add Shenandoa').click()
  await booth.getByLabel('Artist', { exact: true }).fill('Traditional')
  await booth.getByLabel('Title', { exact: true }).fill('Shenandoah')
  await button(booth, 'Add song').click()
  await see(booth, 'Nothing is missing')
  await see(phone, '1 match')
  expect((await host.http.get('/songbook/wishes')).items).toEqual([])
})

test('a shelf that arrives after the book is shown, not put above the top of the list', async () => {
  const server = await startServer()
  const { host, venue, songs } = await openNight(server)
  const as = await newGuest(server)
  const phone = await openApp(server, { as, path: `v/${venue.id}`, viewport: SMALL_PHONE })
  await see(phone, 'Danny Boy')
  await host.http.put(`/songbook/songs/${songs[4].id}/pick`)
  const pick = button(phone, 'The host’s picks: Daisy Bell, Harry Dacre')
  await pick.waitFor()
  const listTop = (await text(phone, 'by artist').boundingBox()).y
  await expect.poll(async () => (await pick.boundingBox()).y).toBeGreaterThan(listTop)
})
