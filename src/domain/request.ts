import type { Partner } from './partner'
import { isSameTitle, type SongName } from './search/same-song'
import type { Instant } from './time'
import type { Wait } from './wait'

export const MAX_KEY_CHANGE = 6
export const MAX_NOTE_LENGTH = 140
export const MAX_WAITING_REQUESTS = 3

export const REQUEST_STATUSES = [
  'pending',
  'accepted',
  'rejected',
  'upnext',
  'sung',
  'cancelled',
] as const
export type RequestStatus = (typeof REQUEST_STATUSES)[number]

const TRANSITIONS: Record<RequestStatus, readonly RequestStatus[]> = {
  pending: ['accepted', 'rejected', 'cancelled'],
  accepted: ['upnext', 'cancelled', 'rejected'],
  upnext: ['sung', 'cancelled'],
  rejected: [],
  sung: [],
  cancelled: [],
}

export const canBecome = (from: RequestStatus, to: RequestStatus): boolean =>
  TRANSITIONS[from].includes(to)

/** These count towards the limit, and their song, key and note can still change. */
export const WAITING_STATUSES: readonly RequestStatus[] = ['pending', 'accepted']
export const isWaiting = (status: RequestStatus): boolean => WAITING_STATUSES.includes(status)

export const isLive = (status: RequestStatus): boolean => isWaiting(status) || status === 'upnext'

export type CallAnswer = 'coming' | 'declined'

/** The latest time that a singer was called, and what came of it. */
export interface Call {
  calledAt: Instant
  /** When one of the singer's devices said that it had the call. */
  deliveredAt: Instant | null
  answer: CallAnswer | null
  /** Once the night has closed: the time from which the call alerts no device. */
  ringsUntil: Instant | null
  /** Set while somebody else is still singing. */
  songAhead?: boolean
  /** Set while a break stands between the call and the song. */
  breakEndsAt?: Instant
}

export type CancelledBy = 'patron' | 'host' | 'close'

export type Editor = 'patron' | 'host'

/** What a field was before one side changed it. */
export interface Edit<Value> {
  from: Value
  by: Editor
}

export interface RequestEdits {
  song?: Edit<SongName>
  keyChange?: Edit<number>
  note?: Edit<string>
  partnerName?: Edit<string>
}

export const KEY_ANSWERS = ['high', 'right', 'low'] as const
/** How the key was for the singer: too high, right or too low. */
export type KeyAnswer = (typeof KEY_ANSWERS)[number]

/** The latest change of a request's singer name. */
export interface Renaming {
  from: string
  by: Editor
  /** Until the host approves, the room is shown `from`. */
  awaitsApproval: boolean
}

/** An earlier call for a song, after which it went back into the queue. */
export interface MissedCall {
  calledAt: Instant
  /** The singer who could not make it, or the host who skipped them. */
  putOffBy: Editor
}

export interface SongRequest extends Wait {
  id: string
  sessionId: string
  venueId: string
  venueName: string
  /** The account, or for a walk-up an id that follows the name through the night. */
  patronId: string
  walkUp: boolean
  singerName: string
  renamed: Renaming | null
  songId: string
  songSnapshot: { artist: string; title: string; code: string | null }
  keyChange: number
  note: string
  status: RequestStatus
  position: number | null
  rejectReason: string | null
  cancelledBy: CancelledBy | null
  isNewSong: boolean
  createdAt: Instant
  updatedAt: Instant
  /** What the patron first asked for, when the key or note differs from it now. */
  changedFrom: { keyChange: number; note: string } | null
  /** For a waiting request: another one for this song is in the queue, or was sung, tonight. */
  repeat: 'queued' | 'sung' | null
  call: Call | null
  /** It is sung, and its singer is singing it now. */
  onStage?: boolean
  /** While `onStage`: when that ends, if nothing ends it sooner. */
  onStageUntil?: Instant
  /** Set on a live request whose singer is away, so that Notify next passes over it. */
  away?: boolean
  missedCall?: MissedCall
  /** The id of its singer's latest move down, by which a client learns that it got through. */
  laterId?: string
  /** The latest change to each field, for the other side to see. */
  edits?: RequestEdits
  keyAnswer?: KeyAnswer
  partner?: Partner
  /** It is somebody else's request, which the caller has joined as its partner. */
  asPartner?: boolean
}

export interface RequestInput {
  /** Made by the client, so that a retry makes no second request. */
  id: string
  sessionId: string
  songId: string
  keyChange: number
  note: string
  /** Left out, it is the account's display name. */
  singerName?: string
}

/** A request that is refused if what the singer saw when they sent it is no longer so. */
export interface CheckedRequest extends RequestInput {
  /** One of the song's versions. Left out, it is the first. */
  code?: string
  /** Empty for none. */
  partnerName?: string
  /** Refused as `song_changed` if the host has made the song into another. */
  shownSong?: { artist: string; title: string }
  /** Refused as `duplicate_song` if the singer has the song accepted, as well as if pending. */
  unlessAsked?: boolean
}

export interface WalkUpInput extends CheckedRequest {
  singerName: string
  /** One of tonight's singers, whose turn and limit it then counts towards. */
  patronId?: string
}

export interface RequestChange {
  status?: RequestStatus
  reason?: string | null
  /** With an accept: the name on the host's screen. One that the singer set since awaits approval. */
  shownName?: string
  /** With `shownName`: the partner on the host's screen, if any. */
  shownPartner?: string
  position?: number
  songId?: string
  code?: string
  shownSong?: CheckedRequest['shownSong']
  keyChange?: number
  note?: string
  singerName?: string
  /** Empty for none. */
  partnerName?: string
  keyAnswer?: KeyAnswer
}

export interface SwapInput {
  requestIds: string[]
  /** The one that is to be sung first. With it, a second try does not swap them back. */
  firstId?: string
}

export interface PutBackInput {
  /** The id of the new request, made by the client. */
  id: string
  /** Left out, the end of the queue. */
  position?: number
  /** The singer's waiting request to cancel, should they be at the limit. */
  givesWayId?: string
}

export interface NotifyNextInput {
  sessionId: string
  /** The request that the host's screen showed as next: the first that is not away, or the top. */
  requestId?: string
  /** The up-next request to mark sung in the same step. */
  sungRequestId?: string
  /** The singer of `sungRequestId` is taking the stage, and whoever is called has their song to get ready. */
  onStage?: boolean
}

export interface Singer {
  patronId: string
  singerName: string
  walkUp: boolean
  requestCount: number
  sungCount: number
  /** Set while they are away. */
  away?: boolean
}

/** A song that a patron has asked for before, with the latest key. Cancelled requests do not count. */
export interface PastSong {
  songId: string
  artist: string
  title: string
  /** The version that the key was for. */
  code?: string | null
  keyChange: number
  requestedAt: Instant
  /** Set if that latest request was sung, and so `keyChange` is the key that the host played. */
  sung?: { keyAnswer: KeyAnswer | null }
}

export interface BlockedPatron {
  patronId: string
  singerName: string
  blockedAt: Instant
}

/** A song that is in tonight's queue, or was sung tonight. */
export interface SongRepeat extends SongName {
  songId: string
  repeat: 'queued' | 'sung'
}

/** The host can edit a row of the book into another song, or only mend its artist's name. */
export const isSameChoice = (
  one: SongName & { songId: string },
  other: SongName & { songId: string },
): boolean => one.songId === other.songId && isSameTitle(one, other)

/** Equal for two names that the host would call out alike. */
export const singerNameKey = (singerName: string): string =>
  singerName.normalize('NFC').toLowerCase()

/** The name for the stage screen, and wherever else the room can see it. */
export const approvedName = ({ singerName, renamed }: SongRequest): string =>
  renamed?.awaitsApproval ? renamed.from : singerName
