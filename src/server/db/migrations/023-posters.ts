import type { Kysely } from 'kysely'
import { ownedBy, primary, required } from './columns'

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('posters')
    .addColumn('venueId', 'text', column => ownedBy('venues.id')(column).primaryKey())
    .addColumn('shortCode', 'text', column => required(column).unique())
    .addColumn('printedUrl', 'text')
    .execute()

  await schema
    .createTable('phoneChecks')
    .addColumn('id', 'text', primary)
    .addColumn('hostId', 'text', ownedBy('users.id'))
    .addColumn('report', 'text')
    .addColumn('createdAt', 'bigint', required)
    .execute()
  await schema.createIndex('phone_checks_by_host').on('phoneChecks').column('hostId').execute()
}
