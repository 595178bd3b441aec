// A finished request never changes status again, so putting it back makes a new one like it.
import { sql } from 'kysely'
import {
  isWaiting,
  MAX_WAITING_REQUESTS,
  type Editor,
  type PutBackInput,
  type SongRequest,
} from '@domain/request'
import type { Command } from '../db/context'
import { conflict } from '../http/refusal'
import { countSung } from '../songbook'
import type { Actor } from '../venues'
import { refuseBlockedSinger } from './blocks'
import { lockRequestFor, type LockedRequest } from './lock'
import { clearStage } from './on-stage'
import { beforeCall, partnershipOf } from './partners'
import { changeStatus, moveTo } from './positions'
import { presentRequest } from './present'
import { findRequest, insertRequest, updateRequest } from './requests'
import { requireOpen } from './sessions'
import { waitingFor } from './submit'
import type { RequestRow } from './tables'
import { tellPatrons } from './tell'

/** Lists show `successor` where `original` stood, so its singer keeps their number among namesakes. */
export async function replaceRequest(
  command: Command,
  original: RequestRow,
  successor: RequestRow,
): Promise<RequestRow> {
  const { id, sessionId, arrival, createdAt } = original
  await command.db
    .updateTable('requests')
    .set({
      replacedBy: successor.id,
      positionAtClose: null,
      arrival: sql`(select max("arrival") + 1 from "requests" where "sessionId" = ${sessionId})`,
    })
    .where('id', '=', id)
    .execute()
  tellPatrons(command, [original])
  return updateRequest(command, successor.id, { arrival, createdAt })
}

/** A pending request like `original`. */
export async function insertLike(
  command: Command,
  original: RequestRow,
  id: string,
): Promise<RequestRow> {
  const copy = await insertRequest(command, { ...original, id })
  if ((original.proposedPartner ?? original.partnerName) === null) return copy
  return updateRequest(command, id, { ...partnershipOf(original), ...beforeCall(original) })
}

async function makeRoom(
  command: Command,
  locked: LockedRequest,
  givesWayId: string | undefined,
  cancelledBy: Editor,
): Promise<void> {
  const { session, request } = locked
  const waiting = await waitingFor(command.db, session.id, request)
  if (waiting.length < MAX_WAITING_REQUESTS) return
  const picked = waiting.find(({ id }) => id === givesWayId)
  const givesWay = picked && (await findRequest(command.db, picked.id))
  if (!givesWay) {
    throw conflict(
      'request_limit',
      `${request.singerName} has reached the limit of ${MAX_WAITING_REQUESTS} requests at a time. Pick one to give way.`,
    )
  }
  await changeStatus(command, { ...locked, request: givesWay }, 'cancelled', { cancelledBy })
}

/** Makes the accepted request that takes the place of `locked.request`. */
export async function requeue(
  command: Command,
  locked: LockedRequest,
  { id, givesWayId }: Omit<PutBackInput, 'position'>,
  by: Editor,
): Promise<RequestRow> {
  const { venue, session, request: original } = locked
  if (original.replacedBy) throw conflict('put_back', 'That request has already been put back.')
  if (isWaiting(original.status)) {
    throw conflict('invalid_transition', 'That request is still waiting, so it cannot be put back.')
  }
  requireOpen(session)
  await refuseBlockedSinger(command.db, venue, original)
  await makeRoom(command, locked, givesWayId, by)

  if (original.status === 'upnext') {
    await changeStatus(command, locked, 'cancelled', { cancelledBy: by })
  }
  if (original.status === 'sung') await countSung(command, venue.hostId, original.songId, -1)
  if (original.onStageUntil !== null) await clearStage(command, locked)
  const successor = await replaceRequest(command, original, await insertLike(command, original, id))
  return changeStatus(command, { ...locked, request: successor }, 'accepted')
}

export async function putBack(
  command: Command,
  actor: Actor,
  requestId: string,
  input: PutBackInput,
): Promise<SongRequest> {
  const locked = await lockRequestFor(command, actor, requestId)
  const { venue, request: original } = locked
  const earlier = original.replacedBy === input.id && (await findRequest(command.db, input.id))
  if (earlier) return presentRequest(command, venue, earlier)

  const accepted = await requeue(command, locked, input, 'host')
  const { position } = input
  const placed =
    position === undefined ? accepted : await moveTo(command, locked, accepted, position)
  return presentRequest(command, venue, placed)
}
