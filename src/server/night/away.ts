// A singer who has stepped out keeps their songs, and one who has left does not.
import { isLive } from '@domain/request'
import type { Command } from '../db/context'
import { notFound } from '../http/refusal'
import type { Actor } from '../venues'
import { markAway, markBack } from './away-marks'
import { findSinger } from './hand-over'
import { lockNight, lockNightFor, mayRunNight } from './lock'
import { changeStatus } from './positions'
import { findRequest, requestsIn } from './requests'
import { withdrawOffer } from './restore'
import { requireOpen } from './sessions'
import type { Requester } from './submit'
import { tellNight } from './tell'

/** One of a night's singers, as a route's path names them. */
export interface SingerPath {
  id: string
  patronId: string
}

async function singerAt({ db }: Command, { id, patronId }: SingerPath): Promise<Requester> {
  const singer = await findSinger(db, id, patronId)
  if (!singer) throw notFound('singer')
  return singer
}

export async function setAway(
  command: Command,
  actor: Actor,
  path: SingerPath,
  away: boolean,
): Promise<void> {
  const night = await lockNight(command, path.id)
  const isStaff = mayRunNight(actor, night, command.now)
  if (!isStaff && path.patronId !== actor.id) throw notFound('session')
  const singer = await singerAt(command, path)
  // An account whose songs have moved to another phone no longer speaks for them.
  if (!isStaff && singer.patronId !== actor.id) throw notFound('singer')

  if (!away) return markBack(command, night, singer.patronId)
  requireOpen(night.session)
  await markAway(command, night, singer)
}

/** Cancels all that a singer has live, and says how many that was. Each can still be put back. */
export async function markLeft(command: Command, actor: Actor, path: SingerPath): Promise<number> {
  const night = await lockNightFor(command, actor, path.id)
  const { patronId } = await singerAt(command, path)
  const tonight = await requestsIn(command.db, path.id)
  const live = tonight.filter(row => row.patronId === patronId && isLive(row.status))
  for (const { id } of live) {
    // Read again, since each cancel moves the others up.
    const request = (await findRequest(command.db, id))!
    await changeStatus(command, { ...night, request }, 'cancelled', { cancelledBy: 'host' })
  }
  await withdrawOffer(command, path.id, { patronId })
  await markBack(command, night, patronId)
  tellNight(command, night)
  return live.length
}
