import type { UseQueryResult } from '@tanstack/react-query'
import { useMemo } from 'react'
import { areaOf } from '@domain/map/areas'
import { blurPosition, BLURRED_RADIUS_KM, venuesNear, type NearbyVenue } from '@domain/map/nearby'
import { MINUTE } from '@domain/time'
import type { Coordinates, Venue } from '@domain/venue'
import { http } from '@app/api/client'
import { declareQuery, useDeclared, type DeclaredQuery } from '@app/api/declare-query'
import { useOnline } from '@app/api/online'
import { queryClient } from '@app/api/query-client'
import { fetchVenuesNear } from '@app/venues/api'
import { venueKeys } from '@app/venues/keys'

/** Where a search is made from: a town, or with no name, the device. */
export interface Origin extends Coordinates {
  name?: string
}

interface Search {
  origin: Origin
  venues: Venue[]
}

export const nearbyQuery = (blurred: Origin | undefined): DeclaredQuery<Search> =>
  declareQuery({
    key: venueKeys.venuesNear(blurred),
    async fetch() {
      const venues = await fetchVenuesNear(http, blurred!, BLURRED_RADIUS_KM)
      queryClient.removeQueries({
        queryKey: venueKeys.venueSearches,
        type: 'inactive',
        fetchStatus: 'idle',
      })
      return { origin: blurred!, venues }
    },
    refresh: { on: [{ type: 'map', area: blurred && areaOf(blurred) }], everyMs: MINUTE },
    stored: true,
  })

interface Nearby extends Pick<UseQueryResult, 'error' | 'refetch'> {
  origin: Origin | undefined
  data: NearbyVenue[] | undefined
}

/**
 * The venues in range of `wanted`, or without it, of the last search. Only that last search is
 * kept: it is what shows offline, and older ones would be a trail of where someone has been.
 */
export function useNearbyVenues(wanted: Origin | undefined, isVisible: boolean): Nearby {
  const online = useOnline()
  const last = queryClient
    .getQueriesData<Search>({ queryKey: venueKeys.venueSearches })
    .find(([, data]) => data)?.[1]
  const origin = wanted ?? last?.origin
  const blurred = origin && { ...blurPosition(origin), name: origin.name }

  const { data, error, refetch } = useDeclared(nearbyQuery(blurred), {
    enabled: blurred !== undefined && isVisible,
  })

  const venues = useMemo(() => {
    if (!origin) return undefined
    if (data) return venuesNear(data.venues, origin)
    // A search from elsewhere cannot prove that nothing is here.
    const known = last && !online ? venuesNear(last.venues, origin) : []
    return known.length > 0 ? known : undefined
  }, [origin, data, last, online])

  return { origin, data: venues, error, refetch }
}
