import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { blurPosition } from '@domain/map/nearby'
import { MAX_PLACE_QUERY_LENGTH, type FoundPlace, type Place, type Timezone } from '@domain/place'
import { HOUR, MINUTE } from '@domain/time'
import type { Coordinates } from '@domain/venue'
import { fetchPlacesAround, fetchTimezones, searchPlaces } from '../calls/places'
import { http } from '../client'

/** Towns do not move, and what someone looked at is not worth keeping. */
const PASSING = {
  staleTime: Infinity,
  gcTime: 10 * MINUTE,
  placeholderData: keepPreviousData,
  meta: { persist: false },
}

export const usePlaceSearch = (words: string): UseQueryResult<FoundPlace[]> =>
  useQuery({
    ...PASSING,
    queryKey: ['places', 'search', words],
    queryFn: () => searchPlaces(http, words.slice(0, MAX_PLACE_QUERY_LENGTH)),
    enabled: words !== '',
    placeholderData: words === '' ? [] : keepPreviousData,
  })

export function usePlacesAround(centre: Coordinates, radiusKm: number): UseQueryResult<Place[]> {
  const blurred = blurPosition(centre)
  const wholeKm = Math.ceil(radiusKm)
  return useQuery({
    ...PASSING,
    queryKey: ['places', 'around', blurred, wholeKm],
    queryFn: () => fetchPlacesAround(http, blurred, wholeKm),
  })
}

export const useTimezones = (): UseQueryResult<Timezone[]> =>
  useQuery({ queryKey: ['timezones'], queryFn: () => fetchTimezones(http), staleTime: HOUR })
