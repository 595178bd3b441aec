// Requests that the host adds, for a singer with no phone or from a paper slip. They go straight
// into the queue, at last call too.
import { hash } from 'node:crypto'
import { singerNameKey, type SongRequest, type WalkUpInput } from '@domain/request'
import type { Command } from '../db/context'
import { conflict } from '../http/refusal'
import type { Actor } from '../venues'
import { refuseBlockedSinger } from './blocks'
import { findSinger } from './hand-over'
import { lockNightFor, type LockedNight } from './lock'
import { changeStatus, closeGap, moveTo } from './positions'
import { presentRequest } from './present'
import { findRequest } from './requests'
import { requireOpen } from './sessions'
import { addRequest, earlierTry, type Requester } from './submit'
import type { RequestRow } from './tables'
import { tellPatrons } from './tell'

async function singerOfSlip({ db }: Command, input: WalkUpInput): Promise<Requester> {
  // The same name is the same walk-up all night, so that they get turns like anyone else.
  const name = singerNameKey(input.singerName)
  const walkUp = { patronId: `walk-up-${hash('sha256', name).slice(0, 16)}`, accountId: null }
  const singer = await findSinger(db, input.sessionId, input.patronId ?? walkUp.patronId)
  if (!singer && input.patronId !== undefined) {
    throw conflict('singer_gone', `${input.singerName} is no longer one of tonight’s singers.`)
  }
  return singer ?? walkUp
}

async function queueSlip(
  command: Command,
  night: LockedNight,
  singer: Requester,
  input: WalkUpInput,
): Promise<RequestRow> {
  const earlier = await earlierTry(command.db, singer, input)
  if (earlier) return earlier

  requireOpen(night.session)
  await refuseBlockedSinger(command.db, night.venue, { ...input, ...singer })
  const request = await addRequest(command, night, singer, input, false)
  return changeStatus(command, { ...night, request }, 'accepted', { addedByHost: 1 })
}

export async function addWalkUp(
  command: Command,
  actor: Actor,
  input: WalkUpInput,
): Promise<SongRequest> {
  const night = await lockNightFor(command, actor, input.sessionId)
  const request = await queueSlip(command, night, await singerOfSlip(command, input), input)
  return presentRequest(command, night.venue, request)
}

/** Adds a walk-up. If an earlier try with this id got through, this one takes its place. */
export async function saveWalkUp(
  command: Command,
  actor: Actor,
  input: WalkUpInput,
): Promise<SongRequest> {
  const night = await lockNightFor(command, actor, input.sessionId)
  const earlier = await findRequest(command.db, input.id)
  const isCorrection =
    earlier?.sessionId === input.sessionId && (earlier.accountId === null || earlier.addedByHost)
  if (!isCorrection) return addWalkUp(command, actor, input)
  if (earlier.position === null) {
    throw conflict(
      'too_late',
      `${earlier.singerName} was added by your earlier try, and has left the queue since.`,
    )
  }
  // Found first, since the earlier try may be all that this singer has tonight.
  const singer = await singerOfSlip(command, input)
  await command.db.deleteFrom('requests').where('id', '=', earlier.id).execute()
  tellPatrons(command, [earlier])
  await closeGap(command, earlier.sessionId, earlier.position)
  const corrected = await queueSlip(command, night, singer, input)
  const placed = await moveTo(command, night, corrected, earlier.position)
  return presentRequest(command, night.venue, placed)
}
