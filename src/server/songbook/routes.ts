import Joi from 'joi'
import { idParams } from '@domain/schemas/common'
import { songChangeSchema, songDeletionSchema, songSchema } from '@domain/schemas/song'
import { MAX_SONGS_A_DELETE, type PastDeletion } from '@domain/song-import'
import type { Context } from '../context'
import { DONE, doneReply, HOSTS, instant, listOf, replySchema, type Api } from '../http/api'
import { importRoutes } from './import-routes'
import { songReply, toSong } from './song-reply'
import { readOwnBook } from './songbooks'
import { addSong, changeSong, deleteSong, deleteSongs } from './songs'
import { undoChange } from './undo'
import { readDeletions } from './undo-log'

/** With room for quotes, commas and indentation. */
const BYTES_AN_ID = 64

const deletionReply = replySchema<PastDeletion>({
  id: Joi.string(),
  removed: Joi.number(),
  changedAt: instant,
})

export async function songbookRoutes(api: Api, context: Context): Promise<void> {
  const response = { 200: songReply }

  api.post(
    '/songbook/songs',
    { config: HOSTS, schema: { summary: 'Add a song', body: songSchema, response } },
    ({ caller, body }) =>
      context.command(command => addSong(command, caller.id, body)).then(toSong),
  )

  api.patch(
    '/songbook/songs/:id',
    {
      config: HOSTS,
      schema: { summary: 'Change a song', params: idParams, body: songChangeSchema, response },
    },
    ({ caller, params, body }) =>
      context.command(command => changeSong(command, caller.id, params.id, body)).then(toSong),
  )

  api.delete(
    '/songbook/songs/:id',
    { config: HOSTS, schema: { summary: 'Delete a song', params: idParams, response } },
    ({ caller, params }) =>
      context.command(command => deleteSong(command, caller.id, params.id)).then(toSong),
  )

  api.post(
    '/songbook/songs/delete',
    {
      config: HOSTS,
      bodyLimit: MAX_SONGS_A_DELETE * BYTES_AN_ID,
      schema: {
        summary: 'Delete many songs',
        body: songDeletionSchema,
        response: { 200: replySchema<{ deleted: number }>({ deleted: Joi.number() }) },
      },
    },
    async ({ caller, body }) => ({
      deleted: await context.command(command => deleteSongs(command, caller.id, body)),
    }),
  )

  api.get(
    '/songbook/deletions',
    {
      config: HOSTS,
      schema: {
        summary: 'The bulk deletions that can be undone, latest first',
        response: { 200: listOf(deletionReply) },
      },
    },
    async ({ caller }) => ({
      items: await readDeletions(context.db, await readOwnBook(context.db, caller.id)),
    }),
  )

  api.post(
    '/songbook/deletions/:id/undo',
    {
      config: HOSTS,
      schema: { summary: 'Undo a bulk deletion', params: idParams, response: { 200: doneReply } },
    },
    async ({ caller, params }) => {
      await undoChange(context, caller.id, { kind: 'deletion', id: params.id })
      return DONE
    },
  )

  await importRoutes(api, context)
}
