import { QueryCache, QueryClient } from '@tanstack/react-query'
import type { ErrorBody } from '@domain/api'
import { DAY } from '@domain/time'
import type { Refresh } from './declare-query'
import type { ApiError } from './http'
import { keys } from './keys'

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
  const gone = queryClient.getQueryData<GoneQueries>(keys.gone) ?? {}
  if (!refusal && !gone[hash]) return
  const entries = Object.entries({ ...gone, [hash]: refusal }).filter(([, words]) => words)
  queryClient.setQueryData(keys.gone, Object.fromEntries(entries.slice(-GONE_KEPT)))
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
