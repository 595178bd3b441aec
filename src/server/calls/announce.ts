import type { LiveEvent } from '@domain/events'
import { toInstant } from '@domain/time'
import type { Command } from '../context'
import { userTopic } from '../live/topics'
import type { RequestRow } from '../requests/tables'

export function callEvent(request: RequestRow): LiveEvent {
  const { id: requestId, singerName, artist, title, keyChange } = request
  const calledAt = toInstant(request.calledAt!)
  return {
    type: 'upnext',
    requestId,
    summons: { requestId, calledAt, singerName, artist, title, keyChange },
  }
}

/** Tells a singer that they are up next. The call is already stored on `request`. */
export function announceCall({ tell }: Command, request: RequestRow): void {
  if (request.accountId) tell(userTopic(request.accountId), callEvent(request))
}
