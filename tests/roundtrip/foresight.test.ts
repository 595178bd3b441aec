// The server says what opening, closing and subscribing will do, and then does just that.
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { MINUTE, toInstant } from '@domain/time'
import {
  closeSession,
  extendSession,
  fetchTonight,
  openRequests,
  openSession,
} from '@app/night/api'
import { fetchSubscription, takePlan } from '@app/plans/api'
import { changeVenue, fetchMyVenues, fetchVenue } from '@app/venues/api'
import { setPlan } from '../../src/server/accounts/plans'
import { refused } from '../support/refusal'
import { addVenue, newGuest, newHost } from '../support/scene'
import { startServer } from '../support/server'

const friday = time => `2027-01-08T${time}:00.000Z`
const saturday = time => `2027-01-09T${time}:00.000Z`

async function venueAt(time, fields = {}) {
  const server = await startServer({ time })
  const host = await newHost(server)
  const venue = await addVenue(host, fields)
  function tonightAt(later) {
    if (later) server.setTime(later)
    return fetchTonight(host.http, venue.id)
  }
  return { server, host, http: host.http, venue, tonightAt }
}

test('a trial opening and closing leaves tonight scheduled, however often', async () => {
  const { http, venue, tonightAt } = await venueAt(friday('14:00'))
  for (let trial = 0; trial < 2; trial++) {
    expect(await openRequests(http, venue.id)).toMatchObject({ id: venue.session.id })
    expect(await tonightAt()).toMatchObject({
      opensAgainAt: friday('19:30'),
      next: { date: '2027-01-15' },
    })
    await closeSession(http, venue.session.id)
    expect((await tonightAt()).next).toMatchObject({ opensAt: friday('19:30') })
  }
  expect(await tonightAt(friday('19:30'))).toMatchObject({
    session: { state: 'open', date: '2027-01-08' },
    opensAgainAt: null,
  })
})

test.each([
  ['was opened early', friday('14:00'), {}],
  [
    'had its hours moved later',
    friday('19:45'),
    { hours: [{ weekday: 5, start: '22:00', end: '01:00' }] },
  ],
])('a night that %s stays closed once it has begun', async (_, time, change) => {
  const { server, http, venue, tonightAt } = await venueAt(time)
  const { id } = await openRequests(http, venue.id)
  server.setTime(friday('20:00'))
  await changeVenue(http, venue.id, change)
  await closeSession(http, id)
  expect((await tonightAt(friday('23:00'))).session).toMatchObject({ id, state: 'closed' })
})

test("for an hour after the clock's close a session reopens, for 30 minutes", async () => {
  const { http, venue, tonightAt } = await venueAt(friday('21:00'))
  const { id } = venue.session
  expect(await tonightAt(saturday('01:50'))).toMatchObject({
    canReopen: true,
    reopening: { kind: 'reopen', lastsMin: 30 },
    opening: { kind: 'one-off', lastsMin: 240 },
    changesAt: saturday('02:00'),
  })
  const { closesAt, state } = await openSession(http, id)
  expect([state, closesAt.slice(11, 16)]).toEqual(['open', '02:20'])

  expect(await tonightAt(saturday('03:21'))).toMatchObject({ canReopen: false, reopening: null })
  await refused(openSession(http, id), 409, /over/)
})

test('Extend from one end adds half an hour once, from any number of devices', async () => {
  const { http, venue } = await venueAt(friday('21:00'))
  const extend = async from => (await extendSession(http, venue.session.id, from)).closesAt
  const ends = await Promise.all([1, 2, 3].map(() => extend(saturday('01:00'))))
  expect(ends).toEqual(Array(3).fill(saturday('01:30')))
  expect(await extend(saturday('01:30'))).toBe(saturday('02:00'))
  expect(await extend()).toBe(saturday('02:30'))
})

test.each([
  ['America/New_York', saturday('06:00')],
  ['Pacific/Honolulu', saturday('11:00')],
  ['Europe/Paris', saturday('01:00')],
])('moving to %s mid-night holds that night once', async (timezone, closesAt) => {
  const running = await venueAt(friday('21:00'))
  await changeVenue(running.http, running.venue.id, { timezone })
  expect(await running.tonightAt()).toMatchObject({
    session: { id: running.venue.session.id, closesAt },
    next: { date: '2027-01-15' },
  })

  const closed = await venueAt(friday('21:00'))
  await closeSession(closed.http, closed.venue.session.id)
  await changeVenue(closed.http, closed.venue.id, { timezone })
  expect((await closed.tonightAt()).next.date).toBe('2027-01-15')
})

test('only its host is told what hides a venue', async () => {
  const { server, http, venue, tonightAt } = await venueAt(friday('21:00'))
  expect(venue.hiddenBy).toBeNull()
  expect(await changeVenue(http, venue.id, { active: false })).toMatchObject({
    hiddenBy: 'venue_inactive',
    session: { state: 'open' },
  })
  expect(await fetchVenue((await newGuest(server)).http, venue.id)).not.toHaveProperty('hiddenBy')
  expect(await tonightAt('2027-02-20T12:00:00Z')).toMatchObject({
    obstacle: 'subscription_expired',
    opening: null,
  })
})

test('a retry of adding a venue saves over the first try, and only for that host', async () => {
  const server = await startServer()
  const [host, other] = [await newHost(server), await newHost(server)]
  await Promise.all([1, 2].map(() => addVenue(host, { retryKey: 'once' })))
  const { id } = await addVenue(host, { retryKey: 'once', name: 'Corrected' })
  expect(await fetchMyVenues(host.http)).toMatchObject([{ id, name: 'Corrected', active: true }])
  expect((await addVenue(other, { retryKey: 'once' })).id).not.toBe(id)
})

test('each plan gives what it offered, and renewing keeps a larger grant', async () => {
  const { server, host, http } = await venueAt(friday('12:00'))
  const grant = { productId: 'company', maxVenues: 40 }
  const given = []
  for (const index of [0, 1, 2]) {
    await server.context.command(command =>
      setPlan(command, host.user.id, grant, Date.parse('2030-01-01')),
    )
    const { productId, maxVenues, expiresAt } = (await fetchSubscription(http)).offers[index]
    expect(await takePlan(http, productId)).toMatchObject({ maxVenues, expiresAt })
    given.push(maxVenues)
  }
  expect(given).toEqual([1, 5, 40])
})

test('at any time of day, opening and closing do what was said', async () => {
  const hours = [5, 6, 7].flatMap(weekday => [
    { weekday, start: '16:00', end: '18:00' },
    { weekday, start: '20:00', end: '01:00' },
  ])
  const { http, venue, tonightAt } = await venueAt(friday('12:00'), { hours })
  const expectEnd = ({ closesAt }, { closes, lastsMin }) =>
    expect(closesAt.slice(11, 16)).toBe(closes ?? toInstant(now + lastsMin * MINUTE).slice(11, 16))
  const steps = fc.tuple(fc.constantFrom(0, 20, 45, 170), fc.boolean())
  let now = Date.parse(friday('12:00'))

  for (const [minutes, byVenue] of fc.sample(steps, { seed: 8, numRuns: 80 })) {
    now += minutes * MINUTE
    const { session, opening, reopening, opensAgainAt } = await tonightAt(toInstant(now))
    if (session?.state === 'open') {
      await closeSession(http, session.id)
      const { next } = await tonightAt()
      if (opensAgainAt) expect(next.opensAt).toBe(opensAgainAt)
      else expect(next.startsAt).not.toBe(session.startsAt)
    } else if (byVenue || !session) {
      const opened = await openRequests(http, venue.id)
      expectEnd(opened, opening)
      if (opening.kind !== 'reopen') expect(opened.id).not.toBe(session?.id)
    } else if (reopening) {
      expectEnd(await openSession(http, session.id), reopening)
    } else {
      await refused(openSession(http, session.id), 409)
    }
  }
})
