import { hash } from 'node:crypto'
import {
  MAX_WAITING_REQUESTS,
  singerNameKey,
  WAITING_STATUSES,
  type CheckedRequest,
  type RequestInput,
  type SongRequest,
} from '@domain/request'
import { isSameSong } from '@domain/search/same-song'
import { isNewSong } from '@domain/song'
import type { Caller } from '../accounts/tokens'
import { toUser } from '../accounts/users'
import type { Command } from '../context'
import { toFlag } from '../db/flag'
import { prepared } from '../db/prepared'
import type { Db } from '../db/store'
import { conflict, notFound } from '../http/refusal'
import { requireOpen } from '../sessions/by-hand'
import { lockNight, lockOwnNight } from '../sessions/lock'
import { tellNight, tellPatrons, type LockedNight } from '../sessions/tell'
import { findSong } from '../songbook/songbooks'
import { refuseBlocked } from './blocks'
import { refusePausedNewcomer } from './newcomers'
import { presentRequest } from './present'
import { findRequest, hasStatus, idTaken, insertRequest } from './rows'
import { changeStatus } from './status'
import type { RequestRow } from './tables'

type Requester = Pick<RequestRow, 'patronId' | 'accountId'>

const waitingOfPatron = prepared((db, singer: { sessionId: string; patronId: string }) =>
  db
    .selectFrom('requests')
    .select(['id', 'songId', 'status'])
    .where('patronId', '=', singer.patronId)
    .where('sessionId', '=', singer.sessionId)
    .where(hasStatus(...WAITING_STATUSES)),
)

/** What a singer has pending or accepted in a session. */
export const waitingFor = (
  db: Db,
  sessionId: string,
  { patronId }: Requester,
): Promise<Pick<RequestRow, 'id' | 'songId' | 'status'>[]> =>
  waitingOfPatron.all(db, { sessionId, patronId })

export function checkLimit(waiting: unknown[], whoHas: string): void {
  if (waiting.length < MAX_WAITING_REQUESTS) return
  throw conflict(
    'request_limit',
    `${whoHas} reached the limit of ${MAX_WAITING_REQUESTS} requests at a time. ` +
      'Another can go in when one is called or cancelled.',
  )
}

/** The request that an earlier try of this same submission made, if it got through. */
async function earlierTry(
  db: Db,
  { patronId }: Requester,
  input: RequestInput,
): Promise<RequestRow | undefined> {
  const row = await findRequest(db, input.id)
  if (!row) return undefined
  const isSame =
    row.patronId === patronId &&
    row.sessionId === input.sessionId &&
    row.songId === input.songId &&
    row.firstKeyChange === input.keyChange &&
    row.firstNote === input.note &&
    row.firstSingerName === (input.singerName ?? row.firstSingerName)
  if (!isSame) throw idTaken()
  return row
}

async function addRequest(
  command: Command,
  night: LockedNight,
  requester: Requester,
  { shownSong, unlessAsked, ...input }: CheckedRequest & Required<RequestInput>,
): Promise<RequestRow> {
  const song = await findSong(command.db, night.venue.hostId, input.songId)
  if (!song) throw notFound('song')
  if (shownSong && !isSameSong(shownSong, song)) {
    throw conflict(
      'song_changed',
      `The host has changed this song to ${song.title} by ${song.artist}, so nothing was sent.`,
    )
  }

  const waiting = await waitingFor(command.db, input.sessionId, requester)
  const whoHas = requester.accountId ? 'You have' : `${input.singerName} has`
  const sameSong = waiting.filter(other => other.songId === input.songId)
  if (sameSong.some(other => unlessAsked || other.status === 'pending')) {
    throw conflict('duplicate_song', `${whoHas} already asked for this song.`)
  }
  checkLimit(waiting, whoHas)

  const request = await insertRequest(command, {
    ...input,
    ...requester,
    artist: song.artist,
    title: song.title,
    code: song.code,
    isNewSong: toFlag(isNewSong(song.addedAt, command.now)),
  })
  tellNight(command, night)
  tellPatrons(command, [request])
  return request
}

export async function submitRequest(
  command: Command,
  caller: Caller,
  input: CheckedRequest,
): Promise<SongRequest> {
  const night = await lockNight(command, input.sessionId)
  const { venue, session } = night
  const requester = { patronId: caller.id, accountId: caller.id }
  const earlier = await earlierTry(command.db, requester, input)
  if (earlier) return presentRequest(command, venue, earlier)

  if (session.state !== 'open' || session.lastCall) {
    throw conflict('requests_closed', 'Requests are closed')
  }
  await refuseBlocked(command, venue.hostId, caller)
  await refusePausedNewcomer(command, night, caller.id)
  const singerName = input.singerName ?? toUser(caller).displayName
  const request = await addRequest(command, night, requester, { ...input, singerName })
  return presentRequest(command, venue, request)
}

/** A singer with no phone. The host adds them, so they go straight in, at last call too. */
export async function addWalkUp(
  command: Command,
  hostId: string,
  input: Required<RequestInput>,
): Promise<SongRequest> {
  const night = await lockOwnNight(command, hostId, input.sessionId)
  // The same name is the same walk-up all night, so that they take turns like anyone else.
  const name = singerNameKey(input.singerName)
  const requester = { patronId: `walk-up-${hash('sha256', name).slice(0, 16)}`, accountId: null }
  const earlier = await earlierTry(command.db, requester, input)
  if (earlier) return presentRequest(command, night.venue, earlier)

  requireOpen(night.session)
  const request = await addRequest(command, night, requester, input)
  const accepted = await changeStatus(command, { ...night, request }, 'accepted')
  return presentRequest(command, night.venue, accepted)
}
