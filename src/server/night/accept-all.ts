import type { BulkAcceptance } from '@domain/rotation'
import type { Command } from '../db/context'
import type { Actor } from '../venues'
import { holdUnseenNames } from './change'
import { lockNightFor } from './lock'
import { changeStatus } from './positions'
import { findRequest } from './requests'

/** Returns how many were accepted. */
export async function acceptAll(
  command: Command,
  actor: Actor,
  { sessionId, requests }: BulkAcceptance,
): Promise<number> {
  const night = await lockNightFor(command, actor, sessionId)
  let count = 0
  for (const shown of requests) {
    const pending = await findRequest(command.db, shown.id)
    if (pending?.sessionId !== sessionId || pending.status !== 'pending') continue
    const request = await holdUnseenNames(command, pending, shown)
    await changeStatus(command, { ...night, request }, 'accepted')
    count += 1
  }
  return count
}
