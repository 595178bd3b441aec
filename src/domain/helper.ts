import type { User } from './account'
import type { Instant } from './time'

/** With the invitations that are still open. */
export const MAX_HELPERS_A_VENUE = 10
export const MAX_VENUES_HELPED = 50
export const HELPER_CODE_DAYS = 7

export interface HelperInvitation {
  id: string
  /** Works once, and is shown only here. */
  code: string
}

/** Someone who may run a venue's nights, or an invitation to. */
export interface Helper {
  id: string
  /** Null until someone accepts. */
  name: string | null
  invitedAt: Instant
  /** When the code stops working. Null once it is accepted. */
  expiresAt: Instant | null
}

/** A host, or a helper somewhere. */
export const isStaff = (user: User | null): boolean =>
  user?.role === 'host' || user?.helpsAt !== undefined
