import { DEFAULT_MIGRATION_TABLE, Migrator, sql, type Migration } from 'kysely'
import { OperatorError } from '../common/operator-error'
import * as accounts from './migrations/001-accounts'
import * as venues from './migrations/002-venues'
import * as songbook from './migrations/003-songbook'
import * as requests from './migrations/004-requests'
import * as favourites from './migrations/005-favourites'
import * as calls from './migrations/006-calls'
import * as queue from './migrations/007-queue'
import * as songbookBytes from './migrations/008-songbook'
import * as pranks from './migrations/009-pranks'
import * as venueSettings from './migrations/010-venue-settings'
import * as songVersions from './migrations/011-song-versions'
import * as wishes from './migrations/012-wishes'
import * as requestChanges from './migrations/013-request-changes'
import * as rotation from './migrations/014-rotation'
import * as hours from './migrations/015-hours'
import * as hiddenSongs from './migrations/016-hidden-songs'
import * as onStage from './migrations/018-on-stage'
import * as away from './migrations/019-away'
import * as waits from './migrations/020-waits'
import * as openkj from './migrations/021-openkj'
import * as uploads from './migrations/022-uploads'
import * as posters from './migrations/023-posters'
import * as hostPhones from './migrations/024-host-phones'
import * as deletions from './migrations/026-deletions'
import type { Db } from './store'

/** A released migration is never edited: add the next number. */
const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-venues': venues,
  '003-songbook': songbook,
  '004-requests': requests,
  '005-favourites': favourites,
  '006-calls': calls,
  '007-queue': queue,
  '008-songbook': songbookBytes,
  '009-pranks': pranks,
  '010-venue-settings': venueSettings,
  '011-song-versions': songVersions,
  '012-wishes': wishes,
  '013-request-changes': requestChanges,
  '014-rotation': rotation,
  '015-hours': hours,
  '016-hidden-songs': hiddenSongs,
  '018-on-stage': onStage,
  '019-away': away,
  '020-waits': waits,
  '021-openkj': openkj,
  '022-uploads': uploads,
  '023-posters': posters,
  '024-host-phones': hostPhones,
  '026-deletions': deletions,
}

/** The migrations that this database still lacks. Refuses one that a later version has changed. */
export async function pendingMigrations(db: Db): Promise<string[]> {
  const known = Object.keys(MIGRATIONS)
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true })
  if (!tables.some(table => table.name === DEFAULT_MIGRATION_TABLE)) return known

  const { rows } = await sql<{
    name: string
  }>`select name from ${sql.table(DEFAULT_MIGRATION_TABLE)}`.execute(db)
  const applied = rows.map(row => row.name)
  if (applied.some(name => !known.includes(name))) {
    throw new OperatorError(
      'This data was written by a newer version of Karaoke Request. Install that version, or restore an older backup.',
    )
  }
  return known.filter(name => !applied.includes(name))
}

/** On PostgreSQL kysely holds an advisory lock, so servers that start together take turns. */
export async function migrate(db: Db): Promise<void> {
  if ((await pendingMigrations(db)).length === 0) return
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } })
  const { error } = await migrator.migrateToLatest()
  if (error) throw error
}
