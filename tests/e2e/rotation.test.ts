import { expect, test } from 'vitest'
import { button, openApp, see } from '../support/browser'
import { expectQueue, nightWith } from '../support/queue-night'
import { newGuest } from '../support/scene'

test('the queue runs itself, singers watch it, and a walk-up moves to a phone', async () => {
  const { server, venue, guests, request, openQueue } = await nightWith(['Ann'])
  const host = await openQueue()
  await button(host, 'Options').click()
  for (const name of ['Keep the rotation fair', 'Accept by itself', 'Show singers the queue']) {
    const saved = host.waitForResponse(reply => reply.request().method() === 'PATCH')
    await host.getByRole('switch', { name }).click()
    await saved
  }
  await button(host, 'Close').click()

  const phone = await openApp(server, { as: await newGuest(server), path: `queue/${venue.id}` })
  await see(phone, '1 song waiting')
  await request(guests[0], 1)
  await button(host, 'Walk-up').click()
  await host.getByRole('dialog').getByText('Danny Boy').click()
  await host.getByLabel('Singer name').fill('Walt')
  await button(host, 'Add to the queue').click()
  await expectQueue(host, ['Ann', 'Walt', 'Ann'])
  await expect.poll(() => phone.getByRole('listitem').nth(1).innerText()).toContain('Walt')

  await host.getByRole('button', { name: /^More for Walt/ }).click()
  await button(host, 'Move to a phone').click()
  const code = await host.getByText(/^\w{4}-\w{4}$/).innerText()
  await phone.goto(`${server.url}/app/requests`)
  await button(phone, 'I have a code from the host').click()
  await phone.getByRole('textbox', { name: 'Code from the host' }).fill(code)
  await button(phone, 'Move my requests here').click()
  await see(phone, 'Danny Boy')
  await see(host, 'Walt has their requests on that phone now.')
})
