import type { Kysely } from 'kysely'
import { ownedBy, primary, required } from './columns'

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .alterTable('songbooks')
    .addColumn('uploadsNotNew', 'integer', column => column.notNull().defaultTo(0))
    .execute()

  await schema
    .createTable('formerNames')
    .addColumn('songbookId', 'text', ownedBy('songbooks.id'))
    .addColumn('fingerprint', 'integer', required)
    .addColumn('songNumber', 'integer', required)
    .addColumn('artist', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('version', 'integer', required)
    .addPrimaryKeyConstraint('former_names_key', ['songbookId', 'fingerprint', 'songNumber'])
    .execute()
  await schema
    .createIndex('former_names_by_age')
    .on('formerNames')
    .columns(['songbookId', 'version'])
    .execute()

  await schema
    .createTable('uploads')
    .addColumn('importId', 'text', primary)
    .addColumn('songbookId', 'text', ownedBy('songbooks.id'))
    .addColumn('rig', 'integer', required)
    .addColumn('state', 'text', required)
    .addColumn('isUndone', 'integer', required)
    .addColumn('notNew', 'integer', required)
    .addColumn('batches', 'integer', required)
    .addColumn('received', 'integer', required)
    .addColumn('added', 'integer', required)
    .addColumn('rejectedCount', 'integer', required)
    .addColumn('lastSongNumber', 'integer', required)
    .addColumn('lastBatchAt', 'bigint', required)
    .addUniqueConstraint('one_upload_a_rig', ['songbookId', 'rig'])
    .execute()

  await schema
    .createTable('uploadBatches')
    .addColumn('importId', 'text', ownedBy('uploads.importId'))
    .addColumn('batch', 'integer', required)
    .addColumn('checksum', 'bigint', required)
    .addColumn('first', 'text')
    .addColumn('last', 'text')
    .addColumn('songNumbers', 'text', required)
    .addColumn('rejected', 'text', required)
    .addPrimaryKeyConstraint('upload_batches_key', ['importId', 'batch'])
    .execute()

  await schema
    .createTable('uploadedNames')
    .addColumn('songbookId', 'text', ownedBy('songbooks.id'))
    .addColumn('songNumber', 'integer', required)
    .addColumn('name', 'text', required)
    .addPrimaryKeyConstraint('uploaded_names_key', ['songbookId', 'songNumber'])
    .execute()
}
