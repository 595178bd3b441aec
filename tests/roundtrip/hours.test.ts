import { describe, expect, test } from 'vitest'
import { closeSession, openRequests } from '@app/night/api'
import {
  changeVenue,
  clearDatedNights,
  exportCalendar,
  fetchCalendar,
  fetchVenue,
  fetchVenuesNear,
  setDatedNight,
  skipNight,
  unskipNight,
} from '@app/venues/api'
import { refused } from '../support/refusal'
import { addVenue, LONDON, newGuest, newHost } from '../support/scene'
import { startServer } from '../support/server'

const FRIDAY = '2027-01-08'
const at = (time, date = FRIDAY) => `${date}T${time}:00.000Z`
const times = (start, end) => ({ start, end })
const TWO_SLOTS = [
  { weekday: 5, ...times('14:00', '18:00') },
  { weekday: 5, ...times('18:30', '23:00') },
]

async function venueAt(time, fields = {}) {
  const server = await startServer({ time })
  const host = await newHost(server)
  const { id, session } = await addVenue(host, fields)
  const sessionAt = async later => {
    server.setTime(later)
    return (await fetchVenue(host.http, id)).session
  }
  return { server, host, http: host.http, id, session, sessionAt }
}

describe('with two slots in a day', () => {
  test('skipping the afternoon keeps the evening, which opening by hand then means', async () => {
    const { http, id } = await venueAt(at('10:00'), { hours: TWO_SLOTS })
    expect(await skipNight(http, id, FRIDAY, '14:00')).toMatchObject({
      skippedDates: [],
      skippedSlots: [{ date: FRIDAY, start: '14:00' }],
      session: { startsAt: at('18:30') },
    })
    expect((await openRequests(http, id)).startsAt).toBe(at('18:30'))
    expect((await fetchVenue(http, id)).skippedSlots).toHaveLength(1)
  })

  test('the evening can be skipped while the afternoon runs', async () => {
    const { http, id, sessionAt } = await venueAt(at('15:00'), { hours: TWO_SLOTS })
    await refused(skipNight(http, id, FRIDAY, '14:00'), 409)
    await skipNight(http, id, FRIDAY, '18:30')
    expect(await sessionAt(at('19:00'))).toMatchObject({ date: '2027-01-15' })
    expect((await unskipNight(http, id, FRIDAY, '18:30')).session.state).toBe('open')
  })

  test('a skip stays with its night when the hours move, and one of a whole date can be undone', async () => {
    const { http, id } = await venueAt(at('10:00'), { hours: TWO_SLOTS })
    await skipNight(http, id, FRIDAY)
    await unskipNight(http, id, FRIDAY, '18:30')
    const hours = [{ weekday: 5, ...times('13:00', '17:00') }, TWO_SLOTS[1]]
    expect((await changeVenue(http, id, { hours })).session.startsAt).toBe(at('18:30'))
    await refused(skipNight(http, id, FRIDAY, '14:00'), 409)
  })

  test('one can be changed for a date, and the other kept', async () => {
    const { http, id } = await venueAt(at('10:00'), { hours: TWO_SLOTS })
    const night = { ...times('20:00', '02:00'), keep: ['14:00'] }
    await setDatedNight(http, id, FRIDAY, night)
    const { datedNights } = await setDatedNight(http, id, FRIDAY, night)
    expect(datedNights.map(({ start }) => start)).toEqual(['14:00', '20:00'])
  })
})

test.each([
  [{ weeks: [1] }, ['2027-02-06', '2027-03-06']],
  [{ weeks: [-1, 2] }, ['2027-01-09', '2027-01-30', '2027-02-13', '2027-02-27']],
  [{ fortnightFrom: '2027-02-06' }, ['2027-02-06', '2027-02-20', '2027-03-06']],
])('a Saturday with %j opens on %j', async (repeat, dates) => {
  const hours = [{ weekday: 6, ...times('14:00', '17:00'), ...repeat }]
  const { http, session, sessionAt } = await venueAt(at('10:00'), { hours })
  expect((await fetchCalendar(http, 60)).map(night => night.date)).toEqual(dates)
  expect(session.date).toBe(dates[0])
  expect((await sessionAt(at('13:30', dates[0]))).state).toBe('open')
})

test.each([
  [{ weeks: [5] }, /1 to 4, or -1/],
  [{ weeks: [] }, /at least one week/],
  [{ weeks: [1], fortnightFrom: FRIDAY }, /not both/],
  [{ fortnightFrom: '2027-01-09' }, /not a Friday/],
  [{ fortnightFrom: '2027-02-30' }, /no such date/],
  [{ fortnightFrom: '9999-12-31' }, /next two years/],
])('a Friday with %j is refused', async (repeat, reason) => {
  const host = await newHost(await startServer())
  const hours = [{ weekday: 5, ...times('20:00', '23:00'), ...repeat }]
  await expect(addVenue(host, { hours })).rejects.toThrow(reason)
})

test('a private party, months ahead, is on no map and opens once for whoever has its link', async () => {
  const { server, http, id, session, sessionAt } = await venueAt(at('10:00'), {
    hours: [],
    listed: false,
  })
  expect(session).toBeNull()
  const party = { ...times('20:00', '01:00'), requestOpenOffsetMin: -120 }
  await setDatedNight(http, id, '2027-06-12', party)
  const guest = await newGuest(server)
  expect(await fetchVenuesNear(guest.http, LONDON, 25)).toEqual([])
  expect((await fetchVenue(guest.http, id)).session.opensAt).toBe(at('17:00', '2027-06-12'))
  expect(await fetchCalendar(http)).toMatchObject([{ date: '2027-06-12', dated: true }])

  await setDatedNight(http, id, '2027-01-09', party)
  await clearDatedNights(http, id, '2027-06-12')
  expect((await sessionAt(at('18:00', '2027-01-09'))).state).toBe('open')
  expect(await sessionAt(at('01:00', '2027-01-10'))).toBeNull()
})

test("a date's hours move its scheduled night, and only lengthen an open one", async () => {
  const { http, id, session, sessionAt } = await venueAt(at('10:00'))
  await skipNight(http, id, FRIDAY)
  const moved = await setDatedNight(http, id, FRIDAY, times('18:00', '22:00'))
  expect(moved).toMatchObject({
    skippedDates: [],
    session: { id: session.id, opensAt: at('17:30') },
  })
  await sessionAt(at('19:00'))
  const endAfter = async end =>
    (await setDatedNight(http, id, FRIDAY, times('18:00', end))).session.closesAt
  expect(await endAfter('21:00')).toBe(at('22:00'))
  expect(await endAfter('23:00')).toBe(at('23:00'))
})

test("a trial before a date's own request-open time leaves the night scheduled", async () => {
  const { http, id, sessionAt } = await venueAt(at('10:00'))
  await setDatedNight(http, id, FRIDAY, { ...times('20:00', '01:00'), requestOpenOffsetMin: 30 })
  await sessionAt(at('20:00'))
  await closeSession(http, (await openRequests(http, id)).id)
  expect((await sessionAt(at('20:30'))).state).toBe('open')
})

test('overlaps are judged on the nights that result', async () => {
  const { http, id } = await venueAt(at('10:00'))
  const breakfast = () => setDatedNight(http, id, '2027-01-16', times('00:30', '03:00'))
  const overlap = 'Sat 16 Jan 00:30–03:00 overlaps Fri 15 Jan 20:00–01:00.'
  await expect(breakfast()).rejects.toThrow(overlap)
  await setDatedNight(http, id, '2027-01-15', times('20:00', '23:00'))
  await breakfast()
  await expect(clearDatedNights(http, id, '2027-01-15')).rejects.toThrow(overlap)
  await skipNight(http, id, '2027-01-15')
  await clearDatedNights(http, id, '2027-01-15')
  await expect(unskipNight(http, id, '2027-01-15')).rejects.toThrow(overlap)

  await setDatedNight(http, id, '2027-01-21', times('22:00', '04:00'))
  const hours = [{ weekday: 5, ...times('03:00', '05:00') }]
  await expect(changeVenue(http, id, { hours })).rejects.toThrow(
    /Thu 21 Jan .* overlaps Fri 22 Jan/,
  )
})

test.each([
  ['2027-01-01', times('20:00', '23:00'), /next two years/],
  ['2027-02-29', times('20:00', '23:00'), /no such date/],
  [FRIDAY, times('07:00', '09:00'), /already over/],
  [FRIDAY, times('20:00', '20:00'), /same time/],
  [FRIDAY, { ...times('20:00', '20:30'), requestOpenOffsetMin: 30 }, /before requests open/],
])('a night on %s with %j is refused', async (date, night, reason) => {
  const { http, id } = await venueAt(at('10:00'))
  await expect(setDatedNight(http, id, date, night)).rejects.toThrow(reason)
})

describe('the calendar', () => {
  async function twoVenues() {
    const { host, http, id } = await venueAt(at('10:00'))
    const { offers } = await http.get('/subscription')
    await http.post('/subscription', { productId: offers.at(-1).productId })
    const paris = await addVenue(host, {
      name: 'Chez; Lou, \\ END:VEVENT',
      timezone: 'Europe/Paris',
      hours: [{ weekday: 5, ...times('18:00', '21:00') }],
    })
    return { http, london: id, paris: paris.id }
  }
  const clashes = async http =>
    (await fetchCalendar(http)).flatMap(({ date, clashesWith }) =>
      clashesWith.map(id => [date, id]),
    )

  test('finds clashes by the instant, however far ahead, and none with a night off', async () => {
    const { http, london, paris } = await twoVenues()
    expect(await clashes(http)).toEqual([])
    await setDatedNight(http, paris, '2027-07-02', times('18:00', '21:01'))
    expect(await clashes(http)).toEqual([
      ['2027-07-02', london],
      ['2027-07-02', paris],
    ])
    await skipNight(http, london, '2027-07-02')
    expect(await clashes(http)).toEqual([])
  })

  test("exports a year of the nights that are on, and a venue's name stays text", async () => {
    const { http, london } = await twoVenues()
    await skipNight(http, london, '2027-01-15')
    const lines = (await exportCalendar(http)).replaceAll('\r\n ', '').split('\r\n')
    expect(lines.filter(line => line === 'END:VEVENT')).toHaveLength(2 * 53 - 1)
    expect(new Set(lines.filter(line => line.startsWith('UID:'))).size).toBe(2 * 53 - 1)
    expect(lines).toContain('SUMMARY:Karaoke at Chez\\; Lou\\, \\\\ END:VEVENT')
    expect(lines).toContain('DTSTART:20270702T190000Z')
    expect(lines).not.toContain('DTSTART:20270115T200000Z')
  })
})
