import { expect, test } from 'vitest'
import { importCsv } from '@app/songbook/manage/api'
import { expectAccessible } from '../support/accessibility'
import { button, openApp, see } from '../support/browser'
import { addSongs, addVenue, newGuest, newHost, openNight } from '../support/scene'
import { startServer } from '../support/server'

const requestButton = (page, title) =>
  page.getByRole('button', { name: new RegExp(`^${title}`) }).filter({ visible: true })
const toggle = (page, name) => page.getByRole('checkbox', { name, exact: true })
const downloads = server => server.calls.filter(call => call.endsWith('/songs/packed')).length

test('acceptance check 4: request buttons say "Opens at 19:30" at 19:29, and enable at 19:30', async () => {
  const server = await startServer({ time: '2027-01-08T19:00:00Z' })
  const host = await newHost(server)
  const venue = await addVenue(host)
  await addSongs(host)

  // This device is in another zone, its clock is hours fast, and it hears no live events.
  const page = await openApp(server, {
    as: await newGuest(server),
    path: 'settings',
    timezoneId: 'Asia/Tokyo',
  })
  await page.routeWebSocket(/\/events/, () => undefined)
  await page.clock.install({ time: '2027-01-08T23:11:00Z' })
  server.setTime('2027-01-08T19:29:00Z')
  await page.goto(`${server.url}/app/v/${venue.id}`)

  const request = requestButton(page, 'Danny Boy')
  await see(request, 'Opens at 19:30')
  expect(await request.isDisabled()).toBe(true)

  server.inject('hang', /^GET \/venues/, Infinity)
  server.setTime('2027-01-08T19:30:00Z')
  await page.clock.fastForward('01:00')
  await expect.poll(() => request.isEnabled()).toBe(true)
  await request.click()
  await button(page, 'Send request').click()
  await see(page, 'Pending')
})

test('a patron searches, keeps a favourite and finds it again, offline after a restart too', async () => {
  const server = await startServer()
  const { host, venue, songs, request } = await openNight(server)
  const patron = await newGuest(server)
  await request(patron, 2)
  const page = await openApp(server, {
    as: patron,
    path: `v/${venue.id}`,
    viewport: { width: 320, height: 640 },
  })
  await see(page, '6 songs')
  await expectAccessible(page)

  await page.getByRole('searchbox').fill('scarborugh')
  await see(page, 'No exact match')
  const saved = page.waitForResponse(/\/favourites\//)
  await toggle(page, 'Favourite: Scarborough Fair by Traditional').click()
  await saved
  await button(page, 'Clear search').click()
  await page.getByRole('searchbox').and(page.locator(':focus')).waitFor()
  await toggle(page, 'Sing again').click()
  await see(page, '2 songs')
  await requestButton(page, 'Auld Lang Syne').waitFor()
  await requestButton(page, 'Scarborough Fair').waitFor()

  await host.http.patch(`/songbook/songs/${songs[5].id}`, { title: 'Londonderry Air' })
  await page.reload()
  await see(page, 'Londonderry Air')
  expect(downloads(server)).toBe(1)

  server.inject('drop', /^GET \/(?!app)/, Infinity)
  await page.reload()
  await see(page, 'Offline')
  await page.getByRole('searchbox').fill('londonderry')
  await see(page, '1 match')
})

test('the rail jumps to a letter of a long book, which scrolls on both ways from there', async () => {
  const server = await startServer()
  const host = await newHost(server)
  const venue = await addVenue(host)
  const rows = [...'ABCDEF'].flatMap(letter =>
    Array.from({ length: 500 }, (_, at) => `${letter} Band,${letter} Song ${1000 + at}`),
  )
  await importCsv(host.http, ['artist,title', ...rows].join('\n'))
  server.setTime('2027-01-29T20:30:00Z')
  await addSongs(host, [{ artist: 'F Band', title: 'Fresh' }])
  const page = await openApp(server, { as: await newGuest(server), path: `v/${venue.id}` })

  const rail = page.getByRole('slider')
  const { width, height } = await rail.boundingBox()
  await rail.click({ position: { x: width / 2, y: (height * 3.5) / 6 } })
  await requestButton(page, 'D Song 1000').hover()
  await requestButton(page, 'C Song 1499').waitFor()

  const place = await requestButton(page, 'D Song 1000').boundingBox()
  await addSongs(host, [{ artist: 'C Band', title: 'C Song 1500' }])
  await requestButton(page, 'C Song 1500').waitFor()
  expect(await requestButton(page, 'D Song 1000').boundingBox()).toEqual(place)

  const earlier = rows.slice(0, 500).map(row => row.replace('A Band', 'Another Band'))
  await importCsv(host.http, ['artist,title', ...earlier].join('\n'), { notNew: 1 })
  await see(page, '3,502 songs')
  expect(await requestButton(page, 'D Song 1000').boundingBox()).toEqual(place)

  for (const [distance, letter] of [
    [-1000, 'C'],
    [1000, 'D'],
  ]) {
    await expect
      .poll(() => page.mouse.wheel(0, distance).then(() => rail.getAttribute('aria-valuetext')))
      .toBe(letter)
  }

  await toggle(page, 'New').click()
  await see(page, /^2 songs$/)
  await see(requestButton(page, 'Fresh'), 'New')
})
