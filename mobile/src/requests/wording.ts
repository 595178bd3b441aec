import { stillRings } from '@domain/call'
import { describeKey, formatKey } from '@domain/key-change'
import type { Call, PastSong, RequestStatus, SongRequest } from '@domain/request'
import { isSameSong } from '@domain/search/same-song'
import { describeWait } from '@domain/wait'

/** What a singer who is up next should do. */
export function describeCall(call: Call | null, now: number): string {
  if (call && !stillRings(call, now))
    return 'The night has closed. Ask the host if you can still sing.'
  if (call?.answer === 'declined') return "You told the host that you can't make it"
  if (call?.answer === 'coming') return 'Head for the stage. The host knows you are coming.'
  return 'Head for the stage'
}

export const STATUS_LABELS: Record<RequestStatus, string> = {
  pending: 'Pending',
  accepted: 'Accepted',
  rejected: 'Rejected',
  upnext: 'Up next',
  sung: 'Sung',
  cancelled: 'Cancelled',
}

export const REPEAT_WARNINGS = {
  queued: 'This song is already in the queue tonight.',
  sung: 'This song has already been sung tonight.',
}

export const TOO_LATE_TO_CHANGE: Partial<Record<RequestStatus, string>> = {
  upnext: 'You have been called, so this can no longer be changed. Tell the host at the stage.',
  sung: 'This song has been sung, so it can no longer be changed.',
  rejected: 'The host has rejected this request, so it can no longer be changed.',
  cancelled: 'This request has been cancelled, so it can no longer be changed.',
}

/** Where a request stands, on one line. */
export const describeAsked = ({ status, position, keyChange }: SongRequest): string =>
  [position === null ? STATUS_LABELS[status] : `Position ${position}`, describeKey(keyChange)].join(
    ' · ',
  )

/** The key in which this song was last asked for, in this host's book or another's. */
export function rememberedKey(
  latestFirst: PastSong[],
  song: { id: string; artist: string; title: string },
): number | undefined {
  return latestFirst.find(past => past.songId === song.id || isSameSong(past, song))?.keyChange
}

export function keyRemark(remembered: number | undefined, chosen: number): string | null {
  if (remembered === undefined) return null
  if (remembered === chosen) return 'The key that you asked for last time'
  return remembered === 0 ? 'Last time: the original key' : `Last time: ${formatKey(remembered)}`
}

/** The line under a request's status. */
export function progressOf(request: SongRequest, now: number): string | null {
  switch (request.status) {
    case 'pending':
      return 'Waiting for the host'
    case 'accepted':
      return describeWait(request, now)
    case 'upnext':
      return describeCall(request.call, now)
    case 'rejected':
      return request.rejectReason ?? 'The host gave no reason'
    case 'cancelled':
      return { patron: 'By you', host: 'By the host', close: 'The night closed' }[
        request.cancelledBy ?? 'close'
      ]
    case 'sung':
      return null
  }
}
