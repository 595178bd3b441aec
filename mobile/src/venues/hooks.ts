import type { UseQueryResult } from '@tanstack/react-query'
import { MINUTE } from '@domain/time'
import type { Venue } from '@domain/venue'
import { http } from '@app/api/client'
import { declareQuery, useDeclared, type DeclaredQuery } from '@app/api/declare-query'
import { fetchMyVenues, fetchVenue } from './api'
import { venueKeys } from './keys'

// The server announces what its clock does to a venue. The minute is for when events cannot get through.
export const venueQuery = (venueId: string): DeclaredQuery<Venue> =>
  declareQuery({
    key: venueKeys.venue(venueId),
    fetch: () => fetchVenue(http, venueId),
    refresh: { on: [{ type: 'venue', venueId }], everyMs: MINUTE },
    stored: true,
  })

export const myVenuesQuery = declareQuery({
  key: venueKeys.myVenues,
  fetch: () => fetchMyVenues(http),
  refresh: { on: [{ type: 'venue' }], everyMs: MINUTE },
  stored: true,
})

export const useVenue = (venueId: string): UseQueryResult<Venue> => useDeclared(venueQuery(venueId))

export const useMyVenues = (): UseQueryResult<Venue[]> => useDeclared(myVenuesQuery)
