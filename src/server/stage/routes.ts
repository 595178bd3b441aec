import Joi from 'joi'
import { idParams } from '@domain/schemas/common'
import type { Stage, StageLink, StageTurn } from '@domain/stage'
import type { Context } from '../context'
import { HOSTS, instant, PUBLIC, replySchema, type Api } from '../http/api'
import { readStage } from './feed'
import { createStageLink, readStageLink, revokeStageLink } from './links'

const turnReply = replySchema<StageTurn>({
  singerName: Joi.string(),
  artist: Joi.string(),
  title: Joi.string(),
  expectedAt: instant.allow(null),
  shortestWaitSec: Joi.number().integer().allow(null),
})
const stageReply = replySchema<Stage>({
  venueId: Joi.string(),
  venueName: Joi.string(),
  takingRequests: Joi.boolean(),
  up: turnReply.allow(null),
  next: Joi.array().items(turnReply),
  later: Joi.number(),
})

const LINK_URL = '/venues/:id/stage-link'
const linkSchema = {
  params: idParams,
  response: { 200: replySchema<StageLink>({ stageKey: Joi.string().allow(null) }) },
}
const LINK_CHANGES = [
  ['POST', 'Give the venue a stage link, unless it has one', createStageLink],
  ['DELETE', "Revoke the venue's stage link", revokeStageLink],
] as const

export function stageRoutes(api: Api, context: Context): void {
  api.get(
    '/stage/:id',
    {
      config: PUBLIC,
      schema: {
        summary: 'What a stage screen shows. The id is the key from its link',
        params: idParams,
        response: { 200: stageReply },
      },
    },
    ({ params }) => readStage(context, params.id),
  )

  api.get(
    LINK_URL,
    { config: HOSTS, schema: { summary: "The venue's stage link", ...linkSchema } },
    ({ caller, params }) => readStageLink(context.db, caller.id, params.id),
  )

  for (const [method, summary, change] of LINK_CHANGES) {
    api.route({
      method,
      url: LINK_URL,
      config: HOSTS,
      schema: { summary, ...linkSchema },
      handler: ({ caller, params }) =>
        context.command(command => change(command, caller.id, params.id)),
    })
  }
}
