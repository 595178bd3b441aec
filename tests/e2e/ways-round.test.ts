import { expect, test } from 'vitest'
import { changeRequest } from '@app/requests/api'
import { closeSession } from '@app/night/api'
import { button, openApp, openFromMenu, see } from '../support/browser'
import { row } from '../support/queue'
import { nightWith } from '../support/queue-night'
import { addSongs, newGuest, newHost } from '../support/scene'
import { startServer } from '../support/server'

test('a patron who came by a venue’s code gets everywhere, and back to its songbook', async () => {
  const { server, venue } = await nightWith([])
  const page = await openApp(server, { as: await newGuest(server), path: `v/${venue.id}` })
  for (const place of ['Map', 'My Requests', 'Settings']) {
    await openFromMenu(page, place)
    await page.getByRole('heading', { name: place, level: 1 }).waitFor()
  }
  await button(page, 'Back').click()
  await see(page, 'Danny Boy')
})

test('selecting songs starts from the search that the host had typed', async () => {
  const server = await startServer()
  const host = await newHost(server)
  await addSongs(host)
  const page = await openApp(server, { as: host, path: 'host/songbook' })
  await page.getByRole('searchbox').fill('daisy')
  await button(page, 'Select, export or undo').click()
  await button(page, 'Select songs to delete').click()
  await button(page, 'Select all 1').waitFor()
  await button(page, 'Cancel').click()
  expect(await page.getByRole('searchbox').inputValue()).toBe('daisy')
})

test('the host sees a changed key, sends a message, and has no Put back after closing', async () => {
  const { server, host, session, guests, requests, openQueue } = await nightWith(['Ann'])
  const [page, phone] = await Promise.all([
    openQueue(),
    openApp(server, { as: guests[0], path: 'requests' }),
  ])
  await changeRequest(guests[0].http, requests[0].id, { keyChange: -2 })
  await see(row(page, 'Ann'), 'Key changed from 0')

  await see(row(page, 'Ann'), 'Reachable')
  await page.getByRole('button', { name: /^More for Ann/ }).click()
  await button(page, 'Send a message').click()
  await button(page, 'Please come and see me').click()
  await button(page, 'Send').click()
  await see(phone, 'Please come and see me')

  await button(page, 'Notify next: Ann').click()
  await see(page, 'PD-01 · Scarborough Fair')
  await button(page, 'Up next details').click()
  await button(page, 'Put back').waitFor()
  await closeSession(host.http, session.id)
  await see(page, 'Requests are closed')
  await button(page, 'Call again').waitFor()
  expect(await button(page, 'Put back').count()).toBe(0)
})

test('the waiting view does not take a failed load for an empty list', async () => {
  const { server, guests } = await nightWith(['Ann'])
  server.inject('error', /^GET \/requests/, Infinity)
  await see(await openApp(server, { as: guests[0], path: 'waiting' }), /could not be loaded/)
})
