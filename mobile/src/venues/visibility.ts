// Words what the server says of whether singers can find a venue.
import type { Obstacle, Venue } from '@domain/venue'
import { venueStatus } from '@domain/venue-status'
import { closingTime } from './dates'

const HIDDEN: Record<Obstacle, { label: string; detail: string; link: string }> = {
  venue_inactive: {
    label: 'Switched off',
    detail: 'Hidden from singers',
    link: 'This venue is switched off. Its code finds nothing until you switch it on.',
  },
  subscription_expired: {
    label: 'Plan expired',
    detail: 'Hidden from singers until you renew your plan',
    link: 'Your plan has expired. This code finds nothing until you renew it.',
  },
}

const isRunning = ({ session }: Venue): boolean => session?.state === 'open'

export function describeVisibility({
  hiddenBy,
  session,
  listed,
  twelveHour,
}: Pick<Venue, 'hiddenBy' | 'session' | 'listed' | 'twelveHour'>): string {
  if (!hiddenBy) return listed ? 'Shown on the map' : 'Unlisted: found only by its link or code'
  if (session?.state !== 'open') return HIDDEN[hiddenBy].detail
  const end = closingTime(session, { twelveHour })
  return session.lastCall
    ? `Off the map. Tonight's queue goes on until ${end}.`
    : `Off the map. Tonight's requests still arrive until ${end}, unless you close them.`
}

export const statusForHost = (venue: Venue, now: number): string =>
  venue.hiddenBy && !isRunning(venue) ? HIDDEN[venue.hiddenBy].label : venueStatus(venue, now).label

/** Why the venue's link and QR code lead nowhere, or null while they work. */
export const linkProblemOf = (venue: Venue): string | null =>
  venue.hiddenBy && !isRunning(venue) ? HIDDEN[venue.hiddenBy].link : null
