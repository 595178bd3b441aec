// Songbooks on the device. They are too large for the query cache, which is rewritten whole.
import { accountStorage } from '@app/api/current-account'
import { log } from '@app/lib/log'
import type { BookSource } from './api'

const PARTS = ['pack', 'edits', 'index'] as const
type Part = (typeof PARTS)[number]

const BOOKS_STORED = 8
const RECENT_KEY = 'books'

export interface StoredBook {
  /** Null if it is not there, or cannot be read. */
  read<Value>(part: Part): Promise<Value | null>
  write(part: Part, json: string): void
  /** Forgets the book that was opened longest ago, if there are too many. */
  markUsed(): void
  forget(): Promise<unknown>
}

const keyOf = (source: BookSource, part: Part): string => `book-${source}-${part}`

/** A full or broken store costs only the offline copy. */
function failed(error: unknown): null {
  log(`The songbook's copy on this device failed: ${String(error)}`)
  return null
}

export function storedBook(source: BookSource): StoredBook {
  const storage = accountStorage()
  const store = (key: string, json: string): void => void storage.setItem(key, json).catch(failed)
  const remove = (book: BookSource): Promise<unknown> =>
    Promise.all(PARTS.map(part => storage.removeItem(keyOf(book, part))))
  const readJson = <Value>(key: string): Promise<Value | null> =>
    storage
      .getItem(key)
      .then(text => (text === null ? null : (JSON.parse(text) as Value)))
      .catch(failed)

  async function markUsed(): Promise<void> {
    const recent = [...new Set([source, ...((await readJson<string[]>(RECENT_KEY)) ?? [])])]
    store(RECENT_KEY, JSON.stringify(recent.slice(0, BOOKS_STORED)))
    await Promise.all(recent.slice(BOOKS_STORED).map(remove))
  }

  return {
    read: part => readJson(keyOf(source, part)),
    write: (part, json) => store(keyOf(source, part), json),
    markUsed: () => void markUsed().catch(failed),
    forget: () => remove(source).catch(failed),
  }
}
