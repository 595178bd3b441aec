import { stillRings } from '@domain/call'
import { soonestFirst } from '@domain/queue'
import type { SongRequest } from '@domain/request'
import { MINUTE, SECOND } from '@domain/time'
import { expectedCall } from '@domain/wait'
import type { Wait } from '@app/platform/alert-device'

const REMIND_AHEAD = 2 * MINUTE
const SOONEST_REMINDER = 10 * SECOND

/** The live request that will be called first. After the close, a call is not waited for long. */
export const soonestRequest = (requests: SongRequest[], now: number): SongRequest | undefined =>
  soonestFirst(requests).find(({ call }) => !call || stillRings(call, now))

export function describePlace({ status, position }: SongRequest): string {
  if (status === 'upnext') return "You're up next"
  return position === null ? 'Waiting for the host' : `Position ${position} in the queue`
}

export function planWait(request: SongRequest, connected: boolean, now: number): Wait {
  const songTitle = request.songSnapshot.title
  const expected = expectedCall(request, now) ?? 0
  return {
    title: describePlace(request),
    body: connected
      ? `${songTitle} at ${request.venueName}`
      : 'No connection. Listen for your name.',
    remindAt: [expected - REMIND_AHEAD, expected].find(at => at >= now + SOONEST_REMINDER) ?? null,
    songTitle,
  }
}
