import type { Instant } from './time'

export const MAX_VENUE_NAME_LENGTH = 60
export const MIN_OPEN_OFFSET = -120
export const MAX_OPEN_OFFSET = 60
export const NEARBY_RADIUS_KM = 25

export interface Coordinates {
  lat: number
  lng: number
}

export interface Slot {
  /** 1 is Monday. */
  weekday: number
  /** "HH:mm" in the venue's zone. */
  start: string
  /** Earlier than `start` when the slot runs into the next day. */
  end: string
}

export interface HoursSlot extends Slot {
  id: string
  venueId: string
}

export interface VenueInput extends Coordinates {
  name: string
  addressText: string
  /** IANA. Left out, it is found from the pin. */
  timezone?: string
  requestOpenOffsetMin: number
  active?: boolean
  hours: Slot[]
}

export interface Venue extends Required<VenueInput> {
  id: string
  hostId: string
  hostName: string
  createdAt: Instant
  hours: HoursSlot[]
  /** How far the venue's clocks are ahead of UTC now. */
  utcOffsetMin: number
  /** Local dates, from today on, whose nights are off. */
  skippedDates: string[]
  /** The open one, else the next, else null. */
  session: Session | null
  /** Only in a search by place. */
  distanceKm?: number
}

export type SessionState = 'scheduled' | 'open' | 'closed'

/** One occurrence of one slot, or a one-off that the host opened by hand. */
export interface Session {
  id: string
  venueId: string
  /** The local date of the start. */
  date: string
  state: SessionState
  startsAt: Instant
  opensAt: Instant
  closesAt: Instant
  /** The venue's UTC offset at `opensAt` and at `closesAt`: the clocks may change between. */
  opensUtcOffsetMin: number
  closesUtcOffsetMin: number
  openedAt: Instant | null
  closedAt: Instant | null
  /** Open, but taking no new requests. */
  lastCall: boolean
}

/** What a host's dashboard and queue show for a venue. */
export interface Tonight {
  /** The open session, else the one that closed in the last six hours, else null. */
  session: Session | null
  /** The next scheduled session. */
  next: Session | null
  counts: { pending: number; accepted: number; upnext: number; sung: number }
  /** The session is closed, and opening it again is possible. */
  canReopen: boolean
  /** How many requests a close cancelled that can still be put back. */
  restorable: number
}

/** A coming night, as the weekly hours give it. */
export interface Night {
  date: string
  /** "HH:mm" on the venue's clocks. */
  opens: string
  start: string
  end: string
  opensAt: Instant
  closesAt: Instant
}

export interface NightsQuery {
  timezone: string
  requestOpenOffsetMin: number
  hours: Slot[]
}
