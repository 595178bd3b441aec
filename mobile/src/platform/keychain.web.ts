import { SUB_PATH } from './server-address.web'

const KEY = 'account'

/** Servers on sub-paths of one site share its storage. */
const ours = (name: string): string => name + SUB_PATH

/** A browser has no keychain; its storage is private to our origin. */
export const keychain = {
  read: async (name = KEY): Promise<string | null> => localStorage.getItem(ours(name)),
  write: async (secret: string, name = KEY): Promise<void> =>
    localStorage.setItem(ours(name), secret),
  /** Reports what other tabs write. Returns a function that stops it. */
  watch(onChange: () => void): () => void {
    const hear = ({ key }: StorageEvent): void => void (key === ours(KEY) && onChange())
    addEventListener('storage', hear)
    return () => removeEventListener('storage', hear)
  },
}

/** Safari clears that storage, so the server's cookies back it. */
export const USES_COOKIES: boolean = true
