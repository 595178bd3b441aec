import { existsSync } from 'node:fs'
import { dirname } from 'node:path'
import Sqlite, { type Database } from 'better-sqlite3'
import { Kysely } from 'kysely'
import { SYSTEM_CLOCK } from '../common/clock'
import { OperatorError } from '../common/operator-error'
import { damaged, DamagedFile } from './faults'
import {
  backupFile,
  lockFolder,
  newestBackup,
  sqliteFileIn,
  writingIn,
  type DataLocation,
} from './folders'
import { migrate, pendingMigrations } from './migrate'
import { sqliteDialect } from './sqlite-dialect'
import { createSqliteFile, readSqliteFile, snapshot, snapshotFile, verify } from './sqlite-file'
import { IN_MEMORY, openSqliteStore } from './sqlite-store'
import { usingStore, type Db, type Purpose, type Store } from './store'

const queriesOn = (database: Database): Db => new Kysely({ dialect: sqliteDialect(database) })

/** It appears with its tables in it, so a file that has none is never mistaken for a new one. */
async function createDatabase(location: DataLocation, purpose: Purpose): Promise<void> {
  const file = sqliteFileIn(location.dataDir)
  if (existsSync(`${file}-wal`)) throw damaged(file, 'only its log is left')
  const backup = purpose === 'serve' && newestBackup(location)
  if (backup) {
    throw new OperatorError(
      `There is no database at ${file}, but there is the backup ${backup}. Restore it, or move the backups away to start afresh.`,
    )
  }
  await createSqliteFile(file, async draft => {
    const blank = new Sqlite(IN_MEMORY)
    await migrate(queriesOn(blank))
    snapshot(blank, draft)
    blank.close()
  })
}

async function backUpBefore(migration: string, location: DataLocation): Promise<void> {
  const backup = backupFile(location, SYSTEM_CLOCK.now(), `before-${migration}`)
  await writingIn(dirname(backup), () =>
    createSqliteFile(backup, draft => snapshotFile(sqliteFileIn(location.dataDir), draft)),
  )
}

/** The tables are made or changed only under the folder's lock, so never under a running server. */
async function openInFolder(location: DataLocation, purpose: Purpose): Promise<Store> {
  const file = sqliteFileIn(location.dataDir)
  let lock: ReturnType<typeof lockFolder> | undefined
  const takeLock = (): unknown => (lock ??= lockFolder(location.dataDir))
  try {
    if (purpose === 'serve' || !existsSync(file)) takeLock()
    if (!existsSync(file)) await createDatabase(location, purpose)
    const [migration] = await readSqliteFile(file, database => {
      if (purpose === 'serve') verify(database, 'quickly')
      return pendingMigrations(queriesOn(database))
    })
    if (migration) {
      takeLock()
      await backUpBefore(migration, location)
    }
    return await openSqliteStore(file)
  } finally {
    if (lock && purpose === 'serve') process.once('exit', lock.release)
    else lock?.release()
  }
}

/** Says what to do about a data folder's damaged database. */
function withRestoreAdvice(damage: DamagedFile, location: DataLocation): DamagedFile {
  const backup = newestBackup(location)
  damage.message += backup
    ? ` Restore a backup into a new folder. The newest that the server made is ${backup}.`
    : ' Restore a backup into a new folder.'
  return damage
}

export async function openStore(location: DataLocation, purpose: Purpose = 'fill'): Promise<Store> {
  const { dataDir, databaseUrl } = location
  // A server on SQLite never loads the PostgreSQL client.
  if (databaseUrl) return (await import('./postgres-store')).openPostgresStore(databaseUrl, purpose)
  if (purpose === 'manage' && !existsSync(sqliteFileIn(dataDir))) {
    throw new OperatorError(`There is no database at ${sqliteFileIn(dataDir)}.`)
  }
  return writingIn(dataDir, () => openInFolder(location, purpose)).catch((error: Error) => {
    throw error instanceof DamagedFile ? withRestoreAdvice(error, location) : error
  })
}

export const withStore = <Result>(
  location: DataLocation,
  work: (store: Store) => Promise<Result>,
): Promise<Result> => usingStore(openStore(location), work)
