import { randomBytes } from 'node:crypto'
import Joi from 'joi'
import { MAX_SONGS_AS_PARTNER, type PartnerInvitation } from '@domain/partner'
import { isLive, type CallAnswer, type SongRequest } from '@domain/request'
import type { Caller } from '../accounts'
import type { Command, Context } from '../db/context'
import type { Db } from '../db/store'
import { replySchema } from '../http/api'
import { conflict, notFound } from '../http/refusal'
import { defineRoutes } from '../http/routes'
import { readUpToDate } from '../venues'
import { refuseBlocked } from './blocks'
import { lockRequest, type LockedRequest } from './lock'
import { asSeenByPartner, presentPartner, UNLINKED } from './partners'
import { presentRequest } from './present'
import { requestReply } from './replies'
import { hasStatus, updateRequest } from './requests'
import type { RequestRow } from './tables'
import { tellNight, tellPatrons } from './tell'

const LIVE = hasStatus('pending', 'accepted', 'upnext')

async function save(
  command: Command,
  locked: LockedRequest,
  change: Partial<RequestRow>,
): Promise<RequestRow> {
  const saved = await updateRequest(command, locked.request.id, change)
  tellNight(command, locked)
  tellPatrons(command, [locked.request, saved])
  return saved
}

/** A link that is still unused is given again, so that showing it twice spoils neither copy. */
async function makeLink(command: Command, caller: Caller, requestId: string): Promise<string> {
  const locked = await lockRequest(command, requestId)
  const { request } = locked
  if (request.accountId !== caller.id) throw notFound('request')
  const partner = presentPartner(request)
  if (!partner) throw conflict('no_partner', 'Name your partner first.')
  if (!isLive(request.status)) throw conflict('too_late', 'This request is over.')
  if (request.partnerAccountId && partner.answer !== 'declined') {
    throw conflict('partner_joined', `${partner.name} has already joined.`)
  }
  if (request.partnerSecret && !partner.answer) return request.partnerSecret
  const partnerSecret = randomBytes(16).toString('hex')
  await save(command, locked, { ...UNLINKED, partnerSecret })
  return partnerSecret
}

const findLinked = (db: Db, secret: string): Promise<RequestRow | undefined> =>
  db
    .selectFrom('requests')
    .selectAll()
    .where('partnerSecret', '=', secret)
    .where(LIVE)
    .executeTakeFirst()

async function lockLinked(command: Command, secret: string): Promise<LockedRequest> {
  const unlocked = await findLinked(command.db, secret)
  const locked = unlocked && (await lockRequest(command, unlocked.id))
  if (locked?.request.partnerSecret !== secret || !isLive(locked.request.status)) {
    throw notFound('partnerLink')
  }
  return locked
}

async function readInvitation(context: Context, secret: string): Promise<PartnerInvitation> {
  const [row] = await readUpToDate(context, () =>
    context.db
      .selectFrom('requests')
      .innerJoin('sessions', 'sessions.id', 'requests.sessionId')
      .innerJoin('venues', 'venues.id', 'sessions.venueId')
      .selectAll('requests')
      .select(['sessions.venueId', 'venues.name as venueName', 'dueAt', 'advancedAt'])
      .where('partnerSecret', '=', secret)
      .where('partnerAnswer', 'is', null)
      .where(LIVE)
      .execute(),
  )
  if (!row) throw notFound('partnerLink')
  const { venueName, singerName, artist, title, keyChange } = row
  return { venueName, singerName, partnerName: presentPartner(row)!.name, artist, title, keyChange }
}

async function checkMayJoin(
  command: Command,
  locked: LockedRequest,
  caller: Caller,
): Promise<void> {
  const { venue, request } = locked
  if (request.partnerAnswer) throw notFound('partnerLink')
  if (request.accountId === caller.id) {
    throw conflict('own_request', 'This is your own request. The link is for your partner to open.')
  }
  await refuseBlocked(command, venue, caller)
  const joined = await command.db
    .selectFrom('requests')
    .select('id')
    .where('partnerAccountId', '=', caller.id)
    .where('sessionId', '=', request.sessionId)
    .where('partnerAnswer', '!=', 'declined')
    .where(LIVE)
    .execute()
  if (joined.length >= MAX_SONGS_AS_PARTNER) {
    throw conflict(
      'partner_limit',
      `You can be a partner on ${MAX_SONGS_AS_PARTNER} songs at a time.`,
    )
  }
}

async function join(command: Command, caller: Caller, secret: string): Promise<SongRequest> {
  const locked = await lockLinked(command, secret)
  let { request } = locked
  const isRetry = request.partnerAccountId === caller.id && request.partnerAnswer !== 'declined'
  if (!isRetry) {
    await checkMayJoin(command, locked, caller)
    request = await save(command, locked, { partnerAccountId: caller.id, partnerAnswer: 'joined' })
  }
  return asSeenByPartner(await presentRequest(command, locked.venue, request), caller.id)
}

async function decline(command: Command, secret: string): Promise<void> {
  const locked = await lockLinked(command, secret)
  const { partnerAnswer } = locked.request
  if (partnerAnswer === 'declined') return
  if (partnerAnswer) throw notFound('partnerLink')
  await save(command, locked, { partnerAnswer: 'declined' })
}

/** A partner can decline at any time, which ends their part and leaves the singer's turn alone. */
export async function answerAsPartner(
  command: Command,
  locked: LockedRequest,
  answer: CallAnswer,
): Promise<void> {
  const { status, partnerAnswer } = locked.request
  if (partnerAnswer === answer) return
  if (partnerAnswer === 'declined') throw notFound('request')
  if (answer === 'coming' && status !== 'upnext') {
    throw conflict('not_up_next', 'That turn is not up next.')
  }
  if (!isLive(status)) throw conflict('too_late', 'This request is over.')
  await save(command, locked, { partnerAnswer: answer })
}

/** A partner whose account is deleted has declined. */
export async function withdrawPartner(command: Command, accountId: string): Promise<void> {
  const joined = await command.db
    .selectFrom('requests')
    .innerJoin('sessions', 'sessions.id', 'requests.sessionId')
    .select('requests.id')
    .where('partnerAccountId', '=', accountId)
    .where(LIVE)
    .orderBy('venueId')
    .execute()
  for (const { id } of joined) {
    await save(command, await lockRequest(command, id), { partnerAnswer: 'declined' })
  }
}

const invitationReply = replySchema<PartnerInvitation>({
  venueName: Joi.string(),
  singerName: Joi.string(),
  partnerName: Joi.string(),
  artist: Joi.string(),
  title: Joi.string(),
  keyChange: Joi.number().integer(),
})

export const partnerRoutes = defineRoutes(context => ({
  'POST /requests/:id/partner-link': {
    summary: "The secret of a link for the request's partner, which works once",
    reply: replySchema<{ secret: string }>({ secret: Joi.string() }),
    command: async (command, { caller, params }) => ({
      secret: await makeLink(command, caller, params.id),
    }),
  },
  'GET /partner-links/:id': {
    summary: "What an unused partner's link shows. The id is its secret",
    access: 'public',
    reply: invitationReply,
    handle: ({ params }) => readInvitation(context, params.id),
  },
  'POST /partner-links/:id/join': {
    summary: "Use a partner's link, to follow the request and get its call",
    reply: requestReply,
    command: (command, { caller, params }) => join(command, caller, params.id),
  },
  'POST /partner-links/:id/decline': {
    summary: "Use a partner's link to say no",
    access: 'public',
    command: (command, { params }) => decline(command, params.id),
  },
}))
