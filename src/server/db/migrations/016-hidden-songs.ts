import type { Kysely } from 'kysely'
import { ownedBy, primary, required } from './columns'

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('hiddenLists')
    .addColumn('venueId', 'text', column => ownedBy('venues.id')(column).primaryKey())
    .addColumn('entries', 'text', required)
    .execute()

  await schema
    .createTable('mergedSongs')
    .addColumn('songId', 'text', primary)
    .addColumn('intoSongId', 'text', required)
    .addColumn('songbookId', 'text', ownedBy('songbooks.id'))
    .execute()
  await schema
    .createIndex('merged_songs_by_target')
    .on('mergedSongs')
    .columns(['songbookId', 'intoSongId'])
    .execute()
}
