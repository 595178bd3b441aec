import Joi from 'joi'
import type {
  AbsentSong,
  AbsentSongs,
  RejectedSong,
  Upload,
  UploadReview,
  Uploads,
  UploadSettings,
} from '@domain/song-upload'
import { readerOf, type Command } from '../../db/context'
import { instant, replySchema } from '../../http/api'
import { defineRoutes } from '../../http/routes'
import { userTopic } from '../../live/topics'
import { lockBook, readOwnBook } from '../songbooks'
import { readUploads, reviewUploads } from './review'

const uploadReply = replySchema<Upload>({
  rig: Joi.number(),
  importId: Joi.string(),
  state: Joi.string().valid('arriving', 'finished', 'cutShort', 'undone'),
  received: Joi.number(),
  added: Joi.number(),
  rejectedCount: Joi.number(),
  skippedCount: Joi.number(),
  notNew: Joi.boolean(),
  lastBatchAt: instant,
})

const name = { artist: Joi.string().allow(''), title: Joi.string().allow('') }

const absentReply = replySchema<AbsentSongs>({
  items: Joi.array().items(
    replySchema<AbsentSong>({
      id: Joi.string(),
      ...name,
      code: Joi.string().allow(null),
    }).optional(),
  ),
  total: Joi.number(),
})

const reviewReply = replySchema<UploadReview>({
  uploads: Joi.array().items(uploadReply.optional()),
  rejected: Joi.array().items(
    replySchema<RejectedSong>({ ...name, reason: Joi.string() }).optional(),
  ),
  missing: absentReply,
  unsure: absentReply,
})

async function saveSettings(
  command: Command,
  ownerId: string,
  { notNew }: UploadSettings,
): Promise<void> {
  await command.db
    .updateTable('songbooks')
    .set({ uploadsNotNew: notNew ? 1 : 0 })
    .where('hostId', '=', ownerId)
    .execute()
  command.tell(userTopic(ownerId), { type: 'uploads' })
}

async function forgetUpload(command: Command, ownerId: string, importId: string): Promise<void> {
  const book = await lockBook(command, ownerId)
  await command.db
    .deleteFrom('uploads')
    .where('songbookId', '=', book.id)
    .where('importId', '=', importId)
    .execute()
  command.tell(userTopic(ownerId), { type: 'uploads' })
}

export const uploadRoutes = defineRoutes(context => ({
  'GET /songbook/uploads': {
    summary: "Each rig's last upload from OpenKJ",
    access: 'host',
    reply: replySchema<Uploads>({
      items: Joi.array().items(uploadReply.optional()),
      notNew: Joi.boolean(),
    }),
    handle: async ({ caller }) =>
      readUploads(readerOf(context), await readOwnBook(context.db, caller.id)),
  },
  'PATCH /songbook/uploads': {
    summary: 'Say whether the songs of the next upload are new',
    access: 'host',
    body: Joi.object<UploadSettings, true>({ notNew: Joi.boolean().required() }),
    handle: ({ caller, body }) =>
      context.command(command => saveSettings(command, caller.id, body)),
  },
  'DELETE /songbook/uploads/:id': {
    summary: "Forget a rig's last upload, and keep its songs",
    access: 'host',
    handle: ({ caller, params }) =>
      context.command(command => forgetUpload(command, caller.id, params.id)),
  },
  'GET /songbook/upload-review': {
    summary: 'The rows that uploads had rejected, and the songs that no rig sent',
    access: 'host',
    rateLimit: 'imports',
    reply: reviewReply,
    handle: async ({ caller }) =>
      reviewUploads(readerOf(context), await readOwnBook(context.db, caller.id)),
  },
}))
