import { expect, test } from 'vitest'
import { fetchMyVenues } from '@app/venues/api'
import { expectAccessible } from '../support/accessibility'
import { button, LAPTOP, NARROW_PHONE, openApp, openFromMenu, see, text } from '../support/browser'
import { addVenue, newGuest, newHost, openNight } from '../support/scene'
import { startServer } from '../support/server'

const WEDNESDAY = '2027-01-06T12:00:00Z'

const field = (page, label) => page.getByLabel(label, { exact: true })

async function placePin(page, coordinates) {
  await field(page, 'Town or coordinates').fill(coordinates)
  await field(page, 'Town or coordinates').press('Enter')
}

test('acceptance check 1: a new host adds a venue with Friday hours and an offset', async () => {
  const server = await startServer({ time: WEDNESDAY })
  const host = await newHost(server)
  const page = await openApp(server, { as: host, viewport: NARROW_PHONE, timezoneId: 'Asia/Tokyo' })
  await see(page, 'Setting up · 0 of 4 done')
  await expectAccessible(page)
  await button(page, 'Add your venue').click()

  await field(page, 'Name').fill('Blue Mic')
  await field(page, 'Address').fill('1 High Street')
  await placePin(page, '51.5, -0.12')
  await see(page, 'Europe/London')
  await button(page, 'Fri: add hours').click()
  await field(page, 'Friday start').fill('20:00')
  await field(page, 'Friday end').fill('01:00')
  await see(page, 'Ends on Saturday')
  await page.getByRole('radio', { name: '−30' }).click()
  await see(page, 'Requests open at 19:30, 30 minutes before the start')
  await see(page, 'Fri 8 Jan')
  await see(page, '20:00–01:00 · opens 19:30')
  await expectAccessible(page)
  await button(page, 'Save venue').click()

  await button(page, 'Choose a file').waitFor()
  await openFromMenu(page, 'Venues')
  const listed = page.getByRole('group', { name: 'Blue Mic' })
  await listed.waitFor()
  await expectAccessible(page)
  await text(listed, 'Blue Mic').click()
  await see(page, 'Hosted by Robin')
  await see(page, 'Friday 20:00–01:00')
  await expectAccessible(page)
  expect(await fetchMyVenues(host.http)).toMatchObject([
    {
      requestOpenOffsetMin: -30,
      active: true,
      hours: [{ weekday: 5, start: '20:00', end: '01:00' }],
    },
  ])
})

test('the form shows each fault beside its field, and a failed save loses nothing', async () => {
  const server = await startServer({ time: WEDNESDAY })
  const host = await newHost(server)
  await addVenue(host)
  const page = await openApp(server, { as: host, path: 'host/venue', viewport: LAPTOP })
  await button(page, 'Sun: add hours').click()
  await field(page, 'Sunday end').fill('02:00')
  await button(page, 'Mon: add hours').click()
  await field(page, 'Monday start').fill('01:00')
  await see(page, 'Monday 01:00–02:00 overlaps Sunday 20:00–02:00.')
  await button(page, 'Save venue').click()
  await see(page, 'Name is needed.')
  await see(page, 'Place the pin, so that singers can find the venue.')
  await see(page, 'Check the name, the pin and the hours.')
  await expectAccessible(page)

  await field(page, 'Name').fill('Red Lion')
  await button(page, 'Copy to other days from Sunday').click()
  await page.getByRole('checkbox', { name: 'Monday' }).click()
  await see(page, 'This replaces the hours on Monday.')
  await button(page, 'Copy to 1 day').click()
  await placePin(page, '51.5, -0.12')
  await button(page, 'Change time zone').click()
  await field(page, 'Search time zones').fill('new york')
  await see(page, 'America/New York')
  await expectAccessible(page)
  await text(page, 'America/New York').click()

  server.inject('error', /^POST \/venues/)
  await button(page, 'Save venue').click()
  await see(page, 'The server had a fault.')
  await button(page, 'Save venue').click()

  await see(page.getByRole('group', { name: 'Red Lion' }), 'Your plan allows 1 active venue.')
  const saved = (await fetchMyVenues(host.http)).find(({ name }) => name === 'Red Lion')
  expect(saved).toMatchObject({ active: false, timezone: 'America/New_York' })
  expect(saved.hours.map(({ weekday, start, end }) => `${weekday} ${start} ${end}`).sort()).toEqual(
    ['1 20:00 02:00', '7 20:00 02:00'],
  )
})

test('saving without hours asks first, and a lost reply makes no second venue', async () => {
  const server = await startServer({ time: WEDNESDAY })
  const host = await newHost(server)
  const page = await openApp(server, { as: host, path: 'host/venue' })
  await field(page, 'Name').fill('Blue Mic')
  await placePin(page, '51.5, -0.12')
  await page.route('**/venues', route => route.fetch().then(() => route.abort()), { times: 1 })
  await button(page, 'Save venue').click()
  await button(page, 'Save without hours').click()
  await see(page, 'Venue saved')
  expect(await fetchMyVenues(host.http)).toMatchObject([{ active: true, hours: [] }])
})

test('every way out of an edited form asks first', async () => {
  const server = await startServer({ time: WEDNESDAY })
  const host = await newHost(server)
  await addVenue(host)
  const page = await openApp(server, { as: host })
  await button(page, 'Hours').click()
  await field(page, 'Name').click()
  await field(page, 'Name').fill('Green Mic')

  const waysOut = [
    () => button(page, 'Back').click(),
    () => openFromMenu(page, 'Settings'),
    () => openFromMenu(page, 'Sign out'),
    () => page.evaluate(() => history.back()),
  ]
  for (const leave of waysOut) {
    await leave()
    await button(page, 'Keep editing').click()
    expect(await field(page, 'Name').inputValue()).toBe('Green Mic')
  }
  const asked = page.waitForEvent('dialog')
  await page.close({ runBeforeUnload: true })
  expect((await asked).type()).toBe('beforeunload')
  await (await asked).dismiss()

  await openFromMenu(page, 'Venues')
  await button(page, 'Discard').click()
  await page.getByRole('group', { name: 'Blue Mic' }).waitFor()
})

test('a venue is switched off, and deleted only once its session is closed', async () => {
  const server = await startServer()
  const { host } = await openNight(server)
  const page = await openApp(server, { as: host, path: 'host/venues' })
  await button(page, 'Delete').click()
  await see(page, 'Close requests first.')
  await button(page, 'Go to Dashboard').click()
  await button(page, 'Close requests').click()
  await button(page, 'Close now').click()
  await button(page, 'Open requests').waitFor()

  await openFromMenu(page, 'Venues')
  await page.getByRole('switch', { name: 'Active' }).click()
  await see(page, 'Hidden from singers')
  await button(page, 'Back').click()
  await see(page, 'This venue is switched off')
  expect(await button(page, 'Open requests').isDisabled()).toBe(true)

  await button(page, 'Go to Venues').click()
  await button(page, 'Delete').click()
  await button(page, 'Delete venue').click()
  await see(page, 'No venues yet')
  expect(await fetchMyVenues(host.http)).toEqual([])
})

test('a skipped night shows to a patron at once, and can be undone', async () => {
  const server = await startServer({ time: '2027-01-08T12:00:00Z' })
  const host = await newHost(server)
  const venue = await addVenue(host)
  const patron = await openApp(server, { as: await newGuest(server), path: `venue/${venue.id}` })
  await see(patron, 'Opens at 19:30')
  const page = await openApp(server, { as: host })

  await button(page, 'Skip Fri 8 Jan').click()
  await see(patron, 'No karaoke tonight')
  await button(page, 'Undo Fri 8 Jan').click()
  await see(patron, 'Opens at 19:30')
})

test('the poster prints as one page and nothing else, with no sign-in', async () => {
  const server = await startServer()
  const venue = await addVenue(await newHost(server), { name: 'W'.repeat(60) })
  const page = await openApp(server, { path: `host/poster/${venue.id}`, viewport: NARROW_PHONE })
  await button(page, 'Print').waitFor()
  await expectAccessible(page)

  await page.emulateMedia({ media: 'print' })
  expect(await button(page, 'Print').isVisible()).toBe(false)
  await see(page, `${server.url}/app/v/${venue.id}`)
  for (const format of ['A4', 'Letter']) {
    const pdf = (await page.pdf({ format })).toString('latin1')
    expect(pdf.match(/\/Type \/Page\b/g), format).toHaveLength(1)
  }
})
