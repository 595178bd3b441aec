import type { Kysely } from 'kysely'
import { ownedBy, primary, required } from './columns'

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('users')
    .addColumn('id', 'text', primary)
    .addColumn('role', 'text', required)
    .addColumn('email', 'text', column => column.unique())
    .addColumn('passwordHash', 'text')
    .addColumn('issuer', 'text')
    .addColumn('subject', 'text')
    .addColumn('displayName', 'text', required)
    .addColumn('pushEnabled', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .addUniqueConstraint('one_account_an_identity', ['issuer', 'subject'])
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

  await schema
    .createTable('signInFlows')
    .addColumn('secretHash', 'text', primary)
    .addColumn('stateHash', 'text', column => column.unique())
    .addColumn('nonce', 'text', required)
    .addColumn('codeVerifier', 'text', required)
    .addColumn('returnTo', 'text', required)
    .addColumn('codeHash', 'text')
    .addColumn('issuer', 'text')
    .addColumn('subject', 'text')
    .addColumn('expiresAt', 'bigint', required)
    .execute()

  await schema
    .createTable('resetCodes')
    .addColumn('userId', 'text', column => ownedBy('users.id')(column).primaryKey())
    .addColumn('hash', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute()

  await schema
    .createTable('wrongPasswords')
    .addColumn('emailHash', 'text', primary)
    .addColumn('count', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute()
}
