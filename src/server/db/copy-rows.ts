import { sql, type Kysely } from 'kysely'
import { OperatorError } from '../common/operator-error'
import type { Db } from './store'

type Row = Record<string, unknown>
type AnyTables = Kysely<Record<string, Row>>

/** Both databases allow at least this many values in a statement. */
const MAX_PARAMETERS = 30_000

export interface TableShape {
  name: string
  columnCount: number
  primaryKey: string[]
}

/** Every table of a SQLite database, each after those that it refers to. */
export async function describeTables(sqlite: Db): Promise<TableShape[]> {
  const names = async (query: ReturnType<typeof sql>): Promise<string[]> =>
    (await query.execute(sqlite)).rows.map(row => (row as { name: string }).name)

  const tables = await sqlite.introspection.getTables()
  const seen = new Set<string>()
  const ordered: TableShape[] = []

  async function visit(name: string): Promise<void> {
    const table = tables.find(candidate => candidate.name === name)
    if (!table || table.isView || seen.has(name)) return
    seen.add(name)
    const parents = await names(sql`select "table" as name from pragma_foreign_key_list(${name})`)
    for (const parent of parents) await visit(parent)
    const primaryKey = await names(
      sql`select name from pragma_table_info(${name}) where pk > 0 order by pk`,
    )
    if (primaryKey.length === 0) throw new Error(`The table ${name} has no primary key to page by.`)
    ordered.push({ name, columnCount: table.columns.length, primaryKey })
  }

  for (const { name } of tables) await visit(name)
  return ordered
}

async function* pagesOf(db: AnyTables, table: TableShape): AsyncGenerator<Row[]> {
  const key = sql.join(table.primaryKey.map(column => sql.ref(column)))
  const firstPage = db
    .selectFrom(table.name)
    .selectAll()
    .orderBy(key)
    .limit(Math.floor(MAX_PARAMETERS / table.columnCount))

  let rows = await firstPage.execute()
  while (rows.length > 0) {
    yield rows
    const last = rows[rows.length - 1]
    const lastKey = sql.join(table.primaryKey.map(column => last[column]))
    rows = await firstPage.where(sql<boolean>`(${key}) > (${lastKey})`).execute()
  }
}

/** Copies every row, a page at a time, and counts them. Both databases have the same migrations. */
export async function copyRows(tables: TableShape[], source: Db, target: Db): Promise<number> {
  if (await target.selectFrom('users').select('id').limit(1).executeTakeFirst()) {
    throw new OperatorError('The database to be filled already has accounts. Use an empty one.')
  }
  const [from, to] = [source, target] as unknown as AnyTables[]
  for (const { name } of tables.toReversed()) await to.deleteFrom(name).execute()

  let copied = 0
  for (const table of tables) {
    for await (const rows of pagesOf(from, table)) {
      await to.insertInto(table.name).values(rows).execute()
      copied += rows.length
    }
  }
  return copied
}
