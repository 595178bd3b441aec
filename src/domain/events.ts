import type { HostMessage, CallDetails } from './call'
import { SECOND } from './time'

/** What the server sends over `/events`. */
export type LiveEvent =
  | { type: 'ready' }
  /** To the singer who is called. Only the app is sent `summons`. */
  | { type: 'upnext'; requestId: string; summons?: CallDetails }
  /** To a patron, when one of their requests changed status or position. */
  | { type: 'status' }
  /** To the host and the stage screen, when anything changed in a session. */
  | { type: 'queue'; sessionId: string }
  /** To a venue's host and stage, and those looking at it, when it or its session changed. */
  | { type: 'venue'; venueId: string }
  /** To the host, and with its `venueId` to those who are looking at a venue, when songs changed. */
  | {
      type: 'songbook'
      venueId?: string
      songsToDownload?: number
      /** Never forwarded: it waits for the change's last step. */
      moreToCome?: true
    }
  /** To a host, when an upload from OpenKJ has moved on. */
  | { type: 'uploads' }
  /** To the host, and with its `venueId` to those who are looking at a venue. */
  | { type: 'picks'; venueId?: string }
  /** To those whose map is in an area, when a venue near it changed. */
  | { type: 'map'; area: string }
  /** To an account's devices, when that part of it changed. */
  | { type: 'profile' | 'favourites' | 'wishes' | 'plan' | 'blocks' }
  /** To the host, when one of a session's singers came within reach or left it. */
  | { type: 'reach'; sessionId: string }
  /** To the host, when the OpenKJ key was used or changed. */
  | { type: 'openkj' }
  /** To a venue's staff, when a request was taken off OpenKJ's list or put on it again. */
  | { type: 'taken'; sessionId: string }
  | { type: 'message'; message: HostMessage }
  /** The client answers in kind. Unlike a protocol ping, it shows that the app itself is running. */
  | { type: 'beat' }
  /** Never forwarded: the topic's connections check their credentials and end if those are gone. */
  | { type: 'revoked' }

/** What the app tells the server of itself. A client that never does gets the basic events only. */
export interface Listening {
  /** Someone is waiting on this connection, so its death must be noticed in seconds. */
  urgent: boolean
  /** A call would be seen or heard on this device now. */
  canAlert: boolean
  /** Its pocket ring has stopped or failed, so it is about to sleep and counts as not connected. */
  outOfReach?: boolean
  venueIds: string[]
  /** From `areaOf`, while the map is on screen. */
  mapArea?: string
}

export type Credential = { token: string } | { stageKey: string }

/** A client's first message. */
export type Hello = Credential & { listening?: Listening }

export type ClientMessage =
  | { type: 'beat' }
  | { type: 'listening'; listening: Listening }
  | { type: 'delivered'; requestId: string; calledAt: string }

export const MAX_WATCHED_VENUES = 20

/** The longest that the server leaves a connection without a beat. */
export const beatInterval = (urgent: boolean): number => (urgent ? 3 : 25) * SECOND

export const CLOSE_CODES = { goingAway: 1001, badMessage: 4400, refused: 4401, overLimit: 4429 }
