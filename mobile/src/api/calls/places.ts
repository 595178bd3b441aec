import type { List } from '@domain/api'
import type { FoundPlace, Place, Timezone } from '@domain/place'
import type { Coordinates } from '@domain/venue'
import type { Http } from '../http'

export const searchPlaces = async (http: Http, words: string): Promise<FoundPlace[]> =>
  (await http.get<List<FoundPlace>>('/places', { q: words })).items

/** The largest first. */
export const fetchPlacesAround = async (
  http: Http,
  { lat, lng }: Coordinates,
  radiusKm: number,
): Promise<Place[]> => (await http.get<List<Place>>('/places/around', { lat, lng, radiusKm })).items

export const fetchTimezones = async (http: Http): Promise<Timezone[]> =>
  (await http.get<List<Timezone>>('/timezones')).items
