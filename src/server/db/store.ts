import type { Kysely } from 'kysely'
import type { LiveEvent } from '@domain/events'

/**
 * Each feature adds its own, in its tables.ts. Instants are stored as epoch milliseconds, and
 * booleans as a `Flag`, on both databases.
 */
export interface Tables {}

export type Db = Kysely<Tables>

/** SQLite has no booleans. */
export type Flag = 0 | 1

export const toFlag = (value: boolean): Flag => (value ? 1 : 0)

/** An event, and the topic of those who should hear it. */
export interface Notice {
  topic: string
  event: LiveEvent
}

/**
 * Runs in one transaction. It awaits nothing but `db`, as other writers are waiting, and changes
 * nothing else, as it is run again if it loses a race on PostgreSQL.
 */
export type Work<Result> = (db: Db, notices: Notice[]) => Promise<Result>

/** To `serve` also checks a folder's file and keeps its lock. To `manage` creates no database. */
export type Purpose = 'serve' | 'fill' | 'manage'

export interface Store {
  /** For reading. It sees only what is committed. */
  db: Db
  /** Resolves once the work is on disk. Its notices go out then, and never if it throws. */
  transact<Result>(work: Work<Result>): Promise<Result>
  /** Hears the notices of every server that shares this database. */
  onNotice(listener: (notice: Notice) => void): void
  /** Hears that notices may have been missed, once they flow again. */
  onGap(listener: () => void): void
  /** Throws unless the database answers and notices flow. */
  check(): Promise<void>
  close(): Promise<void>
}

export async function usingStore<Result>(
  opening: Promise<Store>,
  work: (store: Store) => Promise<Result>,
): Promise<Result> {
  const store = await opening
  try {
    return await work(store)
  } finally {
    await store.close()
  }
}

/** An open store would keep the process alive after a start that failed. */
export async function closeOnFailure<Result>(
  store: Store,
  start: Promise<Result>,
): Promise<Result> {
  try {
    return await start
  } catch (error) {
    await store.close()
    throw error
  }
}
