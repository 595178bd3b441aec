import type { UseQueryResult } from '@tanstack/react-query'
import { MINUTE, SECOND } from '@domain/time'
import type { Tonight, Venue } from '@domain/venue'
import { fetchTonight } from '../calls/sessions'
import { fetchMyVenues, fetchVenue } from '../calls/venues'
import { http } from '../client'
import { declareQuery, useDeclared, type DeclaredQuery } from '../declare-query'
import { keys } from '../keys'

export const HOST_REFRESH_EVERY = 15 * SECOND

// The server announces what its clock does to a venue. The minute is for when events cannot get through.
export const venueQuery = (venueId: string): DeclaredQuery<Venue> =>
  declareQuery({
    key: keys.venue(venueId),
    fetch: () => fetchVenue(http, venueId),
    refresh: { on: [{ type: 'venue', venueId }], everyMs: MINUTE },
    stored: true,
  })

export const myVenuesQuery = declareQuery({
  key: keys.myVenues,
  fetch: () => fetchMyVenues(http),
  refresh: { on: [{ type: 'venue' }], everyMs: MINUTE },
  stored: true,
})

export const tonightQuery = (venueId: string): DeclaredQuery<Tonight> =>
  declareQuery({
    key: keys.tonight(venueId),
    fetch: () => fetchTonight(http, venueId),
    refresh: {
      on: [{ type: 'queue' }, { type: 'venue', venueId }, { type: 'plan' }],
      instants: tonight => [tonight.changesAt],
      everyMs: HOST_REFRESH_EVERY,
    },
    stored: true,
  })

export const useVenue = (venueId: string): UseQueryResult<Venue> => useDeclared(venueQuery(venueId))

export const useMyVenues = (): UseQueryResult<Venue[]> => useDeclared(myVenuesQuery)

export const useTonight = (venueId: string): UseQueryResult<Tonight> =>
  useDeclared(tonightQuery(venueId))
