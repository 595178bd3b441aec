import type { PhoneEndedBy, ReturnTarget, Role } from '@domain/account'
import type { Flag } from '../db/store'

export interface UserRow {
  id: string
  role: Role
  email: string | null
  passwordHash: string | null
  /** With `subject`, who an OpenID Connect provider says this is. */
  issuer: string | null
  subject: string | null
  displayName: string
  pushEnabled: Flag
  headsUpAt: number | null
  /** JSON: the ids of the venues where they are a helper, or null. A copy that venues keep. */
  helpsAt: string | null
  phoneEndedBy: PhoneEndedBy | null
  createdAt: number
}

export interface SubscriptionRow {
  hostId: string
  productId: string
  maxVenues: number
  expiresAt: number
  originalTransactionId: string
}

/** One federated sign-in, from its start until its code is spent. */
export interface SignInFlowRow {
  secretHash: string
  /** Null once the provider has answered, so that an answer counts once. */
  stateHash: string | null
  nonce: string
  codeVerifier: string
  returnTo: ReturnTarget
  codeHash: string | null
  issuer: string | null
  subject: string | null
  expiresAt: number
}

declare module '../db/store' {
  interface Tables {
    users: UserRow
    /** Those that have begun. A row goes with its account. */
    accountDeletions: { userId: string }
    tokens: { hash: string; userId: string; lastUsedAt: number; deviceHash: string | null }
    knownDevices: { userId: string; deviceHash: string; expiresAt: number }
    subscriptions: SubscriptionRow
    signInFlows: SignInFlowRow
    resetCodes: { userId: string; hash: string; expiresAt: number }
    wrongPasswords: { emailHash: string; count: number; expiresAt: number }
    /** A device belongs to a token, so signing out forgets it. */
    devices: { tokenHash: string; userId: string; pushId: string; platform: string }
  }
}
