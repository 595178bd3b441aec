import Joi from 'joi'
import type { VenuePreview } from '@domain/account'
import { identifier } from '@domain/schemas/common'
import { latitude, longitude, venueChangeSchema, venueSchema } from '@domain/schemas/venue'
import { NEARBY_RADIUS_KM, type NearbyQuery, type NewVenue } from '@domain/venue'
import { listOf, mineFlag, replySchema } from '../http/api'
import { badInput, forbidden } from '../http/refusal'
import { defineRoutes } from '../http/routes'
import { lockVenueFor } from './lock'
import { readHostVenues, readVenue, readVenuesNear } from './read'
import { venueReply } from './replies'
import { changeVenue, createVenue, deleteVenue } from './write'

/** Half way round the Earth. */
const MAX_RADIUS_KM = 20_040

const listQuery = Joi.object<NearbyQuery & { mine?: boolean }, true>({
  mine: mineFlag,
  lat: latitude,
  lng: longitude,
  radiusKm: Joi.number().min(0).max(MAX_RADIUS_KM).unsafe().default(NEARBY_RADIUS_KM),
  next: Joi.number().integer().min(0).default(0),
})

export const venueRoutes = defineRoutes(context => ({
  'GET /auth/invitations/:id': {
    summary: "What a venue's link shows before joining",
    access: 'public',
    reply: replySchema<VenuePreview>({
      venueName: Joi.string(),
      hostName: Joi.string(),
      houseRules: Joi.string().optional(),
    }),
    async handle({ params }) {
      const { name, hostName, houseRules } = await readVenue(context, null, params.id)
      return { venueName: name, hostName, ...(houseRules && { houseRules }) }
    },
  },
  'GET /venues': {
    summary: "Venues near a place, nearest first, or the host's own",
    query: listQuery,
    reply: listOf(venueReply),
    async handle({ caller, query: { mine, lat, lng, radiusKm, next } }) {
      if (mine && caller.role !== 'host') throw forbidden('Only hosts have venues.')
      if (mine) return { items: await readHostVenues(context, caller.id) }
      if (lat === undefined || lng === undefined) throw badInput('Give lat and lng, or mine=1.')
      return readVenuesNear(context, { lat, lng }, radiusKm, next)
    },
  },
  'GET /venues/:id': {
    summary: 'A venue, with its hours and session',
    reply: venueReply,
    handle: ({ caller, params }) => readVenue(context, caller, params.id),
  },
  'POST /venues': {
    summary: 'Add a venue. One beyond the allowance is saved inactive',
    access: 'host',
    body: venueSchema.append<NewVenue>({ retryKey: identifier() }),
    reply: venueReply,
    async handle({ caller, body }) {
      const venueId = await context.command(command => createVenue(command, caller, body))
      return readVenue(context, caller, venueId)
    },
  },
  'PATCH /venues/:id': {
    summary: 'Change a venue',
    access: 'host',
    body: venueChangeSchema,
    reply: venueReply,
    async handle({ caller, params, body }) {
      await context.command(command => changeVenue(command, caller, params.id, body))
      return readVenue(context, caller, params.id)
    },
  },
  'DELETE /venues/:id': {
    summary: 'Delete a venue',
    access: 'host',
    command: async (command, { caller, params }) =>
      deleteVenue(command, await lockVenueFor(command, caller, params.id, 'manage')),
  },
}))
