// Songbooks on the device. They are too large for the query cache, which is rewritten whole.
import { log } from '../../log'
import { storage } from '../../platform/storage'
import { useAccount } from '../../state/account'
import type { BookSource } from '../calls/browse'
import { ACCOUNT_DATA } from '../query-client'

const PARTS = ['pack', 'edits', 'index'] as const
type Part = (typeof PARTS)[number]

const BOOKS_KEPT = 8
const RECENT_KEY = `${ACCOUNT_DATA}books`

export interface KeptBook {
  /** Null if it is not there, or cannot be read. */
  read<Value>(part: Part): Promise<Value | null>
  write(part: Part, json: string): void
  /** Forgets the book that was opened longest ago, if there are too many. */
  markUsed(): void
}

const keyOf = (source: BookSource, part: Part): string => `${ACCOUNT_DATA}book-${source}-${part}`

/** A full or broken store costs only the offline copy. */
function failed(error: unknown): null {
  log(`The songbook's copy on this device failed: ${String(error)}`)
  return null
}

const readJson = <Value>(key: string): Promise<Value | null> =>
  storage
    .getItem(key)
    .then(text => (text === null ? null : (JSON.parse(text) as Value)))
    .catch(failed)

export function keptBook(source: BookSource): KeptBook {
  const { user } = useAccount.getState()
  function store(key: string, json: string): void {
    // Work that outlives a sign-out must leave nothing for the next account.
    if (useAccount.getState().user?.id === user?.id) storage.setItem(key, json).catch(failed)
  }

  async function markUsed(): Promise<void> {
    const recent = [...new Set([source, ...((await readJson<string[]>(RECENT_KEY)) ?? [])])]
    store(RECENT_KEY, JSON.stringify(recent.slice(0, BOOKS_KEPT)))
    for (const old of recent.slice(BOOKS_KEPT)) {
      await Promise.all(PARTS.map(part => storage.removeItem(keyOf(old, part))))
    }
  }

  return {
    read: part => readJson(keyOf(source, part)),
    write: (part, json) => store(keyOf(source, part), json),
    markUsed: () => void markUsed().catch(failed),
  }
}
