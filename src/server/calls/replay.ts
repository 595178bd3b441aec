import { MAX_MISSED_MESSAGES, MESSAGE_LIFETIME } from '@domain/call'
import type { LiveEvent } from '@domain/events'
import { toInstant } from '@domain/time'
import type { Context } from '../context'
import { prepared } from '../db/prepared'
import { readOnTime } from '../sessions/due'
import { callEvent } from './announce'
import { hasRungOut } from './ringing'

// After a restart, every phone asks these at once.
const [unansweredCalls, undeliveredCalls] = (['answer', 'deliveredAt'] as const).map(missing =>
  prepared((db, { accountId }: { accountId: string }) =>
    db
      .selectFrom('requests')
      .innerJoin('sessions', 'sessions.id', 'requests.sessionId')
      .innerJoin('venues', 'venues.id', 'sessions.venueId')
      .selectAll('requests')
      .select(['sessions.venueId', 'closedAt', 'dueAt', 'advancedAt'])
      .where('accountId', '=', accountId)
      .where('status', '=', 'upnext')
      .where(missing, 'is', null)
      .orderBy('calledAt'),
  ),
)

const messagesSince = prepared((db, { accountId, since }: { accountId: string; since: number }) =>
  db
    .selectFrom('messages')
    .innerJoin('sessions', 'sessions.id', 'messages.sessionId')
    .innerJoin('venues', 'venues.id', 'sessions.venueId')
    .select(['messages.id', 'venues.name as venueName', 'messages.text', 'messages.sentAt'])
    .where('messages.accountId', '=', accountId)
    .where('messages.sentAt', '>', since)
    .orderBy('messages.sentAt', 'desc')
    .limit(MAX_MISSED_MESSAGES),
)

/**
 * What an account may have missed, and is still true. The app is sent a call until it is answered,
 * since another device may have been the one to acknowledge it, and alerts only once for each.
 */
export async function missedEvents(
  context: Context,
  accountId: string,
  isApp: boolean,
): Promise<LiveEvent[]> {
  const { db, now } = context
  // After downtime, phones are back before the timer has ended every night that is over.
  const unheardCalls = isApp ? unansweredCalls : undeliveredCalls
  const unheard = await readOnTime(context, () => unheardCalls.all(db, { accountId }))
  const calls = unheard.filter(({ closedAt }) => !hasRungOut(closedAt, now()))
  if (!isApp) return calls.map(callEvent)

  const messages = await messagesSince.all(db, { accountId, since: now() - MESSAGE_LIFETIME })
  return [
    ...messages.reverse().map(({ sentAt, ...message }): LiveEvent => ({
      type: 'message',
      message: { ...message, sentAt: toInstant(sentAt) },
    })),
    ...calls.map(callEvent),
  ]
}
