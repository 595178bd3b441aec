import type { UseQueryResult } from '@tanstack/react-query'
import type { PartnerInvitation } from '@domain/partner'
import type { SongRequest } from '@domain/request'
import { SECOND } from '@domain/time'
import { http } from '@app/api/client'
import { declareQuery, useDeclared } from '@app/api/declare-query'
import { useWrite, type Write } from '@app/api/write'
import { showInList } from '@app/requests/hooks'
import { requestKeys } from '@app/requests/keys'
import { declineInvitation, fetchPartnerInvitation, joinAsPartner, makePartnerLink } from './api'

/** Whoever holds a link is sent no events about it, so this asks. */
export const usePartnerInvitation = (secret: string): UseQueryResult<PartnerInvitation> =>
  useDeclared(
    declareQuery({
      key: requestKeys.partnerInvitation(secret),
      fetch: () => fetchPartnerInvitation(http, secret),
      refresh: { everyMs: 30 * SECOND },
      stored: false,
    }),
  )

/** Each of these calls can be made twice, so after a lost reply the user just tries again. */
const tryAgain = async (): Promise<undefined> => undefined

export const usePartnerLink = (requestId: string): Write<void, string> =>
  useWrite<void, string>(() => makePartnerLink(http, requestId), [], tryAgain)

export const useJoinAsPartner = (secret: string): Write<void, SongRequest> =>
  useWrite(async () => showInList(await joinAsPartner(http, secret)), [requestKeys.myRequests])

export const useDeclineInvitation = (secret: string): Write<void, unknown> =>
  useWrite(() => declineInvitation(http, secret))
