import { approvedName, type SongRequest } from '@domain/request'
import { STAGE_ROWS, type Stage, type StageTurn } from '@domain/stage'
import { queueOf } from '@domain/queue'
import type { Context } from '../context'
import { notFound } from '../http/refusal'
import { readSessionRequests } from '../requests/lists'
import { readOnTime } from '../sessions/due'
import { readTonight } from '../sessions/tonight'

const toTurn = (request: SongRequest): StageTurn => ({
  singerName: approvedName(request),
  artist: request.songSnapshot.artist,
  title: request.songSnapshot.title,
  expectedAt: request.expectedAt,
  shortestWaitSec: request.shortestWaitSec,
})

export async function readStage(context: Context, stageKey: string): Promise<Stage> {
  const [venue] = await readOnTime(context, () =>
    context.db
      .selectFrom('stageLinks')
      .innerJoin('venues', 'venues.id', 'stageLinks.venueId')
      .select(['venueId', 'name', 'hostId', 'dueAt', 'advancedAt'])
      .where('stageKey', '=', stageKey)
      .execute(),
  )
  if (!venue) throw notFound('stage link')

  const { session } = await readTonight(context, venue.venueId)
  const requests = session ? await readSessionRequests(context, venue.hostId, session.id) : []
  const up = requests.find(({ status }) => status === 'upnext')
  const queue = queueOf(requests)
  return {
    venueId: venue.venueId,
    venueName: venue.name,
    takingRequests: session?.state === 'open' && !session.lastCall,
    up: up ? toTurn(up) : null,
    next: queue.slice(0, STAGE_ROWS).map(toTurn),
    later: Math.max(0, queue.length - STAGE_ROWS),
  }
}
