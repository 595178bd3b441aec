import type { SignInOptions } from '@domain/account'

export const CALLBACK_PATH = '/auth/federated/callback'

/** The operator's OpenID Connect provider. */
export interface Federation {
  /** On the button: "Continue with …". */
  providerName: string
  issuer: string
  clientId: string
  /** Null for a public client. */
  clientSecret: string | null
  /** This server's public address and `CALLBACK_PATH`, as registered with the provider. */
  redirectUri: string
}

export interface AccountSettings {
  /** False where the operator grants plans from the command line. */
  selfServicePlans: boolean
  newHosts: SignInOptions['newHosts']
  federation: Federation | null
}

/** Plain HTTP would expose the sign-in on any network but the machine's own. */
export const isSafeIssuer = ({ protocol, hostname }: URL): boolean =>
  protocol === 'https:' ||
  (protocol === 'http:' && ['localhost', '127.0.0.1', '[::1]'].includes(hostname))

export const LOG_LEVELS = ['silent', 'error', 'warn', 'info'] as const

/** What an operator can choose about a running server. */
export interface Settings extends AccountSettings {
  /** The folder of the built browser app; null serves the API alone. */
  appDir: string | null
  /** Where everyone reaches the server, with its sub-path and no last slash. */
  publicUrl: string | null
  /** The address for posters and links: `publicUrl`, unless that is loopback. */
  sharedUrl: string | null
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
  selfServicePlans: true,
  newHosts: 'open',
  federation: null,
  appDir: null,
  publicUrl: null,
  sharedUrl: null,
  logLevel: 'warn',
  tls: null,
  trustProxy: [],
  rateLimitScale: 1,
  maxConnections: 20_000,
}
