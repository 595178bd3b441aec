import Joi from 'joi'
import {
  makersSchema,
  songChangeSchema,
  songDeletionSchema,
  songSchema,
} from '@domain/schemas/song'
import { MAX_SONGS_A_DELETE, type PastDeletion } from '@domain/song-import'
import { instant, listOf, replySchema } from '../http/api'
import { defineRoutes } from '../http/routes'
import { orderMakers } from './makers'
import { songReply, toSong } from './song-reply'
import { makersOf, readOwnBook } from './songbooks'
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

export const songRoutes = defineRoutes(context => ({
  'POST /songbook/songs': {
    summary: 'Add a song',
    access: 'host',
    body: songSchema,
    reply: songReply,
    command: (command, { caller, body }) => addSong(command, caller.id, body).then(toSong),
  },
  'PATCH /songbook/songs/:id': {
    summary: 'Change a song',
    access: 'host',
    body: songChangeSchema,
    reply: songReply,
    command: (command, { caller, params, body }) =>
      changeSong(command, caller.id, params.id, body).then(toSong),
  },
  'DELETE /songbook/songs/:id': {
    summary: 'Delete a song',
    access: 'host',
    reply: songReply,
    command: (command, { caller, params }) =>
      deleteSong(command, caller.id, params.id).then(toSong),
  },
  'POST /songbook/songs/delete': {
    summary: 'Delete many songs',
    access: 'host',
    options: { bodyLimit: MAX_SONGS_A_DELETE * BYTES_AN_ID },
    body: songDeletionSchema,
    reply: replySchema<{ deleted: number }>({ deleted: Joi.number() }),
    handle: async ({ caller, body }) => ({
      deleted: await deleteSongs(context, caller.id, body),
    }),
  },
  'GET /songbook/makers': {
    summary: 'Your makers by code prefix, the preferred one first',
    access: 'host',
    reply: replySchema<{ makers: string[] }>({ makers: Joi.array().items(Joi.string()) }),
    handle: async ({ caller }) => ({ makers: makersOf(await readOwnBook(context.db, caller.id)) }),
  },
  'PUT /songbook/makers': {
    summary: "Order your makers, and with them every song's versions",
    access: 'host',
    rateLimit: 'imports',
    body: makersSchema,
    handle: ({ caller, body }) => orderMakers(context, caller.id, body.makers),
  },
  'GET /songbook/deletions': {
    summary: 'The bulk deletions that can be undone, latest first',
    access: 'host',
    reply: listOf(deletionReply),
    handle: async ({ caller }) => ({
      items: await readDeletions(context.db, await readOwnBook(context.db, caller.id)),
    }),
  },
  'POST /songbook/deletions/:id/undo': {
    summary: 'Undo a bulk deletion',
    access: 'host',
    handle: ({ caller, params }) =>
      undoChange(context, caller.id, { kind: 'deletion', id: params.id }),
  },
}))
