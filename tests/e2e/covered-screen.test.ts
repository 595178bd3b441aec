import { expect, test } from 'vitest'
import { button, openApp, see } from '../support/browser'
import { addSongs, newGuest, openNight } from '../support/scene'
import { startServer } from '../support/server'

test('a covered songbook draws no more rows than it showed', async () => {
  const server = await startServer()
  const { host, venue } = await openNight(server)
  await addSongs(
    host,
    Array.from({ length: 40 }, (_slot, index) => ({ artist: 'Trad', title: `Reel ${index}` })),
  )
  const page = await openApp(server, { as: await newGuest(server), path: `v/${venue.id}` })
  await see(page, '46 songs')
  await button(page, 'My Requests').click()
  await button(page, 'Back').waitFor()
  await page.setViewportSize({ width: 380, height: 844 })
  await button(page, 'Back').click({ trial: true })
  expect(await page.locator('[aria-label^="Favourite: "]').count()).toBeLessThan(25)
})
