import Sqlite, { type Database, type Statement } from 'better-sqlite3'
import { Kysely } from 'kysely'
import { SECOND } from '@domain/time'
import { yieldToOthers } from '../common/background'
import { migrate } from './migrate'
import { sqliteDialect } from './sqlite-dialect'
import { refuseCutShort } from './sqlite-file'
import { WriteAheadLog } from './sqlite-log'
import { closeOnFailure, type Db, type Notice, type Store, type Work } from './store'

export const IN_MEMORY = ':memory:'

const UNHEARD_CHECK_INTERVAL = SECOND
const BUSY_TIMEOUT = 5 * SECOND
/** Then the batch is committed, so that its replies go out and other calls are read. */
const BATCH_TIME_MS = 20
/** The system caches the file too, and a reader's own cache is emptied by every write. */
const CACHE_KB = { reader: 2000, writer: 6000 }

interface PendingWork {
  work: Work<unknown>
  resolve(result: unknown): void
  reject(error: unknown): void
}

/** The processes that had notices and nobody to tell, counted in a field of the file's header. */
const countUnheard = (database: Database): number =>
  database.pragma('user_version', { simple: true }) as number

/** Commands that arrive together share one commit, and so one disk sync. Each has a savepoint. */
class SqliteStore implements Store {
  readonly db: Db
  private readonly writeDb: Db
  private readonly log: WriteAheadLog
  private readonly savepoint: Statement
  private readonly release: Statement
  private readonly listeners: ((notice: Notice) => void)[] = []
  private readonly waiting: PendingWork[] = []
  private wentUnheard = false
  private draining: Promise<void> | null = null
  private readonly timers: NodeJS.Timeout[] = []

  constructor(
    private readonly writer: Database,
    private readonly reader: Database,
  ) {
    this.writeDb = new Kysely({ dialect: sqliteDialect(writer) })
    this.db = new Kysely({ dialect: sqliteDialect(reader) })
    this.log = new WriteAheadLog(writer)
    this.savepoint = writer.prepare('savepoint job')
    this.release = writer.prepare('release job')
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

  /** An operator's command runs in another process, and can only say that it had notices. */
  onGap(listener: () => void): void {
    let seen = countUnheard(this.reader)
    const look = (): void => {
      try {
        const unheard = countUnheard(this.reader)
        if (unheard !== seen) listener()
        seen = unheard
      } catch {
        // The next call reports the database's fault.
      }
    }
    this.timers.push(setInterval(look, UNHEARD_CHECK_INTERVAL).unref())
  }

  async check(): Promise<void> {
    if (!this.reader.memory) refuseCutShort(this.reader)
    await this.db.selectFrom('users').select('id').limit(1).execute()
  }

  async close(): Promise<void> {
    for (const timer of this.timers) clearInterval(timer)
    await this.draining
    await this.log.close()
    if (this.wentUnheard) this.writer.pragma(`user_version = ${countUnheard(this.writer) + 1}`)
    this.reader.close()
    this.writer.close()
  }

  private async drain(): Promise<void> {
    while (this.waiting.length > 0) {
      await yieldToOthers()
      await this.commitBatch()
    }
    this.draining = null
  }

  private async commitBatch(): Promise<void> {
    const batch = this.waiting.splice(0)
    const afterCommit: (() => void)[] = []
    try {
      this.writer.exec('begin immediate')
      const deadline = performance.now() + BATCH_TIME_MS
      for (const pending of batch) {
        afterCommit.push(await this.run(pending))
        if (performance.now() > deadline) break
      }
      this.waiting.unshift(...batch.splice(afterCommit.length))
      this.writer.exec('commit')
    } catch (error) {
      if (this.writer.inTransaction) this.writer.exec('rollback')
      for (const pending of batch) pending.reject(error)
      return
    }
    for (const settle of afterCommit) settle()
    this.log.afterCommit()
  }

  private async run({ work, resolve, reject }: PendingWork): Promise<() => void> {
    const notices: Notice[] = []
    this.savepoint.run()
    try {
      const result = await work(this.writeDb, notices)
      this.release.run()
      return () => {
        resolve(result)
        this.wentUnheard ||= notices.length > 0 && this.listeners.length === 0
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
  const writer = new Sqlite(file, { timeout: BUSY_TIMEOUT })
  writer.pragma('journal_mode = WAL')
  writer.pragma('synchronous = FULL')
  // On macOS a plain sync stops at the drive's cache.
  writer.pragma('fullfsync = ON')
  writer.pragma('foreign_keys = ON')
  writer.pragma('secure_delete = ON')
  const reader = file === IN_MEMORY ? writer : new Sqlite(file, { readonly: true })
  reader.pragma(`cache_size = -${CACHE_KB.reader}`)
  writer.pragma(`cache_size = -${CACHE_KB.writer}`)
  const store = new SqliteStore(writer, reader)
  await closeOnFailure(store, store.transact(migrate))
  return store
}
