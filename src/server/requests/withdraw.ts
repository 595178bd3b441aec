import type { Command } from '../context'
import { lockNight } from '../sessions/lock'
import { CLOSED_NIGHT_STAYS_FOR } from '../sessions/tonight'
import { queueIn, renumber } from './positions'

/** Takes a user who is being deleted out of tonight's queues, and closes the gaps. */
export async function withdrawPatron(command: Command, userId: string): Promise<void> {
  const { db, now } = command
  const sessions = await db
    .selectFrom('requests')
    .innerJoin('sessions', 'sessions.id', 'requests.sessionId')
    .select(['sessionId', 'venueId'])
    .distinct()
    .where('accountId', '=', userId)
    .where(where => where('closedAt', 'is', null).or('closedAt', '>', now - CLOSED_NIGHT_STAYS_FOR))
    .orderBy('venueId')
    .execute()
  for (const { sessionId } of sessions) {
    const night = await lockNight(command, sessionId)
    await db
      .deleteFrom('requests')
      .where('accountId', '=', userId)
      .where('sessionId', '=', sessionId)
      .execute()
    await renumber(command, night, await queueIn(db, sessionId))
  }
}
