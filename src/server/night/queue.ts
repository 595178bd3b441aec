import { afterMove, type Move } from '@domain/queue'
import type { NotifyNextInput, SongRequest } from '@domain/request'
import { fairOrder } from '@domain/rotation'
import type { Command } from '../db/context'
import { conflict } from '../http/refusal'
import type { Actor } from '../venues'
import { lockRequestFor, type LockedNight } from './lock'
import { changeStatus, queueIn, renumber } from './positions'
import { presentRequest } from './present'
import { requestsIn } from './requests'
import { withdrawOffer } from './restore'
import { announceCall } from './tell'

const queueChanged = (): Error =>
  conflict('queue_changed', 'The queue has just changed. Look again, then try once more.')

export async function reorder(
  command: Command,
  night: LockedNight,
  requestIds: string[],
): Promise<void> {
  const accepted = new Map((await queueIn(command.db, night.session.id)).map(row => [row.id, row]))
  const queue = requestIds.flatMap(id => accepted.get(id) ?? [])
  if (queue.length < accepted.size) throw queueChanged()
  await renumber(command, night, queue)
}

export async function moveRequest(
  command: Command,
  actor: Actor,
  requestId: string,
  move: Move,
): Promise<SongRequest> {
  const locked = await lockRequestFor(command, actor, requestId)
  const { venue, session, request } = locked
  if (request.position === null) {
    throw conflict('not_queued', `${request.singerName} is no longer in the queue.`)
  }
  const queue = new Map((await queueIn(command.db, session.id)).map(row => [row.id, row]))
  const order = afterMove([...queue.keys()], requestId, move)
  await renumber(
    command,
    locked,
    order.map(id => queue.get(id)!),
  )
  return presentRequest(command, venue, { ...request, position: order.indexOf(requestId) + 1 })
}

export async function orderFairly(command: Command, night: LockedNight): Promise<void> {
  await renumber(command, night, fairOrder(await requestsIn(command.db, night.session.id)))
}

export async function notifyNext(
  command: Command,
  night: LockedNight,
  { requestId, sungRequestId }: NotifyNextInput,
): Promise<SongRequest> {
  const inSession = command.db
    .selectFrom('requests')
    .selectAll()
    .where('sessionId', '=', night.session.id)
  const latest = await inSession
    .where('turnAt', 'is not', null)
    .orderBy('turnAt', 'desc')
    .limit(1)
    .executeTakeFirst()
  if (latest?.status === 'upnext') {
    if (latest.id !== sungRequestId) {
      throw conflict(
        'already_up_next',
        `${latest.singerName} has been called and is up next, so nobody else was called.`,
      )
    }
    await changeStatus(command, { ...night, request: latest }, 'sung')
  }

  const top = await inSession.where('position', '=', 1).executeTakeFirst()
  if (requestId !== undefined && requestId !== top?.id) throw queueChanged()
  if (!top) throw conflict('queue_empty', 'Nobody is in the queue. Accept a request first.')

  const called = await changeStatus(command, { ...night, request: top }, 'upnext', {
    // Turns stay in order even if the clock was set back between two of them.
    turnAt: Math.max(command.now, (latest?.turnAt ?? 0) + 1),
    calledAt: command.now,
  })
  // A song that was asked for again after a close has now had its turn.
  await withdrawOffer(command, night.session.id, { patronId: top.patronId, songId: top.songId })
  announceCall(command, called)
  return presentRequest(command, night.venue, called)
}
