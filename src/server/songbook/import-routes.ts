import { Readable } from 'node:stream'
import Joi from 'joi'
import { FileProblem } from '@domain/csv/file-text'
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
import { instant, replySchema, type Api } from '../http/api'
import { Refusal } from '../http/refusal'
import { defineRoutes } from '../http/routes'
import { acceptGzip, asDownload } from '../http/transfers'
import { importFile } from './import'
import { exportBook } from './read-book'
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
    retagged: Joi.number().optional(),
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

/** Programs label a CSV in many ways, so the bytes alone say whether it is one. */
function takeBodyAsBytes(scope: Api): void {
  scope.removeAllContentTypeParsers()
  scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body))
  scope.setErrorHandler((error: Error) => {
    throw explain(error)
  })
}

export const importRoutes = defineRoutes(context => ({
  'POST /songbook/import': {
    summary: 'Add the songs of a CSV file, sent as text/csv',
    access: 'host',
    rateLimit: 'imports',
    options: { bodyLimit: MAX_IMPORT_BYTES, onRequest: acceptGzip },
    setUp: takeBodyAsBytes,
    query: importQuerySchema,
    reply: summaryReply,
    handle: ({ caller, body, query }) =>
      importFile(context, caller.id, Buffer.isBuffer(body) ? body : Buffer.alloc(0), query),
  },
  'GET /songbook/last-import': {
    summary: 'The import that can be undone',
    access: 'host',
    reply: lastImportReply,
    async handle({ caller }) {
      const book = await readOwnBook(context.db, caller.id)
      return { import: await readLastImport(context.db, book), songCount: book.songCount }
    },
  },
  'POST /songbook/imports/:id/undo': {
    summary: 'Undo the last import',
    access: 'host',
    handle: ({ caller, params }) =>
      undoChange(context, caller.id, { kind: 'import', id: params.id }),
  },
  'GET /songbook/export': {
    summary: 'The whole songbook as text/csv',
    access: 'host',
    options: asDownload(EXPORTS_AT_ONCE),
    reply: Joi.string(),
    async handle({ caller }, reply) {
      const book = await readOwnBook(context.db, caller.id)
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', 'attachment; filename="songbook.csv"')
        .send(Readable.from(exportBook(context.db, book), { objectMode: false }))
    },
  },
}))
