import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { HOUR } from '@domain/time'
import { closeSession, fetchTonight, openRequests } from '@app/night/api'
import {
  acceptInvitation,
  fetchHelpedVenues,
  fetchHelpers,
  inviteHelper,
  revokeHelper,
  stopHelping,
} from '@app/venues/helpers/api'
import { eventually, openConnection } from '../support/open-connection'
import { addVenue, newGuest, newHost, openNight } from '../support/scene'
import { startServer } from '../support/server'

async function setUp() {
  const server = await startServer()
  const night = await openNight(server)
  const invite = () => inviteHelper(night.host.http, night.venue.id)
  const helper = await newGuest(server, 'Kit')
  const { id, code } = await invite()
  await acceptInvitation(helper.http, code)
  const names = async () =>
    (await fetchHelpers(night.host.http, night.venue.id)).map(({ name }) => name)
  return { server, ...night, helper, helperId: id, invite, names }
}

const statusOf = call =>
  call.then(
    () => 200,
    error => error.status,
  )

test('a guest who accepts can run a night, with walk-ups from its book', async () => {
  const { server, helper, venue, session, songs, request } = await setUp()
  const { http } = helper
  expect((await http.get('/me')).helpsAt).toEqual([venue.id])
  expect(await fetchHelpedVenues(http)).toMatchObject([{ id: venue.id, hiddenBy: null }])
  expect(await http.get(`/venues/${venue.id}`)).not.toHaveProperty('hiddenWords')

  const { id } = await request(await newGuest(server))
  await http.patch(`/requests/${id}`, { status: 'accepted' })
  const walkUp = { songId: songs[2].id, singerName: 'Pat', keyChange: 0, note: '' }
  await http.post('/queue/walk-up', { id: randomUUID(), sessionId: session.id, ...walkUp })
  expect(await http.post('/queue/notify-next', { sessionId: session.id })).toMatchObject({ id })
  await closeSession(http, session.id)
  expect(await openRequests(http, venue.id)).toMatchObject({ state: 'open' })
})

test('a code works once however it is typed, also in a race, and for a week', async () => {
  const { server, host, helper, invite, names } = await setUp()
  const { code } = await invite()
  for (const staff of [host, helper])
    expect(await statusOf(acceptInvitation(staff.http, code))).toBe(409)
  const rivals = [await newGuest(server), await newHost(server)]
  const typed = code.toLowerCase().replaceAll('-', ' ')
  const statuses = await Promise.all(
    rivals.map(({ http }) => statusOf(acceptInvitation(http, typed))),
  )
  expect(statuses.sort()).toEqual([200, 404])

  const late = await invite()
  expect(await names()).toContain(null)
  await server.setTime('2027-01-25T12:00:00Z')
  expect(await statusOf(acceptInvitation((await newGuest(server)).http, late.code))).toBe(404)
  expect(await names()).not.toContain(null)
})

test('a venue has at most ten helpers and invitations, and a revoked code is dead', async () => {
  const { server, host, venue, invite } = await setUp()
  const invitations = await Promise.all(Array.from({ length: 9 }, invite))
  await expect(invite()).rejects.toMatchObject({ code: 'too_many_helpers' })
  await revokeHelper(host.http, venue.id, invitations[0].id)
  expect(await statusOf(acceptInvitation((await newGuest(server)).http, invitations[0].code))).toBe(
    404,
  )
  await invite()
})

test('revoking ends it at once, on a live connection too', async () => {
  const { server, host, helper, helperId, venue, request } = await setUp()
  const [app, hostsApp] = [await openConnection(server, helper), await openConnection(server, host)]

  await request(await newGuest(server))
  await eventually(() => app.count('queue')).toBe(1)

  await revokeHelper(host.http, venue.id, helperId)
  await eventually(() => app.count('profile')).toBe(1)
  expect(await statusOf(fetchTonight(helper.http, venue.id))).toBe(403)
  await request(await newGuest(server))
  await eventually(() => hostsApp.count('queue')).toBe(2)
  await helper.http.patch('/me', { displayName: 'Kat' })
  await eventually(() => app.count('profile')).toBe(2)
  expect(app.count('queue')).toBe(1)
})

test("six hours after its close, a night is its host's alone", async () => {
  const { server, host, helper, session, request } = await setUp()
  const { id } = await request(await newGuest(server), 0, { note: 'For my sister' })
  const { closedAt } = await closeSession(helper.http, session.id)
  const statusesFor = ({ http }) =>
    Promise.all(
      [
        http.get(`/requests?sessionId=${session.id}`),
        http.get(`/singers?sessionId=${session.id}`),
        http.get(`/sessions/${session.id}/regulars`),
        http.post(`/sessions/${session.id}/close`),
        http.patch(`/requests/${id}`, { status: 'cancelled' }),
      ].map(statusOf),
    )

  await server.setTime(Date.parse(closedAt) + 5.9 * HOUR)
  expect(await statusesFor(helper)).toEqual([200, 200, 200, 200, 200])
  await server.setTime(Date.parse(closedAt) + 6 * HOUR)
  expect(await statusesFor(helper)).toEqual([404, 404, 404, 404, 404])
  expect(await statusesFor(host)).toEqual([200, 200, 200, 200, 200])
})

test("a helper has no say at the host's other venue", async () => {
  const { host, helper } = await setUp()
  const other = await addVenue(host, { name: 'Red Mic' })
  expect(await statusOf(fetchTonight(helper.http, other.id))).toBe(404)
  expect(await statusOf(openRequests(helper.http, other.id))).toBe(404)
})

test.each([
  ['they stop', ({ helper, venue }) => stopHelping(helper.http, venue.id)],
  ['the host is deleted', ({ host }) => host.http.delete('/me')],
])('a helper is a patron again once %s', async (_, end) => {
  const scene = await setUp()
  await end(scene)
  expect(await scene.helper.http.get('/me')).not.toHaveProperty('helpsAt')
  expect(await fetchHelpedVenues(scene.helper.http)).toEqual([])
})

test('a helper who deletes their account leaves the list', async () => {
  const { helper, names } = await setUp()
  expect(await names()).toEqual(['Kit'])
  await helper.http.delete('/me')
  expect(await names()).toEqual([])
})
