import type { FastifyRequest } from 'fastify'
import { idParams } from '@domain/schemas/common'
import type { Context } from '../context'
import { HOSTS, type Api } from '../http/api'
import { asDownload } from '../http/transfers'
import { readOwnBook } from '../songbook/songbooks'
import { createDownloads, sendDownload } from './downloads'
import { readEdits } from './edits'
import { favouriteRoutes } from './favourites'
import { findVenueBook, type StoredBook } from './read-book'
import { editsQuery, editsReply, packedBookReply, songPageReply, songQuery } from './schemas'
import { createSearchableBooks, findSongs } from './song-search'

const DOWNLOADS_AT_ONCE = 8

export function browseRoutes(api: Api, context: Context): void {
  const { db } = context
  const searchable = createSearchableBooks(db)
  const downloads = createDownloads(db)

  /** A book is read in the same three ways by its host and through a venue. */
  const doors = [
    {
      path: '/songbook/songs',
      name: 'your songbook',
      config: HOSTS,
      schema: {},
      find: ({ caller }: FastifyRequest): Promise<StoredBook> => readOwnBook(db, caller.id),
    },
    {
      path: '/venues/:id/songs',
      name: "a venue's songbook",
      config: {},
      schema: { params: idParams },
      find: ({ caller, params }: FastifyRequest): Promise<StoredBook> =>
        findVenueBook(context, caller.id, (params as { id: string }).id),
    },
  ]

  for (const { path, name, config, schema, find } of doors) {
    api.get(
      path,
      {
        config,
        schema: {
          ...schema,
          summary: `Search ${name}, or list it from A to Z`,
          querystring: songQuery,
          response: { 200: songPageReply },
        },
      },
      async request => findSongs(await searchable.get(await find(request)), request.query),
    )

    api.get(
      `${path}/packed`,
      {
        ...asDownload(DOWNLOADS_AT_ONCE),
        config,
        schema: { ...schema, summary: `Download ${name}`, response: { 200: packedBookReply } },
      },
      async (request, reply) => sendDownload(reply, await downloads.get(await find(request))),
    )

    api.get(
      `${path}/edits`,
      {
        config,
        schema: {
          ...schema,
          summary: `What has changed in ${name} since a download`,
          querystring: editsQuery,
          response: { 200: editsReply },
        },
      },
      async request => ({ edits: await readEdits(db, await find(request), request.query.since) }),
    )
  }

  favouriteRoutes(api, context)
}
