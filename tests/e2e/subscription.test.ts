import { expect, test } from 'vitest'
import { PLANS } from '@domain/subscription'
import { DAY } from '@domain/time'
import { setPlan } from '../../src/server/accounts/plans'
import { expectAccessible } from '../support/accessibility'
import { button, openApp, openFromMenu, see } from '../support/browser'
import { addVenue, LONDON, newGuest, newHost } from '../support/scene'
import { startServer } from '../support/server'

test('acceptance check 11: an expired host is off the map, and cannot open requests', async () => {
  const server = await startServer()
  const host = await newHost(server)
  await addVenue(host)
  const patronPage = await openApp(server, {
    as: await newGuest(server),
    permissions: ['geolocation'],
    geolocation: { latitude: LONDON.lat, longitude: LONDON.lng },
  })
  await see(patronPage, 'Blue Mic')

  server.setTime(server.context.now() + 38 * DAY)

  await patronPage.reload()
  await see(patronPage, 'No karaoke venues nearby')
  expect(await patronPage.getByText('Blue Mic').count()).toBe(0)
  const hostPage = await openApp(server, { as: host })
  await expect.poll(() => button(hostPage, 'Open requests').isDisabled()).toBe(true)

  await openFromMenu(hostPage, 'Subscription')
  await see(hostPage, 'Expired on 7 February 2027')
  await button(hostPage, 'Subscribe').click()
  await button(hostPage.getByRole('dialog'), 'Subscribe').click()
  await see(hostPage, 'You are on Solo.')
  await button(hostPage, 'Back').click()
  await expect.poll(() => button(hostPage, 'Open requests').isEnabled()).toBe(true)
  await patronPage.reload()
  await see(patronPage, 'Blue Mic')
})

test('Subscription shows a cancel, an error, Restore, Manage and a server that grants plans', async () => {
  const server = await startServer()
  const host = await newHost(server)
  const page = await openApp(server, {
    as: host,
    path: 'host/subscription',
    viewport: { width: 320, height: 568 },
  })
  async function subscribe(answer) {
    await button(page, 'Subscribe').click()
    await button(page.getByRole('dialog'), answer).click()
  }
  await page.getByRole('radio', { name: /^Circuit/ }).click()
  await expectAccessible(page)
  await subscribe('Not now')
  await see(page, 'Your plan has not changed.')
  server.inject('error', /^POST \/subscription/)
  await subscribe('Subscribe')
  await see(page, 'The server had a fault.')
  await see(page, 'Using 0 of 1 active venue')
  await subscribe('Subscribe')
  await see(page, 'Using 0 of 5 active venues')

  server.context.settings.selfServicePlans = false
  await server.context.command(command => setPlan(command, host.user.id, PLANS[0], command.now))
  await button(page, 'Restore').click()
  await see(page, 'Grace period')
  await see(page, 'Whoever runs this server grants plans')
  expect(await button(page, 'Subscribe').count()).toBe(0)

  await button(page, 'Manage').click()
  await button(page, 'Choose active venues').click()
  await page.waitForURL(/host\/venues$/)
})
