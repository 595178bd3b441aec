import { expect, test } from 'vitest'
import { closeSession } from '@app/night/api'
import {
  changeVenue,
  deleteVenue,
  fetchMyVenues,
  fetchVenue,
  fetchVenuesNear,
  previewNights,
} from '@app/venues/api'
import { refused } from '../support/refusal'
import { addVenue, LONDON, newGuest, newHost } from '../support/scene'
import { startServer } from '../support/server'

async function setUp() {
  const server = await startServer()
  return { server, host: await newHost(server), patron: await newGuest(server) }
}

const names = venues => venues.map(venue => venue.name)

test('venues in range come nearest first, across the date line too', async () => {
  const { server, patron } = await setUp()
  const places = { East: -179.9, West: 179.95, Far: 179.5 }
  for (const [name, lng] of Object.entries(places)) {
    await addVenue(await newHost(server), { name, lat: -16.8, lng })
  }
  const near = await fetchVenuesNear(patron.http, { lat: -16.8, lng: 179.99 }, 25)
  expect(names(near)).toEqual(['West', 'East'])
  expect(near[1].distanceKm).toBeCloseTo(11.7, 1)
})

test('pages of a wide search hold every venue once, nearest first', async () => {
  const { server, host, patron } = await setUp()
  // Exactly a page lies within 200 km, and the rest far beyond.
  const lats = Array.from({ length: 503 }, (_, index) => index / (index < 500 ? 300 : 10))
  await addVenue(host, { lat: lats[0], lng: 0 })
  await server.context.command(async ({ db }) => {
    const row = await db.selectFrom('venues').selectAll().executeTakeFirstOrThrow()
    const copies = lats.slice(1).map(lat => ({ ...row, id: `at ${lat}`, lat }))
    await db.insertInto('venues').values(copies).execute()
  })

  const page = next => patron.http.get('/venues', { lat: 0, lng: 0, radiusKm: 20_000, next })
  const first = await page()
  const second = await page(first.next)
  expect([...first.items, ...second.items].map(venue => venue.lat)).toEqual(lats)
  expect(second.next).toBeUndefined()
})

test('the time zone comes from the pin when none is given', async () => {
  const { host } = await setUp()
  const venue = await addVenue(host, { lat: 35.68, lng: 139.69, timezone: undefined })
  expect(venue).toMatchObject({ timezone: 'Asia/Tokyo', utcOffsetMin: 540, hostName: 'Robin' })
})

test('venues saved at once never pass the allowance, and inactive ones are hidden', async () => {
  const { host, patron } = await setUp()
  await Promise.all(['One', 'Two', 'Three'].map(name => addVenue(host, { name })))
  const venues = await fetchMyVenues(host.http)
  const active = venues.filter(venue => venue.active)
  const inactive = venues.find(venue => !venue.active)
  expect(active).toHaveLength(1)
  expect(names(await fetchVenuesNear(patron.http, LONDON, 25))).toEqual(names(active))
  await refused(fetchVenue(patron.http, inactive.id), 404)
  await refused(patron.http.get(`/auth/invitations/${inactive.id}`), 404)

  expect(await changeVenue(host.http, inactive.id, { active: true })).toMatchObject({
    active: false,
  })
  await changeVenue(host.http, active[0].id, { active: false })
  expect(await changeVenue(host.http, inactive.id, { active: true })).toMatchObject({
    active: true,
    session: { state: 'open' },
  })
})

test('a venue stays on the map through grace, and its host can still edit it after', async () => {
  const { server, host, patron } = await setUp()
  const venue = await addVenue(host)
  server.setTime('2027-02-14T20:00:00Z')
  expect(await fetchVenuesNear(patron.http, LONDON, 25)).toHaveLength(1)
  server.setTime('2027-02-14T21:00:00Z')
  expect(await fetchVenuesNear(patron.http, LONDON, 25)).toEqual([])
  expect(await changeVenue(host.http, venue.id, { name: 'Red Mic' })).toMatchObject({
    name: 'Red Mic',
    hours: venue.hours,
  })
})

test.each([
  [{ hours: [{ weekday: 5, start: '20:00', end: '20:00' }] }, /Friday 20:00–20:00 starts and ends/],
  [
    {
      hours: [
        { weekday: 7, start: '22:00', end: '02:00' },
        { weekday: 1, start: '01:00', end: '03:00' },
      ],
    },
    /Monday 01:00–03:00 overlaps Sunday 22:00–02:00/,
  ],
  [
    { requestOpenOffsetMin: 60, hours: [{ weekday: 2, start: '20:00', end: '21:00' }] },
    /Tuesday 20:00–21:00 would end before requests open/,
  ],
  [{ hours: [{ weekday: 5, start: '8pm', end: '23:00' }] }, /Start must be a time such as 20:00/],
  [{ requestOpenOffsetMin: -121 }, /offset cannot be below -120/],
  [{ timezone: 'Mars/Olympus' }, /not a time zone/],
])('%j is refused, naming the cause', async (fields, message) => {
  const { host } = await setUp()
  await refused(addVenue(host, fields), 400, message)
  expect(await fetchMyVenues(host.http)).toEqual([])
})

test('a venue cannot be deleted while its session is open, or by another host', async () => {
  const { server, host } = await setUp()
  const venue = await addVenue(host)
  await refused(deleteVenue(host.http, venue.id), 409, /Close the session/)
  await closeSession(host.http, venue.session.id)
  await refused(deleteVenue((await newHost(server)).http, venue.id), 404)
  await deleteVenue(host.http, venue.id)
  expect(await fetchMyVenues(host.http)).toEqual([])
})

test('the preview gives real nights, with an offset that crosses midnight backwards', async () => {
  const { host } = await setUp()
  const hours = [{ weekday: 6, start: '00:30', end: '04:00' }]
  const query = { timezone: 'America/New_York', requestOpenOffsetMin: -60, hours }
  expect((await previewNights(host.http, query))[0]).toMatchObject({
    date: '2027-01-09',
    opens: '23:30',
    opensAt: '2027-01-09T04:30:00.000Z',
  })
})
