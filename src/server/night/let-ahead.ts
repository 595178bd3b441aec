// Moving a song back for a singer who is not ready. A called song goes back as a new request.
import { randomUUID } from 'node:crypto'
import {
  letAhead,
  SINGER_LETS_AHEAD,
  SKIP_LETS_AHEAD,
  type LaterInput,
  type SkipInput,
  type Skipped,
  type StepBackInput,
} from '@domain/away'
import type { Editor, SongRequest } from '@domain/request'
import type { Caller } from '../accounts'
import type { Command } from '../db/context'
import { conflict, notFound } from '../http/refusal'
import type { Actor } from '../venues'
import { awayIn, markAway } from './away-marks'
import { isBlocked, refuseBlocked } from './blocks'
import { lockRequest, lockRequestFor, type LockedNight, type LockedRequest } from './lock'
import { changeStatus, moveTo, queueIn, renumber } from './positions'
import { presentRequest } from './present'
import { requeue } from './put-back'
import { callNext } from './queue'
import { findRequest, requestsIn, updateRequest } from './requests'
import { requireOpen } from './sessions'
import type { RequestRow } from './tables'

const nobodyBehind = (): Error =>
  conflict('nobody_behind', 'Nobody is waiting behind you, so there is nobody to let go ahead.')

async function lockOwnRequest(
  command: Command,
  actor: Actor,
  requestId: string,
): Promise<LockedRequest> {
  const locked = await lockRequest(command, requestId)
  if (locked.request.accountId !== actor.id) throw notFound('request')
  return locked
}

const presentById = async (
  command: Command,
  { venue }: LockedNight,
  requestId: string,
): Promise<SongRequest> =>
  presentRequest(command, venue, (await findRequest(command.db, requestId))!)

/** The queue, each row with whether its singer is away. */
async function markedQueue(
  { db }: Command,
  { session }: LockedNight,
): Promise<(RequestRow & { away: boolean })[]> {
  const away = await awayIn(db, session.id)
  return (await queueIn(db, session.id)).map(row => ({ ...row, away: away.has(row.patronId) }))
}

/** False, with nothing moved, if no other singer who is here waits behind it. */
async function moveBehindOthers(
  command: Command,
  night: LockedNight,
  request: RequestRow,
  count: number,
): Promise<boolean> {
  const queue = letAhead(await markedQueue(command, night), request, count)
  if (queue) await renumber(command, night, queue)
  return queue !== null
}

export async function moveLater(
  command: Command,
  actor: Actor,
  requestId: string,
  { places, id, othersOnly }: LaterInput,
): Promise<SongRequest> {
  const locked = await lockOwnRequest(command, actor, requestId)
  const { request } = locked
  if (id === request.laterId) return presentRequest(command, locked.venue, request)
  if (request.position === null) {
    throw conflict('not_queued', `${request.title} is not in the queue, so it was not moved.`)
  }

  if (!othersOnly) await moveTo(command, locked, request, request.position + places)
  else if (!(await moveBehindOthers(command, locked, request, places))) throw nobodyBehind()
  return presentRequest(
    command,
    locked.venue,
    await updateRequest(command, requestId, { laterId: id }),
  )
}

function requireCalled({ session, request }: LockedRequest): void {
  if (request.status !== 'upnext') {
    throw conflict('not_up_next', `${request.singerName} is no longer up next.`)
  }
  requireOpen(session)
}

/** Ends a call, and puts its song at the top of the queue. */
async function putCallOff(
  command: Command,
  locked: LockedRequest,
  input: Pick<StepBackInput, 'id' | 'givesWayId'>,
  putOffBy: Editor,
): Promise<RequestRow> {
  const { id } = await requeue(command, locked, input, putOffBy)
  const marked = await updateRequest(command, id, {
    putOffBy,
    missedCallAt: locked.request.calledAt,
  })
  return moveTo(command, locked, marked, 1)
}

/** A called singer cannot make it. Only the host calls the next. */
export async function stepBack(
  command: Command,
  caller: Caller,
  requestId: string,
  input: StepBackInput,
): Promise<SongRequest> {
  const locked = await lockOwnRequest(command, caller, requestId)
  if (locked.request.replacedBy === input.id) return presentById(command, locked, input.id)
  requireCalled(locked)
  await refuseBlocked(command, locked.venue, caller)

  const successor = await putCallOff(command, locked, input, 'patron')
  if (input.away) await markAway(command, locked, successor)
  else if (!(await moveBehindOthers(command, locked, successor, SINGER_LETS_AHEAD))) {
    throw nobodyBehind()
  }
  return presentById(command, locked, successor.id)
}

/** What an earlier skip of this call left, for a second tap or a second device. */
async function earlierSkip(command: Command, locked: LockedRequest): Promise<Skipped | undefined> {
  const { request, session, venue } = locked
  const successor = request.replacedBy ? await findRequest(command.db, request.replacedBy) : null
  if (successor?.putOffBy !== 'host') return undefined
  const called = (await requestsIn(command.db, session.id)).find(row => row.status === 'upnext')
  return {
    putBack: await presentRequest(command, venue, successor),
    called: called ? await presentRequest(command, venue, called) : null,
  }
}

/** Puts a no-show back a few places, and calls the next singer who is here. */
export async function skipNoShow(
  command: Command,
  actor: Actor,
  requestId: string,
  { givesWayId }: SkipInput,
): Promise<Skipped> {
  const locked = await lockRequestFor(command, actor, requestId)
  const { request, session, venue } = locked
  const earlier = await earlierSkip(command, locked)
  if (earlier) return earlier
  requireCalled(locked)

  let successor: RequestRow | undefined
  if (await isBlocked(command.db, venue.hostId, request.patronId)) {
    await changeStatus(command, locked, 'cancelled', { cancelledBy: 'host' })
  } else {
    successor = await putCallOff(command, locked, { id: randomUUID(), givesWayId }, 'host')
    await moveBehindOthers(command, locked, successor, SKIP_LETS_AHEAD)
  }

  const queue = await markedQueue(command, locked)
  const hasNext = queue.some(({ away, patronId }) => !away && patronId !== request.patronId)
  const called = hasNext ? await callNext(command, locked, { sessionId: session.id }) : null
  return { putBack: successor ? await presentById(command, locked, successor.id) : null, called }
}
