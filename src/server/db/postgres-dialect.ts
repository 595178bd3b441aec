import { PostgresDialect, type Dialect, type PostgresPoolClient } from 'kysely'
import pg from 'pg'
import { SECOND } from '@domain/time'
import { OperatorError } from '../operator-error'
import { DatabaseUnreachable } from './faults'

const POOL_SIZE = 10

/** pg gives these as text. Instants and counts all fit a number, which is what SQLite gives. */
const types = new pg.TypeOverrides()
types.setTypeParser(pg.types.builtins.INT8, Number)
types.setTypeParser(pg.types.builtins.NUMERIC, Number)

export const connectionSettings = (url: string): pg.ClientConfig => ({
  connectionString: url,
  application_name: 'karaoke-request',
  types,
  connectionTimeoutMillis: 8 * SECOND,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10 * SECOND,
  // A server that freezes or is cut off in mid-command must not keep a session's row locked.
  idle_in_transaction_session_timeout: 30 * SECOND,
})

export function throwUnreachable(error: Error): never {
  throw new DatabaseUnreachable(error)
}

/** A broken connection also fails the query that is using it, which is where it is reported. */
const ignore = (): void => {}

/** A query that gets no answer within `queryTimeout` ms fails; 0 waits for ever. */
export function postgresDialect(url: string, queryTimeout = 30 * SECOND): Dialect {
  // pg would read anything else as the name of a database on a host called "base".
  if (!/^postgres(ql)?:\/\//.test(url)) {
    throw new OperatorError('The database URL must begin with postgres:// or postgresql://.')
  }
  const pool = new pg.Pool({
    ...connectionSettings(url),
    max: POOL_SIZE,
    query_timeout: queryTimeout,
  })
  pool.on('error', ignore)
  pool.on('connect', client => client.on('error', ignore))

  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect().catch(throwUnreachable)
    const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
      client.query(text, values).catch((error: Error) => {
        // Only what PostgreSQL itself said has a type of its own.
        if (error instanceof pg.DatabaseError) throw error
        // After a time-out pg would put the silent connection back in the pool.
        void client.end()
        return throwUnreachable(error)
      })
    return { query, release: client.release } as unknown as PostgresPoolClient
  }

  return new PostgresDialect({ pool: { connect, end: () => pool.end() } })
}
