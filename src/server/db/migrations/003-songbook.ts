import type { Kysely } from 'kysely'
import { ownedBy, primary, required } from './columns'

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('songbooks')
    .addColumn('id', 'text', primary)
    .addColumn('hostId', 'text', column => ownedBy('users.id')(column).unique())
    .addColumn('version', 'integer', required)
    .addColumn('lastSongNumber', 'integer', required)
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
    .execute()
}
