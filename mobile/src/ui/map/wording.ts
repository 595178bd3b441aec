import { NEARBY_RADIUS_KM } from '@domain/venue'
import { counted } from '@domain/wording'

export const LOCATION_BANNERS = {
  denied: {
    title: 'Location is off',
    message: 'The map cannot centre on you. Search for a town, or allow location in your settings.',
  },
  unavailable: {
    title: 'Your position could not be found',
    message: 'Search for a town to see the karaoke there.',
  },
}

/** "3 venues within 25 km of Leeds". */
export function describeSearch(count: number, town: string | undefined, isHere: boolean): string {
  const from = town ?? (isHere ? 'you' : 'where you last were')
  return `${count === 0 ? 'Nothing' : counted(count, 'venue')} within ${NEARBY_RADIUS_KM} km of ${from}`
}
