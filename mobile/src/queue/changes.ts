import { afterMove, queueOf, type Move } from '@domain/queue'
import { canBecome, type RequestStatus, type SongRequest } from '@domain/request'
import { fairOrder } from '@domain/rotation'
import type { QueueItem } from './board'

export const changeStatus = (
  { request }: QueueItem,
  status: RequestStatus,
  reason?: string,
): Extract<QueueChange, { kind: 'status' }> => ({
  kind: 'status',
  requestId: request.id,
  status,
  reason,
  ...(status === 'accepted' && {
    shownName: request.singerName,
    shownPartner: request.partner?.name,
  }),
})

/** A host's action whose outcome is known before the server answers. */
export type QueueChange =
  | {
      kind: 'status'
      requestId: string
      status: RequestStatus
      reason?: string
      shownName?: string
      shownPartner?: string
      /** Where the rotation will put an accepted request. Left out, it joins the end. */
      position?: number
    }
  | { kind: 'move'; requestId: string; move: Move }
  | { kind: 'notify'; requestId: string; sungRequestId?: string; onStage?: true }
  /** `onStage` is for a singer whom nobody follows. */
  | { kind: 'onStage' | 'offStage'; requestId: string }

export const putsOnStage = (change: QueueChange): boolean =>
  change.kind === 'onStage' || (change.kind === 'notify' && change.onStage === true)

const orderOf = (requests: SongRequest[]): string[] => queueOf(requests).map(({ id }) => id)

/** Numbers the accepted requests 1..n. */
function renumbered(requests: SongRequest[], order = orderOf(requests)): SongRequest[] {
  const positions = new Map(order.map((id, index) => [id, index + 1]))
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

const offStage = (request: SongRequest): SongRequest =>
  request.onStage ? { ...request, onStage: false, onStageUntil: undefined } : request

/** Whoever was on stage has finished by the time that the next has sung, or is singing. */
function withSung(
  requests: SongRequest[],
  requestId: string | undefined,
  onStage = false,
): SongRequest[] {
  if (!requests.some(({ id, status }) => id === requestId && status === 'upnext')) return requests
  return requests.map(request =>
    request.id === requestId ? { ...request, status: 'sung', onStage } : offStage(request),
  )
}

/** The requests as they will be after `change`. It leaves alone what has already happened. */
export function applyChange(requests: SongRequest[], change: QueueChange): SongRequest[] {
  switch (change.kind) {
    case 'status': {
      const { requestId, status, reason, position } = change
      if (status === 'sung') return withSung(requests, requestId)
      const changed = withStatus(requests, requestId, status, reason)
      const joins = position && !orderOf(requests).includes(requestId)
      const order = orderOf(changed)
      return renumbered(changed, joins ? afterMove(order, requestId, { position }) : order)
    }
    case 'move':
      return renumbered(requests, afterMove(orderOf(requests), change.requestId, change.move))
    case 'notify':
      return renumbered(
        withStatus(
          withSung(requests, change.sungRequestId, change.onStage),
          change.requestId,
          'upnext',
        ),
      )
    case 'onStage':
      return withSung(requests, change.requestId, true)
    case 'offStage':
      return requests.map(request =>
        request.id === change.requestId ? offStage(request) : request,
      )
  }
}

/** Whether the server's list shows `change` as made, by this device or another. */
export function hasHappened(requests: SongRequest[], change: QueueChange): boolean {
  const request = requests.find(({ id }) => id === change.requestId)
  if (!request) return false
  const wasCalled = request.call !== null
  switch (change.kind) {
    case 'status':
      return request.status === change.status || (change.status === 'accepted' && wasCalled)
    case 'move':
      return (
        afterMove(orderOf(requests), request.id, change.move).indexOf(request.id) + 1 ===
        request.position
      )
    case 'notify':
      return wasCalled
    case 'onStage':
      return request.onStage === true
    case 'offStage':
      return !request.onStage
  }
}

export function isInFairOrder(requests: SongRequest[]): boolean {
  const withTurns = requests.map(request => ({
    ...request,
    turnAt: request.call && Date.parse(request.call.calledAt),
  }))
  return fairOrder(withTurns).every(({ position }, index) => position === index + 1)
}

/** The change that puts one request of `order` at `position`, counted from 1. */
export function moveTo(order: string[], requestId: string, position: number): QueueChange {
  const passed = order[position - 1]
  const goesUp = position <= order.indexOf(requestId)
  // The top is the top, whoever is there by now.
  const anchor = position === 1 ? {} : goesUp ? { aheadOf: passed } : { behind: passed }
  return { kind: 'move', requestId, move: { position, ...anchor } }
}
