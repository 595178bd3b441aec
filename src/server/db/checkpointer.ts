// The thread that copies SQLite's log into its main file.
import Sqlite from 'better-sqlite3'
import { serveTasks } from '../common/threads'

function checkpoint(file: string): void {
  const database = new Sqlite(file, { fileMustExist: true })
  try {
    database.pragma('synchronous = FULL')
    database.pragma('fullfsync = ON')
    database.pragma('wal_checkpoint(PASSIVE)')
  } finally {
    database.close()
  }
}

const TASKS = { checkpoint }

export type Tasks = typeof TASKS

serveTasks(TASKS)
