import timezoneAt from '@photostructure/tz-lookup'
import { weekOf } from '@domain/slots'
import type { Coordinates, Slot, Venue } from '@domain/venue'
import { DEFAULT_VENUE_SETTINGS, type VenueSettings } from '@domain/venue-settings'

/** What the form holds. A new venue has no pin and no zone yet. */
export interface VenueDraft extends VenueSettings {
  name: string
  addressText: string
  lat?: number
  lng?: number
  timezone: string
  requestOpenOffsetMin: number
  active: boolean
  hours: Slot[]
}

export const BLANK_DRAFT: VenueDraft = {
  name: '',
  addressText: '',
  timezone: '',
  requestOpenOffsetMin: 0,
  active: true,
  hours: [],
  ...DEFAULT_VENUE_SETTINGS,
}

export const draftOf = (venue: Venue): VenueDraft => ({
  name: venue.name,
  addressText: venue.addressText,
  lat: venue.lat,
  lng: venue.lng,
  timezone: venue.timezone,
  requestOpenOffsetMin: venue.requestOpenOffsetMin,
  active: venue.active,
  hours: weekOf(venue.hours),
  rotation: venue.rotation,
  autoAccept: venue.autoAccept,
  showQueue: venue.showQueue,
  hideExplicit: venue.hideExplicit,
  listed: venue.listed,
  twelveHour: venue.twelveHour,
  houseRules: venue.houseRules,
  hiddenWords: venue.hiddenWords ?? [],
})

/** The zone follows the pin only into another zone, so a nudge keeps one that was set by hand. */
export function withPin(draft: VenueDraft, pin: Coordinates & { timezone: string }): VenueDraft {
  const { lat, lng } = draft
  const nudged =
    lat !== undefined && lng !== undefined && timezoneAt(lat, lng) === timezoneAt(pin.lat, pin.lng)
  return { ...draft, ...pin, timezone: nudged ? draft.timezone : pin.timezone }
}

const PARTS: [field: keyof VenueDraft, part: string][] = [
  ['name', 'the name'],
  ['addressText', 'the address'],
  ['lat', 'the pin'],
  ['hours', 'the hours'],
  ['houseRules', 'the house rules'],
]

/** For beside the Save button, since the field at fault may have scrolled away. */
export function whatToFix(errors: Partial<Record<keyof VenueDraft, unknown>>): string | null {
  const parts = PARTS.filter(([field]) => errors[field]).map(([, part]) => part)
  const last = parts.pop()
  if (last === undefined) return null
  return `Not saved yet. Check ${parts.length > 0 ? `${parts.join(', ')} and ` : ''}${last}.`
}
