// What every write to a venue does with its reply, or without one.
import type { Venue } from '@domain/venue'
import { http } from '@app/api/client'
import { keyGroups } from '@app/api/keys'
import { queryClient } from '@app/api/query-client'
import { fetchVenue } from './api'
import { venueKeys } from './keys'

export const REFRESHES = [keyGroups.venues, keyGroups.nights]

/** Puts a reply where the next screen reads it, so that it never shows the venue as it was. */
export function remember(venue: Venue): Venue {
  queryClient.setQueryData(venueKeys.venue(venue.id), venue)
  queryClient.setQueryData<Venue[]>(venueKeys.myVenues, venues =>
    venues?.some(({ id }) => id === venue.id)
      ? venues.map(old => (old.id === venue.id ? venue : old))
      : venues && [...venues, venue],
  )
  return venue
}

/** After a lost reply: the venue, if the change shows in it. */
export async function findChanged(
  venueId: string,
  isDone: (venue: Venue) => boolean,
): Promise<Venue | undefined> {
  const venue = await fetchVenue(http, venueId)
  return isDone(venue) ? remember(venue) : undefined
}
