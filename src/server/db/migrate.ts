import { Migrator, type Migration } from 'kysely'
import * as accounts from './migrations/001-accounts'
import * as venues from './migrations/002-venues'
import * as songbook from './migrations/003-songbook'
import * as requests from './migrations/004-requests'
import * as favourites from './migrations/005-favourites'
import * as calls from './migrations/006-calls'
import type { Db } from './store'

/** A released migration is never edited: add the next number. */
const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-venues': venues,
  '003-songbook': songbook,
  '004-requests': requests,
  '005-favourites': favourites,
  '006-calls': calls,
}

export async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } })
  const { error } = await migrator.migrateToLatest()
  if (error) throw error
}
