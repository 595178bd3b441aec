import { expect, test } from 'vitest'
import { formatDistance, todaysHours } from '@domain/map/nearby'
import { HOUR, toInstant } from '@domain/time'
import { venueStatus } from '@domain/venue-status'
import { venueToShow } from '@app/dashboard/shown-venue'
import { describeTonight } from '@app/night/wording'

const NOW = Date.parse('2027-01-07T10:00Z')
const session = (state, hours) => ({
  state,
  opensAt: toInstant(NOW + hours * HOUR),
  closesAt: toInstant(NOW + (hours + 4) * HOUR),
  opensUtcOffsetMin: 0,
})
const venue = (id, state, hours) => ({ id, active: true, session: session(state, hours) })
const choice = (venueId, hoursAgo) => ({ venueId, at: NOW - hoursAgo * HOUR })
const SATURDAY = venue('saturday', 'scheduled', 58)
const FRIDAY = venue('friday', 'scheduled', 34.5)
const ON_NOW = venue('now', 'open', -1)

test.each([
  ['the one that is on, over an old pick', [SATURDAY, ON_NOW], choice('saturday', 30), null, 'now'],
  ['the one that opened since the pick', [SATURDAY, ON_NOW], choice('saturday', 1.5), null, 'now'],
  ['a pick made during the night', [SATURDAY, ON_NOW], choice('saturday', 0.5), null, 'saturday'],
  ['the next, when none is on', [SATURDAY, FRIDAY], choice('saturday', 3), null, 'friday'],
  [
    'no hidden one',
    [SATURDAY, { ...FRIDAY, hiddenBy: 'venue_inactive' }],
    choice(null, 0),
    null,
    'saturday',
  ],
  [
    'the one just closed or skipped',
    [SATURDAY, FRIDAY],
    choice(null, 0),
    choice('saturday', 1),
    'saturday',
  ],
  [
    'the next, the morning after',
    [SATURDAY, FRIDAY],
    choice(null, 0),
    choice('saturday', 9),
    'friday',
  ],
])('the Dashboard shows %s', (_name, venues, picked, shown, id) =>
  expect(venueToShow(venues, picked, shown, NOW).id).toBe(id),
)

test.each([
  [9, false, 'Opens today 19:00'],
  [34.5, false, 'Opens Friday 20:30'],
  [34.5, true, 'Opens Friday 8:30 pm'],
  [178, false, 'Opens Thu 14 Jan 20:00'],
])('a night %d hours ahead is named by its day', (hours, twelveHour, headline) => {
  const tonight = { next: session('scheduled', hours) }
  const place = { utcOffsetMin: 0, skippedDates: [], twelveHour }
  expect(describeTonight(tonight, place, NOW).headline).toBe(headline)
})

test("a patron reads a venue's times in its own way, and distances in theirs", () => {
  const place = {
    utcOffsetMin: 0,
    twelveHour: true,
    hours: [{ weekday: 4, start: '20:30', end: '00:00', weeks: [1] }],
    skippedDates: [],
    session: session('scheduled', 10),
  }
  expect(todaysHours(place, NOW)).toBe('Today 8:30 pm–12:00 am')
  expect(todaysHours(place, NOW + 7 * 24 * HOUR)).toBe('No karaoke today')
  expect(venueStatus(place, NOW).label).toBe('Opens at 8:00 pm')
  expect([0.1, 3, 25].map(km => formatDistance(km, 'miles'))).toEqual(['350 ft', '1.9 mi', '16 mi'])
})
