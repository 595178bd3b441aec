import type { RequestInput, SongRequest } from '@domain/request'
import type { Command } from '../context'
import { conflict } from '../http/refusal'
import { lockOwnNight } from '../sessions/lock'
import { closeGap, moveTo } from './positions'
import { presentRequest } from './present'
import { findRequest } from './rows'
import { addWalkUp } from './submit'

/** Adds a walk-up. If an earlier try with this id got through, this one takes its place. */
export async function saveWalkUp(
  command: Command,
  hostId: string,
  input: Required<RequestInput>,
): Promise<SongRequest> {
  const night = await lockOwnNight(command, hostId, input.sessionId)
  const earlier = await findRequest(command.db, input.id)
  if (earlier?.sessionId !== input.sessionId || earlier.accountId !== null) {
    return addWalkUp(command, hostId, input)
  }
  if (earlier.position === null) {
    throw conflict(
      'too_late',
      `${earlier.singerName} was added by your earlier try, and has left the queue since.`,
    )
  }
  await command.db.deleteFrom('requests').where('id', '=', earlier.id).execute()
  await closeGap(command, earlier.sessionId, earlier.position)
  await addWalkUp(command, hostId, input)
  const corrected = await findRequest(command.db, input.id)
  const placed = await moveTo(command, night, corrected!, earlier.position)
  return presentRequest(command, night.venue, placed)
}
