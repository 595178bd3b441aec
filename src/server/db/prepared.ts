import type { Compilable, CompiledQuery } from 'kysely'
import type { Db } from './store'

class Blank {
  constructor(readonly name: string) {}
}

const BLANKS = new Proxy({}, { get: (_target, name: string) => new Blank(name) })

interface Prepared<Values, Row> {
  all(db: Db, values: Values): Promise<Row[]>
  first(db: Db, values: Values): Promise<Row | undefined>
}

/**
 * For the queries of the busiest calls, where building the SQL costs more than running it.
 * `build` runs once a dialect, on blanks: it may only pass each value straight to the query.
 */
export function prepared<Values extends object, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
): Prepared<Values, Row> {
  const byDialect = new Map<unknown, CompiledQuery<Row>>()

  async function all(db: Db, values: Values): Promise<Row[]> {
    const executor = db.getExecutor()
    const dialect = executor.adapter.constructor
    let query = byDialect.get(dialect)
    if (!query) byDialect.set(dialect, (query = build(db, BLANKS as Values).compile()))
    const parameters = query.parameters.map(parameter =>
      parameter instanceof Blank ? values[parameter.name as keyof Values] : parameter,
    )
    return (await executor.executeQuery<Row>({ ...query, parameters })).rows
  }

  return { all, first: async (db, values) => (await all(db, values))[0] }
}
