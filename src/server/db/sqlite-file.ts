// Reads, checks and copies a SQLite file as its own version left it, without migrating it.
import {
  closeSync,
  copyFileSync,
  existsSync,
  fsyncSync,
  mkdtempSync,
  openSync,
  renameSync,
  rmSync,
  statSync,
} from 'node:fs'
import { dirname, join } from 'node:path'
import Sqlite, { type Database } from 'better-sqlite3'
import { OperatorError } from '../common/operator-error'
import { damaged, DamagedFile, isDamage, storageFaultOf } from './faults'

export const SCRATCH_PREFIX = '.karaoke-'

export async function inScratchFolder<Result>(
  parent: string,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  const folder = mkdtempSync(join(parent, SCRATCH_PREFIX))
  try {
    return await work(folder)
  } finally {
    rmSync(folder, { recursive: true })
  }
}

function sync(path: string, mode: 'r' | 'r+'): void {
  const descriptor = openSync(path, mode)
  try {
    fsyncSync(descriptor)
  } finally {
    closeSync(descriptor)
  }
}

/** The file gets its name only once the draft is whole, verified and on the disk. */
export const createSqliteFile = (
  file: string,
  write: (draft: string) => Promise<unknown>,
): Promise<void> =>
  inScratchFolder(dirname(file), async scratch => {
    const draft = join(scratch, 'draft.sqlite')
    await write(draft)
    await readSqliteFile(draft, async database => verify(database, 'thoroughly'))
    sync(draft, 'r+')
    renameSync(draft, file)
    // Windows cannot sync a folder.
    if (process.platform !== 'win32') sync(dirname(file), 'r')
  })

/** SQLite would read the missing end of the last page as zeros. */
export function refuseCutShort(database: Database): void {
  const size = statSync(database.name, { throwIfNoEntry: false })?.size
  if (!size) throw damaged(database.name, 'it has been emptied or removed')
  if (size % (database.pragma('page_size', { simple: true }) as number) !== 0) {
    throw damaged(database.name, 'its end is missing')
  }
}

/** Reads every page. `thoroughly` also compares each index with its table. */
export function verify(database: Database, how: 'quickly' | 'thoroughly'): void {
  const pragma = how === 'quickly' ? 'quick_check(1)' : 'integrity_check(1)'
  if (database.pragma(pragma, { simple: true }) !== 'ok') {
    throw damaged(database.name, 'some of its pages cannot be read')
  }
}

/** Refuses a file that is missing, empty, cut short or another program's. */
export async function readSqliteFile<Result>(
  file: string,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const found = statSync(file, { throwIfNoEntry: false })
  if (!found?.isFile()) throw new OperatorError(`There is no database at ${file}.`)
  // Before SQLite sees it, which would take it for a new database and delete its log.
  if (found.size === 0) throw damaged(file, 'it is empty')
  const database = new Sqlite(file, { readonly: true })
  try {
    if (!database.prepare(`select 1 from sqlite_master where name = 'songbooks'`).get()) {
      throw new OperatorError(`${file} does not hold Karaoke Request's data.`)
    }
    refuseCutShort(database)
    return await work(database)
  } catch (error) {
    if (error instanceof DamagedFile || !isDamage(error as Error)) throw error
    throw damaged(file, (error as Error).message)
  } finally {
    database.close()
  }
}

/** One moment's state, without waiting for writers or making them wait. */
export function snapshot(database: Database, target: string): void {
  database.prepare('vacuum into ?').run(target)
}

/** As `snapshot`, also from a disk that is full or read-only. */
export async function snapshotFile(file: string, target: string): Promise<void> {
  let isOpen = false
  const snapshotOf = (source: string): Promise<void> =>
    readSqliteFile(source, async database => {
      isOpen = true
      snapshot(database, target)
    })

  await snapshotOf(file).catch((error: Error) => {
    const cannotIndex = !isOpen && !isDamage(error) && storageFaultOf(error) !== null
    if (!cannotIndex || (error as { code?: string }).code?.startsWith('SQLITE_BUSY')) throw error
    // Even to read, SQLite must make an index of the log beside the file. A running server would
    // have made it, so none is running, and the two files can be copied as they are.
    return inScratchFolder(dirname(target), scratch => {
      const copy = join(scratch, 'copy.sqlite')
      copyFileSync(file, copy)
      if (existsSync(`${file}-wal`)) copyFileSync(`${file}-wal`, `${copy}-wal`)
      return snapshotOf(copy)
    })
  })
}
