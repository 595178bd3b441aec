import type { SessionState } from '@domain/venue'
import type { Flag } from '../db/flag'

export interface VenueRow {
  id: string
  hostId: string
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
  /** When the clock next changes something here; null when it never will. */
  dueAt: number | null
  /** When `dueAt` was worked out. If that is in the future, the clock has been set back. */
  advancedAt: number
  createdAt: number
}

export interface SessionRow {
  id: string
  venueId: string
  date: string
  state: SessionState
  startsAt: number
  opensAt: number
  closesAt: number
  /** The end of the weekly slot that this session uses up; null when it uses none. */
  slotEndsAt: number | null
  opensUtcOffsetMin: number
  closesUtcOffsetMin: number
  openedAt: number | null
  closedAt: number | null
  lastCall: Flag
}

export interface VenueTables {
  venues: VenueRow
  sessions: SessionRow
}
