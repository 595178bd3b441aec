// Format 1 kept one set of keys for whoever was signed in, and named the owner only in its queries.
import type { PersistedClient } from '@tanstack/react-query-persist-client'
import { storage } from '../platform/storage'
import { ACCOUNT_DATA, type AccountStorage } from './account-storage'

const QUERIES = `${ACCOUNT_DATA}queries`
const UNCHANGED = /^account-(alerts|books|book-.+|sign-in-flow)$/

function upgradeQueries({ timestamp, clientState }: PersistedClient): PersistedClient {
  const queries = clientState.queries.map(query => ({ ...query, meta: { stored: true } }))
  return { timestamp, buster: '', clientState: { ...clientState, queries } }
}

/** Copies what an earlier format holds for this user. The old keys are removed afterwards. */
export async function upgradeStorage(
  userId: string | undefined,
  own: AccountStorage,
): Promise<void> {
  const text = await storage.getItem(QUERIES)
  if (text === null) return
  const queries = JSON.parse(text) as PersistedClient
  if (queries.buster !== (userId ?? '')) return
  for (const key of await storage.keys()) {
    const name = UNCHANGED.exec(key)?.[1]
    const value = name && (await storage.getItem(key))
    if (name && value) await own.setItem(name, value)
  }
  await own.setItem('queries', JSON.stringify(upgradeQueries(queries)))
}
