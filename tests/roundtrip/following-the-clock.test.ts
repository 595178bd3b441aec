import { expect, test } from 'vitest'
import { GRACE_PERIOD } from '@domain/subscription'
import { SECOND } from '@domain/time'
import { newPhone, startApp } from '../support/app-device'
import { addVenue, newGuest, newHost } from '../support/scene'
import { startServer } from '../support/server'

const soon = read => expect.poll(read, { timeout: 20_000 })

test('a query fetches again at the instant that it names, with no event', async () => {
  const server = await startServer()
  const host = await newHost(server)
  const app = await startApp(server, newPhone(server, host))
  app.show(app.subscriptionQuery())
  const plan = () => app.draw(app.useSubscription).data
  await soon(() => app.usePush.getState().connected && plan()?.state).toBe('active')

  server.setTime(Date.parse(plan().expiresAt) - 2 * SECOND)
  // Any reply corrects the app's clock.
  await app.http.get('/health')
  await soon(() => plan().state).toBe('grace')
})

test("a patron is told when the end of the host's plan hides the venue", async () => {
  const server = await startServer()
  const host = await newHost(server)
  const venue = await addVenue(host, { hours: [] })
  const { expiresAt } = await host.http.get('/subscription')
  const app = await startApp(server, newPhone(server, await newGuest(server)))
  app.show(app.venueQuery(venue.id))
  const shown = () => app.draw(() => app.useVenue(venue.id))
  await soon(() => app.usePush.getState().connected && shown().data?.name).toBe('Blue Mic')

  server.setTime(Date.parse(expiresAt) + GRACE_PERIOD)
  await soon(() => shown().error?.status).toBe(404)
})
