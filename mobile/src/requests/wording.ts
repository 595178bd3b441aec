import { stillRings } from '@domain/call'
import { describeKey } from '@domain/key-change'
import { describeDelay } from '@domain/on-stage'
import {
  MAX_WAITING_REQUESTS,
  type Call,
  type RequestStatus,
  type SongRequest,
} from '@domain/request'
import { sentences } from '@app/lib/sentences'

/** What a singer who is up next should do. */
export function describeCall(call: Call | null, now: number): string {
  if (call && !stillRings(call, now))
    return 'The night has closed. Ask the host if you can still sing.'
  if (call?.answer === 'declined') return "You told the host that you can't make it"
  const delay = describeDelay(call, now)
  if (call?.answer !== 'coming') return delay ?? 'Head for the stage'
  return sentences(delay ?? 'Head for the stage.', 'The host knows you are coming.')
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

/** How many of the limit are taken, before the singer types anything. */
export const describeAllowance = (waiting: number): string =>
  waiting < MAX_WAITING_REQUESTS
    ? `Request ${waiting + 1} of ${MAX_WAITING_REQUESTS}`
    : `${waiting} of ${MAX_WAITING_REQUESTS} used: cancel one first`

/** For the sheet of a song whose latest request the host has ended. */
export function describeTurnedDown({
  status,
  cancelledBy,
  rejectReason,
}: SongRequest): string | null {
  if (status === 'cancelled' && cancelledBy === 'host') {
    return 'The host removed your request for this song.'
  }
  if (status !== 'rejected') return null
  return rejectReason
    ? `The host rejected your request for this song: “${rejectReason}”`
    : 'The host rejected your request for this song.'
}
