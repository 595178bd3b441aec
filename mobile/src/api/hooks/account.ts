import { useQuery } from '@tanstack/react-query'
import type { Credentials, PasswordChange, ProfileChange, User } from '@domain/account'
import { endAccount, updateUser } from '../../state/account'
import * as calls from '../calls/account'
import { http } from '../client'
import type { Http } from '../http'
import { useWrite, type Write } from './use-write'

/** Brings in what another device changed. */
export function useFreshProfile(): void {
  useQuery({
    queryKey: ['profile'],
    queryFn: async () => {
      await updateUser(await calls.fetchProfile(http))
      return null
    },
    meta: { persist: false },
  })
}

function useUserWrite<Input>(
  call: (client: Http, input: Input) => Promise<User>,
): Write<Input, void> {
  return useWrite(async input => updateUser(await call(http, input)))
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
