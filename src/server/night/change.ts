import {
  isLive,
  isWaiting,
  type KeyAnswer,
  type RequestChange,
  type SongRequest,
} from '@domain/request'
import { isSameSong } from '@domain/search/same-song'
import type { Caller } from '../accounts'
import type { Command } from '../db/context'
import { conflict, forbidden, notFound } from '../http/refusal'
import { may, type Actor } from '../venues'
import { markEdits } from './edit-marks'
import { lockRequest, mayRunNight, type LockedRequest } from './lock'
import { holdUnseenPartner, namePartner } from './partners'
import { changeStatus, moveTo } from './positions'
import { presentRequest } from './present'
import { holdUnseenName, renameSinger } from './rename'
import { updateRequest, wasRejectedTonight } from './requests'
import { checkMayAsk, chooseSong } from './submit'
import type { RequestRow } from './tables'
import { tellNight, tellPatrons } from './tell'

function authorise(locked: LockedRequest, actor: Actor, change: RequestChange, now: number): void {
  const isHost = mayRunNight(actor, locked, now)
  const isSinger = locked.request.accountId === actor.id
  if (!isHost && !isSinger) throw notFound('request')

  const runsQueue = (change.status ?? 'cancelled') !== 'cancelled' || change.position !== undefined
  if (runsQueue && !isHost) throw forbidden('Only the host can do that.')
  if (change.keyAnswer && !isSinger) throw forbidden('Only the singer can say how the key was.')
}

/** The same id names another song once the host has edited that row, if the caller has seen so. */
const picksAnotherSong = (request: RequestRow, { songId, shownSong }: RequestChange): boolean =>
  songId !== undefined && (songId !== request.songId || !isSameSong(shownSong ?? request, request))

async function changeSong(
  command: Command,
  locked: LockedRequest,
  caller: Caller,
  change: RequestChange,
): Promise<Partial<RequestRow>> {
  const { request } = locked
  const byHost = may(caller, locked.venue, 'runNights')
  if (!byHost) await checkMayAsk(command, locked, caller)
  const isOwn = request.accountId === caller.id
  const song = await chooseSong(
    command,
    locked,
    request,
    { ...change, songId: change.songId ?? request.songId },
    isOwn,
  )
  if (!byHost && (await wasRejectedTonight(command.db, { ...request, ...song }))) {
    throw conflict(
      'song_rejected',
      `The host has rejected ${song.title} for you tonight. Pick another song.`,
    )
  }
  return { ...song, firstSongId: request.firstSongId ?? request.songId }
}

async function editDetails(
  command: Command,
  locked: LockedRequest,
  caller: Caller,
  change: RequestChange,
): Promise<RequestRow> {
  const { request } = locked
  const { keyChange = request.keyChange, note = request.note, singerName, partnerName } = change
  const byHost = may(caller, locked.venue, 'runNights')
  const renaming = singerName !== undefined && renameSinger(request, singerName, byHost)
  const partnering = partnerName !== undefined && namePartner(request, partnerName, byHost)
  const changesVersion = change.code !== undefined && change.code !== request.code
  const changesSong = changesVersion || picksAnotherSong(request, change)
  const needsWaiting = changesSong || note !== request.note
  if (!needsWaiting && keyChange === request.keyChange && !renaming && !partnering) return request

  // Once a singer is called, the host can still set the key at the booth and mend a name on the TV.
  const canChange = byHost && !needsWaiting ? isLive : isWaiting
  if (!canChange(request.status)) {
    const message = byHost
      ? 'It is too late to change this request.'
      : 'It is too late to change this request here. Tell the host.'
    throw conflict('too_late', message)
  }
  const song = changesSong && (await changeSong(command, locked, caller, change))
  const details = { keyChange, note, ...renaming, ...partnering, ...song }
  const edits = markEdits(
    request,
    { ...request, ...details },
    request.accountId === caller.id ? 'patron' : 'host',
  )
  tellNight(command, locked)
  tellPatrons(command, [request])
  return updateRequest(command, request.id, { ...details, edits })
}

function answerKey(
  command: Command,
  request: RequestRow,
  keyAnswer: KeyAnswer,
): Promise<RequestRow> {
  if (request.status !== 'sung') {
    throw conflict('not_sung', 'You can say how the key was once you have sung the song.')
  }
  tellPatrons(command, [request])
  return updateRequest(command, request.id, { keyAnswer })
}

/** Holds back, in a request that is being accepted, the names that the host's screen did not show. */
export async function holdUnseenNames(
  command: Command,
  request: RequestRow,
  { shownName, shownPartner = '' }: Pick<RequestChange, 'shownName' | 'shownPartner'>,
): Promise<RequestRow> {
  if (shownName === undefined) return request
  const held = {
    ...holdUnseenName(request, shownName),
    ...holdUnseenPartner(request, shownPartner),
  }
  return Object.keys(held).length > 0 ? updateRequest(command, request.id, held) : request
}

export async function changeRequest(
  command: Command,
  caller: Caller,
  requestId: string,
  change: RequestChange,
): Promise<SongRequest> {
  const locked = await lockRequest(command, requestId)
  authorise(locked, caller, change, command.now)
  const { status, reason, position, keyAnswer } = change
  let request = await editDetails(command, locked, caller, change)

  if (status && status !== request.status) {
    if (status === 'upnext')
      throw conflict('invalid_transition', 'Use Notify next to call a singer.')
    if (status === 'accepted') request = await holdUnseenNames(command, request, change)
    const canceller = request.accountId === caller.id ? 'patron' : 'host'
    request = await changeStatus(command, { ...locked, request }, status, {
      rejectReason: (status === 'rejected' && reason) || null,
      cancelledBy: status === 'cancelled' ? canceller : null,
    })
  }
  if (position !== undefined) {
    if (request.position === null) throw conflict('not_queued', 'That request is not in the queue.')
    request = await moveTo(command, locked, request, position)
  }
  if (keyAnswer) request = await answerKey(command, request, keyAnswer)
  return presentRequest(command, locked.venue, request)
}
