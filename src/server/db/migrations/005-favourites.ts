import type { Kysely } from 'kysely'
import { ownedBy, required } from './columns'

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('favourites')
    .addColumn('userId', 'text', ownedBy('users.id'))
    .addColumn('songId', 'text', required)
    .addColumn('artist', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addPrimaryKeyConstraint('favourites_key', ['userId', 'songId'])
    .execute()

  await schema
    .createTable('songEdits')
    .addColumn('songbookId', 'text', ownedBy('songbooks.id'))
    .addColumn('version', 'integer', required)
    .addColumn('edition', 'text', required)
    .addColumn('songNumber', 'integer', required)
    .addPrimaryKeyConstraint('song_edits_key', ['songbookId', 'version'])
    .execute()
}
