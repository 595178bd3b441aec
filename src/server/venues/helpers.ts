// A helper runs one venue's nights for its host.
import { randomUUID } from 'node:crypto'
import {
  HELPER_CODE_DAYS,
  MAX_HELPERS_A_VENUE,
  MAX_VENUES_HELPED,
  type Helper,
  type HelperInvitation,
} from '@domain/helper'
import { DAY, toInstant } from '@domain/time'
import { changeUser, hashTypedCode, lockUser, newTypedCode } from '../accounts'
import type { Command, Reader } from '../db/context'
import type { Db } from '../db/store'
import { conflict, notFound } from '../http/refusal'
import { helpersOf, may, tellAtVenue, type Actor } from './access'
import { lockVenue } from './lock'
import type { VenueRow } from './tables'

const CODE_LIFETIME = HELPER_CODE_DAYS * DAY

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
    .select(['helpers.id', 'displayName', 'invitedAt'])
    .where('venueId', '=', venueId)
    .where(where => where('userId', 'is not', null).or('invitedAt', '>', now - CODE_LIFETIME))
    .orderBy('invitedAt')
    .orderBy('helpers.id')
    .execute()
  return rows.map(({ id, displayName, invitedAt }) => ({
    id,
    name: displayName,
    invitedAt: toInstant(invitedAt),
    expiresAt: displayName === null ? toInstant(invitedAt + CODE_LIFETIME) : null,
  }))
}

const tellStaff = (command: Command, venue: VenueRow): void =>
  tellAtVenue(command, venue, ['staff'], { type: 'venue', venueId: venue.id })

/** After someone's row in `helpers` came or went, updates the copies on the venue and the user. */
async function followHelper(command: Command, venue: VenueRow, userId: string): Promise<void> {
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
  await changeUser(command, userId, { helpsAt: helped.length > 0 ? JSON.stringify(helped) : null })

  const accepted = await db
    .selectFrom('helpers')
    .select('userId')
    .where('venueId', '=', venue.id)
    .where('userId', 'is not', null)
    .execute()
  const helperIds = JSON.stringify(accepted.map(row => row.userId))
  await db.updateTable('venues').set({ helperIds }).where('id', '=', venue.id).execute()
  for (const row of [venue, { ...venue, helperIds }]) tellStaff(command, row)
}

export async function inviteHelper(command: Command, venue: VenueRow): Promise<HelperInvitation> {
  const { db, now, expiredBefore } = command
  await db
    .deleteFrom('helpers')
    .where('venueId', '=', venue.id)
    .where('userId', 'is', null)
    .where('invitedAt', '<=', expiredBefore(CODE_LIFETIME))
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
    .values({ id, venueId: venue.id, userId: null, codeHash: hashTypedCode(code), invitedAt: now })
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
    .select('venueId')
    .where('codeHash', '=', codeHash)
    .where('invitedAt', '>', now - CODE_LIFETIME)
    .executeTakeFirst()
  const venue = invitation && (await lockVenue(command, invitation.venueId))
  if (!venue) throw notFound('helperCode')
  if (may(actor, venue, 'runNights')) {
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
  await followHelper(command, venue, actor.id)
  return venue.id
}

/** Ends a helper or an invitation at a locked venue. */
export async function revokeHelper(
  command: Command,
  venue: VenueRow,
  by: 'id' | 'userId',
  value: string,
): Promise<void> {
  const ended = await command.db
    .deleteFrom('helpers')
    .where('venueId', '=', venue.id)
    .where(by, '=', value)
    .returning('userId')
    .executeTakeFirst()
  if (!ended) return
  if (ended.userId) await followHelper(command, venue, ended.userId)
  else tellStaff(command, venue)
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
