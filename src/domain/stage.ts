import type { WaitEstimate } from './wait'

export const STAGE_ROWS = 5

export interface StageTurn extends WaitEstimate {
  singerName: string
  partnerName?: string
  artist: string
  title: string
}

/** All that a stage link shows. It carries no ids of people or requests, and no notes. */
export interface Stage {
  venueId: string
  venueName: string
  /** Left out where there are none. */
  houseRules?: string
  takingRequests: boolean
  up: StageTurn | null
  next: StageTurn[]
  /** How many more are in the queue after `next`. */
  later: number
}

export interface StageLink {
  /** Null while the venue has no link. */
  stageKey: string | null
}
