// What a close cancels is on offer until the host restores it or starts afresh.
import { randomUUID } from 'node:crypto'
import { sql } from 'kysely'
import { soonestFirst, type RestoreOffer } from '@domain/queue'
import { isSameChoice, isWaiting, MAX_WAITING_REQUESTS, WAITING_STATUSES } from '@domain/request'
import { readerOf, type Command, type Context, type Reader } from '../db/context'
import type { Actor, VenueRef } from '../venues'
import { readBlocked } from './blocks'
import { readNightFor, type LockedNight } from './lock'
import { changeStatus, queueIn, renumber } from './positions'
import { insertLike, replaceRequest } from './put-back'
import { hasStatus, requestsIn } from './requests'
import { requireOpen, setLastCall } from './sessions'
import type { RequestRow, SessionRow } from './tables'
import { PATRON_IDS, tellNight, tellPatrons } from './tell'

/** The `positionAtClose` of a request that was pending. */
const INBOX = 0

interface CancelledAtClose {
  original: RequestRow
  /** Its singer's waiting request for the same song, made since. */
  askedAgain: RequestRow | undefined
}

/** The old queue in its order, then the old inbox. */
function cancelledAtCloseIn(tonight: RequestRow[]): CancelledAtClose[] {
  const rank = (row: RequestRow): number => row.positionAtClose || Number.MAX_SAFE_INTEGER
  const unmatched = new Set(soonestFirst(tonight).filter(row => isWaiting(row.status)))
  return tonight
    .filter(row => row.positionAtClose !== null)
    .sort((first, second) => rank(first) - rank(second))
    .map(original => {
      const askedAgain = [...unmatched].find(
        row => row.patronId === original.patronId && isSameChoice(row, original),
      )
      if (askedAgain) unmatched.delete(askedAgain)
      return { original, askedAgain }
    })
}

/** Cancels what is waiting in a session that closes. It goes on offer behind what already is. */
export async function cancelWaiting(
  command: Command,
  session: SessionRow,
  closedAt: number,
): Promise<void> {
  const offered = cancelledAtCloseIn(await requestsIn(command.db, session.id))
  const lastPlace = Math.max(0, ...offered.map(({ original }) => original.positionAtClose!))
  const inSession = command.db.updateTable('requests').where('sessionId', '=', session.id)
  const cancelled = await inSession
    .set({
      status: 'cancelled',
      cancelledBy: 'close',
      positionAtClose: sql`coalesce("position" + ${lastPlace}, ${sql.lit(INBOX)})`,
      lastCallAtClose: session.lastCall,
      position: null,
      updatedAt: closedAt,
    })
    .where(hasStatus(...WAITING_STATUSES))
    .returning(PATRON_IDS)
    .execute()
  tellPatrons(command, cancelled)

  for (const { original, askedAgain } of offered) {
    if (!askedAgain) continue
    await replaceRequest(command, original, askedAgain)
    const { positionAtClose, lastCallAtClose } = original
    await inSession
      .set({
        positionAtClose: positionAtClose === INBOX ? undefined : positionAtClose,
        lastCallAtClose: lastCallAtClose || session.lastCall,
      })
      .where('id', '=', askedAgain.id)
      .execute()
  }
}

/** Takes a session's cancelled requests off offer: all, or one singer's for one song. */
export async function withdrawOffer(
  { db }: Command,
  sessionId: string,
  only: Partial<Pick<RequestRow, 'patronId' | 'songId'>> = {},
): Promise<void> {
  await db
    .updateTable('requests')
    .set({ positionAtClose: null })
    .where(where => where.and({ sessionId, ...only }))
    .where('positionAtClose', 'is not', null)
    .execute()
}

async function planRestore(
  { db, now }: Reader,
  venue: VenueRef,
  sessionId: string,
): Promise<Omit<RestoreOffer, 'returning'> & { returning: CancelledAtClose[] }> {
  const tonight = await requestsIn(db, sessionId)
  const blocked = new Set(
    (await readBlocked(db, now, venue.hostId)).map(({ patronId }) => patronId),
  )
  const waiting = new Map<string, number>()
  function takesSlot({ patronId }: RequestRow): boolean {
    waiting.set(patronId, (waiting.get(patronId) ?? 0) + 1)
    return waiting.get(patronId)! <= MAX_WAITING_REQUESTS
  }
  tonight.filter(row => isWaiting(row.status)).forEach(takesSlot)

  const offered = cancelledAtCloseIn(tonight)
  const returning = offered.filter(
    ({ original, askedAgain }) =>
      !blocked.has(original.patronId) && (askedAgain || takesSlot(original)),
  )
  const lastCall = offered.some(({ original }) => original.lastCallAtClose)
  return { returning, leftOut: offered.length - returning.length, lastCall }
}

export async function readRestoreOffer(
  context: Context,
  actor: Actor,
  sessionId: string,
): Promise<RestoreOffer> {
  const venue = await readNightFor(context, actor, sessionId)
  const plan = await planRestore(readerOf(context), venue, sessionId)
  return { ...plan, returning: plan.returning.length }
}

/** Undoes a close: the old queue goes in front, in its order, and the old inbox to the inbox. */
export async function restoreQueue(command: Command, night: LockedNight): Promise<void> {
  const { venue, session } = night
  requireOpen(session)
  const { returning, lastCall } = await planRestore(command, venue, session.id)
  await withdrawOffer(command, session.id)

  const oldQueue = new Set<string>()
  for (const { original, askedAgain } of returning) {
    const successor = askedAgain ?? (await insertLike(command, original, randomUUID()))
    const request = await replaceRequest(command, original, successor)
    if (original.positionAtClose === INBOX) continue
    if (request.status !== 'accepted')
      await changeStatus(command, { ...night, request }, 'accepted')
    oldQueue.add(request.id)
  }
  // Read again, since with rotation on each accept may have moved the others.
  const queue = new Map((await queueIn(command.db, session.id)).map(row => [row.id, row]))
  const order = [...new Set([...oldQueue, ...queue.keys()])].map(id => queue.get(id)!)
  await renumber(command, night, order)
  if (lastCall) await setLastCall(command, night, true)
}

export async function startAfresh(command: Command, night: LockedNight): Promise<void> {
  await withdrawOffer(command, night.session.id)
  tellNight(command, night)
}
