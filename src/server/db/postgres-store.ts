import { Kysely, sql } from 'kysely'
import pg from 'pg'
import { SECOND } from '@domain/time'
import { urgently } from '../common/background'
import { KeyedQueue } from '../common/keyed-queue'
import { OperatorError } from '../common/operator-error'
import { DatabaseUnreachable, RowLocked } from './faults'
import { migrate, pendingMigrations } from './migrate'
import { FOR_SERVING, FOR_UPKEEP, openPool, postgresDialect, SERVER_NAME } from './postgres-dialect'
import { NoticeListener, sendNotices } from './postgres-notices'
import { closeOnFailure, type Db, type Notice, type Purpose, type Store, type Work } from './store'

const MAX_ATTEMPTS = 5
/** Longer than PostgreSQL lets a frozen server keep a lock. */
const LONGEST_WAIT = 25 * SECOND

/**
 * A deadlock, a serialisation failure, and a key that another command has just added or removed.
 * Run again, the loser sees the winner's rows and answers as it would have on SQLite.
 */
const LOST_RACE = ['40P01', '40001', '23505', '23503']

async function migrateUnlessInUse(db: Db, purpose: Purpose): Promise<void> {
  if (
    purpose === 'manage' &&
    !(await db.introspection.getTables()).some(({ name }) => name === 'songbooks')
  ) {
    throw new OperatorError("That database does not hold Karaoke Request's data.")
  }
  // Asked first: a server of this version connects under that name only once it has migrated.
  const servers = await sql`select 1 from pg_stat_activity
    where datname = current_database() and application_name = ${SERVER_NAME}`.execute(db)
  if (servers.rows.length > 0 && (await pendingMigrations(db)).length > 0) {
    throw new OperatorError('An older version is serving that database. Stop it first.')
  }
  await migrate(db)
}

async function commit<Result>(db: Db, work: Work<Result>, attempt = 1): Promise<Result> {
  try {
    return await db.transaction().execute(async transaction => {
      const notices: Notice[] = []
      const result = await work(transaction, notices)
      await sendNotices(transaction, notices)
      return result
    })
  } catch (error) {
    const lostRace = error instanceof pg.DatabaseError && LOST_RACE.includes(error.code ?? '')
    if (!lostRace || attempt === MAX_ATTEMPTS) throw error
    return commit(db, work, attempt + 1)
  }
}

/**
 * A command that finds a row locked gives its connection back, and queues here with the others that
 * want that row. So however busy or stuck a night is, it leaves the pool to the other nights.
 */
class PostgresStore implements Store {
  readonly db: Db
  /** The same pool, for a first try, which does not pass those who are queueing. */
  private readonly firstTryDb: Db
  private readonly waitingForRow = new KeyedQueue(1)
  private readonly pool: pg.Pool
  private readonly notices: NoticeListener

  constructor(private readonly url: string) {
    this.pool = openPool(url, FOR_SERVING)
    this.db = new Kysely({ dialect: postgresDialect(this.pool) })
    this.firstTryDb = new Kysely({
      dialect: postgresDialect(this.pool, row => this.waitingForRow.has(row)),
    })
    this.notices = new NoticeListener(url)
  }

  async start(purpose: Purpose): Promise<void> {
    const db: Db = new Kysely({ dialect: postgresDialect(openPool(this.url, FOR_UPKEEP)) })
    await migrateUnlessInUse(db, purpose).finally(() => db.destroy())
    await this.notices.start()
  }

  async transact<Result>(work: Work<Result>): Promise<Result> {
    try {
      return await urgently(commit(this.firstTryDb, work))
    } catch (locked) {
      if (!(locked instanceof RowLocked)) throw locked
      const deadline = performance.now() + LONGEST_WAIT
      return this.waitingForRow.run(locked.row, async () => {
        while (performance.now() < deadline) {
          try {
            return await commit(this.db, work)
          } catch (error) {
            if (!(error instanceof RowLocked)) throw error
          }
        }
        throw locked
      })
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
    await this.pool.end()
  }
}

export async function openPostgresStore(url: string, purpose: Purpose = 'fill'): Promise<Store> {
  const store = new PostgresStore(url)
  await closeOnFailure(store, store.start(purpose))
  return store
}
