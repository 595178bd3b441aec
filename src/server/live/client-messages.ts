import Joi from 'joi'
import { MAX_WATCHED_VENUES, type ClientMessage, type Hello, type Listening } from '@domain/events'
import { identifier } from '@domain/schemas/common'

const listening = Joi.object<Listening, true>({
  urgent: Joi.boolean().required(),
  canAlert: Joi.boolean().required(),
  venueIds: Joi.array().items(identifier()).max(MAX_WATCHED_VENUES).required(),
  mapArea: identifier(),
})

const hello = Joi.object({ token: identifier(), stageKey: identifier(), listening })
  .xor('token', 'stageKey')
  .unknown()

const message = Joi.alternatives(
  Joi.object({ type: Joi.valid('beat').required() }),
  Joi.object({ type: Joi.valid('listening').required(), listening: listening.required() }),
  Joi.object({
    type: Joi.valid('delivered').required(),
    requestId: identifier().required(),
    calledAt: Joi.string().isoDate().required(),
  }),
)

function read<Value>(schema: Joi.Schema, text: string): Value | null {
  try {
    return Joi.attempt(JSON.parse(text), schema) as Value
  } catch {
    return null
  }
}

const BEAT: ClientMessage = { type: 'beat' }
const BEAT_TEXT = JSON.stringify(BEAT)

export const readHello = (text: string): Hello | null => read(hello, text)

/** Nearly every message is a beat, which needs no parsing. */
export const readMessage = (text: string): ClientMessage | null =>
  text === BEAT_TEXT ? BEAT : read(message, text)
