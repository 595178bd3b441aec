import { canBecome, type RequestStatus } from '@domain/request'
import type { Command } from '../context'
import { conflict } from '../http/refusal'
import { tellNight, tellPatrons } from '../sessions/tell'
import type { LockedRequest } from './lock'
import { closeGap, endOfQueue, queueIn } from './positions'
import { updateRequest } from './rows'
import type { RequestRow } from './tables'

const inWords = (status: RequestStatus): string => (status === 'upnext' ? 'up next' : status)

/** Makes a legal transition, keeps the positions 1..n and tells those concerned. */
export async function changeStatus(
  command: Command,
  locked: LockedRequest,
  status: RequestStatus,
  details: Partial<Pick<RequestRow, 'rejectReason' | 'cancelledBy' | 'turnAt' | 'calledAt'>> = {},
): Promise<RequestRow> {
  const { request } = locked
  if (!canBecome(request.status, status)) {
    throw conflict(
      'invalid_transition',
      `That request is ${inWords(request.status)}, so it cannot be marked ${inWords(status)}.`,
    )
  }
  const position = status === 'accepted' ? await endOfQueue(command.db, request.sessionId) : null
  const changed = await updateRequest(command, request.id, { ...details, status, position })
  tellPatrons(command, [changed])
  if (request.position !== null) await closeGap(command, request.sessionId, request.position)
  // Every wait was counted from the end of this turn.
  if (request.status === 'upnext')
    tellPatrons(command, await queueIn(command.db, request.sessionId))
  tellNight(command, locked)
  return changed
}
