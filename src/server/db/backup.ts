// A backup is one SQLite file, whichever database it came from or goes back to.
import { existsSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { dirname } from 'node:path'
import Sqlite, { type Database } from 'better-sqlite3'
import { Kysely } from 'kysely'
import { OperatorError } from '../common/operator-error'
import { copyRows, describeTables } from './copy-rows'
import { lockFolder, sqliteFileIn, writingIn, type DataLocation } from './folders'
import { withStore } from './location'
import { pendingMigrations } from './migrate'
import { FOR_UPKEEP, openPool, postgresDialect } from './postgres-dialect'
import {
  createSqliteFile,
  inScratchFolder,
  readSqliteFile,
  snapshot,
  snapshotFile,
  verify,
} from './sqlite-file'
import { openSqliteStore } from './sqlite-store'
import { usingStore, type Db } from './store'

async function snapshotPostgres(url: string, file: string): Promise<void> {
  const source: Db = new Kysely({ dialect: postgresDialect(openPool(url, FOR_UPKEEP)) })
  try {
    if ((await pendingMigrations(source)).length > 0) {
      throw new OperatorError(
        'This version has not served that database. Back it up with the version that has.',
      )
    }
    await usingStore(openSqliteStore(file), async target => {
      const tables = await describeTables(target.db)
      await source
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute(moment => target.transact(db => copyRows(tables, moment, db)))
    })
    // In WAL mode it could not be opened from a disk that is read-only.
    new Sqlite(file).exec('pragma journal_mode = DELETE').close()
  } finally {
    await source.destroy()
  }
}

export async function backUp({ dataDir, databaseUrl }: DataLocation, file: string): Promise<void> {
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose another name.`)
  await writingIn(dirname(file), () =>
    createSqliteFile(file, draft =>
      databaseUrl
        ? snapshotPostgres(databaseUrl, draft)
        : snapshotFile(sqliteFileIn(dataDir), draft),
    ),
  )
}

/** Migrates a copy of the source and fills the target from it in one transaction. */
const fill = (target: DataLocation, source: Database): Promise<number> =>
  inScratchFolder(tmpdir(), scratch => {
    verify(source, 'thoroughly')
    const opening = writingIn(tmpdir(), async () => {
      snapshot(source, sqliteFileIn(scratch))
      return openSqliteStore(sqliteFileIn(scratch))
    })
    return usingStore(opening, async copy => {
      const tables = await describeTables(copy.db)
      return withStore(target, store => store.transact(db => copyRows(tables, copy.db, db)))
    })
  })

export const restore = (file: string, target: DataLocation): Promise<number> =>
  readSqliteFile(file, source => fill(target, source))

/** A server that went on writing to the old file would lose those writes, so none may be running. */
export const moveToPostgres = (location: DataLocation): Promise<number> =>
  readSqliteFile(sqliteFileIn(location.dataDir), source => {
    const lock = lockFolder(location.dataDir)
    return fill(location, source).finally(lock.release)
  })
