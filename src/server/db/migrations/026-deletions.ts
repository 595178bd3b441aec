import type { Kysely } from 'kysely'
import { ownedBy } from './columns'

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('accountDeletions')
    .addColumn('userId', 'text', column => ownedBy('users.id')(column).primaryKey())
    .execute()
}
