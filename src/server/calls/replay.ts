import { MESSAGE_LIFETIME } from '@domain/call'
import type { LiveEvent } from '@domain/events'
import type { Context } from '../context'
import { readOnTime } from '../sessions/due'
import { callEvent } from './announce'

const MAX_REPLAYED_MESSAGES = 3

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
  const calls = await readOnTime(context, () =>
    db
      .selectFrom('requests')
      .innerJoin('sessions', 'sessions.id', 'requests.sessionId')
      .innerJoin('venues', 'venues.id', 'sessions.venueId')
      .selectAll('requests')
      .select(['sessions.venueId', 'dueAt', 'advancedAt'])
      .where('accountId', '=', accountId)
      .where('status', '=', 'upnext')
      .where(isApp ? 'answer' : 'deliveredAt', 'is', null)
      .orderBy('calledAt')
      .execute(),
  )
  if (!isApp) return calls.map(callEvent)

  const messages = await db
    .selectFrom('messages')
    .innerJoin('sessions', 'sessions.id', 'messages.sessionId')
    .innerJoin('venues', 'venues.id', 'sessions.venueId')
    .select(['messages.id', 'venues.name as venueName', 'messages.text'])
    .where('messages.accountId', '=', accountId)
    .where('messages.sentAt', '>', now() - MESSAGE_LIFETIME)
    .orderBy('messages.sentAt', 'desc')
    .limit(MAX_REPLAYED_MESSAGES)
    .execute()
  return [
    ...messages.reverse().map((message): LiveEvent => ({ type: 'message', message })),
    ...calls.map(callEvent),
  ]
}
