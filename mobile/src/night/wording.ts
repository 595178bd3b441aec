import { calendarDate, clockTime, DAY, MINUTE, SECOND } from '@domain/time'
import type { Obstacle, Opening, Session, Tonight, Venue } from '@domain/venue'
import { counted, describeMinutes } from '@domain/wording'
import { closingTime, describeDate } from '@app/venues/dates'

export interface TonightWording {
  status: 'Requests open' | 'Last call' | 'Scheduled' | 'Closed'
  headline: string
  detail: string
  /** How much of an open session has passed, from 0 to 1. */
  elapsed?: number
}

/** "3 days", "2 h 5 min", "12 min" or, in the last minute, "40 s". */
export function countdown(milliseconds: number): string {
  if (milliseconds < MINUTE) return `${Math.ceil(milliseconds / SECOND)} s`
  if (milliseconds >= 2 * DAY) return counted(Math.round(milliseconds / DAY), 'day')
  return describeMinutes(Math.ceil(milliseconds / MINUTE))
}

interface ObstacleWording {
  reason: string
  remedy: { label: string; screen: 'Subscription' | 'Venues' }
}

export const OBSTACLES: Record<Obstacle, ObstacleWording> = {
  subscription_expired: {
    reason: 'Your subscription has expired, so requests cannot open and singers cannot find you.',
    remedy: { label: 'Renew subscription', screen: 'Subscription' },
  },
  venue_inactive: {
    reason: 'This venue is switched off, so requests cannot open and singers cannot find it.',
    remedy: { label: 'Go to Venues', screen: 'Venues' },
  },
}

function describeOpening({ kind, closes, lastsMin }: Opening): string {
  if (lastsMin === null) {
    return kind === 'reopen'
      ? `Opening again carries on the same night. It would close at ${closes}.`
      : `Opening now takes requests until ${closes}.`
  }
  const length = describeMinutes(lastsMin)
  return kind === 'reopen'
    ? `Opening again carries on the same night. It would stay open for ${length}.`
    : `Opening now starts a one-off night of ${length}.`
}

/** What the Dashboard's Open requests does: a night that can be carried on comes first. */
export function whatOpeningDoes({ obstacle, reopening, opening }: Tonight): string {
  if (obstacle) return OBSTACLES[obstacle].reason
  const offered = reopening ?? opening
  return offered ? describeOpening(offered) : ''
}

function openingOf(next: Session): string {
  const day = calendarDate(Date.parse(next.opensAt), next.opensUtcOffsetMin)
  return `${describeDate(day)} at ${clockTime(next.opensAt, next.opensUtcOffsetMin)}`
}

export function describeTonight(
  tonight: Tonight,
  venue: Pick<Venue, 'utcOffsetMin' | 'skippedDates'>,
  now: number,
): TonightWording {
  const { session, next, obstacle, reopening } = tonight
  if (session?.state === 'open') {
    // Offline, nothing says that it has closed but the clock.
    if (now >= Date.parse(session.closesAt)) {
      return { status: 'Closed', headline: `Closed at ${closingTime(session)}`, detail: '' }
    }
    const openedAt = Date.parse(session.openedAt ?? session.opensAt)
    return {
      elapsed: (now - openedAt) / (Date.parse(session.closesAt) - openedAt),
      status: session.lastCall ? 'Last call' : 'Requests open',
      headline: `${countdown(Date.parse(session.closesAt) - now)} left`,
      detail: `Closes at ${closingTime(session)}.`,
    }
  }
  if (obstacle) return { status: 'Closed', headline: 'Not taking requests', detail: '' }

  const byHand = whatOpeningDoes(tonight)
  const following = next ? `The next night opens on ${openingOf(next)}.` : ''
  const closed = (headline: string): TonightWording => ({
    status: 'Closed',
    headline,
    detail: `${byHand} ${following}`.trim(),
  })
  const wasTrial = next?.startsAt === session?.startsAt
  if (session?.closedAt && reopening && !wasTrial) {
    return closed(`Closed at ${clockTime(session.closedAt, venue.utcOffsetMin)}`)
  }
  if (!next) return closed('No night planned')
  if (venue.skippedDates.includes(calendarDate(now, venue.utcOffsetMin))) return closed('Night off')
  const wait = Date.parse(next.opensAt) - now
  return {
    status: 'Scheduled',
    headline: wait > 0 ? `Opens in ${countdown(wait)}` : 'Due to open',
    detail: `Requests open by themselves on ${openingOf(next)}. ${byHand}`,
  }
}

const WARN_FROM = 15 * MINUTE

/** "Closes in 12 minutes" in an open session's last quarter of an hour, and otherwise null. */
export function closingWarning(session: Session, now: number): string | null {
  const left = Date.parse(session.closesAt) - now
  if (session.state !== 'open' || left <= 0 || left > WARN_FROM) return null
  return `Closes in ${counted(Math.ceil(left / MINUTE), 'minute')}`
}

export function whatClosingCancels({ pending, accepted, upnext }: Tonight['counts']): string {
  const parts = [pending > 0 && `${pending} pending`, accepted > 0 && `${accepted} in the queue`]
  const cancelled =
    pending + accepted === 0
      ? 'Nobody is waiting, so nothing is cancelled.'
      : `This cancels ${counted(pending + accepted, 'request')}: ${parts.filter(Boolean).join(' and ')}.`
  return upnext > 0 ? `${cancelled} Whoever is up next can still sing.` : cancelled
}

/** Everything that closing now would do, for the question before it. */
export function closingQuestion({ counts, opensAgainAt }: Tonight, session: Session): string {
  const reopens = opensAgainAt && clockTime(opensAgainAt, session.opensUtcOffsetMin)
  return [
    whatClosingCancels(counts),
    reopens && `Tonight still opens by itself at ${reopens}, with an empty queue.`,
    !session.lastCall && 'Last call stops new requests and keeps the queue.',
  ]
    .filter(Boolean)
    .join(' ')
}
