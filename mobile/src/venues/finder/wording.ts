import { formatDistance, type DistanceUnit } from '@domain/map/nearby'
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
  insecure: {
    title: 'Location does not work at this address',
    message: 'Browsers give no position to an address without HTTPS. Search for a town instead.',
  },
}

/** "3 km" from the user. From anywhere else, it says where. */
export function describeDistance(
  km: number,
  town: string | undefined,
  isHere: boolean,
  unit?: DistanceUnit,
): string {
  const distance = formatDistance(km, unit)
  if (town !== undefined) return `${distance} from the centre of ${town}`
  return isHere ? distance : `${distance} from where you last were`
}

/** "3 venues within 25 km of Leeds". */
export function describeSearch(
  count: number,
  town: string | undefined,
  isHere: boolean,
  unit?: DistanceUnit,
): string {
  const range = formatDistance(NEARBY_RADIUS_KM, unit)
  const venues = counted(count, 'venue')
  if (town !== undefined)
    return count ? `${venues} within ${range} of ${town}` : `Nothing within ${range} of ${town}`
  if (isHere) return count ? `${venues} within ${range} of you` : `Nothing within ${range} of you`
  return count
    ? `${venues} within ${range} of where you last were`
    : `Nothing within ${range} of where you last were`
}
