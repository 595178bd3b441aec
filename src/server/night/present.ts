import { RINGS_AFTER_CLOSE_FOR } from '@domain/call'
import {
  isLive,
  isSameChoice,
  isWaiting,
  type Call,
  type SongRepeat,
  type SongRequest,
} from '@domain/request'
import { toInstant, toInstantOrNull } from '@domain/time'
import { NO_ESTIMATE, type Wait } from '@domain/wait'
import type { Reader } from '../db/context'
import { prepared, type Placeholders } from '../db/prepared'
import type { Db } from '../db/store'
import type { VenueRow } from '../venues'
import { awayIn } from './away-marks'
import { editsOf } from './edit-marks'
import { estimatorFor } from './estimates'
import { sessionById } from './lock'
import { presentPartner } from './partners'
import { presentName } from './rename'
import { hasStatus } from './requests'
import type { RequestRow } from './tables'

type VenueName = Pick<VenueRow, 'id' | 'name'>

/** Past this many, reading the whole night costs less than asking after each song. */
const MAX_SONGS_ASKED_AFTER = 3

const PLAYED = hasStatus('accepted', 'upnext', 'sung')

const playsOfNight = prepared((db, { sessionId }: Placeholders<{ sessionId: string }>) =>
  db
    .selectFrom('requests')
    .select(['songId', 'artist', 'title', 'status'])
    .where('sessionId', '=', sessionId)
    .where(PLAYED)
    .where('replacedBy', 'is', null),
)

const playsOfSong = prepared((db, song: Placeholders<{ sessionId: string; songId: string }>) =>
  db
    .selectFrom('requests')
    .select(['songId', 'artist', 'title', 'status'])
    .where('sessionId', '=', song.sessionId)
    .where('songId', '=', song.songId)
    .where(PLAYED)
    .where('replacedBy', 'is', null),
)

type Play = Omit<SongRepeat, 'repeat'> & { queued: number; sung: boolean }

/** For each song, how often it is in the queue and whether it was sung. They are listed by its id. */
async function queuedAndSungIn(
  db: Db,
  sessionId: string,
  songIds?: Set<string>,
): Promise<Map<string, Play[]>> {
  const reads =
    songIds && songIds.size <= MAX_SONGS_ASKED_AFTER
      ? [...songIds].map(songId => playsOfSong.all(db, { sessionId, songId }))
      : [playsOfNight.all(db, { sessionId })]
  const rows = (await Promise.all(reads)).flat()

  const plays = new Map<string, Play[]>()
  for (const { status, ...song } of rows) {
    const ofId = plays.get(song.songId) ?? []
    const play = ofId.find(other => isSameChoice(other, song)) ?? {
      ...song,
      queued: 0,
      sung: false,
    }
    if (status === 'sung') play.sung = true
    else play.queued += 1
    if (!ofId.includes(play)) plays.set(song.songId, [...ofId, play])
  }
  return plays
}

export const repeatsIn = async (db: Db, sessionId: string): Promise<SongRepeat[]> =>
  [...(await queuedAndSungIn(db, sessionId)).values()]
    .flat()
    .map(({ songId, artist, title, sung }) => ({
      songId,
      artist,
      title,
      repeat: sung ? 'sung' : 'queued',
    }))

const toRequest = (
  row: RequestRow,
  venue: VenueName,
  repeat: SongRequest['repeat'],
  estimate: Wait,
  callTimes: CallTimes | null,
  away: Set<string>,
): SongRequest => ({
  id: row.id,
  sessionId: row.sessionId,
  venueId: venue.id,
  venueName: venue.name,
  patronId: row.patronId,
  walkUp: row.accountId === null,
  ...presentName(row),
  songId: row.songId,
  songSnapshot: { artist: row.artist, title: row.title, code: row.code },
  keyChange: row.keyChange,
  note: row.note,
  status: row.status,
  position: row.position,
  rejectReason: row.rejectReason,
  cancelledBy: row.cancelledBy,
  isNewSong: row.isNewSong === 1,
  createdAt: toInstant(row.createdAt),
  updatedAt: toInstant(row.updatedAt),
  changedFrom:
    row.keyChange === row.firstKeyChange && row.note === row.firstNote
      ? null
      : { keyChange: row.firstKeyChange, note: row.firstNote },
  away: (isLive(row.status) && away.has(row.patronId)) || undefined,
  missedCall: row.putOffBy
    ? { calledAt: toInstant(row.missedCallAt!), putOffBy: row.putOffBy }
    : undefined,
  laterId: row.laterId ?? undefined,
  edits: editsOf(row),
  keyAnswer: row.keyAnswer ?? undefined,
  partner: presentPartner(row),
  repeat,
  ...estimate,
  call:
    row.calledAt === null
      ? null
      : {
          calledAt: toInstant(row.calledAt),
          deliveredAt: toInstantOrNull(row.deliveredAt),
          answer: row.answer,
          ringsUntil: null,
          ...(row.status === 'upnext' && callTimes),
          songAhead: (row.status === 'upnext' && row.calledAhead === 1) || undefined,
        },
  onStage: row.onStageUntil !== null,
  onStageUntil: toInstantOrNull(row.onStageUntil) ?? undefined,
})

/** Rows of one session as the API gives them, with what follows from the rest of the night. */
export async function presentRequests(
  reader: Reader,
  venue: VenueName,
  rows: RequestRow[],
): Promise<SongRequest[]> {
  if (rows.length === 0) return []
  const { sessionId } = rows[0]
  const waitingSongs = rows.filter(row => isWaiting(row.status)).map(row => row.songId)
  const plays = await queuedAndSungIn(reader.db, sessionId, new Set(waitingSongs))
  const estimate =
    rows.some(row => row.position !== null) && (await estimatorFor(reader, sessionId))
  const callTimes = rows.some(row => row.status === 'upnext')
    ? await readCallTimes(reader.db, sessionId)
    : null
  const away = await awayIn(reader.db, sessionId)

  function repeatOf(row: RequestRow): SongRequest['repeat'] {
    const { status, songId } = row
    const play = isWaiting(status) && plays.get(songId)?.find(song => isSameChoice(song, row))
    if (!play) return null
    if (play.sung) return 'sung'
    return play.queued > (status === 'accepted' ? 1 : 0) ? 'queued' : null
  }

  return rows.map(row =>
    toRequest(
      row,
      venue,
      repeatOf(row),
      estimate && row.position ? estimate(row.position) : NO_ESTIMATE,
      callTimes,
      away,
    ),
  )
}

export const presentRequest = async (
  reader: Reader,
  venue: VenueName,
  row: RequestRow,
): Promise<SongRequest> => (await presentRequests(reader, venue, [row]))[0]

export const hasRungOut = (closedAt: number | null, now: number): boolean =>
  closedAt !== null && now >= closedAt + RINGS_AFTER_CLOSE_FOR

type CallTimes = Pick<Call, 'ringsUntil' | 'breakEndsAt'>

/** What the session means for a call that still stands. */
async function readCallTimes(db: Db, sessionId: string): Promise<CallTimes> {
  const { closedAt, breakEndsAt } = (await sessionById.first(db, { sessionId })) ?? {}
  return {
    ringsUntil: closedAt ? toInstant(closedAt + RINGS_AFTER_CLOSE_FOR) : null,
    breakEndsAt: breakEndsAt ? toInstant(breakEndsAt) : undefined,
  }
}
