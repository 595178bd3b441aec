import { sql } from 'kysely'
import { queueOf } from '@domain/queue'
import { fairOrder, type TurnEntry } from '@domain/rotation'
import { toInstant } from '@domain/time'
import {
  averageTurn,
  estimateWait,
  NEWCOMERS_COUNTED_FOR,
  TURNS_TO_LEARN_FROM,
  turnsAheadOf,
  type Pace,
} from '@domain/estimate'
import type { Wait } from '@domain/wait'
import { readerOf, type Context, type Reader } from '../db/context'
import { prepared, type Placeholders } from '../db/prepared'
import type { Actor } from '../venues'
import { readVenueOfSession } from './lock'
import { hasStatus } from './requests'

/** Rows past this many change no estimate that matters, so a flooded night costs no more. */
const ROWS_CONSULTED = 60

const nightOf = prepared((db, { sessionId }: Placeholders<{ sessionId: string }>) =>
  db
    .selectFrom('sessions')
    .innerJoin('venues', 'venues.id', 'sessions.venueId')
    .select(['closesAt', 'closesUtcOffsetMin', 'lastCall', 'breakEndsAt', 'resumedAt', 'rotation'])
    .where('sessions.id', '=', sessionId),
)

const latestTurns = prepared((db, { sessionId }: Placeholders<{ sessionId: string }>) =>
  db
    .selectFrom('requests')
    .select(['turnAt', 'status', 'onStageAt', 'onStageUntil'])
    .where('sessionId', '=', sessionId)
    .where('turnAt', 'is not', null)
    .orderBy('turnAt', 'desc')
    .limit(TURNS_TO_LEARN_FROM),
)

const awaySongs = prepared((db, { sessionId }: Placeholders<{ sessionId: string }>) =>
  db
    .selectFrom('requests')
    .select('position')
    .where('sessionId', '=', sessionId)
    .where(hasStatus('pending', 'accepted'))
    .where(
      'patronId',
      'in',
      db.selectFrom('awaySingers').select('patronId').where('sessionId', '=', sessionId),
    ),
)

/** How many in the queue have yet to sing, and how many singers first got into it since a time. */
const newcomersOf = prepared(
  (db, { sessionId, since }: Placeholders<{ sessionId: string; since: number }>) => {
    const inSession = db.selectFrom('requests').where('sessionId', '=', sessionId)
    const latest = inSession
      .select(['patronId', 'status', 'createdAt'])
      .orderBy('arrival', 'desc')
      .limit(sql.lit(ROWS_CONSULTED))
    const played = inSession.select('patronId').where(hasStatus('accepted', 'upnext', 'sung'))
    return db.selectNoFrom([
      inSession
        .select(({ fn }) => fn.count('patronId').distinct().as('singers'))
        .where('position', '<=', sql.lit(ROWS_CONSULTED))
        .where(
          'patronId',
          'not in',
          inSession
            .select('patronId')
            .where('turnAt', 'is not', null)
            .where(hasStatus('upnext', 'sung'))
            .where('replacedBy', 'is', null),
        )
        .as('yetToSing'),
      db
        .selectFrom(latest.as('latest'))
        .select(({ fn }) => fn.count('patronId').distinct().as('singers'))
        .where(hasStatus('accepted', 'upnext', 'sung'))
        .where(({ not, exists }) =>
          not(
            exists(
              played
                .where('patronId', '=', sql.ref<string>('latest.patronId'))
                .where('createdAt', '<=', since),
            ),
          ),
        )
        .as('lately'),
    ])
  },
)

async function readNewcomers({ db, now }: Reader, sessionId: string): Promise<Pace['newcomers']> {
  const counts = await newcomersOf.first(db, { sessionId, since: now - NEWCOMERS_COUNTED_FOR })
  return { position: Number(counts?.yetToSing) + 1, lately: Number(counts?.lately) }
}

/** A function from a position to when it can expect its call. */
export async function estimatorFor(
  reader: Reader,
  sessionId: string,
): Promise<(position: number) => Wait> {
  const night = await nightOf.first(reader.db, { sessionId })
  const turns = await latestTurns.all(reader.db, { sessionId })
  const expectsNewcomers = night?.rotation && !night.lastCall
  const latestSung = turns.find(turn => turn.status === 'sung')
  const callsAhead = Boolean(latestSung?.onStageAt)
  const starts = turns.flatMap(turn => (callsAhead ? turn.onStageAt : turn.turnAt) ?? [])
  const pace: Pace = {
    turnLength: averageTurn(starts, night?.resumedAt),
    currentTurnAt: turns.find(turn => turn.status === 'upnext')?.turnAt ?? null,
    newcomers: expectsNewcomers ? await readNewcomers(reader, sessionId) : null,
    callsAhead,
    singingSince: (latestSung?.onStageUntil ?? 0) > reader.now ? latestSung!.onStageAt : null,
    breakEndsAt: night?.breakEndsAt,
    awayPositions: (await awaySongs.all(reader.db, { sessionId })).flatMap(
      song => song.position ?? [],
    ),
  }
  const closesAt = night && toInstant(night.closesAt)
  return position => ({
    ...estimateWait(position, pace, reader.now),
    closesAt,
    turnsAhead: turnsAheadOf(position, pace),
    utcOffsetMin: night?.closesUtcOffsetMin,
  })
}

/** The wait for a song that the actor asks for now, if it and the rest of the inbox are accepted. */
export async function readWaitForNewSong(
  context: Context,
  actor: Actor,
  sessionId: string,
): Promise<Wait> {
  const { rotation } = await readVenueOfSession(context, actor, sessionId)
  const tonight: TurnEntry[] = await context.db
    .selectFrom('requests')
    .select(['patronId', 'status', 'position', 'turnAt'])
    .where('sessionId', '=', sessionId)
    .where(hasStatus('pending', 'accepted', 'upnext', 'sung'))
    .where('replacedBy', 'is', null)
    .orderBy('arrival')
    .execute()
  const queued = queueOf(tonight).length
  const joining = [
    ...tonight.filter(({ status }) => status === 'pending'),
    { patronId: actor.id },
  ].map(({ patronId }, index): TurnEntry => ({
    patronId,
    status: 'accepted',
    position: queued + index + 1,
    turnAt: null,
  }))
  const position = rotation
    ? fairOrder([...tonight, ...joining]).indexOf(joining.at(-1)!) + 1
    : queued + joining.length
  return (await estimatorFor(readerOf(context), sessionId))(position)
}
