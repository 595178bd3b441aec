import type { Kysely } from 'kysely'

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema.alterTable('songs').addColumn('otherCodes', 'text').execute()
  await schema.alterTable('songs').addColumn('tags', 'text').execute()
  await schema.alterTable('songbooks').addColumn('makers', 'text').execute()
  await schema
    .alterTable('imports')
    .addColumn('retagged', 'integer', column => column.notNull().defaultTo(0))
    .execute()
}
