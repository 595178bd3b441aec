// A row's `partnerName` is always fit for the room to see, as its `singerName` is.
import type { Partner } from '@domain/partner'
import { approvedName, singerNameKey, type SongRequest } from '@domain/request'
import type { RequestRow } from './tables'

type Partnership = Pick<
  RequestRow,
  'partnerName' | 'proposedPartner' | 'partnerSecret' | 'partnerAccountId' | 'partnerAnswer'
>

export const UNLINKED = { partnerSecret: null, partnerAccountId: null, partnerAnswer: null }

export const partnershipOf = (row: RequestRow): Partnership => ({
  partnerName: row.partnerName,
  proposedPartner: row.proposedPartner,
  partnerSecret: row.partnerSecret,
  partnerAccountId: row.partnerAccountId,
  partnerAnswer: row.partnerAnswer,
})

/** "On my way" answers one call, and the next starts afresh. */
export const beforeCall = ({ partnerAnswer }: RequestRow): Partial<Partnership> => ({
  partnerAnswer: partnerAnswer === 'coming' ? 'joined' : partnerAnswer,
})

/**
 * What naming a partner changes in a row, or null for nothing. An empty name is no partner. A
 * singer who names somebody else ends the link, and a host who mends a name does not.
 */
export function namePartner(
  row: RequestRow,
  name: string,
  byHost: boolean,
): Partial<Partnership> | null {
  const latest = row.proposedPartner ?? row.partnerName ?? ''
  const approved = { partnerName: name || null, proposedPartner: null }
  if (name === latest) return byHost && row.proposedPartner ? approved : null

  const isSamePerson = name !== '' && (byHost || singerNameKey(name) === singerNameKey(latest))
  const needsApproval =
    !byHost && row.status !== 'pending' && name !== '' && name !== row.partnerName
  return {
    ...(!isSamePerson && UNLINKED),
    ...(needsApproval ? { proposedPartner: name } : approved),
  }
}

/** What to change in a row that the host accepts while their screen shows an earlier partner. */
export function holdUnseenPartner(row: RequestRow, shown: string): Partial<Partnership> | null {
  if (row.partnerName === null || row.partnerName === shown) return null
  return { partnerName: shown || null, proposedPartner: row.partnerName }
}

export function presentPartner(row: RequestRow): Partner | undefined {
  const name = row.proposedPartner ?? row.partnerName
  return name === null
    ? undefined
    : { name, approvedName: row.partnerName, answer: row.partnerAnswer }
}

/** The account whose devices are told of the request beside its singer's. */
export const linkedPartnerId = (row: RequestRow): string | null =>
  row.partnerAnswer === 'declined' ? null : row.partnerAccountId

/** A request without what is between its singer and the host, and with the partner's own answer. */
export const asSeenByPartner = (request: SongRequest, partnerId: string): SongRequest => ({
  ...request,
  asPartner: true,
  patronId: partnerId,
  singerName: approvedName(request),
  renamed: null,
  note: '',
  rejectReason: null,
  changedFrom: null,
  edits: undefined,
  keyAnswer: undefined,
  call: request.call && {
    ...request.call,
    deliveredAt: null,
    answer: request.partner?.answer === 'coming' ? 'coming' : null,
  },
})
