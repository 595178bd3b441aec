import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query'
import { useMemo } from 'react'
import { blurPosition, BLURRED_RADIUS_KM, venuesNear, type NearbyVenue } from '@domain/map/nearby'
import { MINUTE } from '@domain/time'
import type { Coordinates, Venue } from '@domain/venue'
import { useOnline } from '../../state/connection'
import { fetchVenuesNear } from '../calls/venues'
import { http } from '../client'
import { keys } from '../keys'

/** Where a search is made from: a town, or with no name, the device. */
export interface Origin extends Coordinates {
  name?: string
}

interface Search {
  origin: Origin
  venues: Venue[]
}

const SEARCHES = [...keys.venues, 'near']

interface Nearby extends Pick<UseQueryResult, 'error' | 'refetch'> {
  origin: Origin | undefined
  data: NearbyVenue[] | undefined
}

/**
 * The venues in range of `wanted`, or without it, of the last search. Only that last search is
 * kept: it is what shows offline, and older ones would be a trail of where someone has been.
 */
export function useNearbyVenues(wanted: Origin | undefined, isVisible: boolean): Nearby {
  const client = useQueryClient()
  const online = useOnline()
  const last = client.getQueriesData<Search>({ queryKey: SEARCHES }).find(([, data]) => data)?.[1]
  const origin = wanted ?? last?.origin
  const blurred = origin && { ...blurPosition(origin), name: origin.name }

  const { data, error, refetch } = useQuery({
    queryKey: [...SEARCHES, blurred],
    queryFn: async (): Promise<Search> => {
      const venues = await fetchVenuesNear(http, blurred!, BLURRED_RADIUS_KM)
      client.removeQueries({ queryKey: SEARCHES, type: 'inactive', fetchStatus: 'idle' })
      return { origin: blurred!, venues }
    },
    enabled: blurred !== undefined && isVisible,
    refetchInterval: MINUTE,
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
