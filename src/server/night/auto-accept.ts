import { LRUCache } from 'lru-cache'
import { hiddenWordFinder } from '@domain/hidden-words'
import type { Command } from '../db/context'
import type { LockedRequest } from './lock'
import { isUnknownDuringPause } from './newcomers'
import { changeStatus } from './positions'
import { wasRejectedTonight } from './requests'
import type { RequestRow } from './tables'

/** By a venue's list of words, as it is stored. */
const finders = new LRUCache<string, (text: string) => boolean>({
  max: 500,
  memoMethod: stored => hiddenWordFinder(JSON.parse(stored)),
})

/** Accepts a new request where the venue has that switched on, unless the host should see it first. */
export async function acceptByItself(command: Command, locked: LockedRequest): Promise<RequestRow> {
  const { venue, request } = locked
  if (!venue.autoAccept) return request
  const isHidden = finders.memo(venue.hiddenWords)
  const needsHost =
    [request.singerName, request.partnerName ?? ''].some(isHidden) ||
    (await wasRejectedTonight(command.db, request)) ||
    (await isUnknownDuringPause(command, locked))
  return needsHost ? request : changeStatus(command, locked, 'accepted')
}
