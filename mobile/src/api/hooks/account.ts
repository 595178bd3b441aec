import type { Credentials, PasswordChange, ProfileChange, User } from '@domain/account'
import { includesChanges } from '../../changes'
import { endAccount, updateUser, useAccount } from '../../state/account'
import * as calls from '../calls/account'
import { http } from '../client'
import { declareQuery } from '../declare-query'
import { createHttp, type ApiError, type Http } from '../http'
import { keys } from '../keys'
import { endToken, readDeviceKey } from '../this-device'
import { useWrite, type Write } from './use-write'

/** Observed for as long as someone is signed in. Screens read the user from `useAccount`. */
export const profileQuery = declareQuery({
  key: keys.profile,
  fetch: () => calls.fetchProfile(http),
  refresh: { on: [{ type: 'profile' }] },
  stored: false,
})

/** `wentThrough` tells, from the profile as it now stands, whether an unanswered change arrived. */
function useUserWrite<Input>(
  call: (client: Http, input: Input) => Promise<User>,
  wentThrough: (user: User, input: Input) => boolean | Promise<boolean>,
): Write<Input, User> {
  const keep = (user: User): Promise<User> => updateUser(user).then(() => user)
  return useWrite(
    input => call(http, input).then(keep),
    [keys.profile],
    async input => {
      const user = await calls.fetchProfile(http)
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
  const signIn = await calls
    .signIn(stranger, credentials, await readDeviceKey())
    .catch(unlessWrongPassword)
  if (signIn) void endToken(serverUrl, signIn.token)
  return signIn !== undefined
}

export const useUpdateProfile = (): Write<ProfileChange, User> =>
  useUserWrite<ProfileChange>(calls.changeProfile, includesChanges)
export const useChangePassword = (): Write<PasswordChange, User> =>
  useUserWrite(calls.changePassword, passwordWorks)
export const useAddCredentials = (): Write<Credentials, User> =>
  useUserWrite(calls.addCredentials, (user, { email }) => user.email === email)

export const useDeleteAccount = (): Write<void, void> =>
  useWrite(
    async () => {
      await calls.deleteAccount(http)
      await endAccount()
    },
    [],
    // If it did go through, this gets a 401, and the first screen says that the account has ended.
    () => calls.fetchProfile(http).then(() => undefined),
  )
