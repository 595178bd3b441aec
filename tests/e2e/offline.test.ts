import { readFileSync } from 'node:fs'
import { expect, test } from 'vitest'
import { button, openApp, openFromMenu, see } from '../support/browser'
import { newGuest, openNight } from '../support/scene'
import { startServer } from '../support/server'

/** Whether the app has written something to the device's storage that holds this text. */
const isStored = (page, wanted) =>
  page.evaluate(
    text =>
      new Promise(resolve => {
        indexedDB.open('keyval-store').onsuccess = ({ target }) => {
          const reading = target.result.transaction('keyval').objectStore('keyval').getAll()
          reading.onsuccess = () =>
            resolve(reading.result.some(value => String(value).includes(text)))
        }
      }),
    wanted,
  )

test('with the server out of reach, a restarted app still shows the book and the requests', async () => {
  const server = await startServer()
  const { venue, queueUp } = await openNight(server)
  const patron = await newGuest(server)
  await queueUp(patron, 5, { note: 'Kept offline' })

  const page = await openApp(server, { as: patron, path: `v/${venue.id}` })
  await see(page, 'Daisy Bell')
  const lastScreen = JSON.parse(readFileSync('dist/app/offline-patron.json', 'utf8')).at(-1)
  const fetchedAhead = page.waitForEvent(
    'requestfinished',
    request => request.resourceType() === 'fetch' && request.url().endsWith(lastScreen),
  )
  await page.getByRole('searchbox').click()
  await fetchedAhead
  await page.evaluate(() => navigator.serviceWorker.ready)
  await expect.poll(() => isStored(page, 'Kept offline')).toBe(true)

  server.inject('drop', /./, Infinity)
  await page.reload()
  await see(page, 'Offline')
  await see(page, 'Daisy Bell')
  await openFromMenu(page, 'My Requests')
  await see(page, 'Position 1')
  expect(await button(page, 'Cancel').isDisabled()).toBe(true)
})
