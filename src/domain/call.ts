import type { Call, CallAnswer, SongRequest } from './request'
import { MINUTE, SECOND, type Instant } from './time'

/** With no word from a device in this time, the host is told to use the microphone. */
export const CONFIRM_WITHIN = 10 * SECOND

/** Whoever is up next at the close may still sing, but soon after it they have gone home. */
export const RINGS_AFTER_CLOSE_FOR = 10 * MINUTE

export const stillRings = ({ ringsUntil }: Call, now: number): boolean =>
  !ringsUntil || now < Date.parse(ringsUntil)

export const MAX_MESSAGE_LENGTH = 140

/** A singer who is out of reach still gets a message if they are back within this time. */
export const MESSAGE_LIFETIME = 15 * MINUTE

/** Far more than a host sends one singer in a message's lifetime. */
export const MAX_MISSED_MESSAGES = 100

/** One call to one singer, with all that the alert shows, so that it needs no further fetch. */
export interface CallDetails {
  requestId: string
  calledAt: Instant
  singerName: string
  partnerName?: string
  artist: string
  title: string
  keyChange: number
  /** Set if somebody else is still singing. */
  songAhead?: boolean
}

/** Names one call, which a device says that it has shown. */
export type CallReceipt = Pick<CallDetails, 'requestId' | 'calledAt'>

export interface HostMessage {
  id: string
  venueName: string
  text: string
  sentAt: Instant
}

export interface MessageInput {
  /** Made by the client, so that a retry sends nothing twice. */
  id: string
  text: string
  /** Left out, all of tonight's singers. */
  patronId?: string
}

export interface MessageReceipt {
  recipients: number
  /** How many of them have a device that can alert now. */
  reachable: number
}

export interface SentMessage extends MessageReceipt {
  id: string
}

/** `muted` is connected, but would show nothing until the singer looks. */
export type Reach = 'reachable' | 'muted' | 'away'

export interface SingerReach {
  patronId: string
  reach: Reach
}

export interface Device {
  pushId: string
  platform: string
}

export type CallProgress = 'aloud' | 'sending' | 'sent' | 'unconfirmed' | 'delivered' | CallAnswer

/** What the host may believe of an up-next request's call. */
export function callProgress(
  { walkUp, call }: Pick<SongRequest, 'walkUp' | 'call'>,
  now: number,
): CallProgress {
  if (walkUp) return 'aloud'
  // The host's screen shows a singer as up next before the server has made the call.
  if (!call) return 'sending'
  if (call.answer) return call.answer
  if (call.deliveredAt) return 'delivered'
  return now - Date.parse(call.calledAt) < CONFIRM_WITHIN ? 'sent' : 'unconfirmed'
}
