// Who is singing, and the break. Each ends by the clock, so that a screen which is cut off stays true.
import type { Call, SongRequest } from './request'
import { describeInstant, MINUTE, type Instant, type TimeStyle } from './time'
import type { Venue } from './venue'
import { describeMinutes } from './wording'

/** No song is this long: the host has stopped tapping. */
export const ON_STAGE_FOR = 15 * MINUTE

export const LONGEST_BREAK_MIN = 120

export const isStillAhead = (end: Instant | undefined, now: number): end is Instant =>
  end !== undefined && now < Date.parse(end)

/** The host's screen shows a singer on stage before the server has given that an end. */
export const isOnStage = (
  { onStage, onStageUntil }: Pick<SongRequest, 'onStage' | 'onStageUntil'>,
  now: number,
): boolean => onStage === true && (!onStageUntil || isStillAhead(onStageUntil, now))

/** Whether the called singer has the rest of somebody's song to get to the stage. */
const isSongAhead = (call: Pick<Call, 'calledAt' | 'songAhead'> | null, now: number): boolean =>
  call?.songAhead === true && now < Date.parse(call.calledAt) + ON_STAGE_FOR

export const describeBreakUntil = (clock: string): string => `On a break until ${clock}`

/** Null unless a break is on. */
export function describeBreak(
  venue: Pick<Venue, 'session' | 'utcOffsetMin'> & TimeStyle,
  now: number,
): string | null {
  const endsAt = venue.session?.breakEndsAt
  if (!isStillAhead(endsAt, now)) return null
  return describeBreakUntil(describeInstant(endsAt, venue.utcOffsetMin, venue))
}

export const describeReturn = (breakEndsAt: Instant, now: number): string =>
  `Back in ${describeMinutes(Math.ceil((Date.parse(breakEndsAt) - now) / MINUTE))}`

export const AFTER_THIS_SONG = 'You sing after this song.'

/** What a called singer still has to wait for. Null when they are wanted now. */
export function describeDelay(
  call: Pick<Call, 'calledAt' | 'songAhead' | 'breakEndsAt'> | null,
  now: number,
): string | null {
  if (isStillAhead(call?.breakEndsAt, now)) return 'You sing first after the break.'
  return isSongAhead(call, now) ? AFTER_THIS_SONG : null
}
