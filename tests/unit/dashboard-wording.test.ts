import { expect, test } from 'vitest'
import {
  closingQuestion,
  closingWarning,
  whatClosingCancels,
  countdown,
  describeTonight,
  TONIGHT_STATUSES,
  whatOpeningDoes,
} from '@app/night/wording'
import { stepsLeft } from '@app/dashboard/setup'
import { DAY, HOUR, MINUTE, SECOND } from '../../src/domain/time'

const at = Date.parse
const VENUE = { utcOffsetMin: 60, skippedDates: [] }
const SCHEDULED = {
  date: '2027-01-08',
  state: 'scheduled',
  startsAt: '2027-01-08T19:00:00Z',
  opensAt: '2027-01-08T18:30:00Z',
  closesAt: '2027-01-09T00:00:00Z',
  opensUtcOffsetMin: 60,
  closesUtcOffsetMin: 60,
  openedAt: null,
  closedAt: null,
  lastCall: false,
}
const OPEN = { ...SCHEDULED, state: 'open', openedAt: SCHEDULED.opensAt }
const ONE_OFF = { kind: 'one-off', lastsMin: 240, closes: null }
const until = (kind, closes) => ({ kind, lastsMin: null, closes })
const NOTHING = { session: null, next: null, obstacle: null, opening: ONE_OFF, reopening: null }
function wordingOf(tonight, time, venue = VENUE) {
  const wording = describeTonight({ ...NOTHING, ...tonight }, venue, at(time))
  return { ...wording, status: TONIGHT_STATUSES[wording.status].label }
}

test.each([
  [40 * SECOND, '40 s'],
  [11 * MINUTE + SECOND, '12 min'],
  [HOUR - SECOND, '1 h'],
  [2 * HOUR + 5 * MINUTE, '2 h 5 min'],
  [3 * DAY, '3 days'],
])('%i ms count down as %s', (left, words) => expect(countdown(left)).toBe(words))

test("an open night counts down to its end on the venue's clock", () => {
  expect(wordingOf({ session: OPEN }, '2027-01-08T21:15Z')).toEqual({
    status: 'Requests open',
    headline: '2 h 45 min left',
    detail: 'Closes at 01:00.',
    elapsed: 0.5,
  })
  expect(wordingOf({ session: { ...OPEN, lastCall: true } }, '2027-01-08T21:15Z').status).toBe(
    'Last call',
  )
})

test('before a night, it says what opening by hand would do', () => {
  const sameDay = wordingOf(
    { next: SCHEDULED, opening: until('slot', '01:00') },
    '2027-01-08T18:00Z',
  )
  expect(sameDay.headline).toBe('Opens in 30 min')
  expect(sameDay.detail).toMatch(/Fri 8 Jan at 19:30\. Opening now takes requests until 01:00/)
  expect(wordingOf({ next: SCHEDULED }, '2027-01-06T18:00Z').detail).toMatch(/one-off night of 4 h/)
  expect(wordingOf({}, '2027-01-06T18:00Z').headline).toBe('No night planned')
  const skipped = { ...VENUE, skippedDates: ['2027-01-06'] }
  expect(wordingOf({ next: SCHEDULED }, '2027-01-06T18:00Z', skipped).headline).toBe('Night off')
})

test('a night closed too soon offers to carry on', () => {
  const session = { ...OPEN, state: 'closed', closedAt: '2027-01-08T21:00:00Z' }
  const { headline, detail } = wordingOf(
    { session, reopening: until('reopen', '01:00') },
    '2027-01-08T21:01Z',
  )
  expect(headline).toBe('Closed at 22:00')
  expect(detail).toMatch(/carries on the same night/)
})

test("after the clock's close, it promises the same night only while the server does", () => {
  const reopening = { kind: 'reopen', lastsMin: 30, closes: null }
  expect(whatOpeningDoes({ ...NOTHING, reopening })).toMatch(/same night.*for 30 min/)
  expect(whatOpeningDoes(NOTHING)).toMatch(/one-off/)
  expect(whatOpeningDoes({ ...NOTHING, obstacle: 'venue_inactive' })).toMatch(/switched off/)
})

test('closing a trial says that tonight still opens, and then shows it scheduled', () => {
  const counts = { pending: 0, accepted: 0, upnext: 0 }
  expect(closingQuestion({ counts, opensAgainAt: SCHEDULED.opensAt }, OPEN)).toMatch(
    /itself at 19:30/,
  )
  const session = { ...OPEN, state: 'closed', closedAt: '2027-01-08T13:00:00Z' }
  const tonight = { session, next: SCHEDULED, reopening: until('reopen', '01:00') }
  expect(wordingOf(tonight, '2027-01-08T13:30Z').headline).toBe('Opens in 5 h')
})

test('an obstacle promises no opening, but a running night finishes', () => {
  const obstacle = 'subscription_expired'
  expect(wordingOf({ obstacle, next: SCHEDULED }, '2027-01-08T18:00Z').status).toBe('Closed')
  expect(wordingOf({ obstacle, session: OPEN }, '2027-01-08T21:00Z').status).toBe('Requests open')
})

test('with no fresh answer, the countdown does not run below zero', () => {
  expect(wordingOf({ session: OPEN }, OPEN.closesAt).headline).toBe('Closed at 01:00')
  expect(wordingOf({ next: SCHEDULED }, SCHEDULED.opensAt).headline).toBe('Due to open')
})

test('the warning runs for the last 15 minutes of an open session', () => {
  const before = (left, session = OPEN) => closingWarning(session, at(OPEN.closesAt) - left)
  expect(before(15 * MINUTE + 1)).toBeNull()
  expect(before(15 * MINUTE)).toBe('Closes in 15 minutes')
  expect(before(SECOND)).toBe('Closes in 1 minute')
  expect(before(0)).toBeNull()
  expect(before(MINUTE, { ...OPEN, state: 'closed' })).toBeNull()
})

test.each([
  [[0, 0, 0], 'Nobody is waiting, so nothing is cancelled.'],
  [[1, 0, 0], 'This cancels 1 request: 1 pending.'],
  [
    [1, 2, 1],
    'This cancels 3 requests: 1 pending and 2 in the queue. Whoever is up next can still sing.',
  ],
])('closing with %j counts what it cancels', ([pending, accepted, upnext], words) =>
  expect(whatClosingCancels({ pending, accepted, upnext, sung: 4 })).toBe(words),
)

test('setting up lists only the steps that are left', () => {
  const venue = { id: 'blue', createdAt: '2027-01-08T12:00:00Z' }
  const left = progress =>
    stepsLeft({
      venue,
      songCount: 0,
      postersSeen: [],
      isPhonesStepOver: false,
      now: at(venue.createdAt),
      ...progress,
    })
  expect(left({ venue: undefined })).toEqual(['venue', 'songs', 'poster', 'phones'])
  expect(left({ venue: undefined, songCount: 9 })).toEqual(['venue', 'poster', 'phones'])
  expect(left({ songCount: 9, postersSeen: ['blue'] })).toEqual(['phones'])
  expect(left({ songCount: 9, postersSeen: ['blue'], isPhonesStepOver: true })).toEqual([])
  expect(left({ now: at(venue.createdAt) + 8 * DAY })).toEqual(['songs'])
})
