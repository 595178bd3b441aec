import Joi from 'joi'
import { tidyingSchema } from '@domain/schemas/tidying'
import { MB } from '@domain/sizes'
import type { PastTidying, TidyingCounts } from '@domain/tidying'
import { instant, listOf, replySchema } from '../http/api'
import { defineRoutes } from '../http/routes'
import { readOwnBook } from './songbooks'
import { tidyBook } from './tidy'
import { undoChange } from './undo'
import { readTidyings } from './undo-log'

const counts = { renamed: Joi.number(), merged: Joi.number() }

export const tidyRoutes = defineRoutes(context => ({
  'POST /songbook/tidyings': {
    summary: 'Rename artists, and merge songs that are one',
    access: 'host',
    rateLimit: 'imports',
    options: { bodyLimit: MB },
    body: tidyingSchema,
    reply: replySchema<TidyingCounts>(counts),
    handle: ({ caller, body }) => tidyBook(context, caller.id, body),
  },
  'GET /songbook/tidyings': {
    summary: 'The renames and merges that can be undone, latest first',
    access: 'host',
    reply: listOf(replySchema<PastTidying>({ id: Joi.string(), ...counts, changedAt: instant })),
    handle: async ({ caller }) => ({
      items: await readTidyings(context.db, await readOwnBook(context.db, caller.id)),
    }),
  },
  'POST /songbook/tidyings/:id/undo': {
    summary: 'Undo renames and merges',
    access: 'host',
    handle: ({ caller, params }) =>
      undoChange(context, caller.id, { kind: 'tidying', id: params.id }),
  },
}))
