import { accessSync, constants, mkdirSync, statfsSync } from 'node:fs'
import { join } from 'node:path'
import { OperatorError } from '../operator-error'
import { storageFaultOf } from './faults'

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
