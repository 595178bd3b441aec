import { execFileSync } from 'node:child_process'
import Sqlite from 'better-sqlite3'

export const PAGE = 4096

export function firstRow(file, query) {
  const database = new Sqlite(file, { readonly: true })
  const row = database.prepare(query).get()
  database.close()
  return row
}

/** By another process, since closing the file here would drop SQLite's locks on it. */
export function zeroTable(file, table) {
  const { rootpage } = firstRow(file, `select rootpage from sqlite_master where name = '${table}'`)
  const place = [`of=${file}`, `bs=${PAGE}`, `seek=${rootpage - 1}`]
  execFileSync('dd', ['if=/dev/zero', ...place, 'count=1', 'conv=notrunc'], { stdio: 'ignore' })
}
