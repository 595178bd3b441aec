// From how tonight is going to when each song is due. PERFORMANCE.md gives the error, and how to tune it.
import { HOUR, MINUTE, SECOND, toInstant } from './time'
import { USUAL_TURN, type WaitEstimate } from './wait'

export const TURNS_TO_LEARN_FROM = 20

/** Shorter is a host catching up on taps, and longer is a break that nobody announced. */
const isRealTurn = (length: number): boolean => length >= MINUTE && length <= 15 * MINUTE

/** How long a turn takes tonight, from when the latest ones began, latest first. */
export function averageTurn(starts: number[], resumedAt: number | null = null): number {
  const spansBreak = (from: number, to: number): boolean =>
    resumedAt !== null && from < resumedAt && resumedAt <= to
  const lengths = starts
    .slice(1)
    .flatMap((start, index) => (spansBreak(start, starts[index]) ? [] : starts[index] - start))
    .filter(isRealTurn)
  // The usual length counts as one turn, so that a single odd song does not swing the estimate.
  return lengths.reduce((sum, length) => sum + length, USUAL_TURN) / (lengths.length + 1)
}

/** How tonight is going, from which every wait follows. */
export interface Pace {
  turnLength: number
  /** When whoever is up now was called; null when nobody is. */
  currentTurnAt: number | null
  /** With rotation on: where a new singer would join, and how many have lately. */
  newcomers: { position: number; lately: number } | null
  /** The host calls each singer as the one before takes the stage. */
  callsAhead?: boolean
  /** When whoever is singing took the stage, if the host said so. */
  singingSince?: number | null
  breakEndsAt?: number | null
  /** Of the queued songs whose singers are away, and are passed over. */
  awayPositions?: number[]
}

export const turnsAheadOf = (position: number, { awayPositions = [] }: Pace): number =>
  position - 1 - awayPositions.filter(away => away < position).length

export const NEWCOMERS_COUNTED_FOR = HOUR

/** The rush when the doors open does not last, so no more of the turns than this are set aside. */
const MAX_NEWCOMER_SHARE = 1 / 5

/** A time that proves too late loses a singer their turn, so the allowance for a guess stays small. */
const MAX_NEWCOMER_TURNS = 3

/** The turns of singers yet to come who will go ahead of this position. */
function newcomerTurns(position: number, pace: Pace): number {
  const { turnLength, newcomers } = pace
  if (!newcomers || position < newcomers.position) return 0
  const share = Math.min(
    MAX_NEWCOMER_SHARE,
    (newcomers.lately * turnLength) / NEWCOMERS_COUNTED_FOR,
  )
  // More arrive while the first of them sing.
  return Math.min(MAX_NEWCOMER_TURNS, (turnsAheadOf(position, pace) * share) / (1 - share))
}

const SURE_TURNS = 3
/** Of the songs further down. A pace learnt from calls has the no-shows in it already. */
const DROP_OUT = { byCalls: 0.05, byStage: 0.15 }

/** How many of the songs ahead will be sung first, once some have cancelled, left or not shown. */
function likelyTurns(position: number, pace: Pace): number {
  const ahead = turnsAheadOf(position, pace)
  const share = pace.callsAhead ? DROP_OUT.byStage : DROP_OUT.byCalls
  return ahead - Math.max(0, ahead - SURE_TURNS) * share
}

export function estimateWait(position: number, pace: Pace, now: number): WaitEstimate {
  const { turnLength, currentTurnAt, callsAhead, singingSince = null } = pace
  const resumesAt = Math.max(now, pace.breakEndsAt ?? now)
  const endOf = (start: number): number => Math.max(resumesAt, Math.min(start, now) + turnLength)
  const stageFreeAt = singingSince === null ? resumesAt : endOf(singingSince)
  // In the other rhythm, whoever is up may be half way through their song.
  const hasYetToSing = callsAhead || resumesAt > now
  const firstSongAt =
    currentTurnAt === null
      ? stageFreeAt
      : hasYetToSing
        ? stageFreeAt + turnLength
        : endOf(currentTurnAt)

  const ahead = likelyTurns(position, pace) * turnLength
  const dropOutSec = Math.round((turnsAheadOf(position, pace) * turnLength - ahead) / SECOND)
  const newcomers = newcomerTurns(position, pace)
  const songAt = firstSongAt + ahead + newcomers * turnLength
  const lead = callsAhead ? Math.min(turnLength, songAt - resumesAt) : 0
  // With nobody up, the first call is one song nearer.
  const shortestWait =
    callsAhead && currentTurnAt === null ? Math.max(0, ahead - turnLength) : ahead
  return {
    expectedAt: toInstant(Math.round(songAt - lead)),
    shortestWaitSec: Math.round(shortestWait / SECOND),
    ...(lead > 0 && { leadSec: Math.round(lead / SECOND) }),
    ...(dropOutSec > 0 && { dropOutSec }),
    ...(newcomers > 0 && { maySlip: true }),
  }
}
