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

export const DEFAULT_ACCOUNT_SETTINGS: AccountSettings = {
  selfServicePlans: true,
  newHosts: 'open',
  federation: null,
}

/** Plain HTTP would expose the sign-in on any network but the machine's own. */
export const isSafeIssuer = ({ protocol, hostname }: URL): boolean =>
  protocol === 'https:' ||
  (protocol === 'http:' && ['localhost', '127.0.0.1', '[::1]'].includes(hostname))
