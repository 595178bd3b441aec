import Joi from 'joi'
import { typedText } from '@domain/schemas/common'
import { MAX_FAVOURITES, MAX_SONG_TEXT_LENGTH, type Favourite } from '@domain/song'
import { counted } from '@domain/wording'
import type { Command } from '../db/context'
import type { Db } from '../db/store'
import { listOf, replySchema } from '../http/api'
import { conflict } from '../http/refusal'
import { defineRoutes } from '../http/routes'
import { userTopic } from '../live/topics'
import { followMerges, withIdsNow } from './merged-songs'

const favouriteReply = replySchema<Favourite>({
  songId: Joi.string(),
  artist: Joi.string(),
  title: Joi.string(),
})

const favouriteBody = Joi.object<Omit<Favourite, 'songId'>, true>({
  artist: typedText(MAX_SONG_TEXT_LENGTH).label('Artist').required(),
  title: typedText(MAX_SONG_TEXT_LENGTH).label('Title').required(),
})

const readFavourites = (db: Db, userId: string): Promise<Favourite[]> =>
  db
    .selectFrom('favourites')
    .select(['songId', 'artist', 'title'])
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .execute()

async function addFavourite(
  { db, now, tell }: Command,
  userId: string,
  song: Favourite,
): Promise<void> {
  await db.selectFrom('users').select('id').where('id', '=', userId).forUpdate().execute()
  const { others } = await db
    .selectFrom('favourites')
    .select(({ fn }) => fn.countAll().as('others'))
    .where('userId', '=', userId)
    .where('songId', '!=', song.songId)
    .executeTakeFirstOrThrow()
  if (Number(others) >= MAX_FAVOURITES) {
    const limit = counted(MAX_FAVOURITES, 'favourite')
    throw conflict('favourites_full', `You can keep ${limit}. Remove one to add another.`)
  }
  await db
    .insertInto('favourites')
    .values({ ...song, userId, createdAt: now })
    .onConflict(row => row.columns(['userId', 'songId']).doNothing())
    .execute()
  tell(userTopic(userId), { type: 'favourites' })
}

async function removeFavourite(
  { db, tell }: Command,
  userId: string,
  songId: string,
): Promise<void> {
  const own = await readFavourites(db, userId)
  const idNow = await followMerges(db, own)
  const merged = own.map(song => song.songId).filter(id => idNow(id) === songId)
  await db
    .deleteFrom('favourites')
    .where('userId', '=', userId)
    .where('songId', 'in', [songId, ...merged])
    .execute()
  tell(userTopic(userId), { type: 'favourites' })
}

export const favouriteRoutes = defineRoutes(context => ({
  'GET /favourites': {
    summary: 'Your favourite songs from every songbook, latest first',
    reply: listOf(favouriteReply),
    handle: async ({ caller }) => ({
      items: await withIdsNow(context.db, await readFavourites(context.db, caller.id)),
    }),
  },
  'PUT /favourites/:id': {
    summary: 'Make a song a favourite',
    body: favouriteBody,
    command: (command, { caller, params, body }) =>
      addFavourite(command, caller.id, { ...body, songId: params.id }),
  },
  'DELETE /favourites/:id': {
    summary: 'Remove a song from your favourites',
    command: (command, { caller, params }) => removeFavourite(command, caller.id, params.id),
  },
}))
