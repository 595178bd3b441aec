import { formatDistanceStrict } from 'date-fns/formatDistanceStrict'
import { formatKey } from '@domain/key-change'
import type { OpenkjStatus, Track } from '@domain/openkj'
import { isLive, type SongRequest } from '@domain/request'
import { MINUTE, type Instant } from '@domain/time'
import type { Tone } from '@app/ui/theme'

/** OpenKJ polls every 30 seconds unless it is set otherwise. */
const QUIET_AFTER = 3 * MINUTE

export const timeSince = (instant: Instant, now: number): string =>
  now - Date.parse(instant) < MINUTE
    ? 'less than a minute ago'
    : formatDistanceStrict(Date.parse(instant), now, { addSuffix: true })

export interface Contact {
  label: string
  tone: Tone
  detail: string
}

export function describeContact({ lastCalledAt }: OpenkjStatus, now: number): Contact {
  if (lastCalledAt === null) {
    return { label: 'Waiting', tone: 'accent', detail: 'OpenKJ has not used this key yet.' }
  }
  const silence = now - Date.parse(lastCalledAt)
  const when = timeSince(lastCalledAt, now)
  if (silence < QUIET_AFTER) {
    return {
      label: 'Connected',
      tone: 'success',
      detail: `OpenKJ last checked for requests ${when}.`,
    }
  }
  return {
    label: 'Not connected',
    tone: 'neutral',
    detail: `OpenKJ last checked for requests ${when}. It pauses after an hour untouched, so move the mouse over it. If that does not help, press Test in its network settings to see why.`,
  }
}

const isSameSong = ({ songSnapshot }: SongRequest, taken: Track): boolean =>
  songSnapshot.artist === taken.artist && songSnapshot.title === taken.title

export const isAsTaken = (request: SongRequest, taken: Track): boolean =>
  isSameSong(request, taken) && request.keyChange === taken.keyChange

/** Nothing here reaches OpenKJ's rotation, so the host is told where the two now differ. */
export function describeTaken(
  request: SongRequest,
  taken: Track,
): { label: string; tone: Tone } | null {
  if (!isLive(request.status)) {
    const isDropped = request.status !== 'sung' && request.cancelledBy !== 'close'
    return isDropped ? { label: 'Remove it in OpenKJ too', tone: 'accent' } : null
  }
  if (isAsTaken(request, taken)) return { label: 'In OpenKJ', tone: 'success' }
  if (!isSameSong(request, taken)) return { label: 'OpenKJ has the old song', tone: 'danger' }
  const label =
    taken.keyChange === 0
      ? 'OpenKJ has the original key'
      : `OpenKJ has key ${formatKey(taken.keyChange)}`
  return { label, tone: 'danger' }
}
