import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query'
import { blurPosition } from '@domain/map/nearby'
import { MAX_TOWN_QUERY_LENGTH, type FoundTown, type Town, type Timezone } from '@domain/town'
import { HOUR, MINUTE } from '@domain/time'
import type { Coordinates } from '@domain/venue'
import { fetchPlacesAround, fetchTimezones, searchPlaces } from '../calls/places'
import { http } from '../client'
import { declareQuery, useDeclared } from '../declare-query'
import { keys } from '../keys'

/** Towns do not move, and what someone looked at is not worth keeping. */
const PASSING = { refresh: 'never changes', stored: false, gcTime: 10 * MINUTE } as const

export const usePlaceSearch = (words: string): UseQueryResult<FoundTown[]> =>
  useDeclared(
    declareQuery({
      ...PASSING,
      key: keys.placeSearch(words),
      fetch: () => searchPlaces(http, words.slice(0, MAX_TOWN_QUERY_LENGTH)),
    }),
    { enabled: words !== '', placeholderData: words === '' ? [] : keepPreviousData },
  )

export function usePlacesAround(centre: Coordinates, radiusKm: number): UseQueryResult<Town[]> {
  const blurred = blurPosition(centre)
  const wholeKm = Math.ceil(radiusKm)
  return useDeclared(
    declareQuery({
      ...PASSING,
      key: keys.placesAround(blurred, wholeKm),
      fetch: () => fetchPlacesAround(http, blurred, wholeKm),
    }),
    { placeholderData: keepPreviousData },
  )
}

/** Each zone comes with its present offset, which changes with the seasons. */
const timezonesQuery = declareQuery({
  key: keys.timezones,
  fetch: () => fetchTimezones(http),
  refresh: { everyMs: HOUR },
  stored: true,
  staleTime: HOUR,
})

export const useTimezones = (): UseQueryResult<Timezone[]> => useDeclared(timezonesQuery)
