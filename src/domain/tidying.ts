import type { Instant } from './time'

/** Of renames, and of merges, in one call. */
export const MAX_TIDIED_A_CALL = 1000
/** Spellings or songs that are merged as one. */
export const MAX_TWINS = 20

export interface ArtistRename {
  /** Spelt exactly as the songbook has them. */
  from: string[]
  to: string
}

/** Calls that share a `tidyingId` are undone together. */
export interface Tidying {
  tidyingId?: string
  renames?: ArtistRename[]
  /** Each is the ids of songs that are one. It takes the name of the first. */
  merges?: string[][]
}

export interface TidyingCounts {
  /** Songs that have another name now. */
  renamed: number
  /** Songs that became part of another. */
  merged: number
}

export interface PastTidying extends TidyingCounts {
  id: string
  changedAt: Instant
}
