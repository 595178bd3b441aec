import { MAX_MISSED_MESSAGES, MESSAGE_LIFETIME, type CallReceipt } from '@domain/call'
import type { LiveEvent } from '@domain/events'
import type { CallAnswer } from '@domain/request'
import { toInstant } from '@domain/time'
import type { Command, Context } from '../db/context'
import { prepared, type Placeholders } from '../db/prepared'
import { conflict, notFound } from '../http/refusal'
import { readUpToDate, tellAtVenue, type Actor } from '../venues'
import { markBack } from './away-marks'
import { lockRequest, lockRequestFor } from './lock'
import { answerAsPartner } from './partner-links'
import { beforeCall } from './partners'
import { hasRungOut } from './present'
import { updateRequest } from './requests'
import type { RequestRow } from './tables'
import { announceCall, callEvent, tellNight, tellPatrons } from './tell'

/** Records that a device showed this very call. One that has been repeated or ended is ignored. */
export async function markDelivered(
  command: Command,
  accountId: string,
  { requestId, calledAt }: CallReceipt,
): Promise<void> {
  const { db, now } = command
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
  const venue = await db
    .selectFrom('sessions')
    .innerJoin('venues', 'venues.id', 'sessions.venueId')
    .select(['venues.id', 'venues.hostId', 'helperIds'])
    .where('sessions.id', '=', sessionId)
    .executeTakeFirstOrThrow()
  tellAtVenue(command, venue, ['staff'], { type: 'queue', sessionId })
}

function checkIsCalled(request: RequestRow): void {
  if (request.status !== 'upnext') throw conflict('not_up_next', 'That turn is no longer up next.')
}

export async function answerCall(
  command: Command,
  accountId: string,
  requestId: string,
  answer: CallAnswer,
): Promise<void> {
  const locked = await lockRequest(command, requestId)
  const { request } = locked
  if (request.partnerAccountId === accountId) return answerAsPartner(command, locked, answer)
  if (request.accountId !== accountId) throw notFound('request')
  checkIsCalled(request)
  await updateRequest(command, requestId, {
    answer,
    deliveredAt: request.deliveredAt ?? command.now,
  })
  if (answer === 'coming') await markBack(command, locked, request.patronId)
  tellNight(command, locked)
  // Their other devices stop alerting.
  tellPatrons(command, [request])
}

export async function callAgain(command: Command, actor: Actor, requestId: string): Promise<void> {
  const locked = await lockRequestFor(command, actor, requestId)
  const { request } = locked
  checkIsCalled(request)
  if (!request.accountId) throw conflict('walk_up', 'A walk-up has no phone. Call them aloud.')
  if (hasRungOut(locked.session.closedAt, command.now)) {
    throw conflict(
      'night_over',
      'The night has closed, so their phone will not ring. Call them aloud.',
    )
  }
  const called = await updateRequest(command, requestId, {
    // Devices tell calls apart by their time, so it moves on even if the clock was set back.
    calledAt: Math.max(command.now, request.calledAt! + 1),
    // A host who calls again is waiting for them.
    calledAhead: null,
    deliveredAt: null,
    answer: null,
    ...beforeCall(request),
  })
  announceCall(command, called)
  tellNight(command, locked)
}

// After a restart, every phone asks these at once.
const [unansweredCalls, undeliveredCalls] = (['answer', 'deliveredAt'] as const).map(missing =>
  prepared((db, { accountId }: Placeholders<{ accountId: string }>) =>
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

const messagesSince = prepared(
  (db, { accountId, since }: Placeholders<{ accountId: string; since: number }>) =>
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
  const unheard = await readUpToDate(context, () => unheardCalls.all(db, { accountId }))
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
