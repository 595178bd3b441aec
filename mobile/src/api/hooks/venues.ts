import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { SECOND } from '@domain/time'
import type { Tonight, Venue } from '@domain/venue'
import { fetchTonight } from '../calls/sessions'
import { fetchMyVenues, fetchVenue } from '../calls/venues'
import { http } from '../client'
import { keys } from '../keys'

export const HOST_REFRESH_EVERY = 15 * SECOND

export const useVenue = (venueId: string): UseQueryResult<Venue> =>
  useQuery({ queryKey: keys.venue(venueId), queryFn: () => fetchVenue(http, venueId) })

export const useMyVenues = (): UseQueryResult<Venue[]> =>
  useQuery({ queryKey: keys.myVenues, queryFn: () => fetchMyVenues(http) })

export const useTonight = (venueId: string): UseQueryResult<Tonight> =>
  useQuery({
    queryKey: keys.tonight(venueId),
    queryFn: () => fetchTonight(http, venueId),
    refetchInterval: HOST_REFRESH_EVERY,
  })
