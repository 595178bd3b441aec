import { expect, test } from 'vitest'
import { fetchSessionRequests, notifyNext } from '@app/queue/api'
import { changeRequest, fetchMyRequests } from '@app/requests/api'
import { expectAccessible } from '../support/accessibility'
import { button, openApp, see, text } from '../support/browser'
import { fingerOf, slide } from '../support/queue'
import { newGuest, openNight } from '../support/scene'
import { startServer } from '../support/server'

async function setUp() {
  const server = await startServer()
  const night = await openNight(server)
  const patron = await newGuest(server)
  const open = (as, path, options = {}) => openApp(server, { as, path, ...options })
  return {
    server,
    ...night,
    patron,
    openBook: options => open(patron, `v/${night.venue.id}`, options),
    openMyRequests: options => open(patron, 'requests', options),
    openQueue: () => open(night.host, `host/queue/${night.venue.id}`),
  }
}

async function pickSong(page, title) {
  await page.getByRole('searchbox').fill(title)
  await see(page, '1 match')
  await text(page, title).click()
  return page.getByRole('dialog', { name: title })
}

const card = (page, title) => page.getByRole('group', { name: title })

/** Drags a finger across the screen. */
async function swipe(page, from, by) {
  const finger = await fingerOf(page)
  await slide(finger, from, { x: from.x + by.x, y: from.y + by.y })
  await finger.up()
}

test('acceptance check 5: a request at +2 shows in the inbox, and as Pending', async () => {
  const { openBook, openQueue } = await setUp()
  const [page, hostPage] = await Promise.all([openBook(), openQueue()])
  const sheet = await pickSong(page, 'Danny Boy')
  await see(sheet, 'Original key')
  await button(sheet, 'Raise the key').click()
  await button(sheet, 'Raise the key').click()
  await see(sheet, '+2, two semitones higher')
  await sheet.getByLabel('Note for the host').fill('Slowly')
  await see(sheet, '6/140')
  await expectAccessible(page)
  await button(sheet, 'Send request').dblclick()

  await see(card(page, 'Danny Boy'), 'Pending')
  await see(hostPage, 'Danny Boy')
  await see(hostPage, '+2')
  expect(await card(page, 'Danny Boy').count()).toBe(1)
})

test('acceptance check 6: a rejection and its reason arrive without a pull', async () => {
  const { patron, request, openMyRequests, openQueue } = await setUp()
  await request(patron, 5, { keyChange: 2 })
  const [page, hostPage] = await Promise.all([openMyRequests(), openQueue()])
  await see(page, 'Pending')

  await hostPage.getByRole('button', { name: /^Reject/ }).click()
  const sheet = hostPage.getByRole('dialog')
  await sheet.getByRole('textbox').fill("Not in tonight's set")
  await sheet.getByRole('button', { name: /^Reject/ }).click()

  await see(card(page, 'Danny Boy'), 'Rejected')
  await see(card(page, 'Danny Boy'), "Not in tonight's set")
})

test('acceptance check 10: a fourth request is refused, and what was typed is kept', async () => {
  const { patron, request, openBook } = await setUp()
  for (const song of [0, 1, 2]) await request(patron, song)
  const sheet = await pickSong(await openBook(), 'Danny Boy')
  await sheet.getByLabel('Note for the host').fill('Last one')
  await button(sheet, 'Send request').click()

  await see(sheet, /limit of 3 requests/)
  expect(await sheet.getByLabel('Note for the host').inputValue()).toBe('Last one')
  expect(await fetchMyRequests(patron.http)).toHaveLength(3)
})

test('acceptance check 12: offline, the list stays and Cancel is disabled', async () => {
  const { patron, request, accept, openMyRequests } = await setUp()
  const pending = await request(patron, 5)
  const page = await openMyRequests()
  await see(page, 'Danny Boy')

  await page.context().setOffline(true)
  await see(page, 'Offline')
  expect(await text(page, 'Danny Boy').isVisible()).toBe(true)
  expect(await button(page, 'Cancel').isDisabled()).toBe(true)

  await accept(pending)
  await page.context().setOffline(false)
  await see(page, 'Position 1')
  expect(await button(page, 'Cancel').isEnabled()).toBe(true)
})

test('a request that times out is never sent later, unasked', async () => {
  const { server, patron, openBook } = await setUp()
  const sheet = await pickSong(await openBook(), 'Danny Boy')
  server.inject('hang', /^(POST \/requests|GET \/(health|requests|venues))/, Infinity)
  await button(sheet, 'Send request').click()
  await see(sheet, 'Offline')
  expect(await button(sheet, 'Send request').isDisabled()).toBe(true)

  server.clearFaults()
  await expect.poll(() => button(sheet, 'Send request').isEnabled()).toBe(true)
  expect(await fetchMyRequests(patron.http)).toEqual([])
})

test('after a lost reply, the sheet finds the request, and another key changes it', async () => {
  const { server, patron, openBook } = await setUp()
  const page = await openBook()
  const sheet = await pickSong(page, 'Danny Boy')
  // A browser itself sends a call again when a reused connection is cut.
  server.inject('lose-reply', /^POST \/requests/, Infinity)
  await button(sheet, 'Send request').click()
  await see(sheet, /did not answer/)
  server.clearFaults()

  await see(sheet, 'You have already asked for this')
  await button(sheet, 'Lower the key').click()
  await button(sheet, 'Change my request').click()
  await see(card(page, 'Danny Boy'), '−1')
  expect(await fetchMyRequests(patron.http)).toMatchObject([{ keyChange: -1 }])
})

test('the sheet opens on the last key that was not cancelled, and stops at six', async () => {
  const { host, patron, request, openBook } = await setUp()
  const rejected = await request(patron, 5, { keyChange: -5 })
  await changeRequest(host.http, rejected.id, { status: 'rejected' })
  const { id } = await request(patron, 5, { keyChange: 3 })
  await changeRequest(patron.http, id, { status: 'cancelled' })
  const sheet = await pickSong(await openBook(), 'Danny Boy')
  await see(sheet, '−5, five semitones lower')
  await see(sheet, 'The key that you asked for last time')
  await button(sheet, 'Lower the key').click()
  expect(await button(sheet, 'Lower the key').isDisabled()).toBe(true)
})

test('a patron changes their key and keeps their place', async () => {
  const { server, host, session, patron, queueUp, openMyRequests } = await setUp()
  await queueUp(await newGuest(server, 'Sam'), 0)
  await queueUp(patron, 5)
  const page = await openMyRequests()
  await button(page, 'Change').click()
  await button(page, 'Raise the key').click()
  await button(page, 'Save changes').click()

  await see(card(page, 'Danny Boy'), '+1')
  await see(page, 'Position 2')
  await see(page, /About \d min/)
  expect((await fetchSessionRequests(host.http, session.id))[1].changedFrom).not.toBeNull()
})

test('a finger pulls a sheet away by its handle, unless that would lose a change', async () => {
  const page = await (await setUp()).openBook()
  const sheet = await pickSong(page, 'Danny Boy')
  async function pullHandle(by) {
    await button(sheet, 'Close').click({ trial: true })
    const { y } = await button(sheet, 'Close').boundingBox()
    await swipe(page, { x: 100, y: y - 16 }, { x: 0, y: by })
  }
  await button(sheet, 'Raise the key').click()
  await pullHandle(400)
  await button(sheet, 'Lower the key').click()
  await see(sheet, 'Original key')
  await pullHandle(400)
  await sheet.waitFor({ state: 'detached' })
})

test('a finger swipes to cancel and pulls to refresh', async () => {
  const { server, patron, request, openMyRequests } = await setUp()
  await request(patron, 5)
  const page = await openMyRequests({ hasTouch: true })
  const { y } = await text(page, 'Danny Boy').boundingBox()
  await swipe(page, { x: 280, y }, { x: -200, y: 0 })
  await button(page, 'Cancel request').click()
  await see(page, 'Cancelled')

  server.inject('hang', /^GET \/requests/, Infinity)
  // Away from the last tap, whose place is covered for a moment.
  await swipe(page, { x: 80, y: 400 }, { x: 0, y: 250 })
  await page.getByRole('progressbar', { name: 'Refreshing' }).waitFor()
})

test('every status has its chip, on the narrowest phone too', async () => {
  const { host, session, patron, request, queueUp, openMyRequests } = await setUp()
  const setStatus = ({ id }, status) => changeRequest(host.http, id, { status })
  await queueUp(patron, 0)
  await setStatus(await notifyNext(host.http, { sessionId: session.id }), 'sung')
  await setStatus(await request(patron, 1), 'rejected')
  await setStatus(await request(patron, 2), 'cancelled')
  await queueUp(patron, 3)
  await notifyNext(host.http, { sessionId: session.id })
  await queueUp(patron, 4)
  await request(patron, 5)

  const page = await openMyRequests({ viewport: { width: 320, height: 568 } })
  await button(page.getByRole('dialog'), 'On my way').click()
  const chips = {
    'Scarborough Fair': 'Sung',
    'Beautiful Dreamer': 'Rejected',
    'Auld Lang Syne': 'Cancelled',
    'Amazing Grace': 'Up next',
    'Daisy Bell': 'Accepted',
    'Danny Boy': 'Pending',
  }
  for (const [title, chip] of Object.entries(chips)) await see(card(page, title), chip)
  await expectAccessible(page)
})
