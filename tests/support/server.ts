import { onTestFinished } from 'vitest'
import { openPostgresStore } from '../../src/server/db/postgres-store'
import { startStandIn, type StandInOptions } from '../../stand-in/server'
import { createDatabase, POSTGRES_URL } from './postgres'

/** A Friday evening in London, in winter, when its clocks show UTC. */
export const FRIDAY_EVENING = '2027-01-08T20:30:00Z'

/** A server of this test's own, closed when the test ends. It is on PostgreSQL if there is one. */
export async function startServer(options: StandInOptions = {}) {
  const store =
    options.store ?? (POSTGRES_URL ? await openPostgresStore(await createDatabase()) : undefined)
  const server = await startStandIn({ time: FRIDAY_EVENING, ...options, store })
  // Links never name loopback, and yet tests must follow them. `sharedUrl: null` opts out.
  const { settings } = server.context
  if (options.settings?.sharedUrl === undefined)
    settings.sharedUrl = settings.publicUrl ?? server.url
  onTestFinished(() => server.close())
  return server
}
