import { del, get, keys, set } from 'idb-keyval'

export const storage = {
  getItem: async (key: string): Promise<string | null> => (await get<string>(key)) ?? null,
  setItem: (key: string, value: string): Promise<void> => set(key, value),
  removeItem: (key: string): Promise<void> => del(key),
  keys: (): Promise<string[]> => keys<string>(),
}
