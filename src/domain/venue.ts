import type { Instant } from './time'
import type { VenueSettings } from './venue-settings'

export const MAX_VENUE_NAME_LENGTH = 60
export const MIN_OPEN_OFFSET = -120
export const MAX_OPEN_OFFSET = 60
export const NEARBY_RADIUS_KM = 25

export interface Coordinates {
  lat: number
  lng: number
}

export interface NearbyQuery extends Partial<Coordinates> {
  radiusKm: number
  next: number
}

export const LAST_WEEK = -1
export const WEEKS_OF_A_MONTH = [1, 2, 3, 4, LAST_WEEK]

export interface Times {
  /** "HH:mm" in the venue's zone. */
  start: string
  /** Earlier than `start` when the night runs into the next day. */
  end: string
}

/** Weekly, unless it has `weeks` or `fortnightFrom`. */
export interface Slot extends Times {
  /** 1 is Monday. */
  weekday: number
  /** Which of the month's Fridays, say: 1 to 4, or −1 for the last. */
  weeks?: number[]
  /** The date of its first night, after which it comes every second week. */
  fortnightFrom?: string
}

export interface DatedTimes extends Times {
  /** The local date of the start. */
  date: string
}

/** A night on one date. A date that has any has none of its usual ones. */
export interface DatedNight extends DatedTimes {
  /** Left out, it is the venue's. */
  requestOpenOffsetMin?: number
}

export interface DatedNightInput extends Omit<DatedNight, 'date'> {
  /** The starts of that date's nights that stay beside this one. */
  keep?: string[]
}

/** All that decides which nights a venue has. */
export interface NightPlan {
  hours: Slot[]
  requestOpenOffsetMin: number
  datedNights?: DatedNight[]
  skippedDates?: string[]
  skippedSlots?: DatedTimes[]
}

/** One night that a plan gives. */
export interface Night extends Required<DatedNight> {
  /** It was set for this date, and is not one of the usual hours. */
  dated: boolean
  skipped: boolean
}

export interface HoursSlot extends Slot {
  id: string
  venueId: string
}

export interface VenueInput extends Coordinates, Partial<VenueSettings> {
  name: string
  addressText: string
  /** IANA. Left out, it is found from the pin. */
  timezone?: string
  requestOpenOffsetMin: number
  active?: boolean
  hours: Slot[]
}

export interface NewVenue extends VenueInput {
  /** Any text. Sent again, it names the same venue, so that a retry cannot add a second. */
  retryKey?: string
}

export interface Venue extends Required<Omit<VenueInput, 'hiddenWords'>> {
  id: string
  hostId: string
  hostName: string
  createdAt: Instant
  hours: HoursSlot[]
  /** How far the venue's clocks are ahead of UTC now. */
  utcOffsetMin: number
  /** Local dates, from today on, whose nights are off. */
  skippedDates: string[]
  /** Nights that are off, from today on, on dates that keep another. */
  skippedSlots: DatedTimes[]
  /** From today on. */
  datedNights: DatedNight[]
  /** The open one, else the next, else null. */
  session: Session | null
  /** Only for its host. A night that is running at a hidden venue still takes requests. */
  hiddenBy?: Obstacle | null
  /** Only for its host. */
  hiddenWords?: string[]
  /** Only in a search by place. */
  distanceKm?: number
}

/** What keeps a venue off the map, and its nights from opening. */
export type Obstacle = 'subscription_expired' | 'venue_inactive'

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
  /** Left out unless a break is on. */
  breakEndsAt?: Instant
}

/** What opening requests at this moment would do. */
export interface Opening {
  /** Carry a closed session on, open a night of the hours, or start a night outside them. */
  kind: 'reopen' | 'slot' | 'one-off'
  /** How long it would stay open, where that is counted from the opening. */
  lastsMin: number | null
  /** Otherwise when it would close: "HH:mm" on the venue's clocks. */
  closes: string | null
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
  obstacle: Obstacle | null
  /** What opening by venue would do. Null while a session is open, or with an obstacle. */
  opening: Opening | null
  /** What opening `session` again would do. Null where that would be refused. */
  reopening: Opening | null
  /** While closing would only end a trial: when the clock would then open tonight after all. */
  opensAgainAt: Instant | null
  /** When the clock alone next changes this answer. */
  changesAt: Instant
  /** How many requests a close cancelled that can still be put back. */
  restorable: number
}

/** A coming night, as some hours give it. */
export interface ComingNight {
  date: string
  /** "HH:mm" on the venue's clocks. */
  opens: string
  start: string
  end: string
  opensAt: Instant
  closesAt: Instant
  skipped: boolean
}

export interface NightsQuery extends NightPlan {
  timezone: string
}
