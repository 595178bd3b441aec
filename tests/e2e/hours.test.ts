import { readFile } from 'node:fs/promises'
import { expect, test } from 'vitest'
import { fetchTonight } from '@app/night/api'
import { button, openApp, see } from '../support/browser'
import { addSongs, addVenue, newGuest, newHost } from '../support/scene'
import { startServer } from '../support/server'

test("the afternoon's closing question ends with it, and the evening is skipped alone", async () => {
  const server = await startServer({ time: '2027-01-08T17:50:00Z' })
  const host = await newHost(server)
  const venue = await addVenue(host, {
    hours: [
      { weekday: 5, start: '14:00', end: '18:00' },
      { weekday: 5, start: '18:30', end: '23:00' },
    ],
  })
  await addSongs(host)
  const page = await openApp(server, { as: host })
  await button(page, 'Skip Fri 8 Jan 18:30–23:00').click()
  await button(page, 'Undo Fri 8 Jan 18:30–23:00').waitFor()
  await see(page, 'On now')
  await button(page, 'Undo Fri 8 Jan 18:30–23:00').click()
  await button(page, 'Skip Fri 8 Jan 18:30–23:00').waitFor()

  await button(page, 'Close requests').click()
  await button(page, 'Close now').waitFor()
  server.setTime('2027-01-08T18:00:01Z')
  await button(page, 'Close now').waitFor({ state: 'detached' })
  await see(page, 'Closes at 23:00.')
  expect((await fetchTonight(host.http, venue.id)).session).toMatchObject({
    state: 'open',
    lastCall: false,
  })
})

test('a party is added on the calendar, read by a guest in am and pm, and exported', async () => {
  const server = await startServer()
  const host = await newHost(server)
  const venue = await addVenue(host, { hours: [], listed: false, twelveHour: true })
  const guest = await openApp(server, { as: await newGuest(server), path: `venue/${venue.id}` })
  const page = await openApp(server, { as: host, path: 'host/calendar' })
  await button(page, 'Add a night').click()
  await page.getByLabel('Date', { exact: true }).fill('2027-06-12')
  await page.getByLabel('Night start').fill('20:30')
  await button(page, 'Save night').click()
  await see(page, '8:30 pm–11:00 pm · One night only')
  await see(guest, 'Sat 12 Jun 8:30 pm–11:00 pm')
  await see(guest, 'Next: Sat 12 Jun at 8:00 pm')

  const download = page.waitForEvent('download')
  await button(page, 'Export to another calendar').click()
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'DTSTART:20270612T193000Z',
  )
})

test('with two venues on at once, the Dashboard leads from one to the other', async () => {
  const server = await startServer()
  const host = await newHost(server)
  await host.http.post('/subscription', { productId: 'circuit' })
  for (const name of ['Blue Mic', 'Red Lion']) await addVenue(host, { name })
  const page = await openApp(server, { as: host })
  await button(page, 'On now: Red Lion').click()
  await button(page, 'Red Lion. Change venue').waitFor()
  await button(page, 'On now: Blue Mic').waitFor()
})
