import { createStore, del, get, keys, set } from 'idb-keyval'
import { SUB_PATH } from './server-address.web'

/** Under a sub-path, the default store may be another server's, or another app's. */
const store = SUB_PATH ? createStore(`karaoke-request${SUB_PATH}`, 'keyval') : undefined

export const storage = {
  getItem: async (key: string): Promise<string | null> => (await get<string>(key, store)) ?? null,
  setItem: (key: string, value: string): Promise<void> => set(key, value, store),
  removeItem: (key: string): Promise<void> => del(key, store),
  keys: (): Promise<string[]> => keys<string>(store),
}
