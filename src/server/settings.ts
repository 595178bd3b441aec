import { DEFAULT_ACCOUNT_SETTINGS, type AccountSettings } from './accounts/settings'

/** What an operator can choose about a running server. */
export interface Settings extends AccountSettings {
  /** The folder of the built browser app; null serves the API alone. */
  appDir: string | null
  logLevel: 'silent' | 'error' | 'warn' | 'info'
}

export const DEFAULT_SETTINGS: Settings = {
  ...DEFAULT_ACCOUNT_SETTINGS,
  appDir: null,
  logLevel: 'warn',
}
