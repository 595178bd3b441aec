import { expect, test } from 'vitest'
import { DAY } from '@domain/time'
import { fetchSubscription, takePlan } from '@app/plans/api'
import { openRequests } from '@app/night/api'
import { changeVenue, fetchVenue, fetchVenuesNear } from '@app/venues/api'
import { createServerSubscriptions } from '@app/plans/service'
import { addVenue, LONDON, newGuest, newHost } from '../../support/scene'
import { startServer } from '../../support/server'

test('a trial is active for 30 days, in grace for 7, and then hides the venue until renewed', async () => {
  const server = await startServer()
  const [host, patron] = [await newHost(server), await newGuest(server)]
  const venue = await addVenue(host)
  const trial = await fetchSubscription(host.http)
  const expiry = Date.parse(trial.expiresAt)
  expect(trial).toMatchObject({ productId: 'trial', maxVenues: 1, activeVenues: 1 })
  expect(expiry - Date.parse(host.user.createdAt)).toBe(30 * DAY)

  async function standingAt(time) {
    server.setTime(time)
    const { state } = await fetchSubscription(host.http)
    return [state, (await fetchVenuesNear(patron.http, LONDON, 25)).length]
  }
  expect(await standingAt(expiry - DAY)).toEqual(['active', 1])
  expect(await standingAt(expiry)).toEqual(['grace', 1])
  expect(await standingAt(expiry + 7 * DAY)).toEqual(['expired', 0])
  await expect(openRequests(host.http, venue.id)).rejects.toMatchObject({ status: 409 })
  expect(await changeVenue(host.http, venue.id, { name: 'Red Mic' })).toMatchObject({
    name: 'Red Mic',
  })

  server.setTime('2027-02-19T20:30:00Z')
  expect((await fetchVenue(host.http, venue.id)).session?.state).not.toBe('open')
  await takePlan(host.http, 'solo')
  expect(await standingAt(server.context.now())).toEqual(['active', 1])
  expect((await fetchVenue(host.http, venue.id)).session.state).toBe('open')
})

test('a smaller plan is refused until enough venues are inactive', async () => {
  const host = await newHost(await startServer())
  await takePlan(host.http, 'circuit')
  const [spare] = [await addVenue(host), await addVenue(host)]
  await expect(takePlan(host.http, 'solo')).rejects.toMatchObject({
    status: 409,
    message: 'This plan allows 1 active venue, and 2 are active. Switch 1 off first.',
  })
  await changeVenue(host.http, spare.id, { active: false })
  expect(await takePlan(host.http, 'solo')).toMatchObject({ maxVenues: 1, activeVenues: 1 })
})

test('the client chooses a plan and nothing else, and a retry adds no time', async () => {
  const server = await startServer()
  const host = await newHost(server)
  const greedy = { productId: 'solo', maxVenues: 99, expiresAt: '2099-01-01T00:00:00Z' }
  await host.http.post('/subscription', greedy)
  const { maxVenues, expiresAt } = await host.http.post('/subscription', greedy)
  expect([maxVenues, expiresAt.slice(0, 10)]).toEqual([1, '2028-01-08'])
  await expect(takePlan(host.http, 'trial')).rejects.toMatchObject({ status: 400 })
  await expect(takePlan((await newGuest(server)).http, 'solo')).rejects.toMatchObject({
    status: 403,
  })
})

test("a cancel or an error leaves the real service's status as it was", async () => {
  const server = await startServer()
  let agrees = false
  const service = createServerSubscriptions((await newHost(server)).http, {
    confirmPlan: async () => agrees,
    showManagement: async () => undefined,
  })
  const before = await service.getStatus()
  expect(await service.subscribe('circuit')).toBe('cancelled')
  agrees = true
  server.inject('error', /^POST \/subscription/)
  await expect(service.subscribe('circuit')).rejects.toThrow('The server had a fault.')
  expect(await service.restore()).toEqual(before)
  expect(await service.subscribe('circuit')).toBe('subscribed')
  expect(await service.restore()).toMatchObject({ state: 'active', maxVenues: 5 })
})
