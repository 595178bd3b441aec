import { Readable } from 'node:stream'
import Joi from 'joi'
import { FileProblem } from '@domain/csv/file-text'
import { idParams } from '@domain/schemas/common'
import { importQuerySchema } from '@domain/schemas/song'
import { describeSize } from '@domain/sizes'
import { MAX_IMPORT_ROWS } from '@domain/song'
import {
  MAX_IMPORT_BYTES,
  type ImportSummary,
  type LastImport,
  type PastImport,
  type SkippedRow,
} from '@domain/song-import'
import { counted } from '@domain/wording'
import type { Context } from '../context'
import { DONE, doneReply, HOSTS, instant, replySchema, type Api } from '../http/api'
import { Refusal } from '../http/refusal'
import { asDownload } from '../http/transfers'
import { exportBook } from './export'
import { importFile } from './import'
import { readOwnBook } from './songbooks'
import { undoChange } from './undo'
import { readLastImport } from './undo-log'

const EXPORTS_AT_ONCE = 2

const skippedRowReply = replySchema<SkippedRow>({
  row: Joi.number(),
  line: Joi.number(),
  text: Joi.string(),
  reason: Joi.string(),
})

const summaryReply = replySchema<ImportSummary>({
  imported: Joi.number(),
  duplicates: Joi.number(),
  rejected: Joi.array().items(skippedRowReply.optional()),
  duplicateRows: Joi.array().items(Joi.number()),
})

const lastImportReply = replySchema<LastImport>({
  import: replySchema<PastImport>({
    id: Joi.string(),
    fileName: Joi.string().allow(null),
    added: Joi.number(),
    removed: Joi.number(),
    recoded: Joi.number(),
    changedAt: instant,
  }).allow(null),
  songCount: Joi.number(),
})

function explain(error: Error & { code?: string }): Error {
  if (error instanceof FileProblem) {
    return new Refusal(error.code === 'too_many_rows' ? 413 : 400, error.code, error.message)
  }
  if (error.code !== 'FST_ERR_CTP_BODY_TOO_LARGE') return error
  const limits = `${describeSize(MAX_IMPORT_BYTES)} and ${counted(MAX_IMPORT_ROWS, 'row')}`
  return new Refusal(
    413,
    'too_large',
    `One import takes at most ${limits}. Send the file in parts.`,
  )
}

/** In a scope of its own, since no other route takes a body as bytes. */
function addUploadRoute(api: Api, context: Context): void {
  // Programs label a CSV in many ways, so the bytes alone say whether it is one.
  api.removeAllContentTypeParsers()
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body))
  api.setErrorHandler((error: Error) => {
    throw explain(error)
  })
  api.post(
    '/songbook/import',
    {
      config: HOSTS,
      bodyLimit: MAX_IMPORT_BYTES,
      schema: {
        summary: 'Add the songs of a CSV file, sent as text/csv',
        querystring: importQuerySchema,
        response: { 200: summaryReply },
      },
    },
    ({ caller, body, query }) =>
      importFile(context, caller.id, Buffer.isBuffer(body) ? body : Buffer.alloc(0), query),
  )
}

export async function importRoutes(api: Api, context: Context): Promise<void> {
  await api.register(async scope => addUploadRoute(scope.withTypeProvider(), context))

  api.get(
    '/songbook/last-import',
    {
      config: HOSTS,
      schema: { summary: 'The import that can be undone', response: { 200: lastImportReply } },
    },
    async ({ caller }) => {
      const book = await readOwnBook(context.db, caller.id)
      return { import: await readLastImport(context.db, book), songCount: book.songCount }
    },
  )

  api.post(
    '/songbook/imports/:id/undo',
    {
      config: HOSTS,
      schema: { summary: 'Undo the last import', params: idParams, response: { 200: doneReply } },
    },
    async ({ caller, params }) => {
      await undoChange(context, caller.id, { kind: 'import', id: params.id })
      return DONE
    },
  )

  api.get(
    '/songbook/export',
    {
      ...asDownload(EXPORTS_AT_ONCE),
      config: HOSTS,
      schema: { summary: 'The whole songbook as text/csv', response: { 200: Joi.string() } },
    },
    async ({ caller }, reply) => {
      const book = await readOwnBook(context.db, caller.id)
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', 'attachment; filename="songbook.csv"')
        .send(Readable.from(exportBook(context.db, book.id), { objectMode: false }))
    },
  )
}
