// Who is away tonight. The mark is the singer's, so it covers all their songs and outlasts a close.
import type { Command } from '../db/context'
import { prepared, type Placeholders } from '../db/prepared'
import type { Db } from '../db/store'
import type { LockedNight } from './lock'
import type { RequestRow } from './tables'
import { PATRON_IDS, tellNight, tellPatrons, tellQueued } from './tell'

const awayOfNight = prepared((db, { sessionId }: Placeholders<{ sessionId: string }>) =>
  db.selectFrom('awaySingers').select('patronId').where('sessionId', '=', sessionId),
)

/** The `patronId` of each singer who is away. */
export const awayIn = async (db: Db, sessionId: string): Promise<Set<string>> =>
  new Set((await awayOfNight.all(db, { sessionId })).map(({ patronId }) => patronId))

/** The request that Notify next calls. */
export const firstNotAway = (db: Db, sessionId: string): Promise<RequestRow | undefined> =>
  db
    .selectFrom('requests')
    .selectAll()
    .where('sessionId', '=', sessionId)
    .where('position', '>', 0)
    .where(
      'patronId',
      'not in',
      db.selectFrom('awaySingers').select('patronId').where('sessionId', '=', sessionId),
    )
    .orderBy('position')
    .limit(1)
    .executeTakeFirst()

/** Everybody's wait changes, and the singer may have nothing in the queue yet. */
async function tellAwayChanged(
  command: Command,
  night: LockedNight,
  patronId: string,
): Promise<void> {
  const theirs = await command.db
    .selectFrom('requests')
    .select(PATRON_IDS)
    .where('sessionId', '=', night.session.id)
    .where('patronId', '=', patronId)
    .execute()
  tellPatrons(command, theirs)
  await tellQueued(command, night.session.id)
  tellNight(command, night)
}

export async function markAway(
  command: Command,
  night: LockedNight,
  { patronId, accountId }: Pick<RequestRow, 'patronId' | 'accountId'>,
): Promise<void> {
  const marked = await command.db
    .insertInto('awaySingers')
    .values({ sessionId: night.session.id, patronId, accountId })
    .onConflict(already => already.doNothing())
    .returning('patronId')
    .executeTakeFirst()
  if (marked) await tellAwayChanged(command, night, patronId)
}

const deleteMark = prepared((db, singer: Placeholders<{ sessionId: string; patronId: string }>) =>
  db
    .deleteFrom('awaySingers')
    .where('sessionId', '=', singer.sessionId)
    .where('patronId', '=', singer.patronId)
    .returning('patronId'),
)

export async function markBack(
  command: Command,
  night: LockedNight,
  patronId: string,
): Promise<void> {
  const wasAway = await deleteMark.first(command.db, { sessionId: night.session.id, patronId })
  if (wasAway) await tellAwayChanged(command, night, patronId)
}
