import Joi from 'joi'
import {
  OUTCOMES,
  type NightRecord,
  type PastNight,
  type PastRequest,
  type Regular,
} from '@domain/past-night'
import { instant, listOf, replySchema } from '../http/api'
import { defineRoutes } from '../http/routes'
import { sessionReply } from '../venues'
import { readNightRecord, readPastNights, readRegulars, recordAsCsv } from './past-nights'

const count = Joi.number().integer().required()

const pastRequestReply = replySchema<PastRequest>({
  id: Joi.string(),
  patronId: Joi.string(),
  singerName: Joi.string().allow(''),
  partnerName: Joi.string().allow(null),
  artist: Joi.string().allow(''),
  title: Joi.string(),
  code: Joi.string().allow('', null),
  keyChange: Joi.number().integer(),
  outcome: Joi.string().valid(...OUTCOMES),
  requestedAt: instant,
  sungAt: instant.allow(null),
})

export const pastNightRoutes = defineRoutes(context => ({
  'GET /venues/:id/sessions': {
    summary: "A venue's past sessions, latest first",
    access: 'host',
    query: Joi.object<{ next: number }, true>({ next: Joi.number().integer().min(0).default(0) }),
    reply: listOf(sessionReply.append<PastNight>({ sung: count, missed: count })),
    handle: ({ caller, params, query }) => readPastNights(context, caller, params.id, query.next),
  },
  'GET /sessions/:id/record': {
    summary: 'Who sang what on a past night, and who missed out',
    access: 'host',
    reply: replySchema<NightRecord>({
      session: sessionReply,
      venueName: Joi.string(),
      requests: Joi.array().items(pastRequestReply.optional()),
    }),
    handle: async ({ caller, params }) =>
      (await readNightRecord(context, caller, params.id)).record,
  },
  'GET /sessions/:id/export': {
    summary: "A past night's requests as text/csv",
    access: 'host',
    reply: Joi.string(),
    async handle({ caller, params }, reply) {
      const { record, timezone } = await readNightRecord(context, caller, params.id)
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="night-${record.session.date}.csv"`)
        .send(recordAsCsv(record, timezone))
    },
  },
  'GET /sessions/:id/regulars': {
    summary: "Which of a session's singers have sung on earlier nights",
    access: 'staff',
    reply: listOf(
      replySchema<Regular>({ patronId: Joi.string(), nights: count, lastDate: Joi.string() }),
    ),
    handle: async ({ caller, params }) => ({
      items: await readRegulars(context, caller, params.id),
    }),
  },
}))
