import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { areaOf, areasNear } from '@domain/map/areas'
import { CrowdSender } from '../../src/server/live/crowds'

beforeEach(() => void vi.useFakeTimers())
afterEach(() => vi.useRealTimers())

function fullBar() {
  const phones = Array.from({ length: 300 }, () => ({ send: vi.fn() }))
  const spread = new CrowdSender()
  return {
    tell: event => spread.send('venue:1', event, new Set(phones)),
    heard: () => phones.reduce((sum, { send }) => sum + send.mock.calls.length, 0),
  }
}

test('a full bar hears of one song within a second, but not all at once', () => {
  const { tell, heard } = fullBar()
  tell({ type: 'songbook', songsToDownload: 0 })
  vi.advanceTimersByTime(100)
  expect(heard()).toBeLessThan(40)
  vi.advanceTimersByTime(900)
  expect(heard()).toBe(300)
})

test('an import in five parts makes most phones download once', () => {
  const { tell, heard } = fullBar()
  for (let part = 0; part < 5; part++) {
    tell({ type: 'songbook', songsToDownload: 100_000 })
    vi.advanceTimersByTime(999)
  }
  expect(heard()).toBeLessThan(200)
  vi.runAllTimers()
  expect(heard()).toBeLessThan(450)
})

test('a download that waits its turn does not hold up the news of a close', () => {
  const { tell, heard } = fullBar()
  tell({ type: 'songbook', songsToDownload: 100_000 })
  tell({ type: 'venue', venueId: '1' })
  vi.advanceTimersByTime(1000)
  expect(heard()).toBeGreaterThan(300)
})

test.for([
  ['Greenwich', { lat: 51.48, lng: 0.01 }, { lat: 51.5, lng: -0.12 }],
  ['the equator', { lat: 0.05, lng: 32.5 }, { lat: -0.1, lng: 32.5 }],
  ['the date line', { lat: -16.8, lng: 179.95 }, { lat: -16.8, lng: -179.9 }],
])('a map hears of a venue across %s', ([, venue, map]) => {
  expect(areasNear(venue)).toContain(areaOf(map))
})
