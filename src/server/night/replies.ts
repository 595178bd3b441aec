import Joi from 'joi'
import type { Partner } from '@domain/partner'
import {
  KEY_ANSWERS,
  REQUEST_STATUSES,
  type BlockedPatron,
  type Call,
  type MissedCall,
  type PastSong,
  type Renaming,
  type Singer,
  type SongRepeat,
  type SongRequest,
} from '@domain/request'
import type { Opening, Tonight } from '@domain/venue'
import { instant, replySchema } from '../http/api'
import { obstacleReply, sessionReply } from '../venues'

const text = Joi.string().allow('')
const integer = Joi.number().integer()
const repeat = Joi.string().valid('queued', 'sung')
const editor = Joi.string().valid('patron', 'host')
const keyAnswer = Joi.string().valid(...KEY_ANSWERS)

const editOf = (from: Joi.Schema): Joi.ObjectSchema =>
  Joi.object({ from: from.required(), by: editor.required() })

export const waitFields = {
  expectedAt: instant.allow(null),
  shortestWaitSec: integer.allow(null),
  leadSec: integer.optional(),
  dropOutSec: integer.optional(),
  maySlip: Joi.boolean().optional(),
  closesAt: instant.optional(),
  turnsAhead: integer.optional(),
  utcOffsetMin: integer.optional(),
}

export const requestReply = replySchema<SongRequest>({
  id: text,
  sessionId: text,
  venueId: text,
  venueName: text,
  patronId: text,
  walkUp: Joi.boolean(),
  singerName: text,
  renamed: replySchema<Renaming>({
    from: text,
    by: editor,
    awaitsApproval: Joi.boolean(),
  }).allow(null),
  songId: text,
  songSnapshot: replySchema<SongRequest['songSnapshot']>({
    artist: text,
    title: text,
    code: text.allow(null),
  }),
  keyChange: integer,
  note: text,
  status: Joi.string().valid(...REQUEST_STATUSES),
  position: integer.allow(null),
  rejectReason: text.allow(null),
  cancelledBy: Joi.string().valid('patron', 'host', 'close', null),
  isNewSong: Joi.boolean(),
  createdAt: instant,
  updatedAt: instant,
  changedFrom: replySchema<{ keyChange: number; note: string }>({
    keyChange: integer,
    note: text,
  }).allow(null),
  repeat: repeat.allow(null),
  ...waitFields,
  call: replySchema<Call>({
    calledAt: instant,
    deliveredAt: instant.allow(null),
    answer: Joi.string().valid('coming', 'declined', null),
    ringsUntil: instant.allow(null),
    songAhead: Joi.boolean().optional(),
    breakEndsAt: instant.optional(),
  }).allow(null),
  onStage: Joi.boolean().optional(),
  onStageUntil: instant.optional(),
  away: Joi.boolean().optional(),
  missedCall: replySchema<MissedCall>({ calledAt: instant, putOffBy: editor }).optional(),
  laterId: text.optional(),
  edits: Joi.object({
    song: editOf(Joi.object({ artist: text.required(), title: text.required() })),
    keyChange: editOf(integer),
    note: editOf(text),
    partnerName: editOf(text),
  }).optional(),
  keyAnswer: keyAnswer.optional(),
  partner: replySchema<Partner>({
    name: text,
    approvedName: text.allow(null),
    answer: Joi.string().valid('joined', 'coming', 'declined', null),
  }).optional(),
  asPartner: Joi.boolean().optional(),
})

export const singerReply = replySchema<Singer>({
  patronId: text,
  singerName: text,
  walkUp: Joi.boolean(),
  requestCount: integer,
  sungCount: integer,
  away: Joi.boolean().optional(),
})

export const pastSongReply = replySchema<PastSong>({
  songId: text,
  artist: text,
  title: text,
  code: text.allow(null).optional(),
  keyChange: integer,
  requestedAt: instant,
  sung: Joi.object({ keyAnswer: keyAnswer.allow(null).required() }).optional(),
})

export const repeatReply = replySchema<SongRepeat>({
  songId: text,
  artist: text,
  title: text,
  repeat,
})

export const blockedReply = replySchema<BlockedPatron>({
  patronId: text,
  singerName: text,
  blockedAt: instant,
})

const openingReply = replySchema<Opening>({
  kind: Joi.string().valid('reopen', 'slot', 'one-off'),
  lastsMin: integer.allow(null),
  closes: Joi.string().allow(null),
}).allow(null)

export const tonightReply = replySchema<Tonight>({
  session: sessionReply.allow(null),
  next: sessionReply.allow(null),
  counts: replySchema<Tonight['counts']>({
    pending: integer,
    accepted: integer,
    upnext: integer,
    sung: integer,
  }),
  canReopen: Joi.boolean(),
  obstacle: obstacleReply,
  opening: openingReply,
  reopening: openingReply,
  opensAgainAt: instant.allow(null),
  changesAt: instant,
  restorable: integer,
})
