import type { Subscription } from '@domain/subscription'
import { calendarDate, clockTime, DAY, MINUTE, SECOND } from '@domain/time'
import type { Session, Tonight, Venue } from '@domain/venue'
import { counted, describeMinutes } from '@domain/wording'
import { describeDate } from '../venue/nights'
import { closingTime } from './closing'

export interface TonightCopy {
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

export interface Obstacle {
  reason: string
  cure: { label: string; screen: 'Subscription' | 'Venues' }
}

/** Why requests cannot be opened, by hand or by the clock, or null when they can. */
export function whyCannotOpen(
  venue: Pick<Venue, 'active'>,
  subscription: Pick<Subscription, 'state'> | undefined,
): Obstacle | null {
  if (subscription?.state === 'expired') {
    return {
      reason: 'Your subscription has expired, so requests cannot open and singers cannot find you.',
      cure: { label: 'Renew subscription', screen: 'Subscription' },
    }
  }
  if (venue.active) return null
  return {
    reason: 'This venue is switched off, so requests cannot open and singers cannot find it.',
    cure: { label: 'Go to Venues', screen: 'Venues' },
  }
}

function openingOf(next: Session): string {
  const day = calendarDate(Date.parse(next.opensAt), next.opensUtcOffsetMin)
  return `${describeDate(day)} at ${clockTime(next.opensAt, next.opensUtcOffsetMin)}`
}

export function describeTonight(
  { session, next, canReopen }: Tonight,
  venue: Pick<Venue, 'utcOffsetMin' | 'skippedDates'>,
  blocked: boolean,
  now: number,
): TonightCopy {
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
  if (blocked) return { status: 'Closed', headline: 'Not taking requests', detail: '' }
  if (session && canReopen) {
    const following = next ? ` The next night opens on ${openingOf(next)}.` : ''
    return {
      status: 'Closed',
      headline: `Closed at ${clockTime(session.closedAt ?? session.closesAt, venue.utcOffsetMin)}`,
      detail: `Too soon? Opening again carries on the same night.${following}`,
    }
  }
  const today = calendarDate(now, venue.utcOffsetMin)
  if (next && venue.skippedDates.includes(today)) {
    return {
      status: 'Closed',
      headline: 'Night off',
      detail: `The next night opens on ${openingOf(next)}. You can still open tonight by hand.`,
    }
  }
  const oneOff = 'Opening now starts a one-off night of four hours.'
  if (!next) return { status: 'Closed', headline: 'No night planned', detail: oneOff }
  const wait = Date.parse(next.opensAt) - now
  const isToday = next.date <= today
  return {
    status: 'Scheduled',
    headline: wait > 0 ? `Opens in ${countdown(wait)}` : 'Due to open',
    detail: `Requests open by themselves on ${openingOf(next)}. ${isToday ? 'You can open them early.' : oneOff}`,
  }
}

/** Whether the clock has passed the moment at which what was fetched stops being true. */
export function isOverdue({ session, next }: Tonight, now: number): boolean {
  const changesAt = session?.state === 'open' ? session.closesAt : next?.opensAt
  return changesAt !== undefined && now >= Date.parse(changesAt)
}
