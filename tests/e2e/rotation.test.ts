import { expect, test } from 'vitest'
import { MINUTE } from '@domain/time'
import { notifyNext } from '@app/queue/api'
import { changeVenue } from '@app/venues/api'
import { button, LAPTOP, openApp, see, SMALL_PHONE, text } from '../support/browser'
import { row, topOf } from '../support/queue'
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
  await text(host.getByRole('dialog'), 'Danny Boy').click()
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

test('a small phone shows the first row on a full night, and no button covers a row', async () => {
  const { server, session, request, openQueue, ...night } = await nightWith([...'ABCDEFGH'])
  server.setTime(Date.parse(session.closesAt) - 20 * MINUTE)
  await changeVenue(night.host.http, night.venue.id, { rotation: true })
  await notifyNext(night.host.http, { sessionId: session.id })
  await request(night.guests[2], 5)
  const host = await openQueue({ viewport: SMALL_PHONE })
  await see(host, 'Tonight is full')
  const bottomOf = async locator => {
    const { y, height } = await locator.boundingBox()
    return y + height
  }
  const dockTop = await topOf(button(host, 'Last call'))
  expect(await bottomOf(row(host, 'B').getByText('B', { exact: true }))).toBeLessThan(dockTop)

  await host.mouse.move(160, 200)
  await host.mouse.wheel(0, 5000)
  const toInbox = button(host, '1 in the inbox')
  await toInbox.waitFor()
  await host.mouse.wheel(0, 5000)
  await expect.poll(() => bottomOf(row(host, 'H'))).toBeLessThan(await topOf(toInbox))
  await toInbox.click()
  await expect.poll(() => topOf(button(host, 'Accept'))).toBeGreaterThan(0)
})

test('on a laptop, a walk-up is typed without a click on either field', async () => {
  const host = await (await nightWith(['Ann'])).openQueue({ viewport: LAPTOP })
  await expectQueue(host, ['Ann'])
  await host.keyboard.press('w')
  await host.locator('[role=searchbox]:focus').waitFor()
  await host.keyboard.type('danny')
  await see(host, '1 match')
  await text(host.getByRole('dialog'), 'Danny Boy').click()
  await host.getByLabel('Singer name').and(host.locator(':focus')).waitFor()
  await host.keyboard.type('Walt')
  await host.keyboard.press('Enter')
  await expectQueue(host, ['Ann', 'Walt'])
})
