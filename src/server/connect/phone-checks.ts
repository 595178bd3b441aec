// The host shows a code, a phone that opens it reports what works, and the host's screen reads that.
import { randomUUID } from 'node:crypto'
import Joi from 'joi'
import { FINDINGS, type PhoneCheck, type PhoneReport } from '@domain/phone-check'
import { lockUser } from '../accounts'
import type { Command } from '../db/context'
import { replySchema } from '../http/api'
import { notFound } from '../http/refusal'
import { defineRoutes } from '../http/routes'

const MAX_CHECKS_A_HOST = 5

async function startCheck(command: Command, hostId: string): Promise<PhoneCheck> {
  const { db, now } = command
  await lockUser(command, hostId)
  const earlier = await db
    .selectFrom('phoneChecks')
    .select('id')
    .where('hostId', '=', hostId)
    .orderBy('createdAt', 'desc')
    .execute()
  for (const { id } of earlier.slice(MAX_CHECKS_A_HOST - 1))
    await db.deleteFrom('phoneChecks').where('id', '=', id).execute()

  const check = { id: randomUUID(), report: null }
  await db
    .insertInto('phoneChecks')
    .values({ ...check, hostId, createdAt: now })
    .execute()
  return check
}

const oneOf = (findings: readonly string[]): Joi.StringSchema =>
  Joi.string()
    .valid(...findings)
    .required()

const reportSchema = Joi.object<PhoneReport, true>({
  live: oneOf(FINDINGS.live),
  notifications: oneOf(FINDINGS.notifications),
  location: oneOf(FINDINGS.location),
})
const checkReply = replySchema<PhoneCheck>({ id: Joi.string(), report: reportSchema.allow(null) })

export const phoneCheckRoutes = defineRoutes(context => ({
  'POST /phone-checks': {
    summary: `Start a test of whether phones connect. A host keeps their newest ${MAX_CHECKS_A_HOST}`,
    access: 'host',
    reply: checkReply,
    command: (command, { caller }) => startCheck(command, caller.id),
  },
  'GET /phone-checks/:id': {
    summary: 'What the latest phone to open the test reported',
    access: 'host',
    reply: checkReply,
    async handle({ caller, params: { id } }) {
      const { report } = await context.db
        .selectFrom('phoneChecks')
        .select('report')
        .where('id', '=', id)
        .where('hostId', '=', caller.id)
        .executeTakeFirstOrThrow(() => notFound('phoneCheck'))
      return { id, report: report === null ? null : JSON.parse(report) }
    },
  },
  'PUT /phone-checks/:id': {
    summary: 'Report what works from this phone',
    access: 'public',
    body: reportSchema,
    command: ({ db }, { params, body }) =>
      db
        .updateTable('phoneChecks')
        .set({ report: JSON.stringify(body) })
        .where('id', '=', params.id)
        .returning('id')
        .executeTakeFirstOrThrow(() => notFound('phoneCheck')),
  },
}))
