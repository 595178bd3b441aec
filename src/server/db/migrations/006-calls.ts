import type { Kysely } from 'kysely'
import { ownedBy, primary, required } from './columns'

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('devices')
    .addColumn('tokenHash', 'text', column => ownedBy('tokens.hash')(column).primaryKey())
    .addColumn('userId', 'text', required)
    .addColumn('pushId', 'text', required)
    .addColumn('platform', 'text', required)
    .execute()

  await schema
    .createTable('servers')
    .addColumn('id', 'text', primary)
    .addColumn('seenAt', 'bigint', required)
    .execute()
  await schema
    .createTable('presence')
    .addColumn('userId', 'text', required)
    .addColumn('serverId', 'text', ownedBy('servers.id'))
    .addColumn('canAlert', 'integer', required)
    .addPrimaryKeyConstraint('presence_key', ['userId', 'serverId'])
    .execute()

  await schema
    .createTable('messages')
    .addColumn('accountId', 'text', ownedBy('users.id'))
    .addColumn('id', 'text', required)
    .addColumn('sessionId', 'text', ownedBy('sessions.id'))
    .addColumn('text', 'text', required)
    .addColumn('sentAt', 'bigint', required)
    .addPrimaryKeyConstraint('messages_key', ['accountId', 'id'])
    .execute()
  await schema.createIndex('messages_by_session').on('messages').column('sessionId').execute()

  await schema
    .createTable('stageLinks')
    .addColumn('venueId', 'text', column => ownedBy('venues.id')(column).primaryKey())
    .addColumn('stageKey', 'text', column => column.notNull().unique())
    .execute()
}
