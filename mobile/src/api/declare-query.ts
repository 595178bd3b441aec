import {
  hashKey,
  skipToken,
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query'
import { useMemo } from 'react'
import { SECOND } from '@domain/time'
import { ApiError } from './http'
import { keyGroups } from './keys'
import type { EventPattern, GoneQueries, Refresh } from './query-client'

export const HOST_REFRESH_EVERY = 15 * SECOND

type SomeRefresh<Data> = Refresh<Data> &
  ({ on: readonly [EventPattern, ...EventPattern[]] } | { everyMs: number })

interface Declaration<Data> extends Pick<
  UseQueryOptions<Data>,
  'gcTime' | 'staleTime' | 'structuralSharing'
> {
  key: QueryKey
  fetch(): Promise<Data>
  refresh: SomeRefresh<Data> | 'never changes'
  /** Whether it is kept on the device, to show after a restart with no network. */
  stored: boolean
}

export type DeclaredQuery<Data> = Omit<UseQueryOptions<Data>, 'select' | 'queryKey'> & {
  queryKey: QueryKey
}

/** The one way to read from the server, so that nothing is shown that nothing keeps true. */
export function declareQuery<Data>(declaration: Declaration<Data>): DeclaredQuery<Data> {
  const { key, fetch, refresh, stored, ...caching } = declaration
  const rules: Refresh<Data> = refresh === 'never changes' ? {} : refresh
  return {
    ...(refresh === 'never changes' && { staleTime: Infinity }),
    ...caching,
    queryKey: key,
    queryFn: () => fetch(),
    refetchInterval: rules.everyMs,
    meta: { refresh: rules, stored },
  }
}

/** The server has said that it no longer exists, as opposed to not answering. */
export const isGone = (error: ApiError | null): boolean => error?.status === 404

type Use<Data, Shown> = Pick<
  UseQueryOptions<Data, ApiError, Shown>,
  'enabled' | 'select' | 'placeholderData' | 'refetchInterval'
>

/** After a 404 there is no data, and the error stays that 404 until the server has it again. */
export function useDeclared<Data, Shown = Data>(
  query: DeclaredQuery<Data>,
  use?: Use<Data, Shown>,
): UseQueryResult<Shown> {
  const result = useQuery<Data, ApiError, Shown>({ ...query, ...use })
  const { data: refusal } = useQuery({
    queryKey: keyGroups.gone,
    queryFn: skipToken,
    select: (gone: GoneQueries) => gone[hashKey(query.queryKey)],
    meta: { stored: true },
  })
  const error = useMemo(
    () => refusal && new ApiError(404, refusal.code, refusal.message),
    [refusal],
  )
  if (!error) return result
  const failed = { status: 'error', isError: true, isSuccess: false, isPending: false }
  return { ...result, ...failed, data: undefined, error } as UseQueryResult<Shown>
}
