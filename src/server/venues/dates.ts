// What a host does to one date: skipping its nights, or giving it nights of its own.
import {
  describeNight,
  hasUsualNight,
  isSessionOf,
  MAX_DATED_NIGHTS,
  MAX_DAYS_AHEAD,
  nightsOn,
} from '@domain/nights'
import { localDate, occurrenceOf } from '@domain/opening-hours'
import { sharedMinutes } from '@domain/slots'
import { addDays, describeDate, describeTime } from '@domain/time'
import type { DatedNight, DatedNightInput, DatedTimes, Night, Session } from '@domain/venue'
import type { Command } from '../db/context'
import { badInput, conflict } from '../http/refusal'
import { tellVenue } from './access'
import { checkDatedNights, scheduleOf } from './schedule'
import type { VenueRow } from './tables'

/** Yesterday's night may still be running, so that is the first date that matters. */
const firstLiveDate = (venue: VenueRow, now: number): string =>
  addDays(localDate(venue.timezone, now), -1)

function checkIsAhead(venue: VenueRow, date: string, now: number): void {
  const from = firstLiveDate(venue, now)
  if (date < from || date > addDays(from, MAX_DAYS_AHEAD)) {
    throw badInput('Pick a night in the next two years.')
  }
}

interface DateChange {
  /** Left out, the date keeps its nights. Empty, it goes back to its usual ones. */
  own?: DatedNight[]
  /** Whether the whole date is off, whatever nights it has or gets, or else which of them are. */
  off: true | Night[]
}

/** The venue with one date changed, and without the dates that have passed. */
function withDate(venue: VenueRow, date: string, { own, off }: DateChange, now: number): VenueRow {
  const { datedNights, skippedDates, skippedSlots } = scheduleOf(venue)
  const from = firstLiveDate(venue, now)
  const isKept = (other: string): boolean => other !== date && other >= from
  const replaced = <Item extends DatedTimes>(items: Item[], onDate: Item[]): Item[] =>
    [...items.filter(item => isKept(item.date)), ...onDate].sort((first, second) =>
      `${first.date} ${first.start}`.localeCompare(`${second.date} ${second.start}`),
    )

  const dated = replaced(datedNights, own ?? datedNights.filter(night => night.date === date))
  const count = nightsOn({ ...scheduleOf(venue), datedNights: dated }, date).length
  const isAllOff = off === true || (count > 0 && off.length === count)
  const someOff = isAllOff ? [] : off.map(({ start, end }) => ({ date, start, end }))
  const skipped = replaced(skippedSlots, someOff)
  if (Math.max(dated.length, skipped.length) > MAX_DATED_NIGHTS) {
    throw conflict(
      'too_many_dates',
      `A venue can have ${MAX_DATED_NIGHTS} changed nights ahead. Change its usual hours instead.`,
    )
  }
  return {
    ...venue,
    datedNights: JSON.stringify(dated),
    skippedSlots: JSON.stringify(skipped),
    skippedDates: JSON.stringify(
      [...skippedDates.filter(isKept), ...(isAllOff ? [date] : [])].sort(),
    ),
  }
}

async function storeDates({ db }: Command, venue: VenueRow): Promise<VenueRow> {
  const { id, datedNights, skippedDates, skippedSlots } = venue
  await db
    .updateTable('venues')
    .set({ datedNights, skippedDates, skippedSlots })
    .where('id', '=', id)
    .execute()
  return venue
}

async function saveDates(command: Command, venue: VenueRow, before: VenueRow): Promise<void> {
  await command.hooks.venueEdited(command, await storeDates(command, venue), before)
  tellVenue(command, venue)
}

/** Takes the skip off the night that a host has opened by hand, and off no other. */
export function unskipOpened(
  command: Command,
  venue: VenueRow,
  { date, startsAt }: { date: string; startsAt: number },
): Promise<VenueRow> {
  const off = nightsOn(scheduleOf(venue), date).filter(
    night => night.skipped && occurrenceOf(venue.timezone, night).startsAt !== startsAt,
  )
  return storeDates(command, withDate(venue, date, { off }, command.now))
}

export async function openSessionAt(
  { db, hooks }: Command,
  venue: VenueRow,
): Promise<Session | null> {
  const session = (await hooks.currentSessions(db, [venue.id])).get(venue.id)
  return session?.state === 'open' ? session : null
}

/** `start` names one night of the date. Without it, the whole date is meant. */
export async function skipNight(
  command: Command,
  venue: VenueRow,
  { date, start }: { date: string; start?: string },
  skipped: boolean,
): Promise<void> {
  const nights = nightsOn(scheduleOf(venue), date)
  const meant = nights.find(night => night.start === start)
  if (start && !meant) {
    throw conflict(
      'no_such_night',
      `No night starts at ${describeTime(start, scheduleOf(venue))} on ${describeDate(date)} any more.`,
    )
  }
  if (skipped) {
    checkIsAhead(venue, date, command.now)
    const session = await openSessionAt(command, venue)
    const plan = { ...scheduleOf(venue), session }
    if (session?.date === date && (!meant || isSessionOf(meant, plan))) {
      throw conflict('session_open', 'That night has begun. Close its session instead.')
    }
  }
  const off = meant
    ? nights.filter(night => (night === meant ? skipped : night.skipped))
    : skipped || []
  const changed = withDate(venue, date, { off }, command.now)
  if (!skipped) checkDatedNights(changed, command.now)
  await saveDates(command, changed, venue)
}

/** Gives a date a night, in place of those that it has, but for the ones to `keep`. */
export async function setDatedNight(
  command: Command,
  venue: VenueRow,
  date: string,
  { keep = [], ...input }: DatedNightInput,
): Promise<void> {
  checkIsAhead(venue, date, command.now)
  const schedule = scheduleOf(venue)
  const kept = nightsOn(schedule, date).filter(
    night => keep.includes(night.start) && !(night.skipped && sharedMinutes(night, input) > 0),
  )
  // A night that had no request-open time of its own goes on following the venue's.
  const asDated = ({ start, end }: Night): DatedNight =>
    schedule.datedNights.find(night => night.date === date && night.start === start) ?? {
      date,
      start,
      end,
    }
  const own = [...kept.map(asDated), { date, ...input }]
  const off = kept.filter(night => night.skipped)
  const changed = withDate(venue, date, { own, off }, command.now)
  checkDatedNights(changed, command.now)

  const added = { date, ...input, requestOpenOffsetMin: 0, dated: true, skipped: false }
  if (occurrenceOf(venue.timezone, added).closesAt <= command.now) {
    throw badInput(`${describeNight(added, schedule)} is already over.`, 'bad_hours')
  }
  await saveDates(command, changed, venue)
}

export async function clearDatedNights(
  command: Command,
  venue: VenueRow,
  date: string,
): Promise<void> {
  const schedule = scheduleOf(venue)
  if (!schedule.datedNights.some(night => night.date === date)) return
  const staysOff = hasUsualNight(schedule, date) && schedule.skippedDates.includes(date)
  const changed = withDate(venue, date, { own: [], off: staysOff || [] }, command.now)
  checkDatedNights(changed, command.now)
  await saveDates(command, changed, venue)
}
