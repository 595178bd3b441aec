import type { Instant } from './time'
import type { Session } from './venue'

export interface PastNight extends Session {
  sung: number
  /** Requests that were still waiting when the night closed. */
  missed: number
}

/** `missed` was still waiting at the close. */
export const OUTCOMES = ['sung', 'missed', 'rejected', 'cancelled'] as const
export type Outcome = (typeof OUTCOMES)[number]

export interface PastRequest {
  id: string
  patronId: string
  singerName: string
  partnerName: string | null
  artist: string
  title: string
  code: string | null
  keyChange: number
  outcome: Outcome
  requestedAt: Instant
  /** When it was called. Null unless it was sung. */
  sungAt: Instant | null
}

/** What became of a closed night's requests: those sung in their order, then the others. */
export interface NightRecord {
  session: Session
  venueName: string
  requests: PastRequest[]
}

/** One of tonight's singers who has sung on an earlier night. */
export interface Regular {
  patronId: string
  nights: number
  /** The local date of the latest. */
  lastDate: string
}
