import type { Kysely } from 'kysely'
import { ownedBy, required } from './columns'

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema.alterTable('tokens').addColumn('deviceHash', 'text').execute()
  await schema
    .createTable('knownDevices')
    .addColumn('userId', 'text', ownedBy('users.id'))
    .addColumn('deviceHash', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .addPrimaryKeyConstraint('known_devices_key', ['deviceHash', 'userId'])
    .execute()
  await schema.createIndex('known_devices_by_user').on('knownDevices').column('userId').execute()

  // `patronId` is no reference, since deleting the account must not lift the block.
  await schema
    .createTable('blockedDevices')
    .addColumn('hostId', 'text', ownedBy('users.id'))
    .addColumn('deviceHash', 'text', required)
    .addColumn('patronId', 'text', required)
    .addColumn('blockedAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .addPrimaryKeyConstraint('blocked_devices_key', ['hostId', 'deviceHash', 'patronId'])
    .execute()

  await schema
    .createTable('newcomerPauses')
    .addColumn('sessionId', 'text', column => ownedBy('sessions.id')(column).primaryKey())
    .addColumn('endsAt', 'bigint', required)
    .execute()

  for (const column of ['proposedName', 'renamedFrom', 'renamedBy']) {
    await schema.alterTable('requests').addColumn(column, 'text').execute()
  }
}
