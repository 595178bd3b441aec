const KEY = 'account'

/** A browser has no keychain; its storage is private to our origin. */
export const keychain = {
  read: async (): Promise<string | null> => localStorage.getItem(KEY),
  write: async (secret: string): Promise<void> => localStorage.setItem(KEY, secret),
  clear: async (): Promise<void> => localStorage.removeItem(KEY),
}
