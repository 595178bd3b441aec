import type { Command } from '../context'
import { userTopic } from '../live/topics'
import type { RequestRow } from '../requests/tables'

/** Tells a singer that they are up next. The call is already stored on `request`. */
export function announceCall({ tell }: Command, request: RequestRow): void {
  if (request.accountId)
    tell(userTopic(request.accountId), { type: 'upnext', requestId: request.id })
}
