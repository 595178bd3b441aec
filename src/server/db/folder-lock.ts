import { join } from 'node:path'
import Sqlite from 'better-sqlite3'
import { SECOND } from '@domain/time'
import { OperatorError } from '../operator-error'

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
