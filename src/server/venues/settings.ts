import type { VenueSettings } from '@domain/venue-settings'
import { toFlag } from '../db/store'
import type { StoredSettings } from './tables'

export const settingsOf = (venue: StoredSettings): VenueSettings => ({
  rotation: venue.rotation === 1,
  autoAccept: venue.autoAccept === 1,
  showQueue: venue.showQueue === 1,
  hideExplicit: venue.hideExplicit === 1,
  listed: venue.listed === 1,
  twelveHour: venue.twelveHour === 1,
  hiddenWords: JSON.parse(venue.hiddenWords),
  houseRules: venue.houseRules,
})

export const storedSettings = (settings: VenueSettings): StoredSettings => ({
  rotation: toFlag(settings.rotation),
  autoAccept: toFlag(settings.autoAccept),
  showQueue: toFlag(settings.showQueue),
  hideExplicit: toFlag(settings.hideExplicit),
  listed: toFlag(settings.listed),
  twelveHour: toFlag(settings.twelveHour),
  hiddenWords: JSON.stringify([...new Set(settings.hiddenWords)]),
  houseRules: settings.houseRules,
})
