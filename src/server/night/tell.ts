import type { LiveEvent } from '@domain/events'
import { toInstant } from '@domain/time'
import type { Command } from '../db/context'
import { userTopic } from '../live/topics'
import { tellAtVenue } from '../venues'
import type { LockedNight } from './lock'
import { hasStatus } from './requests'
import type { RequestRow } from './tables'

/** Tells the staff and the stage screen that something in the session changed. */
export function tellNight(command: Command, { venue, session }: LockedNight): void {
  tellAtVenue(command, venue, ['staff', 'stage'], { type: 'queue', sessionId: session.id })
}

/** Tells the patrons of some requests that their status or position changed. */
export function tellPatrons({ tell }: Command, requests: { accountId: string | null }[]): void {
  for (const { accountId } of requests) {
    if (accountId) tell(userTopic(accountId), { type: 'status' })
  }
}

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

/** Closing or reopening a session changes how long its call rings. */
export async function tellCalledSinger(command: Command, sessionId: string): Promise<void> {
  const called = await command.db
    .selectFrom('requests')
    .select('accountId')
    .where('sessionId', '=', sessionId)
    .where(hasStatus('upnext'))
    .execute()
  tellPatrons(command, called)
}
