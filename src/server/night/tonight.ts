import { firstOccurrence, localDate, utcOffsetAt, zonedInstant } from '@domain/opening-hours'
import { GRACE_PERIOD } from '@domain/subscription'
import { addDays, clockTime, toInstant, toInstantOrNull } from '@domain/time'
import type { Opening, Tonight } from '@domain/venue'
import type { Context } from '../db/context'
import { notFound } from '../http/refusal'
import { obstacleAt, scheduleOf, type VenueRow } from '../venues'
import {
  lastChanceToOpen,
  nightOpenedEarly,
  openingOfSession,
  openingOfVenue,
  type PlannedOpening,
} from './opening-rules'
import { CLOSED_NIGHT_STAYS_FOR } from './lock'
import { sessionsOf, toSession, type VenueSessions } from './sessions'
import type { SessionRow } from './tables'

type OpeningOptions = Pick<
  Tonight,
  'canReopen' | 'obstacle' | 'opening' | 'reopening' | 'opensAgainAt' | 'changesAt'
>

/** What opening and closing would do now, and how long that stays so. */
function openingOptions(
  venue: VenueRow & { expiresAt: number },
  sessions: VenueSessions,
  tonight: SessionRow | undefined,
  now: number,
): OpeningOptions {
  const obstacle = obstacleAt(venue, now)
  const mayOpen = !obstacle && !sessions.open
  const reopening = mayOpen && tonight ? openingOfSession(venue, tonight, now) : null
  const openedEarly = !obstacle && tonight ? nightOpenedEarly(venue, tonight, now) : undefined
  const toOpening = ({ session: { closesAt }, ...opening }: PlannedOpening): Opening => ({
    ...opening,
    closes:
      opening.lastsMin === null
        ? clockTime(toInstant(closesAt), utcOffsetAt(venue.timezone, closesAt))
        : null,
  })

  const slot = firstOccurrence(scheduleOf(venue), now, () => true)
  const tomorrow = addDays(localDate(venue.timezone, now), 1)
  const changes = [
    zonedInstant(venue.timezone, tomorrow, '00:00', 'later'),
    venue.expiresAt + GRACE_PERIOD,
    venue.dueAt,
    ...(slot ? [slot.opensAt, slot.startsAt, slot.closesAt] : []),
    ...(tonight ? [tonight.closesAt, lastChanceToOpen(tonight)] : []),
    tonight?.closedAt && tonight.closedAt + CLOSED_NIGHT_STAYS_FOR,
    openedEarly?.opensAt,
  ].filter((time): time is number => typeof time === 'number' && time > now)

  return {
    obstacle,
    canReopen: reopening !== null,
    opening: mayOpen ? toOpening(openingOfVenue(venue, sessions, now)) : null,
    reopening: reopening && toOpening(reopening),
    opensAgainAt: toInstantOrNull(openedEarly?.opensAt ?? null),
    changesAt: toInstant(Math.min(...changes)),
  }
}

export async function readTonight({ db, now }: Context, venueId: string): Promise<Tonight> {
  const venue = await db
    .selectFrom('venues')
    .innerJoin('subscriptions', 'subscriptions.hostId', 'venues.hostId')
    .selectAll('venues')
    .select('subscriptions.expiresAt')
    .where('venues.id', '=', venueId)
    .executeTakeFirstOrThrow(() => notFound('venue'))
  const sessions = await sessionsOf(db, venueId)
  const { open, scheduled, closed } = sessions
  const session =
    open ??
    closed.find(
      ({ openedAt, closedAt }) => openedAt !== null && closedAt! > now() - CLOSED_NIGHT_STAYS_FOR,
    )
  const groups = session
    ? await db
        .selectFrom('requests')
        .select(({ fn }) => [
          'status',
          fn.countAll().as('requests'),
          fn.count('positionAtClose').as('restorable'),
        ])
        .where('sessionId', '=', session.id)
        .where('replacedBy', 'is', null)
        .groupBy('status')
        .execute()
    : []
  const total = (status: string, of: 'requests' | 'restorable' = 'requests'): number =>
    Number(groups.find(group => group.status === status)?.[of] ?? 0)

  return {
    session: session ? toSession(session) : null,
    next: scheduled ? toSession(scheduled) : null,
    counts: {
      pending: total('pending'),
      accepted: total('accepted'),
      upnext: total('upnext'),
      sung: total('sung'),
    },
    ...openingOptions(venue, sessions, session, now()),
    restorable: total('cancelled', 'restorable'),
  }
}
