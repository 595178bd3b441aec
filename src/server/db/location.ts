import { accessSync, constants, mkdirSync } from 'node:fs'
import { join } from 'node:path'
import { OperatorError } from '../operator-error'
import { openSqliteStore } from './sqlite-store'
import type { Store } from './store'

/** Where the data is: in PostgreSQL when there is a URL, else in a SQLite file in the folder. */
export interface DataLocation {
  dataDir: string
  databaseUrl?: string
}

export const sqliteFileIn = (dataDir: string): string => join(dataDir, 'karaoke.sqlite')

export function prepareFolder(folder: string): void {
  try {
    mkdirSync(folder, { recursive: true })
    accessSync(folder, constants.W_OK)
  } catch (error) {
    throw new OperatorError(`The folder ${folder} cannot be written (${(error as Error).message}).`)
  }
}

export async function openStore({ dataDir, databaseUrl }: DataLocation): Promise<Store> {
  // A server on SQLite never loads the PostgreSQL client.
  if (databaseUrl) return (await import('./postgres-store')).openPostgresStore(databaseUrl)
  prepareFolder(dataDir)
  return openSqliteStore(sqliteFileIn(dataDir))
}

export async function withStore<Result>(
  location: DataLocation,
  work: (store: Store) => Promise<Result>,
): Promise<Result> {
  const store = await openStore(location)
  try {
    return await work(store)
  } finally {
    await store.close()
  }
}
