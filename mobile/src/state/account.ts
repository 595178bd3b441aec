import { create } from 'zustand'
import type { SignIn, User } from '@domain/account'
import { forgetAccountData } from '../api/query-client'
import { keychain } from '../platform/keychain'
import { DEFAULT_SERVER_URL } from '../platform/server-address'

/** Stored as one value, so that a token can only ever go to the server that issued it. */
interface Account {
  serverUrl: string
  token: string | null
  user: User | null
}

export const useAccount = create<Account>(() => ({
  serverUrl: DEFAULT_SERVER_URL,
  token: null,
  user: null,
}))

function change(account: Partial<Account>): Promise<void> {
  useAccount.setState(account)
  return keychain.write(JSON.stringify(useAccount.getState()))
}

export async function restoreAccount(): Promise<void> {
  const stored = await keychain.read()
  if (stored) useAccount.setState(JSON.parse(stored) as Account)
}

export const startAccount = ({ token, user }: SignIn): Promise<void> => change({ token, user })

export const updateUser = (user: User): Promise<void> => change({ user })

/** Forgets the token and everything cached for it, and optionally moves to another server. */
export async function endAccount(serverUrl = useAccount.getState().serverUrl): Promise<void> {
  await Promise.all([change({ serverUrl, token: null, user: null }), forgetAccountData()])
}
