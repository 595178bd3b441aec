// Where a song joins the queue when the venue keeps the rotation fair.
import { fairPositionAmong, MAX_UNFAIRLY_PASSED } from '@domain/rotation'
import { prepared, type Placeholders } from '../db/prepared'
import type { Db } from '../db/store'
import { hasStatus } from './requests'
import type { RequestRow } from './tables'

/** The queued songs and the turns of one singer, and of those with a song behind a position. */
const singersBehind = prepared(
  (db, on: Placeholders<{ sessionId: string; patronId: string; position: number }>) =>
    db
      .selectFrom('requests')
      .select(['patronId', 'status', 'position', 'turnAt'])
      .where('sessionId', '=', on.sessionId)
      .where(
        'patronId',
        'in',
        db
          .selectFrom('requests')
          .select('patronId')
          .where('sessionId', '=', on.sessionId)
          .where('position', '>', on.position)
          .unionAll(
            db.selectNoFrom(({ cast }) => cast<string>(on.patronId, 'text').as('patronId')),
          ),
      )
      .where(hasStatus('accepted', 'upnext', 'sung'))
      .where('replacedBy', 'is', null),
)

/** It reads back from `end` only about as far as the song goes, however long the queue is. */
export async function fairPositionIn(
  db: Db,
  { sessionId, patronId }: Pick<RequestRow, 'sessionId' | 'patronId'>,
  end: number,
): Promise<number> {
  for (let rows = MAX_UNFAIRLY_PASSED; ; rows *= 4) {
    const position = Math.max(0, end - 1 - rows)
    const near = await singersBehind.all(db, { sessionId, patronId, position })
    const found = fairPositionAmong(near, patronId)
    if (found !== null || position === 0) return found ?? end
  }
}
