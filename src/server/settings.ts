import { DEFAULT_ACCOUNT_SETTINGS, type AccountSettings } from './accounts/settings'

export const LOG_LEVELS = ['silent', 'error', 'warn', 'info'] as const

/** What an operator can choose about a running server. */
export interface Settings extends AccountSettings {
  /** The folder of the built browser app; null serves the API alone. */
  appDir: string | null
  logLevel: (typeof LOG_LEVELS)[number]
  /** A certificate chain and its key, in PEM; null serves plain HTTP. */
  tls: { cert: Buffer; key: Buffer } | null
  /** The addresses or ranges whose X-Forwarded-* headers are believed. */
  trustProxy: string[]
  /** Multiplies every rate limit. */
  rateLimitScale: number
  /** Connections of any kind that are open at once. */
  maxConnections: number
}

export const DEFAULT_SETTINGS: Settings = {
  ...DEFAULT_ACCOUNT_SETTINGS,
  appDir: null,
  logLevel: 'warn',
  tls: null,
  trustProxy: [],
  rateLimitScale: 1,
  maxConnections: 20_000,
}
