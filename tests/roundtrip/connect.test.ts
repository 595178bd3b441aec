import { expect, test } from 'vitest'
import {
  fetchPhoneCheck,
  fetchPoster,
  fetchServerAddress,
  fetchShortCode,
  findShortCode,
  notePrinted,
  sendPhoneReport,
  startPhoneCheck,
} from '@app/connect/api'
import { addVenue, clientFor, newHost } from '../support/scene'
import { startServer } from '../support/server'

const NOT_FOUND = { status: 404 }

async function startWithVenue() {
  const server = await startServer()
  const host = await newHost(server)
  const venue = await addVenue(host)
  return { server, host, venue, stranger: clientFor(server) }
}

test('a server on loopback gives no address, and says why', async () => {
  const server = await startServer({ settings: { sharedUrl: null } })
  expect(await fetchServerAddress(clientFor(server))).toEqual({ reason: 'loopback_only' })
})

test('a venue keeps one short code, however it is typed', async () => {
  const { server, host, venue, stranger } = await startWithVenue()
  const [{ shortCode }, again] = await Promise.all(
    [1, 2].map(() => fetchPoster(host.http, venue.id)),
  )
  expect(shortCode).toMatch(/^[2-9b-z]{8}$/)
  expect(again.shortCode).toBe(shortCode)
  expect(await fetchShortCode(stranger, venue.id)).toEqual({ shortCode })

  const typed = `${shortCode.slice(0, 4)} -${shortCode.slice(4)}`.toUpperCase()
  expect(await findShortCode(stranger, typed)).toEqual({ venueId: venue.id })
  for (const path of [`/j/${typed}`, `/J/${typed}./`])
    expect((await fetch(server.url + path)).url).toBe(`${server.url}/app/code/${shortCode}`)
  await expect(findShortCode(stranger, 'aaaaaaaa')).rejects.toMatchObject(NOT_FOUND)
})

test('a short code tells nothing of a venue that is switched off or deleted', async () => {
  const server = await startServer({ time: '2027-01-06T12:00:00Z' })
  const [host, stranger] = [await newHost(server), clientFor(server)]
  const { id } = await addVenue(host, { active: false })
  const { shortCode } = await fetchPoster(host.http, id)
  const unknown = { ...NOT_FOUND, message: expect.stringContaining('No venue has that code') }
  await expect(findShortCode(stranger, shortCode)).rejects.toMatchObject(unknown)
  await expect(fetchShortCode(stranger, id)).rejects.toMatchObject(NOT_FOUND)
  await host.http.delete(`/venues/${id}`)
  await expect(findShortCode(stranger, shortCode)).rejects.toMatchObject(unknown)
})

test('300 people on one Wi-Fi can each mistype once, and then guessing stops', async () => {
  const { host, venue, stranger } = await startWithVenue()
  const { shortCode } = await fetchPoster(host.http, venue.id)
  const statusOf = code =>
    findShortCode(stranger, code).then(
      () => 200,
      error => error.status,
    )
  for (let person = 0; person < 300; person += 1)
    expect(await Promise.all([statusOf('aaaaaaaa'), statusOf(shortCode)])).toEqual([404, 200])
  expect([await statusOf('aaaaaaaa'), await statusOf(shortCode)]).toEqual([429, 429])
  expect(await stranger.get(`/auth/invitations/${venue.id}`)).toHaveProperty('venueName')
})

test('the printed address is kept for the host’s other devices', async () => {
  const { host, venue } = await startWithVenue()
  const { shortCode, printedUrl } = await fetchPoster(host.http, venue.id)
  expect(printedUrl).toBeNull()
  await notePrinted(host.http, venue.id, 'http://192.168.1.20:8080')
  expect(await fetchPoster(host.http, venue.id)).toEqual({
    shortCode,
    printedUrl: 'http://192.168.1.20:8080',
  })
})

test('a phone with no account reports to the host alone, who keeps five tests', async () => {
  const { server, host, stranger } = await startWithVenue()
  const { id } = await startPhoneCheck(host.http)
  expect(await fetchPhoneCheck(host.http, id)).toEqual({ id, report: null })

  const report = { live: 'works', notifications: 'needs_https', location: 'needs_https' } as const
  await sendPhoneReport(stranger, id, report)
  expect(await fetchPhoneCheck(host.http, id)).toEqual({ id, report })
  await expect(fetchPhoneCheck((await newHost(server)).http, id)).rejects.toMatchObject(NOT_FOUND)

  server.jumpClock(1000)
  for (let more = 0; more < 5; more += 1) await startPhoneCheck(host.http)
  await expect(sendPhoneReport(stranger, id, report)).rejects.toMatchObject(NOT_FOUND)
})

test('the short address stays under a sub-path', async () => {
  const server = await startServer({ settings: { publicUrl: 'https://bar.example/karaoke' } })
  const { url } = await fetch(`${server.url}/karaoke/j/K7M2-9QXD`)
  expect(url).toBe(`${server.url}/karaoke/app/code/k7m29qxd`)
})
