import { expect, test } from 'vitest'
import { button, openApp, see } from '../support/browser'
import { newGuest, openNight } from '../support/scene'
import { startServer } from '../support/server'

const storedOn = page =>
  page.evaluate(
    () =>
      new Promise(resolve => {
        indexedDB.open('keyval-store').onsuccess = ({ target }) => {
          const all = target.result.transaction('keyval').objectStore('keyval').getAll()
          all.onsuccess = () => resolve(all.result.join())
        }
      }),
  )

test('someone with no account helps by a link, and keeps nothing once revoked', async () => {
  const server = await startServer()
  const { host, venue, request } = await openNight(server)
  await request(await newGuest(server, 'Noor'), 0, { note: 'For my sister' })
  const hosts = await openApp(server, { as: host, path: `host/helpers/${venue.id}` })
  await hosts.route('**/helpers', async route => {
    if (route.request().method() !== 'POST') return route.fallback()
    await route.fetch()
    await route.abort()
    await hosts.unroute('**/helpers')
  })
  await button(hosts, 'Invite a helper').click()
  await see(hosts, 'Its code did not reach this device.')
  await button(hosts, 'Invite a helper').click()
  const code = await hosts.getByText(/^(\w{4}-){4}\w{4}$/).innerText()

  const page = await openApp(server, { path: `helper/${code}` })
  await page.getByRole('textbox').fill('Kit')
  await button(page, 'Continue').click()
  await see(page, 'The host will see you as Kit.')
  await button(page, 'Accept invitation').press('Enter')
  await button(page, 'Go to the queue').waitFor()
  await page.goto(`${server.url}/app/helper/${code}`)
  await button(page, 'Go to your nights').press('Enter')
  await button(page, 'Go to the queue').press('Enter')
  await see(page, 'For my sister')
  const stored = () => storedOn(page)
  await expect.poll(stored, { timeout: 15_000 }).toContain('For my sister')

  await button(hosts, 'Revoke Kit').click()
  await button(hosts.getByRole('dialog'), 'Revoke').press('Enter')
  await see(page, 'You are no longer a helper at that venue')
  await page.getByText('For my sister').waitFor({ state: 'detached' })
  await expect.poll(stored, { timeout: 15_000 }).not.toContain('For my sister')
})
