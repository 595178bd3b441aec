import { MINUTE, type Instant } from './time'

/** It ends by itself, so that a host who forgets it loses no singers. */
export const NEWCOMER_PAUSE = 15 * MINUTE
export const DEVICE_BLOCK_DAYS = 90

export interface NewcomerPause {
  /** Null while newcomers can request. */
  endsAt: Instant | null
}

export interface BulkRejection {
  sessionId: string
  /** What the host's screen showed. Any that is no longer pending is left alone. */
  requestIds: string[]
  newcomersOnly: boolean
}

export const MAX_REJECTED_AT_ONCE = 5000
