import { HOUR } from '@domain/time'
import type { Venue } from '@domain/venue'

export interface VenueChoice {
  venueId: string | null
  at: number
}

/** Long enough to plan at one venue, or to reopen a night, and short of the next evening. */
const CHOICE_HOLDS_FOR = 2 * HOUR

export const stillHolds = ({ at }: VenueChoice, now: number): boolean => now - at < CHOICE_HOLDS_FOR

export const isOn = ({ session }: Venue): boolean => session?.state === 'open'

const opensAt = ({ session }: Venue): number => Date.parse(session!.opensAt)

/**
 * The venue that is on now, or else next. The host's own pick holds for a while, until another
 * night opens. So does the one last `shown`, so that closing or skipping does not switch venues.
 */
export function venueToShow(
  venues: Venue[],
  picked: VenueChoice,
  shown: VenueChoice | null,
  now: number,
): Venue | undefined {
  const byId = (choice: VenueChoice | null): Venue | undefined =>
    venues.find(({ id }) => id === choice?.venueId)
  const running = venues.filter(isOn)
  const isPickFresh = stillHolds(picked, now) && !running.some(venue => opensAt(venue) > picked.at)
  const coming = venues.filter(venue => venue.session && !venue.hiddenBy)
  return (
    (isPickFresh ? byId(picked) : undefined) ??
    [byId(picked), byId(shown), ...running].find(venue => venue && isOn(venue)) ??
    (shown && stillHolds(shown, now) ? byId(shown) : undefined) ??
    coming.sort((first, second) => opensAt(first) - opensAt(second)).at(0) ??
    byId(picked) ??
    venues.find(({ active }) => active) ??
    venues.at(0)
  )
}
