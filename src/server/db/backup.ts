// A backup is one SQLite file, whichever database it came from or goes back to.
import { existsSync, mkdtempSync, renameSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import Sqlite, { type Database } from 'better-sqlite3'
import { Kysely } from 'kysely'
import { OperatorError } from '../operator-error'
import { copyRows, describeTables } from './copy'
import { lockFolder } from './folder-lock'
import { prepareFolder, sqliteFileIn, withStore, type DataLocation } from './location'
import { pendingMigrations } from './migrate'
import { FOR_UPKEEP, openPool, postgresDialect } from './postgres-dialect'
import type { Db } from './store'

async function inScratchFolder<Result>(
  parent: string,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  const folder = mkdtempSync(join(parent, '.karaoke-'))
  try {
    return await work(folder)
  } finally {
    rmSync(folder, { recursive: true })
  }
}

/** Opens without migrating, so that the file stays as its own version left it. */
async function withSqliteFile<Result>(
  file: string,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  if (!existsSync(file)) throw new OperatorError(`There is no database at ${file}.`)
  const database = new Sqlite(file, { readonly: true })
  try {
    return await work(database)
  } finally {
    database.close()
  }
}

/** One moment's state, without waiting for writers or making them wait. */
function snapshotSqlite(database: Database, dataDir: string): void {
  if (!database.prepare(`select 1 from sqlite_master where name = 'songbooks'`).get()) {
    throw new OperatorError(`${database.name} does not hold Karaoke Request's data.`)
  }
  database.pragma('synchronous = FULL')
  database.prepare('vacuum into ?').run(sqliteFileIn(dataDir))
}

async function snapshotPostgres(url: string, dataDir: string): Promise<void> {
  const source: Db = new Kysely({ dialect: postgresDialect(openPool(url, FOR_UPKEEP)) })
  try {
    if ((await pendingMigrations(source)).length > 0) {
      throw new OperatorError(
        'This version has not served that database. Back it up with the version that has.',
      )
    }
    await withStore({ dataDir }, async target => {
      const tables = await describeTables(target.db)
      await source
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute(moment => target.transact(db => copyRows(tables, moment, db)))
    })
    // In WAL mode it could not be opened from a disk that is read-only.
    new Sqlite(sqliteFileIn(dataDir)).exec('pragma journal_mode = DELETE').close()
  } finally {
    await source.destroy()
  }
}

/** The file gets its name only once it is whole. */
export async function backUp({ dataDir, databaseUrl }: DataLocation, file: string): Promise<void> {
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose another name.`)
  prepareFolder(dirname(file))
  await inScratchFolder(dirname(file), async scratch => {
    await (databaseUrl
      ? snapshotPostgres(databaseUrl, scratch)
      : withSqliteFile(sqliteFileIn(dataDir), async source => snapshotSqlite(source, scratch)))
    renameSync(sqliteFileIn(scratch), file)
  })
}

/** Migrates a copy of the source and fills the target from it in one transaction. */
const fill = (target: DataLocation, source: Database): Promise<number> =>
  inScratchFolder(tmpdir(), scratch => {
    snapshotSqlite(source, scratch)
    return withStore({ dataDir: scratch }, async copy => {
      const tables = await describeTables(copy.db)
      return withStore(target, store => store.transact(db => copyRows(tables, copy.db, db)))
    })
  })

export const restore = (file: string, target: DataLocation): Promise<number> =>
  withSqliteFile(file, source => fill(target, source))

/** A server that went on writing to the old file would lose those writes, so none may be running. */
export const moveToPostgres = (location: Required<DataLocation>): Promise<number> =>
  withSqliteFile(sqliteFileIn(location.dataDir), source => {
    const lock = lockFolder(location.dataDir)
    return fill(location, source).finally(lock.release)
  })
