import fc from 'fast-check'
import { expect, test } from 'vitest'
import { datedNightProblem, nightsOn } from '@domain/nights'
import { occurrencesFrom } from '@domain/opening-hours'
import { describeSlot, fallsOn, slotProblems } from '@domain/slots'
import { addDays, DAY, describeDate, describeTime, HOUR, weekdayOf } from '@domain/time'

const SEEDED = { seed: 2028, numRuns: 200 }
const datesFrom = (first, count) => Array.from({ length: count }, (_, day) => addDays(first, day))
const hour = figure => `${String(figure).padStart(2, '0')}:00`

const anyTimes = fc
  .tuple(fc.nat(23), fc.integer({ min: 2, max: 23 }))
  .map(([start, length]) => ({ start: hour(start), end: hour((start + length) % 24) }))
const anySlot = (weekdays = [1, 2, 3, 4, 5, 6, 7]) =>
  fc.constantFrom(...weekdays).chain(weekday =>
    fc
      .tuple(
        anyTimes,
        fc.oneof(
          fc.constant({}),
          fc.record({ weeks: fc.subarray([1, 2, 3, 4, -1], { minLength: 1, maxLength: 2 }) }),
          // 4 January 2027 is a Monday.
          fc.nat(5).map(weeks => ({ fortnightFrom: addDays('2027-01-03', weekday + 7 * weeks) })),
        ),
      )
      .map(([times, repeat]) => ({ weekday, ...times, ...repeat })),
  )

/** As one would with a wall calendar: by listing each month's Fridays, or stepping on by 14 days. */
function byCounting({ weekday, weeks, fortnightFrom }, dates) {
  const onWeekday = dates.filter(date => weekdayOf(date) === weekday)
  if (fortnightFrom) {
    return onWeekday.filter(date => date >= fortnightFrom).filter((_, place) => place % 2 === 0)
  }
  if (!weeks) return onWeekday
  const months = new Map()
  for (const date of onWeekday)
    months.set(date.slice(0, 7), [...(months.get(date.slice(0, 7)) ?? []), date])
  const picked = [...months.values()].flatMap(days =>
    weeks.map(week => days.at(week > 0 ? week - 1 : -1)),
  )
  return [...new Set(picked)].sort()
}

const TWO_YEARS = datesFrom('2027-01-01', 731)

test('slots fall on the dates that a wall calendar gives, through a leap year', () => {
  fc.assert(
    fc.property(anySlot(), slot => {
      expect(TWO_YEARS.filter(date => fallsOn(slot, date))).toEqual(byCounting(slot, TWO_YEARS))
    }),
    SEEDED,
  )
  expect(fallsOn({ weekday: 2, weeks: [-1] }, '2028-02-29')).toBe(true)
  expect(fallsOn({ weekday: 2, weeks: [-1] }, '2028-02-22')).toBe(false)
  expect(fallsOn({ weekday: 1, weeks: [-1] }, '2100-02-22')).toBe(true)
})

function spanOf({ start, end }, date) {
  const from = Date.parse(`${date}T${start}Z`)
  return { from, to: Date.parse(`${date}T${end}Z`) + (end < start ? DAY : 0) }
}
const anyOverlap = spans =>
  spans
    .sort((one, other) => one.from - other.from)
    .some((span, at) => at > 0 && span.from < spans[at - 1].to)

test('two slots are refused exactly when some of their nights overlap', () => {
  const twelveYears = datesFrom('2027-01-01', 4383).filter(date => [7, 1].includes(weekdayOf(date)))
  fc.assert(
    fc.property(anySlot([7, 1]), anySlot([7, 1]), (first, second) => {
      const slots = [first, second]
      const spans = slots.flatMap(slot =>
        byCounting(slot, twelveYears).map(date => spanOf(slot, date)),
      )
      expect(slotProblems(slots, 0).some(Boolean)).toBe(anyOverlap(spans))
    }),
    { ...SEEDED, numRuns: 400 },
  )
})

test('dated nights are refused exactly when the nights that result overlap', () => {
  const days = datesFrom('2028-02-27', 5)
  const dated = fc
    .tuple(fc.constantFrom(...days), anyTimes)
    .map(([date, times]) => ({ date, ...times }))
  fc.assert(
    fc.property(
      anySlot(),
      fc.array(dated, { maxLength: 3 }),
      fc.subarray(days, { maxLength: 1 }),
      (slot, datedNights, skippedDates) => {
        const usual = byCounting(slot, TWO_YEARS)
          .filter(date => !datedNights.some(night => night.date === date))
          .map(date => ({ ...slot, date }))
        const held = [...usual, ...datedNights].filter(({ date }) => !skippedDates.includes(date))
        const plan = { hours: [slot], requestOpenOffsetMin: 0, datedNights, skippedDates }
        expect(datedNightProblem(plan, '2028-02-01') !== null).toBe(
          anyOverlap(held.map(night => spanOf(night, night.date))),
        )
      },
    ),
    SEEDED,
  )
})

test.each(['Europe/London', 'America/Santiago', 'Australia/Lord_Howe'])(
  'in %s a year of nights keeps its dates and its wall clock across the changes',
  timezone => {
    const clocks = new Intl.DateTimeFormat('sv-SE', {
      timeZone: timezone,
      dateStyle: 'short',
      timeStyle: 'short',
    })
    const onClocks = instant => Date.parse(`${clocks.format(instant).replace(' ', 'T')}Z`)
    fc.assert(
      fc.property(
        anySlot([6, 7]),
        fc.constantFrom('2027-03-27', '2027-10-30', '2028-02-29'),
        anyTimes,
        (slot, date, times) => {
          const datedNights = [{ date, ...times, requestOpenOffsetMin: -60 }]
          const schedule = { timezone, hours: [slot], requestOpenOffsetMin: 0, datedNights }
          const inYear = day => day >= '2027-03-01' && day <= '2028-03-01'
          const dates = []
          for (const night of occurrencesFrom(schedule, Date.parse('2027-02-20'))) {
            if (night.date > '2028-03-01') break
            if (inYear(night.date)) dates.push(night.date)
            const { from, to } = spanOf(night.date === date ? times : slot, night.date)
            for (const [instant, wanted] of [
              [night.startsAt, from],
              [night.closesAt, to],
            ]) {
              // Only a time that the clocks skip may read otherwise, and then later by the gap.
              const gap = onClocks(instant) - onClocks(instant - 2 * HOUR) - 2 * HOUR
              expect([0, Math.max(0, gap)]).toContain(onClocks(instant) - wanted)
            }
            expect(night.startsAt - night.opensAt).toBe(night.date === date ? HOUR : 0)
          }
          expect(dates).toEqual(
            [...new Set([...byCounting(slot, TWO_YEARS), date])].filter(inYear).sort(),
          )
        },
      ),
      { ...SEEDED, numRuns: 40 },
    )
  },
)

test('a skip takes one night, even after the other has been stretched into its hours', () => {
  const hours = [
    { weekday: 5, start: '14:00', end: '19:00' },
    { weekday: 5, start: '19:00', end: '23:00' },
  ]
  const skippedSlots = [{ date: '2027-01-08', start: '18:30', end: '23:00' }]
  const nights = nightsOn({ hours, skippedSlots }, '2027-01-08')
  expect(nights.map(night => night.skipped)).toEqual([false, true])
})

test.each([
  [{}, 'Saturday 20:30–00:00'],
  [{ weeks: [1] }, 'First Saturday of the month, 20:30–00:00'],
  [{ weeks: [-1, 3, 1] }, 'First, third and last Saturday of the month, 20:30–00:00'],
  [{ fortnightFrom: '2027-01-09' }, 'Every other Saturday 20:30–00:00'],
])('%j reads "%s"', (repeat, words) =>
  expect(describeSlot({ weekday: 6, start: '20:30', end: '00:00', ...repeat })).toBe(words),
)

test('times read with am and pm, and a far date with its year', () => {
  const read = time => describeTime(time, { twelveHour: true })
  expect(['00:05', '09:00', '12:00', '20:30'].map(read)).toEqual([
    '12:05 am',
    '9:00 am',
    '12:00 pm',
    '8:30 pm',
  ])
  expect(describeDate('2028-02-29', '2027-01-08')).toBe('Tue 29 Feb 2028')
})
