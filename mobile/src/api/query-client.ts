import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import { QueryCache, QueryClient } from '@tanstack/react-query'
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client'
import type { ErrorBody } from '@domain/api'
import type { LiveEvent } from '@domain/events'
import { DAY, type Instant } from '@domain/time'
import type { AccountStorage } from './account-storage'
import { ApiError } from './http'
import { keyGroups } from './keys'

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError
    queryMeta: { refresh?: Refresh<unknown>; stored: boolean }
  }
}

export const KEEP_FOR = 14 * DAY

/** The server's words for each query that is gone, by the hash of its key. */
export type GoneQueries = Record<string, Pick<ErrorBody, 'code' | 'message'> | undefined>

const GONE_KEPT = 50

function noteGone(hash: string, refusal: GoneQueries[string]): void {
  const gone = queryClient.getQueryData<GoneQueries>(keyGroups.gone) ?? {}
  if (!refusal && !gone[hash]) return
  const entries = Object.entries({ ...gone, [hash]: refusal }).filter(([, words]) => words)
  queryClient.setQueryData(keyGroups.gone, Object.fromEntries(entries.slice(-GONE_KEPT)))
}

export const queryClient = new QueryClient({
  // A query's own error is no record of a 404, since the next failure replaces it.
  queryCache: new QueryCache({
    onSuccess: (_data, query) => noteGone(query.queryHash, undefined),
    onError({ status, code, message }, query) {
      if (status !== 404) return
      noteGone(query.queryHash, { code, message })
      query.setState({ data: undefined })
    },
  }),
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, gcTime: KEEP_FOR },
    // The default would hold an offline write and send it later, unasked.
    mutations: { networkMode: 'always', retry: false },
  },
})

export const storedQueriesIn = (storage: AccountStorage): PersistQueryClientOptions => ({
  // That library has its own copy of the client's class.
  queryClient: queryClient as unknown as PersistQueryClientOptions['queryClient'],
  persister: createAsyncStoragePersister({ storage, key: 'queries', throttleTime: 300 }),
  maxAge: KEEP_FOR,
  dehydrateOptions: {
    shouldDehydrateMutation: () => false,
    // A failed refresh keeps its last data, which is just what an offline restart needs.
    shouldDehydrateQuery: query => query.meta?.stored === true && query.state.data !== undefined,
  },
})

/**
 * An event's type, and any of its fields that must match. Naming a `venueId` also asks the server
 * for that venue's events, for as long as the query is on screen.
 */
export type EventPattern = Partial<LiveEvent> & Pick<LiveEvent, 'type'>

/** What makes a query fetch again, besides its screen opening and the app or network returning. */
export interface Refresh<Data> {
  on?: readonly EventPattern[]
  /** The instants at which the clock alone changes the server's answer. */
  instants?(data: Data): (Instant | number | null | undefined)[]
  /** For what no event announces, and for networks that let no events through. */
  everyMs?: number
}
