// What opening or closing would do at a given moment. The commands act on these answers, and
// `readTonight` reports them, so a screen cannot promise one thing while the server does another.
import { firstOccurrence, localDate, occurrencesFrom, type Occurrence } from '@domain/opening-hours'
import { HOUR, MINUTE } from '@domain/time'
import type { Opening } from '@domain/venue'
import { scheduleOf, type VenueRow } from '../venues'
import { draftSession, type VenueSessions } from './sessions'
import type { SessionRow } from './tables'

export const EXTENSION = 30 * MINUTE
const ONE_OFF_LENGTH = 4 * HOUR
const REOPENS_AFTER_ITS_END_FOR = HOUR

export interface PlannedOpening extends Pick<Opening, 'kind' | 'lastsMin'> {
  /** As it would be opened. */
  session: SessionRow
}

/** Whether a session is, or was, this occurrence, even if the hours were edited since. */
export function coversOccurrence(session: SessionRow, occurrence: Occurrence): boolean {
  const { date, startsAt, slotEndsAt, closedAt, closesAt } = session
  if (slotEndsAt === null || date !== occurrence.date) return false
  const overlaps = startsAt < occurrence.closesAt && occurrence.startsAt < slotEndsAt
  const ranToItsEnd = closedAt !== null && closedAt >= closesAt
  return overlaps && (!ranToItsEnd || occurrence.closesAt <= slotEndsAt)
}

/** The session, using up every slot that it overlaps and lasting to their end. Never shorter. */
export function stretchedToSlots(venue: VenueRow, session: SessionRow, now: number): SessionRow {
  const asSlot = { ...session, closedAt: null, slotEndsAt: session.slotEndsAt ?? session.closesAt }
  let { closesAt, slotEndsAt } = session
  for (const occurrence of occurrencesFrom(scheduleOf(venue), now)) {
    if (occurrence.date > session.date) break
    if (!coversOccurrence(asSlot, occurrence)) continue
    closesAt = Math.max(closesAt, occurrence.closesAt)
    slotEndsAt = Math.max(slotEndsAt ?? 0, occurrence.closesAt)
  }
  return { ...session, closesAt, slotEndsAt }
}

const untilItsEnd = (session: SessionRow): PlannedOpening => ({
  kind: session.state === 'closed' ? 'reopen' : 'slot',
  lastsMin: null,
  session,
})

/** A night that the clock cut off can be carried on for a while. */
export function lastChanceToOpen({ openedAt, closedAt, closesAt }: SessionRow): number {
  const ranToItsEnd = openedAt !== null && closedAt !== null && closedAt >= closesAt
  return ranToItsEnd ? closesAt + REOPENS_AFTER_ITS_END_FOR : closesAt
}

/** Null once the night is over. */
export function openingOfSession(
  venue: VenueRow,
  session: SessionRow,
  now: number,
): PlannedOpening | null {
  // One that was opened early takes its slot back, and hours that were lengthened meanwhile count.
  if (now < session.closesAt) return untilItsEnd(stretchedToSlots(venue, session, now))
  if (now >= lastChanceToOpen(session)) return null
  return {
    kind: 'reopen',
    lastsMin: EXTENSION / MINUTE,
    session: { ...session, closesAt: now + EXTENSION },
  }
}

/** The next night, even a skipped one, unless its date has another that is not skipped. */
function nightToOpen(venue: VenueRow, now: number): Occurrence | undefined {
  const schedule = scheduleOf(venue)
  const first = firstOccurrence(schedule, now, () => true)
  if (!first?.skipped || first.startsAt <= now) return first
  const held = firstOccurrence(schedule, now, night => !night.skipped || night.date > first.date)
  return held?.date === first.date ? held : first
}

/** The slot in progress, else a session closed too soon, else today's next slot, else a one-off. */
export function openingOfVenue(
  venue: VenueRow,
  { scheduled, closed }: VenueSessions,
  now: number,
): PlannedOpening {
  const today = localDate(venue.timezone, now)
  const slot = nightToOpen(venue, now)
  const inProgress = slot !== undefined && Math.min(slot.opensAt, slot.startsAt) <= now

  const cutShort = closed.find(
    session => session.openedAt !== null && session.closesAt > now && session.date <= today,
  )
  if (cutShort && !inProgress) return untilItsEnd(stretchedToSlots(venue, cutShort, now))
  if (slot && (inProgress || slot.date === today)) {
    const earlier = closed.find(session => coversOccurrence(session, slot))
    if (earlier)
      return untilItsEnd({ ...earlier, closesAt: Math.max(earlier.closesAt, slot.closesAt) })
    const id = scheduled?.startsAt === slot.startsAt ? scheduled.id : undefined
    return untilItsEnd(draftSession(venue, slot, id))
  }
  const oneOff = { date: today, startsAt: now, opensAt: now, closesAt: now + ONE_OFF_LENGTH }
  return {
    kind: 'one-off',
    lastsMin: ONE_OFF_LENGTH / MINUTE,
    session: { ...draftSession(venue, oneOff), slotEndsAt: null },
  }
}

/** The night that an open session stands for, if that night is not yet due to open. */
export function nightOpenedEarly(
  venue: VenueRow,
  session: SessionRow,
  now: number,
): Occurrence | undefined {
  if (session.state !== 'open') return undefined
  const night = firstOccurrence(
    scheduleOf(venue),
    now,
    occurrence => occurrence.date > session.date || coversOccurrence(session, occurrence),
  )
  if (night?.date !== session.date) return undefined
  // Judged by the start that it opened under as well, in case that was moved later mid-night.
  const wasDue = session.startsAt + night.opensAt - night.startsAt <= now
  return night.opensAt > now && !wasDue ? night : undefined
}
