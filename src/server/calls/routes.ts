import Joi from 'joi'
import {
  MAX_MESSAGE_LENGTH,
  type Device,
  type MessageInput,
  type MessageReceipt,
  type SentMessage,
  type SingerReach,
} from '@domain/call'
import type { CallAnswer } from '@domain/request'
import { identifier, idParams, typedLine, typedText } from '@domain/schemas/common'
import type { Context } from '../context'
import { DONE, doneReply, HOSTS, instant, listOf, replySchema, type Api } from '../http/api'
import { notFound } from '../http/refusal'
import { ownVenueOfSession } from '../requests/lists'
import { findRequest } from '../requests/rows'
import { answerCall, callAgain, markDelivered } from './delivery'
import { readReach, readSentMessages, sendMessage } from './singers'

const deviceInput = Joi.object<Device, true>({
  pushId: typedText(1000).required(),
  platform: typedText(30).required(),
})
const deliveredInput = Joi.object<{ calledAt: string }, true>({ calledAt: instant.required() })
const answerInput = Joi.object<{ answer: CallAnswer }, true>({
  answer: Joi.string().valid('coming', 'declined').required(),
})
const messageInput = Joi.object<MessageInput, true>({
  id: identifier().required(),
  text: typedLine(MAX_MESSAGE_LENGTH).label('The message').required(),
  patronId: identifier(),
})

const reachReply = replySchema<SingerReach>({
  patronId: Joi.string(),
  reach: Joi.string().valid('reachable', 'muted', 'away'),
})
const receipt = { recipients: Joi.number(), reachable: Joi.number() }
const receiptReply = replySchema<MessageReceipt>(receipt)
const sentMessageReply = replySchema<SentMessage>({ id: Joi.string(), ...receipt })
const response = { 200: doneReply }

export function callRoutes(api: Api, context: Context): void {
  api.post(
    '/devices',
    { schema: { summary: 'Register this device until it signs out', body: deviceInput, response } },
    async ({ caller, body }) => {
      await context.command(({ db }) =>
        db
          .insertInto('devices')
          .columns(['tokenHash', 'userId', 'pushId', 'platform'])
          // From the token's row, so that a sign-out at the same moment leaves nothing to insert.
          .expression(({ selectFrom, val }) =>
            selectFrom('tokens')
              .select(['hash', 'userId', val(body.pushId).as('id'), val(body.platform).as('os')])
              .where('hash', '=', caller.tokenHash),
          )
          .onConflict(known => known.column('tokenHash').doUpdateSet(body))
          .execute(),
      )
      return DONE
    },
  )

  api.post(
    '/requests/:id/delivered',
    {
      schema: {
        summary: "Say that one of the singer's devices showed the call",
        params: idParams,
        body: deliveredInput,
        response,
      },
    },
    async ({ caller, params, body }) => {
      const { calledAt } = body
      const request = await findRequest(context.db, params.id)
      if (request?.accountId !== caller.id) throw notFound('request')
      await context.command(command =>
        markDelivered(command, caller.id, { requestId: params.id, calledAt }),
      )
      return DONE
    },
  )

  api.post(
    '/requests/:id/answer',
    {
      schema: { summary: 'Answer the up-next call', params: idParams, body: answerInput, response },
    },
    async ({ caller, params, body }) => {
      await context.command(command => answerCall(command, caller.id, params.id, body.answer))
      return DONE
    },
  )

  api.post(
    '/requests/:id/call-again',
    {
      config: HOSTS,
      schema: { summary: 'Call the singer who is up next again', params: idParams, response },
    },
    async ({ caller, params }) => {
      await context.command(command => callAgain(command, caller.id, params.id))
      return DONE
    },
  )

  api.get(
    '/sessions/:id/reach',
    {
      config: HOSTS,
      schema: {
        summary: "Which of the session's singers a call would reach now",
        params: idParams,
        response: { 200: listOf(reachReply) },
      },
    },
    async ({ caller, params }) => {
      await ownVenueOfSession(context, caller.id, params.id)
      const reading = { db: context.db, now: context.now() }
      return { items: await readReach(reading, caller.id, params.id) }
    },
  )

  api.get(
    '/sessions/:id/messages',
    {
      config: HOSTS,
      schema: {
        summary: 'Which messages were sent in the last 15 minutes',
        params: idParams,
        response: { 200: listOf(sentMessageReply) },
      },
    },
    async ({ caller, params }) => {
      await ownVenueOfSession(context, caller.id, params.id)
      return { items: await readSentMessages({ db: context.db, now: context.now() }, params.id) }
    },
  )

  api.post(
    '/sessions/:id/messages',
    {
      config: HOSTS,
      schema: {
        summary: "Send a short message to one of the session's singers, or to all",
        params: idParams,
        body: messageInput,
        response: { 200: receiptReply },
      },
    },
    ({ caller, params, body }) =>
      context.command(command => sendMessage(command, caller.id, params.id, body)),
  )
}
