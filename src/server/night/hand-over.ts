// A code from the host moves a singer's requests of tonight to another account, and nothing else.
import { soonestFirst } from '@domain/queue'
import { HAND_OVER_LIFETIME, MAX_HAND_OVER_TRIES, type HandOverCode } from '@domain/hand-over'
import { isSameChoice, isWaiting, MAX_WAITING_REQUESTS, type SongRequest } from '@domain/request'
import { DAY, MINUTE, toInstant } from '@domain/time'
import { counted } from '@domain/wording'
import { hashTypedCode, newTypedCode, type Caller } from '../accounts'
import type { Command, Context } from '../db/context'
import type { Db } from '../db/store'
import { conflict, forbidden, Refusal } from '../http/refusal'
import type { Actor } from '../venues'
import { markBack } from './away-marks'
import { refuseBlocked, refuseBlockedSinger } from './blocks'
import { lockNight, lockRequestFor, type LockedNight } from './lock'
import { UNLINKED } from './partners'
import { changeStatus } from './positions'
import { presentRequests } from './present'
import { findRequest, requestsIn } from './requests'
import { requireOpen } from './sessions'
import type { Requester } from './submit'
import { announceCall, tellNight, tellPatrons } from './tell'

const CODE_LENGTH = 8

/** One of a night's singers. A singer who has moved to a phone is found there. */
export async function findSinger(
  db: Db,
  sessionId: string,
  patronId: string,
): Promise<Requester | undefined> {
  const singer = await db
    .selectFrom('requests')
    .select(['patronId', 'accountId'])
    .where('sessionId', '=', sessionId)
    .where('patronId', '=', patronId)
    .limit(1)
    .executeTakeFirst()
  if (singer) return singer
  const moved = await db
    .selectFrom('handOvers')
    .select('usedBy')
    .where('sessionId', '=', sessionId)
    .where('patronId', '=', patronId)
    .executeTakeFirst()
  return moved?.usedBy ? { patronId: moved.usedBy, accountId: moved.usedBy } : undefined
}

/** A code for the singer of this request. It ends any earlier one of theirs. */
export async function issueHandOverCode(
  command: Command,
  actor: Actor,
  requestId: string,
): Promise<HandOverCode> {
  const { venue, session, request } = await lockRequestFor(command, actor, requestId)
  requireOpen(session)
  await refuseBlockedSinger(command.db, venue, request)
  const code = newTypedCode(CODE_LENGTH)
  const expiresAt = command.now + HAND_OVER_LIFETIME
  const unused = { codeHash: hashTypedCode(code), expiresAt, usedBy: null }
  await command.db
    .insertInto('handOvers')
    .values({ sessionId: session.id, patronId: request.patronId, ...unused })
    .onConflict(earlier => earlier.columns(['sessionId', 'patronId']).doUpdateSet(unused))
    .execute()
  return { code, expiresAt: toInstant(expiresAt) }
}

/** It is counted before the code is looked at, so that guesses sent together gain nothing. */
async function countTry({ db, now }: Command, accountId: string): Promise<void> {
  await db
    .deleteFrom('handOverTries')
    .where('accountId', '=', accountId)
    .where('expiresAt', '<=', now)
    .execute()
  const { count, expiresAt } = await db
    .insertInto('handOverTries')
    .values({ accountId, count: 1, expiresAt: now + HAND_OVER_LIFETIME })
    .onConflict(known =>
      known.column('accountId').doUpdateSet(row => ({ count: row('handOverTries.count', '+', 1) })),
    )
    .returningAll()
    .executeTakeFirstOrThrow()
  if (count > MAX_HAND_OVER_TRIES) {
    const wait = counted(Math.ceil((expiresAt - now) / MINUTE), 'minute')
    throw new Refusal(429, 'too_many_attempts', `Too many tries. Try again in ${wait}.`)
  }
}

/** Someone who lost their page has often asked for the same song again. The sooner place is kept. */
async function makeOneList(
  command: Command,
  night: LockedNight,
  patronIds: string[],
): Promise<void> {
  const tonight = await requestsIn(command.db, night.session.id)
  const waiting = soonestFirst(
    tonight.filter(row => patronIds.includes(row.patronId) && isWaiting(row.status)),
  )
  const askedAgain = waiting.filter((row, index) =>
    waiting
      .slice(0, index)
      .some(sooner => sooner.patronId !== row.patronId && isSameChoice(sooner, row)),
  )
  const tooMany = waiting.length - askedAgain.length - MAX_WAITING_REQUESTS
  if (tooMany > 0) {
    throw conflict(
      'request_limit',
      `That would take you past the limit of ${MAX_WAITING_REQUESTS} requests at a time. Cancel ${counted(tooMany, 'request')} on this phone, then use the code again.`,
    )
  }
  for (const { id } of askedAgain) {
    const request = (await findRequest(command.db, id))!
    await changeStatus(command, { ...night, request }, 'cancelled', { cancelledBy: 'patron' })
  }
}

async function moveRequests(
  command: Command,
  night: LockedNight,
  patronId: string,
  caller: Caller,
): Promise<void> {
  const { db, now } = command
  const { venue, session } = night
  requireOpen(session)
  await refuseBlocked(command, venue, caller)
  const theirs = (await requestsIn(db, session.id)).filter(row => row.patronId === patronId)
  if (theirs.length === 0) throw wrongCode()
  await refuseBlockedSinger(db, venue, theirs[0])
  await makeOneList(command, night, [patronId, caller.id])
  // Whoever has just been shown a code by the host is here.
  for (const id of [patronId, caller.id]) await markBack(command, night, id)

  const updating = db
    .updateTable('requests')
    .where('sessionId', '=', session.id)
    .where('patronId', '=', patronId)
  // Nobody is their own partner.
  await updating.set(UNLINKED).where('partnerAccountId', '=', caller.id).execute()
  const moved = await updating
    .set({ patronId: caller.id, accountId: caller.id, deliveredAt: null, updatedAt: now })
    .returningAll()
    .execute()
  await db
    .updateTable('handOvers')
    .set({ usedBy: caller.id })
    .where('sessionId', '=', session.id)
    .where(where => where('patronId', '=', patronId).or('usedBy', '=', patronId))
    .execute()

  tellPatrons(command, [...theirs, ...moved])
  tellNight(command, night)
  for (const row of moved) if (row.status === 'upnext') announceCall(command, row)
}

const wrongCode = (): Refusal =>
  forbidden('That code is wrong, used or too old. Ask the host for a new one.', 'wrong_code')

async function takeOver(command: Command, caller: Caller, code: string): Promise<SongRequest[]> {
  const { db, now } = command
  const byCode = db
    .selectFrom('handOvers')
    .selectAll()
    .where('codeHash', '=', hashTypedCode(code))
    .where('expiresAt', '>', now)
  const { sessionId } = await byCode.executeTakeFirstOrThrow(wrongCode)
  const night = await lockNight(command, sessionId)
  const { patronId, usedBy } = await byCode.executeTakeFirstOrThrow(wrongCode)
  // The phone that used the code may try again after a lost reply.
  if (usedBy === null) await moveRequests(command, night, patronId, caller)
  else if (usedBy !== caller.id) throw wrongCode()

  const mine = (await requestsIn(db, sessionId)).filter(row => row.accountId === caller.id)
  return presentRequests(command, night.venue, mine)
}

/** Gives the caller's requests in that night. A refused try still counts, so it has its own command. */
export async function redeemHandOverCode(
  context: Context,
  caller: Caller,
  code: string,
): Promise<SongRequest[]> {
  await context.command(command => countTry(command, caller.id))
  return context.command(command => takeOver(command, caller, code))
}

export async function deleteOldHandOvers({ db, expiredBefore }: Command): Promise<void> {
  for (const table of ['handOvers', 'handOverTries'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<=', expiredBefore(DAY)).execute()
  }
}
