import type { Instant } from './time'

export type Role = 'patron' | 'host'

export const MAX_NAME_LENGTH = 30
export const MIN_PASSWORD_LENGTH = 8

/** How an account gets back in. A guest cannot: its one token, on one device, is all that it has. */
export type SignInMethod = 'guest' | 'password' | 'federated'

export const USUAL_HEADS_UP = 1
export const EARLIEST_HEADS_UP = 5

export type PhoneEndedBy = 'clock' | 'host'

export interface User {
  id: string
  role: Role
  displayName: string
  /** Null unless the account has a password. */
  email: string | null
  signInMethod: SignInMethod
  pushEnabled: boolean
  /** The place in line at which the heads-up comes. Left out until they choose one. */
  headsUpAt?: number
  createdAt: Instant
  /** The ids of the venues where they are a helper. Left out where there is none. */
  helpsAt?: string[]
  /** Why they last stopped helping, if that was as a host's phone. */
  phoneEndedBy?: PhoneEndedBy
}

export interface SignIn {
  token: string
  user: User
}

/** Carries the `deviceKey` of an earlier sign-in. A browser's cookie does the same. */
export const DEVICE_KEY_HEADER = 'x-device-key'

export interface DeviceSignIn extends SignIn {
  /** By which the server knows this device again, after sign-out too. It opens no account. */
  deviceKey: string
}

export interface Credentials {
  email: string
  password: string
}

export interface SignUpInput extends Credentials {
  role: Role
  displayName?: string
}

export type ProfileChange = Partial<Pick<User, 'displayName' | 'pushEnabled' | 'headsUpAt'>>

export interface PasswordChange {
  currentPassword: string
  newPassword: string
}

export interface PasswordReset extends Credentials {
  code: string
}

export interface SignInOptions {
  /** What to call the operator's OpenID Connect provider; null without one. */
  providerName: string | null
  /** While `closed`, only the operator can make someone a host. */
  newHosts: 'open' | 'closed'
}

/** What a venue's link shows to someone who has no account yet. */
export interface VenuePreview {
  venueName: string
  hostName: string
  /** Left out where there are none. */
  houseRules?: string
}

/** Where a federated sign-in comes back to. */
export type ReturnTarget = 'browser' | 'phone'

export interface FederatedStart {
  /** The provider's page. */
  url: string
  /** Stays on the device, so that a stolen code is of no use. */
  flowSecret: string
}

export interface FederatedInput {
  code: string
  flowSecret: string
  /** Needed the first time; without it the reply is a 409 `role_needed`. */
  role?: Role
  displayName?: string
}

export type FederatedProblem = 'cancelled' | 'expired' | 'failed'

/** The query of the link that brings a federated sign-in back to the app. */
export type FederatedAnswer = { code: string } | { problem: FederatedProblem }
