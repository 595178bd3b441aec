import type { Kysely } from 'kysely'
import type { LiveEvent } from '@domain/events'
import type { Tables } from './tables'

export type Db = Kysely<Tables>

/** An event, and the topic of those who should hear it. */
export interface Notice {
  topic: string
  event: LiveEvent
}

/** Runs in one transaction. It awaits nothing but `db`, as other writers are waiting. */
export type Work<Result> = (db: Db, notices: Notice[]) => Promise<Result>

export interface Store {
  /** For reading. It sees only what is committed. */
  db: Db
  /** Resolves once the work is on disk. Its notices go out then, and never if it throws. */
  transact<Result>(work: Work<Result>): Promise<Result>
  /** Hears the notices of every server that shares this database. */
  onNotice(listener: (notice: Notice) => void): void
  close(): Promise<void>
}
