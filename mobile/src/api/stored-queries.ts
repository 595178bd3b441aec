import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client'
import type { AccountStorage } from '../state/account-storage'
import { KEEP_FOR } from './query-client'

export const storedQueriesIn = (
  storage: AccountStorage,
): Omit<PersistQueryClientOptions, 'queryClient'> => ({
  persister: createAsyncStoragePersister({ storage, key: 'queries', throttleTime: 300 }),
  maxAge: KEEP_FOR,
  dehydrateOptions: {
    shouldDehydrateMutation: () => false,
    // A failed refresh keeps its last data, which is just what an offline restart needs.
    shouldDehydrateQuery: query => query.meta?.stored === true && query.state.data !== undefined,
  },
})
