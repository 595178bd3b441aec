// Songs that singers looked for and asked the host to get.
import { createHash } from 'node:crypto'
import Joi from 'joi'
import {
  MAX_WISHES_A_HOST,
  MAX_WISHES_A_PATRON,
  type Wish,
  type WishInput,
} from '@domain/highlights'
import type { Job } from '@domain/job'
import { wishSchema } from '@domain/schemas/wish'
import type { Songbook } from '@domain/search/songbook'
import { isInBook, wishedWords } from '@domain/search/wish'
import { DAY, toInstant } from '@domain/time'
import { counted } from '@domain/wording'
import type { Caller } from '../accounts'
import { runInBackground } from '../common/background'
import type { Command } from '../db/context'
import type { Db } from '../db/store'
import { instant, listOf, replySchema } from '../http/api'
import { conflict, notFound } from '../http/refusal'
import { defineRoutes } from '../http/routes'
import { userTopic } from '../live/topics'
import { readVenue, type VenueRef } from '../venues'
import { searchableBooks } from './song-search'
import { readOwnBook } from './songbooks'

declare module '../db/context' {
  interface Hooks {
    /** Refuses someone whom the venue's host has blocked. */
    refuseBlocked(command: Command, venue: VenueRef, caller: Caller): Promise<void>
  }
}

const LIMIT_PERIOD = 30 * DAY

const wishReply = replySchema<Wish>({
  id: Joi.string(),
  title: Joi.string(),
  artist: Joi.string().allow(''),
  count: Joi.number(),
  lastAskedAt: instant,
})

/** The same for everyone who asks in the same words. */
const idOf = (wish: WishInput): string =>
  createHash('sha256').update(wishedWords(wish).sort().join(' ')).digest('hex').slice(0, 32)

async function addWish(
  command: Command,
  venueId: string,
  caller: Caller,
  wish: WishInput,
): Promise<void> {
  const { db, now } = command
  const venue = await db
    .selectFrom('venues')
    .select(['id', 'hostId', 'helperIds'])
    .where('id', '=', venueId)
    .executeTakeFirstOrThrow(() => notFound('venue'))
  const [{ hostId }, accountId, id] = [venue, caller.id, idOf(wish)]
  await db.selectFrom('users').select('id').where('id', '=', accountId).forUpdate().execute()
  await command.hooks.refuseBlocked(command, venue, caller)
  const own = await db
    .selectFrom('wishes')
    .select('id')
    .where('accountId', '=', accountId)
    .where('hostId', '=', hostId)
    .where('askedAt', '>', now - LIMIT_PERIOD)
    .execute()
  if (own.filter(other => other.id !== id).length >= MAX_WISHES_A_PATRON) {
    const limit = counted(MAX_WISHES_A_PATRON, 'song')
    throw conflict('wishes_full', `You can ask this host for ${limit} a month.`)
  }
  await db
    .insertInto('wishes')
    .values({ hostId, id, accountId, ...wish, askedAt: now })
    .onConflict(row => row.columns(['hostId', 'id', 'accountId']).doNothing())
    .execute()
  const oldest = await db
    .selectFrom('wishes')
    .select(['id', 'accountId'])
    .where('hostId', '=', hostId)
    .orderBy('askedAt', 'desc')
    .offset(MAX_WISHES_A_HOST)
    .limit(MAX_WISHES_A_PATRON)
    .execute()
  for (const key of oldest) {
    await db
      .deleteFrom('wishes')
      .where(row => row.and({ hostId, ...key }))
      .execute()
  }
  command.tell(userTopic(hostId), { type: 'wishes' })
}

/** The most wanted first, each in the words of the first who asked. */
async function readWishes(db: Db, hostId: string): Promise<Wish[]> {
  const rows = await db
    .selectFrom('wishes')
    .select(['id', 'title', 'artist', 'askedAt'])
    .where('hostId', '=', hostId)
    .orderBy('askedAt')
    .execute()
  const wishes = new Map<string, Wish>()
  for (const { askedAt, ...row } of rows) {
    const { count, ...wish } = wishes.get(row.id) ?? { ...row, count: 0 }
    wishes.set(row.id, { ...wish, count: count + 1, lastAskedAt: toInstant(askedAt) })
  }
  return [...wishes.values()].sort(
    (one, other) => other.count - one.count || other.lastAskedAt.localeCompare(one.lastAskedAt),
  )
}

function* missingFrom(book: Songbook, wishes: Wish[]): Job<Wish[]> {
  const missing: Wish[] = []
  for (const wish of wishes) {
    if (!isInBook(book, wish)) missing.push(wish)
    yield
  }
  return missing
}

export const wishRoutes = defineRoutes(context => ({
  'POST /venues/:id/wishes': {
    summary: "Ask a venue's host to get a song. Asking again changes nothing",
    body: wishSchema,
    async handle({ caller, params, body }) {
      const venue = await readVenue(context, caller, params.id)
      await context.command(command => addWish(command, venue.id, caller, body))
    },
  },
  'GET /songbook/wishes': {
    summary: 'The songs that singers asked for and your songbook lacks, the most wanted first',
    access: 'host',
    reply: listOf(wishReply),
    async handle({ caller }) {
      const wishes = await readWishes(context.db, caller.id)
      if (wishes.length === 0) return { items: [] }
      const book = await searchableBooks(context.db).get(await readOwnBook(context.db, caller.id))
      return { items: await runInBackground(missingFrom(book, wishes)) }
    },
  },
  'DELETE /songbook/wishes/:id': {
    summary: 'Dismiss a wish',
    access: 'host',
    async command({ db, tell }, { caller, params }) {
      await db
        .deleteFrom('wishes')
        .where('hostId', '=', caller.id)
        .where('id', '=', params.id)
        .execute()
      tell(userTopic(caller.id), { type: 'wishes' })
    },
  },
}))
