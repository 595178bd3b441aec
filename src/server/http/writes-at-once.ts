import { SECOND } from '@domain/time'
import { KeyedQueue } from '../common/keyed-queue'
import type { Api } from './api'
import { TooFast } from './refusal'

/** Two, so that a host's long import never holds up their own queue. */
export const WRITES_AT_ONCE = 2
const LONGEST_WAIT = 25 * SECOND

/** An account's other writes wait here, so that everyone else's get to the database first. */
export function limitWritesAtOnce(api: Api): void {
  const writes = new KeyedQueue(WRITES_AT_ONCE)

  api.addHook('onRoute', route => {
    if (route.method === 'GET' || route.method === 'HEAD' || route.config?.access === 'public')
      return
    const { handler } = route
    route.handler = function queued(request, reply) {
      // A schema has dropped what it does not know. Without one, all of the JSON would wait here.
      if (!route.schema?.body && !Buffer.isBuffer(request.body)) request.body = undefined
      const deadline = performance.now() + LONGEST_WAIT
      return writes.run(request.sender, async () => {
        if (performance.now() > deadline) throw new TooFast(1)
        return handler.call(this, request, reply)
      })
    }
  })
}
