import { afterMove, type Move } from '@domain/queue'
import type { NotifyNextInput, SongRequest } from '@domain/request'
import { fairOrder } from '@domain/rotation'
import type { Command } from '../db/context'
import { conflict } from '../http/refusal'
import type { Actor } from '../venues'
import { firstNotAway } from './away-marks'
import { endBreak } from './breaks'
import { lockRequestFor, type LockedNight } from './lock'
import { clearStage, singersOnStage, takeStage } from './on-stage'
import { changeStatus, queueIn, renumber } from './positions'
import { presentRequest } from './present'
import { requestsIn } from './requests'
import { withdrawOffer } from './restore'
import type { RequestRow } from './tables'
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

/** Calls a request from the queue. Nobody else may be up next. */
async function call(
  command: Command,
  night: LockedNight,
  next: RequestRow,
  latest: RequestRow | undefined,
): Promise<RequestRow> {
  const [singing] = await singersOnStage(command, [night.session.id])
  const called = await changeStatus(command, { ...night, request: next }, 'upnext', {
    // Turns stay in order even if the clock was set back between two of them.
    turnAt: Math.max(command.now, (latest?.turnAt ?? 0) + 1),
    calledAt: command.now,
    calledAhead: singing ? 1 : null,
  })
  // A song that was asked for again after a close has now had its turn.
  await withdrawOffer(command, night.session.id, { patronId: next.patronId, songId: next.songId })
  announceCall(command, called)
  return called
}

/** Marks whoever is up next sung. Returns their request if they are taking the stage. */
async function endTurn(
  command: Command,
  night: LockedNight,
  latest: RequestRow | undefined,
  { sungRequestId, onStage }: NotifyNextInput,
): Promise<RequestRow | undefined> {
  if (latest?.status === 'upnext') {
    if (latest.id !== sungRequestId) {
      throw conflict(
        'already_up_next',
        `${latest.singerName} has been called and is up next, so nobody else was called.`,
      )
    }
    const request = await changeStatus(command, { ...night, request: latest }, 'sung')
    return onStage ? takeStage(command, { ...night, request }) : undefined
  }
  if (!onStage) return undefined
  const [singing] = await singersOnStage(command, [night.session.id])
  if (singing?.id === sungRequestId) return singing
  throw conflict('not_up_next', 'That turn is no longer up next.')
}

export async function notifyNext(
  command: Command,
  night: LockedNight,
  input: NotifyNextInput,
): Promise<SongRequest> {
  await endBreak(command, night)
  return callNext(command, night, input)
}

/** Notify next, but a break goes on. */
export async function callNext(
  command: Command,
  night: LockedNight,
  input: NotifyNextInput,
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
  const singing = await endTurn(command, night, latest, input)

  const top = await inSession.where('position', '=', 1).executeTakeFirst()
  // A host who names the top row means it, even if its singer is away.
  const next =
    top && (top.id === input.requestId ? top : await firstNotAway(command.db, night.session.id))
  if (input.requestId !== undefined && input.requestId !== next?.id) throw queueChanged()
  const reply = next ? await call(command, night, next, latest) : singing
  if (!reply) {
    throw top
      ? conflict('everyone_away', 'Everyone in the queue is away. Mark a singer back to call them.')
      : conflict('queue_empty', 'Nobody is in the queue. Accept a request first.')
  }
  return presentRequest(command, night.venue, reply)
}

/** For a song that nobody follows. If it has already left the stage, nothing changes. */
export async function finishSinging(
  command: Command,
  actor: Actor,
  requestId: string,
): Promise<SongRequest> {
  const locked = await lockRequestFor(command, actor, requestId)
  if (locked.request.onStageUntil !== null) await clearStage(command, locked)
  return presentRequest(command, locked.venue, { ...locked.request, onStageUntil: null })
}
