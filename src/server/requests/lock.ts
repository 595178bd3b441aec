import type { Command } from '../context'
import { notFound } from '../http/refusal'
import { lockNight } from '../sessions/lock'
import type { LockedNight } from '../sessions/tell'
import { findRequest } from './rows'
import type { RequestRow } from './tables'

export interface LockedRequest extends LockedNight {
  request: RequestRow
}

/** Locks a request's night. Whether the caller may touch it is for the caller's route to check. */
export async function lockRequest(command: Command, requestId: string): Promise<LockedRequest> {
  const unlocked = await findRequest(command.db, requestId)
  const night = unlocked && (await lockNight(command, unlocked.sessionId))
  const request = night && (await findRequest(command.db, requestId))
  if (!night || !request) throw notFound('request')
  return { ...night, request }
}
