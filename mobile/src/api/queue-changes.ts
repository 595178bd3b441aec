import { canBecome, type RequestStatus, type SongRequest } from '@domain/request'
import { queueOf } from '@domain/turns'

/** A host's action whose outcome is known before the server answers. */
export type QueueChange =
  | { kind: 'status'; requestId: string; status: RequestStatus; reason?: string }
  | { kind: 'order'; requestIds: string[] }
  | { kind: 'notify'; requestId: string; sungRequestId?: string }

/** Numbers the accepted requests 1..n: those in `firstIds` first, then the rest as they stood. */
function renumbered(requests: SongRequest[], firstIds: string[] = []): SongRequest[] {
  const accepted = new Set(queueOf(requests).map(request => request.id))
  const order = new Set([...firstIds.filter(id => accepted.has(id)), ...accepted])
  const positions = new Map([...order].map((id, index) => [id, index + 1]))
  return requests.map(request => {
    const position = positions.get(request.id) ?? null
    return position === request.position ? request : { ...request, position }
  })
}

const withStatus = (
  requests: SongRequest[],
  requestId: string | undefined,
  status: RequestStatus,
  reason?: string,
): SongRequest[] =>
  requests.map(request =>
    request.id === requestId && canBecome(request.status, status)
      ? { ...request, status, rejectReason: reason ?? null }
      : request,
  )

/** The requests as they will be after `change`. It leaves alone what has already happened. */
export function foresee(requests: SongRequest[], change: QueueChange): SongRequest[] {
  switch (change.kind) {
    case 'status':
      return renumbered(withStatus(requests, change.requestId, change.status, change.reason))
    case 'order':
      return renumbered(requests, change.requestIds)
    case 'notify':
      return renumbered(
        withStatus(withStatus(requests, change.sungRequestId, 'sung'), change.requestId, 'upnext'),
      )
  }
}

/** The change that puts one request of `order` at `position`, counted from 1. */
export function moveTo(order: string[], requestId: string, position: number): QueueChange {
  const requestIds = order.filter(id => id !== requestId)
  requestIds.splice(position - 1, 0, requestId)
  return { kind: 'order', requestIds }
}
