// How sessions that have already opened follow an edit of their venue's hours or time zone.
import { occurrencesFrom, sameWallClock } from '@domain/opening-hours'
import { DAY } from '@domain/time'
import type { Command } from '../context'
import { scheduleOf } from '../venues/schedule'
import type { SessionRow, VenueRow } from '../venues/tables'
import { usesUp } from './advance'
import { saveSession, sessionsOf } from './rows'

/** The session, using up every slot that it overlaps and lasting to their end. Never shorter. */
export function overItsSlots(venue: VenueRow, session: SessionRow, now: number): SessionRow {
  const asSlot = { ...session, closedAt: null, slotEndsAt: session.slotEndsAt ?? session.closesAt }
  let { closesAt, slotEndsAt } = session
  for (const occurrence of occurrencesFrom(scheduleOf(venue), now)) {
    if (occurrence.date > session.date) break
    if (!usesUp(asSlot, occurrence)) continue
    closesAt = Math.max(closesAt, occurrence.closesAt)
    slotEndsAt = Math.max(slotEndsAt ?? 0, occurrence.closesAt)
  }
  return { ...session, closesAt, slotEndsAt }
}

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

export async function followEditedHours(
  command: Command,
  venue: VenueRow,
  before: VenueRow,
): Promise<void> {
  if (venue.timezone !== before.timezone) await followZone(command, venue, before.timezone)
  else if (venue.hours === before.hours) return
  const { open } = await sessionsOf(command.db, venue.id)
  if (open) await saveSession(command, { venue, session: overItsSlots(venue, open, command.now) })
}
