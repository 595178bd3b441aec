import { onTestFinished } from 'vitest'
import { startStandIn, type StandInOptions } from '../../stand-in/server'

/** A Friday evening in London, in winter, when its clocks show UTC. */
export const FRIDAY_EVENING = '2027-01-08T20:30:00Z'

/** A server of this test's own, closed when the test ends. */
export async function startServer(options: StandInOptions = {}) {
  const server = await startStandIn({ time: FRIDAY_EVENING, ...options })
  onTestFinished(() => server.close())
  return server
}
