import {
  accessSync,
  constants,
  existsSync,
  mkdirSync,
  readdirSync,
  statfsSync,
  statSync,
} from 'node:fs'
import { join } from 'node:path'
import Sqlite from 'better-sqlite3'
import { calendarDate, DAY, SECOND } from '@domain/time'
import { OperatorError } from '../common/operator-error'
import { storageFaultOf } from './faults'
import { SCRATCH_PREFIX } from './sqlite-file'

/** Where the data is: in PostgreSQL when there is a URL, else in a SQLite file in the folder. */
export interface DataLocation {
  dataDir: string
  databaseUrl?: string
  backupDir?: string
}

/** With less than this free, a write that failed is put down to a full disk. */
const NO_ROOM = 1_000_000

export const sqliteFileIn = (dataDir: string): string => join(dataDir, 'karaoke.sqlite')

export const backupFolderOf = ({ dataDir, backupDir }: DataLocation): string =>
  backupDir || join(dataDir, 'backups')

export function freeBytesIn(folder: string): number {
  const { bavail, bsize } = statfsSync(folder)
  return bavail * bsize
}

function cannotWrite(folder: string, cause: Error, isFull: boolean): OperatorError {
  return new OperatorError(
    isFull
      ? `The disk that holds ${folder} is full. Free some space, and try again.`
      : `The folder ${folder} cannot be written (${cause.message}). Check that it is yours, and that its disk has room and is not read-only.`,
  )
}

/** Makes the folder, and names it and the cause if `work` cannot write there. */
export async function writingIn<Result>(
  folder: string,
  work: () => Promise<Result>,
): Promise<Result> {
  try {
    mkdirSync(folder, { recursive: true })
    accessSync(folder, constants.W_OK)
  } catch (error) {
    throw cannotWrite(folder, error as Error, storageFaultOf(error as Error) === 'disk_full')
  }
  return work().catch((error: Error & { code?: string }) => {
    const fault = storageFaultOf(error)
    const isDiskFault =
      fault === 'disk_full' || fault === 'storage_failed' || error.code === 'SQLITE_CANTOPEN'
    if (!isDiskFault) throw error
    throw cannotWrite(folder, error, fault === 'disk_full' || freeBytesIn(folder) < NO_ROOM)
  })
}

/**
 * Keeps a second server off a data folder, where it would never hear the first one's events. The
 * lock is SQLite's, on an empty file, so the system frees it however the process ends.
 */
export function lockFolder(dataDir: string): { release(): void } {
  const lock = new Sqlite(join(dataDir, 'server.lock'), { timeout: 2 * SECOND })
  try {
    lock.exec('pragma journal_mode = MEMORY; begin exclusive')
  } catch (error) {
    lock.close()
    if ((error as { code?: string }).code !== 'SQLITE_BUSY') throw error
    throw new OperatorError(`A server is using the folder ${dataDir}. Stop it first.`)
  }
  return { release: () => void lock.close() }
}

// The backups that a server on SQLite makes by itself. Each name begins with its day, in UTC.
const KEPT_FOR = 7 * DAY
const NAME = /^(\d{4}-\d\d-\d\d)-(daily|before-[\w-]+)\.sqlite$/

export const backupFile = (
  location: DataLocation,
  now: number,
  reason: 'daily' | `before-${string}`,
): string => join(backupFolderOf(location), `${calendarDate(now, 0)}-${reason}.sqlite`)

function namesIn(folder: string): string[] {
  return existsSync(folder) ? readdirSync(folder).sort() : []
}

export function newestBackup(location: DataLocation): string | undefined {
  const folder = backupFolderOf(location)
  const name = namesIn(folder).findLast(candidate => NAME.test(candidate))
  return name && join(folder, name)
}

/** With those dated far ahead by a wrong clock, and the drafts of any that were interrupted. */
export function outdatedBackups(location: DataLocation, now: number): string[] {
  const folder = backupFolderOf(location)
  const today = Date.parse(calendarDate(now, 0))
  return namesIn(folder)
    .filter(name =>
      name.startsWith(SCRATCH_PREFIX)
        ? statSync(join(folder, name)).mtimeMs < now - DAY
        : Math.abs(today - Date.parse(NAME.exec(name)?.[1] ?? '')) > KEPT_FOR,
    )
    .map(name => join(folder, name))
}
