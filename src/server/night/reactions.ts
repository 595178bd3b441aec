// What a night does when something beneath it changes. wiring.ts hands these to the other features.
import { sql, type Expression, type SqlBool } from 'kysely'
import { sameWallClock } from '@domain/opening-hours'
import { isLive, REQUEST_STATUSES } from '@domain/request'
import { DAY } from '@domain/time'
import type { Command } from '../db/context'
import { tellAtVenue, type VenueRow } from '../venues'
import { advanceVenue, endSession } from './advance'
import { CLOSED_NIGHT_STAYS_FOR, lockNight } from './lock'
import { stretchedToSlots } from './opening-rules'
import { withdrawPartner } from './partner-links'
import { queueIn, renumber } from './positions'
import { saveSession, sessionsOf } from './sessions'
import { PATRON_IDS, tellPatrons } from './tell'

/** Long enough for a host to look back at the night. */
const GUEST_REQUESTS_KEPT_FOR = 30 * DAY

/** A night that is running, or that the host closed, is still that night by the new zone's clocks. */
async function followZone(command: Command, venue: VenueRow, oldZone: string): Promise<void> {
  const { open, closed } = await sessionsOf(command.db, venue.id)
  // No two zones are two days apart.
  const cutShort = closed.filter(
    ({ closedAt, closesAt }) => closedAt! < closesAt && closesAt > command.now - 2 * DAY,
  )
  for (const session of open ? [open, ...cutShort] : cutShort) {
    if (session.slotEndsAt === null) continue
    const startsAt = sameWallClock(session.startsAt, oldZone, venue.timezone, 'earlier')
    const slotEndsAt = sameWallClock(session.slotEndsAt, oldZone, venue.timezone, 'later')
    await saveSession(command, { venue, session: { ...session, startsAt, slotEndsAt } })
  }
}

async function followEditedHours(
  command: Command,
  venue: VenueRow,
  before: VenueRow,
): Promise<void> {
  if (venue.timezone !== before.timezone) await followZone(command, venue, before.timezone)
  else if (venue.hours === before.hours && venue.datedNights === before.datedNights) return
  const { open } = await sessionsOf(command.db, venue.id)
  if (open)
    await saveSession(command, { venue, session: stretchedToSlots(venue, open, command.now) })
}

/** Tells those whose own requests name this venue. */
async function tellLatestPatrons(command: Command, venueId: string): Promise<void> {
  const { open, closed } = await sessionsOf(command.db, venueId)
  const latest = open ?? closed.at(0)
  if (!latest) return
  const requests = command.db.selectFrom('requests').where('sessionId', '=', latest.id)
  tellPatrons(command, await requests.select(PATRON_IDS).distinct().execute())
}

export async function followVenueEdit(
  command: Command,
  venue: VenueRow,
  before: VenueRow,
): Promise<void> {
  await followEditedHours(command, venue, before)
  await advanceVenue(command, venue)
  // The rotation changes their waits.
  if (venue.name !== before.name || venue.rotation !== before.rotation)
    await tellLatestPatrons(command, venue.id)
}

export async function endNightsAt(command: Command, venue: VenueRow): Promise<void> {
  const { open } = await sessionsOf(command.db, venue.id)
  if (open) await endSession(command, { venue, session: open }, command.now)
  await tellLatestPatrons(command, venue.id)
}

/** Takes a user who is being deleted out of tonight's queues, and closes the gaps. */
export async function withdrawPatron(command: Command, userId: string): Promise<void> {
  const { db, now } = command
  const sessions = await db
    .selectFrom('requests')
    .innerJoin('sessions', 'sessions.id', 'requests.sessionId')
    .select(['sessionId', 'venueId'])
    .distinct()
    .where('accountId', '=', userId)
    .where(where => where('closedAt', 'is', null).or('closedAt', '>', now - CLOSED_NIGHT_STAYS_FOR))
    .orderBy('venueId')
    .execute()
  for (const { sessionId } of sessions) {
    const night = await lockNight(command, sessionId)
    const withdrawn = await db
      .deleteFrom('requests')
      .where('accountId', '=', userId)
      .where('sessionId', '=', sessionId)
      .returning(PATRON_IDS)
      .execute()
    tellPatrons(command, withdrawn)
    await renumber(command, night, await queueIn(db, sessionId))
  }
  await withdrawPartner(command, userId)
}

export const hasRecentRequests = (
  { db, expiredBefore }: Command,
  accountId: Expression<string>,
): Expression<SqlBool> =>
  sql`exists ${db.selectFrom('requests').select('id').where('accountId', '=', accountId).where('updatedAt', '>', expiredBefore(GUEST_REQUESTS_KEPT_FOR))}`

/** Tells the staff of each night in which one of these accounts has a live request. */
export async function tellReachChanged(command: Command, accountIds: string[]): Promise<void> {
  const nights = await command.db
    .selectFrom('requests')
    .innerJoin('sessions', 'sessions.id', 'requests.sessionId')
    .innerJoin('venues', 'venues.id', 'sessions.venueId')
    .select(['requests.sessionId', 'venues.id', 'venues.hostId', 'helperIds'])
    .distinct()
    .where('requests.accountId', 'in', accountIds)
    .where('requests.status', 'in', REQUEST_STATUSES.filter(isLive))
    .execute()
  for (const { sessionId, ...venue } of nights) {
    tellAtVenue(command, venue, ['staff'], { type: 'reach', sessionId })
  }
}
