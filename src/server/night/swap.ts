import type { SongRequest, SwapInput } from '@domain/request'
import type { Command } from '../db/context'
import { conflict, notFound } from '../http/refusal'
import type { Actor } from '../venues'
import { lockRequest } from './lock'
import { queueIn, renumber } from './positions'
import { presentRequests } from './present'
import { findRequest } from './requests'

/** Two of a singer's accepted requests change places. Answers with both, in their new order. */
export async function swapRequests(
  command: Command,
  actor: Actor,
  { requestIds, firstId }: SwapInput,
): Promise<SongRequest[]> {
  const { db } = command
  const locked = await lockRequest(command, requestIds[0])
  const [one, other] = [locked.request, await findRequest(db, requestIds[1])]
  if (one.accountId !== actor.id || other?.accountId !== actor.id) throw notFound('request')
  if (one.sessionId !== other.sessionId) {
    throw conflict('other_session', 'Those two songs are in different queues.')
  }
  if (one.position === null || other.position === null) {
    const { title } = one.position === null ? one : other
    throw conflict('not_queued', `${title} is not in the queue, so nothing was swapped.`)
  }

  if (firstId !== (one.position < other.position ? one : other).id) {
    const queue = await queueIn(db, one.sessionId)
    await renumber(
      command,
      locked,
      queue.with(one.position - 1, other).with(other.position - 1, one),
    )
  }
  const both = (await queueIn(db, one.sessionId)).filter(({ id }) => requestIds.includes(id))
  return presentRequests(command, locked.venue, both)
}
