import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { whyNoRoom } from '@app/plans/wording'
import { BLANK_DRAFT, whatToFix, withPin } from '@app/venues/manage/draft'
import { isRunning, nextNights } from '@domain/nights'
import { describeDate } from '@domain/time'
import {
  axisFor,
  copyDay,
  describeOffset,
  describeOvernight,
  hoursProblems,
  placeOn,
  suggestSlot,
  timeAt,
} from '@app/venues/week'
import { describeUtcOffset, findZones } from '@app/venues/zones'
import { isLoopback } from '../../src/domain/links'
import { minuteOfDay, slotMinutes } from '../../src/domain/slots'

const slot = (weekday, start, end) => ({ weekday, start, end })
const FRIDAY = slot(5, '20:00', '01:00')
const SEEDED = { seed: 4, numRuns: 200 }

describe('the week editor', () => {
  test('a new day repeats the last times, and a second slot finds free hours', () => {
    expect(suggestSlot([], 5)).toEqual(slot(5, '20:00', '23:00'))
    expect(suggestSlot([FRIDAY], 6)).toEqual(slot(6, '20:00', '01:00'))
    expect(suggestSlot([FRIDAY], 5)).toEqual(slot(5, '17:00', '19:00'))
  })

  test('suggested slots never overlap, in whatever order days are tapped', () => {
    const taps = fc.array(fc.integer({ min: 1, max: 7 }), { maxLength: 7 })
    fc.assert(
      fc.property(taps, weekdays => {
        const hours = weekdays.reduce((week, day) => [...week, suggestSlot(week, day)], [FRIDAY])
        expect(hoursProblems(hours, 0).filter(Boolean)).toEqual([])
      }),
      SEEDED,
    )
  })

  test('a half-typed time is a problem of its own slot alone', () => {
    expect(hoursProblems([slot(5, '', '23:00'), FRIDAY, slot(6, '00:30', '02:00')], 0)).toEqual([
      'Set both a start and an end.',
      null,
      'Saturday 00:30–02:00 overlaps Friday 20:00–01:00.',
    ])
  })

  test('copying replaces the chosen days and leaves the rest', () => {
    const monday = slot(1, '19:00', '21:00')
    expect(copyDay([monday, FRIDAY, slot(6, '12:00', '14:00')], 5, [6, 7])).toEqual([
      monday,
      FRIDAY,
      slot(6, '20:00', '01:00'),
      slot(7, '20:00', '01:00'),
    ])
  })

  test.each([
    [FRIDAY, 'Ends on Saturday'],
    [slot(7, '22:00', '02:00'), 'Ends on Monday'],
    [slot(5, '20:00', '00:00'), 'Ends at midnight'],
    [slot(5, '20:00', '23:00'), null],
    [slot(5, '20:00', ''), null],
  ])('%j is marked %s', (given, mark) => expect(describeOvernight(given)).toBe(mark))

  test('every bar fits its track, under labels few enough for a small phone', () => {
    const time = fc.integer({ min: 0, max: 1439 }).map(timeAt)
    const week = fc.array(
      fc.record({ weekday: fc.integer({ min: 1, max: 7 }), start: time, end: time }),
    )
    fc.assert(
      fc.property(week, hours => {
        const axis = axisFor(hours)
        expect(axis.ticks.length).toBeLessThanOrEqual(5)
        for (const each of hours) {
          expect(placeOn(axis, minuteOfDay(each.start))).toBeGreaterThanOrEqual(0)
          expect(placeOn(axis, minuteOfDay(each.start) + slotMinutes(each))).toBeLessThanOrEqual(
            100,
          )
        }
      }),
      SEEDED,
    )
  })
})

test.each([
  [-30, [FRIDAY], 'Requests open at 19:30, 30 minutes before the start'],
  [0, [FRIDAY], 'Requests open at 20:00, right at the start'],
  [
    15,
    [FRIDAY, slot(6, '21:00', '23:00')],
    'Requests open at 20:15 or 21:15, 15 minutes after the start',
  ],
  [-120, [slot(6, '00:30', '03:00')], 'Requests open at 22:30, 120 minutes before the start'],
  [
    -5,
    [FRIDAY, slot(1, '18:00', '19:00'), slot(2, '19:00', '20:00')],
    'Requests open 5 minutes before each start',
  ],
  [-1, [], 'Requests open 1 minute before the start'],
])('an offset of %i reads as its result', (offset, hours, sentence) =>
  expect(describeOffset(offset, hours)).toBe(sentence),
)

describe('coming nights', () => {
  const venue = { hours: [FRIDAY], utcOffsetMin: 0, skippedDates: [] }
  const dates = (given, time, count) =>
    nextNights(given, Date.parse(time), count).map(({ date }) => date)

  test("they follow the venue's date, not the device's", () => {
    expect(dates(venue, '2027-01-09T02:00Z', 1)).toEqual(['2027-01-15'])
    expect(dates({ ...venue, utcOffsetMin: -480 }, '2027-01-09T02:00Z', 1)).toEqual(['2027-01-08'])
  })

  test('a night that has begun is running, and one that was closed early is left out', () => {
    const tonight = {
      state: 'scheduled',
      date: '2027-01-08',
      startsAt: '2027-01-08T20:00Z',
      opensAt: '2027-01-08T19:30Z',
      closesAt: '2027-01-09T01:00Z',
      opensUtcOffsetMin: 0,
      closesUtcOffsetMin: 0,
    }
    const first = (session, time) => {
      const [given, now] = [{ ...venue, session }, Date.parse(time)]
      const [night] = nextNights(given, now, 1)
      return { date: night.date, running: isRunning(night, given, now) }
    }
    expect(first(tonight, '2027-01-08T19:29Z')).toMatchObject({
      date: '2027-01-08',
      running: false,
    })
    expect(first(tonight, '2027-01-08T19:30Z').running).toBe(true)
    expect(first({ ...tonight, date: '2027-01-15' }, '2027-01-08T21:00Z').date).toBe('2027-01-15')
  })

  test('a slot that is over is left out, and a far night off is kept in', () => {
    const lunch = { ...venue, hours: [slot(5, '12:00', '14:00')], skippedDates: ['2027-12-24'] }
    expect(dates(lunch, '2027-01-08T15:00Z', 2)).toEqual(['2027-01-15', '2027-01-22', '2027-12-24'])
    expect(describeDate('2027-12-24')).toBe('Fri 24 Dec')
  })
})

test('a zone set by hand survives a nudge of the pin, and follows a move abroad', () => {
  const london = withPin(BLANK_DRAFT, { lat: 51.5, lng: -0.12, timezone: 'Europe/London' })
  expect(london.timezone).toBe('Europe/London')
  const byHand = { ...london, timezone: 'UTC' }
  expect(withPin(byHand, { lat: 51.51, lng: -0.1, timezone: 'Europe/London' }).timezone).toBe('UTC')
  expect(withPin(byHand, { lat: 48.85, lng: 2.35, timezone: 'Europe/Paris' }).timezone).toBe(
    'Europe/Paris',
  )
})

test('zones are found by the start of any word', () => {
  const zones = [
    { name: 'America/New_York', utcOffsetMin: -300 },
    { name: 'America/Sao_Paulo', utcOffsetMin: -180 },
    { name: 'America/Toronto', utcOffsetMin: -300 },
  ]
  const names = typed => findZones(zones, typed, 'America/Toronto').map(({ name }) => name)
  expect(names('new yo')).toEqual(['America/New_York'])
  expect(names('São')).toEqual(['America/Sao_Paulo'])
  expect(names('')).toEqual(['America/Toronto', 'America/New_York'])
  expect([-210, 0, 345].map(describeUtcOffset)).toEqual(['UTC−03:30', 'UTC+00:00', 'UTC+05:45'])
})

test('a refused save names every part at fault', () => {
  expect(whatToFix({})).toBeNull()
  expect(whatToFix({ hours: 'x' })).toBe('Not saved yet. Check the hours.')
  expect(whatToFix({ name: 'x', lat: 'x', hours: 'x' })).toBe(
    'Not saved yet. Check the name, the pin and the hours.',
  )
})

test('only active venues use up the allowance', () => {
  expect(whyNoRoom([{ active: false }], { maxVenues: 1 })).toBeNull()
  expect(whyNoRoom([{ active: true }], { maxVenues: 1 })).toMatch(/allows 1 active venue\./)
})

test.each([
  ['http://localhost:8080', true],
  ['http://127.0.0.1', true],
  ['http://[::1]:8080', true],
  ['http://192.168.1.20:8080', false],
  ['https://localhost.example.com', false],
])('a poster for %s is warned about: %s', (address, warned) =>
  expect(isLoopback(address)).toBe(warned),
)
