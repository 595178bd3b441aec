import { expect, test } from 'vitest'
import { hostPhoneLink } from '@domain/links'
import { expectAccessible } from '../support/accessibility'
import { button, LAPTOP, openApp, PLAIN_HOST, see } from '../support/browser'
import { newGuest, openNight } from '../support/scene'
import { startServer } from '../support/server'

test("a host's phone scans its way onto the queue, and is told when that ends", async () => {
  const server = await startServer()
  const site = { url: server.url.replace('127.0.0.1', PLAIN_HOST) }
  const night = await openNight(server)
  await night.request(await newGuest(server, 'Ann'))
  const laptop = await openApp(server, { as: night.host, viewport: LAPTOP })
  const phone = await openApp(site, { path: 'sign-in' })
  await see(phone, 'press Use my phone')

  async function scan() {
    const inviting = laptop.waitForResponse(
      reply => reply.request().method() === 'POST' && reply.url().endsWith('/helpers'),
    )
    await button(laptop, 'Use my phone').click()
    await laptop.getByRole('img', { name: 'QR code for your phone' }).waitFor()
    const link = hostPhoneLink(site.url, night.venue.id, (await (await inviting).json()).code)
    await phone.goto(link)
    await phone.waitForURL(`${site.url}/app/host/queue/${night.venue.id}`)
    return link
  }

  const link = await scan()
  await button(phone, 'Accept').click()
  await button(phone, 'Notify next: Ann').waitFor()
  await see(laptop, 'Joined, until the night is over')
  await expectAccessible(laptop)

  await button(laptop, 'Revoke Host’s phone').click()
  await button(laptop.getByRole('dialog'), 'Revoke').click()
  await see(phone, 'This phone was revoked')
  await phone.goto(link)
  await see(phone, 'That code no longer works')

  const latecomer = await openApp(site, { path: link.split('/app/')[1] })
  await see(latecomer, 'That code no longer works')
  await latecomer.goto(`${site.url}/app/v/${night.venue.id}`)
  await latecomer.getByLabel('Your name').waitFor()

  await scan()
  server.setTime('2027-01-09T02:00:00Z')
  await see(phone, 'This phone’s night is over')
  expect(await button(phone, 'Notify next: Ann').count()).toBe(0)
})
