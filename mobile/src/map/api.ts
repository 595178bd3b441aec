import type { FoundTown, Timezone, Town } from '@domain/town'
import type { Coordinates } from '@domain/venue'
import { itemsOf, type Http } from '@app/api/http'

export const searchPlaces = (http: Http, words: string): Promise<FoundTown[]> =>
  itemsOf(http.get('/places', { q: words }))

/** The largest first. */
export const fetchPlacesAround = (
  http: Http,
  { lat, lng }: Coordinates,
  radiusKm: number,
): Promise<Town[]> => itemsOf(http.get('/places/around', { lat, lng, radiusKm }))

export const fetchTimezones = (http: Http): Promise<Timezone[]> => itemsOf(http.get('/timezones'))
