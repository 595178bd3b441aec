// A songbook that OpenKJ sends in batches: names only, from A to Z, with nothing to mark the end.
import type { SongName } from './search/same-song'
import { SECOND, type Instant } from './time'

/** A rig is one computer that runs OpenKJ, with a library of its own. */
export const MAX_RIGS = 10
/** A batch with fewer songs is the last. After each full one, OpenKJ passes over a song. */
export const FULL_BATCH = 1000
export const MAX_REJECTED_LISTED = 1000
/** An unfinished upload that has been silent for this long has stopped. */
export const UPLOAD_SILENCE = 30 * SECOND
/** Stands where an import has its file's name. */
export const UPLOAD_SOURCE = 'OpenKJ’s songs'

export type UploadState = 'arriving' | 'finished' | 'cutShort' | 'undone'

/** A rig's latest upload. */
export interface Upload {
  rig: number
  /** Undoes it as any import is undone. Songs that are deleted with it come back then. */
  importId: string
  state: UploadState
  received: number
  added: number
  rejectedCount: number
  /** Songs that OpenKJ passed over between batches. */
  skippedCount: number
  notNew: boolean
  lastBatchAt: Instant
}

export interface UploadSettings {
  /** Dates the songs back, until an upload has finished. */
  notNew: boolean
}

export interface Uploads extends UploadSettings {
  items: Upload[]
}

export interface RejectedSong extends SongName {
  reason: string
}

export interface AbsentSong extends SongName {
  id: string
  code: string | null
}

/** The first of the book's songs that no rig sent, and how many there are. */
export interface AbsentSongs {
  items: AbsentSong[]
  total: number
}

/** Of all rigs together, since they fill one book. */
export interface UploadReview {
  /** Those that have not been undone, latest first. */
  uploads: Upload[]
  rejected: RejectedSong[]
  /** Every rig went past their place in the alphabet. */
  missing: AbsentSongs
  /** They sort between two batches or after the last, so a rig may have them all the same. */
  unsure: AbsentSongs
}

/** The names from `after` to `before` that an upload says nothing about. Null is an open end. */
export interface Gap {
  after: string | null
  before: string | null
}

const NOT_ASCII = /[^ -~]/

const lowerAToZ = (text: string): string =>
  NOT_ASCII.test(text)
    ? text.replace(/[A-Z]+/g, letters => letters.toLowerCase()).replace(/\0/g, ' ')
    : text.toLowerCase()

/** Sorts as OpenKJ does: by artist and then title, ignoring the case of A to Z only. */
export const uploadOrderOf = ({ artist, title }: SongName): string =>
  `${lowerAToZ(artist)}\x01${lowerAToZ(title)}`

/** `batches` are in the order in which they came, each with its first and last name in that order. */
export function gapsOf(
  batches: readonly { first: string | null; last: string | null }[],
  isFinished: boolean,
): Gap[] {
  const gaps = batches
    .slice(1)
    .map(({ first }, at): Gap => ({ after: batches[at].last, before: first }))
  if (!isFinished) gaps.push({ after: batches[batches.length - 1]?.last ?? null, before: null })
  return gaps
}

export const isInGap = (order: string, { after, before }: Gap): boolean =>
  (after === null || order > after) && (before === null || order < before)
