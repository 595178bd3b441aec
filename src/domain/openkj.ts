// OpenKJ is a desktop player that polls a request server. docs/API.md has the protocol.
import type { SongName } from './search/same-song'
import type { Instant } from './time'

export const openkjAddress = (serverUrl: string): string => `${serverUrl}/openkj`

/** A host's key, without its secret, and what OpenKJ has done with it. */
export interface OpenkjStatus {
  /** Null while there is no key. */
  createdAt: Instant | null
  /** There is no key because the account's password was changed or reset. */
  endedWithPassword: boolean
  lastCalledAt: Instant | null
  /** The venue that OpenKJ last asked about. */
  venueId: string | null
  /** OpenKJ shows no errors, so the latest is kept for the host. */
  refusal: { message: string; at: Instant } | null
}

export interface NewOpenkjKey {
  key: string
  createdAt: Instant
}

/** What OpenKJ plays for a request. */
export interface Track extends SongName {
  keyChange: number
}

/** A request as it was when the host took it off OpenKJ's list. */
export interface TakenRequest extends Track {
  requestId: string
}

export interface OpenkjBody {
  command: string
  api_key: string
  venue_id?: number
  request_id?: number
  accepting?: boolean
  system_id?: number
  songs?: unknown[]
}

export interface OpenkjVenue {
  venue_id: number
  name: string
  url_name: string
  accepting: boolean
}

export interface OpenkjRequest {
  request_id: number
  artist: string
  title: string
  singer: string
  /** Unix seconds. */
  request_time: number
  key_change: number
}

export interface OpenkjReply {
  command: string
  error: boolean
  errorString?: string
  serial?: number
  venues?: OpenkjVenue[]
  requests?: OpenkjRequest[]
  alert?: boolean
  count?: number
}
