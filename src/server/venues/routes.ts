import Joi from 'joi'
import { identifier, idParams } from '@domain/schemas/common'
import {
  latitude,
  longitude,
  nightsQuerySchema,
  venueChangeSchema,
  venueSchema,
} from '@domain/schemas/venue'
import { NEARBY_RADIUS_KM, type NewVenue } from '@domain/venue'
import type { Context } from '../context'
import { DONE, doneReply, HOSTS, listOf, mineFlag, type Api } from '../http/api'
import { badInput, forbidden } from '../http/refusal'
import { lockOwnVenue } from '../sessions/lock'
import { comingNights } from './nights'
import { readHostVenues, readVenue, readVenuesNear } from './read'
import { nightReply, venueReply } from './replies'
import { changeVenue, createVenue, deleteVenue, skipNight } from './write'

/** Half way round the Earth. */
const MAX_RADIUS_KM = 20_040

const listQuery = Joi.object<
  { mine?: boolean; lat?: number; lng?: number; radiusKm: number; next: number },
  true
>({
  mine: mineFlag,
  lat: latitude,
  lng: longitude,
  radiusKm: Joi.number().min(0).max(MAX_RADIUS_KM).unsafe().default(NEARBY_RADIUS_KM),
  next: Joi.number().integer().min(0).default(0),
})

const skipParams = Joi.object<{ id: string; date: string }, true>({
  id: identifier().required(),
  date: Joi.string()
    .pattern(/^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/)
    .required()
    .messages({ 'string.pattern.base': 'Give the date as 2027-12-25.' }),
})

export function venueRoutes(api: Api, context: Context): void {
  const response = { 200: venueReply }

  api.get(
    '/venues',
    {
      schema: {
        summary: "Venues near a place, nearest first, or the host's own",
        querystring: listQuery,
        response: { 200: listOf(venueReply) },
      },
    },
    async ({ caller, query: { mine, lat, lng, radiusKm, next } }) => {
      if (mine && caller.role !== 'host') throw forbidden('Only hosts have venues.')
      if (mine) return { items: await readHostVenues(context, caller.id) }
      if (lat === undefined || lng === undefined) throw badInput('Give lat and lng, or mine=1.')
      return readVenuesNear(context, { lat, lng }, radiusKm, next)
    },
  )

  api.get(
    '/venues/:id',
    { schema: { summary: 'A venue, with its hours and session', params: idParams, response } },
    ({ caller, params }) => readVenue(context, caller.id, params.id),
  )

  api.post(
    '/venues',
    {
      config: HOSTS,
      schema: {
        summary: 'Add a venue. One beyond the allowance is saved inactive',
        body: venueSchema.append<NewVenue>({ retryKey: identifier() }),
        response,
      },
    },
    async ({ caller, body }) => {
      const venueId = await context.command(command => createVenue(command, caller.id, body))
      return readVenue(context, caller.id, venueId)
    },
  )

  api.patch(
    '/venues/:id',
    {
      config: HOSTS,
      schema: { summary: 'Change a venue', params: idParams, body: venueChangeSchema, response },
    },
    async ({ caller, params, body }) => {
      await context.command(command => changeVenue(command, caller.id, params.id, body))
      return readVenue(context, caller.id, params.id)
    },
  )

  api.delete(
    '/venues/:id',
    {
      config: HOSTS,
      schema: { summary: 'Delete a venue', params: idParams, response: { 200: doneReply } },
    },
    ({ caller, params }) =>
      context.command(async command => {
        await deleteVenue(command, await lockOwnVenue(command, caller.id, params.id))
        return DONE
      }),
  )

  for (const [method, summary] of [
    ['PUT', 'Skip the night of one date'],
    ['DELETE', 'Hold a skipped night after all'],
  ] as const) {
    api.route({
      method,
      url: '/venues/:id/skips/:date',
      config: HOSTS,
      schema: { summary, params: skipParams, response },
      async handler({ caller, params }) {
        await context.command(async command => {
          const venue = await lockOwnVenue(command, caller.id, params.id)
          await skipNight(command, venue, params.date, method === 'PUT')
        })
        return readVenue(context, caller.id, params.id)
      },
    })
  }

  api.post(
    '/nights',
    {
      config: HOSTS,
      schema: {
        summary: 'The next nights that some weekly hours give. Nothing is stored',
        body: nightsQuerySchema,
        response: { 200: listOf(nightReply) },
      },
    },
    async ({ body }) => ({ items: comingNights(body, context.now()) }),
  )
}
