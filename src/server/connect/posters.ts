// A poster's short address, and which address it was printed with.
import { randomInt } from 'node:crypto'
import type { FastifyReply, FastifyRequest } from 'fastify'
import Joi from 'joi'
import {
  plainShortCode,
  SHORT_CODE_ALPHABET,
  SHORT_CODE_LENGTH,
  type PosterRecord,
} from '@domain/poster'
import type { Command } from '../db/context'
import type { Db } from '../db/store'
import { replySchema, UNMETERED, type Api } from '../http/api'
import { notFound, Refusal } from '../http/refusal'
import { defineRoutes } from '../http/routes'
import { rootOf } from '../http/sub-path'
import { lockVenueFor, readVenue, readVenueFor, tellAtVenue, type VenueRow } from '../venues'

const newShortCode = (): string =>
  Array.from(
    { length: SHORT_CODE_LENGTH },
    () => SHORT_CODE_ALPHABET[randomInt(SHORT_CODE_ALPHABET.length)],
  ).join('')

const findPoster = (db: Db, venueId: string): Promise<PosterRecord | undefined> =>
  db
    .selectFrom('posters')
    .select(['shortCode', 'printedUrl'])
    .where('venueId', '=', venueId)
    .executeTakeFirst()

/** A locked venue's poster. Its code is drawn when first needed, and then never changes. */
async function posterOf({ db }: Command, venue: VenueRow): Promise<PosterRecord> {
  for (;;) {
    const poster = await findPoster(db, venue.id)
    if (poster) return poster
    await db
      .insertInto('posters')
      .values({ venueId: venue.id, shortCode: newShortCode(), printedUrl: null })
      .onConflict(taken => taken.doNothing())
      .execute()
  }
}

const posterReply = replySchema<PosterRecord>({
  shortCode: Joi.string(),
  printedUrl: Joi.string().allow(null),
})

export const posterRoutes = defineRoutes(context => ({
  'GET /venues/:id/poster': {
    summary: "The venue's short code, and the address that its poster was printed with",
    access: 'host',
    reply: posterReply,
    async handle({ caller, params }) {
      await readVenueFor(context, caller, params.id, 'manage')
      return (
        (await findPoster(context.db, params.id)) ??
        context.command(async command =>
          posterOf(command, await lockVenueFor(command, caller, params.id, 'manage')),
        )
      )
    },
  },
  'PUT /venues/:id/poster': {
    summary: 'Note the address that the poster is printed with',
    access: 'host',
    body: Joi.object<{ printedUrl: string }, true>({
      printedUrl: Joi.string()
        .uri({ scheme: ['http', 'https'] })
        .max(500)
        .required()
        .label('The address'),
    }),
    reply: posterReply,
    async command(command, { caller, params, body: { printedUrl } }) {
      const venue = await lockVenueFor(command, caller, params.id, 'manage')
      const { shortCode } = await posterOf(command, venue)
      await command.db
        .updateTable('posters')
        .set({ printedUrl })
        .where('venueId', '=', venue.id)
        .execute()
      tellAtVenue(command, venue, ['staff'], { type: 'venue', venueId: venue.id })
      return { shortCode, printedUrl }
    },
  },
  'GET /venues/:id/short-code': {
    summary: "The venue's short code, for a poster that is printed without signing in",
    access: 'public',
    reply: replySchema<{ shortCode: string | null }>({ shortCode: Joi.string().allow(null) }),
    async handle({ params }) {
      await readVenue(context, null, params.id)
      return { shortCode: (await findPoster(context.db, params.id))?.shortCode ?? null }
    },
  },
  'GET /short-codes/:id': {
    summary: 'The venue that a typed short code leads to',
    access: 'public',
    rateLimit: 'shortCodes',
    reply: replySchema<{ venueId: string }>({ venueId: Joi.string() }),
    async handle({ params }) {
      const poster = await context.db
        .selectFrom('posters')
        .select('venueId')
        .where('shortCode', '=', plainShortCode(params.id))
        .executeTakeFirstOrThrow(() => notFound('shortCode'))
      await readVenue(context, null, poster.venueId).catch((error: unknown) => {
        // A hidden venue's code is answered like one that does not exist.
        throw error instanceof Refusal && error.status === 404 ? notFound('shortCode') : error
      })
      return poster
    },
  },
}))

/** Leads what was typed to the app, which looks it up. A right code and a wrong one look alike here. */
export function serveShortAddresses(api: Api): void {
  const toApp = (
    request: FastifyRequest<{ Params: { '*'?: string } }>,
    reply: FastifyReply,
  ): FastifyReply =>
    reply.redirect(`${rootOf(request)}app/code/${plainShortCode(request.params['*'] ?? '')}`)
  for (const path of ['/j/*', '/J/*']) api.get(path, { config: UNMETERED }, toApp)
}
