import type { VenueSwitches } from '@domain/venue-settings'
import type { Flag } from '../db/store'

export interface StoredSettings extends Record<keyof VenueSwitches, Flag> {
  /** JSON: the words. */
  hiddenWords: string
  houseRules: string
}

export interface VenueRow extends StoredSettings {
  id: string
  /** The owner. Ask `may` what anyone can do here, and never compare this. */
  hostId: string
  /** JSON: its helpers' user ids. A copy from `helpers`, so that the row's lock covers a revoking. */
  helperIds: string
  name: string
  addressText: string
  lat: number
  lng: number
  timezone: string
  requestOpenOffsetMin: number
  active: Flag
  /** JSON: the slots, each with its id. */
  hours: string
  /** JSON: local dates. */
  skippedDates: string
  /** JSON: single nights that are off. */
  skippedSlots: string
  /** JSON: nights set for one date. */
  datedNights: string
  /** When the clock next changes something here; null when it never will. */
  dueAt: number | null
  /** When `dueAt` was worked out. If that is in the future, the clock has been set back. */
  advancedAt: number
  createdAt: number
}

/** An invitation until it is accepted, which sets `userId` and clears `codeHash`. */
interface HelperRow {
  id: string
  venueId: string
  userId: string | null
  codeHash: string | null
  invitedAt: number
  /** The host's own phone, which helps for one night. */
  forNight: Flag
}

declare module '../db/store' {
  interface Tables {
    venues: VenueRow
    helpers: HelperRow
  }
}
