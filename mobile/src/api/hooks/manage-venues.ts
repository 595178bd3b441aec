import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query'
import { useRef } from 'react'
import { MINUTE } from '@domain/time'
import type { Night, NightsQuery, Venue, VenueInput } from '@domain/venue'
import {
  changeVenue,
  createVenue,
  deleteVenue,
  fetchMyVenues,
  previewNights,
  skipNight,
  unskipNight,
} from '../calls/venues'
import { http } from '../client'
import { declareQuery, useDeclared } from '../declare-query'
import type { ApiError } from '../http'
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

async function findAdded({ name, lat, lng }: VenueInput): Promise<string | undefined> {
  const venues = await fetchMyVenues(http)
  return venues.find(venue => venue.name === name && venue.lat === lat && venue.lng === lng)?.id
}

/** With no id, it adds a venue: only one, even when a first try arrived and its reply was lost. */
export function useSaveVenue(venueId: string | undefined): Write<VenueInput, Venue> {
  const unanswered = useRef<VenueInput>(null)
  return useWrite(async (input: VenueInput) => {
    const id = venueId ?? (unanswered.current && (await findAdded(unanswered.current)))
    if (id) return remember(await changeVenue(http, id, input))
    return createVenue(http, input).then(remember, (error: ApiError) => {
      if (error.status === null) unanswered.current = input
      throw error
    })
  }, REFRESHES)
}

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
  useDeclared(
    declareQuery({
      key: keys.nightsPreview(query),
      fetch: () => previewNights(http, query),
      refresh: { instants: nights => nights.map(night => night.closesAt), everyMs: MINUTE },
      stored: false,
      staleTime: MINUTE,
      gcTime: MINUTE,
    }),
    { placeholderData: keepPreviousData },
  )
