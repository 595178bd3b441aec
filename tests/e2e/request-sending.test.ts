import { expect, test } from 'vitest'
import { setLastCall } from '@app/night/api'
import { changeRequest, fetchMyRequests } from '@app/requests/api'
import { button, openApp, see, SMALL_PHONE, text } from '../support/browser'
import { newGuest, openNight } from '../support/scene'
import { startServer } from '../support/server'

async function setUp() {
  const server = await startServer()
  const night = await openNight(server)
  const patron = await newGuest(server)
  async function openSheet(title, options) {
    const page = await openApp(server, { as: patron, path: `v/${night.venue.id}`, ...options })
    await page.getByLabel('Search artist or title').fill(title)
    await page.getByRole('button', { name: new RegExp(`^${title}`) }).click()
    await page.getByRole('dialog', { name: title }).waitFor()
    return page
  }
  return { ...night, patron, openSheet }
}

test('a sheet that is sending is locked, and stays to show a refusal', async () => {
  const { host, session, patron, openSheet } = await setUp()
  const page = await openSheet('Danny Boy', { serviceWorkers: 'block' })
  const held = new Promise(resolve => void page.route('**/requests', resolve))
  await button(page, 'Send request').click()
  const call = await held
  await expect.poll(() => page.getByLabel('Note for the host').isEditable()).toBe(false)
  expect(await button(page, 'Raise the key').isDisabled()).toBe(true)
  await button(page, 'Close').click()
  await see(page, 'Still sending')

  await setLastCall(host.http, session.id, true)
  await call.continue()
  await text(page, 'Still sending').waitFor({ state: 'hidden' })
  await see(page.getByRole('dialog').getByRole('alert'), 'Requests are closed')
  expect(await page.getByLabel('Note for the host').isEditable()).toBe(true)
  expect(await fetchMyRequests(patron.http)).toEqual([])
})

test('the open sheet says that the host has rejected the song', async () => {
  const { host, patron, queueUp, openSheet } = await setUp()
  const { id } = await queueUp(patron, 5)
  const page = await openSheet('Danny Boy')
  await see(page, 'You have already asked for this')
  await changeRequest(host.http, id, { status: 'rejected', reason: 'No time' })
  await see(page, 'The host rejected your request for this song: “No time”')
  expect(await page.getByText('already in the queue').count()).toBe(0)
})

test('at the limit, a small phone shows the way to make room with Send', async () => {
  const { patron, request, openSheet } = await setUp()
  for (const song of [0, 1]) await request(patron, song)
  const page = await openSheet('Danny Boy', { viewport: SMALL_PHONE })
  await see(page, 'Request 3 of 3')
  await request(patron, 2)
  await see(page, '3 of 3 used')
  await button(page, 'Send request').click()
  const refusal = text(page, 'reached the limit')
  const isInSight = async part => {
    const { y, height } = await part.boundingBox()
    return y >= 0 && y + height <= SMALL_PHONE.height
  }
  for (const part of [
    refusal,
    button(page, 'Cancel Auld Lang Syne'),
    button(page, 'Send request'),
  ]) {
    await expect.poll(() => isInSight(part)).toBe(true)
  }
})
