// What a host does about a flood of requests. A newcomer is an account with nothing in this host's
// queue that has never sung for them: a prankster can make any number of those.
import { chunksOf } from '@domain/arrays'
import { NEWCOMER_PAUSE, type BulkRejection, type NewcomerPause } from '@domain/moderation'
import { MINUTE, toInstantOrNull } from '@domain/time'
import { counted } from '@domain/wording'
import type { Caller } from '../accounts'
import type { Command, Context } from '../db/context'
import { prepared, type Placeholders } from '../db/prepared'
import type { Db } from '../db/store'
import { conflict } from '../http/refusal'
import { may, tellAtVenue, type Actor, type VenueRef } from '../venues'
import { lockNightFor, readNightFor, type LockedNight, type LockedRequest } from './lock'
import { hasStatus } from './requests'
import { PATRON_IDS, tellNight, tellPatrons } from './tell'

const IDS_A_STATEMENT = 500

const runningPause = prepared(
  (db, { sessionId, now }: Placeholders<{ sessionId: string; now: number }>) =>
    db
      .selectFrom('newcomerPauses')
      .select('endsAt')
      .where('sessionId', '=', sessionId)
      .where('endsAt', '>', now),
)

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type
const regularsOf = (db: Db, venue: VenueRef) =>
  db
    .selectFrom('requests')
    .innerJoin('sessions', 'sessions.id', 'requests.sessionId')
    .innerJoin('venues', 'venues.id', 'sessions.venueId')
    .select('patronId')
    .where('hostId', '=', venue.hostId)
    .where(hasStatus('accepted', 'upnext', 'sung'))

export async function refusePausedNewcomer(
  { db, now }: Command,
  { venue, session }: LockedNight,
  caller: Caller,
): Promise<void> {
  const pause = await runningPause.first(db, { sessionId: session.id, now })
  if (!pause || may(caller, venue, 'runNights')) return
  const asRegular = regularsOf(db, venue).where('accountId', '=', caller.id)
  if (await asRegular.limit(1).executeTakeFirst()) return
  const wait = counted(Math.ceil((pause.endsAt - now) / MINUTE), 'minute')
  throw conflict(
    'newcomers_paused',
    `The host has paused requests from new singers. Try again in ${wait}, or ask the host.`,
  )
}

/** Accepting by itself makes a regular of anyone, so during a pause only a turn on stage counts. */
export async function isUnknownDuringPause(
  { db, now }: Command,
  { venue, session, request }: LockedRequest,
): Promise<boolean> {
  if (!(await runningPause.first(db, { sessionId: session.id, now }))) return false
  const turns = regularsOf(db, venue)
    .where('accountId', '=', request.accountId)
    .where('turnAt', 'is not', null)
  return !(await turns.limit(1).executeTakeFirst())
}

export async function readPause(
  context: Context,
  actor: Actor,
  sessionId: string,
): Promise<NewcomerPause> {
  await readNightFor(context, actor, sessionId)
  const pause = await runningPause.first(context.db, { sessionId, now: context.now() })
  return { endsAt: toInstantOrNull(pause?.endsAt ?? null) }
}

export async function setPause(
  command: Command,
  actor: Actor,
  sessionId: string,
  paused: boolean,
): Promise<NewcomerPause> {
  const { db, now } = command
  const { venue } = await lockNightFor(command, actor, sessionId)
  const endsAt = paused ? now + NEWCOMER_PAUSE : null
  await db.deleteFrom('newcomerPauses').where('sessionId', '=', sessionId).execute()
  if (endsAt !== null) await db.insertInto('newcomerPauses').values({ sessionId, endsAt }).execute()
  tellAtVenue(command, venue, ['staff'], { type: 'blocks' })
  return { endsAt: toInstantOrNull(endsAt) }
}

/** Returns how many were rejected. A pending request has no position, so nobody moves. */
export async function rejectMany(
  command: Command,
  actor: Actor,
  { sessionId, requestIds, newcomersOnly }: BulkRejection,
): Promise<number> {
  const { db, now } = command
  const night = await lockNightFor(command, actor, sessionId)
  let rejecting = db
    .updateTable('requests')
    .set({ status: 'rejected', updatedAt: now })
    .where('sessionId', '=', sessionId)
    .where(hasStatus('pending'))
    .returning(PATRON_IDS)
  if (newcomersOnly) rejecting = rejecting.where('patronId', 'not in', regularsOf(db, night.venue))

  let count = 0
  for (const ids of chunksOf(requestIds, IDS_A_STATEMENT)) {
    const rejected = await rejecting.where('id', 'in', ids).execute()
    tellPatrons(command, rejected)
    count += rejected.length
  }
  tellNight(command, night)
  return count
}
