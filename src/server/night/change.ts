import { isLive, isWaiting, type RequestChange, type SongRequest } from '@domain/request'
import type { Command } from '../db/context'
import { conflict, forbidden, notFound } from '../http/refusal'
import { may, type Actor } from '../venues'
import { lockRequest, type LockedRequest } from './lock'
import { changeStatus, moveTo } from './positions'
import { presentRequest } from './present'
import { holdUnseenName, renameSinger } from './rename'
import { updateRequest } from './requests'
import type { RequestRow } from './tables'
import { tellNight, tellPatrons } from './tell'

function authorise({ venue, request }: LockedRequest, actor: Actor, change: RequestChange): void {
  const isHost = may(actor, venue, 'runNights')
  const isSinger = request.accountId === actor.id
  if (!isHost && !isSinger) throw notFound('request')

  const runsQueue = (change.status ?? 'cancelled') !== 'cancelled' || change.position !== undefined
  if (runsQueue && !isHost) throw forbidden('Only the host can do that.')
  const edits = (change.keyChange ?? change.note) !== undefined
  if (edits && !isSinger && request.accountId !== null) {
    throw forbidden('Only the singer can change their key or note.')
  }
}

async function editDetails(
  command: Command,
  locked: LockedRequest,
  actor: Actor,
  change: RequestChange,
): Promise<RequestRow> {
  const { request } = locked
  const { keyChange = request.keyChange, note = request.note, singerName } = change
  const byHost = may(actor, locked.venue, 'runNights')
  const renaming = singerName !== undefined && renameSinger(request, singerName, byHost)
  const editsSong = keyChange !== request.keyChange || note !== request.note
  if (!editsSong && !renaming) return request
  // The name of a singer who has been called is on the stage screen, so the host can still mend it.
  const canChange = byHost && !editsSong ? isLive : isWaiting
  if (!canChange(request.status)) {
    const message = byHost
      ? 'It is too late to change this request.'
      : 'It is too late to change this request here. Tell the host.'
    throw conflict('too_late', message)
  }
  tellNight(command, locked)
  tellPatrons(command, [request])
  return updateRequest(command, request.id, { keyChange, note, ...renaming })
}

export async function changeRequest(
  command: Command,
  actor: Actor,
  requestId: string,
  change: RequestChange,
): Promise<SongRequest> {
  const locked = await lockRequest(command, requestId)
  authorise(locked, actor, change)
  const { status, reason, position } = change
  let request = await editDetails(command, locked, actor, change)

  if (status && status !== request.status) {
    if (status === 'upnext')
      throw conflict('invalid_transition', 'Use Notify next to call a singer.')
    const held = status === 'accepted' && holdUnseenName(request, change.shownName)
    if (held) request = await updateRequest(command, request.id, held)
    const canceller = request.accountId === actor.id ? 'patron' : 'host'
    request = await changeStatus(command, { ...locked, request }, status, {
      rejectReason: (status === 'rejected' && reason) || null,
      cancelledBy: status === 'cancelled' ? canceller : null,
    })
  }
  if (position !== undefined) {
    if (request.position === null) throw conflict('not_queued', 'That request is not in the queue.')
    request = await moveTo(command, locked, request, position)
  }
  return presentRequest(command, locked.venue, request)
}
