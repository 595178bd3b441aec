import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query'
import { blurPosition } from '@domain/map/nearby'
import { HOUR, MINUTE } from '@domain/time'
import { MAX_TOWN_QUERY_LENGTH, type FoundTown, type Timezone, type Town } from '@domain/town'
import type { Coordinates } from '@domain/venue'
import { http } from '@app/api/client'
import { declareQuery, useDeclared } from '@app/api/declare-query'
import { fetchPlacesAround, fetchTimezones, searchPlaces } from './api'
import { placeKeys } from './keys'

/** Towns do not move, and what someone looked at is not worth keeping. */
const SHORT_LIVED = { refresh: 'never changes', stored: false, gcTime: 10 * MINUTE } as const

export const usePlaceSearch = (words: string): UseQueryResult<FoundTown[]> =>
  useDeclared(
    declareQuery({
      ...SHORT_LIVED,
      key: placeKeys.placeSearch(words),
      fetch: () => searchPlaces(http, words.slice(0, MAX_TOWN_QUERY_LENGTH)),
    }),
    { enabled: words !== '', placeholderData: words === '' ? [] : keepPreviousData },
  )

export function usePlacesAround(centre: Coordinates, radiusKm: number): UseQueryResult<Town[]> {
  const blurred = blurPosition(centre)
  const wholeKm = Math.ceil(radiusKm)
  return useDeclared(
    declareQuery({
      ...SHORT_LIVED,
      key: placeKeys.placesAround(blurred, wholeKm),
      fetch: () => fetchPlacesAround(http, blurred, wholeKm),
    }),
    { placeholderData: keepPreviousData },
  )
}

/** Each zone comes with its present offset, which changes with the seasons. */
const timezonesQuery = declareQuery({
  key: placeKeys.timezones,
  fetch: () => fetchTimezones(http),
  refresh: { everyMs: HOUR },
  stored: true,
  staleTime: HOUR,
})

export const useTimezones = (): UseQueryResult<Timezone[]> => useDeclared(timezonesQuery)
