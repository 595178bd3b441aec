import type { UseQueryResult } from '@tanstack/react-query'
import { useState } from 'react'
import type { Helper, HelperInvitation } from '@domain/helper'
import { MINUTE } from '@domain/time'
import type { Venue } from '@domain/venue'
import { deleteAccount, fetchProfile, joinAsGuest } from '@app/account/api'
import { accountKeys } from '@app/account/keys'
import { settleDevice, withDeviceKey } from '@app/account/this-device'
import { http } from '@app/api/client'
import { startAccount, updateUser, useAccount } from '@app/api/current-account'
import { declareQuery, isGone, useDeclared } from '@app/api/declare-query'
import { createHttp, type ApiError } from '@app/api/http'
import { keyGroups } from '@app/api/keys'
import { useWrite, type Write } from '@app/api/write'
import {
  acceptInvitation,
  fetchHelpedVenues,
  fetchHelpers,
  inviteHelper,
  revokeHelper,
  stopHelping,
} from './api'
import { helperKeys } from './keys'

export const useHelpers = (venueId: string): UseQueryResult<Helper[]> =>
  useDeclared(
    declareQuery({
      key: helperKeys.helpers(venueId),
      fetch: () => fetchHelpers(http, venueId),
      refresh: {
        on: [{ type: 'venue', venueId }],
        instants: helpers => helpers.map(helper => helper.expiresAt),
        everyMs: MINUTE,
      },
      stored: false,
    }),
  )

/** The code is null where the reply was lost: the server keeps only its hash. */
export type NewInvitation = Pick<HelperInvitation, 'id'> & { code: string | null }

/** Takes the list as it was, to tell the new invitation from those. */
export const useInviteHelper = (venueId: string): Write<Helper[], NewInvitation> =>
  useWrite<Helper[], NewInvitation>(
    () => inviteHelper(http, venueId),
    [helperKeys.helpers(venueId)],
    async before => {
      const helpers = await fetchHelpers(http, venueId)
      const made = helpers.find(({ id }) => !before.some(known => known.id === id))
      return made && { id: made.id, code: null }
    },
  )

/** A code whose reply was lost is of no use, and the next one ends it. */
export const useInvitePhone = (venueId: string): Write<void, HelperInvitation> =>
  useWrite(
    () => inviteHelper(http, venueId, true),
    [helperKeys.helpers(venueId)],
    async () => undefined,
  )

export const useRevokeHelper = (venueId: string, helperId: string): Write<void, unknown> =>
  useWrite(
    () => revokeHelper(http, venueId, helperId),
    [helperKeys.helpers(venueId)],
    async () =>
      (await fetchHelpers(http, venueId)).some(({ id }) => id === helperId) ? undefined : null,
  )

export const useHelpedVenues = (): UseQueryResult<Venue[]> =>
  useDeclared(
    declareQuery({
      key: helperKeys.helpedVenues,
      fetch: () => fetchHelpedVenues(http),
      refresh: { on: [{ type: 'venue' }, { type: 'profile' }], everyMs: MINUTE },
      stored: true,
    }),
  )

/** The helper's screens must exist before they are opened, so this waits for the new profile. */
export function useAcceptInvitation(): Write<string, Venue> {
  const [helpedBefore] = useState(() => useAccount.getState().user?.helpsAt ?? [])
  async function withProfile<Result>(result: Result): Promise<Result> {
    await updateUser(await fetchProfile(http))
    return result
  }
  return useWrite(
    code => acceptInvitation(http, code).then(withProfile),
    [keyGroups.nights, keyGroups.venues],
    async () =>
      withProfile((await fetchHelpedVenues(http)).find(({ id }) => !helpedBefore.includes(id))),
  )
}

const PHONE_NAME = 'Host’s phone'

/** Only an account can try a code. The device keeps the guest made for that unless the code is dead. */
async function joinAsPhone(code: string): Promise<null> {
  await settleDevice()
  const { serverUrl, token } = useAccount.getState()
  if (token) return null
  const signIn = await withDeviceKey(deviceKey => joinAsGuest(http, PHONE_NAME, deviceKey))
  const asGuest = createHttp(() => ({ serverUrl, token: signIn.token }))
  await acceptInvitation(asGuest, code).catch(async (error: ApiError) => {
    if (!isGone(error)) return
    await deleteAccount(asGuest)
    throw error
  })
  const user = await fetchProfile(asGuest).catch(() => signIn.user)
  await startAccount({ ...signIn, user }, serverUrl)
  return null
}

export const useJoinAsPhone = (): Write<string, null> =>
  useWrite(joinAsPhone, [], async () => undefined)

export const useStopHelping = (venueId: string): Write<void, unknown> =>
  useWrite(
    () => stopHelping(http, venueId),
    [accountKeys.profile],
    async () =>
      (await fetchHelpedVenues(http)).some(({ id }) => id === venueId) ? undefined : null,
  )
