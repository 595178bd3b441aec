import { setImmediate as nextTurn } from 'node:timers/promises'
import Sqlite, { type Database } from 'better-sqlite3'
import { Kysely } from 'kysely'
import { migrate } from './migrate'
import { sqliteDialect } from './sqlite-dialect'
import type { Db, Notice, Store, Work } from './store'

export const IN_MEMORY = ':memory:'

interface Job {
  work: Work<unknown>
  resolve(result: unknown): void
  reject(error: unknown): void
}

/** Commands that arrive together share one commit, and so one disk sync. Each has a savepoint. */
class SqliteStore implements Store {
  readonly db: Db
  private readonly writeDb: Db
  private readonly listeners: ((notice: Notice) => void)[] = []
  private waiting: Job[] = []
  private draining: Promise<void> | null = null

  constructor(
    private readonly writer: Database,
    private readonly reader: Database,
  ) {
    this.writeDb = new Kysely({ dialect: sqliteDialect(writer) })
    this.db = new Kysely({ dialect: sqliteDialect(reader) })
  }

  transact<Result>(work: Work<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.waiting.push({ work, resolve, reject })
      this.draining ??= this.drain()
    })
  }

  onNotice(listener: (notice: Notice) => void): void {
    this.listeners.push(listener)
  }

  async close(): Promise<void> {
    await this.draining
    this.reader.close()
    this.writer.close()
  }

  private async drain(): Promise<void> {
    while (this.waiting.length > 0) {
      await nextTurn()
      const batch = this.waiting
      this.waiting = []
      await this.commit(batch)
    }
    this.draining = null
  }

  private async commit(batch: Job[]): Promise<void> {
    const afterCommit: (() => void)[] = []
    try {
      this.writer.exec('begin immediate')
      for (const job of batch) afterCommit.push(await this.run(job))
      this.writer.exec('commit')
    } catch (error) {
      if (this.writer.inTransaction) this.writer.exec('rollback')
      for (const job of batch) job.reject(error)
      return
    }
    for (const settle of afterCommit) settle()
  }

  private async run({ work, resolve, reject }: Job): Promise<() => void> {
    const notices: Notice[] = []
    this.writer.exec('savepoint job')
    try {
      const result = await work(this.writeDb, notices)
      this.writer.exec('release job')
      return () => {
        resolve(result)
        for (const notice of notices) for (const listener of this.listeners) listener(notice)
      }
    } catch (error) {
      // A full disk makes SQLite roll back the whole batch by itself.
      if (!this.writer.inTransaction) throw error
      this.writer.exec('rollback to job; release job')
      return () => reject(error)
    }
  }
}

export async function openSqliteStore(file: string): Promise<Store> {
  const writer = new Sqlite(file)
  writer.pragma('journal_mode = WAL')
  writer.pragma('synchronous = FULL')
  writer.pragma('foreign_keys = ON')
  const reader = file === IN_MEMORY ? writer : new Sqlite(file, { readonly: true })
  const store = new SqliteStore(writer, reader)
  await store.transact(migrate)
  return store
}
