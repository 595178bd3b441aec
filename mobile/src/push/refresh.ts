import type { QueryKey } from '@tanstack/react-query'
import type { LiveEvent } from '@domain/events'
import { keys } from '../api/keys'
import { queryClient } from '../api/query-client'
import { createCoalescer } from './coalesce'

export const reachKey = (sessionId: string): QueryKey => [...keys.session(sessionId), 'reach']

const EVERY_TONIGHT = keys.tonight('').slice(0, -1)

function staleAfter(event: LiveEvent): QueryKey[] {
  switch (event.type) {
    case 'ready':
      return [keys.myRequests, keys.nights, keys.venues]
    case 'queue':
      return [keys.session(event.sessionId), EVERY_TONIGHT]
    case 'reach':
      return [reachKey(event.sessionId)]
    case 'venue':
      return [keys.venue(event.venueId), keys.tonight(event.venueId), keys.myVenues]
    default:
      return [keys.myRequests]
  }
}

const coalesce = createCoalescer()

export function refresh(queryKey: QueryKey): void {
  coalesce(JSON.stringify(queryKey), async () => {
    // A first load is joined and not restarted, and it may have been read before the change.
    const joined = queryClient.isFetching({ queryKey, predicate: ({ state }) => !state.data })
    await queryClient.invalidateQueries({ queryKey })
    if (joined > 0) await queryClient.invalidateQueries({ queryKey })
  })
}

export const refreshAfter = (event: LiveEvent): void => staleAfter(event).forEach(refresh)
