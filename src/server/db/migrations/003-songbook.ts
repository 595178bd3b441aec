import { sql, SqliteAdapter, type Kysely } from 'kysely'
import { ownedBy, primary, required } from './columns'

export async function up(db: Kysely<unknown>): Promise<void> {
  const { schema } = db
  const isSqlite = db.getExecutor().adapter instanceof SqliteAdapter

  await schema
    .createTable('songbooks')
    .addColumn('id', 'text', primary)
    .addColumn('hostId', 'text', column => ownedBy('users.id')(column).unique())
    .addColumn('version', 'integer', required)
    .addColumn('lastSongNumber', 'integer', required)
    .addColumn('songCount', 'integer', required)
    .addColumn('lastImportId', 'text')
    .addColumn('updatedAt', 'bigint', required)
    .execute()

  await schema
    .createTable('songs')
    .addColumn('songbookId', 'text', ownedBy('songbooks.id'))
    .addColumn('number', 'integer', required)
    .addColumn('artist', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('code', 'text')
    .addColumn('addedAt', 'bigint', required)
    .addPrimaryKeyConstraint('songs_key', ['songbookId', 'number'])
    // Kept in its key's order, a song is written once, and not again in an index.
    .$call(table => (isSqlite ? table.modifyEnd(sql`without rowid`) : table))
    .execute()

  await schema
    .createTable('fingerprintBlocks')
    .addColumn('songbookId', 'text', ownedBy('songbooks.id'))
    .addColumn('firstNumber', 'integer', required)
    .addColumn('fingerprints', 'text', required)
    .addPrimaryKeyConstraint('fingerprint_blocks_key', ['songbookId', 'firstNumber'])
    .execute()

  await schema
    .createTable('imports')
    .addColumn('key', 'text', primary)
    .addColumn('songbookId', 'text', ownedBy('songbooks.id'))
    .addColumn('fileName', 'text')
    .addColumn('added', 'integer', required)
    .addColumn('removed', 'integer', required)
    .addColumn('recoded', 'integer', required)
    .addColumn('changedAt', 'bigint', required)
    .execute()
  await schema.createIndex('imports_by_songbook').on('imports').column('songbookId').execute()

  await schema
    .createTable('importParts')
    .addColumn('importKey', 'text', ownedBy('imports.key'))
    .addColumn('part', 'integer', required)
    .addColumn('checksum', 'bigint', required)
    .addColumn('afterNumber', 'integer', required)
    .addColumn('lastNumber', 'integer', required)
    .addPrimaryKeyConstraint('import_parts_key', ['importKey', 'part'])
    .execute()

  await schema
    .createTable('replacedSongs')
    .addColumn('importKey', 'text', ownedBy('imports.key'))
    .addColumn('batch', 'integer', required)
    .addColumn('change', 'text', required)
    .addColumn('songs', 'text', required)
    .addPrimaryKeyConstraint('replaced_songs_key', ['importKey', 'batch'])
    .execute()
}
