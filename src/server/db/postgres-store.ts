import { Kysely, sql } from 'kysely'
import pg from 'pg'
import { DatabaseUnreachable } from './faults'
import { migrate } from './migrate'
import { postgresDialect } from './postgres-dialect'
import { NoticeListener, sendNotices } from './postgres-notices'
import { closeOnFailure, type Db, type Notice, type Store, type Work } from './store'

const MAX_ATTEMPTS = 5

/**
 * A deadlock, a serialisation failure, and a key that another command has just added or removed.
 * Run again, the loser sees the winner's rows and answers as it would have on SQLite.
 */
const LOST_RACE = ['40P01', '40001', '23505', '23503']

class PostgresStore implements Store {
  readonly db: Db
  private readonly notices: NoticeListener

  constructor(private readonly url: string) {
    this.db = new Kysely({ dialect: postgresDialect(url) })
    this.notices = new NoticeListener(url)
  }

  async start(): Promise<void> {
    // A migration, or the wait for another server's, may take longer than any query should.
    const patient: Db = new Kysely({ dialect: postgresDialect(this.url, 0) })
    await migrate(patient).finally(() => patient.destroy())
    await this.notices.start()
  }

  async transact<Result>(work: Work<Result>, attempt = 1): Promise<Result> {
    try {
      return await this.db.transaction().execute(async transaction => {
        const notices: Notice[] = []
        const result = await work(transaction, notices)
        await sendNotices(transaction, notices)
        return result
      })
    } catch (error) {
      const lostRace = error instanceof pg.DatabaseError && LOST_RACE.includes(error.code ?? '')
      if (!lostRace || attempt === MAX_ATTEMPTS) throw error
      return this.transact(work, attempt + 1)
    }
  }

  onNotice(listener: (notice: Notice) => void): void {
    this.notices.on('notice', listener)
  }

  onGap(listener: () => void): void {
    this.notices.on('gap', listener)
  }

  async check(): Promise<void> {
    if (!this.notices.isListening) throw new DatabaseUnreachable(new Error('no live events'))
    await sql`select 1`.execute(this.db)
  }

  async close(): Promise<void> {
    await this.notices.stop()
    await this.db.destroy()
  }
}

export async function openPostgresStore(url: string): Promise<Store> {
  const store = new PostgresStore(url)
  await closeOnFailure(store, store.start())
  return store
}
