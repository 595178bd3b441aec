import { expect, test } from 'vitest'
import { fetchPlacesAround, fetchTimezones, searchPlaces } from '@app/map/api'
import { clientFor, LONDON, newGuest } from '../support/scene'
import { startServer } from '../support/server'

const connect = async () => (await newGuest(await startServer())).http

test('the town that people mean comes first', async () => {
  const http = await connect()
  const meant = {
    lon: 'London GB',
    LONDON: 'London GB',
    york: 'York GB',
    'new york': 'New York City US',
    'sao paulo': 'São Paulo BR',
    lodz: 'Łódź PL',
    München: 'Munich DE',
    cologne: 'Köln DE',
    東京: 'Tokyo JP',
    'saint albans': 'St Albans GB',
    'stoke on trent': 'Stoke-on-Trent GB',
    hague: 'The Hague NL',
    'London, Canada': 'London CA',
    'London, Ontario': 'London CA',
    'London, ON, Canada': 'London CA',
    'Newcastle NSW': 'Newcastle AU',
    'Birmingham, Alabama, USA': 'Birmingham US',
    Delhi: 'Delhi IN',
    Beijing: 'Beijing CN',
    Washington: 'Washington US',
    'paris tx': 'Paris US',
    'Perth Scotland': 'Perth GB',
    'Leeds, West Yorkshire': 'Leeds GB',
  }
  const found = {}
  for (const typed of Object.keys(meant)) {
    const [best] = await searchPlaces(http, typed)
    found[typed] = `${best?.name} ${best?.country}`
  }
  expect(found).toEqual(meant)
})

test('a town comes with its position, its time zone and what tells it from its namesakes', async () => {
  expect((await searchPlaces(await connect(), 'Portland, Maine'))[0]).toEqual({
    name: 'Portland',
    country: 'US',
    lat: expect.closeTo(43.66, 1),
    lng: expect.closeTo(-70.26, 1),
    timezone: 'America/New_York',
    whereabouts: 'Maine, United States',
  })
})

test('what is no town finds nothing, and what is too long is refused', async () => {
  const http = await connect()
  for (const typed of ['', '  ', '%', 'zzzzq', "'; --"]) {
    expect(await searchPlaces(http, typed)).toEqual([])
  }
  await expect(searchPlaces(http, 'a'.repeat(101))).rejects.toMatchObject({
    status: 400,
    message: 'The town can be at most 100 characters.',
  })
})

test('towns around a point come largest first, from both sides of the date line', async () => {
  const http = await connect()
  expect((await fetchPlacesAround(http, LONDON, 20))[0].name).toBe('London')
  for (const radiusKm of [650, 1500]) {
    const pacific = await fetchPlacesAround(http, { lat: -18, lng: -179 }, radiusKm)
    expect(pacific.map(({ country }) => country)).toEqual(expect.arrayContaining(['FJ', 'TO']))
    expect(pacific.every(({ lng }) => Math.abs(lng) > 160)).toBe(true)
  }
})

test("time zones carry their offsets at the server's time", async () => {
  const server = await startServer()
  const { http } = await newGuest(server)
  const offsetOf = async zone =>
    (await fetchTimezones(http)).find(({ name }) => name === zone).utcOffsetMin

  expect(await offsetOf('Asia/Kathmandu')).toBe(345)
  expect(await offsetOf('America/New_York')).toBe(-300)
  server.setTime('2027-03-20T12:00:00Z')
  expect(await offsetOf('America/New_York')).toBe(-240)
  await expect(fetchTimezones(clientFor(server))).rejects.toMatchObject({ status: 401 })
})
