import { sql, type Compilable, type CompiledQuery, type Expression } from 'kysely'
import type { Db } from './store'

/** They are SQL expressions, so they fit into a query and nowhere else. */
export type Placeholders<Values> = { [Name in keyof Values]: Expression<Values[Name]> }

class Placeholder {
  constructor(readonly name: string) {}
}

const PLACEHOLDERS = new Proxy({}, { get: (_, name: string) => sql.val(new Placeholder(name)) })

const dialects = new WeakMap<Db, unknown>()

/** Each dialect has its own class of introspector, which is all that kysely shows of it. */
function dialectOf(db: Db): unknown {
  if (!dialects.has(db)) dialects.set(db, db.introspection.constructor)
  return dialects.get(db)
}

interface Prepared<Values, Row> {
  all(db: Db, values: Values): Promise<Row[]>
  first(db: Db, values: Values): Promise<Row | undefined>
}

/** Builds a query once. It is for the busiest routes, where that costs more than running it. */
export function prepared<Values extends object, Row>(
  build: (db: Db, values: Placeholders<Values>) => Compilable<Row>,
): Prepared<Values, Row> {
  const byDialect = new Map<unknown, CompiledQuery<Row>>()

  async function all(db: Db, values: Values): Promise<Row[]> {
    const dialect = dialectOf(db)
    const query =
      byDialect.get(dialect) ?? build(db, PLACEHOLDERS as Placeholders<Values>).compile()
    byDialect.set(dialect, query)
    const parameters = query.parameters.map(parameter =>
      parameter instanceof Placeholder ? values[parameter.name as keyof Values] : parameter,
    )
    return (await db.executeQuery<Row>({ ...query, parameters })).rows
  }

  return { all, first: async (db, values) => (await all(db, values))[0] }
}
