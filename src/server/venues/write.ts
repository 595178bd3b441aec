import { hash, randomUUID } from 'node:crypto'
import timezoneAt from '@photostructure/tz-lookup'
import { addDays } from '@domain/time'
import type { NewVenue, VenueInput } from '@domain/venue'
import { formatCount } from '@domain/wording'
import type { Command } from '../context'
import { toFlag } from '../db/flag'
import { badInput, conflict } from '../http/refusal'
import { advanceVenue } from '../sessions/advance'
import { followEditedHours } from '../sessions/edited-hours'
import { lockOwnVenue, lockVenue } from '../sessions/lock'
import { sessionsOf } from '../sessions/rows'
import { tellVenue } from '../sessions/tell'
import { lockSubscription } from '../subscriptions/subscriptions'
import { removeVenue, tellLatestPatrons } from './retire'
import {
  checkSchedule,
  firstLiveDate,
  hoursOf,
  scheduleOf,
  setSkipped,
  storedHours,
} from './schedule'
import type { VenueRow } from './tables'

const MAX_VENUES_A_HOST = 1000
const MAX_DAYS_AHEAD_TO_SKIP = 730

/** Locks the subscription, so that two saves at once cannot both take its last place. */
async function lockAllowance(
  { db }: Command,
  hostId: string,
): Promise<{ venues: number; hasRoom: boolean }> {
  const { maxVenues } = await lockSubscription(db, hostId)
  const venues = await db
    .selectFrom('venues')
    .select('active')
    .where('hostId', '=', hostId)
    .execute()
  return {
    venues: venues.length,
    hasRoom: venues.filter(({ active }) => active).length < maxVenues,
  }
}

/** A UUID that only this host's key gives, so nobody can claim the id on a deleted venue's poster. */
const idFromKey = (hostId: string, key: string): string =>
  hash('sha256', `${hostId} ${key}`).replace(
    /^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/,
    '$1-$2-4$3-8$4-$5',
  )

/** With the key of an earlier try that got through, it saves over that venue. */
export async function createVenue(
  command: Command,
  hostId: string,
  { retryKey, ...input }: NewVenue,
): Promise<string> {
  const { venues, hasRoom } = await lockAllowance(command, hostId)
  const id = retryKey ? idFromKey(hostId, retryKey) : randomUUID()
  if (retryKey && (await lockVenue(command, id))) {
    await changeVenue(command, hostId, id, input)
    return id
  }
  const { hours, active = true, timezone, ...fields } = input
  if (venues >= MAX_VENUES_A_HOST) {
    throw conflict('too_many_venues', `A host can have ${formatCount(MAX_VENUES_A_HOST)} venues.`)
  }
  const venue: VenueRow = {
    ...fields,
    id,
    hostId,
    timezone: timezone ?? timezoneAt(fields.lat, fields.lng),
    active: toFlag(active && hasRoom),
    hours: storedHours(hours),
    skippedDates: '[]',
    dueAt: null,
    advancedAt: command.now,
    createdAt: command.now,
  }
  checkSchedule(scheduleOf(venue))
  await command.db.insertInto('venues').values(venue).execute()
  await advanceVenue(command, venue)
  tellVenue(command, venue)
  return venue.id
}

export async function changeVenue(
  command: Command,
  hostId: string,
  venueId: string,
  { hours, active, ...fields }: Partial<VenueInput>,
): Promise<void> {
  const { hasRoom } = await lockAllowance(command, hostId)
  const before = await lockOwnVenue(command, hostId, venueId)
  const change = {
    ...fields,
    active:
      active === undefined ? before.active : toFlag(active && (hasRoom || before.active === 1)),
    hours: hours ? storedHours(hours, hoursOf(before)) : before.hours,
  }
  const venue = { ...before, ...change }
  checkSchedule(scheduleOf(venue))

  await command.db.updateTable('venues').set(change).where('id', '=', venueId).execute()
  await followEditedHours(command, venue, before)
  await advanceVenue(command, venue)
  // The pin may have moved from one map to another.
  for (const row of [before, venue]) tellVenue(command, row)
  if (venue.name !== before.name) await tellLatestPatrons(command, venueId)
}

export async function deleteVenue(command: Command, venue: VenueRow): Promise<void> {
  if ((await sessionsOf(command.db, venue.id)).open) {
    throw conflict(
      'session_open',
      'Requests are open here. Close the session, then delete the venue.',
    )
  }
  await removeVenue(command, venue)
}

export async function skipNight(
  command: Command,
  venue: VenueRow,
  date: string,
  skipped: boolean,
): Promise<void> {
  if (skipped) {
    const from = firstLiveDate(venue, command.now)
    if (date < from || date > addDays(from, MAX_DAYS_AHEAD_TO_SKIP)) {
      throw badInput('Pick a night in the next two years.')
    }
    if ((await sessionsOf(command.db, venue.id)).open?.date === date) {
      throw conflict('session_open', 'That night has begun. Close its session instead.')
    }
  }
  await advanceVenue(command, await setSkipped(command, venue, date, skipped))
  tellVenue(command, venue)
}
