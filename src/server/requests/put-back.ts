// A finished request never changes status again, so putting it back makes a new one like it.
import { randomUUID } from 'node:crypto'
import {
  isWaiting,
  MAX_WAITING_REQUESTS,
  type PutBackInput,
  type SongRequest,
} from '@domain/request'
import type { Command } from '../context'
import { conflict, notFound } from '../http/refusal'
import { requireOpen } from '../sessions/by-hand'
import { tellNight, tellPatrons, type LockedNight } from '../sessions/tell'
import { lockRequest } from './lock'
import { moveTo, queueIn, renumber } from './positions'
import { presentRequest } from './present'
import { findRequest, insertRequest, requestsIn, updateRequest } from './rows'
import { changeStatus } from './status'
import { checkLimit, waitingFor } from './submit'
import type { RequestRow } from './tables'

async function replace(command: Command, original: RequestRow, id: string): Promise<RequestRow> {
  await updateRequest(command, original.id, { replacedBy: id })
  tellPatrons(command, [original])
  return insertRequest(command, { ...original, id })
}

export async function putBack(
  command: Command,
  hostId: string,
  requestId: string,
  { id, position }: PutBackInput,
): Promise<SongRequest> {
  const locked = await lockRequest(command, requestId)
  const { venue, session, request: original } = locked
  if (venue.hostId !== hostId) throw notFound('request')
  const earlier = original.replacedBy === id && (await findRequest(command.db, id))
  if (earlier) return presentRequest(command, venue, earlier)

  if (original.replacedBy) throw conflict('put_back', 'That request has already been put back.')
  if (isWaiting(original.status) || original.status === 'sung') {
    throw conflict(
      'invalid_transition',
      `That request is ${original.status}, so it cannot be put back.`,
    )
  }
  requireOpen(session)
  checkLimit(await waitingFor(command.db, session.id, original), `${original.singerName} has`)

  if (original.status === 'upnext') {
    await changeStatus(command, locked, 'cancelled', { cancelledBy: 'host' })
  }
  const copy = await replace(command, original, id)
  const accepted = await changeStatus(command, { ...locked, request: copy }, 'accepted')
  const placed =
    position === undefined ? accepted : await moveTo(command, locked, accepted, position)
  return presentRequest(command, venue, placed)
}

/** Undoes a close: the old queue goes in front, in its order, and the old inbox to the inbox. */
export async function restoreQueue(command: Command, night: LockedNight): Promise<void> {
  const { db } = command
  const sessionId = night.session.id
  requireOpen(night.session)
  const queuedSince = await queueIn(db, sessionId)
  const lost = (await requestsIn(db, sessionId)).filter(row => row.positionAtClose !== null)
  const wasQueued = lost
    .filter(row => row.positionAtClose! > 0)
    .sort((first, second) => first.positionAtClose! - second.positionAtClose!)
  const wasPending = lost.filter(row => row.positionAtClose === 0)

  const restored: RequestRow[] = []
  const copies = new Set<string>()
  for (const original of [...wasQueued, ...wasPending]) {
    await updateRequest(command, original.id, { positionAtClose: null })
    const waiting = await waitingFor(db, sessionId, original)
    const askedAgain = waiting.some(
      ({ id, songId }) => songId === original.songId && !copies.has(id),
    )
    if (askedAgain || waiting.length >= MAX_WAITING_REQUESTS) continue

    const request = await replace(command, original, randomUUID())
    copies.add(request.id)
    if (original.positionAtClose === 0) continue
    restored.push(await changeStatus(command, { ...night, request }, 'accepted'))
  }
  await renumber(command, night, [...restored, ...queuedSince])
  tellNight(command, night)
}
