import Joi from 'joi'
import { firstOccurrence, localDate, utcOffsetAt, zonedInstant } from '@domain/opening-hours'
import { GRACE_PERIOD } from '@domain/subscription'
import { addDays, clockTime, HOUR, toInstant, toInstantOrNull } from '@domain/time'
import type { Opening, Tonight } from '@domain/venue'
import type { Context } from '../context'
import { instant, replySchema } from '../http/api'
import { notFound } from '../http/refusal'
import { obstacleAt, obstacleReply } from '../venues/obstacle'
import { scheduleOf } from '../venues/schedule'
import type { SessionRow, VenueRow } from '../venues/tables'
import {
  lastChanceToOpen,
  nightOnTrial,
  openingOfSession,
  openingOfVenue,
  type PlannedOpening,
} from './foresee'
import { sessionReply, sessionsOf, toSession, type VenueSessions } from './rows'

/** How long a closed session still counts as tonight, for the host and in My Requests. */
export const CLOSED_NIGHT_STAYS_FOR = 6 * HOUR

const count = Joi.number().integer()

const openingReply = replySchema<Opening>({
  kind: Joi.string().valid('reopen', 'slot', 'one-off'),
  lastsMin: count.allow(null),
  closes: Joi.string().allow(null),
}).allow(null)

export const tonightReply = replySchema<Tonight>({
  session: sessionReply.allow(null),
  next: sessionReply.allow(null),
  counts: replySchema<Tonight['counts']>({
    pending: count,
    accepted: count,
    upnext: count,
    sung: count,
  }),
  canReopen: Joi.boolean(),
  obstacle: obstacleReply,
  opening: openingReply,
  reopening: openingReply,
  opensAgainAt: instant.allow(null),
  changesAt: instant,
  restorable: count,
})

type Outlook = Pick<
  Tonight,
  'canReopen' | 'obstacle' | 'opening' | 'reopening' | 'opensAgainAt' | 'changesAt'
>

/** What opening and closing would do now, and how long that stays so. */
function outlook(
  venue: VenueRow & { expiresAt: number },
  sessions: VenueSessions,
  tonight: SessionRow | undefined,
  now: number,
): Outlook {
  const obstacle = obstacleAt(venue, now)
  const mayOpen = !obstacle && !sessions.open
  const reopening = mayOpen && tonight ? openingOfSession(venue, tonight, now) : null
  const onTrial = !obstacle && tonight ? nightOnTrial(venue, tonight, now) : undefined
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
    onTrial?.opensAt,
  ].filter((time): time is number => typeof time === 'number' && time > now)

  return {
    obstacle,
    canReopen: reopening !== null,
    opening: mayOpen ? toOpening(openingOfVenue(venue, sessions, now)) : null,
    reopening: reopening && toOpening(reopening),
    opensAgainAt: toInstantOrNull(onTrial?.opensAt ?? null),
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
    ...outlook(venue, sessions, session, now()),
    restorable: total('cancelled', 'restorable'),
  }
}
