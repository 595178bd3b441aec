import type { Kysely } from 'kysely'
import { ownedBy, primary, required } from './columns'

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('users')
    .addColumn('id', 'text', primary)
    .addColumn('role', 'text', required)
    .addColumn('email', 'text', column => column.unique())
    .addColumn('passwordHash', 'text')
    .addColumn('displayName', 'text', required)
    .addColumn('pushEnabled', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .execute()

  await schema
    .createTable('tokens')
    .addColumn('hash', 'text', primary)
    .addColumn('userId', 'text', ownedBy('users.id'))
    .addColumn('lastUsedAt', 'bigint', required)
    .execute()
  await schema.createIndex('tokens_by_user').on('tokens').column('userId').execute()

  await schema
    .createTable('subscriptions')
    .addColumn('hostId', 'text', column => ownedBy('users.id')(column).primaryKey())
    .addColumn('productId', 'text', required)
    .addColumn('maxVenues', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .addColumn('originalTransactionId', 'text', required)
    .execute()
}
