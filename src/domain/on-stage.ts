// Who is singing, and the break. Each ends by the clock, so that a screen which is cut off stays true.
import type { Call, SongRequest } from './request'
import { MINUTE, type Instant } from './time'

/** No song is this long: the host has stopped tapping. */
export const ON_STAGE_FOR = 15 * MINUTE

export const LONGEST_BREAK_MIN = 120

export const isStillAhead = (end: Instant | undefined, now: number): end is Instant =>
  end !== undefined && now < Date.parse(end)

export const isOnStage = (request: Pick<SongRequest, 'onStageUntil'>, now: number): boolean =>
  isStillAhead(request.onStageUntil, now)

/** Whether the called singer has the rest of somebody's song to get to the stage. */
export const isSongAhead = (
  call: Pick<Call, 'calledAt' | 'songAhead'> | null,
  now: number,
): boolean => call?.songAhead === true && now < Date.parse(call.calledAt) + ON_STAGE_FOR
