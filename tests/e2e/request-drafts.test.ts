import { expect, test } from 'vitest'
import { notifyNext } from '@app/queue/api'
import { changeRequest, fetchMyRequests } from '@app/requests/api'
import { closeSession } from '@app/night/api'
import { deleteVenue } from '@app/venues/api'
import { expectAccessible } from '../support/accessibility'
import { button, openApp, openFromMenu, see, text } from '../support/browser'
import { newGuest, openNight, PASSWORD, signUp } from '../support/scene'
import { startServer } from '../support/server'

async function setUp() {
  const server = await startServer()
  const night = await openNight(server)
  const patron = await newGuest(server)
  const open = (path, options) => openApp(server, { as: patron, path, ...options })
  return { server, ...night, patron, open, book: `v/${night.venue.id}` }
}

async function pickSong(page, title) {
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click()
  await page.getByRole('dialog', { name: title }).waitFor()
}

const noteOf = page => page.getByLabel('Note for the host')

test('the open sheet follows its song through a rename and a deletion', async () => {
  const { server, host, songs, queueUp, open, book } = await setUp()
  await queueUp(await newGuest(server), 5)
  const page = await open(book)
  await pickSong(page, 'Danny Boy')
  await see(page, 'You can still ask for it')
  await host.http.patch(`/songbook/songs/${songs[5].id}`, { title: 'Roses of Picardy' })
  await see(page, 'You picked Danny Boy')
  await button(page, 'Request Roses of Picardy instead').waitFor()

  await host.http.delete(`/songbook/songs/${songs[5].id}`)
  await see(page, 'taken this song out of the songbook')
  expect(await button(page, 'Send request').isDisabled()).toBe(true)
  expect(await page.getByText('You can still ask for it').count()).toBe(0)
})

test('a song that is already accepted is asked for again only on purpose', async () => {
  const { patron, queueUp, open, book } = await setUp()
  await queueUp(patron, 5, { keyChange: 2 })
  const page = await open(book)
  await pickSong(page, 'Danny Boy')
  await see(page, 'You have already asked for this')
  expect(await button(page, 'Send request').count()).toBe(0)
  await expectAccessible(page)

  await button(page, 'Ask for it a second time').click()
  await see(page, 'Waiting for the host')
  expect(await fetchMyRequests(patron.http)).toHaveLength(2)
})

test('a draft outlives a tap outside, Back and the limit of 3', async () => {
  const { venue, patron, request, open } = await setUp()
  for (const song of [0, 1, 2]) await request(patron, song)
  const page = await open(`venue/${venue.id}`)
  await button(page, 'Browse songbook').click()
  await pickSong(page, 'Danny Boy')
  await button(page, 'Raise the key').click()
  await page.mouse.click(20, 20)
  await button(page, 'Keep editing').click()
  await noteOf(page).fill('Slowly')
  await page.evaluate(() => history.back())
  await button(page, 'Keep editing').click()

  await button(page, 'Send request').click()
  await button(page, 'Cancel Auld Lang Syne').waitFor()
  await expectAccessible(page)
  await button(page, 'Cancel Auld Lang Syne').click()
  await button(page, 'Cancel request').click()
  await text(page, /limit of 3/).waitFor({ state: 'hidden' })
  await button(page, 'Send request').click()
  await see(page, '“Slowly”')
  expect((await fetchMyRequests(patron.http)).at(-1)).toMatchObject({ keyChange: 1 })
})

test('Back closes the top layer, also on a scanned book, and only then leaves', async () => {
  const { open, book } = await setUp()
  const page = await open(book)
  const address = page.url()
  const back = () => page.evaluate(() => history.back())
  const isClosed = () => page.getByRole('dialog').waitFor({ state: 'hidden' })
  await pickSong(page, 'Danny Boy')
  await button(page, 'Raise the key').click()
  await back()
  await button(page, 'Keep editing').click()
  await see(page, 'one semitone higher')
  await button(page, 'Lower the key').click()
  await back()
  await isClosed()

  await openFromMenu(page, 'Settings')
  await button(page, 'Send a test alert').click()
  await see(page, 'This is a test alert')
  await back()
  await isClosed()
  await expect.poll(() => page.url()).toMatch(/settings$/)
  await back()
  await see(page, 'Amazing Grace')
  expect(page.url()).toBe(address)

  await back()
  await page.waitForURL('about:blank')
})

test("the change sheet and the Cancel dialog follow their request, and keep another device's key", async () => {
  const { server, host, session, patron, queueUp, open } = await setUp()
  await queueUp(await newGuest(server, 'Sam'), 0)
  const { id } = await queueUp(patron, 5)
  const page = await open('requests')
  await button(page, 'Change').click()
  await noteOf(page).fill('A duet')
  await changeRequest(patron.http, id, { keyChange: -2 })
  await see(page, '−2, two semitones lower')
  await button(page, 'Save changes').click()
  await see(page, '“A duet”')
  expect(await fetchMyRequests(patron.http)).toMatchObject([{ keyChange: -2, note: 'A duet' }])

  await button(page, 'Cancel').click()
  await see(page, 'You are number 2')
  await notifyNext(host.http, { sessionId: session.id })
  await see(page, 'You are number 1')
  await changeRequest(host.http, id, { status: 'rejected' })
  await button(page, 'Cancel request').waitFor({ state: 'detached' })
})

test('a guest finds the way back to the book, and is told when the venue is gone', async () => {
  const { host, venue, session, patron, request, open, book } = await setUp()
  const page = await open(book)
  await see(page, 'Blue Mic')
  await button(page, 'My Requests').click()
  await see(page, 'Choose a song at Blue Mic')
  await page.reload()
  await button(page, 'Choose a song').click()
  await see(page, 'Daisy Bell')

  await openFromMenu(page, 'Settings')
  await openFromMenu(page, 'Choose a song')
  await request(patron, 5)
  await button(page, 'My Requests').click()
  await see(page, 'Pending')
  await closeSession(host.http, session.id)
  await deleteVenue(host.http, venue.id)
  await see(page, 'The night at Blue Mic is off')
})

test("a signed-out link to a venue's page is followed after signing in", async () => {
  const { server, venue } = await setUp()
  const { user } = await signUp(server, 'patron', 'Sam')
  const page = await openApp(server, { path: `venue/${venue.id}` })
  await button(page, /^Sign in/).click()
  await page.getByLabel('Email').fill(user.email)
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD)
  await page.keyboard.press('Enter')
  await button(page, 'Browse songbook').waitFor()
})

/** Opens the book, with every script that is asked for later answered by `refuse` until mended. */
async function openWithoutLaterScripts(refuse) {
  const { server, open, book } = await setUp()
  const page = await open(book, { serviceWorkers: 'block' })
  const LATER = /(RequestSheet|MyRequestsScreen)[^/]*\.js$/
  await page.route(LATER, refuse)
  await page.reload()
  await see(page, 'Daisy Bell')
  return { server, page, mend: () => page.unroute(LATER) }
}

test('with the network lost just after joining, the book stays, and a screen opens when it is back', async () => {
  const { server, page, mend } = await openWithoutLaterScripts(route => route.abort())
  server.inject('drop', /./, Infinity)
  await page.getByRole('button', { name: /^Danny Boy/ }).click()
  await see(page, 'That needs a connection')
  await button(page, 'My Requests').click()
  await see(page, 'It opens by itself')

  await mend()
  server.clearFaults()
  await see(page, 'No requests tonight')
})

test('after an upgrade, a screen whose script is gone loads the page again', async () => {
  let isOldPage = true
  const { page } = await openWithoutLaterScripts(route =>
    isOldPage ? route.fulfill({ status: 404 }) : route.continue(),
  )
  page.on('request', request => request.isNavigationRequest() && (isOldPage = false))
  await button(page, 'My Requests').click()
  await see(page, 'No requests tonight')
  expect(isOldPage).toBe(false)
})
