import type { Database, Statement } from 'better-sqlite3'
import {
  DummyDriver,
  PrimitiveValueListNode,
  sql as raw,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type BinaryOperationNode,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type LimitNode,
  type QueryResult,
  type SelectModifierNode,
} from 'kysely'
import { LRUCache } from 'lru-cache'

type Runner = (parameters: readonly unknown[]) => QueryResult<unknown>

/** Rows come as arrays and are named here, in half the time that the library takes over it. */
function readerOf(statement: Statement): Runner {
  statement.raw()
  let names: string[] = []
  let blankRow = {}

  function toRow(values: unknown[]): unknown {
    // At first, and again if a migration has changed what `*` stands for.
    if (values.length !== names.length) {
      names = statement.columns().map(column => column.name)
      blankRow = Object.fromEntries(names.map(name => [name, null]))
    }
    const row: Record<string, unknown> = { ...blankRow }
    for (let column = 0; column < names.length; column++) row[names[column]] = values[column]
    return row
  }
  return parameters => ({ rows: (statement.all(parameters) as unknown[][]).map(toRow) })
}

const runnerOf = (statement: Statement): Runner =>
  statement.reader
    ? readerOf(statement)
    : parameters => ({ rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) })

/** Kysely's own SQLite driver prepares every statement afresh, which costs more than running it. */
class CachingConnection implements DatabaseConnection {
  private readonly runners = new LRUCache<string, Runner>({
    maxSize: 500_000,
    sizeCalculation: (_runner, sql) => sql.length,
  })

  constructor(private readonly database: Database) {}

  async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
    let run = this.runners.get(sql)
    if (!run) this.runners.set(sql, (run = runnerOf(this.database.prepare(sql))))
    return run(parameters) as QueryResult<Row>
  }

  streamQuery(): never {
    throw new Error('Streaming queries are not supported.')
  }
}

const LONGEST_SPELLED_OUT_LIST = 16

class Compiler extends SqliteQueryCompiler {
  /**
   * A long list goes as one value. Spelled out, each length would be a statement of its own, whose
   * memory the garbage collector cannot see, and so is in no hurry to free.
   */
  protected override visitBinaryOperation(node: BinaryOperationNode): void {
    const list = node.rightOperand
    if (!PrimitiveValueListNode.is(list) || list.values.length <= LONGEST_SPELLED_OUT_LIST) {
      return super.visitBinaryOperation(node)
    }
    const rows = raw`(select value from json_each(${JSON.stringify(list.values)}))`
    super.visitBinaryOperation({ ...node, rightOperand: rows.toOperationNode() })
  }

  /** SQLite plans a statement afresh at every run if its limit is a bare parameter. */
  protected override visitLimit(node: LimitNode): void {
    super.visitLimit(node)
    this.append(' + 0')
  }

  /** SQLite has one writer, so the row locks that PostgreSQL needs are left out. */
  protected override visitSelectModifier(node: SelectModifierNode): void {
    if (node.modifier === 'Distinct' || node.rawModifier) super.visitSelectModifier(node)
  }
}

/** Its transactions are the store's business, so kysely's do nothing. */
export function sqliteDialect(database: Database): Dialect {
  const connection = new CachingConnection(database)
  return {
    createAdapter: () => new SqliteAdapter(),
    createDriver: () =>
      Object.assign(new DummyDriver(), { acquireConnection: async () => connection }),
    createIntrospector: db => new SqliteIntrospector(db),
    createQueryCompiler: () => new Compiler(),
  }
}
