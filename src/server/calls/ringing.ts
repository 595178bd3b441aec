import { RINGS_AFTER_CLOSE_FOR } from '@domain/call'
import type { Command } from '../context'
import { prepared } from '../db/prepared'
import type { Db } from '../db/store'
import { hasStatus } from '../requests/rows'
import { tellPatrons } from '../sessions/tell'

export const hasRungOut = (closedAt: number | null, now: number): boolean =>
  closedAt !== null && now >= closedAt + RINGS_AFTER_CLOSE_FOR

const closeOf = prepared((db, { sessionId }: { sessionId: string }) =>
  db.selectFrom('sessions').select('closedAt').where('id', '=', sessionId),
)

/** Null while the session is open. */
export async function readRingsUntil(db: Db, sessionId: string): Promise<number | null> {
  const [session] = await closeOf.all(db, { sessionId })
  return session?.closedAt ? session.closedAt + RINGS_AFTER_CLOSE_FOR : null
}

/** Closing or reopening a session changes how long its call rings. */
export async function tellCalledSinger(command: Command, sessionId: string): Promise<void> {
  const called = await command.db
    .selectFrom('requests')
    .select('accountId')
    .where('sessionId', '=', sessionId)
    .where(hasStatus('upnext'))
    .execute()
  tellPatrons(command, called)
}
