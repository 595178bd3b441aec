// What the screens promise of a night, a venue or a plan is what then happens.
import { expect, test } from 'vitest'
import { closeSession, fetchTonight } from '@app/night/api'
import { changeVenue, fetchVenue } from '@app/venues/api'
import { setPlan } from '../../src/server/accounts/plans'
import { button, openApp, see, text } from '../support/browser'
import { addSongs, addVenue, newGuest, newHost, openNight } from '../support/scene'
import { startServer } from '../support/server'

const field = (page, label) => page.getByLabel(label, { exact: true })
const night = weekday => ({ weekday, start: '20:00', end: '01:00' })

test('after a trial at 14:00, the Dashboard opens tonight by itself and offers no Skip', async () => {
  const server = await startServer({ time: '2027-01-08T14:00:00Z' })
  const host = await newHost(server)
  await addVenue(host)
  await addSongs(host)
  const page = await openApp(server, { as: host })
  await see(page, 'Opening now takes requests until 01:00.')
  await button(page, 'Open requests').click()
  await button(page, 'Close requests').click()
  await see(page, 'Tonight still opens by itself at 19:30')
  await button(page, 'Close now').click()
  await see(page, 'Requests open by themselves on Fri 8 Jan at 19:30.')
  await button(page, 'Skip Fri 8 Jan').waitFor()

  server.setTime('2027-01-08T19:30:00Z')
  await see(page, 'Closes at 01:00.')
  await see(page, 'On now')

  await button(page, 'Close requests').click()
  await button(page, 'Close now').click()
  await see(page, 'The next night opens on Fri 15 Jan')
  await text(page, /^Fri 8 Jan$/).waitFor({ state: 'hidden' })
})

test("after the clock's close the Queue promises the same night, and the Dashboard reopens it", async () => {
  const server = await startServer()
  const { host, venue, session, queueUp } = await openNight(server)
  await queueUp(await newGuest(server))
  const page = await openApp(server, { as: host })
  await button(page, 'Go to the queue').click()
  server.setTime('2027-01-09T01:10:00Z')
  await see(page, 'It would stay open for 30 min.')
  await button(page, 'Go to the dashboard').click()
  await button(page, 'Open requests').click()
  await see(page, /Closes at 01:4\d\./)
  await button(page, 'Put it back').waitFor()
  expect((await fetchTonight(host.http, venue.id)).session.id).toBe(session.id)
})

test('the question before closing follows the queue, and goes when another device closes', async () => {
  const server = await startServer()
  const { host, session, request } = await openNight(server)
  const page = await openApp(server, { as: host })
  await button(page, 'Close requests').click()
  await see(page, 'Nobody is waiting')
  await request(await newGuest(server))
  await see(page, 'This cancels 1 request')
  await closeSession(host.http, session.id)
  await button(page, 'Close now').waitFor({ state: 'detached' })
})

test('Extend whose reply is lost adds half an hour once, and says so', async () => {
  const server = await startServer()
  const { host, venue } = await openNight(server)
  const page = await openApp(server, { as: host })
  await page.route('**/extend?*', route => route.fetch().then(() => route.abort()), { times: 1 })
  await button(page, 'Extend 30 min').click()
  await see(page, 'Now closing at 01:30')
  expect((await fetchTonight(host.http, venue.id)).session.closesAt).toMatch(/T01:30/)
})

test("saving a venue keeps another device's changes, to other days of the week too", async () => {
  const server = await startServer({ time: '2027-01-06T12:00:00Z' })
  const host = await newHost(server)
  const venue = await addVenue(host)
  const page = await openApp(server, { as: host })
  await button(page, 'Hours').click()
  await field(page, 'Name').fill('Green Mic')
  await button(page, 'Sat: add hours').click()
  await changeVenue(host.http, venue.id, { active: false, hours: [night(1), night(5)] })
  await page.getByRole('switch', { name: 'Active', checked: false }).waitFor()

  await button(page, 'Change time zone').click()
  await field(page, 'Search time zones').fill('Washington')
  await see(page, 'Washington, District of Columbia')
  await text(page, 'America/New York').click()
  await button(page, 'Save venue').click()
  await see(page, 'Venue saved')
  expect(await fetchVenue(host.http, venue.id)).toMatchObject({
    name: 'Green Mic',
    active: false,
    timezone: 'America/New_York',
    hours: [night(1), night(5), night(6)],
  })
})

test('Venues and the poster say who can find a venue', async () => {
  const server = await startServer()
  const { host } = await openNight(server)
  const page = await openApp(server, { as: host, path: 'host/venues' })
  await page.getByRole('switch', { name: 'Active' }).click()
  await see(page, "Tonight's requests still arrive until 01:00")
  server.setTime('2027-01-09T12:00:00Z')
  await see(page, 'Hidden from singers')
  await button(page, 'Poster').click()
  await see(page, 'Its code finds nothing until you switch it on.')
  await button(page, 'Print').waitFor()

  await button(page, 'Back').click()
  await page.getByRole('switch', { name: 'Active' }).click()
  await see(page, 'Shown on the map')
  server.setTime('2027-02-20T12:00:00Z')
  await see(page, 'Hidden from singers until you renew your plan')
})

test('Subscription gives the time that grace ends, and says what a plan would take away', async () => {
  const server = await startServer()
  const host = await newHost(server)
  const grant = { productId: 'circuit', maxVenues: 40 }
  await server.context.command(command =>
    setPlan(command, host.user.id, grant, Date.parse('2027-01-07T09:15Z')),
  )
  const page = await openApp(server, { as: host, path: 'host/subscription', timezoneId: 'UTC' })
  await see(page, 'Everything works until 14 January 2027 at 09:15.')
  await page.getByRole('radio', { name: /^Company/ }).click()
  await button(page, 'Subscribe').click()
  await see(page, 'That is fewer than the 40 that you have now.')
})

test('at 00:30 Venue Detail marks the night that is running', async () => {
  const server = await startServer({ time: '2027-01-09T00:30:00Z' })
  const venue = await addVenue(await newHost(server), { hours: [night(5), night(6)] })
  const page = await openApp(server, { as: await newGuest(server), path: `venue/${venue.id}` })
  const row = day => text(page, `${day} 20:00–01:00`).locator('..')
  await see(row('Friday'), 'Tonight')
  expect(await row('Saturday').innerText()).not.toContain('Today')
})

test('on plain HTTP the map sends nobody to their settings, and says where a distance is from', async () => {
  const server = await startServer()
  await addVenue(await newHost(server))
  const page = await openApp(server, { as: await newGuest(server) })
  await page.addInitScript(() => Object.defineProperty(window, 'isSecureContext', { value: false }))
  await page.reload()
  await see(page, 'Browsers give no position to an address without HTTPS.')
  await field(page, 'Search for a town').fill('London')
  await field(page, 'Search for a town').press('Enter')
  await see(page, /km from the centre of London/)
})
