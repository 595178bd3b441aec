import { chunksOf } from '@domain/arrays'
import {
  MESSAGE_LIFETIME,
  type MessageInput,
  type MessageReceipt,
  type Reach,
  type SentMessage,
  type SingerReach,
} from '@domain/call'
import { toInstant } from '@domain/time'
import type { Command, Reader } from '../db/context'
import { conflict, notFound } from '../http/refusal'
import { readPresence } from '../live/presence'
import { userTopic } from '../live/topics'
import type { Actor, VenueRef } from '../venues'
import { lockNightFor } from './lock'

const ROWS_PER_INSERT = 1000

/** Everyone with an account who has asked for a song in the session, and is not blocked. */
export async function readReach(
  { db, now }: Reader,
  venue: VenueRef,
  sessionId: string,
): Promise<SingerReach[]> {
  const singers = await db
    .selectFrom('requests')
    .select('patronId')
    .distinct()
    .where('sessionId', '=', sessionId)
    .where('accountId', 'is not', null)
    .where(
      'patronId',
      'not in',
      db.selectFrom('blocks').select('patronId').where('hostId', '=', venue.hostId),
    )
    .execute()
  const accountIds = singers.map(({ patronId }) => patronId)
  const present = await readPresence(db, now, accountIds)
  return accountIds.map(patronId => ({ patronId, reach: present.get(patronId) ?? 'away' }))
}

const receiptFor = (reaches: (Reach | undefined)[]): MessageReceipt => ({
  recipients: reaches.length,
  reachable: reaches.filter(reach => reach === 'reachable').length,
})

export async function sendMessage(
  command: Command,
  actor: Actor,
  sessionId: string,
  { id, text, patronId }: MessageInput,
): Promise<MessageReceipt> {
  const { db, now, tell } = command
  const { venue } = await lockNightFor(command, actor, sessionId)
  const singers = await readReach(command, venue, sessionId)
  const recipients = singers.filter(singer => (patronId ?? singer.patronId) === singer.patronId)
  if (recipients.length === 0) {
    throw patronId ? notFound('singer') : conflict('no_singers', 'No singer tonight has a phone.')
  }

  await db
    .deleteFrom('messages')
    .where('sessionId', '=', sessionId)
    .where('sentAt', '<', command.expiredBefore(MESSAGE_LIFETIME))
    .execute()
  const rows = recipients.map(to => ({ accountId: to.patronId, id, sessionId, text, sentAt: now }))
  const message = { id, venueName: venue.name, text, sentAt: toInstant(now) }
  for (const chunk of chunksOf(rows, ROWS_PER_INSERT)) {
    const added = await db
      .insertInto('messages')
      .values(chunk)
      .onConflict(retry => retry.doNothing())
      .returning('accountId')
      .execute()
    for (const { accountId } of added) {
      tell(userTopic(accountId), { type: 'message', message })
    }
  }
  return receiptFor(recipients.map(({ reach }) => reach))
}

/** The messages that a singer could still be sent on coming back, and who is in reach now. */
export async function readSentMessages(
  { db, now }: Reader,
  sessionId: string,
): Promise<SentMessage[]> {
  const rows = await db
    .selectFrom('messages')
    .select(['id', 'accountId'])
    .where('sessionId', '=', sessionId)
    .where('sentAt', '>', now - MESSAGE_LIFETIME)
    .orderBy('sentAt')
    .execute()
  const present = await readPresence(db, now, [...new Set(rows.map(row => row.accountId))])
  return [...new Set(rows.map(row => row.id))].map(id => ({
    id,
    ...receiptFor(rows.filter(row => row.id === id).map(row => present.get(row.accountId))),
  }))
}
