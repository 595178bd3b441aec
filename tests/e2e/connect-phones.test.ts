import { expect, test } from 'vitest'
import { button, openApp, PLAIN_HOST, see, text } from '../support/browser'
import { addSongs, addVenue, newHost } from '../support/scene'
import { startServer } from '../support/server'

test('from a server on loopback to a poster, a connected phone and a changed address', async () => {
  const server = await startServer({ settings: { sharedUrl: null } })
  const host = await newHost(server)
  const venue = await addVenue(host, { hours: [] })
  await addSongs(host)
  const page = await openApp(server, { as: host, path: `host/poster/${venue.id}` })
  await see(page, 'npm run lan')
  expect(await page.getByRole('img', { name: /QR code/ }).count()).toBe(0)
  await see(page, 'Try it on this computer')
  await see(page, `${server.url}/app/v/${venue.id}`)

  const onWifi = { url: server.url.replace('127.0.0.1', PLAIN_HOST) }
  server.context.settings.sharedUrl = onWifi.url
  await page.reload()
  const sent = []
  page.on('request', request => sent.push(request.url(), request.postData()))
  await button(page, 'Add the Wi-Fi').click()
  await page.getByLabel('Network name').fill('Blue Mic guests')
  await page.getByLabel('Wi-Fi password').fill('sing loudly')
  await see(page, 'Password: sing loudly')
  const typed = await page
    .getByText(/^Or type venue\.test/)
    .first()
    .textContent()
  await page.pdf()
  await expect.poll(() => server.calls).toContain(`PUT /venues/${venue.id}/poster`)
  expect(sent.join() + (await page.evaluate(() => JSON.stringify(localStorage)))).not.toContain(
    'loudly',
  )

  await page.goto(`${server.url}/app/host`)
  const starting = page.waitForResponse('**/phone-checks')
  await button(page, 'Test with your phone').click()
  const path = `check/${(await (await starting).json()).id}`
  const phone = await openApp(onWifi, { path })
  await see(page, 'The live connection works')
  await see(page, 'Notifications need HTTPS')
  await phone.goto(`http://${typed.replace('Or type ', '').toUpperCase()}`)
  await see(phone, 'Blue Mic')
  // Loopback counts as secure, and to grant one permission denies the others.
  await openApp(server, { path, permissions: ['notifications'] })
  await see(page, 'Notifications are available')
  await see(page, 'Location is switched off on this phone')

  server.context.settings.sharedUrl = 'https://bar.example'
  await page.goto(`${server.url}/app/host`)
  await see(page, `printed for ${onWifi.url}, and the server is now at https://bar.example.`)

  // A print may have been cancelled, so the warning stays until the host ends it.
  await button(page, 'Print new posters').click()
  await see(page, /^Or type bar\.example/)
  await page.pdf()
  await button(page, 'The new ones are printed').click()
  await text(page, 'Your posters have an old address').waitFor({ state: 'hidden' })
})
