import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { distanceKm, wrapLongitude } from '@domain/geo'
import {
  cameraAround,
  moveCamera,
  offsetOf,
  coordinatesAt,
  snapCamera,
  snappedRadius,
} from '@domain/map/camera'
import { cameraToOpen, clustersAt, MARKER_SPACING, PIN_ZOOM } from '@domain/map/clusters'
import { readCoordinates } from '@domain/map/coordinates'
import {
  blurPosition,
  BLURRED_RADIUS_KM,
  formatDistance,
  todaysHours,
  venuesNear,
} from '@domain/map/nearby'
import { NEARBY_RADIUS_KM } from '@domain/venue'
import { describeSearch } from '@app/venues/finder/wording'

const check = property => fc.assert(property, { seed: 5 })
const between = (min, max) => fc.integer({ min: min * 1e5, max: max * 1e5 }).map(n => n / 1e5)

const PHONE = { width: 350, height: 350 }
const places = fc.record({
  lat: between(-70, 70),
  lng: fc.oneof(between(-180, 180), fc.constantFrom(179.99, -179.99)),
})
const cameras = fc.tuple(places, between(6, 17)).map(([place, zoom]) => ({ ...place, zoom }))
const offsets = fc.record({ x: between(-175, 175), y: between(-175, 175) })
const crowds = fc
  .tuple(
    places,
    fc.array(fc.tuple(between(-0.2, 0.2), between(-0.2, 0.2)), { minLength: 1, size: 'medium' }),
  )
  .map(([{ lat, lng }, steps]) =>
    steps.map(([north, east], id) => ({ id, lat: lat + north, lng: wrapLongitude(lng + east) })),
  )

const gap = (one, other) => Math.hypot(one.x - other.x, one.y - other.y)

describe('the camera', () => {
  test('keeps the ground under the fingers through a drag or a pinch', () =>
    check(
      fc.property(cameras, offsets, offsets, between(-1, 1), (camera, from, to, levels) => {
        const moved = moveCamera(camera, from, to, levels)
        expect(gap(offsetOf(coordinatesAt(from, camera), moved), to)).toBeLessThan(0.01)
      }),
    ))

  test('frames a circle to the edge of the map', () => {
    const camera = cameraAround({ lat: 60, lng: 10 }, 25, PHONE)
    expect(distanceKm(camera, coordinatesAt({ x: 175, y: 0 }, camera))).toBeCloseTo(25, 1)
  })

  test('has a snapped one whose reach covers all that it shows', () =>
    check(
      fc.property(cameras, offsets, (camera, offset) => {
        const { x, y } = offsetOf(coordinatesAt(offset, camera), snapCamera(camera))
        expect(Math.max(Math.abs(x), Math.abs(y))).toBeLessThan(snappedRadius(PHONE) + 0.01)
      }),
    ))
})

describe('clusters', () => {
  test('hold every venue once, and stand a thumb apart, across the date line too', () =>
    check(
      fc.property(crowds, between(2, 18), (venues, zoom) => {
        const clusters = clustersAt(venues, zoom)
        const ids = clusters.flatMap(({ items }) => items.map(({ id }) => id))
        expect(ids.sort((one, other) => one - other)).toEqual(venues.map(({ id }) => id))
        const drawn = clusters.map(cluster => offsetOf(cluster, { ...venues[0], zoom }))
        const gaps = drawn.flatMap((one, index) =>
          drawn.slice(index + 1).map(other => gap(one, other)),
        )
        expect(Math.min(...gaps)).toBeGreaterThan(MARKER_SPACING - 0.01)
      }),
    ))

  test('join neighbours on either side of the date line', () => {
    const pair = [179.999, -179.999].map(lng => ({ lat: -16.8, lng }))
    expect(clustersAt(pair, 10)).toMatchObject([{ items: pair, isPin: false }])
  })

  test('show even one venue as a count at country zoom', () => {
    const alone = [{ lat: 51.5, lng: -0.12 }]
    expect(clustersAt(alone, PIN_ZOOM)[0].isPin).toBe(true)
    expect(clustersAt(alone, PIN_ZOOM - 0.01)[0].isPin).toBe(false)
  })

  test('come apart on a tap', () =>
    check(
      fc.property(crowds, between(2, 12), (venues, zoom) => {
        for (const cluster of clustersAt(venues, zoom).filter(({ isPin }) => !isPin)) {
          const closer = cameraToOpen(cluster, zoom)
          if (closer === null) {
            expect(cluster.items.every(item => distanceKm(item, cluster) < 0.07)).toBe(true)
          } else {
            const parts = clustersAt(cluster.items, closer.zoom)
            expect(closer.zoom).toBeGreaterThan(zoom)
            expect(parts.length > 1 || parts[0].isPin).toBe(true)
          }
        }
      }),
    ))

  test('cannot be opened when their venues share an address', () => {
    const place = { lat: 35.69, lng: 139.7 }
    expect(cameraToOpen(clustersAt([place, place], 12)[0], 12)).toBeNull()
  })
})

describe('nearby venues', () => {
  test('are not lost by blurring the position', () =>
    check(
      fc.property(places, place => {
        const blur = distanceKm(place, blurPosition(place))
        expect(NEARBY_RADIUS_KM + blur).toBeLessThan(BLURRED_RADIUS_KM)
      }),
    ))

  test('are those within 25 km of the true position, nearest first', () => {
    const venues = [-179.78, -179.9, 179.9, 179.7].map(lng => ({ lat: 0, lng }))
    const near = venuesNear(venues, { lat: 0, lng: 179.99 })
    expect(near.map(({ lng }) => lng)).toEqual([179.9, -179.9])
  })

  test.each([
    [0.043, '40 m'],
    [0.996, '1 km'],
    [3.04, '3 km'],
    [9.96, '10 km'],
    [12.4, '12 km'],
  ])('%d km reads "%s"', (km, words) => expect(formatDistance(km)).toBe(words))

  test('are counted from where the search was made', () => {
    expect(describeSearch(1, undefined, true)).toBe('1 venue within 25 km of you')
    expect(describeSearch(0, 'Leeds', true)).toBe('Nothing within 25 km of Leeds')
    expect(describeSearch(2, undefined, false)).toBe('2 venues within 25 km of where you last were')
  })
})

describe("today's hours", () => {
  const sydney = {
    utcOffsetMin: 660,
    skippedDates: [],
    session: null,
    hours: [
      { weekday: 5, start: '20:00', end: '01:00' },
      { weekday: 5, start: '12:00', end: '14:00' },
    ],
  }
  const session = {
    state: 'open',
    date: '2027-01-08',
    startsAt: '2027-01-08T09:00:00Z',
    closesAt: '2027-01-08T14:30:00Z',
    opensUtcOffsetMin: 660,
    closesUtcOffsetMin: 660,
  }

  test.each([
    ["on the venue's Friday", '2027-01-07T22:00Z', {}, 'Today 12:00–14:00, 20:00–01:00'],
    ['on another day', '2027-01-07T10:00Z', {}, 'No karaoke today'],
    ['on a night off', '2027-01-07T22:00Z', { skippedDates: ['2027-01-08'] }, 'No karaoke today'],
    ['once extended', '2027-01-08T10:00Z', { session }, 'Today 12:00–14:00, 20:00–01:30'],
    ['after midnight', '2027-01-08T13:30Z', { session }, 'Tonight 20:00–01:30'],
    ['after the end', '2027-01-08T15:00Z', { session }, 'No karaoke today'],
  ])('%s', (_name, now, fields, words) =>
    expect(todaysHours({ ...sydney, ...fields }, Date.parse(now))).toBe(words),
  )
})

describe('pasted coordinates', () => {
  test.each([
    '51.5, -0.125',
    ' (51.5,-0.125) ',
    '51.5 −0.125',
    '51,5; -0,125',
    '51,5, -0,125',
    '51.5° N, 0.125° W',
    '0.125W 51.5N',
    `51°30'00.0"N 0°07'30.0"W`,
    '51° 30′ N, 0° 7.5′ W',
    'geo:51.5,-0.125',
    'https://maps.example/place/Bar/@51.4,-0.2,17z/data=!3d51.5!4d-0.125',
    'https://maps.example/?ll=51.5%2C-0.125&z=3',
    'https://maps.example/#map=18/51.5/-0.125',
  ])('%s', pasted => expect(readCoordinates(pasted)).toEqual({ lat: 51.5, lng: -0.125 }))

  test('are told from towns, and refused off the globe', () => {
    for (const text of ['', 'Leeds', '29 Palms', '51.5']) expect(readCoordinates(text)).toBeNull()
    expect(readCoordinates('151.2, -33.9')).toBe('out-of-range')
  })
})
