import type { UseQueryResult } from '@tanstack/react-query'
import { MINUTE, SECOND, type Instant } from '@domain/time'
import type { Session, Tonight, Venue } from '@domain/venue'
import { fetchTonight } from '../calls/sessions'
import { fetchMyVenues, fetchVenue } from '../calls/venues'
import { http } from '../client'
import { declareQuery, useDeclared, type DeclaredQuery } from '../declare-query'
import { keys } from '../keys'

export const HOST_REFRESH_EVERY = 15 * SECOND

const sessionChangesAt = (session: Session | null): Instant[] =>
  session ? [session.opensAt, session.closesAt] : []

export const venueChangesAt = ({ session }: Venue): Instant[] => sessionChangesAt(session)

export const venueQuery = (venueId: string): DeclaredQuery<Venue> =>
  declareQuery({
    key: keys.venue(venueId),
    fetch: () => fetchVenue(http, venueId),
    refresh: { on: [{ type: 'venue', venueId }], instants: venueChangesAt, everyMs: MINUTE },
    stored: true,
  })

export const myVenuesQuery = declareQuery({
  key: keys.myVenues,
  fetch: () => fetchMyVenues(http),
  refresh: {
    on: [{ type: 'venue' }],
    instants: venues => venues.flatMap(venueChangesAt),
    everyMs: MINUTE,
  },
  stored: true,
})

export const tonightQuery = (venueId: string): DeclaredQuery<Tonight> =>
  declareQuery({
    key: keys.tonight(venueId),
    fetch: () => fetchTonight(http, venueId),
    refresh: {
      on: [{ type: 'queue' }, { type: 'venue', venueId }, { type: 'plan' }],
      instants: ({ session, next }) => [session, next].flatMap(sessionChangesAt),
      everyMs: HOST_REFRESH_EVERY,
    },
    stored: true,
  })

export const useVenue = (venueId: string): UseQueryResult<Venue> => useDeclared(venueQuery(venueId))

export const useMyVenues = (): UseQueryResult<Venue[]> => useDeclared(myVenuesQuery)

export const useTonight = (venueId: string): UseQueryResult<Tonight> =>
  useDeclared(tonightQuery(venueId))
