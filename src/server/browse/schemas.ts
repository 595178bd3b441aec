import Joi from 'joi'
import { identifier } from '@domain/schemas/common'
import type { BookEdits, PackedBook, PackedSongs } from '@domain/search/pack'
import { MAX_QUERY_LENGTH } from '@domain/search/query'
import { replySchema } from '../http/api'
import { songReply } from '../songbook/song-reply'
import type { SongPage, SongQuery } from './song-search'

const SEARCH_PAGE = 25
const LIST_PAGE = 200
const LARGEST_PAGE = 1000

export const songQuery = Joi.object<SongQuery, true>({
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

export const songPageReply = replySchema<SongPage>({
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
}

export const packedBookReply = replySchema<PackedBook>({
  songbookId: Joi.string(),
  edition: Joi.string(),
  ...packedColumns,
})

export const editsQuery = Joi.object<{ since: string }, true>({
  since: identifier().required().description("The download's edition."),
})

export const editsReply = replySchema<{ edits: BookEdits | null }>({
  edits: replySchema<BookEdits>({
    edition: Joi.string(),
    numbers,
    songs: replySchema<PackedSongs>(packedColumns),
  })
    .allow(null)
    .description('Null when the book must be downloaded again.'),
})
