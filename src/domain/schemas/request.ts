import Joi from 'joi'
import { MAX_NAME_LENGTH } from '../account'
import { MAX_PLACES_LATER, type LaterInput, type SkipInput, type StepBackInput } from '../away'
import type { Move } from '../queue'
import {
  KEY_ANSWERS,
  MAX_KEY_CHANGE,
  MAX_NOTE_LENGTH,
  REQUEST_STATUSES,
  type CheckedRequest,
  type NotifyNextInput,
  type PutBackInput,
  type RequestChange,
  type SwapInput,
  type WalkUpInput,
} from '../request'
import { MAX_SONG_TEXT_LENGTH } from '../song'
import { identifier, typedLine, typedText } from './common'

const keyChange = Joi.number()
  .integer()
  .min(-MAX_KEY_CHANGE)
  .max(MAX_KEY_CHANGE)
  .label('Key change')
const note = typedText(MAX_NOTE_LENGTH).allow('').label('Note')
const singerName = typedLine(MAX_NAME_LENGTH).label('Singer name')
const partnerName = typedLine(MAX_NAME_LENGTH).allow('').label('Partner')
const code = typedText(MAX_SONG_TEXT_LENGTH).empty(['', null]).label('Version')
const shownSong = Joi.object({ artist: Joi.string().required(), title: Joi.string().required() })
const position = Joi.number().integer().min(1).empty(null).label('Position')
const clientId = Joi.string().uuid({ wrapper: false, separator: '-' }).required()

export const requestSchema = Joi.object<CheckedRequest, true>({
  id: clientId,
  sessionId: identifier().required(),
  songId: identifier().required(),
  code,
  keyChange: keyChange.default(0),
  note: note.empty(null).default(''),
  singerName,
  partnerName,
  shownSong,
  unlessAsked: Joi.boolean(),
})

export const walkUpSchema = requestSchema.append<WalkUpInput>({
  singerName: singerName.required(),
  patronId: identifier(),
})

export const requestChangeSchema = Joi.object<RequestChange, true>({
  status: Joi.string()
    .valid(...REQUEST_STATUSES)
    .empty(null)
    .label('Status'),
  reason: typedLine(MAX_NOTE_LENGTH).allow('', null).label('Reason'),
  shownName: typedText(MAX_NAME_LENGTH),
  shownPartner: typedText(MAX_NAME_LENGTH).allow(''),
  position,
  songId: identifier(),
  code,
  shownSong,
  keyChange,
  note,
  singerName,
  partnerName,
  keyAnswer: Joi.string().valid(...KEY_ANSWERS),
})

export const swapSchema = Joi.object<SwapInput, true>({
  requestIds: Joi.array().items(identifier()).length(2).unique().required(),
  firstId: identifier(),
})

export const putBackSchema = Joi.object<PutBackInput, true>({
  id: clientId,
  position,
  givesWayId: identifier().empty(null),
})

export const laterSchema = Joi.object<LaterInput, true>({
  places: Joi.number().integer().min(1).max(MAX_PLACES_LATER).required().label('Places'),
  id: clientId.optional(),
  othersOnly: Joi.boolean(),
})

export const stepBackSchema = Joi.object<StepBackInput, true>({
  id: clientId,
  away: Joi.boolean(),
  givesWayId: identifier().empty(null),
})

export const skipSchema = Joi.object<SkipInput, true>({ givesWayId: identifier().empty(null) })

export const moveSchema = Joi.object<Move, true>({
  position: position.default(1),
  aheadOf: identifier(),
  behind: identifier(),
}).oxor('aheadOf', 'behind')

export const reorderSchema = Joi.object<{ sessionId: string; requestIds: string[] }, true>({
  sessionId: identifier().required(),
  requestIds: Joi.array().items(identifier()).unique().required(),
})

export const notifyNextSchema = Joi.object<NotifyNextInput, true>({
  sessionId: identifier().required(),
  requestId: identifier().empty(null),
  sungRequestId: identifier().empty(null).when('onStage', { is: true, then: Joi.required() }),
  onStage: Joi.boolean().empty(null),
})
