// The host gives a singer a code, which moves tonight's requests to the phone that it is typed into.
import { MINUTE, type Instant } from './time'

export const HAND_OVER_LIFETIME = 5 * MINUTE
/** From one account, within a code's lifetime. */
export const MAX_HAND_OVER_TRIES = 5

export interface HandOverCode {
  code: string
  expiresAt: Instant
}
