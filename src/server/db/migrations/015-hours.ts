import type { Kysely } from 'kysely'

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  for (const name of ['datedNights', 'skippedSlots']) {
    await schema
      .alterTable('venues')
      .addColumn(name, 'text', column => column.notNull().defaultTo('[]'))
      .execute()
  }
}
