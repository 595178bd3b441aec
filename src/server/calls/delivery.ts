import type { Instant } from '@domain/time'
import type { Command } from '../context'
import { userTopic } from '../live/topics'

/** Records that a device showed this very call. One that has been repeated or ended is ignored. */
export async function markDelivered(
  { db, now, tell }: Command,
  accountId: string,
  { requestId, calledAt }: { requestId: string; calledAt: Instant },
): Promise<void> {
  const delivered = await db
    .updateTable('requests')
    .set({ deliveredAt: now })
    .where('id', '=', requestId)
    .where('accountId', '=', accountId)
    .where('status', '=', 'upnext')
    .where('calledAt', '=', Date.parse(calledAt))
    .where('deliveredAt', 'is', null)
    .returning('sessionId')
    .executeTakeFirst()
  if (!delivered) return
  const { sessionId } = delivered
  const { hostId } = await db
    .selectFrom('sessions')
    .innerJoin('venues', 'venues.id', 'sessions.venueId')
    .select('venues.hostId')
    .where('sessions.id', '=', sessionId)
    .executeTakeFirstOrThrow()
  tell(userTopic(hostId), { type: 'queue', sessionId })
}
