import type { List } from '@domain/api'
import type { CalendarNight } from '@domain/calendar'
import type {
  ComingNight,
  Coordinates,
  DatedNightInput,
  NewVenue,
  NightsQuery,
  Venue,
  VenueInput,
} from '@domain/venue'
import { itemsOf, pathTo, type Http } from '@app/api/http'

export const fetchVenue = (http: Http, venueId: string): Promise<Venue> =>
  http.get(pathTo('/venues/:id', venueId))

export const fetchMyVenues = (http: Http): Promise<Venue[]> =>
  itemsOf(http.get('/venues', { mine: 1 }))

export async function fetchVenuesNear(
  http: Http,
  { lat, lng }: Coordinates,
  radiusKm: number,
): Promise<Venue[]> {
  const venues: Venue[] = []
  let next: number | undefined
  do {
    const page: List<Venue> = await http.get('/venues', { lat, lng, radiusKm, next })
    venues.push(...page.items)
    next = page.next === undefined ? undefined : Number(page.next)
  } while (next !== undefined)
  return venues
}

export const createVenue = (http: Http, venue: NewVenue): Promise<Venue> =>
  http.post('/venues', venue)

export const changeVenue = (
  http: Http,
  venueId: string,
  change: Partial<VenueInput>,
): Promise<Venue> => http.patch(pathTo('/venues/:id', venueId), change)

export const deleteVenue = (http: Http, venueId: string): Promise<unknown> =>
  http.delete(pathTo('/venues/:id', venueId))

/** `start` names one night of the date. Without it, all are meant. */
export const skipNight = (
  http: Http,
  venueId: string,
  date: string,
  start?: string,
): Promise<Venue> =>
  http.put(pathTo('/venues/:id/skips/:date', venueId, date), undefined, { params: { start } })

export const unskipNight = (
  http: Http,
  venueId: string,
  date: string,
  start?: string,
): Promise<Venue> =>
  http.delete(pathTo('/venues/:id/skips/:date', venueId, date), undefined, { params: { start } })

export const setDatedNight = (
  http: Http,
  venueId: string,
  date: string,
  night: DatedNightInput,
): Promise<Venue> => http.put(pathTo('/venues/:id/dates/:date', venueId, date), night)

export const clearDatedNights = (http: Http, venueId: string, date: string): Promise<Venue> =>
  http.delete(pathTo('/venues/:id/dates/:date', venueId, date))

export const fetchCalendar = (http: Http, days?: number): Promise<CalendarNight[]> =>
  itemsOf(http.get('/calendar', { days }))

/** As iCalendar text. */
export const exportCalendar = (http: Http): Promise<string> => http.get('/calendar/export', {})

/** The next nights that some hours would give, saved or not. */
export const previewNights = (http: Http, query: NightsQuery): Promise<ComingNight[]> =>
  itemsOf(http.post('/nights', query))
