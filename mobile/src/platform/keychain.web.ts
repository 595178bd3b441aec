const KEY = 'account'

/** A browser has no keychain; its storage is private to our origin. */
export const keychain = {
  read: async (): Promise<string | null> => localStorage.getItem(KEY),
  write: async (secret: string): Promise<void> => localStorage.setItem(KEY, secret),
  /** Reports what other tabs write. Returns a function that stops it. */
  watch(onChange: () => void): () => void {
    const hear = ({ key }: StorageEvent): void => void (key === KEY && onChange())
    addEventListener('storage', hear)
    return () => removeEventListener('storage', hear)
  },
}
