import { expect, test } from 'vitest'
import { DAY } from '@domain/time'
import { notifyNext } from '@app/queue/api'
import { changeRequest, fetchMyRequests } from '@app/requests/api'
import { closeSession, extendSession, openRequests, openSession } from '@app/night/api'
import { changeVenue, fetchVenue, skipNight, unskipNight } from '@app/venues/api'
import { refused } from '../support/refusal'
import { addVenue, newGuest, newHost, openNight } from '../support/scene'
import { startServer } from '../support/server'

const friday = time => `2027-01-08T${time}:00.000Z`
const saturday = time => `2027-01-09T${time}:00.000Z`
const onFriday = (start, end) => ({ weekday: 5, start, end })

async function venueAt(time, fields = {}) {
  const server = await startServer({ time })
  const host = await newHost(server)
  const venue = await addVenue(host, fields)
  async function sessionAt(later) {
    if (later) server.setTime(later)
    return (await fetchVenue(host.http, venue.id)).session
  }
  return { server, http: host.http, venue, sessionAt }
}

test('a session keeps its id as the clock opens it, and the next follows its close', async () => {
  const { venue, sessionAt } = await venueAt(friday('19:29'))
  const { id } = venue.session
  expect(venue.session).toMatchObject({
    state: 'scheduled',
    date: '2027-01-08',
    opensAt: friday('19:30'),
    closesAt: saturday('01:00'),
  })
  expect(await sessionAt(friday('19:30'))).toMatchObject({ id, state: 'open' })
  expect(await sessionAt(saturday('00:59'))).toMatchObject({ id, date: '2027-01-08' })
  expect(await sessionAt(saturday('01:00'))).toMatchObject({
    state: 'scheduled',
    date: '2027-01-15',
  })
})

test('the timer opens a session with nobody asking', async () => {
  const { server, venue } = await venueAt(friday('19:00'))
  const events = []
  server.context.store.onNotice(({ event }) => events.push(event))
  server.setTime(friday('19:30'))
  await expect
    .poll(() => events, { timeout: 10_000 })
    .toContainEqual({ type: 'queue', sessionId: venue.session.id })
})

test('after weeks of downtime the state is that of the clock', async () => {
  const { venue, sessionAt } = await venueAt(friday('20:30'))
  const session = await sessionAt('2027-01-29T22:00:00Z')
  expect(session).toMatchObject({ state: 'open', date: '2027-01-29' })
  expect(session.id).not.toBe(venue.session.id)
})

test('a clock that is set back reopens nothing', async () => {
  const { sessionAt } = await venueAt(friday('20:30'))
  await sessionAt(saturday('01:05'))
  expect(await sessionAt(saturday('00:30'))).toMatchObject({
    state: 'scheduled',
    date: '2027-01-15',
  })
})

test('a night still opens after a clock that ran a week ahead is put right', async () => {
  const { sessionAt } = await venueAt(friday('12:00'))
  await sessionAt('2027-01-16T12:00:00Z')
  expect(await sessionAt(friday('19:45'))).toMatchObject({ state: 'open', date: '2027-01-08' })
})

test("the clock never undoes a host's close, even after an edit of the hours", async () => {
  const { http, venue, sessionAt } = await venueAt(friday('20:30'))
  await closeSession(http, venue.session.id)
  await changeVenue(http, venue.id, { hours: [onFriday('20:15', '02:00')] })
  expect(await sessionAt(friday('21:00'))).toMatchObject({ state: 'scheduled', date: '2027-01-15' })
  expect(await openRequests(http, venue.id)).toMatchObject({
    id: venue.session.id,
    closesAt: saturday('02:00'),
  })
})

test("opening by hand takes today's next slot, else a one-off of four hours", async () => {
  const { server, http, venue } = await venueAt(friday('15:00'))
  expect(await openRequests(http, venue.id)).toMatchObject({
    id: venue.session.id,
    closesAt: saturday('01:00'),
  })
  server.setTime(saturday('12:00'))
  const oneOff = await openRequests(http, venue.id)
  expect(Date.parse(oneOff.closesAt) - Date.parse(oneOff.opensAt)).toBe(DAY / 6)
  await closeSession(http, oneOff.id)
  expect(await openRequests(http, venue.id)).toMatchObject({ id: oneOff.id })
})

test('the later of two slots waits until the earlier closes, extended or not', async () => {
  const hours = [onFriday('18:00', '20:00'), onFriday('20:00', '23:00')]
  const { http, venue, sessionAt } = await venueAt(friday('19:45'), { hours })
  await extendSession(http, venue.session.id)
  expect(await sessionAt(friday('20:29'))).toMatchObject({ id: venue.session.id })
  expect(await sessionAt(friday('20:30'))).toMatchObject({
    state: 'open',
    closesAt: friday('23:00'),
  })
  await refused(openSession(http, venue.session.id), 409)
})

test('an edit of hours moves a scheduled session, and only ever lengthens an open one', async () => {
  const { http, venue, sessionAt } = await venueAt(friday('12:00'))
  const { id } = venue.session
  const edit = async slots => (await changeVenue(http, venue.id, { hours: slots })).session
  expect(await edit([onFriday('21:00', '23:00')])).toMatchObject({ id, opensAt: friday('20:30') })
  await sessionAt(friday('21:00'))
  expect(await edit([onFriday('21:00', '02:00')])).toMatchObject({
    id,
    closesAt: saturday('02:00'),
  })
  expect(await edit([onFriday('21:00', '22:00')])).toMatchObject({
    id,
    closesAt: saturday('02:00'),
  })
  expect(await edit([])).toMatchObject({ id, state: 'open', closesAt: saturday('02:00') })
})

test('a skipped night does not open, and patrons see that it is off', async () => {
  const { server, http, venue } = await venueAt(friday('12:00'))
  await skipNight(http, venue.id, '2027-01-08')
  server.setTime(friday('21:00'))
  expect(await fetchVenue((await newGuest(server)).http, venue.id)).toMatchObject({
    skippedDates: ['2027-01-08'],
    session: { state: 'scheduled', date: '2027-01-15' },
  })
  expect((await unskipNight(http, venue.id, '2027-01-08')).session.state).toBe('open')
  await refused(skipNight(http, venue.id, '2027-01-08'), 409)
})

test('when grace ends a running session finishes, and nothing opens after it', async () => {
  const everyNight = [1, 2, 3, 4, 5, 6, 7].map(weekday => ({
    weekday,
    start: '20:00',
    end: '01:00',
  }))
  const { http, venue, sessionAt } = await venueAt(friday('21:00'), { hours: everyNight })
  const lastNight = await sessionAt('2027-02-14T20:30:00Z')
  expect(await sessionAt('2027-02-14T23:00:00Z')).toMatchObject({ id: lastNight.id, state: 'open' })

  const next = await sessionAt('2027-02-15T21:00:00Z')
  expect(next).toMatchObject({ state: 'scheduled', date: '2027-02-16' })
  await refused(openSession(http, next.id), 409, /expired/)
  await refused(openRequests(http, venue.id), 409, /expired/)
})

async function upNextAtClose(venueFields) {
  const server = await startServer()
  const { host, session, queueUp } = await openNight(server, venueFields)
  const patron = await newGuest(server)
  const { id } = await queueUp(patron)
  await notifyNext(host.http, { sessionId: session.id })
  async function statusAt(time) {
    server.setTime(time)
    return (await fetchMyRequests(patron.http))[0]?.status
  }
  return { host, id, statusAt }
}

test('whoever is up next at the close can still be marked sung', async () => {
  const { host, id, statusAt } = await upNextAtClose()
  expect(await statusAt(saturday('01:10'))).toBe('upnext')
  expect(await changeRequest(host.http, id, { status: 'sung' })).toMatchObject({ status: 'sung' })
})

test('a call left at the close is cancelled after two hours, and is listed for six', async () => {
  const { statusAt } = await upNextAtClose()
  expect(await statusAt(saturday('02:59'))).toBe('upnext')
  expect(await statusAt(saturday('03:00'))).toBe('cancelled')
  expect(await statusAt(saturday('06:59'))).toBe('cancelled')
  expect(await statusAt(saturday('07:00'))).toBeUndefined()
})

test("a call left at the close is cancelled when the venue's next session opens", async () => {
  const hours = [onFriday('20:00', '22:00'), onFriday('23:00', '02:00')]
  const { statusAt } = await upNextAtClose({ hours })
  expect(await statusAt(friday('22:29'))).toBe('upnext')
  expect(await statusAt(friday('22:30'))).toBe('cancelled')
})
