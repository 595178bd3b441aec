import { expect, test } from 'vitest'
import { expectAccessible } from '../support/accessibility'
import { button, openApp, see } from '../support/browser'
import { row } from '../support/queue'
import { addSongs, newGuest, openNight } from '../support/scene'
import { startServer } from '../support/server'

test('the host picks the version that a paper slip names', async () => {
  const server = await startServer()
  const { host, venue } = await openNight(server)
  await addSongs(host, [{ artist: 'Duo', title: 'Two Voices', versions: ['SC1', 'ZM2'] }])
  const page = await openApp(server, { as: host, path: `host/queue/${venue.id}` })

  await button(page, 'Walk-up').click()
  await page.getByRole('button', { name: /Two Voices/ }).click()
  await page.getByLabel('Singer name').fill('Sam')
  await button(page, 'Choose another version').click()
  await page.getByRole('radio', { name: 'ZM2' }).click()
  await button(page, 'Add to the queue').click()
  await see(row(page, 'Sam'), 'ZM2')
})

test('a singer filters by a tag, and picks a version', async () => {
  const server = await startServer()
  const { host, venue } = await openNight(server)
  await addSongs(host, [
    { artist: 'Duo', title: 'Two Voices', versions: ['SC1', 'ZM2'], duet: true },
  ])
  const guest = await newGuest(server)
  const page = await openApp(server, { as: guest, path: `v/${venue.id}` })

  await page.getByRole('checkbox', { name: 'Filters' }).click()
  await page.getByRole('checkbox', { name: 'Duets' }).click()
  expect(await page.getByRole('group', { name: 'Decade' }).count()).toBe(0)
  await expectAccessible(page)
  await button(page, 'Show 1 song').click()

  await page.getByRole('button', { name: /Two Voices.*Request$/ }).click()
  await button(page, 'Choose another version').click()
  await page.getByRole('radio', { name: 'ZM2' }).click()
  await expectAccessible(page)
  await button(page, 'Send request').click()
  await see(page, 'Waiting for the host')
  const { items } = await guest.http.get('/requests', { mine: 1 })
  expect(items).toMatchObject([{ songSnapshot: { code: 'ZM2' } }])
})
