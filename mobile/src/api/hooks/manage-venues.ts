import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { MINUTE } from '@domain/time'
import type { Night, NightsQuery, Venue, VenueInput } from '@domain/venue'
import {
  changeVenue,
  createVenue,
  deleteVenue,
  previewNights,
  skipNight,
  unskipNight,
} from '../calls/venues'
import { http } from '../client'
import { keys } from '../keys'
import { queryClient } from '../query-client'
import { useWrite, type Write } from './use-write'

const REFRESHES = [keys.venues, keys.nights]

/** Puts a reply where the next screen reads it, so that it never shows the venue as it was. */
function remember(venue: Venue): Venue {
  queryClient.setQueryData(keys.venue(venue.id), venue)
  queryClient.setQueryData<Venue[]>(keys.myVenues, venues =>
    venues?.some(({ id }) => id === venue.id)
      ? venues.map(old => (old.id === venue.id ? venue : old))
      : venues && [...venues, venue],
  )
  return venue
}

/** With no id, it adds a venue. */
export const useSaveVenue = (venueId: string | undefined): Write<VenueInput, Venue> =>
  useWrite(
    (input: VenueInput) =>
      (venueId ? changeVenue(http, venueId, input) : createVenue(http, input)).then(remember),
    REFRESHES,
  )

export const useSwitchVenue = (venueId: string): Write<boolean, Venue> =>
  useWrite((active: boolean) => changeVenue(http, venueId, { active }).then(remember), REFRESHES)

export const useDeleteVenue = (venueId: string): Write<void, void> =>
  useWrite(async () => {
    await deleteVenue(http, venueId)
    queryClient.setQueryData<Venue[]>(keys.myVenues, venues =>
      venues?.filter(({ id }) => id !== venueId),
    )
  }, REFRESHES)

export const useNightOff = (venueId: string, date: string): Write<boolean, Venue> =>
  useWrite(
    (off: boolean) => (off ? skipNight : unskipNight)(http, venueId, date).then(remember),
    REFRESHES,
  )

/** The last answer stays on screen while the next one is fetched, so that nothing jumps. */
export const useNightsPreview = (query: NightsQuery): UseQueryResult<Night[]> =>
  useQuery({
    queryKey: ['nights-preview', query],
    queryFn: () => previewNights(http, query),
    placeholderData: keepPreviousData,
    staleTime: MINUTE,
    gcTime: MINUTE,
    meta: { persist: false },
  })
