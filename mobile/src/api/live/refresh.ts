import { hashKey, type Query, type QueryKey } from '@tanstack/react-query'
import type { LiveEvent } from '@domain/events'
import { SECOND } from '@domain/time'
import { queryClient, type EventPattern } from '@app/api/query-client'
import { pause } from '@app/lib/async'

const REST_MS = 150
/** A fetch on a dead link must not hold up the next for its whole time-out. */
const PATIENCE = 3 * SECOND

/** Runs a job at once, and once more afterwards for any number of askings that came meanwhile. */
export function createCoalescer(): (name: string, job: () => Promise<unknown>) => void {
  const runs = new Map<string, { startedAt: number; askedAgain: boolean }>()

  return async function run(name, job) {
    const current = runs.get(name)
    // By the clock as well, since some phones stop an app's timers while it is out of sight.
    if (current && Date.now() - current.startedAt < PATIENCE) {
      current.askedAgain = true
      return
    }
    const mine = { startedAt: Date.now(), askedAgain: false }
    runs.set(name, mine)
    await Promise.race([Promise.allSettled([job(), pause(REST_MS)]), pause(PATIENCE)])
    if (runs.get(name) !== mine) return
    runs.delete(name)
    if (mine.askedAgain) void run(name, job)
  }
}

const coalesce = createCoalescer()

export function refresh(queryKey: QueryKey): void {
  coalesce(hashKey(queryKey), async () => {
    // A first load is joined and not restarted, and it may have been read before the change.
    const joined = queryClient.isFetching({ queryKey, predicate: ({ state }) => !state.data })
    await queryClient.invalidateQueries({ queryKey })
    if (joined > 0) await queryClient.invalidateQueries({ queryKey })
  })
}

const matches = (event: LiveEvent, pattern: EventPattern): boolean =>
  Object.entries(pattern).every(([field, value]) => event[field as keyof LiveEvent] === value)

/** A new connection may have missed any event. */
const isOutdatedBy = (event: LiveEvent, { meta }: Query): boolean =>
  meta?.refresh?.on?.some(pattern => event.type === 'ready' || matches(event, pattern)) ?? false

export function refreshAfter(event: LiveEvent): void {
  for (const query of queryClient.getQueryCache().getAll()) {
    if (!isOutdatedBy(event, query)) continue
    if (query.isActive()) refresh(query.queryKey)
    else query.invalidate()
  }
}

/** Fetches what is on screen and would have been told by events of these types. */
export function refreshListenersOf(types: LiveEvent['type'][]): void {
  for (const { meta, queryKey } of queryClient.getQueryCache().findAll({ type: 'active' })) {
    if (meta?.refresh?.on?.some(({ type }) => types.includes(type))) refresh(queryKey)
  }
}
