import { expect, test } from 'vitest'
import { HOUR, MINUTE } from '@domain/time'
import { closeSession, fetchTonight, openRequests } from '@app/night/api'
import { acceptInvitation, fetchHelpers, inviteHelper, revokeHelper } from '@app/venues/helpers/api'
import { addVenue, newGuest, newHost } from '../support/scene'
import { startServer } from '../support/server'

/** Friday's night opens at 19:30 and closes at 01:00. */
async function setUp(time = '2027-01-08T20:30:00Z') {
  const server = await startServer({ time })
  const host = await newHost(server)
  const venue = await addVenue(host)
  const phone = await newGuest(server, 'Phone')
  const invite = () => inviteHelper(host.http, venue.id, true)
  const join = async () => {
    const invitation = await invite()
    await acceptInvitation(phone.http, invitation.code)
    return invitation
  }
  const worksAt = instant => {
    server.setTime(instant)
    return fetchTonight(phone.http, venue.id).then(
      () => true,
      error => ([403, 404].includes(error.status) ? false : Promise.reject(error)),
    )
  }
  const list = () => fetchHelpers(host.http, venue.id)
  const sessionId = async () => (await fetchTonight(host.http, venue.id)).session.id
  return { server, host, venue, phone, invite, join, worksAt, list, sessionId }
}

test('a code works once, for ten minutes, and a new one ends it', async () => {
  const { server, phone, invite, join, list } = await setUp()
  const gone = { status: 404 }
  const [replaced, late] = [await invite(), await invite()]
  expect(await list()).toMatchObject([{ id: late.id, name: null, forNight: true }])
  await expect(acceptInvitation(phone.http, replaced.code)).rejects.toMatchObject(gone)
  server.setTime(server.context.now() + 10 * MINUTE)
  await expect(acceptInvitation(phone.http, late.code)).rejects.toMatchObject(gone)
  expect(await list()).toEqual([])

  const { code } = await join()
  expect(await list()).toMatchObject([{ name: 'Phone', forNight: true }])
  await expect(acceptInvitation((await newGuest(server)).http, code)).rejects.toMatchObject(gone)
})

test('a phone that joins in the afternoon lasts until an hour after the close, and no other helper ends', async () => {
  const { server, host, venue, phone, join, worksAt, list } = await setUp('2027-01-08T12:00:00Z')
  const helper = await newGuest(server, 'Kit')
  await acceptInvitation(helper.http, (await inviteHelper(host.http, venue.id)).code)
  await join()
  expect(await worksAt('2027-01-08T19:45:00Z')).toBe(true)
  expect(await worksAt('2027-01-09T00:30:00Z')).toBe(true)
  expect(await worksAt('2027-01-09T01:59:00Z')).toBe(true)
  expect(await worksAt('2027-01-09T02:00:00Z')).toBe(false)
  expect(await list()).toMatchObject([{ name: 'Kit' }])
  expect(await phone.http.get('/me')).toMatchObject({ phoneEndedBy: 'clock' })
  await join()
  expect(await phone.http.get('/me')).not.toHaveProperty('phoneEndedBy')
})

test('it follows an extension and a reopening', async () => {
  const { host, join, worksAt, sessionId } = await setUp()
  await join()
  const id = await sessionId()
  await host.http.post(`/sessions/${id}/extend`)
  expect(await worksAt('2027-01-09T02:20:00Z')).toBe(true)
  await host.http.post(`/sessions/${id}/open`)
  expect(await worksAt('2027-01-09T03:49:00Z')).toBe(true)
  expect(await worksAt('2027-01-09T03:51:00Z')).toBe(false)
})

test('an early close ends it an hour later, and a later reopening does not bring it back', async () => {
  const { host, venue, join, worksAt, sessionId } = await setUp()
  await join()
  await closeSession(host.http, await sessionId())
  expect(await worksAt('2027-01-08T21:31:00Z')).toBe(false)
  await openRequests(host.http, venue.id)
  expect(await worksAt('2027-01-08T21:32:00Z')).toBe(false)
})

test('a phone that scans again after a close is listed once, and waits for the next night', async () => {
  const { host, join, worksAt, list, sessionId } = await setUp()
  await join()
  await closeSession(host.http, await sessionId())
  expect(await worksAt('2027-01-08T21:00:00Z')).toBe(true)
  await join()
  expect(await list()).toHaveLength(1)
  expect(await worksAt('2027-01-08T23:00:00Z')).toBe(true)
})

test('with no night, it ends after 12 hours', async () => {
  const { join, worksAt } = await setUp('2027-01-07T12:00:00Z')
  await join()
  expect(await worksAt('2027-01-07T23:59:00Z')).toBe(true)
  expect(await worksAt('2027-01-08T00:01:00Z')).toBe(false)
})

test('it cannot keep itself going past a day', async () => {
  const { server, phone, join, worksAt, sessionId } = await setUp()
  await join()
  const id = await sessionId()
  for (let count = 0; count < 48; count++) await phone.http.post(`/sessions/${id}/extend`)
  const joinedAt = server.context.now()
  expect(await worksAt(joinedAt + 23 * HOUR)).toBe(true)
  expect(await worksAt(joinedAt + 24 * HOUR)).toBe(false)
})

test('the host revokes it at once', async () => {
  const { server, host, venue, phone, join, worksAt } = await setUp()
  await revokeHelper(host.http, venue.id, (await join()).id)
  expect(await worksAt(server.context.now())).toBe(false)
  expect(await phone.http.get('/me')).toMatchObject({ phoneEndedBy: 'host' })
})
