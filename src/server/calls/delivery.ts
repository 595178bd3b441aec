import type { CallAnswer } from '@domain/request'
import type { Instant } from '@domain/time'
import type { Command } from '../context'
import { conflict, notFound } from '../http/refusal'
import { userTopic } from '../live/topics'
import { lockRequest } from '../requests/lock'
import { updateRequest } from '../requests/rows'
import type { RequestRow } from '../requests/tables'
import { tellNight, tellPatrons } from '../sessions/tell'
import { announceCall } from './announce'
import { hasRungOut } from './ringing'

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
  if (request.accountId !== accountId) throw notFound('request')
  checkIsCalled(request)
  await updateRequest(command, requestId, {
    answer,
    deliveredAt: request.deliveredAt ?? command.now,
  })
  tellNight(command, locked)
  // Their other devices stop alerting.
  tellPatrons(command, [request])
}

export async function callAgain(
  command: Command,
  hostId: string,
  requestId: string,
): Promise<void> {
  const locked = await lockRequest(command, requestId)
  const { request } = locked
  if (locked.venue.hostId !== hostId) throw notFound('request')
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
    deliveredAt: null,
    answer: null,
  })
  announceCall(command, called)
  tellNight(command, locked)
}
