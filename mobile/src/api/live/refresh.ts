import type { Query, QueryKey } from '@tanstack/react-query'
import type { LiveEvent } from '@domain/events'
import { queryClient, type EventPattern } from '@app/api/query-client'
import { createCoalescer } from './coalesce'

const coalesce = createCoalescer()

export function refresh(queryKey: QueryKey): void {
  coalesce(JSON.stringify(queryKey), async () => {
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
