/** How many of one night's live requests an account can be the partner on. */
export const MAX_SONGS_AS_PARTNER = 10

/** `joined` is from opening the link, and `coming` answers the latest call. */
export type PartnerAnswer = 'joined' | 'coming' | 'declined'

/** Who sings a request with its singer. It stays that singer's turn, and counts towards their limit. */
export interface Partner {
  name: string
  /** What the room is shown. It differs from `name` until the host approves that. */
  approvedName: string | null
  /** Null until they use their link. */
  answer: PartnerAnswer | null
}

/** All that a partner's link shows. */
export interface PartnerInvitation {
  venueName: string
  singerName: string
  partnerName: string
  artist: string
  title: string
  keyChange: number
}

/** The partner's name for the stage screen, and wherever else the room can see it. */
export const approvedPartner = ({ partner }: { partner?: Partner }): string | undefined =>
  (partner?.answer !== 'declined' && partner?.approvedName) || undefined

/** "Alex & Sam", or the singer alone. */
export const singersOf = (singerName: string, partnerName?: string | null): string =>
  partnerName ? `${singerName} & ${partnerName}` : singerName
