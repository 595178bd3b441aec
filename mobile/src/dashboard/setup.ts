import { DAY } from '@domain/time'
import type { Venue } from '@domain/venue'

/** The poster is suggested only to a new venue: another device cannot know that it was printed. */
const POSTER_SUGGESTED_FOR = 7 * DAY

export const STEP_NAMES = ['venue', 'songs', 'poster'] as const
export type StepName = (typeof STEP_NAMES)[number]

interface Progress {
  venue: Pick<Venue, 'id' | 'createdAt'> | undefined
  songCount: number
  postersSeen: string[]
  now: number
}

/** What a new host has still to do, in the order to do it. */
export function stepsLeft({ venue, songCount, postersSeen, now }: Progress): StepName[] {
  const done: Record<StepName, boolean> = {
    venue: venue !== undefined,
    songs: songCount > 0,
    poster:
      venue !== undefined &&
      (postersSeen.includes(venue.id) || now - Date.parse(venue.createdAt) > POSTER_SUGGESTED_FOR),
  }
  return STEP_NAMES.filter(step => !done[step])
}
