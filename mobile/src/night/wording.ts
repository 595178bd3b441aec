import {
  calendarDate,
  DAY,
  describeComingDay,
  describeDate,
  describeInstant,
  describeTime,
  HOUR,
  MINUTE,
  SECOND,
  type TimeStyle,
} from '@domain/time'
import type { Obstacle, Opening, Session, Tonight, Venue } from '@domain/venue'
import { counted, describeMinutes } from '@domain/wording'
import { sentences } from '@app/lib/sentences'
import { closingTime } from '@app/venues/dates'

export const TONIGHT_STATUSES = {
  open: { label: 'Requests open', tone: 'success' },
  lastCall: { label: 'Last call', tone: 'accent' },
  scheduled: { label: 'Scheduled', tone: 'neutral' },
  closed: { label: 'Closed', tone: 'neutral' },
} as const

export interface TonightWording {
  status: keyof typeof TONIGHT_STATUSES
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

function describeOpening({ kind, closes, lastsMin }: Opening, style?: TimeStyle): string {
  if (lastsMin === null) {
    const end = describeTime(closes!, style)
    return kind === 'reopen'
      ? `Opening again carries on the same night. It would close at ${end}.`
      : `Opening now takes requests until ${end}.`
  }
  const length = describeMinutes(lastsMin)
  return kind === 'reopen'
    ? `Opening again carries on the same night. It would stay open for ${length}.`
    : `Opening now starts a one-off night of ${length}.`
}

/** What the Dashboard's Open requests does: a night that can be carried on comes first. */
export function whatOpeningDoes(
  { obstacle, reopening, opening }: Tonight,
  style?: TimeStyle,
): string {
  if (obstacle) return OBSTACLES[obstacle].reason
  const offered = reopening ?? opening
  return offered ? describeOpening(offered, style) : ''
}

const dayOfOpening = (next: Session): string =>
  calendarDate(Date.parse(next.opensAt), next.opensUtcOffsetMin)

const openingOf = (next: Session, style: TimeStyle): string =>
  `${describeDate(dayOfOpening(next))} at ${describeInstant(next.opensAt, next.opensUtcOffsetMin, style)}`

const COUNTS_DOWN_FROM = 6 * HOUR

/** "Opens in 2 h", or further ahead "Opens Friday 20:30". */
function whenItOpens(
  next: Session,
  venue: Pick<Venue, 'utcOffsetMin'> & TimeStyle,
  now: number,
): string {
  const wait = Date.parse(next.opensAt) - now
  if (wait <= 0) return 'Due to open'
  if (wait < COUNTS_DOWN_FROM) return `Opens in ${countdown(wait)}`
  const today = calendarDate(now, venue.utcOffsetMin)
  const day = dayOfOpening(next)
  const time = describeInstant(next.opensAt, next.opensUtcOffsetMin, venue)
  return day === today ? `Opens today ${time}` : `Opens ${describeComingDay(day, today)} ${time}`
}

export function describeTonight(
  tonight: Tonight,
  venue: Pick<Venue, 'utcOffsetMin' | 'skippedDates'> & TimeStyle,
  now: number,
): TonightWording {
  const { session, next, obstacle, reopening } = tonight
  if (session?.state === 'open') {
    // Offline, nothing says that it has closed but the clock.
    if (now >= Date.parse(session.closesAt)) {
      return { status: 'closed', headline: `Closed at ${closingTime(session, venue)}`, detail: '' }
    }
    const openedAt = Date.parse(session.openedAt ?? session.opensAt)
    return {
      elapsed: (now - openedAt) / (Date.parse(session.closesAt) - openedAt),
      status: session.lastCall ? 'lastCall' : 'open',
      headline: `${countdown(Date.parse(session.closesAt) - now)} left`,
      detail: `Closes at ${closingTime(session, venue)}.`,
    }
  }
  if (obstacle) return { status: 'closed', headline: 'Not taking requests', detail: '' }

  const byHand = whatOpeningDoes(tonight, venue)
  const following = next ? `The next night opens on ${openingOf(next, venue)}.` : ''
  const closed = (headline: string): TonightWording => ({
    status: 'closed',
    headline,
    detail: `${byHand} ${following}`.trim(),
  })
  const wasTrial = next?.startsAt === session?.startsAt
  if (session?.closedAt && reopening && !wasTrial) {
    return closed(`Closed at ${describeInstant(session.closedAt, venue.utcOffsetMin, venue)}`)
  }
  if (!next) return closed('No night planned')
  if (venue.skippedDates.includes(calendarDate(now, venue.utcOffsetMin))) return closed('Night off')
  return {
    status: 'scheduled',
    headline: whenItOpens(next, venue, now),
    detail: `Requests open by themselves on ${openingOf(next, venue)}. ${byHand}`,
  }
}

const WARN_FROM = 15 * MINUTE

/** "Closes in 12 minutes" in an open session's last quarter of an hour, and otherwise null. */
export function closingWarning(session: Session, now: number): string | null {
  const left = Date.parse(session.closesAt) - now
  if (session.state !== 'open' || left <= 0 || left > WARN_FROM) return null
  return `Closes in ${counted(Math.ceil(left / MINUTE), 'minute')}`
}

function describeCancelled(pending: number, accepted: number): string {
  const requests = counted(pending + accepted, 'request')
  if (pending + accepted === 0) return 'Nobody is waiting, so nothing is cancelled.'
  if (accepted === 0) return `This cancels ${requests}: ${pending} pending.`
  if (pending === 0) return `This cancels ${requests}: ${accepted} in the queue.`
  return `This cancels ${requests}: ${pending} pending and ${accepted} in the queue.`
}

export const whatClosingCancels = ({ pending, accepted, upnext }: Tonight['counts']): string =>
  sentences(
    describeCancelled(pending, accepted),
    upnext > 0 && 'Whoever is up next can still sing.',
  )

/** Everything that closing now would do, for the question before it. */
export function closingQuestion(
  { counts, opensAgainAt }: Tonight,
  session: Session,
  style?: TimeStyle,
): string {
  const reopens = opensAgainAt && describeInstant(opensAgainAt, session.opensUtcOffsetMin, style)
  return sentences(
    whatClosingCancels(counts),
    reopens && `Tonight still opens by itself at ${reopens}, with an empty queue.`,
    !session.lastCall && 'Last call stops new requests and keeps the queue.',
  )
}
