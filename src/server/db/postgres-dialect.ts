import { PostgresDialect, type Dialect, type PostgresPoolClient } from 'kysely'
import pg from 'pg'
import { SECOND } from '@domain/time'
import { OperatorError } from '../common/operator-error'
import { DatabaseUnreachable, RowLocked } from './faults'

const POOL_SIZE = 10
const LOCK_NOT_AVAILABLE = '55P03'

/** How a server's connections are named in `pg_stat_activity`. */
export const SERVER_NAME = 'karaoke-request'

/** pg gives these as text. Instants and counts all fit a number, which is what SQLite gives. */
const types = new pg.TypeOverrides()
types.setTypeParser(pg.types.builtins.INT8, Number)
types.setTypeParser(pg.types.builtins.NUMERIC, Number)

export const connectionSettings = (url: string): pg.ClientConfig => ({
  connectionString: url,
  application_name: SERVER_NAME,
  types,
  connectionTimeoutMillis: 8 * SECOND,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10 * SECOND,
})

export const FOR_SERVING: pg.ClientConfig = {
  query_timeout: 30 * SECOND,
  // A command that must wait for longer does so without a connection: see `PostgresStore`.
  lock_timeout: 50,
  // A server that freezes or is cut off must not keep a night locked, between queries or in one.
  idle_in_transaction_session_timeout: 8 * SECOND,
  options: `-c tcp_user_timeout=${20 * SECOND}`,
}

/** A migration or a backup may take as long as it needs. */
export const FOR_UPKEEP: pg.ClientConfig = { application_name: `${SERVER_NAME} upkeep` }

export function throwUnreachable(error: Error): never {
  throw new DatabaseUnreachable(error)
}

/** A broken connection also fails the query that is using it, which is where it is reported. */
const ignore = (): void => {}

export function openPool(url: string, purpose: pg.ClientConfig): pg.Pool {
  // pg would read anything else as the name of a database on a host called "base".
  if (!/^postgres(ql)?:\/\//.test(url)) {
    throw new OperatorError('The database URL must begin with postgres:// or postgresql://.')
  }
  const pool = new pg.Pool({ ...connectionSettings(url), ...purpose, max: POOL_SIZE })
  pool.on('error', ignore)
  pool.on('connect', client => client.on('error', ignore))
  return pool
}

/** A query that would lock a row which `isAwaited` fails at once, and is not sent. */
export function postgresDialect(pool: pg.Pool, isAwaited?: (row: string) => boolean): Dialect {
  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect().catch(throwUnreachable)

    async function query(text: string, values: unknown[]): Promise<pg.QueryResult> {
      // A lock's values are the id of what it locks.
      if (text.endsWith('for update') && isAwaited?.(String(values))) {
        throw new RowLocked(String(values))
      }
      return client.query(text, values).catch((error: Error) => {
        // Only what PostgreSQL itself said has a type of its own.
        if (error instanceof pg.DatabaseError) {
          throw error.code === LOCK_NOT_AVAILABLE ? new RowLocked(String(values)) : error
        }
        // After a time-out pg would put the silent connection back in the pool.
        void client.end()
        return throwUnreachable(error)
      })
    }
    return { query, release: client.release } as unknown as PostgresPoolClient
  }

  return new PostgresDialect({ pool: { connect, end: () => pool.end() } })
}
