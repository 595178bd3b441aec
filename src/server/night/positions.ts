// Positions are unique within a session at every moment, so rows that move pass through negatives.
import { sql } from 'kysely'
import { chunksOf } from '@domain/arrays'
import { canBecome, type RequestStatus } from '@domain/request'
import type { Command } from '../db/context'
import { prepared, type Placeholders } from '../db/prepared'
import type { Db } from '../db/store'
import { conflict } from '../http/refusal'
import { countSung } from '../songbook'
import type { LockedNight, LockedRequest } from './lock'
import { clearStage } from './on-stage'
import { updateRequest } from './requests'
import { fairPositionIn } from './rotation'
import type { RequestRow } from './tables'
import { PATRON_IDS, tellNight, tellPatrons, tellQueued } from './tell'

const MOVES_A_STATEMENT = 100

export const queueIn = (db: Db, sessionId: string): Promise<RequestRow[]> =>
  db
    .selectFrom('requests')
    .selectAll()
    .where('sessionId', '=', sessionId)
    .where('position', '>', 0)
    .orderBy('position')
    .execute()

const lastPosition = prepared((db, { sessionId }: Placeholders<{ sessionId: string }>) =>
  db
    .selectFrom('requests')
    .select(({ fn }) => fn.max('position').as('last'))
    .where('sessionId', '=', sessionId)
    .where('position', '>', 0),
)

const startMoves = prepared(
  (db, move: Placeholders<{ sessionId: string; behind: number; places: number }>) =>
    db
      .updateTable('requests')
      .set({ position: sql`-("position" + ${move.places})` })
      .where('sessionId', '=', move.sessionId)
      .where('position', '>', move.behind),
)

const endMoves = prepared((db, move: Placeholders<{ sessionId: string; now: number }>) =>
  db
    .updateTable('requests')
    .set({ position: sql`-"position"`, updatedAt: move.now })
    .where('sessionId', '=', move.sessionId)
    .where('position', '<', 0)
    .returning(PATRON_IDS),
)

const settleMoves = async (command: Command, sessionId: string): Promise<void> =>
  tellPatrons(command, await endMoves.all(command.db, { sessionId, now: command.now }))

/** Moves everyone behind a position one place up or down. */
async function shift(
  command: Command,
  sessionId: string,
  behind: number,
  places: -1 | 1,
): Promise<void> {
  await startMoves.all(command.db, { sessionId, behind, places })
  await settleMoves(command, sessionId)
}

/** For a position that has just been left. */
export const closeGap = (command: Command, sessionId: string, gap: number): Promise<void> =>
  shift(command, sessionId, gap, -1)

/** The position for a request that is being accepted, with everyone behind it moved one place down. */
async function makePlace(command: Command, { venue, request }: LockedRequest): Promise<number> {
  const { db } = command
  const end = ((await lastPosition.first(db, request))?.last ?? 0) + 1
  const position = venue.rotation ? await fairPositionIn(db, request, end) : end
  if (position < end) await shift(command, request.sessionId, position - 1, 1)
  return position
}

/** Numbers the whole queue 1..n in the order given. */
export async function renumber(
  command: Command,
  night: LockedNight,
  queue: Pick<RequestRow, 'id' | 'position'>[],
): Promise<void> {
  const moves = queue.flatMap(({ id, position }, index) =>
    position === index + 1 ? [] : [{ id, to: index + 1 }],
  )
  for (const some of chunksOf(moves, MOVES_A_STATEMENT)) {
    const cases = some.map(({ id, to }) => sql`when ${id} then cast(${-to} as integer)`)
    const ids = some.map(({ id }) => id)
    await command.db
      .updateTable('requests')
      .set({ position: sql`case "id" ${sql.join(cases, sql` `)} end` })
      .where('id', 'in', ids)
      .execute()
  }
  await settleMoves(command, night.session.id)
  tellNight(command, night)
}

/** A position past the end means the end. */
export async function moveTo(
  command: Command,
  night: LockedNight,
  request: RequestRow,
  position: number,
): Promise<RequestRow> {
  const others = (await queueIn(command.db, night.session.id)).filter(({ id }) => id !== request.id)
  const index = Math.min(position - 1, others.length)
  await renumber(command, night, others.toSpliced(index, 0, request))
  return { ...request, position: index + 1 }
}

const STATUS_NAMES: Record<RequestStatus, string> = {
  pending: 'pending',
  accepted: 'accepted',
  rejected: 'rejected',
  upnext: 'up next',
  sung: 'sung',
  cancelled: 'cancelled',
}

/** Makes a legal transition, keeps the positions 1..n and tells those concerned. */
export async function changeStatus(
  command: Command,
  locked: LockedRequest,
  status: RequestStatus,
  details: Partial<
    Pick<
      RequestRow,
      'rejectReason' | 'cancelledBy' | 'turnAt' | 'calledAt' | 'calledAhead' | 'addedByHost'
    >
  > = {},
): Promise<RequestRow> {
  const { request } = locked
  if (!canBecome(request.status, status)) {
    throw conflict(
      'invalid_transition',
      `That request is ${STATUS_NAMES[request.status]}, so it cannot be marked ${STATUS_NAMES[status]}.`,
    )
  }
  const position = status === 'accepted' ? await makePlace(command, locked) : null
  const changed = await updateRequest(command, request.id, { ...details, status, position })
  tellPatrons(command, [changed])
  if (status === 'sung') {
    await countSung(command, locked.venue.hostId, request.songId, 1)
    await clearStage(command, locked)
  }
  if (request.position !== null) await closeGap(command, request.sessionId, request.position)
  // Every wait was counted from the end of this turn.
  if (request.status === 'upnext') await tellQueued(command, request.sessionId)
  tellNight(command, locked)
  return changed
}
