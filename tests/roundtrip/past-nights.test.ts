import Papa from 'papaparse'
import { expect, test } from 'vitest'
import { closeSession, openRequests } from '@app/night/api'
import { exportNight, fetchNightRecord, fetchPastNights } from '@app/night/past/api'
import { acceptInvitation, inviteHelper } from '@app/venues/helpers/api'
import { addVenue, newGuest, openNight } from '../support/scene'
import { startServer } from '../support/server'

async function playNight() {
  const server = await startServer()
  const night = await openNight(server)
  const { http } = night.host
  const [ann, bo] = [await newGuest(server, '=1+1'), await newGuest(server, 'Bo, "the voice"')]
  await night.request(bo, 1, { note: 'Private' })
  const sung = await night.queueUp(ann, 0, { keyChange: -2 })
  await http.post('/queue/notify-next', { sessionId: night.session.id })
  await http.patch(`/requests/${sung.id}`, { status: 'sung' })
  await http.patch(`/requests/${(await night.request(bo, 2)).id}`, { status: 'rejected' })
  await ann.http.patch(`/requests/${(await night.request(ann, 3)).id}`, { status: 'cancelled' })
  return { server, ...night, http, ann, bo }
}

test('a night that the clock closed is listed, with who sang and who missed out', async () => {
  const { server, http, venue, session } = await playNight()
  expect(await fetchPastNights(http, venue.id)).toEqual({ items: [] })
  await server.setTime(new Date(Date.parse(session.closesAt) + 1000).toISOString())
  expect((await fetchPastNights(http, venue.id)).items).toMatchObject([
    { id: session.id, sung: 1, missed: 1 },
  ])
  const { requests } = await fetchNightRecord(http, session.id)
  expect(requests.map(({ title, keyChange, outcome }) => [title, keyChange, outcome])).toEqual([
    ['Scarborough Fair', -2, 'sung'],
    ['Beautiful Dreamer', 0, 'missed'],
    ['Auld Lang Syne', 0, 'rejected'],
    ['Amazing Grace', 0, 'cancelled'],
  ])
})

test('in the CSV no name runs as a formula, a key is a number, and there are no notes', async () => {
  const { http, session } = await playNight()
  await closeSession(http, session.id)
  const csv = await exportNight(http, session.id)
  expect(csv).toMatch(/^\ufeff"date"/)
  expect(csv).not.toContain('Private')
  expect(Papa.parse(csv, { header: true }).data.slice(0, 2)).toMatchObject([
    { singer: "'=1+1", key: '-2', outcome: 'sung', sung: expect.stringMatching(/^\d\d:\d\d$/) },
    { singer: 'Bo, "the voice"', outcome: 'missed', sung: '' },
  ])
})

test('nights come latest first, a page at a time', async () => {
  const server = await startServer()
  const { host, venue, session } = await openNight(server, { hours: [] })
  await host.http.post('/subscription', { productId: 'solo' })
  const ids = [session.id]
  for (let day = 1; day <= 51; day++) {
    await server.setTime(new Date(Date.parse(session.opensAt) + day * 86_400_000).toISOString())
    ids.unshift((await openRequests(host.http, venue.id)).id)
  }
  const first = await fetchPastNights(host.http, venue.id)
  const second = await fetchPastNights(host.http, venue.id, Number(first.next))
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids.slice(1))
  expect(second.next).toBeUndefined()
})

test("the host sees a regular's nights at any of their venues, and a helper only at this one", async () => {
  const { server, host, http, venue, session, ann, bo, request } = await playNight()
  await closeSession(http, session.id)
  await http.patch(`/venues/${venue.id}`, { active: false })
  const other = await addVenue(host, { name: 'Red Mic' })
  const sessionId = (await openRequests(http, other.id)).id
  for (const singer of [ann, bo]) await request(singer, 4, { sessionId })
  const helper = await newGuest(server)
  await acceptInvitation(helper.http, (await inviteHelper(http, other.id)).code)

  const path = `/sessions/${sessionId}/regulars`
  expect((await http.get(path)).items).toEqual([
    { patronId: ann.user.id, nights: 1, lastDate: session.date },
  ])
  expect((await helper.http.get(path)).items).toEqual([])
})
