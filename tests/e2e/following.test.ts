// A screen is opened and left alone, while another device or the clock changes what it shows.
import { readFileSync } from 'node:fs'
import { expect, test } from 'vitest'
import { GRACE_PERIOD } from '@domain/subscription'
import { DAY, SECOND } from '@domain/time'
import { button, openApp, see, text } from '../support/browser'
import {
  addSongs,
  addVenue,
  clientFor,
  newGuest,
  newHost,
  openNight,
  PASSWORD,
  signUp,
} from '../support/scene'
import { startServer } from '../support/server'

const unsee = (page, content) => text(page, content).waitFor({ state: 'hidden' })

test("a patron's open songbook follows the host's changes, and ends with the venue", async () => {
  const server = await startServer()
  const { host, venue, songs, session } = await openNight(server)
  const page = await openApp(server, { as: await newGuest(server), path: `v/${venue.id}` })
  await see(page, 'Daisy Bell')

  await addSongs(host, [{ artist: 'Traditional', title: 'Greensleeves' }])
  await see(page, 'Greensleeves')
  await host.http.patch(`/songbook/songs/${songs[4].id}`, { title: 'Bicycle Built for Two' })
  await see(page, 'Bicycle Built for Two')
  await host.http.delete(`/songbook/songs/${songs[5].id}`)
  await unsee(page, 'Danny Boy')
  await host.http.post('/songbook/songs/delete', { ids: [songs[0].id, songs[1].id] })
  await unsee(page, 'Scarborough Fair')

  await host.http.post(`/sessions/${session.id}/close`)
  await host.http.patch(`/venues/${venue.id}`, { active: false })
  await see(page, 'This venue is no longer listed')
  await page.reload()
  await see(page, 'This venue is no longer listed')

  await host.http.patch(`/venues/${venue.id}`, { active: true })
  await see(page, 'Greensleeves')
  await host.http.delete(`/venues/${venue.id}`)
  await button(page, 'Find another night').waitFor()
})

test('a revoked stage screen does not show the names again when its network drops', async () => {
  const server = await startServer()
  const { host, venue, queueUp } = await openNight(server)
  await queueUp(await newGuest(server, 'Jules'))
  const { stageKey } = await host.http.post(`/venues/${venue.id}/stage-link`)
  const page = await openApp(server, { path: `stage/${stageKey}` })
  await see(page, 'Jules')
  await host.http.delete(`/venues/${venue.id}/stage-link`)
  await see(page, 'no longer valid')

  const failed = page.waitForEvent('requestfailed', call => call.url().endsWith(stageKey))
  server.inject('drop', /^GET \/stage/, Infinity)
  await page.context().setOffline(true)
  await see(page, 'no longer valid')
  await page.context().setOffline(false)
  await failed
  await see(page, 'no longer valid')
  expect(await page.getByText('Jules').count()).toBe(0)
})

test("a host's open screens follow the night's end and the plan's", async () => {
  const server = await startServer()
  const { host, session } = await openNight(server)
  const venues = await openApp(server, { as: host, path: 'host/venues' })
  const dashboard = await openApp(server, { as: host, path: 'host' })
  await see(venues, 'Shown on the map')
  await see(dashboard, 'Go to the queue')
  const refreshed = venues.waitForResponse(
    async reply =>
      reply.url().includes('mine=1') && !(await reply.text()).includes('"state":"open"'),
  )
  server.setTime(Date.parse(session.closesAt) + SECOND)
  await refreshed
  await venues.getByRole('button', { name: /^Delete/ }).click()
  await button(venues, 'Keep it').click()

  const { expiresAt } = await host.http.get('/subscription')
  server.setTime(Date.parse(expiresAt) + GRACE_PERIOD + DAY)
  await see(dashboard, 'Your subscription has expired')
  await unsee(venues, 'Shown on the map')
})

test("a new name and the Notifications switch reach the user's other device", async () => {
  const server = await startServer()
  const ann = await signUp(server, 'patron', 'Ann')
  const page = await openApp(server, { as: ann, path: 'settings' })
  const notifications = page.getByRole('switch', { name: /Notifications/ })
  await expect.poll(() => notifications.isChecked()).toBe(true)
  await ann.http.patch('/me', { displayName: 'Annabel', pushEnabled: false })
  await see(page, 'Annabel')
  expect(await notifications.isChecked()).toBe(false)
})

test('an open map gains and loses venues', async () => {
  const server = await startServer()
  const host = await newHost(server)
  const page = await openApp(server, {
    as: await newGuest(server),
    path: 'map',
    permissions: ['geolocation'],
    geolocation: { latitude: 51.51, longitude: -0.13 },
  })
  await see(page, /No karaoke/)
  const venue = await addVenue(host)
  await see(page, 'Blue Mic')
  await host.http.patch(`/venues/${venue.id}`, { lat: 40 })
  await unsee(page, 'Blue Mic')
})

test('someone whose password was changed elsewhere is told why they are signed out', async () => {
  const server = await startServer()
  const ann = await signUp(server, 'patron', 'Ann')
  const page = await openApp(server, { as: ann, path: 'settings' })
  await see(page, 'Theme')
  const { token } = await ann.http.post('/auth/login', {
    email: ann.user.email,
    password: PASSWORD,
  })
  await clientFor(server, token).post('/me/password', {
    currentPassword: PASSWORD,
    newPassword: 'another long password',
  })
  await see(page, 'Your password was changed')
})

const RELEASED = JSON.parse(readFileSync('tests/fixtures/formats/device-1.json', 'utf8'))
const { venueId } = RELEASED
const STORED_SCREENS = {
  patron: {
    [`v/${venueId}`]: 'Daisy Bell',
    [`venue/${venueId}`]: 'Karaoke hours',
    requests: 'Kept offline',
  },
  host: {
    host: 'Go to the queue',
    [`host/queue/${venueId}`]: 'Kept offline',
    [`host/singers/${venueId}`]: 'Bea',
    'host/venues': 'Blue Mic',
    'host/songbook': 'Daisy Bell',
    'host/subscription': 'Circuit',
  },
}

test.for(['patron', 'host'])(
  "with no network, a %s's screens open on what the first release stored",
  async role => {
    const server = await startServer()
    const { user, files } = RELEASED.devices[role]
    const page = await openApp(server, { path: 'icon.svg' })
    await page.clock.setSystemTime(RELEASED.madeAt)
    await page.context().route(
      url => !url.pathname.startsWith('/app'),
      call => call.abort(),
    )
    await page.evaluate(
      ([account, entries]) =>
        new Promise(done => {
          localStorage.setItem('account', account)
          const opening = indexedDB.open('keyval-store')
          opening.onupgradeneeded = () => {
            const store = opening.result.createObjectStore('keyval')
            for (const [key, value] of entries) store.put(value, key)
          }
          opening.onsuccess = () => done(opening.result.close())
        }),
      [JSON.stringify({ serverUrl: server.url, token: 'old', user }), Object.entries(files)],
    )
    for (const [path, content] of Object.entries(STORED_SCREENS[role])) {
      await page.goto(`${server.url}/app/${path}`)
      await see(page, content)
    }
  },
)
