import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query'
import { useState } from 'react'
import { weekOf } from '@domain/slots'
import { MINUTE } from '@domain/time'
import type { ComingNight, NightsQuery, Venue, VenueInput } from '@domain/venue'
import { http } from '@app/api/client'
import { declareQuery, useDeclared } from '@app/api/declare-query'
import { queryClient } from '@app/api/query-client'
import { useWrite, type Write } from '@app/api/write'
import { includesChanges } from '@app/lib/changes'
import { newId } from '@app/lib/new-id'
import {
  changeVenue,
  createVenue,
  deleteVenue,
  fetchMyVenues,
  previewNights,
} from '@app/venues/api'
import { venueKeys } from '@app/venues/keys'
import { findChanged, REFRESHES, remember } from '@app/venues/saved-venue'

function isSaved(venue: Venue, { hours, ...fields }: Partial<VenueInput>): boolean {
  const saved = { ...venue, hours: weekOf(venue.hours) }
  return includesChanges(saved, hours ? { ...fields, hours: weekOf(hours) } : fields)
}

/** One form adds one venue, however often it is sent. */
export function useAddVenue(): Write<VenueInput, Venue> {
  const [retryKey] = useState(newId)
  return useWrite(
    (input: VenueInput) => createVenue(http, { ...input, retryKey }).then(remember),
    REFRESHES,
    async input => {
      // One beyond the allowance is saved switched off.
      const added = (await fetchMyVenues(http)).find(venue =>
        isSaved(venue, { ...input, active: venue.active }),
      )
      return added && remember(added)
    },
  )
}

export const useChangeVenue = (venueId: string): Write<Partial<VenueInput>, Venue> =>
  useWrite(
    (change: Partial<VenueInput>) => changeVenue(http, venueId, change).then(remember),
    REFRESHES,
    change => findChanged(venueId, venue => isSaved(venue, change)),
  )

export const useDeleteVenue = (venueId: string): Write<void, null> =>
  useWrite(
    async () => {
      await deleteVenue(http, venueId)
      queryClient.setQueryData<Venue[]>(venueKeys.myVenues, venues =>
        venues?.filter(({ id }) => id !== venueId),
      )
      return null
    },
    REFRESHES,
    async () => ((await fetchMyVenues(http)).some(({ id }) => id === venueId) ? undefined : null),
  )

/** The last answer stays on screen while the next one is fetched, so that nothing jumps. */
export const useNightsPreview = (query: NightsQuery): UseQueryResult<ComingNight[]> =>
  useDeclared(
    declareQuery({
      key: venueKeys.nightsPreview(query),
      fetch: () => previewNights(http, query),
      refresh: { instants: nights => nights.map(night => night.closesAt), everyMs: MINUTE },
      stored: false,
      staleTime: MINUTE,
      gcTime: MINUTE,
    }),
    { placeholderData: keepPreviousData },
  )
