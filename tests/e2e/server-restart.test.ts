import { test } from 'vitest'
import { openApp, see } from '../support/browser'
import { newDataFlags, serve } from '../support/installation'
import { startRelay } from '../support/relay'
import { clientFor, newGuest, openNight } from '../support/scene'

test('an open app rides out a killed server, and shows what happened meanwhile', async () => {
  const flags = await newDataFlags()
  const killed = await serve(flags)
  const address = await startRelay(killed.url)
  const night = await openNight(address)
  const patron = await newGuest(address)
  const request = await night.request(patron)
  const page = await openApp(address, { as: patron, path: 'requests' })
  await see(page, 'Pending')

  await killed.stop('SIGKILL')
  address.goDown()
  await see(page, 'Offline')
  await see(page, 'Scarborough Fair')

  const restarted = await serve(flags)
  await clientFor(restarted, night.host.token).patch(`/requests/${request.id}`, {
    status: 'accepted',
  })
  address.pointAt(restarted.url)
  await see(page, 'Accepted')
  await page.getByText('Offline').filter({ visible: true }).waitFor({ state: 'detached' })
})
