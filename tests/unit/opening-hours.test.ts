import fc from 'fast-check'
import { afterEach, describe, expect, test, vi } from 'vitest'
import { firstOccurrence, occurrencesFrom, zonedInstant } from '@domain/opening-hours'
import { slotMinutes, slotProblems } from '@domain/slots'
import { addDays, DAY, HOUR, MINUTE, toInstant, weekdayOf } from '@domain/time'

/** Each zone, with dates on which its clocks change. */
const ZONES = {
  'Europe/London': ['2027-03-28', '2027-10-31'],
  'America/New_York': ['2027-03-14', '2027-11-07'],
  'America/Santiago': ['2027-04-04', '2027-09-05'],
  'America/Havana': ['2027-03-14', '2027-11-07'],
  'America/St_Johns': ['2027-03-14', '2027-11-07'],
  'Australia/Lord_Howe': ['2027-04-04', '2027-10-03'],
  'Pacific/Chatham': ['2027-04-04', '2027-09-26'],
  'Africa/Cairo': ['2027-04-30', '2027-10-29'],
  'Asia/Kathmandu': ['2027-06-01'],
  'Pacific/Kiritimati': ['2027-06-01'],
  'Pacific/Pago_Pago': ['2027-06-01'],
}
const QUARTER = 15 * MINUTE

const formats = Object.fromEntries(
  Object.keys(ZONES).map(timeZone => [
    timeZone,
    new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' }),
  ]),
)

/** Finds a time the slow way: by watching the zone's clocks, a quarter of an hour at a step. */
function byWatching(zone, date, time, whenRepeated) {
  const wanted = `${date} ${time}`
  const from = Date.parse(`${date}T${time}Z`) - 16 * HOUR
  const steps = Array.from({ length: 128 }, (_unused, step) => from + step * QUARTER)
  const showing = steps.filter(instant => formats[zone].format(instant) === wanted)
  if (showing.length > 0) return showing.at(whenRepeated === 'earlier' ? 0 : -1)

  const beforeGap = steps.findLast(instant => formats[zone].format(instant) < wanted)
  const asUtc = wallClock => Date.parse(`${wallClock.replace(' ', 'T')}Z`)
  return beforeGap + asUtc(wanted) - asUtc(formats[zone].format(beforeGap))
}

const timeOf = quarter => toInstant(quarter * QUARTER).slice(11, 16)
const anyTime = fc.oneof(fc.nat(16), fc.nat(95)).map(timeOf)
const nearAChange = fc
  .constantFrom(...Object.keys(ZONES))
  .chain(zone =>
    fc
      .tuple(fc.constantFrom(...ZONES[zone]), fc.integer({ min: -1, max: 1 }))
      .map(([date, days]) => ({ zone, date: addDays(date, days) })),
  )

afterEach(() => vi.unstubAllEnvs())

describe.each(['UTC', 'Europe/London', 'America/Los_Angeles', 'Pacific/Auckland'])(
  'on a server in %s',
  serverZone => {
    test.each([
      ['2027-03-27', '2027-03-28T02:00:00.000Z'],
      ['2027-10-30', '2027-10-31T03:00:00.000Z'],
    ])('Saturday 21:00–03:00 in London on %s closes at %s', (date, closesAt) => {
      vi.stubEnv('TZ', serverZone)
      const hours = [{ weekday: 6, start: '21:00', end: '03:00' }]
      const schedule = { timezone: 'Europe/London', requestOpenOffsetMin: 0, hours }
      const night = firstOccurrence(schedule, Date.parse(date), () => true)
      expect(toInstant(night.closesAt)).toBe(closesAt)
    })

    test("a local time is the instant at which the zone's clocks show it", () => {
      vi.stubEnv('TZ', serverZone)
      expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(serverZone)
      fc.assert(
        fc.property(
          nearAChange,
          anyTime,
          fc.constantFrom('earlier', 'later'),
          ({ zone, date }, time, whenRepeated) => {
            expect(zonedInstant(zone, date, time, whenRepeated)).toBe(
              byWatching(zone, date, time, whenRepeated),
            )
          },
        ),
        { seed: 2027, numRuns: 500 },
      )
    })
  },
)

test('nights come in order, on their weekdays, and keep their length but for a clock change', () => {
  const slot = fc.record({ weekday: fc.integer({ min: 1, max: 7 }), start: anyTime, end: anyTime })
  const slots = fc.array(slot, { minLength: 1, maxLength: 3 })
  fc.assert(
    fc.property(nearAChange, slots, fc.integer({ min: -120, max: 60 }), (place, hours, offset) => {
      fc.pre(slotProblems(hours, offset).every(problem => problem === null))
      const now = Date.parse(place.date) - 3 * DAY
      const nights = occurrencesFrom(
        { timezone: place.zone, hours, requestOpenOffsetMin: offset },
        now,
      )
      let previous = { date: '' }
      for (let count = 0; count < 6; count++) {
        const night = nights.next().value
        const minutes = (night.closesAt - night.startsAt) / MINUTE
        const fits = hours.some(
          given =>
            given.weekday === weekdayOf(night.date) && Math.abs(slotMinutes(given) - minutes) <= 60,
        )
        expect(fits).toBe(true)
        expect(night.date >= previous.date).toBe(true)
        expect(night.opensAt - night.startsAt).toBe(offset * MINUTE)
        expect(night.closesAt).toBeGreaterThan(Math.max(now, night.opensAt))
        previous = night
      }
    }),
    { seed: 2027, numRuns: 300 },
  )
})
