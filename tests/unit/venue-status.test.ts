import { expect, test } from 'vitest'
import { venueStatus } from '@domain/venue-status'

const session = {
  state: 'scheduled',
  opensAt: '2027-01-09T00:30:00Z',
  closesAt: '2027-01-09T06:00:00Z',
  opensUtcOffsetMin: -300,
  lastCall: false,
}
const inNewYork = { session, utcOffsetMin: -300, skippedDates: [] }

test.each([
  ['2027-01-07T17:00:00Z', {}, 'Closed', 'Next: Friday at 19:30'],
  ['2027-01-08T14:00:00Z', {}, 'Opens at 19:30', null],
  ['2027-01-09T00:29:59Z', {}, 'Opens at 19:30', null],
  ['2027-01-09T00:30:00Z', {}, 'Requests open', null],
  ['2027-01-09T06:00:00Z', {}, 'Closed', null],
  ['2027-01-01T17:00:00Z', { skippedDates: ['2027-01-01'] }, 'Closed', /^No karaoke tonight/],
  [
    '2027-01-09T01:00:00Z',
    { session: { ...session, state: 'open', lastCall: true } },
    'Closed',
    /Last call/,
  ],
])('at %s, with %j, a venue says "%s"', (now, change, label, detail) => {
  expect(venueStatus({ ...inNewYork, ...change }, Date.parse(now))).toMatchObject({
    label,
    detail: detail && expect.stringMatching(detail),
  })
})
