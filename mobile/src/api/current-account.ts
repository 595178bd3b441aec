import { create } from 'zustand'
import type { SignIn, SignInMethod, User } from '@domain/account'
import { isSame } from '@app/lib/changes'
import { log } from '@app/lib/log'
import { keychain } from '@app/platform/keychain'
import { DEFAULT_SERVER_URL } from '@app/platform/server-address'
import { forgetOtherOwners, storageOf, type AccountStorage } from './account-storage'
import { queryClient } from './query-client'
import { upgradeStorage } from './upgrade-storage'

/** Stored as one value, so that a token can only ever go to the server that issued it. */
interface Account {
  serverUrl: string
  token: string | null
  user: User | null
  /** The kind of account that the server signed out, until someone signs in again. */
  signedOut?: SignInMethod
}

export const useAccount = create<Account>(() => ({
  serverUrl: DEFAULT_SERVER_URL,
  token: null,
  user: null,
}))

/** Differs whenever the person or the server does, and the app then starts afresh. */
export const accountKey = ({ serverUrl, user }: Account): string => `${serverUrl} ${user?.id}`

const currentKey = (): string => accountKey(useAccount.getState())

/** The storage of whoever is signed in now. It stays theirs, whoever signs in later. */
export const accountStorage = (): AccountStorage => storageOf(currentKey(), currentKey)

/** A full or broken store costs only the offline copy. */
const logFailure = (error: unknown): void => log(`Storage failed: ${String(error)}`)

/** Nothing cached for one account is in memory for even a moment of the next. */
async function adopt(account: Account): Promise<void> {
  const isAnother = accountKey(account) !== currentKey()
  if (isAnother) queryClient.clear()
  useAccount.setState(account, true)
  if (isAnother) await forgetOtherOwners(currentKey).catch(logFailure)
}

async function change(fields: Partial<Account>): Promise<void> {
  const account = { ...useAccount.getState(), ...fields }
  await Promise.all([keychain.write(JSON.stringify(account)), adopt(account)])
}

async function readAccount(): Promise<Account> {
  const stored = await keychain.read()
  return stored ? (JSON.parse(stored) as Account) : useAccount.getState()
}

export async function restoreAccount(): Promise<void> {
  const account = await readAccount()
  const owner = (): string => accountKey(account)
  await upgradeStorage(account.user?.id, storageOf(owner(), owner)).catch(logFailure)
  useAccount.setState(account, true)
  // Also what a sign-out left behind, if the app was closed in the middle of it.
  void forgetOtherOwners(currentKey).catch(logFailure)
}

/** A tab that kept an old token would, at its next 401, wipe the account that replaced it. */
export const followOtherTabs = (): (() => void) =>
  keychain.watch(() => void readAccount().then(adopt))

/** A reply that comes after a move to another server is dropped. */
export async function startAccount(
  { token, user }: SignIn,
  issuedBy = useAccount.getState().serverUrl,
): Promise<void> {
  if (issuedBy === useAccount.getState().serverUrl)
    await change({ token, user, signedOut: undefined })
}

/** A reply that comes after signing out is dropped. */
export async function updateUser(user: User): Promise<void> {
  const known = useAccount.getState().user
  if (user.id === known?.id && !isSame(user, known)) await change({ user })
}

/** Forgets the token and everything cached for it, and optionally moves to another server. */
export const endAccount = (serverUrl = useAccount.getState().serverUrl): Promise<void> =>
  change({ serverUrl, token: null, user: null, signedOut: undefined })

/** The server no longer knows the token. */
export const loseAccount = (): Promise<void> =>
  change({
    token: null,
    user: null,
    signedOut: useAccount.getState().user?.signInMethod,
  })
