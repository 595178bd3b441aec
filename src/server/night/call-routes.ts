import Joi from 'joi'
import {
  MAX_MESSAGE_LENGTH,
  type MessageInput,
  type MessageReceipt,
  type SentMessage,
  type SingerReach,
} from '@domain/call'
import type { CallAnswer } from '@domain/request'
import { identifier, typedLine } from '@domain/schemas/common'
import { readerOf } from '../db/context'
import { instant, listOf, replySchema } from '../http/api'
import { notFound } from '../http/refusal'
import { defineRoutes } from '../http/routes'
import { answerCall, callAgain, markDelivered } from './calls'
import { readNightFor } from './lock'
import { readReach, readSentMessages, sendMessage } from './messages'
import { findRequest } from './requests'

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

export const callRoutes = defineRoutes(context => ({
  'POST /requests/:id/delivered': {
    summary: "Say that one of the singer's devices showed the call",
    body: deliveredInput,
    async handle({ caller, params, body: { calledAt } }) {
      const request = await findRequest(context.db, params.id)
      // The host's marks are about the singer, whose turn it is.
      if (request?.partnerAccountId === caller.id) return
      if (request?.accountId !== caller.id) throw notFound('request')
      await context.command(command =>
        markDelivered(command, caller.id, { requestId: params.id, calledAt }),
      )
    },
  },
  'POST /requests/:id/answer': {
    summary: 'Answer the up-next call. A partner may decline before it too',
    body: answerInput,
    command: (command, { caller, params, body }) =>
      answerCall(command, caller.id, params.id, body.answer),
  },
  'POST /requests/:id/call-again': {
    summary: 'Call the singer who is up next again',
    access: 'staff',
    command: (command, { caller, params }) => callAgain(command, caller, params.id),
  },
  'GET /sessions/:id/reach': {
    summary: "Which of the session's singers a call would reach now",
    access: 'staff',
    reply: listOf(reachReply),
    async handle({ caller, params }) {
      const venue = await readNightFor(context, caller, params.id)
      return { items: await readReach(readerOf(context), venue, params.id) }
    },
  },
  'GET /sessions/:id/messages': {
    summary: 'Which messages were sent in the last 15 minutes',
    access: 'staff',
    reply: listOf(sentMessageReply),
    async handle({ caller, params }) {
      await readNightFor(context, caller, params.id)
      return { items: await readSentMessages(readerOf(context), params.id) }
    },
  },
  'POST /sessions/:id/messages': {
    summary: "Send a short message to one of the session's singers, or to all",
    access: 'staff',
    body: messageInput,
    reply: receiptReply,
    command: (command, { caller, params, body }) => sendMessage(command, caller, params.id, body),
  },
}))
