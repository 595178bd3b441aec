// A helper runs one venue's nights for its host. A host's own phone is a helper for one night.
import { randomUUID } from 'node:crypto'
import type { PhoneEndedBy } from '@domain/account'
import {
  HELPER_CODE_DAYS,
  MAX_HELPERS_A_VENUE,
  MAX_VENUES_HELPED,
  PHONE_CODE_MINUTES,
  phoneEndsAt,
  type Helper,
  type HelperInvitation,
} from '@domain/helper'
import { DAY, MINUTE, toInstant } from '@domain/time'
import { changeUser, hashTypedCode, lockUser, newTypedCode } from '../accounts'
import type { Command, Reader } from '../db/context'
import { toFlag, type Db, type Flag } from '../db/store'
import { conflict, notFound } from '../http/refusal'
import { helpersOf, may, tellAtVenue, type Actor } from './access'
import { lockVenue } from './lock'
import type { VenueRow } from './tables'

const CODE_LIFETIME = HELPER_CODE_DAYS * DAY

const codeEndsAt = ({ invitedAt, forNight }: { invitedAt: number; forNight: Flag }): number =>
  invitedAt + (forNight ? PHONE_CODE_MINUTES * MINUTE : CODE_LIFETIME)

export async function venuesHelpedBy(db: Db, userId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('helpers')
    .select('venueId')
    .where('userId', '=', userId)
    .orderBy('venueId')
    .execute()
  return rows.map(row => row.venueId)
}

export async function readHelpers({ db, now }: Reader, venueId: string): Promise<Helper[]> {
  const rows = await db
    .selectFrom('helpers')
    .leftJoin('users', 'users.id', 'helpers.userId')
    .select(['helpers.id', 'displayName', 'invitedAt', 'forNight'])
    .where('venueId', '=', venueId)
    .orderBy('invitedAt')
    .orderBy('helpers.id')
    .execute()
  return rows
    .filter(row => row.displayName !== null || codeEndsAt(row) > now)
    .map(row => ({
      id: row.id,
      name: row.displayName,
      invitedAt: toInstant(row.invitedAt),
      expiresAt: row.displayName === null ? toInstant(codeEndsAt(row)) : null,
      forNight: row.forNight === 1,
    }))
}

const tellStaff = (command: Command, venue: VenueRow): void =>
  tellAtVenue(command, venue, ['staff'], { type: 'venue', venueId: venue.id })

/** After someone's row in `helpers` came or went, updates the copies on the venue and the user. */
async function followHelper(
  command: Command,
  venue: VenueRow,
  userId: string,
  phoneEndedBy?: PhoneEndedBy,
): Promise<VenueRow> {
  const { db } = command
  // So that changes at two venues count this person's venues in turn.
  await lockUser(command, userId)
  const helped = await venuesHelpedBy(db, userId)
  if (helped.length > MAX_VENUES_HELPED) {
    throw conflict(
      'too_many_venues',
      `You can help at ${MAX_VENUES_HELPED} venues. Stop helping at one first.`,
    )
  }
  const change = {
    helpsAt: helped.length > 0 ? JSON.stringify(helped) : null,
    phoneEndedBy: phoneEndedBy ?? null,
  }
  await changeUser(command, userId, change)

  const accepted = await db
    .selectFrom('helpers')
    .select('userId')
    .where('venueId', '=', venue.id)
    .where('userId', 'is not', null)
    .execute()
  const helperIds = JSON.stringify(accepted.map(row => row.userId))
  await db.updateTable('venues').set({ helperIds }).where('id', '=', venue.id).execute()
  const changed = { ...venue, helperIds }
  for (const row of [venue, changed]) tellStaff(command, row)
  return changed
}

/** A venue has one code for a phone at a time, so a new one ends the last. */
export async function inviteHelper(
  command: Command,
  venue: VenueRow,
  forNight = false,
): Promise<HelperInvitation> {
  const { db, now, expiredBefore } = command
  await db
    .deleteFrom('helpers')
    .where('venueId', '=', venue.id)
    .where('userId', 'is', null)
    .where(where => {
      const isOld = where('invitedAt', '<=', expiredBefore(CODE_LIFETIME))
      return forNight ? isOld.or('forNight', '=', 1) : isOld
    })
    .execute()
  if ((await readHelpers(command, venue.id)).length >= MAX_HELPERS_A_VENUE) {
    throw conflict(
      'too_many_helpers',
      `A venue can have ${MAX_HELPERS_A_VENUE} helpers and open invitations. Revoke one first.`,
    )
  }
  const [id, code] = [randomUUID(), newTypedCode()]
  await db
    .insertInto('helpers')
    .values({
      id,
      venueId: venue.id,
      userId: null,
      codeHash: hashTypedCode(code),
      invitedAt: now,
      forNight: toFlag(forNight),
    })
    .execute()
  tellStaff(command, venue)
  return { id, code }
}

/** Gives the venue's id. A refusal leaves the code unspent. */
export async function acceptInvitation(
  command: Command,
  actor: Actor,
  code: string,
): Promise<string> {
  const { db, now } = command
  const codeHash = hashTypedCode(code)
  const invitation = await db
    .selectFrom('helpers')
    .select(['venueId', 'invitedAt', 'forNight'])
    .where('codeHash', '=', codeHash)
    .executeTakeFirst()
  const venue =
    invitation && codeEndsAt(invitation) > now && (await lockVenue(command, invitation.venueId))
  if (!venue) throw notFound('helperCode')
  // A phone that scans a new code starts its night afresh.
  const renewed =
    invitation.forNight &&
    (await db
      .deleteFrom('helpers')
      .where('venueId', '=', venue.id)
      .where('userId', '=', actor.id)
      .where('forNight', '=', 1)
      .returning('id')
      .executeTakeFirst())
  if (!renewed && may(actor, venue, 'runNights')) {
    throw conflict(
      'already_runs_nights',
      `You can already run nights at ${venue.name}. This code still works for someone else.`,
    )
  }
  await db
    .updateTable('helpers')
    .set({ userId: actor.id, codeHash: null })
    .where('codeHash', '=', codeHash)
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('helperCode'))
  const helped = await followHelper(command, venue, actor.id)
  // So that the clock comes back when the phone's time is up.
  if (invitation.forNight) await command.hooks.advanceVenue(command, helped)
  return venue.id
}

/** Ends a helper or an invitation at a locked venue. */
export async function revokeHelper(
  command: Command,
  venue: VenueRow,
  by: 'id' | 'userId',
  value: string,
  endedBy?: PhoneEndedBy,
): Promise<VenueRow> {
  const ended = await command.db
    .deleteFrom('helpers')
    .where('venueId', '=', venue.id)
    .where(by, '=', value)
    .returning(['userId', 'forNight'])
    .executeTakeFirst()
  if (ended?.userId) {
    return followHelper(command, venue, ended.userId, ended.forNight ? endedBy : undefined)
  }
  if (ended) tellStaff(command, venue)
  return venue
}

/** Ends the hosts' phones whose night is over. Gives the venue without them, and when the others end. */
export async function expireHostPhones(
  command: Command,
  venue: VenueRow,
  night: Parameters<typeof phoneEndsAt>[1],
): Promise<{ venue: VenueRow; deadlines: number[] }> {
  const left = { venue, deadlines: [] as number[] }
  if (helpersOf(venue).length === 0) return left
  const phones = await command.db
    .selectFrom('helpers')
    .select(['id', 'invitedAt'])
    .where('venueId', '=', venue.id)
    .where('forNight', '=', 1)
    .where('userId', 'is not', null)
    .orderBy('userId')
    .execute()
  for (const { id, invitedAt } of phones) {
    const endsAt = phoneEndsAt(invitedAt, night)
    if (endsAt > command.now) left.deadlines.push(endsAt)
    else left.venue = await revokeHelper(command, left.venue, 'id', id, 'clock')
  }
  return left
}

export async function revokeAllHelpers(command: Command, venue: VenueRow): Promise<void> {
  for (const userId of helpersOf(venue).sort()) await revokeHelper(command, venue, 'userId', userId)
}

export async function stopHelpingEverywhere(command: Command, userId: string): Promise<void> {
  for (const venueId of await venuesHelpedBy(command.db, userId)) {
    const venue = await lockVenue(command, venueId)
    if (venue) await revokeHelper(command, venue, 'userId', userId)
  }
}
