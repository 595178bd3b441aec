import { numberedName } from './namesakes'
import { singersOf } from './partner'
import type { Instant } from './time'
import type { WaitEstimate } from './wait'

export const STAGE_ROWS = 5

export interface StageTurn extends Omit<WaitEstimate, 'dropOutSec' | 'maySlip'> {
  singerName: string
  /** Their number among tonight's singers of that name, if there are several. */
  namesake?: number
  partnerName?: string
  artist: string
  title: string
}

export const whoSings = ({
  singerName,
  namesake,
  partnerName,
}: Pick<StageTurn, 'singerName' | 'namesake' | 'partnerName'>): string =>
  singersOf(numberedName(singerName, namesake), partnerName)

/** Who has the stage, and who has been called to it. */
export interface CurrentTurns {
  singing: StageTurn | null
  /** With `singing`: when that ends, if nothing ends it sooner. */
  singingUntil?: Instant
  up: StageTurn | null
}

/** When requests open, and how the venue's clocks show that. */
export interface StageOpening {
  at: Instant
  utcOffsetMin: number
  twelveHour: boolean
}

/** All that a stage link shows. It carries no ids of people or requests, and no notes. */
export interface Stage extends CurrentTurns {
  venueId: string
  venueName: string
  /** Left out where there are none. */
  houseRules?: string
  takingRequests: boolean
  /** Left out during a night, and where none is coming. */
  opens?: StageOpening
  /** Left out unless a break is on. */
  breakEndsAt?: Instant
  next: StageTurn[]
  /** How many more are in the queue after `next`. */
  later: number
}

export interface StageLink {
  /** Null while the venue has no link. */
  stageKey: string | null
}
