import Joi from 'joi'
import type { Helper, HelperInvitation } from '@domain/helper'
import { identifier } from '@domain/schemas/common'
import { readerOf } from '../db/context'
import { instant, listOf, replySchema } from '../http/api'
import { defineRoutes } from '../http/routes'
import {
  acceptInvitation,
  inviteHelper,
  readHelpers,
  revokeHelper,
  venuesHelpedBy,
} from './helpers'
import { lockVenueFor, readVenueFor } from './lock'
import { readHelpedVenues, readVenue } from './read'
import { venueReply } from './replies'

const helperReply = replySchema<Helper>({
  id: Joi.string(),
  name: Joi.string().allow('', null),
  invitedAt: instant,
  expiresAt: instant.allow(null),
  forNight: Joi.boolean(),
})

export const helperRoutes = defineRoutes(context => ({
  'GET /venues/:id/helpers': {
    summary: "A venue's helpers and open invitations",
    access: 'host',
    reply: listOf(helperReply),
    async handle({ caller, params }) {
      await readVenueFor(context, caller, params.id, 'manage')
      return { items: await readHelpers(readerOf(context), params.id) }
    },
  },
  'POST /venues/:id/helpers': {
    summary: "Invite someone to run the venue's nights. The code works once",
    access: 'host',
    body: Joi.object<{ forNight?: boolean }, true>({
      forNight: Joi.boolean().description("For the host's own phone, which helps for one night"),
    }),
    reply: replySchema<HelperInvitation>({ id: Joi.string(), code: Joi.string() }),
    command: async (command, { caller, params, body }) =>
      inviteHelper(
        command,
        await lockVenueFor(command, caller, params.id, 'manage'),
        body.forNight,
      ),
  },
  'DELETE /venues/:id/helpers/:helperId': {
    summary: 'Revoke a helper or an invitation, at once',
    access: 'host',
    params: Joi.object({ id: identifier().required(), helperId: identifier().required() }),
    async command(command, { caller, params }) {
      const venue = await lockVenueFor(command, caller, params.id, 'manage')
      await revokeHelper(command, venue, 'id', params.helperId, 'host')
    },
  },
  'POST /helpers/accept': {
    summary: 'Become a helper at the venue that gave out this code',
    body: Joi.object<{ code: string }, true>({ code: identifier().required().label('The code') }),
    reply: venueReply,
    async handle({ caller, body }) {
      const venueId = await context.command(command => acceptInvitation(command, caller, body.code))
      return readVenue(context, caller, venueId)
    },
  },
  'GET /helpers/venues': {
    summary: 'The venues where the caller is a helper',
    reply: listOf(venueReply),
    handle: async ({ caller }) => ({
      items: await readHelpedVenues(context, await venuesHelpedBy(context.db, caller.id)),
    }),
  },
  'DELETE /helpers/venues/:id': {
    summary: 'Stop helping at a venue',
    async command(command, { caller, params }) {
      const venue = await lockVenueFor(command, caller, params.id, 'runNights')
      await revokeHelper(command, venue, 'userId', caller.id)
    },
  },
}))
