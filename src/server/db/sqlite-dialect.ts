import type { Database, Statement } from 'better-sqlite3'
import {
  DummyDriver,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type QueryResult,
} from 'kysely'
import { LRUCache } from 'lru-cache'

/** Kysely's own SQLite driver prepares every statement afresh, which costs more than running it. */
class CachingConnection implements DatabaseConnection {
  private readonly statements = new LRUCache<string, Statement>({
    maxSize: 500_000,
    sizeCalculation: (_statement, sql) => sql.length,
  })

  constructor(private readonly database: Database) {}

  async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
    let statement = this.statements.get(sql)
    if (!statement) this.statements.set(sql, (statement = this.database.prepare(sql)))
    if (statement.reader) return { rows: statement.all(parameters) as Row[] }
    return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) }
  }

  streamQuery(): never {
    throw new Error('Streaming queries are not supported.')
  }
}

/** SQLite has one writer, so the row locks that PostgreSQL needs are left out of its queries. */
class LocklessCompiler extends SqliteQueryCompiler {
  protected override visitSelectModifier(): void {}
}

/** Its transactions are the store's business, so kysely's do nothing. */
export function sqliteDialect(database: Database): Dialect {
  const connection = new CachingConnection(database)
  return {
    createAdapter: () => new SqliteAdapter(),
    createDriver: () =>
      Object.assign(new DummyDriver(), { acquireConnection: async () => connection }),
    createIntrospector: db => new SqliteIntrospector(db),
    createQueryCompiler: () => new LocklessCompiler(),
  }
}
