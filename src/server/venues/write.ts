import { hash, randomUUID } from 'node:crypto'
import timezoneAt from '@photostructure/tz-lookup'
import type { NewVenue, VenueInput } from '@domain/venue'
import { DEFAULT_VENUE_SETTINGS } from '@domain/venue-settings'
import { formatCount } from '@domain/wording'
import { lockSubscription } from '../accounts'
import type { Command } from '../db/context'
import { toFlag } from '../db/store'
import { conflict } from '../http/refusal'
import { tellVenue, type Actor } from './access'
import { openSessionAt } from './dates'
import { revokeAllHelpers } from './helpers'
import { lockVenue, lockVenueFor } from './lock'
import { venuesOwnedBy } from './read'
import { checkDatedNights, checkSchedule, hoursOf, scheduleOf, storedHours } from './schedule'
import { settingsOf, storedSettings } from './settings'
import type { VenueRow } from './tables'

declare module '../db/context' {
  interface Hooks {
    /** Brings a locked venue's sessions to the clock. */
    advanceVenue(command: Command, venue: VenueRow): Promise<VenueRow>
    venueEdited(command: Command, venue: VenueRow, before: VenueRow): Promise<void>
    /** Runs while the venue's row is still there. */
    venueDeleted(command: Command, venue: VenueRow): Promise<void>
  }
}

const MAX_VENUES_A_HOST = 1000

/** Locks the subscription, so that two saves at once cannot both take its last place. */
async function lockAllowance(
  { db }: Command,
  ownerId: string,
): Promise<{ venues: number; hasRoom: boolean }> {
  const { maxVenues } = await lockSubscription(db, ownerId)
  const venues = await db
    .selectFrom('venues')
    .select('active')
    .where('hostId', '=', ownerId)
    .execute()
  return {
    venues: venues.length,
    hasRoom: venues.filter(({ active }) => active).length < maxVenues,
  }
}

/** A UUID that only this host's key gives, so nobody can claim the id on a deleted venue's poster. */
const idFromKey = (ownerId: string, key: string): string =>
  hash('sha256', `${ownerId} ${key}`).replace(
    /^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/,
    '$1-$2-4$3-8$4-$5',
  )

/** With the key of an earlier try that got through, it saves over that venue. */
export async function createVenue(
  command: Command,
  actor: Actor,
  { retryKey, ...input }: NewVenue,
): Promise<string> {
  const { venues, hasRoom } = await lockAllowance(command, actor.id)
  const id = retryKey ? idFromKey(actor.id, retryKey) : randomUUID()
  if (retryKey && (await lockVenue(command, id))) {
    await changeVenue(command, actor, id, input)
    return id
  }
  const { hours, active = true, timezone, ...fields } = input
  if (venues >= MAX_VENUES_A_HOST) {
    throw conflict('too_many_venues', `A host can have ${formatCount(MAX_VENUES_A_HOST)} venues.`)
  }
  const venue: VenueRow = {
    ...fields,
    ...storedSettings({ ...DEFAULT_VENUE_SETTINGS, ...fields }),
    id,
    hostId: actor.id,
    helperIds: '[]',
    timezone: timezone ?? timezoneAt(fields.lat, fields.lng),
    active: toFlag(active && hasRoom),
    hours: storedHours(hours),
    skippedDates: '[]',
    skippedSlots: '[]',
    datedNights: '[]',
    dueAt: null,
    advancedAt: command.now,
    createdAt: command.now,
  }
  checkSchedule(scheduleOf(venue), command.now)
  await command.db.insertInto('venues').values(venue).execute()
  await command.hooks.advanceVenue(command, venue)
  tellVenue(command, venue)
  return venue.id
}

export async function changeVenue(
  command: Command,
  actor: Actor,
  venueId: string,
  { hours, active, ...fields }: Partial<VenueInput>,
): Promise<void> {
  const { hasRoom } = await lockAllowance(command, actor.id)
  const before = await lockVenueFor(command, actor, venueId, 'manage')
  const change = {
    ...fields,
    ...storedSettings({ ...settingsOf(before), ...fields }),
    active:
      active === undefined ? before.active : toFlag(active && (hasRoom || before.active === 1)),
    hours: hours ? storedHours(hours, hoursOf(before)) : before.hours,
  }
  const venue = { ...before, ...change }
  checkSchedule(scheduleOf(venue), command.now)
  if (hours || fields.requestOpenOffsetMin !== undefined) checkDatedNights(venue, command.now)

  await command.db.updateTable('venues').set(change).where('id', '=', venueId).execute()
  await command.hooks.venueEdited(command, venue, before)
  // The pin may have moved from one map to another.
  for (const row of [before, venue]) tellVenue(command, row)
}

/** Deletes a locked venue with its sessions and requests. */
async function removeVenue(command: Command, venue: VenueRow): Promise<void> {
  await command.hooks.venueDeleted(command, venue)
  await revokeAllHelpers(command, venue)
  await command.db.deleteFrom('venues').where('id', '=', venue.id).execute()
  tellVenue(command, venue)
}

export async function removeHostVenues(command: Command, ownerId: string): Promise<void> {
  for (const { id } of await venuesOwnedBy(command.db, ownerId)) {
    const venue = await lockVenue(command, id)
    if (venue) await removeVenue(command, venue)
  }
}

export async function deleteVenue(command: Command, venue: VenueRow): Promise<void> {
  if (await openSessionAt(command, venue)) {
    throw conflict(
      'session_open',
      'Requests are open here. Close the session, then delete the venue.',
    )
  }
  await removeVenue(command, venue)
}
