import type { Kysely } from 'kysely'
import { ownedBy, required } from './columns'

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('awaySingers')
    .addColumn('sessionId', 'text', ownedBy('sessions.id'))
    .addColumn('patronId', 'text', required)
    .addColumn('accountId', 'text', column => column.references('users.id').onDelete('cascade'))
    .addPrimaryKeyConstraint('away_singers_key', ['sessionId', 'patronId'])
    .execute()
  await schema.createIndex('away_by_account').on('awaySingers').column('accountId').execute()

  await schema.alterTable('requests').addColumn('laterId', 'text').execute()
  await schema.alterTable('requests').addColumn('missedCallAt', 'bigint').execute()
  await schema.alterTable('requests').addColumn('putOffBy', 'text').execute()
}
