// What a book offers beside its list, and what singers wish that it had.
import type { Instant } from './time'

export const MAX_PICKS = 50
/** For singers, songs that were sung less often than these count as never sung. */
export const MAX_SUNG_SONGS = 5000
/** The same for the host's own table. SQLite takes few more numbers in one query. */
export const MAX_OWN_SUNG_SONGS = 30_000

/** Songs by their numbers. */
export interface Highlights {
  /** The most sung with this host first, and then in the order of the host's file. */
  sung: number[]
  /** How often each of `sung` was. */
  timesSung: number[]
  /** The host's picks, latest first. */
  picks: number[]
}

export const MAX_WISH_LENGTH = 100
/** Of one account with one host. */
export const MAX_WISHES_A_PATRON = 20
/** Past this, a host's oldest wishes make way. */
export const MAX_WISHES_A_HOST = 2000

export interface WishInput {
  title: string
  /** Empty when the singer does not know. */
  artist: string
}

export interface Wish extends WishInput {
  id: string
  /** How many people asked. */
  count: number
  lastAskedAt: Instant
}
