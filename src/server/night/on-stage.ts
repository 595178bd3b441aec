// Singing now is no status: it is a mark on one sung request of a night.
import { ON_STAGE_FOR } from '@domain/on-stage'
import type { Command } from '../db/context'
import { setDueBy, type VenueRow } from '../venues'
import type { LockedNight, LockedRequest } from './lock'
import { hasStatus, updateRequest } from './requests'
import type { RequestRow, SessionRow } from './tables'
import { PATRON_IDS, tellNight, tellPatrons, tellQueued } from './tell'

export const singersOnStage = ({ db }: Command, sessionIds: string[]): Promise<RequestRow[]> =>
  db
    .selectFrom('requests')
    .selectAll()
    .where('sessionId', 'in', sessionIds)
    .where('onStageUntil', 'is not', null)
    .execute()

/** For a request that has just been marked sung. */
export async function takeStage(
  command: Command,
  { venue, request }: LockedRequest,
): Promise<RequestRow> {
  const onStageUntil = command.now + ON_STAGE_FOR
  await setDueBy(command, venue, onStageUntil)
  return updateRequest(command, request.id, { onStageAt: command.now, onStageUntil })
}

/** Whoever was singing has finished, so whoever was called is wanted now. */
export async function clearStage(command: Command, night: LockedNight): Promise<void> {
  const inSession = command.db.updateTable('requests').where('sessionId', '=', night.session.id)
  const finished = await inSession
    .set({ onStageUntil: null })
    .where('onStageUntil', 'is not', null)
    .returning(PATRON_IDS)
    .execute()
  if (finished.length === 0) return
  const called = await inSession
    .set({ calledAhead: null })
    .where(hasStatus('upnext'))
    .returning(PATRON_IDS)
    .execute()
  tellPatrons(command, [...finished, ...called])
  await tellQueued(command, night.session.id)
  tellNight(command, night)
}

/** Ends the songs that have been left on stage too long. Returns when the others will be ended. */
export async function expireStage(
  command: Command,
  venue: VenueRow,
  sessions: SessionRow[],
): Promise<number[]> {
  if (sessions.length === 0) return []
  const byId = new Map(sessions.map(session => [session.id, session]))
  const deadlines: number[] = []
  for (const { sessionId, onStageUntil } of await singersOnStage(command, [...byId.keys()])) {
    if (onStageUntil! > command.now) deadlines.push(onStageUntil!)
    else await clearStage(command, { venue, session: byId.get(sessionId)! })
  }
  return deadlines
}
