import { sql, type Kysely } from 'kysely'
import { ownedBy, primary, required } from './columns'

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema.alterTable('requests').addColumn('addedByHost', 'integer').execute()
  await schema
    .createIndex('played_by_singer')
    .on('requests')
    .columns(['sessionId', 'patronId'])
    .where(sql<boolean>`"status" in ('accepted', 'upnext', 'sung')`)
    .execute()

  await schema
    .createTable('handOvers')
    .addColumn('sessionId', 'text', ownedBy('sessions.id'))
    .addColumn('patronId', 'text', required)
    .addColumn('codeHash', 'text', column => column.notNull().unique())
    .addColumn('expiresAt', 'bigint', required)
    .addColumn('usedBy', 'text', column => column.references('users.id').onDelete('cascade'))
    .addPrimaryKeyConstraint('hand_overs_key', ['sessionId', 'patronId'])
    .execute()
  await schema.createIndex('hand_overs_by_user').on('handOvers').column('usedBy').execute()

  await schema
    .createTable('handOverTries')
    .addColumn('accountId', 'text', column => ownedBy('users.id')(primary(column)))
    .addColumn('count', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute()
}
