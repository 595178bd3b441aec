// What a host does about a flood of requests. A newcomer is an account with nothing in this host's
// queue that has never sung for them: a prankster can make any number of those.
import { chunksOf } from '@domain/arrays'
import { NEWCOMER_PAUSE, type BulkRejection, type NewcomerPause } from '@domain/moderation'
import { MINUTE, toInstantOrNull } from '@domain/time'
import { counted } from '@domain/wording'
import type { Command, Context } from '../context'
import { prepared } from '../db/prepared'
import type { Db } from '../db/store'
import { conflict } from '../http/refusal'
import { userTopic } from '../live/topics'
import { lockOwnNight } from '../sessions/lock'
import { tellNight, tellPatrons, type LockedNight } from '../sessions/tell'
import { ownVenueOfSession } from './lists'
import { hasStatus } from './rows'

const IDS_A_STATEMENT = 500

const runningPause = prepared((db, { sessionId, now }: { sessionId: string; now: number }) =>
  db
    .selectFrom('newcomerPauses')
    .select('endsAt')
    .where('sessionId', '=', sessionId)
    .where('endsAt', '>', now),
)

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type
const regularsOf = (db: Db, hostId: string) =>
  db
    .selectFrom('requests')
    .innerJoin('sessions', 'sessions.id', 'requests.sessionId')
    .innerJoin('venues', 'venues.id', 'sessions.venueId')
    .select('patronId')
    .where('hostId', '=', hostId)
    .where(hasStatus('accepted', 'upnext', 'sung'))

export async function refusePausedNewcomer(
  { db, now }: Command,
  { venue: { hostId }, session }: LockedNight,
  accountId: string,
): Promise<void> {
  const pause = await runningPause.first(db, { sessionId: session.id, now })
  if (!pause || accountId === hostId) return
  if (await regularsOf(db, hostId).where('accountId', '=', accountId).limit(1).executeTakeFirst())
    return
  const wait = counted(Math.ceil((pause.endsAt - now) / MINUTE), 'minute')
  throw conflict(
    'newcomers_paused',
    `The host has paused requests from new singers. Try again in ${wait}, or ask the host.`,
  )
}

export async function readPause(
  context: Context,
  hostId: string,
  sessionId: string,
): Promise<NewcomerPause> {
  await ownVenueOfSession(context, hostId, sessionId)
  const pause = await runningPause.first(context.db, { sessionId, now: context.now() })
  return { endsAt: toInstantOrNull(pause?.endsAt ?? null) }
}

export async function setPause(
  command: Command,
  hostId: string,
  sessionId: string,
  paused: boolean,
): Promise<NewcomerPause> {
  const { db, now } = command
  await lockOwnNight(command, hostId, sessionId)
  const endsAt = paused ? now + NEWCOMER_PAUSE : null
  await db.deleteFrom('newcomerPauses').where('sessionId', '=', sessionId).execute()
  if (endsAt !== null) await db.insertInto('newcomerPauses').values({ sessionId, endsAt }).execute()
  command.tell(userTopic(hostId), { type: 'blocks' })
  return { endsAt: toInstantOrNull(endsAt) }
}

/** Returns how many were rejected. A pending request has no position, so nobody moves. */
export async function rejectMany(
  command: Command,
  hostId: string,
  { sessionId, requestIds, newcomersOnly }: BulkRejection,
): Promise<number> {
  const { db, now } = command
  const night = await lockOwnNight(command, hostId, sessionId)
  let rejecting = db
    .updateTable('requests')
    .set({ status: 'rejected', updatedAt: now })
    .where('sessionId', '=', sessionId)
    .where(hasStatus('pending'))
    .returning('accountId')
  if (newcomersOnly) rejecting = rejecting.where('patronId', 'not in', regularsOf(db, hostId))

  let count = 0
  for (const ids of chunksOf(requestIds, IDS_A_STATEMENT)) {
    const rejected = await rejecting.where('id', 'in', ids).execute()
    tellPatrons(command, rejected)
    count += rejected.length
  }
  tellNight(command, night)
  return count
}
