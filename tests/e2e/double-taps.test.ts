import { expect, test } from 'vitest'
import { fetchMyRequests } from '@app/requests/api'
import { fetchTonight } from '@app/night/api'
import { notifyNext } from '@app/queue/api'
import { button, openApp, see, SMALL_PHONE } from '../support/browser'
import { row } from '../support/queue'
import { nightWith } from '../support/queue-night'
import { newGuest, openNight, PASSWORD } from '../support/scene'
import { startServer } from '../support/server'

/** Slow enough for what the first tap brings to be there for the second. */
const doubleTap = control => control.dblclick({ delay: 100 })

function callsTo(page, method, path) {
  const calls = []
  page.on('request', call => call.method() === method && path.test(call.url()) && calls.push(call))
  return calls
}

test('a double tap on Cancel only asks', async () => {
  const night = await nightWith(['Ann'])
  const page = await openApp(night.server, { as: night.guests[0], path: 'requests' })
  await doubleTap(button(page, 'Cancel'))
  await button(page, 'Keep it').click()
  expect(await night.storedQueue()).toEqual(['Ann'])
})

test('a double tap on a low song row only opens the sheet, whose stepper counts every tap', async () => {
  const server = await startServer()
  const { venue } = await openNight(server)
  const patron = await newGuest(server)
  const page = await openApp(server, { as: patron, path: `v/${venue.id}`, viewport: SMALL_PHONE })
  const song = page.getByRole('button', { name: /^Auld Lang Syne/ })
  // The first opening fetches the sheet's script, and would be too slow for the second tap.
  await song.click()
  await button(page, 'Close').click()

  await doubleTap(song)
  await doubleTap(button(page, 'Raise the key'))
  await button(page, 'Send request').click()
  await see(page, 'Pending')
  expect(await fetchMyRequests(patron.http)).toMatchObject([{ keyChange: 2 }])
})

test("a double tap on a sheet's button does not fall through to the main button", async () => {
  const night = await nightWith(['Ann', 'Bo'])
  await notifyNext(night.host.http, { sessionId: night.session.id })
  await night.request(await newGuest(night.server, 'Cy'), 2)
  const page = await night.openQueue()
  const calls = callsTo(page, 'POST', /notify-next/)

  await button(row(page, 'Cy'), 'Reject').click()
  await doubleTap(button(page, 'Reject request'))
  await button(page, 'Walk-up').click()
  await page.getByRole('button', { name: /^Daisy Bell/ }).click()
  await page.getByLabel('Singer name').fill('Pat')
  await doubleTap(button(page, 'Add to the queue'))

  await expect.poll(night.storedQueue).toEqual(['Bo', 'Pat'])
  await button(page, 'Walk-up').click()
  expect(calls).toEqual([])
})

test('a double tap on Extend adds half an hour', async () => {
  const server = await startServer()
  const { host, venue } = await openNight(server)
  server.setTime('2027-01-09T00:50:00Z')
  const page = await openApp(server, { as: host })
  await doubleTap(button(page, 'Extend 30 min').first())
  await see(page, 'Now closing at 01:30')
  await button(page, 'Menu').click()
  expect((await fetchTonight(host.http, venue.id)).session.closesAt).toMatch('T01:30')
})

test('Enter twice changes the password once', async () => {
  const server = await startServer()
  const { host } = await openNight(server)
  const page = await openApp(server, { as: host, path: 'settings' })
  const calls = callsTo(page, 'POST', /password/)
  await button(page, /^Change password/).click()
  await page.getByLabel('Current password').fill(PASSWORD)
  await page.getByLabel('New password').fill('a better one')
  await page.getByLabel('New password').evaluate(field => {
    const enter = () => new KeyboardEvent('keydown', { key: 'Enter', bubbles: true })
    field.dispatchEvent(enter())
    field.dispatchEvent(enter())
  })
  await see(page, 'Password changed')
  expect(calls).toHaveLength(1)
})

test('a double click on Open the songbook makes one guest, and picks no song', async () => {
  const server = await startServer()
  const { venue } = await openNight(server)
  const page = await openApp(server, { path: `v/${venue.id}` })
  const calls = callsTo(page, 'POST', /auth\/guest/)
  await page.getByRole('textbox').fill('Alex')
  await button(page, 'Open the songbook').dblclick()
  await button(page, 'My Requests').click()
  expect(calls).toHaveLength(1)
})
