import type { Credentials, PasswordChange, ProfileChange, User } from '@domain/account'
import { endAccount, updateUser } from '../../state/account'
import * as calls from '../calls/account'
import { http } from '../client'
import { declareQuery } from '../declare-query'
import type { Http } from '../http'
import { keys } from '../keys'
import { useWrite, type Write } from './use-write'

/** Observed for as long as someone is signed in. Screens read the user from `useAccount`. */
export const profileQuery = declareQuery({
  key: keys.profile,
  fetch: () => calls.fetchProfile(http),
  refresh: { on: [{ type: 'profile' }] },
  stored: false,
})

function useUserWrite<Input>(
  call: (client: Http, input: Input) => Promise<User>,
): Write<Input, void> {
  return useWrite(async input => updateUser(await call(http, input)), [keys.profile])
}

export const useUpdateProfile = (): Write<ProfileChange, void> => useUserWrite(calls.changeProfile)
export const useChangePassword = (): Write<PasswordChange, void> =>
  useUserWrite(calls.changePassword)
export const useAddCredentials = (): Write<Credentials, void> => useUserWrite(calls.addCredentials)

export const useDeleteAccount = (): Write<void, void> =>
  useWrite(async () => {
    await calls.deleteAccount(http)
    await endAccount()
  })
