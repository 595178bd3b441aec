import type { PartnerAnswer } from '@domain/partner'
import type {
  CallAnswer,
  CancelledBy,
  Editor,
  KeyAnswer,
  Renaming,
  RequestStatus,
} from '@domain/request'
import type { SessionState } from '@domain/venue'
import type { Flag } from '../db/store'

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
  /** Null unless a break is on. */
  breakEndsAt: number | null
  /** When the latest break ended. */
  resumedAt: number | null
}

export interface RequestRow {
  id: string
  sessionId: string
  /** Counts up within the session. Times can tie, or run backwards when a clock is set. */
  arrival: number
  patronId: string
  /** Null for a walk-up. */
  accountId: string | null
  /** Set for a walk-up, and for a paper slip that went to a singer's account. */
  addedByHost: Flag | null
  singerName: string
  /** What the singer set after acceptance, until the host approves it. */
  proposedName: string | null
  renamedFrom: string | null
  renamedBy: Renaming['by'] | null
  songId: string
  artist: string
  title: string
  code: string | null
  isNewSong: Flag
  keyChange: number
  note: string
  /** As first submitted: a retry is compared with these, and the host is shown a change. */
  firstKeyChange: number
  firstNote: string
  firstSingerName: string
  firstPartnerName: string | null
  /** Null until the song is changed. */
  firstSongId: string | null
  /** `RequestEdits`, as JSON. */
  edits: string | null
  keyAnswer: KeyAnswer | null
  partnerName: string | null
  /** What the singer set after acceptance, until the host approves it. */
  proposedPartner: string | null
  /** In the partner's link, which is used up once there is a `partnerAnswer`. */
  partnerSecret: string | null
  partnerAccountId: string | null
  partnerAnswer: PartnerAnswer | null
  status: RequestStatus
  position: number | null
  /** Where it stood when a close cancelled it (0 in the inbox), so that it can be put back. */
  positionAtClose: number | null
  /** Whether that close came during Last call. */
  lastCallAtClose: Flag
  rejectReason: string | null
  cancelledBy: CancelledBy | null
  /** The request that Put back made from this one, which lists show in its place. */
  replacedBy: string | null
  /** When it became up next. */
  turnAt: number | null
  /** The latest call, which Call again moves. */
  calledAt: number | null
  /** Set while the song during which it was called is still being sung. */
  calledAhead: Flag | null
  /** When its singer took the stage, if the host said so. */
  onStageAt: number | null
  /** Null once they have left it. */
  onStageUntil: number | null
  deliveredAt: number | null
  answer: CallAnswer | null
  /** For a song that went back into the queue after a call: that call, and who sent it back. */
  missedCallAt: number | null
  putOffBy: Editor | null
  /** The id of its singer's latest move down. */
  laterId: string | null
  createdAt: number
  updatedAt: number
}

declare module '../db/store' {
  interface Tables {
    sessions: SessionRow
    requests: RequestRow
    awaySingers: { sessionId: string; patronId: string; accountId: string | null }
    blocks: { hostId: string; patronId: string; singerName: string; blockedAt: number }
    blockedDevices: {
      hostId: string
      deviceHash: string
      patronId: string
      blockedAt: number
      expiresAt: number
    }
    /** `patronId` is whom the code was made for, and `usedBy` the account that has their requests. */
    handOvers: {
      sessionId: string
      patronId: string
      codeHash: string
      expiresAt: number
      usedBy: string | null
    }
    handOverTries: { accountId: string; count: number; expiresAt: number }
    newcomerPauses: { sessionId: string; endsAt: number }
    /** One row for each recipient. */
    messages: { accountId: string; id: string; sessionId: string; text: string; sentAt: number }
    stageLinks: { venueId: string; stageKey: string }
  }
}
