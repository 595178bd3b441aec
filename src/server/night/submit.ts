import {
  isSameChoice,
  MAX_WAITING_REQUESTS,
  WAITING_STATUSES,
  type CheckedRequest,
  type SongRequest,
} from '@domain/request'
import { isSameSong } from '@domain/search/same-song'
import { isNewSong } from '@domain/song'
import { versionsOf } from '@domain/song-versions'
import { toUser, type Caller } from '../accounts'
import type { Command } from '../db/context'
import { prepared, type Placeholders } from '../db/prepared'
import { toFlag, type Db } from '../db/store'
import { badInput, conflict, notFound } from '../http/refusal'
import { findVenueSong } from '../songbook'
import { acceptByItself } from './auto-accept'
import { markBack } from './away-marks'
import { refuseBlocked } from './blocks'
import { lockNight, type LockedNight } from './lock'
import { refusePausedNewcomer } from './newcomers'
import { presentRequest } from './present'
import { findRequest, hasStatus, idTaken, insertRequest } from './requests'
import type { RequestRow } from './tables'
import { tellNight, tellPatrons } from './tell'

export type Requester = Pick<RequestRow, 'patronId' | 'accountId'>

const waitingOfPatron = prepared(
  (db, singer: Placeholders<{ sessionId: string; patronId: string }>) =>
    db
      .selectFrom('requests')
      .select(['id', 'songId', 'artist', 'title', 'status'])
      .where('patronId', '=', singer.patronId)
      .where('sessionId', '=', singer.sessionId)
      .where(hasStatus(...WAITING_STATUSES)),
)

/** What a singer has pending or accepted in a session. */
export const waitingFor = (
  db: Db,
  sessionId: string,
  { patronId }: Requester,
): Promise<Pick<RequestRow, 'id' | 'songId' | 'artist' | 'title' | 'status'>[]> =>
  waitingOfPatron.all(db, { sessionId, patronId })

const TO_SINGER = {
  duplicate: 'You have already asked for this song.',
  atLimit: `You have reached the limit of ${MAX_WAITING_REQUESTS} requests at a time. Another can go in when one is called or cancelled.`,
}

const aboutSinger = (singerName: string): typeof TO_SINGER => ({
  duplicate: `${singerName} has already asked for this song.`,
  atLimit: `${singerName} has reached the limit of ${MAX_WAITING_REQUESTS} requests at a time. Another can go in when one is called or cancelled.`,
})

/** The request that an earlier try of this same submission made, if it got through. */
export async function earlierTry(
  db: Db,
  { patronId }: Requester,
  input: CheckedRequest,
): Promise<RequestRow | undefined> {
  const row = await findRequest(db, input.id)
  if (!row) return undefined
  const isSame =
    row.patronId === patronId &&
    row.sessionId === input.sessionId &&
    (row.firstSongId ?? row.songId) === input.songId &&
    (row.firstSongId !== null || row.code === (input.code ?? row.code)) &&
    row.firstKeyChange === input.keyChange &&
    row.firstNote === input.note &&
    row.firstPartnerName === (input.partnerName || null) &&
    row.firstSingerName === (input.singerName ?? row.firstSingerName)
  if (!isSame) throw idTaken()
  return row
}

type SongChoice = Pick<CheckedRequest, 'songId' | 'code' | 'shownSong' | 'unlessAsked'>

/**
 * What a request keeps of its song, after the checks that a new request and a change of song share.
 * `isOwn` says that the singer, and not the host, will read a refusal.
 */
export async function chooseSong(
  command: Command,
  night: LockedNight,
  request: Requester & Pick<RequestRow, 'id' | 'singerName'>,
  { songId, code, shownSong, unlessAsked }: SongChoice,
  isOwn: boolean,
): Promise<Pick<RequestRow, 'songId' | 'artist' | 'title' | 'code' | 'isNewSong'>> {
  const song = await findVenueSong(command.db, night.venue, songId)
  if (!song) throw notFound('song')
  if (shownSong && !isSameSong(shownSong, song)) {
    throw conflict(
      'song_changed',
      `The host has changed this song to ${song.title} by ${song.artist}, so nothing was sent.`,
    )
  }
  const { artist, title } = song
  if (code && !versionsOf(song).includes(code)) {
    throw badInput(`The host has no version ${code} of ${title}.`, 'unknown_version')
  }
  const chosen = {
    songId,
    artist,
    title,
    code: code ?? song.code,
    isNewSong: toFlag(isNewSong(song.addedAt, command.now)),
  }

  const waiting = await waitingFor(command.db, night.session.id, request)
  const sameSong = waiting.filter(other => other.id !== request.id && isSameChoice(other, chosen))
  if (sameSong.some(other => unlessAsked || other.status === 'pending')) {
    throw conflict(
      'duplicate_song',
      (isOwn ? TO_SINGER : aboutSinger(request.singerName)).duplicate,
    )
  }
  return chosen
}

/** What stops a singer from asking for any song just now. */
export async function checkMayAsk(
  command: Command,
  night: LockedNight,
  caller: Caller,
): Promise<void> {
  if (night.session.state !== 'open' || night.session.lastCall) {
    throw conflict('requests_closed', 'Requests are closed')
  }
  await refuseBlocked(command, night.venue, caller)
  await refusePausedNewcomer(command, night, caller)
}

export async function addRequest(
  command: Command,
  night: LockedNight,
  requester: Requester,
  input: CheckedRequest & { singerName: string },
  isOwn: boolean,
): Promise<RequestRow> {
  const song = await chooseSong(command, night, { ...input, ...requester }, input, isOwn)
  const waiting = await waitingFor(command.db, input.sessionId, requester)
  if (waiting.length >= MAX_WAITING_REQUESTS) {
    throw conflict('request_limit', (isOwn ? TO_SINGER : aboutSinger(input.singerName)).atLimit)
  }
  // A mark that is left over from earlier songs would have this one passed over all night.
  if (waiting.length === 0) await markBack(command, night, requester.patronId)

  const partnerName = input.partnerName || null
  const request = await insertRequest(command, { ...input, ...requester, ...song, partnerName })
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
  const { venue } = night
  const requester = { patronId: caller.id, accountId: caller.id }
  const earlier = await earlierTry(command.db, requester, input)
  if (earlier) return presentRequest(command, venue, earlier)

  await checkMayAsk(command, night, caller)
  const singerName = input.singerName ?? toUser(caller).displayName
  const request = await addRequest(command, night, requester, { ...input, singerName }, true)
  return presentRequest(command, venue, await acceptByItself(command, { ...night, request }))
}
