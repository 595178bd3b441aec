import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import { QueryClient } from '@tanstack/react-query'
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client'
import { DAY } from '@domain/time'
import { storage } from '../platform/storage'
import type { ApiError } from './http'

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError
    /** `persist: false` keeps a query out of the cache on disk. */
    queryMeta: { persist?: boolean }
  }
}

const KEEP_FOR = 14 * DAY

/** Storage keys with this prefix are removed when the account ends. */
export const ACCOUNT_DATA = 'account-'

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, gcTime: KEEP_FOR },
    // The default would hold an offline write and send it later, unasked.
    mutations: { networkMode: 'always', retry: false },
  },
})

const persister = createAsyncStoragePersister({
  storage,
  key: `${ACCOUNT_DATA}queries`,
  throttleTime: 300,
})

export const persistOptionsFor = (
  userId: string | undefined,
): Omit<PersistQueryClientOptions, 'queryClient'> => ({
  persister,
  buster: userId,
  maxAge: KEEP_FOR,
  dehydrateOptions: {
    shouldDehydrateMutation: () => false,
    // A failed refresh keeps its last data, which is just what an offline restart needs.
    shouldDehydrateQuery: query => query.state.data !== undefined && query.meta?.persist !== false,
  },
})

export async function forgetAccountData(): Promise<void> {
  queryClient.clear()
  const stored = (await storage.keys()).filter(key => key.startsWith(ACCOUNT_DATA))
  await Promise.all(stored.map(storage.removeItem))
}
