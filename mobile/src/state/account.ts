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

/** Differs whenever the person or the server does, and the app then starts afresh. */
export const accountKey = ({ serverUrl, user }: Account): string => `${serverUrl} ${user?.id}`

function change(account: Partial<Account>): Promise<void> {
  useAccount.setState(account)
  return keychain.write(JSON.stringify(useAccount.getState()))
}

export async function restoreAccount(): Promise<void> {
  const stored = await keychain.read()
  if (!stored) return
  const account = JSON.parse(stored) as Account
  const { user } = useAccount.getState()
  useAccount.setState(account)
  if (user && user.id !== account.user?.id) await forgetAccountData()
}

/** A tab that kept an old token would, at its next 401, wipe the account that replaced it. */
export const followOtherTabs = (): (() => void) => keychain.watch(() => void restoreAccount())

/** A reply that comes after a move to another server is dropped. */
export async function startAccount(
  { token, user }: SignIn,
  issuedBy = useAccount.getState().serverUrl,
): Promise<void> {
  if (issuedBy === useAccount.getState().serverUrl) await change({ token, user })
}

/** A reply that comes after signing out is dropped. */
export async function updateUser(user: User): Promise<void> {
  if (user.id === useAccount.getState().user?.id) await change({ user })
}

/** Forgets the token and everything cached for it, and optionally moves to another server. */
export async function endAccount(serverUrl = useAccount.getState().serverUrl): Promise<void> {
  await Promise.all([change({ serverUrl, token: null, user: null }), forgetAccountData()])
}
