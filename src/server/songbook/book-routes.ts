import Joi from 'joi'
import { identifier } from '@domain/schemas/common'
import type { BookEdits, PackedBook, PackedSongs } from '@domain/search/pack'
import { MAX_QUERY_LENGTH } from '@domain/search/query'
import type { SongPage, SongQuery } from '@domain/song'
import { replySchema } from '../http/api'
import { defineRoutes } from '../http/routes'
import { asDownload } from '../http/transfers'
import { createDownloads, sendDownload } from './downloads'
import { readEdits } from './edits'
import { findVenueBook } from './read-book'
import { songReply } from './song-reply'
import { findOwnSongs, findVenueSongs, searchableBooks } from './song-search'
import { readOwnBook } from './songbooks'

const SEARCH_PAGE = 25
const LIST_PAGE = 200
const LARGEST_PAGE = 1000

const songQuery = Joi.object<SongQuery, true>({
  q: Joi.string().allow('').max(MAX_QUERY_LENGTH).default('').label('The search'),
  limit: Joi.number()
    .integer()
    .min(0)
    .empty('')
    .default(({ q: query }: SongQuery) => (query.trim() ? SEARCH_PAGE : LIST_PAGE))
    .custom((limit: number) => Math.min(limit, LARGEST_PAGE))
    .description(
      `${SEARCH_PAGE} for a search and ${LIST_PAGE} otherwise. At most ${LARGEST_PAGE} are sent.`,
    ),
  next: Joi.number().integer().min(0).default(0).description('From the page before.'),
})

const songPageReply = replySchema<SongPage>({
  items: Joi.array().items(songReply.optional()),
  total: Joi.number(),
  next: Joi.string().optional(),
})

const texts = Joi.array().items(Joi.string().allow(''))
const numbers = Joi.array().items(Joi.number())
const packedColumns = {
  artists: texts,
  artistRuns: numbers,
  titles: texts,
  codes: texts,
  numberSteps: numbers,
  dateNumbers: numbers,
  dates: numbers,
  otherCodes: texts.optional(),
  years: numbers.optional(),
  tags: numbers.optional(),
  tagSets: texts.optional(),
}

const packedBookReply = replySchema<PackedBook>({
  songbookId: Joi.string(),
  edition: Joi.string(),
  ...packedColumns,
})

const editsQuery = Joi.object<{ since: string }, true>({
  since: identifier().required().description("The download's edition."),
})

const editsReply = replySchema<{ edits: BookEdits | null }>({
  edits: replySchema<BookEdits>({
    edition: Joi.string(),
    numbers,
    songs: replySchema<PackedSongs>(packedColumns),
  })
    .allow(null)
    .description('Null when the book must be downloaded again.'),
})

const DOWNLOADS_AT_ONCE = 8

/** A book is read in the same three ways by its host and through a venue. */
export const bookRoutes = defineRoutes(context => {
  const { db } = context
  const searchable = searchableBooks(db)
  const downloads = createDownloads(db)
  const search = { query: songQuery, reply: songPageReply }
  const edits = { query: editsQuery, reply: editsReply }

  return {
    'GET /songbook/songs': {
      summary: 'Search your songbook, or list it from A to Z',
      access: 'host',
      ...search,
      handle: async ({ caller, query }) =>
        findOwnSongs(await searchable.get(await readOwnBook(db, caller.id)), query),
    },
    'GET /songbook/songs/packed': {
      summary: 'Download your songbook',
      access: 'host',
      options: asDownload(DOWNLOADS_AT_ONCE),
      reply: packedBookReply,
      handle: async ({ caller }, reply) =>
        sendDownload(reply, await downloads.get(await readOwnBook(db, caller.id))),
    },
    'GET /songbook/songs/edits': {
      summary: 'What has changed in your songbook since a download',
      access: 'host',
      ...edits,
      handle: async ({ caller, query }) => ({
        edits: await readEdits(db, await readOwnBook(db, caller.id), query.since),
      }),
    },
    'GET /venues/:id/songs': {
      summary: "Search a venue's songbook, or list it from A to Z",
      ...search,
      handle: async ({ caller, params, query }) =>
        findVenueSongs(db, await findVenueBook(context, caller, params.id), query),
    },
    'GET /venues/:id/songs/packed': {
      summary: "Download a venue's songbook",
      options: asDownload(DOWNLOADS_AT_ONCE),
      reply: packedBookReply,
      handle: async ({ caller, params }, reply) =>
        sendDownload(reply, await downloads.get(await findVenueBook(context, caller, params.id))),
    },
    'GET /venues/:id/songs/edits': {
      summary: "What has changed in a venue's songbook since a download",
      ...edits,
      handle: async ({ caller, params, query }) => ({
        edits: await readEdits(db, await findVenueBook(context, caller, params.id), query.since),
      }),
    },
  }
})
