import type { List } from '@domain/api'
import type {
  ComingNight,
  Coordinates,
  NewVenue,
  NightsQuery,
  Venue,
  VenueInput,
} from '@domain/venue'
import { itemsOf, type Http } from '@app/api/http'

export const fetchVenue = (http: Http, venueId: string): Promise<Venue> =>
  http.get(`/venues/${encodeURIComponent(venueId)}`)

export const fetchMyVenues = (http: Http): Promise<Venue[]> =>
  itemsOf(http.get('/venues', { mine: 1 }))

export async function fetchVenuesNear(
  http: Http,
  { lat, lng }: Coordinates,
  radiusKm: number,
): Promise<Venue[]> {
  const venues: Venue[] = []
  let next: string | undefined
  do {
    const page: List<Venue> = await http.get('/venues', { lat, lng, radiusKm, next })
    venues.push(...page.items)
    next = page.next
  } while (next !== undefined)
  return venues
}

export const createVenue = (http: Http, venue: NewVenue): Promise<Venue> =>
  http.post('/venues', venue)

export const changeVenue = (
  http: Http,
  venueId: string,
  change: Partial<VenueInput>,
): Promise<Venue> => http.patch(`/venues/${venueId}`, change)

export const deleteVenue = (http: Http, venueId: string): Promise<unknown> =>
  http.delete(`/venues/${venueId}`)

export const skipNight = (http: Http, venueId: string, date: string): Promise<Venue> =>
  http.put(`/venues/${venueId}/skips/${date}`)

export const unskipNight = (http: Http, venueId: string, date: string): Promise<Venue> =>
  http.delete(`/venues/${venueId}/skips/${date}`)

/** The next nights that some hours would give, saved or not. */
export const previewNights = (http: Http, query: NightsQuery): Promise<ComingNight[]> =>
  itemsOf(http.post('/nights', query))
