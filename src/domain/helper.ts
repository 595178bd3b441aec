import type { User } from './account'
import { HOUR, type Instant } from './time'

/** With the invitations that are still open. */
export const MAX_HELPERS_A_VENUE = 10
export const MAX_VENUES_HELPED = 50
export const HELPER_CODE_DAYS = 7
export const PHONE_CODE_MINUTES = 10

const PHONE_WAITS_FOR_NIGHT = 12 * HOUR
/** Time to finish the last turn, or to reopen. */
const PHONE_OUTLIVES_CLOSE_BY = HOUR
/** The phone can extend and reopen the night itself, and anyone on the Wi-Fi can copy its token. */
const PHONE_LASTS_AT_MOST = 24 * HOUR

/** When a host's phone stops being a helper, as things stand at its venue. */
export function phoneEndsAt(
  invitedAt: number,
  night: { isOpen: boolean; lastClosedAt: number | null },
): number {
  const limit = invitedAt + PHONE_LASTS_AT_MOST
  if (night.isOpen) return limit
  if (night.lastClosedAt === null || night.lastClosedAt < invitedAt) {
    return invitedAt + PHONE_WAITS_FOR_NIGHT
  }
  return Math.min(night.lastClosedAt + PHONE_OUTLIVES_CLOSE_BY, limit)
}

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
  /** The host's own phone, which helps for one night. */
  forNight: boolean
}

/** A host, or a helper somewhere. */
export const isStaff = (user: User | null): boolean =>
  user?.role === 'host' || user?.helpsAt !== undefined
