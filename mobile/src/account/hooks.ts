import type { Credentials, PasswordChange, ProfileChange, User } from '@domain/account'
import { http } from '@app/api/client'
import { endAccount, updateUser, useAccount } from '@app/api/current-account'
import { declareQuery } from '@app/api/declare-query'
import { createHttp, type ApiError, type Http } from '@app/api/http'
import { useWrite, type Write } from '@app/api/write'
import { includesChanges } from '@app/lib/changes'
import * as api from './api'
import { accountKeys } from './keys'
import { endToken, readDeviceKey } from './this-device'

/** Observed for as long as someone is signed in. Screens read the user from `useAccount`. */
export const profileQuery = declareQuery({
  key: accountKeys.profile,
  fetch: () => api.fetchProfile(http),
  refresh: { on: [{ type: 'profile' }] },
  stored: false,
})

/** `wentThrough` tells, from the profile as it now stands, whether an unanswered change arrived. */
function useUserWrite<Input>(
  send: (client: Http, input: Input) => Promise<User>,
  wentThrough: (user: User, input: Input) => boolean | Promise<boolean>,
): Write<Input, User> {
  const keep = (user: User): Promise<User> => updateUser(user).then(() => user)
  return useWrite(
    input => send(http, input).then(keep),
    [accountKeys.profile],
    async input => {
      const user = await api.fetchProfile(http)
      return (await wentThrough(user, input)) ? keep(user) : undefined
    },
  )
}

export function unlessWrongPassword(error: ApiError): undefined {
  if (error.code !== 'wrong_credentials') throw error
}

/** Signs in and out again, apart from the app's own token, which a 401 would end. */
async function passwordWorks({ email }: User, { newPassword }: PasswordChange): Promise<boolean> {
  const { serverUrl } = useAccount.getState()
  const stranger = createHttp(() => ({ serverUrl, token: null }))
  const credentials = { email: email!, password: newPassword }
  const signIn = await api
    .signIn(stranger, credentials, await readDeviceKey())
    .catch(unlessWrongPassword)
  if (signIn) void endToken(serverUrl, signIn.token)
  return signIn !== undefined
}

export const useUpdateProfile = (): Write<ProfileChange, User> =>
  useUserWrite<ProfileChange>(api.changeProfile, includesChanges)
export const useChangePassword = (): Write<PasswordChange, User> =>
  useUserWrite(api.changePassword, passwordWorks)
export const useAddCredentials = (): Write<Credentials, User> =>
  useUserWrite(api.addCredentials, (user, { email }) => user.email === email)

export const useDeleteAccount = (): Write<void, void> =>
  useWrite(
    async () => {
      await api.deleteAccount(http)
      await endAccount()
    },
    [],
    // If it did go through, this gets a 401, and the first screen says that the account has ended.
    () => api.fetchProfile(http).then(() => undefined),
  )
