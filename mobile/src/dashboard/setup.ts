import { DAY } from '@domain/time'
import type { Venue } from '@domain/venue'

/** The last two steps are suggested only to a new venue: another device cannot know of them. */
const SUGGESTED_FOR = 7 * DAY

export const STEP_NAMES = ['venue', 'songs', 'poster', 'phones'] as const
export type StepName = (typeof STEP_NAMES)[number]

interface Progress {
  venue: Pick<Venue, 'id' | 'createdAt'> | undefined
  songCount: number
  postersSeen: string[]
  isPhonesStepOver: boolean
  now: number
}

export const isNewVenue = (venue: Pick<Venue, 'createdAt'>, now: number): boolean =>
  now - Date.parse(venue.createdAt) <= SUGGESTED_FOR

/** What a new host has still to do, in the order to do it. */
export function stepsLeft(progress: Progress): StepName[] {
  const { venue, songCount, postersSeen, isPhonesStepOver, now } = progress
  const isSettled = venue !== undefined && !isNewVenue(venue, now)
  const done: Record<StepName, boolean> = {
    venue: venue !== undefined,
    songs: songCount > 0,
    poster: isSettled || (venue !== undefined && postersSeen.includes(venue.id)),
    phones: isSettled || (venue !== undefined && isPhonesStepOver),
  }
  return STEP_NAMES.filter(step => !done[step])
}
