import { isLive, isWaiting, type RequestChange, type SongRequest } from '@domain/request'
import type { Command } from '../context'
import { conflict, forbidden, notFound } from '../http/refusal'
import { tellNight, tellPatrons } from '../sessions/tell'
import { lockRequest, type LockedRequest } from './lock'
import { moveTo } from './positions'
import { presentRequest } from './present'
import { holdUnseenName, renameSinger } from './rename'
import { updateRequest } from './rows'
import { changeStatus } from './status'
import type { RequestRow } from './tables'

function authorise({ venue, request }: LockedRequest, userId: string, change: RequestChange): void {
  const isHost = venue.hostId === userId
  const isSinger = request.accountId === userId
  if (!isHost && !isSinger) throw notFound('request')

  const runsQueue = (change.status ?? 'cancelled') !== 'cancelled' || change.position !== undefined
  if (runsQueue && !isHost) throw forbidden('Only the host can do that.')
  const edits = (change.keyChange ?? change.note) !== undefined
  if (edits && !isSinger && request.accountId !== null) {
    throw forbidden('Only the singer can change their key or note.')
  }
}

async function editSlip(
  command: Command,
  locked: LockedRequest,
  userId: string,
  change: RequestChange,
): Promise<RequestRow> {
  const { request } = locked
  const { keyChange = request.keyChange, note = request.note, singerName } = change
  const byHost = locked.venue.hostId === userId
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
  userId: string,
  requestId: string,
  change: RequestChange,
): Promise<SongRequest> {
  const locked = await lockRequest(command, requestId)
  authorise(locked, userId, change)
  const { status, reason, position } = change
  let request = await editSlip(command, locked, userId, change)

  if (status && status !== request.status) {
    if (status === 'upnext')
      throw conflict('invalid_transition', 'Use Notify next to call a singer.')
    const held = status === 'accepted' && holdUnseenName(request, change.shownName)
    if (held) request = await updateRequest(command, request.id, held)
    const canceller = request.accountId === userId ? 'patron' : 'host'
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
