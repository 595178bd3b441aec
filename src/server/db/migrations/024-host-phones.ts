import type { Kysely } from 'kysely'

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .alterTable('helpers')
    .addColumn('forNight', 'integer', column => column.notNull().defaultTo(0))
    .execute()
  await schema.alterTable('users').addColumn('phoneEndedBy', 'text').execute()
}
