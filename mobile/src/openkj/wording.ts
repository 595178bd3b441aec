import { formatDistanceStrict } from 'date-fns/formatDistanceStrict'
import type { OpenkjStatus } from '@domain/openkj'
import { MINUTE, type Instant } from '@domain/time'
import type { Tone } from '@app/ui/theme'

/** OpenKJ calls every 30 seconds unless it is set otherwise. */
const QUIET_AFTER = 3 * MINUTE

export const timeSince = (instant: Instant, now: number): string =>
  formatDistanceStrict(Math.min(Date.parse(instant), now - 1), now, { addSuffix: true })

export interface Contact {
  label: string
  tone: Tone
  detail: string
}

export function describeContact({ lastCalledAt }: OpenkjStatus, now: number): Contact {
  if (lastCalledAt === null) {
    return { label: 'Waiting', tone: 'accent', detail: 'OpenKJ has not called with this key yet.' }
  }
  const silence = now - Date.parse(lastCalledAt)
  const when = silence < MINUTE ? 'less than a minute ago' : timeSince(lastCalledAt, now)
  if (silence < QUIET_AFTER) {
    return { label: 'Connected', tone: 'success', detail: `OpenKJ last called ${when}.` }
  }
  return {
    label: 'Not calling',
    tone: 'neutral',
    detail: `OpenKJ last called ${when}. If it is running, move its mouse: it stops calling after an hour untouched.`,
  }
}
