import type { LiveEvent } from '@domain/events'
import { approvedPartner } from '@domain/partner'
import { toInstant } from '@domain/time'
import type { Command } from '../db/context'
import { userTopic } from '../live/topics'
import { tellAtVenue } from '../venues'
import type { LockedNight } from './lock'
import { linkedPartnerId, presentPartner } from './partners'
import { hasStatus } from './requests'
import type { RequestRow } from './tables'

/** Tells those who see the queue that something in the session changed. */
export function tellNight(command: Command, { venue, session }: LockedNight): void {
  const event = { type: 'queue', sessionId: session.id } as const
  tellAtVenue(command, venue, ['staff', 'stage'], event)
  if (venue.showQueue) tellAtVenue(command, venue, ['viewers'], event)
}

/** The columns that say who hears of a request. */
export const PATRON_IDS = ['accountId', 'partnerAccountId'] as const

/** Tells the singers and partners of some requests that their status or position changed. */
export function tellPatrons(
  { tell }: Command,
  requests: { accountId: string | null; partnerAccountId?: string | null }[],
): void {
  for (const accountId of requests.flatMap(row => [row.accountId, row.partnerAccountId])) {
    if (accountId) tell(userTopic(accountId), { type: 'status' })
  }
}

export function callEvent(request: RequestRow): LiveEvent {
  const { id: requestId, singerName, artist, title, keyChange } = request
  const partnerName = approvedPartner({ partner: presentPartner(request) })
  const calledAt = toInstant(request.calledAt!)
  const songAhead = request.calledAhead === 1 || undefined
  return {
    type: 'upnext',
    requestId,
    summons: { requestId, calledAt, singerName, partnerName, artist, title, keyChange, songAhead },
  }
}

/** Tells a singer, and their partner, that they are up next. The call is already stored on `request`. */
export function announceCall({ tell }: Command, request: RequestRow): void {
  for (const accountId of [request.accountId, linkedPartnerId(request)]) {
    if (accountId) tell(userTopic(accountId), callEvent(request))
  }
}

/** For what changes every wait in the queue, or whether it fits into the night. */
export async function tellQueued(command: Command, sessionId: string): Promise<void> {
  const queued = await command.db
    .selectFrom('requests')
    .select(PATRON_IDS)
    .where('sessionId', '=', sessionId)
    .where('position', '>', 0)
    .execute()
  tellPatrons(command, queued)
}

/** Closing or reopening a session changes how long its call rings. */
export async function tellCalledSinger(command: Command, sessionId: string): Promise<void> {
  const called = await command.db
    .selectFrom('requests')
    .select(PATRON_IDS)
    .where('sessionId', '=', sessionId)
    .where(hasStatus('upnext'))
    .execute()
  tellPatrons(command, called)
}
